import { test as baseTest, expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createDocumentLocale } from '@/dev/documents/documentLocale';
import type { Language } from '@/types/records';

import { Api } from './api';
import { LOCALES } from './baseConfig';
import { Scenario } from './scenario';

export { expect };
export { captureScreen } from './captureScreen';

interface Fixtures {
  scenario: Scenario;
  /** Starts the app on a new phone. */
  openPhone: Scenario['openPhone'];
  /** Moves the time of all phones, of `api` and of the server, for this test alone. The time runs on from there. */
  setTime: Scenario['setTime'];
  api: Api;
  /** The project's language, which phones and new accounts have by default. */
  language: Language;
  t: TFunction;
}

export const test = baseTest.extend<Fixtures>({
  scenario: async ({ browser }, use) => {
    const scenario = new Scenario(browser);
    await use(scenario);
    await scenario.closePhones();
    expect(
      scenario.phones.flatMap((phone) => phone.pageErrors),
      'uncaught errors in the app',
    ).toEqual([]);
  },
  openPhone: ({ scenario }, use) => use((options) => scenario.openPhone(options)),
  setTime: ({ scenario }, use) => use((instant) => scenario.setTime(instant)),
  api: ({ scenario, language }, use) => use(new Api(scenario.clock, language)),
  language: ({ locale }, use) => use(locale === LOCALES.de ? 'de' : 'en'),
  t: async ({ language }, use) => use((await createDocumentLocale(language)).t),
});
