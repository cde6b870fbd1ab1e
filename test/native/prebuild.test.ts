import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import fs from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../../dev/engine/buildEngine';
import { createSuiteDirectory, findNames, runPackageCommand } from './nativeProject';

const copyDirectory = createSuiteDirectory();
const readFile = (relativePath) => fs.readFileSync(path.join(copyDirectory, relativePath), 'utf8');
const readPlist = (relativePath) => plist.parse(readFile(`ios/PocketMusicSampler/${relativePath}`));

async function readManifest(manifestPath) {
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

const readAppManifest = () =>
  readManifest(path.join(copyDirectory, 'android/app/src/main/AndroidManifest.xml'));

function resolveLinking(command, platform) {
  const commandArguments = [command, '--platform', platform, '--json'];
  return JSON.parse(runPackageCommand('expo-modules-autolinking', commandArguments));
}

function findLinkedModule(platform) {
  const { modules } = resolveLinking('resolve', platform);
  return modules.find(({ packageName }) => packageName === 'audio-engine');
}

// Prebuild writes ios/ and android/ and edits package.json, so it runs in a copy.
beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'modules']) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(copyDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(copyDirectory, 'node_modules'),
  );
  runPackageCommand('expo', ['prebuild', '--no-install'], { cwd: copyDirectory });
});

describe('autolinking', () => {
  test('finds the pod and its Swift module', () => {
    expect(findLinkedModule('apple')).toMatchObject({
      pods: [{ podName: 'PocketAudioEngine' }],
      modules: [{ class: 'AudioEngineModule' }],
    });
  });

  test('finds the simdjson pod that the engine depends on', () => {
    const { dependencies } = resolveLinking('react-native-config', 'ios');

    expect(dependencies['@nozbe/simdjson'].platforms.ios.podspecPath).toMatch(/simdjson\.podspec$/);
  });

  test('finds the Gradle project and its Kotlin module', () => {
    expect(findLinkedModule('android').projects).toMatchObject([
      { modules: [{ classifier: 'expo.modules.audioengine.AudioEngineModule' }] },
    ]);
  });
});

describe('the Android release', () => {
  /** The permissions that the main manifests of all linked libraries request. */
  function getLibraryPermissions() {
    const expoProjects = resolveLinking('resolve', 'android').modules.flatMap(
      ({ projects }) => projects,
    );
    const otherProjects = Object.values(
      resolveLinking('react-native-config', 'android').dependencies,
    ).map(({ platforms }) => platforms.android);
    return [...expoProjects, ...otherProjects]
      .filter((project) => project?.sourceDir)
      .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter((manifestPath) => fs.existsSync(manifestPath))
      .flatMap((manifestPath) =>
        findNames(
          fs.readFileSync(manifestPath, 'utf8'),
          /<uses-permission\s+android:name="(.*?)"/g,
        ),
      );
  }

  test('may only record and vibrate, whatever its libraries request', async () => {
    const entries = (await readAppManifest())['uses-permission'].map((entry) => entry.$);
    const permissions = new Set([
      ...getLibraryPermissions(),
      ...entries.map((entry) => entry['android:name']),
    ]);

    for (const entry of entries) {
      if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
    }

    expect([...permissions].sort()).toEqual([
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
    ]);
  });

  test('has no cloud backup and no updates service', async () => {
    const [application] = (await readAppManifest()).application;

    expect(application.$['android:allowBackup']).toBe('false');
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  test('requires API 29', () => {
    expect(readFile('android/gradle.properties')).toMatch(/^android\.minSdkVersion=29$/m);
  });
});

test('an Android development build may use the network', () => {
  const json = runPackageCommand('expo', ['config', '--json'], {
    env: { APP_VARIANT: 'development' },
  });

  expect(JSON.parse(json).android.blockedPermissions).not.toContain('android.permission.INTERNET');
});

describe('the iOS release', () => {
  test('explains the microphone and may play in the background', () => {
    expect(readPlist('Info.plist')).toMatchObject({
      NSMicrophoneUsageDescription: expect.stringContaining('microphone'),
      UIBackgroundModes: ['audio'],
    });
  });

  test('declares no tracking and no collected data', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('declares the required-reason APIs that it calls', () => {
    const { NSPrivacyAccessedAPITypes } = readPlist('PrivacyInfo.xcprivacy');

    expect(NSPrivacyAccessedAPITypes.map((entry) => entry.NSPrivacyAccessedAPIType)).toEqual(
      ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'].map(
        (category) => `NSPrivacyAccessedAPICategory${category}`,
      ),
    );
  });

  test('has no updates service', () => {
    expect(readPlist('Supporting/Expo.plist').EXUpdatesEnabled).toBe(false);
  });
});
