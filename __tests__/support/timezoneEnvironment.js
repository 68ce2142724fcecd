const EmulatorEnvironment = require('./environment');

/**
 * Adds the global `setDeviceTimezone(timezone)`. A test's `process.env` is a copy, so only code
 * outside its sandbox can change the timezone that Date uses.
 */
module.exports = class TimezoneEnvironment extends EmulatorEnvironment {
  originalTimezone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setDeviceTimezone = (timezone) => {
      process.env.TZ = timezone;
    };
  }

  async teardown() {
    if (this.originalTimezone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimezone;
    await super.teardown();
  }
};
