import { CheckPages } from './pages/checkPages';
import { startTapCounter } from './pages/controls';
import { getBanner } from './pages/sitePages';
import { expect, test } from './support/fixtures';
import { createReleasedScaffold } from './support/releasedScaffold';

test.beforeEach(({ setTime }) => setTime('2027-03-01T07:00+01:00'));

test('acceptance 3: a release with the default deadline is valid for seven days', async ({
  api,
  openPhone,
  t,
}) => {
  const account = await api.createAccount();
  const scaffold = await account.createScaffold(await account.createSite());
  const pages = new CheckPages(await openPhone({ account }), t);
  await pages.openScaffold(scaffold);

  await pages.getButton('Qualified inspection').click();
  await pages.answerRestAndContinue();
  await pages.signRelease('Jana Krüger');

  await expect(getBanner(pages.page)).toContainText('Released until 08.03.2027');
  await expect(getBanner(pages.page)).toHaveCSS('background-color', 'rgb(21, 128, 61)');
  await expect
    .poll(async () => (await account.client.call('pullChanges', {})).scaffolds)
    .toMatchObject([{ state: 'released', valid_until: '2027-03-08' }]);
});

test('acceptance 7: closing the red defect and inspecting again releases the scaffold', async ({
  api,
  openPhone,
  t,
}) => {
  const { account, scaffold } = await createReleasedScaffold(api);
  const defect = await account.createDefect(scaffold);
  const pages = new CheckPages(await openPhone({ account }), t);
  const { page } = pages;
  await pages.openScaffold(scaffold);

  await page.getByRole('button', { name: defect.description }).first().click();
  await pages.getButton('Close defect').click();
  await page.getByRole('textbox', { name: 'What was done?' }).fill('Guardrail refitted');
  await pages.getButton('Save as closed').click();
  await expect(pages.getText('The scaffold is still blocked')).toBeVisible();
  await pages.getButton('Back').click();
  await expect(getBanner(page)).toContainText('Do not use');

  await pages.getButton('Qualified inspection').click();
  await pages.answerRestAndContinue();
  await page.getByRole('checkbox', { name: defect.description }).click();
  await pages.signRelease('Jana Krüger');

  await expect(getBanner(page)).toContainText('Released until 08.03.2027');
  await expect
    .poll(async () => (await account.client.call('pullChanges', {})).inspections)
    .toContainEqual(expect.objectContaining({ reason: 'after_repair', acknowledged_block_ids: [defect.id] }));
});

test('tap count: 13 taps from app start to a saved check, and 11 for each further scaffold', async ({
  api,
  openPhone,
  t,
}) => {
  const { account, site } = await createReleasedScaffold(api);
  await account.releaseScaffold(await account.createScaffold(site, { label: 'Stair tower' }));
  const pages = new CheckPages(await openPhone({ account }), t);
  const { page } = pages;
  const getTapCount = await startTapCounter(page);

  // Playwright would scroll by itself, which a user would have to do by hand.
  async function answerWithoutScrolling(): Promise<void> {
    for (let number = 1; number <= 10; number += 1) {
      await expect(pages.getAnswer(number, 'yes')).toBeInViewport({ ratio: 1 });
      await pages.getAnswer(number, 'yes').click();
    }
    await pages.getButton('Save check').click();
  }

  await page.getByRole('tab', { name: 'Due' }).click();
  await pages.getButton('Daily check: North façade').click();
  await answerWithoutScrolling();
  await expect(pages.getText('Scaffold 2 of 2')).toBeVisible();
  expect(await getTapCount()).toBe(13);

  await answerWithoutScrolling();
  await expect(pages.getText('2 of 2 checked today')).toBeVisible();
  expect(await getTapCount()).toBe(13 + 11);
  await expect
    .poll(async () =>
      (await account.client.call('pullChanges', {})).inspections.filter(({ kind }) => kind === 'daily'),
    )
    .toHaveLength(2);
});

test('an open daily check starts again at midnight', async ({ api, openPhone, setTime, t }) => {
  const { account, scaffold } = await createReleasedScaffold(api);
  const pages = new CheckPages(await openPhone({ account }), t);
  await pages.openScaffold(scaffold);
  await pages.startDailyCheck();
  await pages.answerYes(1, 10);

  await setTime('2027-03-02T00:01+01:00');

  await expect(pages.getButton('10 questions left')).toBeVisible();
  await expect(pages.getText('The check that you began on 01.03.2027 was never saved.')).toBeVisible();
});
