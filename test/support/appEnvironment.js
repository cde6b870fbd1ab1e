const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const fs = require('node:fs');
const path = require('node:path');
const vm = require('node:vm');

const CANVAS_KIT_PATH = require.resolve('canvaskit-wasm/bin/full/canvaskit');

/** CanvasKit tests its arguments with instanceof, so it must share the tests' global object. */
function loadCanvasKit(context) {
  const module = { exports: {} };
  const scope = {
    module,
    exports: module.exports,
    require,
    // The replacement that Expo installs decodes only UTF-8.
    TextDecoder,
    __dirname: path.dirname(CANVAS_KIT_PATH),
  };
  const source = fs.readFileSync(CANVAS_KIT_PATH, 'utf8');
  const evaluate = vm.compileFunction(source, Object.keys(scope), { parsingContext: context });
  evaluate(...Object.values(scope));
  return module.exports({});
}

module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await loadCanvasKit(this.getVmContext());
  }
};
