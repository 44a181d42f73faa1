import type { Browser } from '@playwright/test';

import { createSettableClock } from '@/dev/standIns/clock';

import { Phone, type PhoneOptions } from './phone';

/** The phones of one test, and the time that they share with the server. */
export class Scenario {
  readonly clock = createSettableClock();
  readonly phones: Phone[] = [];
  private isTimeSimulated = false;

  constructor(private readonly browser: Browser) {}

  async openPhone(options: PhoneOptions = {}): Promise<Phone> {
    const phone = await Phone.create(this.browser, options, this.isTimeSimulated ? this.clock.now() : null);
    this.phones.push(phone);
    await phone.restart();
    return phone;
  }

  async setTime(instant: Date | string): Promise<void> {
    this.clock.set(instant);
    this.isTimeSimulated = true;
    for (const phone of this.phones) await phone.setClock(this.clock.now());
  }

  async closePhones(): Promise<void> {
    await Promise.all(this.phones.map((phone) => phone.page.context().close()));
  }
}
