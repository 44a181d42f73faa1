import { randomUUID } from 'node:crypto';

import { DUE_LINK } from '@/domain/appLinks';

import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { createReleasedScaffold } from './support/releasedScaffold';

async function waitForSchedule(phone: Phone): Promise<void> {
  await expect.poll(async () => (await phone.getRecords()).scheduledNotifications).not.toEqual([]);
}

test.beforeEach(({ setTime }) => setTime('2027-03-03T05:00+01:00'));

test('acceptance 8: a reminder at 07:00 names the scaffold and the date', async ({
  api,
  openPhone,
  setTime,
}) => {
  const { account } = await createReleasedScaffold(api, { next_deadline: '2027-03-04' });
  await account.client.call('editProfile', { body: { client_id: randomUUID(), notify_lead_days: 1 } });
  const phone = await openPhone({ account });
  await waitForSchedule(phone);
  await setTime('2027-03-03T06:58+01:00');
  expect((await phone.getRecords()).deliveredNotifications).toEqual([]);

  await setTime('2027-03-03T07:00+01:00');

  expect((await phone.getRecords()).deliveredNotifications).toMatchObject([
    {
      date: '2027-03-03T06:00:00.000Z',
      title: 'Inspection due tomorrow',
      body: 'North façade (Schulstraße Neubau): inspect by 04.03.2027',
    },
  ]);
});

test('opens the scaffold when its reminder is tapped', async ({ api, openPhone, setTime }) => {
  const phone = await openPhone(await createReleasedScaffold(api, { next_deadline: '2027-03-03' }));
  await waitForSchedule(phone);
  await setTime('2027-03-03T07:00+01:00');

  await phone.tapNotification('morning:2027-03-03');

  await expect(phone.page.getByText('Released until 03.03.2027')).toBeVisible();
});

test('opens the Due list from a cold start by a reminder of several scaffolds', async ({
  api,
  openPhone,
}) => {
  const { account, site } = await createReleasedScaffold(api, { next_deadline: '2027-03-10' });
  await account.releaseScaffold(await account.createScaffold(site, { label: 'Stair tower' }));
  const phone = await openPhone({ account });
  await waitForSchedule(phone);
  const [reminder] = (await phone.getRecords()).scheduledNotifications;

  await phone.changeSettings({ initialUrl: reminder?.url });
  await phone.restart();

  await expect(phone.page.getByRole('heading', { name: 'Due', exact: true })).toBeVisible();
});

test('resumes reminders when they are allowed in the system settings', async ({ api, openPhone }) => {
  const { account } = await createReleasedScaffold(api, { next_deadline: '2027-03-10' });
  const phone = await openPhone({
    account,
    settings: { notificationPermission: 'denied', initialUrl: DUE_LINK },
  });
  await expect(phone.page.getByText('Reminders are off')).toBeVisible();

  await phone.changeSettings({ notificationPermission: 'granted' });
  await phone.returnToForeground();

  await expect(phone.page.getByText('Reminders are off')).toBeHidden();
  await waitForSchedule(phone);
});

test('opens the scaffold from its row in the Due list', async ({ api, openPhone }) => {
  const { account } = await createReleasedScaffold(api, { next_deadline: '2027-03-05' });
  const { page } = await openPhone({ account, settings: { initialUrl: DUE_LINK } });

  await page.getByRole('button', { name: /North façade.*Fri 05\.03\./ }).click();

  await expect(page.getByText('Released until 05.03.2027')).toBeVisible();
});
