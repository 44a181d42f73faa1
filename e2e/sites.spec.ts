import { addScaffold, createSite, getBanner, getCard, openCards } from './pages/sitePages';
import { expect, test } from './support/fixtures';
import { createReleasedScaffold } from './support/releasedScaffold';

const SITE_NAME = 'Schulstraße Neubau';
const LABEL = 'North façade';

test('acceptance 1: a new site shows a grey light and 0 due', async ({ api, openPhone }) => {
  const { page } = await openPhone({ account: await api.createAccount() });
  await expect(page.getByText('No sites yet')).toBeVisible();

  await createSite(page, SITE_NAME);
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getCard(page, SITE_NAME)).toHaveAccessibleName(/Light: Grey/);
  await expect(getCard(page, SITE_NAME).getByText('0 due')).toBeVisible();
});

test('acceptance 2: a new scaffold is not released and reads "Do not use"', async ({ api, openPhone }) => {
  const account = await api.createAccount();
  await account.createSite();
  const { page } = await openPhone({ account });
  await openCards(page, SITE_NAME);

  await addScaffold(page, LABEL, 3);

  await expect(getBanner(page).getByRole('heading')).toHaveText('Do not use');
  await expect
    .poll(async () => (await account.client.call('pullChanges', {})).scaffolds)
    .toMatchObject([{ label: LABEL, scaffold_class: 3, load_kn_m2: 2, state: 'erected_not_released' }]);
});

test('acceptance 4: a foreman has no "Qualified inspection" button', async ({ api, openPhone }) => {
  const inspector = await api.createAccount();
  const foreman = await api.createAccount({ role: 'foreman' });
  const site = await inspector.createSite();
  await inspector.addMember(site, foreman);
  await inspector.createScaffold(site);
  const { page: foremanPage } = await openPhone({ account: foreman });
  const { page: inspectorPage } = await openPhone({ account: inspector });

  await openCards(foremanPage, SITE_NAME, LABEL);
  await openCards(inspectorPage, SITE_NAME, LABEL);

  await expect(
    inspectorPage.getByRole('button', { name: 'Qualified inspection', exact: true }),
  ).toBeVisible();
  await expect(foremanPage.getByRole('button', { name: 'Daily check', exact: true })).toBeVisible();
  await expect(foremanPage.getByRole('button', { name: 'Qualified inspection' })).toHaveCount(0);
});

test('a second browser with the same account sees the same status', async ({ api, openPhone }) => {
  const { account } = await createReleasedScaffold(api);
  const { email } = account.profile;
  const session = await api.client.call('login', { body: { email, password: account.password } });
  const { page } = await openPhone({ account });
  const { page: secondPage } = await openPhone({ account: { session } });
  await openCards(page, SITE_NAME, LABEL);
  await openCards(secondPage, SITE_NAME, LABEL);
  await expect(getBanner(secondPage)).toContainText('Released until');

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Edit scaffold' }).click();
  await page.getByRole('textbox', { name: 'Permitted load' }).fill('1,5');
  await page.getByRole('button', { name: 'Save scaffold' }).click();
  await page.getByRole('button', { name: 'Save and end release' }).click();

  for (const banner of [getBanner(page), getBanner(secondPage)]) {
    await expect(banner).toContainText('Do not use');
    await expect(banner).toContainText('Load or width changed after the last inspection.');
  }
});

test('a scaffold turns to "Do not use" at midnight with the app open', async ({
  api,
  openPhone,
  setTime,
}) => {
  await setTime('2027-03-01T09:00+01:00');
  const { account } = await createReleasedScaffold(api, { next_deadline: '2027-03-01' });
  const phone = await openPhone({ account });
  await openCards(phone.page, SITE_NAME, LABEL);
  await phone.goOffline();
  await setTime('2027-03-01T23:55+01:00');
  await expect(getBanner(phone.page)).toContainText('Released until 01.03.2027');

  await setTime('2027-03-02T00:00:00+01:00');

  await expect(getBanner(phone.page)).toContainText('Do not use');
  await expect(getBanner(phone.page)).toContainText('The release ended on 01.03.2027.');
});

test('a scaffold reads "Do not use" on foreground after days asleep', async ({ api, openPhone, setTime }) => {
  await setTime('2027-03-01T09:00+01:00');
  const { account } = await createReleasedScaffold(api);
  const phone = await openPhone({ account });
  await openCards(phone.page, SITE_NAME, LABEL);
  await expect(getBanner(phone.page)).toContainText('Released until 08.03.2027');
  await phone.goOffline();

  // A sleeping phone's time moves on without any timer firing.
  await phone.page.clock.setSystemTime('2027-03-11T07:00+01:00');
  await phone.returnToForeground();

  // Well below the interval of the periodic date check, which must not cause the change.
  await expect(getBanner(phone.page)).toContainText('Do not use', { timeout: 5000 });
  await expect(getBanner(phone.page)).toContainText('Last synced: Mon 01.03.');
});

test('the history loads older entries while it is scrolled', async ({ api, openPhone }) => {
  const { account, scaffold } = await createReleasedScaffold(api);
  for (let index = 0; index < 70; index += 1) await account.createDailyCheck(scaffold);
  const { page } = await openPhone({ account });
  await openCards(page, SITE_NAME, LABEL);
  const oldestEntry = page.getByText('Inspection: Released');
  await expect(page.getByText('Daily check: OK').first()).toBeVisible();
  await expect(oldestEntry).toHaveCount(0);

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await oldestEntry.count()).toBe(1);
  }).toPass({ intervals: [200], timeout: 30_000 });
});
