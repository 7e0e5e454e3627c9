import { addData, deleteData, SERVER_TIME, writeData } from './database';

function buildPost(author) {
  return { authorId: author.id, body: 'Ask at the library.', status: 'visible', createdAt: SERVER_TIME };
}

export function createTip(author, fields = {}) {
  const tip = { countryCode: 'CA', topic: 'housing', title: 'Free printing', votes: 0 };
  return addData('tips', { ...buildPost(author), ...tip, ...fields });
}

export function createThread(author, fields = {}) {
  const thread = { countryCode: 'CA', title: 'Winter boots', replyCount: 0, lastActivityAt: SERVER_TIME };
  return addData('threads', { ...buildPost(author), ...thread, ...fields });
}

export function createReply(author, threadId, fields = {}) {
  return addData('replies', { ...buildPost(author), threadId, ...fields });
}

export function addVote(voterId, tipId) {
  return writeData(`users/${voterId}/votes/${tipId}`, { tipId });
}

export function removeVote(voterId, tipId) {
  return deleteData(`users/${voterId}/votes/${tipId}`);
}
