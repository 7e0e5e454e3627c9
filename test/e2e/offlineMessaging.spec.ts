import { expect, test } from './support/fixtures';
import { createChat, createMember, firestore } from './support/records';

async function queueMessageOffline(openAsMember, chat, text: string) {
  const device = await openAsMember(chat.newcomer, chat.path);
  await expect(device.findText('Can you help?')).toBeVisible();
  await device.restartWithoutBackend();
  await device.sendMessage(text);
  return device;
}

test('messages queued offline show a clock, then land after what was sent meanwhile', async ({
  openAsMember,
}) => {
  const chat = await createChat();
  const traveller = await openAsMember(chat.newcomer, chat.path);
  const mentor = await openAsMember(chat.mentor, chat.path);
  await traveller.setAirplaneMode(true);
  await expect(traveller.findText(/You are offline/)).toBeVisible();
  for (const text of ['one', 'two', 'three']) await traveller.sendMessage(text);
  await expect(traveller.findRole('img', 'Waiting to send')).toHaveCount(3);
  await mentor.sendMessage('meanwhile');
  await expect(mentor.findRole('img', /^(Sent|Read)$/)).toBeVisible();

  await traveller.setAirplaneMode(false);
  for (const device of [mentor, traveller]) {
    await expect(device.findAll('message')).toHaveText([/^three/, /^two/, /^one/, /^meanwhile/]);
  }
  await expect(traveller.findRole('img', 'Waiting to send')).toHaveCount(0);
});

test('a queued message survives a restart and is sent once', async ({ openAsMember }) => {
  const chat = await createChat();
  const member = await queueMessageOffline(openAsMember, chat, 'From the tunnel');
  await member.page.reload();
  await expect(member.findRole('img', 'Waiting to send')).toBeVisible();

  await member.restoreBackend();
  await expect(member.findRole('img', 'Sent')).toBeVisible();
  await expect(member.findAll('message')).toHaveCount(1);
  expect((await firestore.collection(`conversations/${chat.id}/messages`).get()).size).toBe(1);
});

test('a refused message says "Not sent", and Retry sends it once the chat reopens', async ({
  openAsMember,
}) => {
  const chat = await createChat();
  const block = firestore.doc(`users/${chat.mentor.id}/blocks/${chat.newcomer.id}`);
  const member = await queueMessageOffline(openAsMember, chat, 'Too late');
  await block.set({ blockedId: chat.newcomer.id });
  await member.restoreBackend();
  await expect(member.findText('Not sent')).toBeVisible();
  await expect(member.findText(/conversation is closed/)).toBeVisible();

  await block.delete();
  await expect(member.findField('Type a message')).toBeVisible();
  await member.tapButton('Retry');
  await expect(member.findRole('img', 'Sent')).toBeVisible();
});

test("a sender's fast clock does not put the answer before the question", async ({ openAsMember }) => {
  const chat = await createChat();
  const asker = await openAsMember(chat.newcomer, chat.path);
  const mentor = await openAsMember(chat.mentor, chat.path);
  await asker.page.clock.setSystemTime(Date.now() + 3_600_000);
  await asker.sendMessage('Question');
  await expect(mentor.findAll('message')).toHaveCount(1);
  await mentor.sendMessage('Answer');
  for (const device of [asker, mentor])
    await expect(device.findAll('message')).toHaveText([/^Answer/, /^Question/]);
});

test('signing out warns of an unsent message, and the next member finds nothing of it', async ({
  openAsMember,
}) => {
  const chat = await createChat();
  const device = await queueMessageOffline(openAsMember, chat, 'Unsent secret');
  await device.tapButton('Back');
  await device.openTab('Profile');
  await device.tapButton('Sign out');
  await expect(device.page.getByRole('dialog')).toContainText('has not been sent');
  await device.tapDialogButton('Sign out');

  await device.restoreBackend();
  const nextMember = await createMember();
  await device.tapButton('Sign in');
  await device.verifyAddress(nextMember.email);
  await expect(device.findText(nextMember.name)).toBeVisible();
  expect(await device.readStorage()).not.toMatch(
    new RegExp(`Unsent secret|${chat.newcomer.id}|${chat.mentor.name}`),
  );
  expect((await firestore.collection(`conversations/${chat.id}/messages`).get()).size).toBe(0);
});

test('a message discarded at sign-out stays unsent when the same member signs back in', async ({
  openAsMember,
}) => {
  const chat = await createChat();
  const device = await queueMessageOffline(openAsMember, chat, 'Discarded');
  await device.tapButton('Back');
  await device.signOut();

  await device.restoreBackend();
  await device.tapButton('Sign in');
  await device.verifyAddress(chat.newcomer.email);
  await expect(device.findText(chat.newcomer.name)).toBeVisible();
  await device.openPath(chat.path);
  await device.sendMessage('Intended');
  await expect(device.findRole('img', 'Sent')).toBeVisible();
  await expect(device.findAll('message')).toHaveText([/^Intended/]);
});
