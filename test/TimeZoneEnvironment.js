const { TestEnvironment } = require('jest-environment-node');

/**
 * Gives tests `global.setTimeZone(name)`, and restores the zone after each. A test
 * sees only a copy of `process.env`, so its own assignment to `TZ` never reaches Node.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.initialTimeZone = process.env.TZ;
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      this.global.setTimeZone(this.initialTimeZone);
    }
  }
};
