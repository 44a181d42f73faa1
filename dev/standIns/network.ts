import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { Connectivity, ServerConnection } from '@/services/device/types';

const ABNORMAL_CLOSURE_CODE = 1006;

export interface NetworkStandIn {
  connectivity: Connectivity;
  server: ServerConnection;
  /** Going offline fails requests, loses the replies of those under way, and drops sockets. */
  setOnline(isOnline: boolean): void;
}

export function createNetworkStandIn(server: ServerConnection): NetworkStandIn {
  let isOnline = true;
  const listeners = new Set<(isOnline: boolean) => void>();
  const socketDroppers = new Set<() => void>();

  function assertOnline(config: InternalAxiosRequestConfig): void {
    if (!isOnline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }

  const openSocket: ServerConnection['openSocket'] = (url, handlers) => {
    const socket = isOnline ? server.openSocket(url, { ...handlers, onClose: reportClose }) : null;

    function reportClose(code: number): void {
      if (socketDroppers.delete(dropSocket)) handlers.onClose(code);
    }

    function dropSocket(): void {
      reportClose(ABNORMAL_CLOSURE_CODE);
      socket?.close();
    }

    socketDroppers.add(dropSocket);
    if (socket === null) void Promise.resolve().then(dropSocket);
    return { send: (data) => socket?.send(data), close: () => socket?.close() };
  };

  return {
    connectivity: {
      subscribe(listener) {
        listeners.add(listener);
        listener(isOnline);
        return () => listeners.delete(listener);
      },
    },
    server: {
      url: server.url,
      async httpAdapter(config) {
        assertOnline(config);
        const response = await server.httpAdapter(config);
        assertOnline(config);
        return response;
      },
      openSocket,
    },
    setOnline(value) {
      isOnline = value;
      if (!isOnline) [...socketDroppers].forEach((dropSocket) => dropSocket());
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
