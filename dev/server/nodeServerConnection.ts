import axios from 'axios';
import WebSocket from 'ws';

import type { ServerConnection } from '@/services/device/types';

/** Connects Node to a server on this computer, so proxy settings of the environment do not apply. */
export function createNodeServerConnection(url: string): ServerConnection {
  return {
    url,
    httpAdapter: (config) => axios.getAdapter('http')({ ...config, proxy: false }),
    openSocket(socketUrl, handlers) {
      const socket = new WebSocket(socketUrl);
      socket.on('open', () => handlers.onOpen());
      socket.on('message', (data) => handlers.onMessage(String(data)));
      socket.on('close', (code) => handlers.onClose(code));
      // A failed connection is reported by the `close` event that follows, with code 1006.
      socket.on('error', () => socket.terminate());
      return socket;
    },
  };
}
