import axios from 'axios';

import type { ServerConnection } from './types';

/** Returns `url` without a trailing slash. */
export function requireHttpsUrl(url: string | undefined): string {
  if (!url || !/^https:\/\/[^\s/?#]+(\/[^\s?#]*)?$/.test(url)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address without a query, got "${url ?? ''}"`);
  }
  return url.replace(/\/+$/, '');
}

export function createServerConnection(url: string): ServerConnection {
  return {
    url,
    // React Native's XMLHttpRequest uploads a file by its URI and reports progress; `fetch` does neither.
    httpAdapter: (config) => axios.getAdapter('xhr')(config),
    openSocket(socketUrl, handlers) {
      const socket = new WebSocket(socketUrl);
      socket.onopen = () => handlers.onOpen();
      socket.onmessage = (event) => handlers.onMessage(String(event.data));
      // A failed connection ends in `close` as well, with code 1006.
      socket.onclose = (event) => handlers.onClose(event.code);
      return socket;
    },
  };
}
