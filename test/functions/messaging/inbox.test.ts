import { events, resetBackend } from '../support/backend';
import { createChatClient } from '../support/chats';
import { runConcurrently } from '../support/concurrency';
import { readField } from '../support/database';
import { DELIVERY_MODES } from '../support/deliveryModes';
import { createMembers } from '../support/members';
import { createReply, createThread } from '../support/posts';
import { applyToJob, createJob } from '../support/requests';

let sender, recipient, senderChat, recipientChat;

async function deliverAndReadEntry(chat = recipientChat) {
  await events.deliver();
  return chat.readEntry();
}

beforeEach(async () => {
  await resetBackend();
  [sender, recipient] = await createMembers('Amara', 'Hugo');
  senderChat = createChatClient(sender, recipient);
  recipientChat = createChatClient(recipient, sender);
});

describe('a chat on an application', () => {
  beforeEach(async () => {
    await applyToJob(sender, await createJob(recipient));
    await events.deliver();
  });

  it.each(DELIVERY_MODES)('has exact unread counts when events arrive $mode', async ({ runWrites }) => {
    const readId = await senderChat.sendMessage('One');
    const deletedId = await senderChat.sendMessage('Two');
    await runWrites([
      () => senderChat.sendMessage('Three'),
      () => recipientChat.markRead(readId),
      () => recipientChat.sendMessage('Answer'),
      () => senderChat.deleteMessage(deletedId),
      () => senderChat.sendMessage('Four'),
    ]);
    expect(await readField(senderChat.path, 'unread')).toEqual({ [sender.id]: 1, [recipient.id]: 2 });
    expect(await recipientChat.readEntry()).toMatchObject({
      unreadCount: 2,
      hasAlert: true,
      lastMessage: { text: 'Four' },
    });
  });

  it('orders messages with the same sentAt by id', async () => {
    const sentAt = new Date();
    const ids = await runConcurrently(3, () => senderChat.sendMessage('Hello', { sentAt }));
    await recipientChat.markRead(ids.sort()[1]);
    expect((await deliverAndReadEntry()).unreadCount).toBe(1);
  });

  it('shows the sender how far the recipient has read', async () => {
    const id = await senderChat.sendMessage('Hello');
    await recipientChat.markRead(id);
    expect((await deliverAndReadEntry(senderChat)).otherReadThrough).toMatchObject({ id });
  });

  it('removes the text of a deleted message from the preview', async () => {
    const id = await senderChat.sendMessage('Sent by mistake');
    await events.deliver();
    await senderChat.deleteMessage(id);
    expect((await deliverAndReadEntry()).lastMessage).toEqual({
      id,
      isOwn: false,
      kind: 'deleted',
      text: '',
    });
  });

  it('counts unread messages but raises no alert while muted', async () => {
    await recipientChat.writeState({ isMuted: true });
    await senderChat.sendMessage('Hello');
    expect(await deliverAndReadEntry()).toMatchObject({ isMuted: true, unreadCount: 1, hasAlert: false });
  });

  describe('once archived', () => {
    beforeEach(async () => {
      await senderChat.sendMessage('Hello');
      await recipientChat.writeState({ archivedThrough: (await deliverAndReadEntry()).lastMessageAt });
      await events.deliver();
    });

    it('is in the archive of that member alone', async () => {
      expect(await recipientChat.readEntry()).toMatchObject({ folder: 'archived', hasAlert: false });
      expect((await senderChat.readEntry()).folder).toBe('chats');
    });

    it('comes back with a new message', async () => {
      await senderChat.sendMessage('Are you there?');
      expect((await deliverAndReadEntry()).folder).toBe('chats');
    });
  });
});

describe('a chat on a community reply alone', () => {
  beforeEach(async () => {
    await createReply(sender, await createThread(recipient));
    await events.deliver();
  });

  it('is in no folder until somebody writes', async () => {
    expect([await senderChat.readEntry(), await recipientChat.readEntry()]).toMatchObject([
      { folder: null },
      { folder: null },
    ]);
  });

  it("waits under the recipient's Requests with no alert", async () => {
    await senderChat.sendMessage('Hello');
    expect(await deliverAndReadEntry()).toMatchObject({ folder: 'requests', hasAlert: false });
    expect((await senderChat.readEntry()).folder).toBe('chats');
  });

  it('does not tell the sender that the request was read', async () => {
    await recipientChat.markRead(await senderChat.sendMessage('Hello'));
    expect((await deliverAndReadEntry(senderChat)).otherReadThrough).toBeNull();
  });

  it.each([
    ['the recipient accepts', () => recipientChat.writeState({ isAccepted: true })],
    ['the recipient answers', () => recipientChat.sendMessage('Hi')],
    ['another kind of tie is made', async () => applyToJob(sender, await createJob(recipient))],
  ])('leaves Requests when %s', async (_name, giveConsent) => {
    await senderChat.sendMessage('Hello');
    await events.deliver();
    await giveConsent();
    expect((await deliverAndReadEntry()).folder).toBe('chats');
  });
});
