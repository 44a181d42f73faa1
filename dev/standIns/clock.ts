import type { Clock } from '@/services/device/types';

export interface SettableClock extends Clock {
  set(instant: Date | string): void;
  advance(durationMs: number): void;
}

/** Follows the system time, shifted by the offset that `set` and `advance` leave. */
export function createSettableClock(): SettableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    set(instant) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
}
