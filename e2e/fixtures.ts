import { expect, test as baseTest } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Language } from '../src/domain/profile';
import { createI18n } from '../src/i18n/createI18n';
import { AppPage } from './AppPage';
import { captureScreen } from './captureScreen';

export interface DisplayOptions {
  language: Language;
}

interface Fixtures {
  app: AppPage;
  /** Translates into the project's language, so that one script serves both. */
  t: TFunction;
  capture: (stateName: string) => Promise<void>;
}

export const test = baseTest.extend<DisplayOptions & Fixtures>({
  language: ['en', { option: true }],
  t: ({ language }, provideFixture) => provideFixture(createI18n(language).t),
  app: async ({ page, language }, provideFixture) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provideFixture(new AppPage(page, language));
    expect(uncaughtErrors).toEqual([]);
  },
  capture: ({ page, language }, provideFixture) =>
    provideFixture((stateName) => captureScreen(page, language, stateName)),
});

export { expect };
