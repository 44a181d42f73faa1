import { listMails } from '@/dev/server/mailFiles';

import { CheckPages } from './pages/checkPages';
import { startTapCounter } from './pages/controls';
import { getBanner, getCard, openCards } from './pages/sitePages';
import type { Account } from './support/account';
import type { Api } from './support/api';
import { DATA_DIRECTORY } from './support/environment';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

const SITE_NAME = 'Schulstraße Neubau';
const LABELS = ['East façade', 'North façade', 'Roof edge', 'Stair tower', 'West façade'];

async function createReleasedSite(api: Api) {
  const inspector = await api.createAccount();
  const foreman = await api.createAccount({ role: 'foreman' });
  const site = await inspector.createSite();
  await inspector.addMember(site, foreman);
  for (const label of LABELS)
    await inspector.releaseScaffold(await inspector.createScaffold(site, { label }));
  return { inspector, foreman };
}

/** Starts on Site detail, and resolves to the count of taps that the page received. */
async function reportStorm({ page }: Phone): Promise<number> {
  const getTapCount = await startTapCounter(page);
  await page.getByRole('button', { name: 'Report event' }).click();
  await page.getByRole('radio', { name: 'Storm' }).click();
  await page.getByRole('button', { name: 'Block 5 scaffolds' }).click();
  await page.getByRole('button', { name: 'Block now' }).click();
  await page.getByText('5 scaffolds blocked', { exact: true }).waitFor();
  return getTapCount();
}

async function listBlockMails({ profile }: Account): Promise<string[]> {
  return (await listMails(DATA_DIRECTORY, profile.email)).filter((mail) =>
    mail.includes('Subject: Do not use'),
  );
}

test('site event: blocks five scaffolds offline in at most 4 taps, as one pending item', async ({
  api,
  openPhone,
}) => {
  const { foreman } = await createReleasedSite(api);
  const phone = await openPhone({ account: foreman });
  await openCards(phone.page, SITE_NAME);
  await phone.goOffline();

  expect(await reportStorm(phone)).toBeLessThanOrEqual(4);

  for (const label of LABELS) await expect(getCard(phone.page, label)).toHaveAccessibleName(/Blocked.*Storm/);
  await expect(phone.page.getByRole('button', { name: '1 item not sent yet' })).toBeVisible();
});

test('site event: after sync a second member sees five red scaffolds and has one mail', async ({
  api,
  openPhone,
}) => {
  const { inspector, foreman } = await createReleasedSite(api);
  const { email } = inspector.profile;
  await inspector.client.call('requestSignInCode', { body: { email } });
  await inspector.client.call('verifyEmail', { body: { code: await api.readMailedCode(email) } });
  const { page: inspectorPage } = await openPhone({ account: inspector });
  await openCards(inspectorPage, SITE_NAME);
  const phone = await openPhone({ account: foreman });
  await openCards(phone.page, SITE_NAME);
  await phone.goOffline();
  await reportStorm(phone);

  await phone.goOnline();

  for (const label of LABELS)
    await expect(getCard(inspectorPage, label)).toHaveAccessibleName(/Blocked.*Storm/);
  await expect.poll(() => listBlockMails(inspector)).toHaveLength(1);
  const [mail] = await listBlockMails(inspector);
  for (const label of LABELS) expect(mail).toContain(label);
  expect(await listBlockMails(foreman)).toEqual([]);
});

test('site event: a release made offline before hearing of the storm leaves its scaffold blocked', async ({
  api,
  openPhone,
  t,
}) => {
  const { inspector, foreman } = await createReleasedSite(api);
  const inspectorPhone = await openPhone({ account: inspector });
  await openCards(inspectorPhone.page, SITE_NAME, 'North façade');
  await inspectorPhone.goOffline();
  const foremanPhone = await openPhone({ account: foreman });
  await openCards(foremanPhone.page, SITE_NAME);
  await reportStorm(foremanPhone);

  const inspection = new CheckPages(inspectorPhone, t);
  await inspection.getButton('Qualified inspection').click();
  await inspection.answerRestAndContinue();
  await inspection.signRelease(inspector.profile.name);
  await expect(getBanner(inspectorPhone.page)).toContainText(/Released until.*Not sent yet/);
  await inspectorPhone.goOnline();

  await openCards(foremanPhone.page, 'North façade');
  for (const { page } of [inspectorPhone, foremanPhone]) {
    await expect(page.getByRole('button', { name: /Inspection: Released/ })).toHaveCount(2);
    await expect(page.getByRole('button', { name: 'Everything is sent' })).toBeVisible();
    await expect(getBanner(page)).toContainText(/Do not use.*Blocked: Storm/);
  }
});
