import { screen } from '@testing-library/react-native';

import { refuseRelease, releaseScaffold, reportDefect } from '@/dev/testing/accountActions';
import {
  createReleasedDevice,
  openScaffoldDetail,
  type ScaffoldDevice,
  setOwnRole,
} from '@/dev/testing/siteScreens';
import { readPullState, writePullState } from '@/services/database/pullState';
import { closeDefect } from '@/services/defectService';
import { reportEvent } from '@/services/eventService';
import { editSite } from '@/services/siteService';
import { runSyncNow } from '@/services/sync/syncLoop';

async function openBanner(phone: ScaffoldDevice) {
  await openScaffoldDetail(phone);
  return screen.getByTestId('status-banner');
}

async function createOfflineDevice(): Promise<ScaffoldDevice> {
  const phone = await createReleasedDevice();
  phone.services.device.setOnline(false);
  return phone;
}

/** The server then refuses the phone's unsent qualified inspections. */
async function syncAsForeman(phone: ScaffoldDevice): Promise<void> {
  await setOwnRole(phone, 'foreman');
  await runSyncNow(phone.account);
}

test('green gives the date, the load and the inspector', async () => {
  const banner = await openBanner(await createReleasedDevice({ width_class: 'W06' }));

  expect(banner).toHaveTextContent(
    /Released until 18.01.2027Load class 3 · 200 kg\/m² · W06 · by Jana Krüger$/,
  );
});

test('green shows conditions and restrictions', async () => {
  const phone = await createReleasedDevice({ usage_restrictions: 'No hoists' });
  await releaseScaffold(phone.account, phone.scaffoldId, {
    result: 'conditional',
    remarks: 'No load on lift 4',
  });

  expect(await openBanner(phone)).toHaveTextContent(/Condition: No load on lift 4.*Restriction: No hoists/);
});

test('green says when the last sync is not from today', async () => {
  const phone = await createOfflineDevice();
  phone.services.clock.set('2027-01-12T07:00+01:00');

  expect(await openBanner(phone)).toHaveTextContent(/Released until.*Last synced: Yesterday, 07:1\d/);
});

test('green says when the release is not sent', async () => {
  const phone = await createOfflineDevice();
  await releaseScaffold(phone.account, phone.scaffoldId);

  expect(await openBanner(phone)).toHaveTextContent(
    /Released until.*Not sent yet\. Your team cannot see this/,
  );
});

test('an unsent block asks to warn the crew', async () => {
  const phone = await createOfflineDevice();
  await reportDefect(phone.account, phone.scaffoldId);

  expect(await openBanner(phone)).toHaveTextContent(
    /Do not useBlocked by a red defect.*Not sent yet\. Warn your crew directly\./,
  );
});

test('a closed red defect still needs an inspection', async () => {
  const phone = await createReleasedDevice();
  await closeDefect(phone.account, await reportDefect(phone.account, phone.scaffoldId), {
    remark: 'Refitted',
  });

  expect(await openBanner(phone)).toHaveTextContent(/Do not useThe red defect is closed/);
});

test('an event gives its kind, reporter and note', async () => {
  const phone = await createReleasedDevice();
  const { account, siteId, scaffoldId } = phone;
  await reportEvent(account, { siteId, scaffoldIds: [scaffoldId], kind: 'storm', note: 'Sheeting torn' });

  expect(await openBanner(phone)).toHaveTextContent(/Blocked: Storm Today · Jana Krüger.*Sheeting torn/);
});

test('a refused release gives the remark', async () => {
  const phone = await createReleasedDevice();
  await refuseRelease(phone.account, phone.scaffoldId);

  expect(await openBanner(phone)).toHaveTextContent(
    /Not released by Jana Krüger on 11.01.2027.*Ties missing/,
  );
});

test('a failed "not released" stays in force and names the site manager', async () => {
  const phone = await createReleasedDevice();
  await refuseRelease(phone.account, phone.scaffoldId);
  await syncAsForeman(phone);

  expect(await openBanner(phone)).toHaveTextContent(/Do not use.*Tell the site manager/);
});

test('a failed release does not count', async () => {
  const phone = await createReleasedDevice();
  await refuseRelease(phone.account, phone.scaffoldId);
  await runSyncNow(phone.account);
  await releaseScaffold(phone.account, phone.scaffoldId);
  await syncAsForeman(phone);

  expect(await openBanner(phone)).toHaveTextContent(/Do not use.*did not accept your release/);
});

test('a released scaffold on an archived site must not be used', async () => {
  const phone = await createReleasedDevice();
  await editSite(phone.account, phone.siteId, { archived: true });

  expect(await openBanner(phone)).toHaveTextContent(/Do not useThe site is archived/);
});

test('an incomplete download shows no release', async () => {
  const phone = await createOfflineDevice();
  await phone.account.database.write(async (transaction) => {
    await transaction.run("UPDATE site_downloads SET state = 'partial'");
    const pullState = await readPullState(transaction);
    if (pullState) await writePullState(transaction, { ...pullState, isComplete: false });
  });

  const banner = await openBanner(phone);

  expect(banner).toHaveTextContent(/Loading status…/);
  expect(banner).not.toHaveTextContent(/Released/);
});
