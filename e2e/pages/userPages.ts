import type { TFunction } from 'i18next';

import type { Phone } from '../support/phone';
import { fillProfile } from './accountPages';
import { CheckPages } from './checkPages';
import { getBanner } from './sitePages';

/** The tasks of one person on their own phone, with the English texts. */
export class UserPages extends CheckPages {
  constructor(
    phone: Phone,
    t: TFunction,
    readonly name: string,
    readonly email: string,
  ) {
    super(phone, t);
  }

  async pressButtons(...names: string[]): Promise<void> {
    for (const name of names) await this.getButton(name).click();
  }

  async confirmDialog(buttonName: string): Promise<void> {
    await this.page.getByRole('dialog').getByRole('button', { name: buttonName }).click();
  }

  async fillField(label: string, value: string): Promise<void> {
    await this.page.getByRole('textbox', { name: label }).fill(value);
  }

  async register(role: string): Promise<void> {
    await this.pressButtons('Create account');
    await fillProfile(this.page, this.name, 'Weber Bau GmbH', role);
    await this.fillField('E-mail address', this.email);
    await this.fillField('Password', 'Gerüst-2027!');
    await this.pressButtons('Create account');
  }

  /** Starts on the empty Sites screen and ends on Site detail. */
  async joinSite(code: string): Promise<void> {
    await this.pressButtons('Enter invitation code');
    await this.fillField('Invitation code', code);
    await this.pressButtons('Join site');
  }

  /** Starts and ends on Scaffold detail. `blockTitle` names the block that the release has to tick. */
  async releaseScaffold(blockTitle?: string): Promise<void> {
    await this.pressButtons('Qualified inspection');
    await this.answerRestAndContinue();
    if (blockTitle) await this.page.getByRole('checkbox', { name: blockTitle }).click();
    await this.signRelease(this.name);
    await getBanner(this.page).getByText('Released until').waitFor();
  }

  /** Starts and ends on Scaffold detail. */
  async closeDefect(description: string): Promise<void> {
    await this.page.getByRole('button', { name: description }).first().click();
    await this.pressButtons('Close defect');
    await this.fillField('What was done?', 'Refitted');
    await this.pressButtons('Save as closed', 'Back');
  }
}
