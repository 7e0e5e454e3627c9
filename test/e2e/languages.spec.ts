import { expect, test } from './support/fixtures';

test("the interface and country names follow the device's language", async ({ openDevice }) => {
  const device = await openDevice({ locale: 'es-MX' });
  await device.tapButton(/^Continuar/);
  await expect(device.findRole('button', 'Alemania')).toBeVisible();
});

test('switching to Arabic and back keeps the country, with no reload', async ({ openAsGuest }) => {
  const guest = await openAsGuest('Germany');
  let loadCount = 0;
  guest.page.on('load', () => (loadCount += 1));
  await guest.openTab('Profile');
  await guest.tapButton(/English$/);
  await guest.tapDialogButton('العربية');
  await expect(guest.findAll('tab-bar')).toHaveCSS('direction', 'rtl');
  await guest.tapButton(/العربية$/);
  await guest.tapDialogButton('English');
  await guest.openTab('Home');
  await expect(guest.findText('Germany')).toBeVisible();
  expect(loadCount).toBe(0);
});

test('an English guide reads left to right in the Arabic interface', async ({ openDevice }) => {
  const device = await openDevice({ locale: 'ar' });
  await device.page.goto('/guides/CA/CA-bank-account');
  await expect(device.findAll('article-body')).toHaveCSS('direction', 'ltr');
  await expect(device.findRole('heading', 'Open a bank account')).toHaveCSS('text-align', 'left');
});

test('the calendar follows the interface language', async ({ openDevice }) => {
  const device = await openDevice({ locale: 'de' });
  await device.page.goto('/move/DE');
  await device.page.getByRole('textbox').first().fill('2027-03-15');
  await expect(device.findText('15. März 2027')).toBeVisible();
  await device
    .findRole('button', /Kalender/)
    .first()
    .click();
  await expect(device.page.getByRole('dialog')).toContainText('März 2027');
});
