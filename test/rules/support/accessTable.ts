import { INITIAL_DOCUMENTS, SAMPLES } from './documents';

const GET = ['get'];
const READ = ['get', 'list'];
const SAVE = ['create', 'update'];
const WRITE = [...SAVE, 'delete'];
const ALL = [...READ, ...WRITE];

/** Each audience includes the narrower ones. An account made straight through Auth counts as `anyone`. */
function buildRow(sample, { anyone = [], members = anyone, owner = members }, listFields) {
  return {
    ...sample,
    listFields,
    collectionPath: sample.path
      .split('/')
      .filter((_, index) => index % 2 === 0)
      .join('/'),
    allowedByActor: { guest: anyone, authOnlyUser: anyone, other: members, owner },
  };
}

/** For a collection that only the server writes. Its list is filtered by `fields`, as the app would. */
function buildServerRow(path, access, fields) {
  return buildRow({ path, data: fields ?? INITIAL_DOCUMENTS[path] ?? { memberId: 'owner' } }, access, fields);
}

export const ACCESS_TABLE = [
  buildServerRow('countries/CA', { anyone: READ }),
  buildServerRow('guides/guide1', { anyone: READ }, { published: true }),
  buildServerRow('benefits/benefit1', { anyone: READ }),
  buildServerRow('scamArticles/scam1', { anyone: READ }),
  buildServerRow('glossaryTerms/term1', { anyone: READ }),
  buildServerRow('journeySteps/step1', { anyone: READ }),
  buildServerRow('rates/USD_CAD', { anyone: READ }),

  buildServerRow('accounts/owner', { owner: GET }),
  buildServerRow('signInMethods/method1', { owner: READ }, { memberId: 'owner' }),
  buildServerRow('memberCards/owner', { anyone: GET }),
  buildServerRow('mentors/owner', { members: READ }),
  buildRow(SAMPLES.memberPhoto, { members: GET, owner: [...GET, ...WRITE] }),
  buildRow(SAMPLES.profile, { owner: [...GET, ...SAVE] }),
  buildRow(SAMPLES.savedItem, { owner: ALL }),
  buildRow(SAMPLES.move, { owner: [...READ, ...SAVE] }),
  buildRow(SAMPLES.journeyItem, { owner: ALL }),
  buildRow(SAMPLES.vote, { owner: ALL }),
  buildRow(SAMPLES.block, { owner: ALL }),
  buildRow(SAMPLES.report, { owner: [...READ, 'create'] }),

  buildRow(SAMPLES.tip, { anyone: READ, owner: ALL }, { status: 'visible' }),
  buildRow(SAMPLES.thread, { members: READ, owner: ALL }, { status: 'visible' }),
  buildRow(SAMPLES.reply, { members: READ, owner: ALL }, { status: 'visible' }),
  buildRow(SAMPLES.job, { anyone: READ, owner: [...READ, ...SAVE] }, { status: 'open' }),
  buildRow(SAMPLES.stay, { anyone: READ, owner: [...READ, ...SAVE] }, { status: 'open' }),
  buildRow(SAMPLES.stayPhoto, { anyone: GET, owner: [...GET, ...WRITE] }),

  buildServerRow('mentorRequests/request1', { owner: READ }, { fromId: 'owner', mentorId: 'partner' }),
  buildServerRow('applications/application1', { owner: READ }, { applicantId: 'owner', ownerId: 'partner' }),
  buildServerRow('bookings/booking1', { owner: READ }, { guestId: 'owner', ownerId: 'partner' }),

  buildServerRow('users/owner/inbox/chat1', { owner: READ }),
  buildRow(SAMPLES.message, { owner: [...READ, ...SAVE] }),
  buildRow(SAMPLES.chatPhoto, { owner: [...GET, 'create', 'delete'] }),
  buildRow(SAMPLES.chatState, { owner: SAVE }),
  buildRow(SAMPLES.typingMark, { owner: [...GET, ...SAVE] }),

  buildServerRow('conversations/chat1', {}),
  buildServerRow('ties/tie1', {}),
  buildServerRow('moderationQueue/entry1', {}),
  buildServerRow('signInCodes/code1', {}),
  buildServerRow('passkeyChallenges/challenge1', {}),
  buildServerRow('rateLimits/counter1', {}),
  buildServerRow('guideTranslations/guide1_es', {}),
  buildServerRow('publishedContent/guides:guide1', {}),
];
