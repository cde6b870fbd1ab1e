import fs from 'node:fs';
import path from 'node:path';

import { createSuiteDirectory, runPackageCommand } from './nativeProject';

const DEVELOPMENT_ONLY_SOURCE =
  /^\/(dev|test|bench)\/|^\/(src|modules)\/.*\.test\.|node_modules\/(@nozbe\/)?(lokijs|react-native-web|canvaskit-wasm|koffi|better-sqlite3)\//;

const outputDirectory = createSuiteDirectory();

/** The paths of the bundle's source files, from the project's root. */
function readBundleSources(platform) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const mapName = fs.readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
  return JSON.parse(fs.readFileSync(path.join(directory, mapName), 'utf8')).sources;
}

beforeAll(() => {
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  // The Hermes compiler is not published for Linux on ARM.
  const format = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runPackageCommand('expo', [
    'export',
    ...platforms,
    ...format,
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
});

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('holds the phone’s services and the faces', () => {
    expect(readBundleSources(platform)).toEqual(
      expect.arrayContaining([
        '/src/platform/createPlatformServices.ts',
        '/src/faces/perform/PerformFace.tsx',
      ]),
    );
  });

  test('holds nothing from the preview or the tests', () => {
    const sources = readBundleSources(platform);

    expect(sources.filter((source) => DEVELOPMENT_ONLY_SOURCE.test(source))).toEqual([]);
  });
});
