import { expect, test } from './support/fixtures';
import { createMember, createTip } from './support/records';

const SIN_QUESTION = 'how i get social insurance number';

test('search finds the same guide for a local term however it is spelled', async ({ openAsGuest }) => {
  const guest = await openAsGuest('Germany');
  for (const spelling of ['buergeramt', 'BÜRGERAMT']) {
    await guest.findField(/^Search/).fill(spelling);
    await expect(guest.findAll('search-result').first()).toContainText('Register your address');
    await expect(guest.findAll('definition', 'Bürgeramt').first()).toBeVisible();
    await guest.tapButton('Clear');
  }
});

test('a search is neither sent nor stored', async ({ openAsGuest }) => {
  const guest = await openAsGuest();
  const requestTexts: string[] = [];
  guest.page.on('request', (request) => requestTexts.push(request.url() + request.postData()));
  await guest.findField(/^Search/).fill('asylum zanzibar');
  await expect(guest.findAll('search-result').first()).toBeVisible();
  expect(requestTexts.join() + (await guest.readStorage()) + guest.page.url()).not.toContain('zanzibar');
});

test('a local term in a guide is explained on tap', async ({ openAsGuest }) => {
  const guest = await openAsGuest('Germany');
  await guest.findField(/^Search/).fill('register my address');
  await guest.findAll('search-result').first().click();
  await guest.findRole('link', 'Bürgeramt').click();
  await expect(guest.page.getByRole('dialog')).toContainText('town office');
});

test("a guide's contents scroll to the chosen section", async ({ openAsGuest }) => {
  const guest = await openAsGuest('Germany');
  await guest.page.goto('/guides/DE/DE-renewing-your-permit');
  await guest.tapButton('Contents');
  const lastHeading = guest.findAll('article-body').getByRole('heading').last();
  await guest.tapButton(await lastHeading.innerText());
  await expect(lastHeading).toBeInViewport();
});

test('a translated guide is labelled, and is there offline after a restart', async ({ openAsGuest }) => {
  const guest = await openAsGuest();
  await guest.findField(/^Search/).fill(SIN_QUESTION);
  await guest.findAll('search-result').first().click();
  await guest.tapButton('Translate this guide');
  await guest.pickOption('Spanish');
  await expect(guest.findText(/^Machine translation/)).toBeVisible();

  await guest.restartWithoutBackend();
  await guest.tapButton('Translate this guide');
  await guest.pickOption('Spanish');
  await expect(guest.findAll('article-body')).toContainText('número');
  await guest.tapButton('Show original');
  await expect(guest.findAll('article-body')).not.toContainText('número');
});

test("a topic's best tips show under its guides as members' experience", async ({ openAsGuest }) => {
  const tip = await createTip(await createMember(), { votes: 5 });
  const guest = await openAsGuest();
  await guest.page.goto('/guides/CA/CA-bank-account');
  await expect(guest.findText(tip.title)).toBeVisible();
  await expect(guest.findText(/own experience, not checked/)).toBeVisible();
});

test('a benefit filter drops the benefits of other audiences', async ({ openAsGuest }) => {
  const guest = await openAsGuest('Germany');
  await guest.tapButton('Benefits');
  await expect(guest.findAll('benefit-card', '(Kindergeld)')).toBeVisible();
  await guest.openTab('Student');
  await expect(guest.findAll('benefit-card', 'BAföG')).toBeVisible();
  await expect(guest.findAll('benefit-card', '(Kindergeld)')).toHaveCount(0);
});

test('emergency numbers are one tap from Home, and ask before dialling', async ({ openAsGuest }) => {
  const guest = await openAsGuest('Germany');
  await guest.tapButton('Emergency numbers');
  await guest.tapButton(/^112/);
  await expect(guest.findRole('button', 'Call 112')).toBeVisible();
});
