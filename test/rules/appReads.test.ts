import { z } from 'zod';

import * as queries from '../../models/queries';
import { queryByFields } from '../../models/querySpec';
import { fetchDocuments, fetchPage } from '../../src/services/firebase/reads';

import { connectServicesAs } from './support/appServices';
import { setUpDatabase } from './support/database';
import { INITIAL_DOCUMENTS, PAST_DATE, SAMPLES } from './support/documents';
import { readSources } from './support/findCollections';
import { tryGet } from './support/operations';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const request = { status: 'pending', createdAt: PAST_DATE };

setUpDatabase({
  ...INITIAL_DOCUMENTS,
  'guides/guide1': { countryCode: 'CA', published: true },
  'benefits/benefit1': { countryCode: 'CA' },
  'scamArticles/local': { countryCode: 'CA' },
  'scamArticles/global': { countryCode: null },
  'glossaryTerms/term1': { countryCode: 'CA' },
  'journeySteps/step1': { countryCode: 'CA' },
  'rates/USD_CAD': { rate: '1.4' },
  'signInMethods/method1': { memberId: 'owner' },
  'mentors/partner': { filterKeys: ['CA'], joinedAt: PAST_DATE },
  'mentorRequests/request1': { ...request, fromId: 'owner', mentorId: 'partner' },
  'applications/application1': { ...request, applicantId: 'partner', ownerId: 'owner' },
  'bookings/booking1': { ...request, status: 'requested', guestId: 'partner', ownerId: 'owner' },
  'users/owner/inbox/chat1': {
    folder: 'chats',
    hasAlert: true,
    lastMessageAt: PAST_DATE,
    otherMember: { id: 'partner' },
  },
  'conversations/chat1/messages/deleted': { ...SAMPLES.message.data, ...SAMPLES.message.edit },
});

const anyDocumentSchema = z.looseObject({});
const queryBuildersByName = new Map(Object.entries(queries));

/** Each query with the least privileged actor who runs it. */
const NAMED_QUERIES = [
  ['queryTopTips', ['CA'], 'guest'],
  ['queryTopTips', ['CA', 'housing'], 'guest'],
  ['queryNewTips', ['CA'], 'guest'],
  ['queryNewTips', ['CA', 'housing'], 'guest'],
  ['queryOpenJobs', ['CA', '2027-01-08'], 'guest'],
  ['queryOpenStays', ['CA'], 'guest'],
  ['queryThreads', ['CA'], 'other'],
  ['queryReplies', ['thread1'], 'other'],
  ['queryMentors', ['CA'], 'other'],
  ['queryOwnJobs', ['owner'], 'owner'],
  ['queryOwnStays', ['owner'], 'owner'],
  ['querySentMentorRequests', ['owner'], 'owner'],
  ['queryReceivedMentorRequests', ['partner'], 'partner'],
  ['querySentApplications', ['partner'], 'partner'],
  ['querySentApplications', ['partner', 'pending'], 'partner'],
  ['queryReceivedApplications', ['owner'], 'owner'],
  ['queryReceivedApplications', ['owner', 'pending'], 'owner'],
  ['querySentBookings', ['partner'], 'partner'],
  ['querySentBookings', ['partner', 'requested'], 'partner'],
  ['queryReceivedBookings', ['owner'], 'owner'],
  ['queryReceivedBookings', ['owner', 'requested'], 'owner'],
  ['queryInbox', ['owner', 'chats'], 'owner'],
  ['queryInboxAlerts', ['owner'], 'owner'],
  ['queryMessages', ['chat1'], 'partner'],
  ['queryDeletedMessages', ['chat1'], 'partner'],
];

describe('the queries of models/queries.ts', () => {
  it.each(NAMED_QUERIES)('%s%j gives %s a first and a next page', async (name, args, actor) => {
    connectServicesAs(actor);
    const spec = queryBuildersByName.get(name)(...args);

    const firstPage = await fetchPage(spec, anyDocumentSchema, null, 1);
    const nextPage = await fetchPage(spec, anyDocumentSchema, firstPage.nextCursor, 1);

    expect(firstPage.items).toHaveLength(1);
    expect(nextPage.items).not.toEqual(firstPage.items);
  });

  it('have a row above for each one that the app uses', () => {
    const appSource = readSources('src').join('\n');
    const usedNames = [...queryBuildersByName.keys()].filter((name) =>
      new RegExp(`\\b${name}\\b`).test(appSource),
    );

    expect(new Set(NAMED_QUERIES.map(([name]) => name))).toEqual(new Set(usedNames));
  });
});

it.each([
  ['guest', 'countries', {}],
  ['guest', 'rates', {}],
  ['guest', 'guides', { countryCode: 'CA', published: true }],
  ['guest', 'scamArticles', { countryCode: null }],
  ...['benefits', 'scamArticles', 'glossaryTerms', 'journeySteps'].map((path) => [
    'guest',
    path,
    { countryCode: 'CA' },
  ]),
  ['owner', 'signInMethods', { memberId: 'owner' }],
  ['owner', 'users/owner/inbox', { 'otherMember.id': 'partner' }],
  ...['savedItems', 'moves', 'journeyItems', 'votes', 'blocks', 'reports'].map((name) => [
    'owner',
    `users/owner/${name}`,
    {},
  ]),
])('%s can list %s where %j', async (actor, path, fields) => {
  connectServicesAs(actor);

  expect(await fetchDocuments(queryByFields(path, fields), anyDocumentSchema)).toHaveLength(1);
});

// The app reads these before they exist or after they are gone, and a refusal would end its listener.
it.each([
  ...['countries', 'guides', 'tips', 'jobs', 'stays', 'memberCards'].map((name) => [
    'guest',
    `${name}/missing`,
  ]),
  ['other', 'users/other'],
  ['other', 'users/other/inbox/missing'],
  ['other', 'threads/missing'],
  ['other', 'memberPhotos/missing'],
  ['owner', 'conversations/chat1/typing/partner'],
  ['owner', 'conversations/chat1/messages/missing'],
])('%s can learn that %s does not exist', async (actor, path) => {
  expect(await tryGet(actor, path)).toBe('allowed');
});
