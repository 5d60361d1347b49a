const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const initializeCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");

/** React Native's jest environment, with the CanvasKit global that Skia's jest setup requires. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initializeCanvasKit();
  }
};
