import { seedDocuments, setUpDatabase } from './support/database';
import { FUTURE_DATE, PAST_DATE, SAMPLES } from './support/documents';
import {
  listAllowedReads,
  listAllowedWrites,
  tryCreate,
  tryDelete,
  tryGet,
  tryUpdate,
} from './support/operations';

setUpDatabase();

const { message, chatPhoto, chatState } = SAMPLES;

describe('a third member', () => {
  it.each(['message', 'chatPhoto', 'chatState', 'typingMark'])('reads no %s', async (name) => {
    expect(await listAllowedReads('other', SAMPLES[name])).toEqual([]);
  });

  it('cannot send under their own id', async () => {
    expect(await tryCreate('other', message, { senderId: 'other' })).toBe('denied');
  });

  it.each(['chatState', 'typingMark'])('cannot write a %s under their own id', async (name) => {
    const { path, data } = SAMPLES[name];
    expect(await tryCreate('other', { path: path.replace('owner', 'other'), data })).toBe('denied');
  });
});

describe('the other participant', () => {
  it.each(['message', 'chatPhoto', 'typingMark'])("reads the sender's %s", async (name) => {
    expect(await tryGet('partner', SAMPLES[name].path)).toBe('allowed');
  });

  it.each(['message', 'chatPhoto', 'chatState', 'typingMark'])(
    "cannot write the sender's %s",
    async (name) => {
      expect(await listAllowedWrites('partner', SAMPLES[name])).toEqual([]);
    },
  );

  it("cannot attach their own photo to the sender's message", async () => {
    expect(await tryCreate('partner', chatPhoto, { senderId: 'partner' })).toBe('denied');
  });

  it.each(['conversations/chat1', chatState.path, 'users/owner/inbox/chat1'])(
    'cannot learn from %s that a request was opened',
    async (path) => {
      expect(await tryGet('partner', path)).toBe('denied');
    },
  );

  it('cannot learn that they are blocked', async () => {
    expect(await tryGet('partner', 'users/owner/blocks/partner')).toBe('denied');
  });
});

it('refuses a message between members who never had a tie', async () => {
  await seedDocuments({ 'conversations/chat1': null });

  expect(await tryCreate('owner', message)).toBe('denied');
});

// isOpen stays true in the block rows, as it does until the trigger has run.
describe.each([
  ['the last tie has ended', { 'conversations/chat1': { isOpen: false } }],
  ['the sender has blocked the recipient', { 'users/owner/blocks/partner': { blockedId: 'partner' } }],
  ['the recipient has blocked the sender', { 'users/partner/blocks/owner': { blockedId: 'owner' } }],
  [
    'the recipient has deleted their account',
    { 'conversations/chat1': { memberIds: ['owner'], isOpen: false } },
  ],
])('when %s', (_name, documents) => {
  beforeEach(() => seedDocuments(documents));

  it.each(['message', 'chatPhoto', 'typingMark'])('refuses a new %s', async (name) => {
    expect(await tryCreate('owner', SAMPLES[name])).toBe('denied');
  });

  it('keeps the messages readable', async () => {
    expect(await listAllowedReads('owner', message)).toEqual(['get', 'list']);
  });

  it('lets the sender delete their message and its photo', async () => {
    expect(await tryUpdate('owner', message)).toBe('allowed');
    expect(await tryDelete('owner', chatPhoto.path)).toBe('allowed');
  });
});

it('refuses a sender who rewrites a sent message', async () => {
  expect(await tryUpdate('owner', { path: message.path, edit: { text: 'Rewritten' } })).toBe('denied');
});

describe('a read marker', () => {
  const sentAt = PAST_DATE.getTime();

  it.each([
    ['a later time', 'allowed', { id: 'a', sentAt: sentAt + 1 }],
    ['a later id at the same time', 'allowed', { id: 'n', sentAt }],
    ['the same message', 'allowed', { id: 'm', sentAt }],
    ['an earlier time', 'denied', { id: 'z', sentAt: sentAt - 1 }],
    ['an earlier id at the same time', 'denied', { id: 'Z', sentAt }],
    ['the future', 'denied', { id: 'm', sentAt: FUTURE_DATE.getTime() }],
    ['null', 'denied', null],
  ])('that moves to %s is %s', async (_name, expectedVerdict, readThrough) => {
    await seedDocuments({ [chatState.path]: { readThrough: { id: 'm', sentAt } } });

    expect(await tryUpdate('owner', chatState, { readThrough })).toBe(expectedVerdict);
  });
});

// The recount cannot read such a state, so it would stop the other member's inbox too.
describe.each([NaN, Infinity, -Infinity, -1e300])('the time %p', (time) => {
  it('is refused in a read marker', async () => {
    expect(await tryCreate('owner', chatState, { readThrough: { id: 'm', sentAt: time } })).toBe('denied');
  });

  it('is refused in archivedThrough', async () => {
    expect(await tryCreate('owner', chatState, { archivedThrough: time })).toBe('denied');
  });
});
