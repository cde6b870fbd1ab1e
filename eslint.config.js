const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const ENGINE = './modules/audio-engine/src';

/** Each layer may import itself and the layers after it. */
const LAYERS = [
  ['./src/app'],
  ['./src/tutorial'],
  ['./src/body'],
  ['./src/faces'],
  ['./src/session'],
  ['./src/export'],
  ['./src/storage'],
  ['./src/services'],
  [ENGINE],
  ['./src/domain'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

const importZones = [
  ...layerZones,
  { target: './src/controls', from: LAYERS.slice(0, -1).flat() },
  { target: LAYERS.slice(4).flat(), from: './src/controls' },
  { target: ['./src/!(platform)/**', './src/*.{ts,tsx}', './modules'], from: './src/platform' },
  { target: ['./src', './modules', './index.ts'], from: ['./dev', './test', './bench'] },
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'bench/{soak,app}/**'];
const NETWORK_AND_BROWSER_GLOBALS = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
  'navigator',
  'window',
  'document',
  'localStorage',
];

module.exports = defineConfig([
  { ignores: ['build', 'dist', 'ios', 'android', 'screenshots', '**/.expo', 'expo-env.d.ts'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // yup exports its builders both by name and as members.
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      // Callbacks and object methods take their types from where they are passed or returned.
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'src/**', 'modules/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/no-nodejs-modules': ['error', { allow: ['buffer'] }],
      'no-restricted-globals': ['error', ...NETWORK_AND_BROWSER_GLOBALS],
    },
  },
]);
