const { TestEnvironment } = require('jest-environment-node');

const initialTimeZone = process.env.TZ;

/** Adds a global `setTimeZone`. A test gets a copy of `process.env`, so it cannot set TZ itself. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    if (initialTimeZone === undefined) {
      delete process.env.TZ;
    } else {
      process.env.TZ = initialTimeZone;
    }
    await super.teardown();
  }
};
