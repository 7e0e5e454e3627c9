import type { Locator } from '@playwright/test';

import { findAxeViolations } from './support/accessibility';
import { readLatestCode } from './support/Device';
import { expect, test } from './support/fixtures';
import { createEmail } from './support/records';

const MAX_TAB_COUNT = 60;

/** Reaches `target` with Tab alone, then presses `key`. */
async function activateByKeyboard(target: Locator, key = 'Enter') {
  const { keyboard } = target.page();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await target.evaluate((element) => element === document.activeElement)) return keyboard.press(key);
    await keyboard.press('Tab');
  }
  throw new Error(`${target} was not reached within ${MAX_TAB_COUNT} presses of Tab`);
}

test('a guest picks a country, makes a plan, signs up and ticks a step by keyboard alone', async ({
  openDevice,
}) => {
  const device = await openDevice();
  const { keyboard } = device.page;
  const email = createEmail();
  await activateByKeyboard(device.findRole('button', 'Continue as guest'));
  await activateByKeyboard(device.findRole('button', 'Canada'));
  await activateByKeyboard(device.findRole('checkbox', 'Working'), 'Space');
  await activateByKeyboard(device.findRole('button', 'Show my plan'));
  await activateByKeyboard(device.findAll('journey-item').first().getByRole('checkbox'), 'Space');
  await activateByKeyboard(device.findField('Email address'), 'End');
  await keyboard.type(`${email}\n`);
  await expect(device.findField('6-digit code')).toBeFocused();
  await keyboard.type(`${readLatestCode(email)}\n`);
  await expect(device.findField('Name')).toBeFocused();
  await keyboard.type('Sam');
  await activateByKeyboard(device.findRole('checkbox', 'I am 18 or older'), 'Space');
  await activateByKeyboard(device.findRole('checkbox', 'I agree to the community rules'), 'Space');
  await activateByKeyboard(device.findRole('button', 'Create account'));
  await expect(device.findText(/^1 of \d+ done$/)).toBeVisible();
});

test('a dialog takes the keyboard focus, and Escape closes it', async ({ openDevice }) => {
  const device = await openDevice();
  await activateByKeyboard(device.findRole('button', 'English'));
  await expect(device.page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await device.page.keyboard.press('Escape');
  await expect(device.page.getByRole('dialog')).toHaveCount(0);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Welcome, a dialog, the calendar, search and a plan pass axe in ${colorScheme}`, async ({
    openDevice,
  }) => {
    const device = await openDevice({ colorScheme, reducedMotion: 'reduce' });
    const expectNoViolations = (state: string) =>
      expect.poll(() => findAxeViolations(device.page), state).toEqual([]);
    await expect(device.findRole('button', 'English')).toBeVisible();
    await expectNoViolations('Welcome');
    await device.tapButton('English');
    await expectNoViolations('dialog');
    await device.tapDialogButton('Cancel');
    await device.continueAsGuest('Germany');
    await device.findRole('checkbox', 'Studying').click();
    await device.fillFields({ 'Arrival date': '2024-03-01' });
    await device.tapButton('Open calendar');
    await expect(device.findRole('button', 'Done')).toBeVisible();
    await expectNoViolations('calendar');
    await device.tapDialogButton('Done');
    await device.tapButton('Show my plan');
    await expectNoViolations('plan');
    await device.findField(/^Search/).fill('Anmeldung');
    await expect(device.findAll('search-result').first()).toBeVisible();
    await expectNoViolations('search');
    await device.openTab('Inbox');
    await expectNoViolations('sign-in invitation');
  });
}

test('an unknown address opens the first screen', async ({ openDevice }) => {
  const device = await openDevice();
  await device.page.goto('/no/such/screen');
  await expect(device.findRole('button', 'Continue as guest')).toBeVisible();
});
