import type { ServerConnection } from '@/services/device/types';

import type { Backend } from './backend';
import { Random } from './random';

/** A Monday morning far ahead, so that no job of the server, which runs in real time, finds anything expired. */
const START_TIME_MS = Date.parse('2040-03-05T07:00:00+01:00');

/** What the parts of one schedule share. */
export class World {
  readonly random: Random;
  /** Reliable, and on the simulated clock. */
  readonly server: ServerConnection;
  readonly trace: string[] = [];
  /** How often each fault and action occurred. */
  readonly counts: Record<string, number> = {};
  readonly violations: string[] = [];
  /** The blocks that an inspector ticked on a result screen. */
  readonly tickedBlockIds = new Set<string>();
  areFaultsEnabled = false;
  timeMs = START_TIME_MS;

  constructor(
    readonly seed: number,
    readonly backend: Backend,
  ) {
    this.random = new Random(seed);
    this.server = {
      ...backend.connection,
      httpAdapter: (config) => {
        this.timeMs += 10;
        config.headers.set('X-Simulated-Time', new Date(this.timeMs).toISOString());
        return backend.connection.httpAdapter(config);
      },
    };
  }

  incrementCount(name: string): void {
    this.counts[name] = (this.counts[name] ?? 0) + 1;
  }

  logEvent(name: string, details: string): void {
    this.incrementCount(name);
    this.trace.push(`${name}: ${details}`);
  }

  /** A unique text for one save, by which the assertions find it without relying on the app's ids. */
  createMarker(): string {
    return `marker-${this.random.drawUuid().slice(-12)}`;
  }
}
