import { expect, test } from './support/fixtures';
import { createChat, createMember, createThread } from './support/records';

// The three seconds of this check are measured by the benchmark, because timings in a test are noisy.
test('acceptance 10: a message reaches the other member live and raises their unread count', async ({
  openAsMember,
}) => {
  const chat = await createChat();
  const sender = await openAsMember(chat.newcomer, chat.path);
  const recipient = await openAsMember(chat.mentor, '/inbox');
  for (const [index, text] of ['Hello', 'Are you there?'].entries()) {
    await sender.sendMessage(text);
    await expect(recipient.findAll('inbox-preview')).toHaveText(text);
    await expect(recipient.findAll('unread-count')).toHaveText(String(index + 1));
    await expect(recipient.findAll('inbox-badge')).toHaveText(String(index + 1));
  }
});

test('opening a chat marks where the unread messages start, and tells the sender', async ({
  openAsMember,
}) => {
  const chat = await createChat();
  const sender = await openAsMember(chat.newcomer, chat.path);
  const recipient = await openAsMember(chat.mentor);
  await sender.sendMessage('Hello');
  await expect(sender.findRole('img', 'Sent')).toBeVisible();
  await recipient.findAll('message-banner', 'Hello').click();
  await expect(recipient.findText('New messages')).toBeVisible();
  await expect(sender.findRole('img', 'Read')).toBeVisible();
  await recipient.tapButton('Back');
  await expect(recipient.findRole('tab', 'Inbox')).toBeVisible();
});

test('a muted chat counts unread messages but raises no badge', async ({ openAsMember }) => {
  const chat = await createChat();
  const recipient = await openAsMember(chat.mentor, chat.path);
  await recipient.tapButton('Chat options');
  await recipient.tapDialogButton('Mute');
  await recipient.tapButton('Back');
  await recipient.openTab('Inbox');
  await expect(recipient.findRole('img', 'Muted')).toBeVisible();
  await (await openAsMember(chat.newcomer, chat.path)).sendMessage('Hello');
  await expect(recipient.findAll('unread-count')).toHaveText('1');
  await expect(recipient.findAll('inbox-badge')).toHaveCount(0);
});

test('a new message brings an archived chat back', async ({ openAsMember }) => {
  const chat = await createChat();
  const recipient = await openAsMember(chat.mentor, chat.path);
  await recipient.tapButton('Chat options');
  await recipient.tapDialogButton('Archive');
  await recipient.tapButton('Back');
  await recipient.openTab('Inbox');
  await expect(recipient.findText('No conversations')).toBeVisible();
  await (await openAsMember(chat.newcomer, chat.path)).sendMessage('Back again');
  await expect(recipient.findAll('inbox-row')).toContainText('Back again');
});

test('a chat on a community reply waits under Requests, with no badge, until it is accepted', async ({
  openAsMember,
}) => {
  const authorAccount = await createMember();
  const thread = await createThread(authorAccount);
  const replier = await openAsMember(await createMember(), `/threads/${thread.id}`);
  await replier.fillFields({ 'Your reply': 'I can help.' });
  await replier.tapButton('Reply');
  await replier.tapButton('Message');
  await replier.sendMessage('Hello');

  const author = await openAsMember(authorAccount, '/inbox');
  await author.findRole('tab', 'Requests (1)').click();
  await expect(author.findAll('inbox-badge')).toHaveCount(0);
  await author.findAll('inbox-row').click();
  await author.tapButton('Accept');
  await author.tapButton('Back');
  await author.openTab('Chats');
  await expect(author.findAll('inbox-row')).toContainText(`Community reply · ${thread.title}`);
});

test('a draft shows in the inbox, and survives a restart and a brief visit', async ({ openAsMember }) => {
  const chat = await createChat();
  const member = await openAsMember(chat.newcomer, chat.path);
  await member.findField('Type a message').fill('Half a thought');
  await member.page.goto('/inbox');
  await member.findAll('inbox-row').click();
  await member.tapButton('Back');
  await expect(member.findAll('inbox-row')).toContainText('Draft:Half a thought');
});

test('inbox search matches a name', async ({ openAsMember }) => {
  const chat = await createChat();
  const member = await openAsMember(chat.newcomer, '/inbox');
  await member.findField('Search conversations').fill('nobody');
  await expect(member.findText('Nothing found')).toBeVisible();
  await member.findField('Search conversations').fill(chat.mentor.name.toUpperCase());
  await expect(member.findAll('inbox-row')).toHaveCount(1);
});
