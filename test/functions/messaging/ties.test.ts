import { events, resetBackend } from '../support/backend';
import { createChatClient } from '../support/chats';
import { deleteData, readCollection, readData, writeData } from '../support/database';
import {
  blockMember,
  createAccount,
  createMember,
  createMembers,
  createProfile,
  unblockMember,
} from '../support/members';
import { createReply, createThread } from '../support/posts';
import {
  applyToJob,
  changeApplication,
  changeBooking,
  changeMentorRequest,
  createJob,
  createStay,
  requestBooking,
  requestMentor,
  setMentorOffer,
  startMentoring,
} from '../support/requests';

let newcomer, host, chat;

const CREATE_TIE = {
  mentor: () => startMentoring(newcomer, host),
  application: async () => applyToJob(newcomer, await createJob(host)),
  booking: async () => requestBooking(newcomer, await createStay(host)),
  reply: async () => createReply(newcomer, await createThread(host)),
};

async function deliverTie(kind) {
  const sourceId = await CREATE_TIE[kind]();
  await events.deliver();
  return sourceId;
}

beforeEach(async () => {
  await resetBackend();
  [newcomer, host] = await createMembers('Amara', 'Hugo');
  chat = createChatClient(newcomer, host);
});

it.each([
  { kind: 'mentor', title: '', note: 'Can you help?' },
  { kind: 'application', title: 'Baker', note: '' },
  { kind: 'booking', title: 'Garden room', note: '' },
  { kind: 'reply', title: 'Winter boots', note: '' },
])('opens a conversation for a tie of kind $kind and tells both members why', async (reason) => {
  await deliverTie(reason.kind);
  expect(await readData(chat.path)).toMatchObject({ isOpen: true, memberIds: [newcomer.id, host.id].sort() });
  expect(await chat.readEntry()).toMatchObject({ reason, otherMember: { displayName: 'Hugo' } });
  expect(await createChatClient(host, newcomer).readEntry()).toMatchObject({ reason });
});

it.each([
  ['mentor', 'withdrawn', (id) => changeMentorRequest(newcomer, id, 'withdrawn')],
  ['application', 'declined', (id) => changeApplication(host, id, 'declined')],
  ['application', 'withdrawn', (id) => changeApplication(newcomer, id, 'withdrawn')],
  ['booking', 'declined', (id) => changeBooking(host, id, 'declined')],
  ['booking', 'cancelled', (id) => changeBooking(newcomer, id, 'cancelled')],
  ['reply', 'deleted', (id) => deleteData(`replies/${id}`)],
  ['reply', 'hidden', (id) => writeData(`replies/${id}`, { status: 'hidden' })],
])('closes the chat but keeps it readable when its %s tie is %s', async (kind, _ending, endTie) => {
  const sourceId = await deliverTie(kind);
  await chat.sendMessage('Hello');
  await endTie(sourceId);
  await events.replayInReverse();
  expect(await readData(chat.path)).toMatchObject({ isOpen: false });
  expect(await chat.readEntry()).toMatchObject({
    isOpen: false,
    folder: 'chats',
    lastMessage: { text: 'Hello' },
  });
});

it('keeps the one conversation of a pair open on the tie that remains', async () => {
  await deliverTie('booking');
  await changeApplication(host, await deliverTie('application'), 'declined');
  await events.deliver();
  expect(await readCollection('conversations')).toMatchObject([
    { isOpen: true, reason: { kind: 'booking' } },
  ]);
});

it('reopens a closed conversation on a new tie', async () => {
  await changeApplication(host, await deliverTie('application'), 'declined');
  await events.deliver();
  await deliverTie('booking');
  expect(await chat.readEntry()).toMatchObject({ isOpen: true });
});

it('opens no conversation for a pending mentor request', async () => {
  await setMentorOffer(host);
  await requestMentor(newcomer, host);
  await events.deliver();
  expect(await readCollection('conversations')).toEqual([]);
});

it("ties each replier to the thread's author alone", async () => {
  const otherReplier = await createMember('Bao');
  const threadId = await createThread(host);
  await Promise.all([newcomer, otherReplier, host].map((member) => createReply(member, threadId)));
  await events.deliver();
  const ids = (await readCollection('conversations')).map(({ id }) => id);
  expect(ids).toEqual([chat.id, createChatClient(otherReplier, host).id].sort());
});

it('opens the conversation of an earlier tie once the profile exists', async () => {
  const applicant = await createAccount();
  await applyToJob(applicant, await createJob(host));
  await events.deliver();
  await createProfile(applicant, 'Bao');
  await events.deliver();
  expect(await readCollection('conversations')).toMatchObject([{ isOpen: true }]);
});

it("shows a new name in the other member's inbox", async () => {
  await deliverTie('booking');
  await writeData(`users/${host.id}`, { displayName: '李' });
  await events.deliver();
  expect((await chat.readEntry()).otherMember.displayName).toBe('李');
});

describe('a block', () => {
  it("changes nothing but isOpen in the blocked member's inbox", async () => {
    await deliverTie('booking');
    const openEntry = await chat.readEntry();
    await blockMember(host, newcomer);
    await events.deliver();
    expect(await chat.readEntry()).toEqual({ ...openEntry, isOpen: false });
  });

  it('overrides a tie that is made later', async () => {
    await blockMember(newcomer, host);
    await events.deliver();
    await deliverTie('reply');
    expect(await readData(chat.path)).toMatchObject({ isOpen: false });
  });

  it('lasts until both members have lifted theirs', async () => {
    await deliverTie('booking');
    await Promise.all([blockMember(host, newcomer), blockMember(newcomer, host)]);
    await events.deliver();

    await unblockMember(host, newcomer);
    await events.deliver();
    expect(await readData(chat.path)).toMatchObject({ isOpen: false });

    await unblockMember(newcomer, host);
    await events.deliver();
    expect(await readData(chat.path)).toMatchObject({ isOpen: true });
  });
});
