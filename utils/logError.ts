/** For failures of background work that the app recovers from by itself, such as a missed clean-up. */
export function logError(error: unknown): void {
  // eslint-disable-next-line no-console -- the device log is the only sink; the app uses no reporting service
  console.warn(error);
}
