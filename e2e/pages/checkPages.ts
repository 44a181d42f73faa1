import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { buildScaffoldLink } from '@/domain/appLinks';
import type { AnswerValue, DefectColor, Scaffold } from '@/types/records';

import type { Phone } from '../support/phone';
import { getBanner } from './sitePages';

const QUALIFIED_SECTION_COUNT = 6;

type Fraction = [x: number, y: number];

/** The checklists and the defect screens of one phone, in the language of `t`. */
export class CheckPages {
  readonly page: Page;

  constructor(
    readonly phone: Phone,
    private readonly t: TFunction,
  ) {
    this.page = phone.page;
  }

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getText(text: string): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  getAnswer(questionNumber: number, value: AnswerValue): Locator {
    return this.page
      .getByRole('radiogroup', { name: new RegExp(`^${questionNumber}\\. `) })
      .getByRole('radio', { name: this.t(`terms.answer.${value}`), exact: true });
  }

  async chooseOption(name: string): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async openScaffold(scaffold: Scaffold): Promise<void> {
    await this.page.getByTestId('sync-badge').first().waitFor({ state: 'attached' });
    await this.phone.openLink(buildScaffoldLink(scaffold.id));
    await getBanner(this.page).waitFor();
  }

  async startDailyCheck(): Promise<void> {
    await this.getButton(this.t('terms.inspectionKind.daily')).last().click();
  }

  /** Both numbers count from 1 and are included. */
  async answerYes(firstNumber: number, lastNumber: number): Promise<void> {
    for (let number = firstNumber; number <= lastNumber; number += 1)
      await this.getAnswer(number, 'yes').click();
  }

  async describeDefect(description: string, color: DefectColor): Promise<void> {
    await this.page.getByRole('textbox', { name: this.t('defects.editor.description') }).fill(description);
    await this.chooseOption(this.t(`terms.defectColor.${color}`));
  }

  async takePhoto(filePaths?: string[]): Promise<void> {
    await this.phone.attachPhoto(() => this.getButton(this.t('defects.photos.camera')).click(), filePaths);
    await this.getButton(this.t('defects.photos.remove', { number: 1 })).waitFor();
  }

  /** Drags between two points, given as fractions of the photo's width and height. */
  async drawShape(from: Fraction, to: Fraction): Promise<void> {
    const box = await this.page.getByRole('img', { name: this.t('markup.surface') }).boundingBox();
    if (!box) throw new Error('the drawing surface is not visible');
    await this.page.mouse.move(box.x + from[0] * box.width, box.y + from[1] * box.height);
    await this.page.mouse.down();
    await this.page.mouse.move(box.x + to[0] * box.width, box.y + to[1] * box.height, { steps: 5 });
    await this.page.mouse.up();
  }

  async answerRestAndContinue(): Promise<void> {
    const buttons = this.page.getByRole('button', { name: this.t('inspections.qualified.yesToRest') });
    for (let index = 0; index < QUALIFIED_SECTION_COUNT; index += 1) await buttons.nth(index).click();
    await this.getButton(this.t('inspections.qualified.toResult')).click();
  }

  async signRelease(name: string): Promise<void> {
    await this.chooseOption(this.t('terms.result.released'));
    await this.page.getByRole('textbox', { name: this.t('inspections.qualified.signature') }).fill(name);
    await this.getButton(this.t('inspections.sign.released')).click();
  }
}
