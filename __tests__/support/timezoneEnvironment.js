const EmulatorEnvironment = require('./environment');

/**
 * Adds the global `setDeviceTimezone(timezone)`, which lasts until the test ends. A test's
 * `process.env` is a copy, so only code outside its sandbox can change the timezone that Date uses.
 */
module.exports = class TimezoneEnvironment extends EmulatorEnvironment {
  defaultTimezone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setDeviceTimezone = (timezone) => {
      process.env.TZ = timezone;
    };
  }

  handleTestEvent({ name }) {
    if (name === 'test_done') process.env.TZ = this.defaultTimezone;
  }
};
