import { seedDocuments, setUpDatabase } from './support/database';
import { PAST_DATE, SAMPLES, SERVER_TIME } from './support/documents';
import { tryCreate, tryUpdate } from './support/operations';

setUpDatabase();

describe('fields that only the server writes', () => {
  it.each([
    ['profile', { isMentor: true }],
    ['profile', { mentorExpertise: ['housing'] }],
    ['profile', { badges: [{ kind: 'trusted', awardedAt: PAST_DATE }] }],
    ['tip', { votes: 10 }],
    ['thread', { replyCount: 25 }],
    ...['tip', 'thread', 'reply', 'job', 'stay'].map((name) => [name, { status: 'hidden' }]),
    ...['tip', 'thread', 'reply'].map((name) => [name, { authorId: 'partner' }]),
    ...['job', 'stay'].map((name) => [name, { ownerId: 'partner' }]),
  ])('refuses a %s with %j from its owner', async (name, overrides) => {
    expect(await tryUpdate('owner', SAMPLES[name], overrides)).toBe('denied');
    expect(await tryCreate('owner', SAMPLES[name], overrides)).toBe('denied');
  });

  it.each([
    ['conversations/chat1', { 'unread.owner': 5 }],
    ['conversations/chat1', { memberIds: ['owner', 'other'] }],
    ['users/owner/inbox/chat1', { unreadCount: 0 }],
    ['conversations/chat1/states/owner', { unread: 0 }],
  ])('refuses a participant who updates %s with %j', async (path, edit) => {
    await seedDocuments({ 'users/owner/inbox/chat1': { unreadCount: 3 } });

    expect(await tryUpdate('owner', { path, edit })).toBe('denied');
  });

  it.each(['job', 'stay'])("refuses a member who takes over another's %s", async (name) => {
    expect(await tryUpdate('other', SAMPLES[name], { ownerId: 'other' })).toBe('denied');
  });

  it('refuses an author who moves their thread to the top of the list', async () => {
    expect(await tryUpdate('owner', SAMPLES.thread, { lastActivityAt: SERVER_TIME })).toBe('denied');
  });

  it.each([
    ['profile', { isMentor: true, badges: [] }],
    ['tip', { votes: 10 }],
    ['thread', { replyCount: 25 }],
  ])('accepts an edit of a %s after the server has written %j', async (name, serverFields) => {
    await seedDocuments({ [SAMPLES[name].path]: serverFields });

    expect(await tryUpdate('owner', SAMPLES[name])).toBe('allowed');
  });
});

describe('votes and blocks', () => {
  it.each([
    ["the member's own tip", 'tip1'],
    ['a hidden tip', 'partnerTip'],
    ['a tip that does not exist', 'missing'],
  ])('refuses a vote for %s', async (_name, tipId) => {
    await seedDocuments({ 'tips/partnerTip': { status: 'hidden' } });

    expect(await tryCreate('owner', { path: `users/owner/votes/${tipId}`, data: { tipId } })).toBe('denied');
  });

  it('refuses a member who blocks themselves', async () => {
    const block = { path: 'users/owner/blocks/owner', data: { blockedId: 'owner' } };
    expect(await tryCreate('owner', block)).toBe('denied');
  });
});
