import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';

import { linkSource } from './linkSource';

jest.mock('expo-linking');
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
}));
const linking = jest.mocked(Linking);
const notifications = jest.mocked(Notifications);

function createTap(url: string) {
  const response: unknown = { notification: { request: { content: { data: { url } } } } };
  return response as Notifications.NotificationResponse;
}

beforeEach(() => jest.resetAllMocks());

test('starts with the link that opened the app', async () => {
  linking.getInitialURL.mockResolvedValue('standfest://sign-in?code=ABC');

  expect(await linkSource.getInitialUrl()).toBe('standfest://sign-in?code=ABC');
});

test("ignores Expo Go's own address", async () => {
  linking.getInitialURL.mockResolvedValue('exp://192.168.0.2:8081');

  expect(await linkSource.getInitialUrl()).toBeNull();
});

test('starts with the link of the tapped notification, and consumes it', async () => {
  notifications.getLastNotificationResponse.mockReturnValue(createTap('standfest://due'));

  expect(await linkSource.getInitialUrl()).toBe('standfest://due');
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('delivers links and notification taps while the app runs', () => {
  const listener = jest.fn();
  linkSource.subscribe(listener);

  linking.addEventListener.mock.lastCall?.[1]({ url: 'standfest://invitation?code=ABC' });
  notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](createTap('standfest://due'));

  expect(listener.mock.calls).toEqual([['standfest://invitation?code=ABC'], ['standfest://due']]);
});
