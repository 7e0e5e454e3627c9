import { TestEnvironment } from 'jest-environment-node';

/** Adds a global `setDeviceTimeZone`. A test file sees only a copy of `process.env`, where `TZ` has no effect. */
export default class TimeZoneEnvironment extends TestEnvironment {
  private readonly initialTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setDeviceTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
}
