import { randomUUID } from 'node:crypto';

import { buildScaffoldLink, DUE_LINK } from '@/domain/appLinks';
import { getDailyQuestions } from '@/domain/checklists';
import type { Answer } from '@/types/records';

import { captureScreen, expect, test } from '../support/fixtures';

const LONG_LABEL = 'Fassadengerüst Nordostseite Bauabschnitt 2 mit Dachdeckerfangwand und Treppenturm';

test('accessibility: due list', async ({ api, openPhone, setTime, t }) => {
  await setTime('2027-03-01T07:12+01:00');
  const account = await api.createAccount();
  const school = await account.createSite();
  const townHall = await account.createSite({ name: 'Rathaus Sanierung' });
  const east = await account.createScaffold(school, { label: 'East façade' });
  await account.releaseScaffold(east, { next_deadline: '2027-03-12' });
  await account.createDefect(east, { color: 'yellow', due_on: '2027-03-10', photos: [] });
  await account.createDefect(await account.createScaffold(school));
  await account.reportEvent(await account.createScaffold(townHall, { label: 'Stair tower' }), 'storm');
  const west = await account.createScaffold(townHall, { label: 'West gable' });
  await account.releaseScaffold(west, { next_deadline: '2027-03-05' });
  const long = await account.createScaffold(townHall, { label: LONG_LABEL });
  await account.releaseScaffold(long, { next_deadline: '2027-03-15' });
  await setTime('2027-03-08T07:12+01:00');

  const phone = await openPhone({ account, settings: { initialUrl: DUE_LINK } });
  await expect(phone.page.getByText('West gable')).toBeVisible();
  await captureScreen(phone.page, 'due-list');

  await phone.changeSettings({ notificationPermission: 'undetermined' });
  await phone.returnToForeground();
  await expect(phone.page.getByRole('button', { name: t('reminders.request.action') })).toBeVisible();
  await captureScreen(phone.page, 'due-reminder-request');

  await phone.changeSettings({ notificationPermission: 'denied' });
  await phone.returnToForeground();
  await expect(phone.page.getByText(t('common.permission.notifications.title'))).toBeVisible();
  await captureScreen(phone.page, 'due-notifications-denied');
});

test('accessibility: empty due list', async ({ api, openPhone, t }) => {
  const account = await api.createAccount();
  const phone = await openPhone({ account, isOffline: true, settings: { initialUrl: DUE_LINK } });
  await expect(phone.page.getByText(t('due.incomplete.title'))).toBeVisible();
  await captureScreen(phone.page, 'due-not-loaded');

  await phone.goOnline();
  await expect(phone.page.getByText(t('due.allDone.title'))).toBeVisible();
  await captureScreen(phone.page, 'due-all-done');
});

test('accessibility: check calendar', async ({ api, openPhone, setTime, t, language }) => {
  await setTime('2027-03-01T06:40+01:00');
  const account = await api.createAccount({ company: 'Dachdeckerei Hoffmann & Söhne GmbH' });
  const site = await account.createSite({ working_weekdays: [1, 2, 3, 4, 5] });
  const scaffold = await account.createScaffold(site);
  await account.releaseScaffold(scaffold, { next_deadline: '2027-03-31' });
  for (const day of ['01', '02', '03', '04', '05', '08', '09', '10', '16']) {
    await setTime(`2027-03-${day}T06:58+01:00`);
    await account.createDailyCheck(scaffold);
  }
  await setTime('2027-03-12T06:58+01:00');
  await account.reportEvent(scaffold, 'unused_today');
  await setTime('2027-03-15T06:58+01:00');
  const defect = await account.createDefect(scaffold, { color: 'green', photos: [] });
  const answers = getDailyQuestions(null, language).map(({ key, text }, index): Answer =>
    index === 0 ? { key, text, value: 'no', defect_id: defect.id } : { key, text, value: 'yes' },
  );
  await account.createDailyCheck(scaffold, { result: 'defects', answers });
  await setTime('2027-03-16T07:20+01:00');
  await account.createDailyCheck(scaffold);

  const { page } = await openPhone({ account, settings: { initialUrl: buildScaffoldLink(scaffold.id) } });
  await expect(page.getByText(t('calendar.today.checked'))).toBeVisible();
  await captureScreen(page, 'calendar-week');

  await page.getByRole('button', { name: t('calendar.title') }).click();
  await expect(page.getByText(t('calendar.count.missed', { dayCount: 1 }))).toBeVisible();
  await captureScreen(page, 'calendar-month');

  await page.getByRole('radio', { name: '11.03.2027' }).click();
  await expect(page.getByText(t('calendar.explanation.missed'))).toBeVisible();
  await captureScreen(page, 'calendar-missed-day');
});

test('accessibility: check calendar of a restored site', async ({ api, openPhone, setTime, t }) => {
  await setTime('2027-03-01T06:40+01:00');
  const account = await api.createAccount();
  const site = await account.createSite({ working_weekdays: [1, 2, 3, 4, 5] });
  const scaffold = await account.createScaffold(site);
  await account.releaseScaffold(scaffold, { next_deadline: '2027-03-31' });
  const path = { site_id: site.id };
  await setTime('2027-03-03T16:00+01:00');
  await account.client.call('editSite', { path, body: { client_id: randomUUID(), archived: true } });
  await setTime('2027-03-15T06:40+01:00');
  await account.client.call('editSite', { path, body: { client_id: randomUUID(), archived: false } });

  const { page } = await openPhone({ account, settings: { initialUrl: buildScaffoldLink(scaffold.id) } });
  await page.getByRole('button', { name: t('calendar.title') }).click();
  await expect(page.getByText(t('calendar.count.missed', { dayCount: 2 }))).toBeVisible();
  await page.getByRole('radio', { name: '10.03.2027' }).click();
  await expect(page.getByText(t('calendar.explanation.archived'))).toBeVisible();
  await captureScreen(page, 'calendar-archived-day');
});
