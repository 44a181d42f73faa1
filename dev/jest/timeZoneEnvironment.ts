import { TestEnvironment } from 'jest-environment-node';

declare global {
  /** Exists only in test files that use this environment. */
  function setTimeZone(timeZone: string): void;
}

/** A test sees only a copy of `process.env`, so the time zone must be set from outside its sandbox. */
export default class TimeZoneEnvironment extends TestEnvironment {
  private readonly originalTimeZone = process.env.TZ;

  override async setup(): Promise<void> {
    await super.setup();
    this.global.setTimeZone = (timeZone: string) => {
      process.env.TZ = timeZone;
    };
  }

  override async teardown(): Promise<void> {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
}
