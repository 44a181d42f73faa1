import { CheckPages } from '../pages/checkPages';
import { captureScreen, expect, test } from '../support/fixtures';
import { createReleasedScaffold } from '../support/releasedScaffold';

const DESCRIPTION = 'Guardrail missing on lift 2';

test('accessibility: defect editor', async ({ api, openPhone, t }) => {
  const { account, scaffold } = await createReleasedScaffold(api);
  await account.createDefect(scaffold, { color: 'yellow', description: 'Toe board loose on lift 2' });
  const pages = new CheckPages(await openPhone({ account, settings: { cameraPermission: 'denied' } }), t);
  const { page } = pages;
  await pages.openScaffold(scaffold);
  await pages.startDailyCheck();
  await pages.getAnswer(6, 'no').click();
  await pages.chooseOption(t('terms.defectColor.yellow'));
  await pages.getButton(t('defects.editor.save')).click();
  await expect(pages.getText(t('defects.errors.dueDateRequired'))).toBeVisible();
  await captureScreen(page, 'defect-editor-errors');

  await page.getByRole('button', { name: t('defects.editor.alreadyReported') }).click();
  await captureScreen(page, 'defect-editor-link');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close'), exact: true })
    .click();

  await pages.describeDefect(DESCRIPTION, 'red');
  await pages.getButton(t('defects.photos.camera')).click();
  await expect(pages.getText(t('common.permission.camera.title'))).toBeVisible();
  await expect(pages.getButton(t('defects.editor.blockWithoutPhoto'))).toBeInViewport();
  await captureScreen(page, 'defect-editor-denied');
});

test('accessibility: markup, defect detail, viewer and closing', async ({ api, openPhone, t }) => {
  const { account, scaffold } = await createReleasedScaffold(api);
  const pages = new CheckPages(await openPhone({ account }), t);
  const { page, phone } = pages;
  await pages.openScaffold(scaffold);
  await pages.getButton(t('scaffolds.defects.report')).click();
  await pages.describeDefect(DESCRIPTION, 'red');
  await pages.takePhoto();
  await pages.getButton(t('defects.photos.markUp', { number: 1 })).click();
  await pages.chooseOption(t('markup.tool.circle'));
  await pages.drawShape([0.35, 0.45], [0.65, 0.45]);
  await pages.chooseOption(t('markup.tool.arrow'));
  await pages.chooseOption(t('markup.color.yellow'));
  await pages.drawShape([0.1, 0.9], [0.36, 0.62]);
  await captureScreen(page, 'photo-markup');

  await pages.getButton(t('markup.save')).click();
  await expect(pages.getButton(t('defects.editor.saveAndBlock'))).toBeVisible();
  await captureScreen(page, 'defect-editor');

  await phone.goOffline();
  await pages.getButton(t('defects.editor.saveAndBlock')).click();
  await page.getByRole('button', { name: DESCRIPTION }).first().click();
  await expect(pages.getText(t('terms.uploadState.pending'))).toBeVisible();
  await captureScreen(page, 'defect-detail-unsent');

  await phone.goOnline();
  await pages.getButton(`${t('terms.photoKind.evidence')} 1`).click();
  await expect(page.getByTestId('full-photo').filter({ visible: true })).toBeVisible();
  await captureScreen(page, 'photo-viewer');

  await pages.getButton(t('common.close')).click();
  await pages.getButton(t('defects.closing.title')).click();
  await page
    .getByRole('textbox', { name: t('defects.closing.remark') })
    .fill('Guardrail refitted by the erector');
  await pages.takePhoto(['dev/sampleData/pictures/baseRepaired.svg']);
  await captureScreen(page, 'defect-closing');

  await pages.getButton(t('defects.closing.save')).click();
  await expect(pages.getText(t('terms.uploadState.uploaded'))).toHaveCount(2);
  await captureScreen(page, 'defect-detail-closed');
});
