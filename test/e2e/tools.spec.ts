import { addToDate, getToday } from '../../models/dates';

import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';
import { firestore } from './support/records';

const QUESTION = 'Where is the pharmacy?';

async function openTool(device: Device, name: RegExp) {
  await device.tapButton('Tools');
  await device.tapButton(name);
}

async function choosePair(device: Device, from: string, to: string) {
  await device.tapButton(/^From:/);
  await device.pickOption(from);
  await device.tapButton(/^To:/);
  await device.pickOption(to);
}

test('acceptance 4: 50 EUR at 1.10 shows 55.00 USD and the rate date', async ({ openAsGuest }) => {
  await firestore.doc('rates/EUR_USD').set({ base: 'EUR', quote: 'USD', rate: 1.1, asOf: getToday() });
  const guest = await openAsGuest();
  await openTool(guest, /^Currency/);
  await choosePair(guest, 'EUR', 'USD');
  await guest.findAll('currency-amount').fill('50');
  await expect(guest.findAll('currency-result')).toHaveText('55.00 USD');
  await expect(
    guest.findText(`Rate date: ${new Date().toLocaleDateString('en-GB', { dateStyle: 'long' })}`),
  ).toBeVisible();
});

test('an amount with a decimal comma is echoed as understood', async ({ openAsGuest }) => {
  const guest = await openAsGuest('Germany');
  await openTool(guest, /^Currency/);
  await guest.tapButton('Swap currencies');
  await guest.findAll('currency-amount').fill('12,50');
  await expect(guest.findAll('currency-echo')).toHaveText('12.50 EUR =');
  await expect(guest.findAll('currency-result')).toHaveText('13.75 USD');
});

test('a malformed amount gets a field error and no result', async ({ openAsGuest }) => {
  const guest = await openAsGuest();
  await openTool(guest, /^Currency/);
  await guest.findAll('currency-amount').fill('1,2,3');
  await expect(guest.findText(/^Enter a number/)).toBeVisible();
  await expect(guest.findAll('currency-result')).toHaveCount(0);
});

test('a rate older than two days says "Rates from"', async ({ openAsGuest }) => {
  await firestore
    .doc('rates/USD_ISK')
    .set({ base: 'USD', quote: 'ISK', rate: 130, asOf: addToDate(getToday(), -3, 'days') });
  const guest = await openAsGuest();
  await openTool(guest, /^Currency/);
  await choosePair(guest, 'CAD', 'ISK');
  await expect(guest.findText(/^Rates from \d/)).toBeVisible();
});

test('with no stored rate and no connection, rates are unavailable', async ({ openAsGuest }) => {
  const guest = await openAsGuest();
  await guest.restartWithoutBackend();
  await openTool(guest, /^Currency/);
  await expect(guest.findText('Rates unavailable offline')).toBeVisible();
});

test('acceptance 5: a translation appears in History, and deleting it empties History', async ({
  openAsGuest,
}) => {
  const guest = await openAsGuest();
  await openTool(guest, /^Translate/);
  await choosePair(guest, 'English', 'Spanish');
  await guest.fillFields({ 'Text to translate': QUESTION });
  await guest.tapButton('Translate');
  await expect(guest.findAll('translation-result')).toHaveText('¿Dónde está la farmacia?');
  await guest.tapButton('History');
  await expect(guest.findAll('history-entry', QUESTION)).toContainText('English to Spanish');
  await guest.tapButton('Delete');
  await expect(guest.findText('No translations yet')).toBeVisible();
});

test('acceptance 6: offline, Translate says that it needs a connection and keeps the input', async ({
  openAsGuest,
}) => {
  const guest = await openAsGuest();
  await openTool(guest, /^Translate/);
  await guest.fillFields({ 'Text to translate': QUESTION });
  await guest.setAirplaneMode(true);
  await guest.tapButton('Translate');
  await expect(guest.findText('Translation needs a connection')).toBeVisible();
  await expect(guest.findField('Text to translate')).toHaveValue(QUESTION);
});
