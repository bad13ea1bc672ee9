const PresetEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

const originalTimeZone = process.env.TZ;

function setProcessTimeZone(name) {
  if (name === process.env.TZ) return;
  if (name === undefined) delete process.env.TZ;
  else process.env.TZ = name;
}

/** Lets a test change the time zone. A test sees only a copy of `process.env`, so it cannot set TZ itself. */
module.exports = class TimeZoneEnvironment extends PresetEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = setProcessTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') setProcessTimeZone(originalTimeZone);
  }
};
