import { serverTimestamp } from 'firebase/firestore';

// `owner` owns every document. `partner` is the other side of their chat and requests. `other` has no tie.

export const SERVER_TIME = serverTimestamp();
export const PAST_DATE = new Date('2024-01-01T00:00Z');
export const FUTURE_DATE = new Date('2999-01-01T00:00Z');

export function buildJpeg(base64Length = 8) {
  return '/9j/'.padEnd(base64Length, 'A');
}

const post = { authorId: 'owner', body: 'Body', status: 'visible', createdAt: SERVER_TIME };
const titledPost = { ...post, countryCode: 'CA', title: 'Title' };
const listing = {
  countryCode: 'CA',
  ownerId: 'owner',
  title: 'Title',
  city: 'Toronto',
  timeZone: 'America/Toronto',
  status: 'open',
  createdAt: SERVER_TIME,
};

/** For each collection that a member writes: a document that `owner` may create, and an edit of it. */
export const SAMPLES = {
  profile: {
    path: 'users/owner',
    data: {
      displayName: 'Amina',
      homeCountry: null,
      selectedCountry: 'CA',
      languages: [],
      photoVersion: null,
      createdAt: SERVER_TIME,
      acceptedRulesAt: SERVER_TIME,
    },
    edit: { displayName: 'Mina' },
  },
  memberPhoto: { path: 'memberPhotos/owner', data: { image: buildJpeg() } },
  savedItem: {
    path: 'users/owner/savedItems/guide_guide1',
    data: { itemType: 'guide', itemId: 'guide1', countryCode: 'CA', title: 'Title', savedAt: SERVER_TIME },
  },
  move: { path: 'users/owner/moves/CA', data: { movers: ['working'], arrival: '2027-06-01' } },
  journeyItem: { path: 'users/owner/journeyItems/item1', data: { countryCode: 'CA', title: 'Title' } },
  vote: { path: 'users/owner/votes/partnerTip', data: { tipId: 'partnerTip' } },
  block: { path: 'users/owner/blocks/other', data: { blockedId: 'other' } },
  report: {
    path: 'users/owner/reports/tip_partnerTip',
    data: {
      targetType: 'tip',
      targetId: 'partnerTip',
      conversationId: null,
      reason: 'spam',
      createdAt: SERVER_TIME,
    },
  },
  tip: {
    path: 'tips/tip1',
    data: { ...titledPost, topic: 'housing', votes: 0 },
    edit: { body: 'Edited', editedAt: SERVER_TIME },
  },
  thread: {
    path: 'threads/thread1',
    data: { ...titledPost, replyCount: 0, lastActivityAt: SERVER_TIME },
    edit: { body: 'Edited', editedAt: SERVER_TIME },
  },
  reply: {
    path: 'replies/reply1',
    data: { ...post, threadId: 'thread1' },
    edit: { body: 'Edited', editedAt: SERVER_TIME },
  },
  job: {
    path: 'jobs/job1',
    data: { ...listing, employer: 'Bakery', type: 'full', description: 'Bread', closesAt: '2999-01-01' },
    edit: { title: 'Edited' },
  },
  stay: {
    path: 'stays/stay1',
    data: {
      ...listing,
      nightlyPrice: '45.50',
      currency: 'CAD',
      capacity: 2,
      rules: '',
      photos: ['photo1'],
      thumbnail: buildJpeg(),
    },
    edit: { title: 'Edited' },
  },
  stayPhoto: { path: 'stays/stay1/photos/photo1', data: { image: buildJpeg(), thumbnail: buildJpeg() } },
  message: {
    path: 'conversations/chat1/messages/message1',
    data: {
      senderId: 'owner',
      text: 'Hello',
      replyToId: null,
      guideId: null,
      thumbnail: buildJpeg(),
      sentAt: SERVER_TIME,
      deletedAt: null,
    },
    edit: { text: '', thumbnail: null, deletedAt: SERVER_TIME },
  },
  chatPhoto: { path: 'conversations/chat1/photos/message1', data: { senderId: 'owner', image: buildJpeg() } },
  chatState: { path: 'conversations/chat1/states/owner', data: { isMuted: true } },
  typingMark: { path: 'conversations/chat1/typing/owner', data: { typedAt: SERVER_TIME } },
};

export function buildAccount(memberId, status = 'active') {
  return { status, sessionKey: `${memberId}-key` };
}

/** What the database holds at the start of each test, by path. */
export const INITIAL_DOCUMENTS = {
  ...Object.fromEntries(Object.values(SAMPLES).map(({ path, data }) => [path, data])),
  'accounts/owner': buildAccount('owner'),
  'accounts/partner': buildAccount('partner'),
  'accounts/other': buildAccount('other'),
  'countries/CA': { timeZones: ['America/Toronto'] },
  'conversations/chat1': { memberIds: ['owner', 'partner'], isOpen: true, unread: { owner: 0, partner: 1 } },
  'tips/partnerTip': { ...SAMPLES.tip.data, authorId: 'partner' },
};
