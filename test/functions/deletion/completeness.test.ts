import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { applicationSchema } from '../../../models/applications';
import { bookingSchema } from '../../../models/bookings';
import { replySchema, threadSchema, tipSchema } from '../../../models/community';
import { jobSchema } from '../../../models/jobs';
import { memberCardSchema, profileSchema, savedItemSchema } from '../../../models/member';
import { mentorSchema } from '../../../models/mentors';
import { inboxEntrySchema, messageSchema } from '../../../models/messaging';
import { reportSchema } from '../../../models/reports';
import { staySchema } from '../../../models/stays';
import {
  createActiveMember,
  findPathsContaining,
  findTraces,
  POST_TEXT,
  REPORTED_TEXT,
} from '../support/activeMember';
import { callAs, events, resetBackend } from '../support/backend';
import { createChatClient } from '../support/chats';
import { readCollection } from '../support/database';

let member, friend, tracesBeforeDeletion, tracesBeforeEvents;

function listCollections(paths) {
  return [...new Set(paths.map((path) => path.split('/').at(-2)))].sort();
}

// Every test only reads, so they share one deletion.
beforeAll(async () => {
  await resetBackend();
  ({ member, friend } = await createActiveMember());
  tracesBeforeDeletion = await findTraces(member);
  await callAs(member, 'deleteAccount', { shouldErasePosts: false });
  tracesBeforeEvents = await findTraces(member);
  await events.replayInReverse();
});

it('starts from a member with data in every collection that can name one', () => {
  expect(listCollections(tracesBeforeDeletion)).toEqual([
    'accounts',
    'applications',
    'blocks',
    'bookings',
    'conversations',
    'inbox',
    'jobs',
    'journeyItems',
    'memberCards',
    'memberPhotos',
    'mentorRequests',
    'mentors',
    'messages',
    'moderationQueue',
    'moves',
    'photos',
    'replies',
    'reports',
    'savedItems',
    'signInMethods',
    'states',
    'stays',
    'threads',
    'ties',
    'tips',
    'typing',
    'users',
    'votes',
  ]);
});

it('leaves no trace by the time the call returns', () => {
  expect(tracesBeforeEvents).toEqual([]);
});

it('leaves no trace after every event has been replayed late', async () => {
  expect(await findTraces(member)).toEqual([]);
});

it('deletes the Auth user', async () => {
  await expect(getAuth().getUser(member.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

it('keeps the text of posts in the posts alone', async () => {
  expect(listCollections(await findPathsContaining([POST_TEXT]))).toEqual(['replies', 'threads', 'tips']);
});

it("keeps a reported text in the editors' queue alone", async () => {
  expect(listCollections(await findPathsContaining([REPORTED_TEXT]))).toEqual(['moderationQueue']);
});

describe('the other members', () => {
  it.each([
    ['applications', applicationSchema],
    ['bookings', bookingSchema],
    ['inbox', inboxEntrySchema],
    ['jobs', jobSchema],
    ['memberCards', memberCardSchema],
    ['mentors', mentorSchema],
    ['messages', messageSchema],
    ['replies', replySchema],
    ['reports', reportSchema],
    ['savedItems', savedItemSchema],
    ['stays', staySchema],
    ['threads', threadSchema],
    ['tips', tipSchema],
    ['users', profileSchema],
  ])("keep %s documents that parse with the app's schema", async (collection, schema) => {
    const { docs } = await getFirestore().collectionGroup(collection).get();
    const documents = docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
    expect(schema.array().min(1).safeParse(documents).error).toBeUndefined();
  });

  it('keep a closed application and cancelled bookings', async () => {
    expect(await readCollection('applications')).toMatchObject([
      { applicantId: friend.id, status: 'closed' },
    ]);
    expect(await readCollection('bookings')).toMatchObject([
      { status: 'cancelled' },
      { status: 'cancelled' },
    ]);
  });

  it('keep a read-only chat with no preview and nothing unread', async () => {
    expect(await createChatClient(friend, member).readEntry()).toMatchObject({
      folder: 'chats',
      isOpen: false,
      otherMember: null,
      lastMessage: null,
      unreadCount: 0,
      hasAlert: false,
    });
  });

  it('keep only their own messages, with quotes cleared', async () => {
    const messages = await readCollection(`${createChatClient(friend, member).path}/messages`);
    expect(messages).toMatchObject([{ text: 'My answer', replyToId: null }]);
  });

  it("lose the deleted member's vote", async () => {
    expect(await readCollection('tips')).toContainEqual(
      expect.objectContaining({ authorId: friend.id, votes: 0 }),
    );
  });
});
