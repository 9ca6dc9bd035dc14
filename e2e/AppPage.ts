import { expect, type Page } from '@playwright/test';

import { getPrefixedKey } from '../dev/createPrefixedStorage';
import type { Language } from '../src/domain/profile';
import { storedCredential, type DeviceCredential } from '../src/services/api/apiClient';
import { buildStorageSeed, type AppSeed } from '../test/appSeed';
import { getCalendarDayTestId } from '../test/calendarDay';
import { apiUrl } from './environment';

export class AppPage {
  constructor(
    readonly page: Page,
    private readonly language: Language,
  ) {}

  /** Opens the app on seeded storage. A reload keeps what the app has stored since. */
  async launch({ profile = {}, ...seed }: AppSeed = {}) {
    await expect(() => this.sendServerRequest('GET', '/health')).toPass();
    // The source keeps the changes of earlier tests, including those of an interrupted run.
    await this.sendServerRequest('POST', '/dev/source/reset');
    const entries = buildStorageSeed({
      ...seed,
      profile: profile && { language: this.language, ...profile },
    });
    await this.page.addInitScript((initialEntries) => {
      if (localStorage.length === 0) Object.assign(localStorage, initialEntries);
      // Without it, NetInfo uses the `offline` event, which every Chromium build sends.
      Reflect.deleteProperty(Navigator.prototype, 'connection');
    }, entries);
    await this.page.goto('/');
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  /** Screens under the top of the stack stay in the page, so only visible text counts. */
  getText(text: string | RegExp) {
    return this.page
      .getByText(text)
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  pressButton(name: string | RegExp) {
    return this.page.getByRole('button', { name }).click();
  }

  pressExactButton(name: string) {
    return this.page.getByRole('button', { name, exact: true }).click();
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name }).click();
  }

  /** `date` must lie in the month that the open calendar displays. */
  selectCalendarDay(date: Date) {
    return this.page.getByTestId(getCalendarDayTestId(date)).click();
  }

  returnToForeground() {
    return this.page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true })),
    );
  }

  /** Blocks the download of SQLite's WebAssembly, and returns a function that aborts it. */
  async blockDatabaseLoad() {
    let abortLoad = () => {};
    const abortRequest = new Promise<void>((resolve) => (abortLoad = resolve));
    await this.page.context().route(/\.wasm/, (route) => abortRequest.then(() => route.abort()));
    return abortLoad;
  }

  async runDevAction(title: string) {
    await this.pressButton('Open dev menu');
    await this.pressButton(title);
    await expect(this.page.getByRole('button', { name: title })).toContainText('Done');
    await this.pressButton('Close dev menu');
  }

  /** Runs an action that restarts the app, which closes the dev menu. */
  async runRestartingDevAction(title: string) {
    await this.pressButton('Open dev menu');
    await this.pressButton(title);
    await expect(this.page.getByRole('button', { name: 'Open dev menu' })).toBeVisible();
  }

  async getCredential() {
    const key = getPrefixedKey('secure', storedCredential.key);
    const json = await this.page.waitForFunction(
      (storageKey) => localStorage.getItem(storageKey),
      key,
    );
    return (JSON.parse(String(await json.jsonValue())) as { value: DeviceCredential }).value;
  }

  sendServerRequest(
    method: string,
    path: string,
    options: { data?: object; headers?: Record<string, string> } = {},
  ) {
    return this.page.request.fetch(apiUrl + path, { method, ...options, failOnStatusCode: true });
  }

  /** Sends a request with the credential that the app has registered. */
  async sendDeviceRequest(method: string, path: string, data?: object) {
    const { deviceId, deviceSecret } = await this.getCredential();
    const headers = { 'X-Device-Id': deviceId, Authorization: `Bearer ${deviceSecret}` };
    return this.sendServerRequest(method, path, { data, headers });
  }
}
