import { createReply, createThread, createTip } from './posts';
import { createJob, createStay } from './requests';

export const THREE_REPORTERS = ['first', 'second', 'third'];

async function createOwnReply(author) {
  return createReply(author, await createThread(author));
}

export const PUBLIC_TARGETS = [
  { type: 'tip', collection: 'tips', status: 'visible', createTarget: createTip },
  { type: 'thread', collection: 'threads', status: 'visible', createTarget: createThread },
  { type: 'reply', collection: 'replies', status: 'visible', createTarget: createOwnReply },
  { type: 'job', collection: 'jobs', status: 'open', createTarget: createJob },
  { type: 'stay', collection: 'stays', status: 'open', createTarget: createStay },
];
