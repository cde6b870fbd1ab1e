const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // CanvasKit runs outside the sandbox and tests its arguments with instanceof.
    this.global.Float32Array = Float32Array;
    this.global.CanvasKit = await initializeCanvasKit({});
  }
};
