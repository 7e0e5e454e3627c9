import {
  type BrowserContext,
  type BrowserContextOptions,
  type ConsoleMessage,
  expect,
  type Request,
  test as base,
} from '@playwright/test';

import { APP_ORIGIN } from '../../../dev/emulatorConfig';

import { Device, isBackendUrl } from './Device';
import { firestore, type Member } from './records';

interface Fixtures {
  /** Opens the app in an empty browser. */
  openDevice(options?: BrowserContextOptions): Promise<Device>;
  openAsGuest(countryName?: string, options?: BrowserContextOptions): Promise<Device>;
  /** Signs in with an e-mailed code, then opens `path`. */
  openAsMember(member: Member, path?: string, options?: BrowserContextOptions): Promise<Device>;
}

/** The browser itself logs each failed backend request, and the network probe that the page's policy then blocks. */
function isExpectedBrowserLog(message: ConsoleMessage): boolean {
  if (message.text().startsWith('Failed to load resource'))
    return isBackendUrl(new URL(message.location().url));
  return /cleardot\.gif.*Content Security Policy/.test(message.text());
}

function isOwnUrl(url: URL): boolean {
  return url.origin === APP_ORIGIN || url.protocol === 'data:' || isBackendUrl(url);
}

/** Every test fails on a console error, an uncaught error, or a request to a host that is not ours. */
function recordProblems(context: BrowserContext, problems: string[]) {
  function checkHost(request: Request) {
    const wasBlockedByPolicy = request.failure()?.errorText === 'csp';
    if (!wasBlockedByPolicy && !isOwnUrl(new URL(request.url())))
      problems.push(`Request to ${request.url()}`);
  }
  context.on('requestfinished', checkHost);
  context.on('requestfailed', checkHost);
  context.on('weberror', (error) => problems.push(`Uncaught: ${error.error().stack}`));
  context.on('console', (message) => {
    if (message.type() === 'error' && !isExpectedBrowserLog(message))
      problems.push(`Console: ${message.text()}`);
  });
}

export const test = base.extend<Fixtures>({
  async openDevice({ browser }, provide) {
    // Every test calls from one address, which would reach the hourly limit on sign-in codes.
    await firestore.recursiveDelete(firestore.collection('rateLimits'));
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      recordProblems(context, problems);
      const page = await context.newPage();
      await page.goto('/');
      return new Device(page);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },

  async openAsGuest({ openDevice }, provide) {
    await provide(async (countryName = 'Canada', options = undefined) => {
      const device = await openDevice(options);
      await device.continueAsGuest(countryName);
      return device;
    });
  },

  async openAsMember({ openDevice }, provide) {
    await provide(async (member, path, options) => {
      const device = await openDevice(options);
      await device.tapButton('Sign in');
      await device.verifyAddress(member.email);
      await device.waitForHome();
      if (path) await device.openPath(path);
      return device;
    });
  },
});

export { expect };
