const { TestEnvironment } = require('jest-environment-node');

/** Runs a test file in a zone with daylight saving. A test's own `process.env` is only a copy. */
module.exports = class LondonTimeEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.originalTimeZone = process.env.TZ;
    process.env.TZ = 'Europe/London';
  }

  async teardown() {
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
