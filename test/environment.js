const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/** Adds the `node` condition, so that axios and Socket.IO use real connections to the fake API. */
module.exports = class AppTestEnvironment extends ReactNativeEnvironment {
  customExportConditions = ["require", "node"];

  async setup() {
    await super.setup();
    // RTK Query's cache timers run for days, and would keep the test process alive.
    this.global.setTimeout = (...args) => setTimeout(...args).unref();
  }
};
