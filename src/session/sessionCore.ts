import { createStore, type StoreApi } from 'zustand/vanilla';

import { createAudioEngine, type AudioEngine } from '../../modules/audio-engine/src';
import { createProject } from '../domain/project';
import { DEFAULT_DEVICE_SETTINGS, type DeviceSettings } from '../domain/settings';
import type { Services } from '../services';
import { createAudioCache, type AudioCache } from './engineSync/audioCache';
import { createEngineSync, type EngineSync } from './engineSync/createEngineSync';
import { createNavigation, type Navigation } from './navigation';
import { createProjectStore, type ProjectStore } from './projectStore';
import { createPrompts, type Prompts } from './prompts';

/** What every feature of the session builds on. */
export type SessionCore = {
  services: Services;
  engine: AudioEngine;
  projectStore: ProjectStore;
  audioCache: AudioCache;
  engineSync: EngineSync;
  settings: StoreApi<DeviceSettings>;
  prompts: Prompts;
  navigation: Navigation;
  /** Aborts when the session is closed. Timers and service listeners end with it. */
  closeSignal: AbortSignal;
};

export function createSessionCore(services: Services, closeSignal: AbortSignal): SessionCore {
  const engine = createAudioEngine(services.engineBinding);
  engine.addListener('error', ({ code, message }) => {
    services.logError(new Error(`Engine error (${code}): ${message}`));
  });
  const projectStore = createProjectStore(
    createProject({
      id: services.createUuid(),
      name: 'Untitled 1',
      createdAt: Date.now(),
      colorIndex: 0,
    }),
  );
  const audioCache = createAudioCache(engine, services.logError);

  return {
    services,
    engine,
    projectStore,
    audioCache,
    engineSync: createEngineSync(engine, projectStore, audioCache),
    settings: createStore(() => DEFAULT_DEVICE_SETTINGS),
    prompts: createPrompts(),
    navigation: createNavigation(),
    closeSignal,
  };
}
