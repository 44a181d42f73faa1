import { buildScaffoldLink, DUE_LINK } from '@/domain/appLinks';
import { addScaffold, checkScaffold, releaseScaffold, reportDefect } from '@/dev/testing/accountActions';
import { createTestDevice, type TestDevice } from '@/dev/testing/renderApp';
import { loadSnapshot } from '@/services/overviewService';
import { editProfile } from '@/services/profileService';
import { editScaffold } from '@/services/scaffoldService';

import { updateNotifications } from './notificationService';

async function updateSchedule({ account, services }: TestDevice) {
  await updateNotifications(account, services.notifier, await loadSnapshot(account), {
    isInBackground: false,
  });
  return services.device.getRecords().scheduledNotifications;
}

async function addReleasedScaffold({ account }: TestDevice, label = 'North façade'): Promise<string> {
  const { scaffoldId } = await addScaffold(account, { label });
  await releaseScaffold(account, scaffoldId, { nextDeadline: '2027-01-20' });
  return scaffoldId;
}

let phone: TestDevice;
let scaffoldId: string;

beforeEach(async () => {
  phone = await createTestDevice();
  scaffoldId = await addReleasedScaffold(phone);
});

test.each([
  ['weekly:2027-01-18', '1 deadline this week', 'inspect by 20.01.2027'],
  ['morning:2027-01-18', 'Inspection due in 2 days', 'inspect by 20.01.2027'],
  ['morning:2027-01-20', 'Inspection due today', 'inspect by 20.01.2027'],
  ['morning:2027-01-21', 'Inspection overdue', 'do not use, inspection was due on 20.01.2027'],
])('names the scaffold and the date in %s', async (id, title, task) => {
  const body = `North façade (Schulstraße Neubau): ${task}`;
  expect(await updateSchedule(phone)).toContainEqual(
    expect.objectContaining({ id, title, body, url: buildScaffoldLink(scaffoldId) }),
  );
});

test('uses the defect texts for a yellow defect', async () => {
  await reportDefect(phone.account, scaffoldId, { color: 'yellow', due_on: '2027-01-12', photos: [] });
  expect((await updateSchedule(phone))[0]).toMatchObject({
    title: 'Defect due today',
    body: 'North façade (Schulstraße Neubau): fix the defect by 12.01.2027',
  });
});

test('links to the Due list when it names several scaffolds', async () => {
  await addReleasedScaffold(phone, 'Stair tower');
  expect((await updateSchedule(phone))[0]).toMatchObject({
    title: '2 deadlines need attention',
    url: DUE_LINK,
  });
});

test('names five scaffolds and counts the rest', async () => {
  for (const label of ['A', 'B', 'C', 'D', 'E', 'F']) await addReleasedScaffold(phone, label);
  expect((await updateSchedule(phone))[0]?.body.split('\n').slice(5)).toEqual(['and 2 more']);
});

test('schedules nothing again when the plan is unchanged', async () => {
  await updateSchedule(phone);
  const schedule = jest.spyOn(phone.services.notifier, 'schedule');
  await checkScaffold(phone.account, scaffoldId);

  await updateSchedule(phone);

  expect(schedule).not.toHaveBeenCalled();
});

test('replaces a reminder whose text has changed', async () => {
  await updateSchedule(phone);
  await editScaffold(phone.account, scaffoldId, { label: 'South façade' });
  expect((await updateSchedule(phone))[0]?.body).toContain('South façade');
});

test('cancels the reminders of a toggle that is turned off', async () => {
  await updateSchedule(phone);
  await editProfile(phone.account, { notify_overdue: false, notify_weekly: false });
  expect((await updateSchedule(phone)).map(({ id }) => id)).toEqual([
    'morning:2027-01-18',
    'morning:2027-01-20',
  ]);
});

test("keeps this morning's reminder while the system delays it", async () => {
  const { notifier, clock } = phone.services;
  clock.set('2027-01-20T07:02+01:00');
  await notifier.schedule(
    'morning:2027-01-20',
    new Date('2027-01-20T07:10+01:00'),
    'title',
    'body',
    DUE_LINK,
  );
  expect((await updateSchedule(phone))[0]?.id).toBe('morning:2027-01-20');
});

test('completes the schedule after the system refused a notification', async () => {
  jest.spyOn(phone.services.notifier, 'schedule').mockRejectedValueOnce(new Error('alarm limit reached'));
  await expect(updateSchedule(phone)).rejects.toThrow('alarm limit reached');
  expect(await updateSchedule(phone)).toHaveLength(17);
});
