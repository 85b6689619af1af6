const { TestEnvironment } = require("jest-environment-node");

/** Adds a global `setTimeZone`. A test's own `process.env` is a copy, so setting TZ there does nothing. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === "test_done") process.env.TZ = this.initialTimeZone;
  }
};
