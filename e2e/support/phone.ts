import path from 'node:path';

import type { Browser, Page } from '@playwright/test';

import { PREVIEW_STATE_KEY, type PreviewState } from '@/dev/browser/previewState';
import type { DeviceRecords, DeviceSettings } from '@/dev/standIns/deviceState';
import { ROOT_DIRECTORY } from '@/scripts/paths';
import type { Language, Schemas } from '@/types/records';

import { LOCALES, SCREEN_HEIGHT } from './baseConfig';
import { PREVIEW_URL, SERVER_URL } from './environment';

const PHOTO_PATH = path.join(ROOT_DIRECTORY, 'dev/sampleData/pictures/guardrailMissing.svg');

/** `pauseAt` refuses an instant that the running clock has passed by the time the call arrives. */
const MIN_JUMP_MS = 10_000;

export interface PhoneOptions {
  /** Starts signed in, without the form. */
  account?: { session: Schemas['Session'] };
  /** These three default to the project's. */
  language?: Language;
  colorScheme?: 'light' | 'dark';
  width?: number;
  settings?: Partial<DeviceSettings>;
  isOffline?: boolean;
  /** For a test that runs a server of its own. */
  serverUrl?: string;
  /** For the benchmark: keeps the browser's own timers and frames, and saves the database only on request. */
  isTimed?: boolean;
}

/** The app in a browser context of its own, with its own storage and clock. */
export class Phone {
  /** Uncaught errors, each of which fails the test. */
  readonly pageErrors: Error[] = [];

  private constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.pageErrors.push(error));
  }

  /** `simulatedTime` is null while the test runs on the real time. */
  static async create(browser: Browser, options: PhoneOptions, simulatedTime: Date | null): Promise<Phone> {
    const state: PreviewState = {
      serverUrl: options.serverUrl ?? SERVER_URL,
      session: options.account?.session,
      settings: options.settings,
      isOffline: options.isOffline,
      isTimed: options.isTimed,
      serverClockOffsetMs: simulatedTime ? 0 : undefined,
    };
    const localStorage = [{ name: PREVIEW_STATE_KEY, value: JSON.stringify(state) }];
    const context = await browser.newContext({
      storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] },
      ...(options.language && { locale: LOCALES[options.language] }),
      ...(options.colorScheme && { colorScheme: options.colorScheme }),
      ...(options.width && { viewport: { width: options.width, height: SCREEN_HEIGHT } }),
    });
    if (!options.isTimed) await context.clock.install({ time: simulatedTime ?? new Date() });
    return new Phone(await context.newPage());
  }

  /** Ends the running app without notice and starts it again. Storage, settings and notifications remain. */
  async restart(): Promise<void> {
    await this.page.goto('/');
    await this.page.waitForFunction(() => 'standfest' in window);
  }

  goOffline(): Promise<void> {
    return this.page.evaluate(() => window.standfest.setOnline(false));
  }

  goOnline(): Promise<void> {
    return this.page.evaluate(() => window.standfest.setOnline(true));
  }

  async changeSettings(settings: Partial<DeviceSettings>): Promise<void> {
    await this.page.evaluate((changes) => void Object.assign(window.standfest.settings, changes), settings);
  }

  setDiskFull(isFull: boolean): Promise<void> {
    return this.page.evaluate((value) => window.standfest.setDiskFull(value), isFull);
  }

  /** Use inside `expect.poll`, since the app reaches the stand-ins asynchronously. */
  getRecords(): Promise<DeviceRecords> {
    return this.page.evaluate(() => window.standfest.getRecords());
  }

  openLink(url: string): Promise<void> {
    return this.page.evaluate((value) => window.standfest.openLink(value), url);
  }

  tapNotification(id: string): Promise<void> {
    return this.page.evaluate((value) => window.standfest.tapNotification(value), id);
  }

  runBackgroundSync(): Promise<void> {
    return this.page.evaluate(() => window.standfest.runBackgroundSync());
  }

  /** Sends the app to the background and brings it back. */
  returnToForeground(): Promise<void> {
    return this.page.evaluate(() => {
      for (const value of ['hidden', 'visible']) {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }
    });
  }

  /** Runs `openPicker`, which presses a camera or gallery button, and answers the picker. */
  async attachPhoto(openPicker: () => Promise<void>, filePaths = [PHOTO_PATH]): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await chooser.setFiles(filePaths);
  }

  /** Timers that fall due on the way fire once. A different `serverTime` gives a phone whose clock is wrong. */
  async setClock(deviceTime: Date, serverTime = deviceTime): Promise<void> {
    const offsetMs = serverTime.getTime() - deviceTime.getTime();
    const currentTimeMs = await this.page.evaluate((value) => {
      window.standfest.setServerClockOffset(value);
      return Date.now();
    }, offsetMs);
    if (deviceTime.getTime() > currentTimeMs + MIN_JUMP_MS) {
      await this.page.clock.pauseAt(deviceTime);
      await this.page.clock.resume();
    } else {
      await this.page.clock.setSystemTime(deviceTime);
    }
  }
}
