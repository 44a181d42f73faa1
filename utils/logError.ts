/** For failures of background work that the app recovers from by itself, such as a missed clean-up. */
export function logError(error: unknown): void {
  console.warn(error);
}
