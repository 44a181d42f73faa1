import { CheckPages } from './pages/checkPages';
import { openCards } from './pages/sitePages';
import type { Api } from './support/api';
import { expect, test } from './support/fixtures';
import { createReleasedScaffold } from './support/releasedScaffold';

const WHOLE_ELEMENT = { ratio: 1 };

test.use({ viewport: { width: 360, height: 560 } });
test.beforeEach(({ setTime }) => setTime('2027-03-01T07:00+01:00'));

test('the registration button is in view without scrolling', async ({ openPhone, t }) => {
  const pages = new CheckPages(await openPhone(), t);

  await pages.getButton('Create account').click();

  await expect(pages.getText(t('auth.register.subtitle'))).toBeInViewport();
  await expect(pages.getButton('Create account')).toBeInViewport(WHOLE_ELEMENT);
});

test('registration scrolls to a missing role', async ({ api, openPhone, t }) => {
  const pages = new CheckPages(await openPhone(), t);
  const { page } = pages;
  await pages.getButton('Create account').click();
  await page.getByRole('textbox', { name: 'Company' }).fill('Weber Bau GmbH');
  await page.getByRole('textbox', { name: 'Full name' }).fill('Jana Krüger');
  await page.getByRole('textbox', { name: 'Password' }).fill('ten-characters');
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(api.createEmail());

  await pages.getButton('Create account').click();

  await expect(pages.getText('Choose a role.')).toBeInViewport(WHOLE_ELEMENT);
});

test('the event report scrolls to a missing kind', async ({ api, openPhone, t }) => {
  const { account, site } = await createReleasedScaffold(api);
  const pages = new CheckPages(await openPhone({ account }), t);
  await openCards(pages.page, site.name);
  await pages.getButton('Report event').click();

  await pages.getButton(t('events.block', { count: 1 })).click();

  await expect(pages.page.getByRole('alert')).toBeInViewport(WHOLE_ELEMENT);
});

test.describe('the result step of a blocked scaffold', () => {
  let pages: CheckPages;

  async function createBlockedScaffold(api: Api) {
    const { account, scaffold } = await createReleasedScaffold(api);
    await account.reportEvent(scaffold, 'storm', 'Gusts of 95 km/h overnight');
    await account.closeDefect(await account.createDefect(scaffold));
    return { account, scaffold };
  }

  async function tickAllBlocks(): Promise<void> {
    for (const checkbox of await pages.page.getByRole('checkbox').all()) await checkbox.click();
  }

  function getSignatureField() {
    return pages.page.getByRole('textbox', { name: 'Signature' });
  }

  test.beforeEach(async ({ api, openPhone, t }) => {
    const { account, scaffold } = await createBlockedScaffold(api);
    pages = new CheckPages(await openPhone({ account }), t);
    await pages.openScaffold(scaffold);
    await pages.getButton('Qualified inspection').click();
    await pages.answerRestAndContinue();
    await expect(pages.page.getByRole('checkbox')).toHaveCount(2);
  });

  test('scrolls to the signature when the result follows the ticks', async () => {
    await tickAllBlocks();

    await pages.chooseOption('Released');

    await expect(getSignatureField()).toBeInViewport(WHOLE_ELEMENT);
  });

  test('scrolls to the signature when the ticks follow the result', async () => {
    await pages.chooseOption('Released');

    await tickAllBlocks();

    await expect(getSignatureField()).toBeInViewport(WHOLE_ELEMENT);
  });

  test('scrolls to the signature after a refusal, which needs no ticks', async () => {
    await pages.chooseOption('Not released');

    await expect(getSignatureField()).toBeInViewport(WHOLE_ELEMENT);
  });

  test('scrolls to a missing result below the ticks', async ({ t }) => {
    await pages.getButton(t('inspections.sign.undecided')).click();

    await expect(pages.getText(t('inspections.errors.resultRequired'))).toBeInViewport(WHOLE_ELEMENT);
  });

  test('scrolls back to missing ticks', async ({ t }) => {
    await pages.signRelease('Jana Krüger');

    await expect(pages.getText(t('inspections.errors.ticksRequired'))).toBeInViewport(WHOLE_ELEMENT);
  });
});
