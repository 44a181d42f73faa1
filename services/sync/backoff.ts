const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 5 * 60 * 1000;

/** Doubles with each failure. The jitter keeps a site's phones from retrying in step after an outage. */
export function computeRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** (failureCount - 1));
  return Math.round(delayMs * (0.5 + Math.random() / 2));
}
