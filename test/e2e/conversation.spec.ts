import type { Device } from './support/Device';
import { expect, test as base } from './support/fixtures';
import { createChat, createMessages } from './support/records';

const test = base.extend<{ pair: { sender: Device; recipient: Device } }>({
  async pair({ openAsMember }, provide) {
    const chat = await createChat();
    await provide({
      sender: await openAsMember(chat.newcomer, chat.path),
      recipient: await openAsMember(chat.mentor, chat.path),
    });
  },
});

async function chooseMessageAction(device: Device, text: string, action: string) {
  await device.tapButton('Message options', device.findAll('message', text).last());
  await device.tapDialogButton(action);
}

test('typing shows to the other member, and Enter sends', async ({ pair: { sender, recipient } }) => {
  await expect(recipient.findText('Can you help?')).toBeVisible();
  await sender.findField('Type a message').pressSequentially('Hello');
  await expect(recipient.findText('typing…')).toBeVisible();
  await sender.page.keyboard.press('Enter');
  await expect(recipient.findAll('message')).toContainText('Hello');
});

test('deleting a message removes its text from both sides and from a quote', async ({
  pair: { sender, recipient },
}) => {
  await sender.sendMessage('My old address');
  await chooseMessageAction(recipient, 'My old address', 'Reply');
  await recipient.sendMessage('Noted');
  await expect(sender.findAll('message-quote')).toContainText('My old address');

  await chooseMessageAction(sender, 'My old address', 'Delete');
  await expect(sender.findText('Delete this message?')).toBeVisible();
  await sender.tapDialogButton('Delete');
  for (const device of [sender, recipient]) await expect(device.findText('Message deleted')).toHaveCount(2);
});

test('a photo reaches the other member and opens in full size', async ({ pair: { sender, recipient } }) => {
  await sender.tapButton('Attach');
  await sender.choosePhoto(() => sender.tapDialogButton('Send a photo'));
  await recipient.tapButton('Open photo');
  await expect(recipient.page.getByRole('dialog').locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    1024,
  );
});

test('a shared guide is a card that opens it', async ({ pair: { sender, recipient } }) => {
  await sender.tapButton('Attach');
  await sender.tapDialogButton('Share a guide');
  await sender.pickOption('Open a bank account');
  await recipient.findAll('shared-guide', 'Open a bank account').click();
  await expect(recipient.findRole('heading', 'Open a bank account')).toBeVisible();
});

test('a message can be translated', async ({ pair: { sender, recipient } }) => {
  await sender.sendMessage('Wo ist die Apotheke?');
  await chooseMessageAction(recipient, 'Apotheke', 'Translate');
  await recipient.pickOption('English');
  await expect(recipient.findText('Where is the pharmacy?')).toBeVisible();
});

test('a link ends before its punctuation and shows its domain before opening', async ({
  pair: { sender, recipient },
}) => {
  await sender.sendMessage('(see https://example.org/visa).');
  await recipient.findRole('link', 'https://example.org/visa').click();
  await expect(recipient.findText('Open example.org?')).toBeVisible();
});

test('Persian text reads right to left in the bubble and the preview', async ({
  pair: { sender, recipient },
}) => {
  const text = 'فردا Anmeldung دارم';
  await sender.sendMessage(text);
  await expect(recipient.findText(text)).toHaveCSS('direction', 'rtl');
  await recipient.page.goto('/inbox');
  await expect(recipient.findText(text)).toHaveCSS('direction', 'rtl');
});

test('a request for gift cards warns the recipient and links the scam article', async ({
  pair: { sender, recipient },
}) => {
  await sender.sendMessage('Please buy two gift cards and send me the numbers');
  await recipient.tapButton('How this scam works');
  await expect(recipient.findRole('heading', 'Red flags')).toBeVisible();
  await expect(recipient.page).toHaveURL(/global-gift-cards/);
});

test('a reported message is hidden from the reporter', async ({ pair: { sender, recipient } }) => {
  await sender.sendMessage('Something rude');
  await chooseMessageAction(recipient, 'Something rude', 'Report');
  await recipient.tapDialogButton('Abuse or hate');
  await expect(recipient.findAll('message')).toContainText('You reported this message');
  await expect(recipient.findText('Something rude')).toHaveCount(0);
});

test('blocking closes the chat for both without saying why, and unblocking reopens it', async ({
  pair: { sender, recipient },
}) => {
  await recipient.tapButton('Chat options');
  await recipient.tapDialogButton('Block this person');
  await recipient.tapDialogButton('Block');
  await expect(sender.findText(/conversation is closed/)).toBeVisible();
  await expect(sender.findText(/block/i)).toHaveCount(0);
  await recipient.tapButton('Unblock');
  await expect(sender.findField('Type a message')).toBeVisible();
});

test('a message over the limit shows a counter and cannot be sent', async ({ openAsMember }) => {
  const chat = await createChat();
  const member = await openAsMember(chat.newcomer, chat.path);
  await member.findField('Type a message').fill('a'.repeat(2001));
  await expect(member.findText(/^2001\/2000/)).toBeVisible();
  await expect(member.findRole('button', 'Send')).toBeDisabled();
});

test('older pages load on scroll, and one tap returns to the latest message', async ({ openAsMember }) => {
  const chat = await createChat();
  await createMessages(chat.id, chat.newcomer, 70);
  const member = await openAsMember(chat.newcomer, chat.path);
  await expect(async () => {
    await member.findAll('message').last().scrollIntoViewIfNeeded();
    expect(await member.findText('Message number 1').count()).toBe(1);
  }).toPass({ intervals: [200] });
  await member.tapButton('Jump to latest');
  await expect(member.findText('Message number 70')).toBeInViewport();
});
