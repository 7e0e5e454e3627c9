import { readFileSync } from 'node:fs';

import {
  doubleTextSize,
  findAxeViolations,
  findClippedText,
  findSmallTargets,
} from './support/accessibility';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';
import { startTour, visitStop } from './support/screenTour';

test.describe.configure({ timeout: 600_000 });

function saveScreenshot(device: Device, name: string) {
  return device.page.screenshot({ path: `test-results/screens/${name}.png` });
}

async function changeLanguage(device: Device, languageName: string) {
  await device.page.goto('/profile');
  await device.tapButton(/^Language/);
  await device.tapDialogButton(languageName);
  await expect(device.findRole('heading', 'Profile')).toHaveCount(0);
}

test('the tour covers every route', async ({ openAsMember }) => {
  const routeNames = readFileSync('src/navigation/routes.ts', 'utf8').match(/\w+(?=: \{\s*path: .\w)/g)!;
  const { stops } = await startTour(openAsMember);
  expect(stops.map(({ name }) => name)).toEqual(expect.arrayContaining(routeNames));
});

test('every screen passes axe and has large targets, in light and dark', async ({ openAsMember }) => {
  const { device, stops } = await startTour(openAsMember);
  for (const stop of stops) {
    await visitStop(device, stop);
    expect.soft(await findSmallTargets(device.page), stop.name).toEqual([]);
    for (const colorScheme of ['dark', 'light'] as const) {
      await device.setColorScheme(colorScheme);
      await saveScreenshot(device, `${colorScheme}/${stop.name}`);
      expect.soft(await findAxeViolations(device.page), `${stop.name}, ${colorScheme}`).toEqual([]);
    }
  }
});

test('no screen cuts off German text at 320 wide and 200% size', async ({ openAsMember }) => {
  const { device, stops } = await startTour(openAsMember);
  await changeLanguage(device, 'Deutsch');
  await device.page.setViewportSize({ width: 320, height: 640 });
  for (const stop of stops) {
    await visitStop(device, stop);
    await doubleTextSize(device.page);
    await saveScreenshot(device, `large-text/${stop.name}`);
    expect.soft(await findClippedText(device.page), stop.name).toEqual([]);
  }
});

test('no screen cuts off Arabic text', async ({ openAsMember }) => {
  const { device, stops } = await startTour(openAsMember);
  await changeLanguage(device, 'العربية');
  for (const stop of stops) {
    await visitStop(device, stop);
    await saveScreenshot(device, `arabic/${stop.name}`);
    expect.soft(await findClippedText(device.page), stop.name).toEqual([]);
  }
});

test('every screen that was opened shows its content after an offline restart', async ({ openAsMember }) => {
  const { device, stops } = await startTour(openAsMember);
  for (const stop of stops) await visitStop(device, stop);
  await device.restartWithoutBackend();
  for (const stop of stops) {
    await visitStop(device, stop);
    await expect(device.findText('We could not load this'), stop.name).toHaveCount(0);
  }
});
