// Checks of the phone code that need no phone SDK. They need a JDK and take minutes, so `npm test`
// leaves them to `npm run check:native`.
module.exports = {
  rootDir: '../..',
  displayName: 'native',
  testMatch: ['<rootDir>/test/native/**/*.test.ts'],
  testEnvironment: 'node',
  transform: { '\\.ts$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
  maxWorkers: 1,
  testTimeout: 1_200_000,
};
