import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { setImmediate as waitForNextTask } from 'node:timers/promises';

import { createNodeAudioDecoder } from '../../dev/stand-ins/nodeAudioDecoder';
import { limitFreeSpace } from '../../dev/stand-ins/limitFreeSpace';
import { createNodeFileSystem } from '../../dev/stand-ins/nodeFileSystem';
import { createSimulatedSystem } from '../../dev/stand-ins/simulatedSystem';
import { createSession } from '../../src/session/createSession';
import { addCleanup } from './cleanup';
import { createHardware } from './hardware';

/** How often the app polls the engine while audio is processed: once per 60 Hz display frame. */
const FRAMES_PER_POLL = 800;
const MAX_POLL_COUNT = 100_000;

function createTestServices(hardware, system, log) {
  return {
    engineBinding: hardware.binding,
    audioDecoder: createNodeAudioDecoder(hardware.directories, { isBlocking: true }),
    fileSystem: limitFreeSpace(createNodeFileSystem(hardware.directories), system),
    permissions: system.permissions,
    lifecycle: system.lifecycle,
    createDatabaseAdapter: (options) =>
      new SQLiteAdapter({ ...options, dbName: path.join(hardware.dataDirectory, 'projects.db') }),
    pickFile: async () => log.filesToPick.shift() ?? null,
    shareFile: async (appPath, mimeType) => {
      const bytes = fs.readFileSync(hardware.resolvePath(appPath));
      log.sharedFiles.push({ name: path.basename(appPath), mimeType, bytes });
    },
    showToast: (message, kind) => log.toasts.push({ message, kind }),
    triggerHaptic: log.triggerHaptic,
    setKeepAwake: (isAwake) => log.keepAwakeValues.push(isAwake),
    createUuid: randomUUID,
    waitForIdle: () => waitForNextTask(),
    logError: (error) => log.errors.push(error),
  };
}

/**
 * The app without its screens, over the real engine, SQLite and file system. It is not yet started.
 *
 * Takes the options of `createHardware`, `system` (initial state of the simulated system; the
 * microphone is granted by default), `wrapServices` and `onIdlePoll`. To relaunch, call `close`
 * and pass the same `dataDirectory` to a new harness.
 */
export function createSessionHarness(options = {}) {
  const hardware = createHardware(options);
  const system = createSimulatedSystem({ permission: 'granted', ...options.system }, () =>
    waitForNextTask(),
  );
  const log = {
    toasts: [],
    triggerHaptic: jest.fn(),
    keepAwakeValues: [],
    errors: [],
    sharedFiles: [],
    filesToPick: [],
  };
  const { wrapServices = (services) => services } = options;
  const session = createSession(wrapServices(createTestServices(hardware, system, log)));

  function close() {
    session.close();
    hardware.destroy();
  }
  addCleanup(close);

  /** Runs the engine's threads and the app's promises until neither has work left. */
  async function waitUntilIdle() {
    for (let idlePollCount = 0; idlePollCount < 2; idlePollCount++) {
      options.onIdlePoll?.();
      await waitForNextTask();
      hardware.nativeEngine.waitUntilIdle();
      if (session.engine.pollEvents().length > 0) idlePollCount = -1;
    }
  }

  /** Polls until `condition` is true. No audio is processed. */
  async function waitUntil(condition) {
    for (let pollCount = 0; !condition(); pollCount++) {
      if (pollCount === MAX_POLL_COUNT) throw new Error(`condition stayed false: ${condition}`);
      await waitUntilIdle();
    }
  }

  async function processFrames(frameCount) {
    await waitUntilIdle();
    for (let remaining = Math.round(frameCount); remaining > 0; remaining -= FRAMES_PER_POLL) {
      hardware.soundCard.processFrames(Math.min(remaining, FRAMES_PER_POLL));
      if (session.engine.pollEvents().length > 0) await waitUntilIdle();
    }
    await waitUntilIdle();
  }

  return {
    ...hardware,
    ...log,
    session,
    system,
    close,
    waitUntilIdle,
    waitUntil,
    processFrames,
    getProject: session.projectStore.getProject,
    getToastMessages: () => log.toasts.map(({ message }) => message),
    getPrompt: () => session.prompts.getState().prompts.at(-1),

    /** Polls until `promise` settles, and returns it. No audio is processed. */
    async finishTask(promise) {
      let isSettled = false;
      void Promise.allSettled([promise]).then(() => (isSettled = true));
      await waitUntil(() => isSettled);
      return promise;
    },

    /** Presses the action with this label in the prompt that is in view. */
    async answerPrompt(label, text = '') {
      await waitUntilIdle();
      const prompt = session.prompts.getState().prompts.at(-1);
      const actions = [...(prompt?.actions ?? []), prompt?.dismissAction];
      const action = actions.find((candidate) => candidate?.label === label);
      if (!action) throw new Error(`The prompt (${prompt?.title}) has no action ${label}`);
      action.onPress(text);
      await waitUntilIdle();
    },

    /** Makes the file picker return these bytes next. */
    addFileToPick(name, bytes) {
      const appPath = `cache/${randomUUID()}`;
      fs.writeFileSync(hardware.resolvePath(appPath), bytes);
      log.filesToPick.push({ name, path: appPath });
    },
  };
}

export async function startSessionHarness(options = {}) {
  const harness = createSessionHarness(options);
  await harness.finishTask(harness.session.start());
  await harness.waitUntilIdle();
  return harness;
}
