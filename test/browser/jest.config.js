// The browser tests play in real time, so they run alone and one at a time.
module.exports = {
  rootDir: '../..',
  displayName: 'browser',
  testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
  testEnvironment: 'node',
  // Functions passed to page.evaluate must not refer to Babel's runtime helpers.
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  globalSetup: '<rootDir>/test/browser/globalSetup.ts',
  globalTeardown: '<rootDir>/test/browser/globalTeardown.ts',
  maxWorkers: 1,
  testTimeout: 300_000,
};
