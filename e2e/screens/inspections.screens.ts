import { CheckPages } from '../pages/checkPages';
import { openCards } from '../pages/sitePages';
import { captureScreen, expect, test } from '../support/fixtures';
import { createReleasedScaffold } from '../support/releasedScaffold';

test.beforeEach(({ setTime }) => setTime('2027-03-01T07:00+01:00'));

test('accessibility: daily round', async ({ api, openPhone, t }) => {
  const { account, site } = await createReleasedScaffold(api);
  for (const label of ['Stair tower at the north-west corner of the sports hall', 'West façade']) {
    await account.releaseScaffold(await account.createScaffold(site, { label, location_text: 'Courtyard' }));
  }
  const pages = new CheckPages(await openPhone({ account }), t);
  const { page } = pages;
  await openCards(page, site.name);
  await pages.getButton(t('sites.detail.startChecks', { dueCount: 3 })).click();
  await pages.answerYes(1, 4);
  await pages.getAnswer(5, 'na').click();
  await pages.getAnswer(6, 'no').click();
  await pages.describeDefect('Guardrail missing on lift 2', 'red');
  await pages.takePhoto();
  await pages.getButton(t('defects.editor.saveAndBlock')).click();
  await expect(page.getByRole('button', { name: 'Guardrail missing on lift 2' })).toBeVisible();
  await captureScreen(page, 'daily-check');

  await pages.answerYes(7, 10);
  await pages.getButton(t('inspections.daily.save')).click();
  await expect(pages.getText(t('inspections.round.position', { number: 2, total: 3 }))).toBeVisible();
  await captureScreen(page, 'daily-round-next');

  await pages.getButton(t('inspections.round.skip')).click();
  await expect(pages.getText(t('inspections.round.position', { number: 3, total: 3 }))).toBeVisible();
  await pages.getButton(t('terms.eventKind.unused_today')).click();
  await expect(pages.getButton(t('inspections.round.checkSkipped'))).toBeVisible();
  await captureScreen(page, 'daily-round-summary');

  await page.getByRole('button', { name: 'North façade' }).click();
  await page.getByRole('button', { name: `${t('terms.inspectionKind.daily')}: ` }).click();
  await expect(pages.getText(t('inspections.detail.inspector'))).toBeVisible();
  await captureScreen(page, 'daily-check-detail');
});

test('accessibility: qualified inspection', async ({ api, openPhone, t }) => {
  const { account, scaffold } = await createReleasedScaffold(api);
  const pages = new CheckPages(await openPhone({ account }), t);
  const { page, phone } = pages;
  await pages.openScaffold(scaffold);
  await pages.getButton(t('terms.inspectionKind.qualified')).click();
  await pages.answerYes(1, 1);
  await captureScreen(page, 'qualified-questions');

  await pages.answerRestAndContinue();
  await pages.chooseOption(t('terms.result.released'));
  await captureScreen(page, 'qualified-result');

  await account.reportEvent(scaffold, 'storm', 'Gusts of 95 km/h overnight');
  const defect = await account.createDefect(scaffold);
  await expect(pages.getText(t('inspections.restriction.open_red_defect'))).toBeVisible();
  await captureScreen(page, 'qualified-result-blocked');

  await account.closeDefect(defect);
  await pages.chooseOption(t('terms.result.conditional'));
  await pages.getButton(t('inspections.sign.conditional')).click();
  await expect(pages.getText(t('inspections.errors.ticksRequired'))).toBeVisible();
  await captureScreen(page, 'qualified-result-errors');

  await phone.goOffline();
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
  await page.getByRole('textbox', { name: t('inspections.conditions') }).fill('No material on lift 4');
  await page.getByRole('textbox', { name: t('inspections.qualified.signature') }).fill('Jana Krüger');
  await pages.getButton(t('inspections.sign.conditional')).click();
  await page.getByRole('button', { name: t('terms.result.conditional') }).click();
  await expect(pages.getText(t('inspections.unsent'))).toBeVisible();
  await captureScreen(page, 'qualified-detail');
});

test('accessibility: a check whose site is archived meanwhile', async ({ api, openPhone, t }) => {
  const { account, site, scaffold } = await createReleasedScaffold(api);
  const pages = new CheckPages(await openPhone({ account }), t);
  await pages.openScaffold(scaffold);
  await pages.startDailyCheck();
  await pages.answerYes(1, 1);

  const body = { client_id: crypto.randomUUID(), archived: true };
  await account.client.call('editSite', { path: { site_id: site.id }, body });
  await expect(pages.getText(t('inspections.readOnly.message'))).toBeVisible();
  await captureScreen(pages.page, 'daily-check-read-only');
});
