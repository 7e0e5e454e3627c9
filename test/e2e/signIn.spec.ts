import { readLatestCode } from './support/Device';
import { expect, test } from './support/fixtures';
import { createEmail, createMember, firestore } from './support/records';

test('acceptance 2: Save prompts a guest to sign in, and the guide is then in Saved', async ({
  openAsGuest,
}) => {
  const guest = await openAsGuest();
  await guest.page.goto('/guides/CA/CA-bank-account');
  await guest.tapButton('Save');
  await expect(guest.findRole('heading', 'Sign in')).toBeVisible();
  await guest.verifyAddress(createEmail());
  await guest.createAccount('Sam');
  await expect(guest.findRole('button', 'Saved')).toBeVisible();
  await guest.page.goto('/saved');
  await expect(guest.findAll('saved-item')).toContainText('Open a bank account');
});

test('cancelling the prompt drops the pending action', async ({ openAsGuest }) => {
  const guest = await openAsGuest();
  await guest.findAll('featured-guide').first().click();
  await guest.tapButton('Save');
  await guest.tapButton('Not now');
  await guest.tapButton('Back');
  await guest.tapButton('Saved');
  await guest.tapButton('Sign in');
  await guest.verifyAddress((await createMember()).email);
  await expect(guest.findText('Nothing saved yet')).toBeVisible();
});

test("a guest's country wins at sign-in, and a second browser skips the picker", async ({
  openAsGuest,
  openAsMember,
}) => {
  const member = await createMember({ selectedCountry: 'CA' });
  const guest = await openAsGuest('Germany');
  await guest.openTab('Inbox');
  await guest.tapButton('Sign in');
  await guest.verifyAddress(member.email);
  await expect
    .poll(async () => (await firestore.doc(`users/${member.id}`).get()).get('selectedCountry'))
    .toBe('DE');

  await expect((await openAsMember(member)).findText('Germany')).toBeVisible();
});

test('a new member who signs in from Welcome then picks a country', async ({ openDevice }) => {
  const device = await openDevice();
  await device.tapButton('Sign in');
  await device.verifyAddress(createEmail());
  await device.createAccount("N'Diaye 李");
  await device.tapButton('Australia');
  await device.openTab('Profile');
  await expect(device.findText("N'Diaye 李")).toBeVisible();
});

test('an address in any case and a code in Arabic digits open the same account', async ({ openDevice }) => {
  const { email } = await createMember();
  const device = await openDevice();
  await device.tapButton('Sign in');
  await device.requestCode(` ${email.toUpperCase()} `);
  await device.submitCode(readLatestCode(email).replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[Number(digit)]));
  await expect(device.findText('Canada')).toBeVisible();
});

test('a wrong code is refused at its field', async ({ openDevice }) => {
  const email = createEmail();
  const device = await openDevice();
  await device.tapButton('Sign in');
  await device.requestCode(email);
  await device.submitCode(readLatestCode(email) === '000000' ? '111111' : '000000');
  await expect(device.findText(/That code is not right/)).toBeVisible();
});

test('when sign-in is unreachable, the guest sees an error and keeps browsing', async ({ openAsGuest }) => {
  const guest = await openAsGuest();
  await guest.restartWithoutBackend();
  await guest.findAll('featured-guide').first().click();
  await guest.tapButton('Save');
  await guest.findField('Email address').fill(createEmail());
  await guest.tapButton('Send code');
  await expect(guest.findText(/^No connection/)).toBeVisible();
  await guest.tapButton('Not now');
  await expect(guest.findAll('article-body')).toBeVisible();
});

test('a member is still signed in after a restart with no backend', async ({ openAsMember }) => {
  const member = await createMember();
  const device = await openAsMember(member, '/profile');
  await expect(device.findText(member.name)).toBeVisible();
  await device.restartWithoutBackend();
  await expect(device.findText(member.name)).toBeVisible();
});
