import { writeFile } from 'node:fs/promises';

import type { Locator } from '@playwright/test';

import { TEST_PHOTO_URI } from '@/dev/testing/testPhoto';

import { CheckPages } from './pages/checkPages';
import { getBanner, getCard } from './pages/sitePages';
import { expect, test as baseTest } from './support/fixtures';
import { createReleasedScaffold } from './support/releasedScaffold';
import { buildPhotoDeclaration, buildPhotoForm } from './support/requestBodies';

const DESCRIPTION = 'Guardrail missing on lift 2';

/** A phone that shows a released scaffold. */
const test = baseTest.extend<{
  setup: Awaited<ReturnType<typeof createReleasedScaffold>>;
  pages: CheckPages;
}>({
  setup: async ({ api }, use) => use(await createReleasedScaffold(api)),
  pages: async ({ setup, openPhone, t }, use) => {
    const pages = new CheckPages(await openPhone({ account: setup.account }), t);
    await pages.openScaffold(setup.scaffold);
    await use(pages);
  },
});

/** Writes a grey image of 12 megapixels and resolves to its path. */
async function writeCameraSizedImage(): Promise<string> {
  const imagePath = test.info().outputPath('photo.svg');
  const content = '<rect width="100%" height="100%" fill="grey"/>';
  await writeFile(
    imagePath,
    `<svg xmlns="http://www.w3.org/2000/svg" width="4000" height="3000">${content}</svg>`,
  );
  return imagePath;
}

/** Reads the image's size, and whether the pixel at its centre is red. */
function inspectImage(image: Locator) {
  return image.evaluate(async (element: HTMLImageElement) => {
    await element.decode();
    const { naturalWidth: width, naturalHeight: height } = element;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context?.drawImage(element, 0, 0);
    const [red = 0, green = 0, blue = 0] = context?.getImageData(width / 2, height / 2, 1, 1).data ?? [];
    return { width, height, isCenterRed: red > 220 && green < 70 && blue < 70 };
  });
}

test('acceptance 5: a red defect without a photo is refused', async ({ pages, setup }) => {
  await pages.startDailyCheck();
  await pages.getAnswer(6, 'no').click();
  await pages.describeDefect(DESCRIPTION, 'red');

  await pages.getButton('Save and block scaffold').click();

  await expect(pages.getText('Photo required for red defects')).toBeInViewport();
  await expect(pages.getButton('Block scaffold without photo')).toBeInViewport();
  expect((await setup.account.client.call('pullChanges', {})).defects).toEqual([]);
});

test('acceptance 6: a red defect with a photo blocks the scaffold and turns the site red', async ({
  pages,
  setup,
}) => {
  const { page } = pages;
  await pages.startDailyCheck();
  await pages.answerYes(1, 5);
  await pages.getAnswer(6, 'no').click();
  await pages.describeDefect(DESCRIPTION, 'red');
  await pages.takePhoto();

  await pages.getButton('Save and block scaffold').click();
  await pages.answerYes(7, 10);
  await pages.getButton('Save check').click();

  await expect(getBanner(page)).toContainText('Do not use');
  await expect(getBanner(page)).toHaveCSS('background-color', 'rgb(200, 30, 30)');
  await pages.getButton('Back').click();
  await expect(getCard(page, setup.site.name)).toHaveAccessibleName(/Light: Red/);
  await expect
    .poll(async () => (await setup.account.client.call('pullChanges', {})).scaffolds)
    .toMatchObject([{ state: 'blocked' }]);
});

