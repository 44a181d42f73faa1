import * as Notifications from 'expo-notifications';

import appConfig from '@/app.json';

import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
const library = jest.mocked(Notifications);

const TOMORROW = new Date(Date.now() + 24 * 3_600_000);

function createPermission(status: string, granted: boolean, canAskAgain: boolean) {
  return { status, granted, canAskAgain, expires: 'never' } as Notifications.NotificationPermissionsStatus;
}

async function scheduleAt(date: Date | null) {
  await createNotifier().schedule('morning-2027-03-02', date, 'Title', 'Body', 'standfest://due');
  return library.scheduleNotificationAsync.mock.lastCall?.[0];
}

beforeEach(() => jest.resetAllMocks());

test('schedules under the stable id, with the link that a tap opens', async () => {
  expect(await scheduleAt(TOMORROW)).toEqual({
    identifier: 'morning-2027-03-02',
    content: { title: 'Title', body: 'Body', sound: true, data: { url: 'standfest://due' } },
    trigger: { type: 'date', date: TOMORROW, channelId: 'reminders' },
  });
});

test('shows a notification without a date at once', async () => {
  expect((await scheduleAt(null))?.trigger).toEqual({ channelId: 'reminders' });
});

test('shows a notification at once whose date has just passed, since iOS would reject it', async () => {
  expect((await scheduleAt(new Date()))?.trigger).toEqual({ channelId: 'reminders' });
});

test('shows a notification that arrives while the app is open', async () => {
  createNotifier();
  const handler = library.setNotificationHandler.mock.lastCall?.[0];

  expect(await handler?.handleNotification({} as Notifications.Notification)).toMatchObject({
    shouldShowBanner: true,
  });
});

test('creates the channel before it prompts', async () => {
  library.requestPermissionsAsync.mockImplementation(async () => {
    const hasChannel = library.setNotificationChannelAsync.mock.calls.length > 0;
    return createPermission(hasChannel ? 'granted' : 'denied', hasChannel, true);
  });

  expect(await createNotifier().requestPermission()).toBe('granted');
});

test('reports a refused prompt as denied, although Android would ask again', async () => {
  library.requestPermissionsAsync.mockResolvedValue(createPermission('denied', false, true));

  expect(await createNotifier().requestPermission()).toBe('denied');
});

test.each([
  ['an allowed app', createPermission('granted', true, true), 'granted'],
  ['iOS before the prompt', createPermission('undetermined', false, true), 'undetermined'],
  ['Android 13 before the prompt', createPermission('denied', false, true), 'undetermined'],
  ['a final refusal', createPermission('denied', false, false), 'denied'],
  ['notifications switched off in the settings', createPermission('denied', true, true), 'denied'],
])('reads the permission of %s', async (_situation, response, expectedPermission) => {
  library.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotifier().permission()).toBe(expectedPermission);
});

test('declares exact alarms, without which Android delivers 07:00 late', () => {
  expect(appConfig.expo.android.permissions).toContain('android.permission.SCHEDULE_EXACT_ALARM');
});
