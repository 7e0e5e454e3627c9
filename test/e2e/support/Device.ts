import { readFileSync } from 'node:fs';

import { expect, type Locator, type Page } from '@playwright/test';

import { getEmulatorAddress } from '../../../dev/emulatorConfig';

const BACKEND_HOSTS = (['auth', 'firestore', 'functions'] as const).map(getEmulatorAddress);

export function isBackendUrl(url: URL): boolean {
  return BACKEND_HOSTS.includes(url.host);
}

export function readLatestCode(address: string): string {
  const messages = readFileSync('dev/.outbox.jsonl', 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  return messages.findLast(({ to }) => to === address).text.match(/\d{6}/)[0];
}

type Role = Parameters<Page['getByRole']>[0];

/** One person's browser. Covered screens stay in the page, so each finder keeps to what is visible. */
export class Device {
  constructor(readonly page: Page) {}

  findRole(role: Role, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  findText(text: string | RegExp): Locator {
    return this.keepVisible(this.page.getByText(text, { exact: true }));
  }

  findAll(testId: string, hasText?: string | RegExp): Locator {
    return this.keepVisible(this.page.getByTestId(testId)).filter({ hasText });
  }

  findField(label: string | RegExp): Locator {
    return this.findRole('textbox', label);
  }

  /** Follows a deep link inside the running app, which is much quicker than loading the page again. */
  async openPath(path: string) {
    await this.page.evaluate((url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
  }

  async tapButton(name: string | RegExp, scope: Page | Locator = this.page) {
    await scope.getByRole('button', { name, exact: true }).click();
  }

  async tapDialogButton(name: string | RegExp) {
    await this.tapButton(name, this.page.getByRole('dialog'));
  }

  async openTab(name: string) {
    await this.findRole('tab', new RegExp(`^${name}`)).click();
  }

  async fillFields(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values)) await this.findField(label).fill(value);
  }

  async pickOption(searchText: string) {
    const dialog = this.page.getByRole('dialog');
    await dialog.getByRole('textbox').fill(searchText);
    await dialog.getByText(searchText).first().click();
  }

  async choosePhoto(openPicker: () => Promise<void>) {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await fileChooser.setFiles('assets/icon.png');
  }

  async continueAsGuest(countryName: string) {
    await this.tapButton('Continue as guest');
    await this.tapButton(countryName);
    await this.waitForHome();
  }

  async switchCountry(countryName: string) {
    await this.tapButton(/Change country/);
    await this.tapButton(countryName);
    await expect(this.findRole('button', `${countryName}. Change country`)).toBeVisible();
    await this.waitForHome();
  }

  async requestCode(address: string, label = 'Email address') {
    await this.findField(label).fill(address);
    await this.tapButton('Send code');
    await expect(this.findField('6-digit code')).toBeVisible();
  }

  async submitCode(code: string) {
    await this.findField('6-digit code').fill(code);
    await this.tapButton('Continue');
  }

  async verifyAddress(address: string, label?: string) {
    await this.requestCode(address, label);
    await this.submitCode(readLatestCode(address));
  }

  async createAccount(name: string) {
    await this.findField('Name').fill(name);
    await this.findRole('checkbox', 'I am 18 or older').click();
    await this.findRole('checkbox', 'I agree to the community rules').click();
    await this.tapButton('Create account');
  }

  async signOut() {
    await this.openTab('Profile');
    await this.tapButton('Sign out');
    await this.tapDialogButton('Sign out');
    await expect(this.findRole('button', 'Sign in')).toBeVisible();
  }

  async waitForHome() {
    await expect(this.findRole('button', 'Guides')).toBeVisible();
  }

  async sendMessage(text: string) {
    await this.findField('Type a message').fill(text);
    await this.tapButton('Send');
  }

  /** Restarts the app with every backend request failing, as when the server is stopped. */
  async restartWithoutBackend() {
    await this.page.context().route(isBackendUrl, (route) => route.abort('connectionrefused'));
    await this.page.reload();
  }

  /** A phone has the whole app installed, so this first waits for the browser to hold all of its code. */
  async setAirplaneMode(isOn: boolean) {
    await this.page.waitForFunction(() =>
      performance.getEntriesByType('resource').some(({ name }) => name.includes('deferredScreens')),
    );
    await this.page.context().setOffline(isOn);
  }

  async setColorScheme(colorScheme: 'light' | 'dark') {
    await this.page.emulateMedia({ colorScheme });
    await this.page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve))),
    );
  }

  async restoreBackend() {
    await this.page.context().unrouteAll({ behavior: 'ignoreErrors' });
  }

  readStorage(): Promise<string> {
    return this.page.evaluate(() => JSON.stringify(localStorage));
  }

  private keepVisible(locator: Locator): Locator {
    return locator.filter({ visible: true }).and(this.page.locator(':not([aria-hidden="true"] *)'));
  }
}
