import { z } from 'zod';

import type { Clock, LiveSocket, LiveSocketHandlers } from '@/services/device/types';

import type { ServerState, Session } from './serverState';
import { renewSession } from './sessions';

const NORMAL_CLOSE_CODE = 1000;
const UNAUTHORIZED_CLOSE_CODE = 4401;
const PULL_MESSAGE = JSON.stringify({ type: 'pull' });
const firstMessageSchema = z.object({ token: z.string() });

interface LiveConnection {
  handlers: LiveSocketHandlers;
  session?: Session;
}

/** Handlers run in a microtask: never inside the caller, as with a real socket, and also under fake timers. */
function deferCallback(callback: () => void): void {
  void Promise.resolve().then(callback);
}

export class LiveHub {
  private readonly connections = new Set<LiveConnection>();

  constructor(
    private readonly state: ServerState,
    private readonly clock: Clock,
  ) {}

  openSocket(handlers: LiveSocketHandlers): LiveSocket {
    const connection: LiveConnection = { handlers };
    this.connections.add(connection);
    deferCallback(() => this.connections.has(connection) && handlers.onOpen());
    return {
      send: (data) => this.authenticate(connection, data),
      close: () => this.close(connection, NORMAL_CLOSE_CODE),
    };
  }

  /** Closes the connections of ended sessions, and tells the users whose data changed to pull. */
  announceChanges(): void {
    for (const connection of this.connections) {
      const { session } = connection;
      if (!session) continue;
      if (!this.state.sessionsByToken.has(session.token)) this.close(connection, UNAUTHORIZED_CLOSE_CODE);
      else if (this.state.changedUserIds.has(session.account.profile.id)) this.sendPull(connection);
    }
    this.state.changedUserIds.clear();
  }

  private authenticate(connection: LiveConnection, data: string): void {
    if (connection.session) return;
    const message = firstMessageSchema.safeParse(JSON.parse(data));
    connection.session = renewSession(this.state, message.data?.token ?? '', this.clock.now());
    if (connection.session) this.sendPull(connection);
    else this.close(connection, UNAUTHORIZED_CLOSE_CODE);
  }

  private sendPull(connection: LiveConnection): void {
    deferCallback(() => this.connections.has(connection) && connection.handlers.onMessage(PULL_MESSAGE));
  }

  private close(connection: LiveConnection, code: number): void {
    if (this.connections.delete(connection)) deferCallback(() => connection.handlers.onClose(code));
  }
}
