import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import { toast } from 'burnt';

import type { Services } from '../../src/services';
import { limitFreeSpace } from '../stand-ins/limitFreeSpace';
import type { SimulatedDevice } from '../stand-ins/simulatedDevice';
import type { SimulatedSystem } from '../stand-ins/simulatedSystem';
import { createRemoteFileSystem, downloadFile, uploadFile } from './pageFiles';
import type { ServerConnection } from './serverConnection';

const TOAST_PRESETS = { done: 'done', notice: 'none', error: 'error' } as const;

/** Shorter than LokiJS's default, so that a save survives a reload that follows at once. */
const DATABASE_FLUSH_INTERVAL_MS = 50;

export function createPageServices(
  { callRemote, engineCalls }: ServerConnection,
  device: SimulatedDevice,
  system: SimulatedSystem,
): Services {
  const fileSystem = createRemoteFileSystem(callRemote);

  return {
    engineBinding: { ...engineCalls, ...device.binding },
    audioDecoder: { decodeToWav: (...parameters) => callRemote('decodeToWav', ...parameters) },
    fileSystem: limitFreeSpace(fileSystem, system),
    permissions: system.permissions,
    lifecycle: system.lifecycle,
    createDatabaseAdapter: (options) =>
      new LokiJSAdapter({
        ...options,
        useWebWorker: false,
        useIncrementalIndexedDB: true,
        extraLokiOptions: { autosaveInterval: DATABASE_FLUSH_INTERVAL_MS },
      }),
    pickFile: () => uploadFile(fileSystem),
    shareFile: (path, mimeType) => downloadFile(fileSystem, path, mimeType),
    showToast: (title, kind) => void toast({ title, preset: TOAST_PRESETS[kind], from: 'top' }),
    // A computer has no haptics, and its screen lock does not stop audio.
    triggerHaptic: () => undefined,
    setKeepAwake: () => undefined,
    createUuid: () => crypto.randomUUID(),
    // Every file call waits for the server, which already lets the page run.
    waitForIdle: () => Promise.resolve(),
    logError: console.warn,
  };
}
