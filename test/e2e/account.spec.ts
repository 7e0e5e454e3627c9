import { randomInt } from 'node:crypto';

import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';
import { createChat, createMember, createThread } from './support/records';

async function deleteAccount(device: Device) {
  await device.page.goto('/profile');
  await device.tapButton('Delete account');
  await expect(device.findText('What is deleted')).toBeVisible();
  await device.tapButton('Delete account');
  await device.tapDialogButton('Delete for good');
  await expect(device.findText('Your account was deleted.')).toBeVisible();
}

async function addPhoneNumber(device: Device) {
  const phoneNumber = `+1416555${randomInt(1000, 10_000)}`;
  await device.tapButton('Add a phone number');
  await device.verifyAddress(phoneNumber, 'Phone number');
  await expect(device.findAll('sign-in-method', phoneNumber)).toBeVisible();
  return phoneNumber;
}

test('acceptance 12: after deletion, signing in opens an empty profile and old threads show "Deleted member"', async ({
  openAsMember,
}) => {
  const member = await createMember();
  const thread = await createThread(member);
  const device = await openAsMember(member, '/guides/CA/CA-bank-account');
  await device.tapButton('Save');
  await deleteAccount(device);

  await device.tapButton('Sign in');
  await device.verifyAddress(member.email);
  await device.createAccount('Fresh start');
  await device.tapButton('Saved');
  await expect(device.findText('Nothing saved yet')).toBeVisible();
  await device.page.goto('/community');
  await expect(device.findAll('thread-card', thread.title)).toContainText('Deleted member');
});

test('the other side of a deleted member keeps a read-only chat of their own messages', async ({
  openAsMember,
}) => {
  const chat = await createChat();
  const leaver = await openAsMember(chat.newcomer, chat.path);
  const mentor = await openAsMember(chat.mentor, chat.path);
  await leaver.sendMessage('My private question');
  await mentor.sendMessage('My answer');
  await expect(mentor.findAll('message')).toHaveCount(2);
  await deleteAccount(leaver);

  await expect(mentor.findRole('heading', 'Deleted member')).toBeVisible();
  await expect(mentor.findAll('message')).toHaveText([/My answer/]);
  await expect(mentor.findText(/conversation is closed/)).toBeVisible();
});

test('an added phone number signs in to the same account', async ({ openAsMember, openDevice }) => {
  const member = await createMember();
  const phoneNumber = await addPhoneNumber(await openAsMember(member, '/sign-in-methods'));
  const device = await openDevice();
  await device.tapButton('Sign in');
  await device.tapButton('Use a phone number');
  await device.verifyAddress(phoneNumber, 'Phone number');
  await device.openTab('Profile');
  await expect(device.findText(member.name)).toBeVisible();
});

test('removing a method ends the other sessions and keeps this one live', async ({ openAsMember }) => {
  const chat = await createChat();
  const otherDevice = await openAsMember(chat.newcomer, '/profile');
  const device = await openAsMember(chat.newcomer, '/sign-in-methods');
  const phoneNumber = await addPhoneNumber(device);
  await device.tapButton('Remove', device.findAll('sign-in-method', phoneNumber));
  await device.tapDialogButton('Remove');
  await expect(device.findAll('sign-in-method')).toHaveCount(1);

  await otherDevice.page.reload();
  await expect(otherDevice.findRole('button', 'Sign in')).toBeVisible();
  await (await openAsMember(chat.mentor, chat.path)).sendMessage('Still there?');
  await expect(device.findAll('message-banner')).toContainText('Still there?');
});

test('adding a method asks for a fresh sign-in first', async ({ openAsMember }) => {
  const member = await createMember();
  const device = await openAsMember(member, '/sign-in-methods');
  await expect(device.findAll('sign-in-method')).toHaveCount(1);
  await device.page.clock.setSystemTime(Date.now() + 20 * 60_000);
  await device.tapButton('Add a phone number');
  await expect(device.findText(/confirm that it is you/)).toBeVisible();
  await device.verifyAddress(member.email);
  await expect(device.findField('Phone number')).toBeVisible();
});

test('an added passkey signs in to the same account', async ({ openAsMember }) => {
  const member = await createMember();
  const device = await openAsMember(member, '/sign-in-methods');
  const session = await device.page.context().newCDPSession(device.page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await device.tapButton('Add a passkey');
  await expect(device.findAll('sign-in-method', 'Passkey')).toBeVisible();
  await device.tapButton('Back');
  await device.signOut();

  await device.tapButton('Sign in');
  await device.tapButton('Use a passkey');
  await expect(device.findText(member.name)).toBeVisible();
});

test('an edited profile shows its home country and languages', async ({ openAsMember }) => {
  const device = await openAsMember(await createMember(), '/profile');
  await device.tapButton('Edit profile');
  await device.tapButton(/^Home country/);
  await device.pickOption('Senegal');
  await device.tapButton(/^Languages you speak/);
  await device.pickOption('Wolof');
  await device.tapDialogButton('Done');
  await device.tapButton('Save');
  await expect(device.findRole('button', 'Change photo')).toBeVisible();
  await expect(device.findText(/^(Senegal|Wolof)$/)).toHaveCount(2);
});

test("a new name and photo reach the other member's inbox", async ({ openAsMember }) => {
  const chat = await createChat();
  const mentor = await openAsMember(chat.mentor, '/inbox');
  const device = await openAsMember(chat.newcomer, '/profile');
  await device.tapButton('Change photo');
  await device.choosePhoto(() => device.tapDialogButton('Choose a photo'));
  await device.tapButton('Edit profile');
  await device.fillFields({ Name: 'Renamed' });
  await device.tapButton('Save');
  await expect(mentor.findAll('inbox-row', 'Renamed').locator('img')).toHaveAttribute(
    'src',
    /^data:image\/jpeg/,
  );
});
