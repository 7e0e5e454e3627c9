import { getEmulatorAddress } from '../../dev/emulatorConfig';

import { expect, test } from './support/fixtures';
import { createJob, createMember, createStay } from './support/records';

test('acceptance 1: a guest picks Canada, and Home and the guides show it', async ({ openAsGuest }) => {
  const guest = await openAsGuest('Canada');
  await expect(guest.findText('Canada')).toBeVisible();
  await guest.tapButton('Guides');
  await expect(guest.findAll('guide-card', 'Social Insurance Number').first()).toBeVisible();
});

test('acceptance 3: after switching to Germany, guides, jobs and stays are German only', async ({
  openAsMember,
}) => {
  const owner = await createMember();
  const inGermany = { countryCode: 'DE', city: 'Berlin', timeZone: 'Europe/Berlin' };
  await Promise.all([
    createJob(owner),
    createStay(owner),
    createJob(owner, inGermany),
    createStay(owner, inGermany),
  ]);
  const member = await openAsMember(await createMember());
  const lists = [
    { tile: 'Guides', testId: 'guide-card', canadianText: 'Canada', germanText: 'Germany' },
    { tile: 'Jobs', testId: 'job-card', canadianText: 'Toronto', germanText: 'Berlin' },
    { tile: 'Stays', testId: 'stay-card', canadianText: 'Toronto', germanText: 'Berlin' },
  ];
  for (const { tile, testId, canadianText } of lists) {
    await member.tapButton(tile);
    await expect(member.findAll(testId, canadianText).first()).toBeVisible();
    await member.tapButton('Back');
  }

  await member.switchCountry('Germany');

  for (const { tile, testId, canadianText, germanText } of lists) {
    await member.tapButton(tile);
    await expect(member.findAll(testId, germanText).first()).toBeVisible();
    await expect(member.findAll(testId, canadianText)).toHaveCount(0);
    await member.tapButton('Back');
  }
});

test('Welcome says that Firstfoot is no government body', async ({ openDevice }) => {
  await expect((await openDevice()).findText(/not a government body/)).toBeVisible();
});

test('a guest makes no Auth request', async ({ openDevice }) => {
  const guest = await openDevice();
  const hosts = new Set<string>();
  guest.page.on('request', (request) => hosts.add(new URL(request.url()).host));
  await guest.page.reload();
  await guest.continueAsGuest('Canada');
  await guest.findAll('featured-guide').first().click();
  await expect(guest.findText(/^Last reviewed/)).toBeVisible();
  expect(hosts).toContain(getEmulatorAddress('firestore'));
  expect(hosts).not.toContain(getEmulatorAddress('auth'));
});

test('the country picker finds a country by another name', async ({ openDevice }) => {
  const guest = await openDevice();
  await guest.tapButton('Continue as guest');
  await guest.findField('Search countries').fill('england');
  await expect(guest.findRole('button', 'United Kingdom')).toBeVisible();
  await expect(guest.findRole('button', 'Canada')).toHaveCount(0);
});

test("a reload keeps the screen, and the browser's Back returns to the list", async ({ openAsGuest }) => {
  const guest = await openAsGuest();
  await guest.tapButton('Guides');
  await guest.findAll('guide-card', 'Open a bank account').first().click();
  await expect(guest.page).toHaveURL(/guides\/CA\//);
  await guest.page.reload();
  await expect(guest.findText('Independent information; verify with the official source.')).toBeVisible();
  await guest.page.goBack();
  await expect(guest.findAll('guide-card').first()).toBeVisible();
});

test('a shared link opens its guide before a country is chosen', async ({ openDevice }) => {
  const guest = await openDevice();
  await guest.page.goto('/guides/CA/CA-bank-account');
  await expect(guest.findRole('heading', 'Open a bank account')).toBeVisible();
});

test('a link to a guide that does not exist says so', async ({ openDevice }) => {
  const guest = await openDevice();
  await guest.page.goto('/guides/CA/CA-missing');
  await expect(guest.findText('No longer available')).toBeVisible();
});

test('"Clear this device" leaves nothing of a guest', async ({ openAsGuest }) => {
  const guest = await openAsGuest();
  await guest.findRole('checkbox', 'Starting over').click();
  await guest.tapButton('Show my plan');
  await guest.openTab('Profile');
  await guest.tapButton('Clear this device');
  await guest.tapDialogButton('Clear this device');
  await expect(guest.findRole('button', 'Continue as guest')).toBeVisible();
  await expect.poll(() => guest.readStorage()).not.toMatch(/startingOver|Canada/);
});
