import { expect, type Page } from '@playwright/test';

import { getPrefixedKey } from '../dev/createPrefixedStorage';
import type { Language } from '../src/domain/profile';
import { storedCredential, type DeviceCredential } from '../src/services/api/apiClient';
import { buildStorageSeed, type AppSeed } from '../test/appSeed';
import { apiUrl } from './environment';

export class AppPage {
  constructor(
    readonly page: Page,
    private readonly language: Language,
  ) {}

  /** Opens the app on seeded storage. A reload keeps what the app has stored since. */
  async launch({ profile = {}, ...seed }: AppSeed = {}) {
    await expect(() => this.sendServerRequest('GET', '/health')).toPass();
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

  openTab(name: string) {
    return this.page.getByRole('tab', { name }).click();
  }

  async runDevAction(title: string) {
    await this.pressButton('Open dev menu');
    await this.pressButton(title);
    await expect(this.page.getByRole('button', { name: title })).toContainText('Done');
    await this.pressButton('Close dev menu');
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
}
