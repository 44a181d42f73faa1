import { buildScaffoldLink, DUE_LINK } from '@/domain/appLinks';
import { addScaffold, releaseScaffold, reportDefect } from '@/dev/testing/accountActions';
import { createTestDevice, type TestDevice } from '@/dev/testing/renderApp';
import { addMember } from '@/dev/testing/testServer';
import { i18n } from '@/locales/i18n';
import { reportEvent } from '@/services/eventService';
import { saveLanguageChoice } from '@/services/languageService';
import { loadSnapshot } from '@/services/overviewService';
import { updateNotifications } from '@/services/reminders/notificationService';
import { closeSession } from '@/services/sessionService';

import { runBackgroundSync } from './backgroundSync';
import { runSyncNow } from './syncLoop';

let inspector: TestDevice;
let foreman: TestDevice;
let siteId: string;
let scaffoldId: string;

async function syncInBackground() {
  await runSyncNow(inspector.account);
  await runBackgroundSync(foreman.services);
  return foreman.services.device.getRecords();
}

beforeEach(async () => {
  inspector = await createTestDevice();
  foreman = await createTestDevice('foreman', {}, inspector.server);
  ({ siteId, scaffoldId } = await addScaffold(inspector.account));
  await releaseScaffold(inspector.account, scaffoldId);
  await runSyncNow(inspector.account);
  await addMember(inspector.server, inspector.user, siteId, foreman.user);
});

test('plans the reminders of a release that it pulls', async () => {
  expect((await syncInBackground()).scheduledNotifications[0]?.body).toContain('inspect by 18.01.2027');
});

test('notifies of a new red defect', async () => {
  await reportDefect(inspector.account, scaffoldId);
  expect((await syncInBackground()).deliveredNotifications).toMatchObject([
    {
      title: 'Scaffold blocked: do not use',
      body: 'North façade (Schulstraße Neubau)\nRed defect · Jana Krüger',
      url: buildScaffoldLink(scaffoldId),
    },
  ]);
});

test('notifies of a block once, also across a restart', async () => {
  await reportDefect(inspector.account, scaffoldId);
  await syncInBackground();
  await closeSession(foreman.services);
  expect((await syncInBackground()).deliveredNotifications).toHaveLength(1);
});

test('notifies of a second block on a blocked scaffold', async () => {
  await reportDefect(inspector.account, scaffoldId);
  await syncInBackground();
  await reportDefect(inspector.account, scaffoldId);
  expect((await syncInBackground()).deliveredNotifications).toHaveLength(2);
});

test('joins the scaffolds of one storm in one notification', async () => {
  const second = await addScaffold(inspector.account, { site_id: siteId, label: 'Stair tower' });
  const scaffoldIds = [scaffoldId, second.scaffoldId];
  await reportEvent(inspector.account, { siteId, scaffoldIds, kind: 'storm', note: null });
  expect((await syncInBackground()).deliveredNotifications).toMatchObject([
    { title: '2 scaffolds blocked: do not use', url: DUE_LINK },
  ]);
});

test('sends no notification for a block that arrived with the app open', async () => {
  const { account, services } = foreman;
  await reportDefect(inspector.account, scaffoldId);
  await runSyncNow(inspector.account);
  await runSyncNow(account);
  await updateNotifications(account, services.notifier, await loadSnapshot(account), {
    isInBackground: false,
  });
  expect((await syncInBackground()).deliveredNotifications).toEqual([]);
});

test('uses the stored language', async () => {
  await saveLanguageChoice(foreman.account, 'de');
  await i18n.changeLanguage('en');
  await reportDefect(inspector.account, scaffoldId);
  expect((await syncInBackground()).deliveredNotifications[0]?.title).toBe('Gerüst gesperrt: nicht betreten');
});

test('cancels the reminders when the server has ended the session', async () => {
  await syncInBackground();
  await foreman.account.api.post('/auth/logout');
  expect((await syncInBackground()).scheduledNotifications).toEqual([]);
});
