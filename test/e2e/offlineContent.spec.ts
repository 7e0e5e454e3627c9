import { isBackendUrl } from './support/Device';
import { expect, test } from './support/fixtures';
import { firestore } from './support/records';

async function countGuides(countryCode: string) {
  return (await firestore.collection('guides').where('countryCode', '==', countryCode).get()).size;
}

test('with the backend stopped, a reload shows every guide, opened or not', async ({ openAsGuest }) => {
  const guest = await openAsGuest();
  await guest.restartWithoutBackend();
  await guest.tapButton('Guides');
  await expect(guest.findAll('guide-card')).toHaveCount(await countGuides('CA'));
  await guest.findAll('guide-card').last().click();
  await expect(guest.findAll('article-body')).toBeVisible();
});

test('a silent server does not overwrite the stored guides', async ({ openAsGuest }) => {
  const guest = await openAsGuest();
  await guest.page.context().route(isBackendUrl, () => undefined);
  await guest.page.goto('/guides');
  await expect(guest.findText(/could not check for updates/)).toBeVisible();
  await guest.page.reload();
  await expect(guest.findAll('guide-card')).toHaveCount(await countGuides('CA'));
});

test('an earlier country can be picked again offline', async ({ openAsGuest }) => {
  const guest = await openAsGuest('Canada');
  await guest.switchCountry('Germany');
  await guest.restartWithoutBackend();
  await guest.switchCountry('Canada');
  await guest.findField(/^Search/).fill('SIN');
  await expect(guest.findAll('search-result').first()).toContainText('Social Insurance Number');
});

test('a first start with no backend offers Retry, which then works', async ({ openDevice }) => {
  const guest = await openDevice();
  await guest.restartWithoutBackend();
  await guest.tapButton('Continue as guest');
  await expect(guest.findText('We could not load this')).toBeVisible();
  await guest.restoreBackend();
  await guest.tapButton('Retry');
  await expect(guest.findRole('button', 'Canada')).toBeVisible();
});

test("an editor's change and unpublishing reach the stored pack", async ({ openAsGuest }) => {
  const guest = await openAsGuest('France');
  const [edited, unpublished] = (
    await firestore.collection('guides').where('countryCode', '==', 'FR').limit(2).get()
  ).docs;
  const readVersion = async () => (await firestore.doc('countries/FR').get()).get('contentVersion');
  const previousVersion = await readVersion();
  await firestore
    .batch()
    .update(edited.ref, { title: 'Edited in the console' })
    .update(unpublished.ref, { published: false })
    .commit();
  await expect.poll(readVersion).not.toBe(previousVersion);

  await guest.page.goto('/guides');
  await expect(guest.findText('Edited in the console')).toBeVisible();
  await guest.restartWithoutBackend();
  await expect(guest.findText('Edited in the console')).toBeVisible();
  await expect(guest.findText(unpublished.get('title'))).toHaveCount(0);
});
