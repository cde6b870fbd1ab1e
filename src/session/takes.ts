import { createStore, type StoreApi } from 'zustand/vanilla';

import { SnapshotIndex, type TakeDestination } from '../../modules/audio-engine/src';
import { addTake } from '../domain/addTake';
import { getLoopAudioId } from '../domain/loop';
import type { Project } from '../domain/project';
import type { FinishedTake } from '../domain/take';
import { getProjectDirectory } from '../storage/paths';
import type { Device } from './device/createDevice';
import type { SessionCore } from './sessionCore';

/** Takes from `beginTake` until they are in the project or cancelled, oldest first. */
export type TakesState = { activeTakeIds: readonly string[] };

export type Takes = StoreApi<TakesState> & {
  /**
   * Calls `startRecording` once the input (if needed) and the storage allow a take, and not at all
   * if the player declines. The call is synchronous when there is nothing to ask.
   */
  runWhenReadyToRecord(needsInput: boolean, startRecording: () => void): void;
  /** Registers a take, whose destination the caller must send to the engine. */
  beginTake(): TakeDestination;
  discardTake(takeId: string): void;
  /** Stops the transport and resolves when every active take is in the project or cancelled. */
  finishAllTakes(): Promise<void>;
};

/** The ID under which the engine holds a take that it has just finished. */
function getLoadedAudioId(project: Project, take: FinishedTake): string {
  const loop = take.kind === 'overdub' ? project.tracks[take.trackIndex].loop : null;
  return loop ? getLoopAudioId(loop) : take.takeId;
}

/** The one path by which recordings of every kind enter the project. */
export function createTakes(core: SessionCore, device: Device): Takes {
  const { services, engine, projectStore, audioCache } = core;
  const store = createStore<TakesState>(() => ({ activeTakeIds: [] }));

  function deactivateTake(takeId: string): void {
    store.setState(({ activeTakeIds }) => ({
      activeTakeIds: activeTakeIds.filter((id) => id !== takeId),
    }));
  }

  function adoptTake(take: FinishedTake): void {
    const nextProject = addTake(projectStore.getProject(), take);
    if (take.sampleRate === engine.readSnapshot()[SnapshotIndex.sampleRate]) {
      audioCache.markLoaded(getLoadedAudioId(nextProject, take));
    }
    projectStore.applyEdit(() => nextProject);
  }

  engine.addListener('takeCancelled', ({ takeId }) => deactivateTake(takeId));
  engine.addListener('takeFinished', ({ take }) => {
    if (store.getState().activeTakeIds.includes(take.takeId)) adoptTake(take);
    deactivateTake(take.takeId);
  });

  return {
    ...store,
    runWhenReadyToRecord(needsInput, startRecording) {
      if (!needsInput || device.getState().isInputOpen) return startRecording();
      device.requireInput().then((isOpen) => isOpen && startRecording(), services.logError);
    },
    beginTake() {
      const takeId = services.createUuid();
      const projectId = projectStore.getProject().id;
      store.setState(({ activeTakeIds }) => ({ activeTakeIds: [...activeTakeIds, takeId] }));
      return { takeId, projectId, directory: getProjectDirectory(projectId) };
    },
    discardTake(takeId) {
      engine.discardTake({ takeId });
      deactivateTake(takeId);
    },
    finishAllTakes() {
      engine.stop();
      store.getState().activeTakeIds.forEach((takeId) => engine.endTake({ takeId }));
      return new Promise((resolve) => {
        const resolveWhenFinished = (): void => {
          if (store.getState().activeTakeIds.length > 0) return;
          unsubscribe();
          resolve();
        };
        const unsubscribe = store.subscribe(resolveWhenFinished);
        resolveWhenFinished();
      });
    },
  };
}