test('acceptance 9: an offline check with a photo is one pending item, and is sent when online', async ({
  pages,
  setup,
}) => {
  const { page, phone } = pages;
  const badge = page.getByTestId('sync-badge').filter({ visible: true });
  await phone.goOffline();
  await pages.startDailyCheck();
  await pages.getAnswer(1, 'no').click();
  await pages.describeDefect('Tag illegible', 'green');
  await pages.takePhoto();
  await pages.getButton('Save defect').click();
  await pages.answerYes(2, 10);
  await pages.getButton('Save check').click();

  await expect(badge).toHaveAccessibleName('1 item not sent yet');
  await expect(badge.getByText('1', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Tag illegible' }).first().click();
  await expect(pages.getText('Waiting for upload')).toBeVisible();

  await phone.goOnline();

  await expect(badge).toHaveAccessibleName('Everything is sent');
  await expect(pages.getText('Uploaded')).toBeVisible();
  const { defects, inspections } = await setup.account.client.call('pullChanges', {});
  expect(defects).toMatchObject([{ photos: [{ upload_state: 'uploaded' }] }]);
  expect(inspections.find(({ kind }) => kind === 'daily')?.answers[0]).toMatchObject({
    value: 'no',
    defect_id: defects[0]?.id,
  });
});

test('a red defect turns a second member’s open screen red without a tap', async ({
  api,
  openPhone,
  t,
  pages,
  setup,
}) => {
  const foreman = await api.createAccount({ role: 'foreman' });
  await setup.account.addMember(setup.site, foreman);
  const foremanPages = new CheckPages(await openPhone({ account: foreman }), t);
  await foremanPages.openScaffold(setup.scaffold);
  await expect(getBanner(foremanPages.page)).toContainText('Released until');
  await pages.getButton('Report defect').click();
  await pages.describeDefect(DESCRIPTION, 'red');
  await pages.takePhoto();

  await pages.getButton('Save and block scaffold').click();

  await expect(getBanner(foremanPages.page)).toContainText('Do not use');
});

test('photo markup: a second member downloads the stroke, and can show the original', async ({
  api,
  openPhone,
  t,
  pages,
  setup,
}) => {
  await pages.getButton('Report defect').click();
  await pages.describeDefect(DESCRIPTION, 'red');
  await pages.takePhoto([await writeCameraSizedImage()]);
  await pages.getButton('Mark up photo 1').click();
  await pages.drawShape([0.2, 0.5], [0.8, 0.5]);
  await pages.getButton('Use photo').click();
  await pages.getButton('Save and block scaffold').click();

  const foreman = await api.createAccount({ role: 'foreman' });
  await setup.account.addMember(setup.site, foreman);
  const foremanPages = new CheckPages(await openPhone({ account: foreman }), t);
  await foremanPages.openScaffold(setup.scaffold);
  await foremanPages.page.getByRole('button', { name: DESCRIPTION }).first().click();
  await foremanPages.getButton('Defect photo 1').click();
  const fullPhoto = foremanPages.page.getByTestId('full-photo').filter({ visible: true });
  const marked = await inspectImage(fullPhoto.getByAltText('Defect photo'));
  await foremanPages.getButton('Show original').click();
  const original = await inspectImage(fullPhoto.getByAltText('Original photo'));

  expect(marked).toEqual({ width: 1920, height: 1440, isCenterRed: true });
  expect(original).toEqual({ width: 1920, height: 1440, isCenterRed: false });
});

test('a check and its defect come back with the photo when the app is killed in the camera', async ({
  pages,
}) => {
  const { page, phone } = pages;
  await pages.startDailyCheck();
  await pages.answerYes(1, 1);
  await pages.getAnswer(2, 'no').click();
  await pages.describeDefect(DESCRIPTION, 'red');
  await Promise.all([page.waitForEvent('filechooser'), pages.getButton('Camera').click()]);
  await phone.changeSettings({ interruptedPickUris: [TEST_PHOTO_URI] });

  await phone.restart();

  await expect(pages.getButton('Mark up photo 1')).toBeVisible();
  await pages.getButton('Save and block scaffold').click();
  await expect(pages.getAnswer(1, 'yes')).toBeChecked();
  await expect(pages.getAnswer(2, 'no')).toBeChecked();
  await expect(page.getByRole('button', { name: DESCRIPTION })).toBeVisible();
});

test('a double tap zooms the photo in the viewer', async ({ pages, setup }) => {
  const { page } = pages;
  const defect = await setup.account.createDefect(setup.scaffold);
  await page.getByRole('button', { name: defect.description }).first().click();
  await pages.getButton('Defect photo 1').click();
  await pages.getButton('Close').waitFor();
  const photo = page.getByTestId('full-photo').filter({ visible: true });

  await photo.dblclick();

  await expect.poll(async () => (await photo.boundingBox())?.width).toBe(3 * 390);
});

for (const [layout, photoCount] of [
  ['large photo', 1],
  ['thumbnail', 2],
] as const) {
  test(`a press on a ${layout} that loads meanwhile opens the viewer`, async ({ pages, setup }) => {
    const { page } = pages;
    let resumeDownloads = () => {};
    const resumption = new Promise<void>((resolve) => (resumeDownloads = resolve));
    await page.route(/\/photos\//, (route) => resumption.then(() => route.continue()));
    const photos = Array.from({ length: photoCount }, () => buildPhotoDeclaration());
    const defect = await setup.account.createDefect(setup.scaffold, { photos });
    for (const photo of defect.photos)
      await setup.account.client.call('uploadPhoto', { body: buildPhotoForm(defect.id, photo.id) });
    await page.getByRole('button', { name: defect.description }).first().click();
    const tile = pages.getButton('Defect photo 1');
    const spinner = tile.locator('[role=progressbar]');
    await expect(spinner).toBeVisible();
    await tile.hover();

    await page.mouse.down();
    resumeDownloads();
    await expect(spinner).toBeHidden();
    await page.mouse.up();

    await expect(pages.getButton('Close')).toBeVisible();
  });
}
