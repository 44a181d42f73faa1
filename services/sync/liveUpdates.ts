import type { Account } from '@/services/account';
import type { LiveSocket } from '@/services/device/types';

import { computeRetryDelayMs } from './backoff';
import { runSync, runSyncNow } from './syncLoop';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Keeps a WebSocket open and syncs whenever the server announces a change. Returns the function that stops it. */
export function startLiveUpdates(account: Account): () => void {
  const { server } = account.services;
  let socket: LiveSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function connectSocket(): void {
    socket = server.openSocket(`${server.url.replace(/^http/, 'ws')}/live`, {
      // The token is a message, since URLs end up in logs.
      onOpen: () => socket.send(JSON.stringify({ token: account.token })),
      onMessage: () => {
        if (isStopped) return;
        void (failureCount > 0 ? runSyncNow(account) : runSync(account));
        failureCount = 0;
      },
      onClose: (code) => {
        if (isStopped) return;
        // Only a 401 of the HTTP API ends the session.
        if (code === UNAUTHORIZED_CLOSE_CODE) void runSync(account);
        failureCount += 1;
        reconnectTimer = setTimeout(
          connectSocket,
          Math.min(MAX_RECONNECT_DELAY_MS, computeRetryDelayMs(failureCount)),
        );
      },
    });
  }

  connectSocket();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    socket.close();
  };
}
