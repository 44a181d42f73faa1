import { createSettableClock } from './clock';
import { createDeviceRecords, createDeviceSettings, type DeviceSettings } from './deviceState';
import { createNotifierStandIn } from './notifier';

const MORNING = new Date('2027-03-02T07:00:00+01:00');

async function scheduleForMorning(settings?: Partial<DeviceSettings>) {
  const clock = createSettableClock();
  clock.set('2027-03-01T12:00:00+01:00');
  const records = createDeviceRecords();
  const notifier = createNotifierStandIn(createDeviceSettings(settings), records, clock);
  await notifier.schedule('morning', MORNING, 'Title', 'Body', 'standfest://due');
  return { clock, records, notifier };
}

test('replaces a scheduled notification with the same id', async () => {
  const { notifier, records } = await scheduleForMorning();
  await notifier.schedule('morning', MORNING, 'New title', 'Body', 'standfest://due');

  expect(records.scheduledNotifications).toMatchObject([{ title: 'New title' }]);
});

test('delivers a notification that fell due before it was cancelled', async () => {
  const { notifier, records, clock } = await scheduleForMorning();
  clock.set(MORNING);
  await notifier.cancel('morning');

  expect(records.deliveredNotifications).toMatchObject([{ id: 'morning' }]);
});

test('delivers nothing without permission', async () => {
  const { notifier, records, clock } = await scheduleForMorning({ notificationPermission: 'denied' });
  clock.set(MORNING);
  notifier.deliverDue();

  expect(records.deliveredNotifications).toEqual([]);
});
