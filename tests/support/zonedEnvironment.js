const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Gives tests `setTimeZone`, since their own `process.env` is only a copy. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.ownZone = process.env.TZ;
    this.global.setTimeZone = zone => {
      process.env.TZ = zone;
    };
  }

  async teardown() {
    if (this.ownZone === undefined) {
      delete process.env.TZ;
    } else {
      process.env.TZ = this.ownZone;
    }
    await super.teardown();
  }
};
