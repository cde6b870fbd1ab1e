import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { requireNativeModule } from 'expo';
import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking, Platform } from 'react-native';

import {
  createNativeBinding,
  decodeWithSystem,
  type NativeAudioEngine,
} from '../../modules/audio-engine/src/native';
import type { AudioDecoder, DatabaseOptions, Permissions, Services } from '../services';
import { createDirectory, getAbsolutePath } from './appDirectories';
import { copyAndroidDatabase } from './copyDatabase';
import { pickFile, shareFile } from './documents';
import { expoFileSystem } from './expoFileSystem';
import { createLifecycle } from './lifecycle';
import { showToast } from './toasts';

const KEEP_AWAKE_TAG = 'playback';
const IDLE_TIMEOUT_MS = 50;

function logError(error: unknown): void {
  console.error(error);
}

function triggerHaptic(): void {
  selectionAsync().catch(logError);
}

function setKeepAwake(isAwake: boolean): void {
  (isAwake ? activateKeepAwakeAsync : deactivateKeepAwake)(KEEP_AWAKE_TAG).catch(logError);
}

function waitForIdle(): Promise<void> {
  return new Promise((resolve) =>
    requestIdleCallback(() => resolve(), { timeout: IDLE_TIMEOUT_MS }),
  );
}

function createPermissions(nativeModule: NativeAudioEngine): Permissions {
  return {
    getMicrophonePermission: async () => (await nativeModule.getMicrophonePermission()).status,
    requestMicrophonePermission: async () =>
      (await nativeModule.requestMicrophonePermission()).status,
    openSettings: () => Linking.openSettings(),
  };
}

function createAudioDecoder(nativeModule: NativeAudioEngine): AudioDecoder {
  return {
    decodeToWav: (inputPath, outputPath, maxSeconds) =>
      decodeWithSystem(
        nativeModule,
        getAbsolutePath(inputPath),
        getAbsolutePath(outputPath),
        maxSeconds,
      ),
  };
}

function createDatabaseAdapter(options: DatabaseOptions): SQLiteAdapter {
  try {
    if (Platform.OS === 'android') copyAndroidDatabase();
  } catch (error) {
    // The app must open on a full disk, so that projects can be deleted.
    logError(error);
  }
  return new SQLiteAdapter({ ...options, jsi: false });
}

/** The phone's implementations of `Services`. It creates the process's one engine. */
export function createPlatformServices(): Services {
  const nativeModule = requireNativeModule<NativeAudioEngine>('AudioEngine');
  createDirectory('cache');
  nativeModule.createEngine(getAbsolutePath('documents'), getAbsolutePath('cache'));

  return {
    engineBinding: createNativeBinding(nativeModule, Platform.OS === 'ios'),
    audioDecoder: createAudioDecoder(nativeModule),
    fileSystem: expoFileSystem,
    permissions: createPermissions(nativeModule),
    lifecycle: createLifecycle(nativeModule),
    createDatabaseAdapter,
    pickFile,
    shareFile,
    showToast,
    triggerHaptic,
    setKeepAwake,
    waitForIdle,
    createUuid: randomUUID,
    logError,
  };
}
