import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';

import type { LinkSource } from './types';

function isAppUrl(url: unknown): url is string {
  return typeof url === 'string' && url.startsWith('standfest://');
}

/** The library keeps the last response, which would otherwise open its link again on the next read. */
function consumeResponse(response: Notifications.NotificationResponse | null): unknown {
  Notifications.clearLastNotificationResponse();
  return response?.notification.request.content.data?.url;
}

export const linkSource: LinkSource = {
  async getInitialUrl() {
    const notificationUrl = consumeResponse(Notifications.getLastNotificationResponse());
    return [notificationUrl, await Linking.getInitialURL()].find(isAppUrl) ?? null;
  },
  subscribe(listener) {
    function forwardUrl(url: unknown): void {
      if (isAppUrl(url)) listener(url);
    }
    const subscriptions = [
      Linking.addEventListener('url', ({ url }) => forwardUrl(url)),
      Notifications.addNotificationResponseReceivedListener((response) =>
        forwardUrl(consumeResponse(response)),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
