import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TakeDestination } from '../../../modules/audio-engine/src';
import { addTake, relocateTake } from '../../domain/addTake';
import { formatByteCount } from '../../domain/formatting';
import { MAX_LOADED_AUDIO_BYTES } from '../../domain/limits';
import { getLoopAudioId } from '../../domain/loop';
import type { Project } from '../../domain/project';
import { parseProject } from '../../domain/projectSchema';
import type { FinishedTake, TakeEndReason } from '../../domain/take';
import { getProjectDirectory, getTakeManifestPath } from '../../storage/paths';
import type { Device } from '../device/createDevice';
import type { Autosave } from '../library/autosave';
import type { SessionCore } from '../sessionCore';
import { createRecordingGate, type RecordingGate } from './recordingGate';

/** Takes from `beginTake` until they are in the project or cancelled, oldest first. */
export type TakesState = { activeTakeIds: readonly string[] };

export type Takes = StoreApi<TakesState> &
  RecordingGate & {
    hasActiveTake(): boolean;
    /** Registers a take, whose destination the caller must send to the engine. */
    beginTake(): TakeDestination;
    discardTake(takeId: string): void;
    /** Ends each active take on its next boundary, and resolves when none is active. */
    endAllTakes(): Promise<void>;
    /** Stops the transport and resolves when every active take is in the project or cancelled. */
    finishAllTakes(): Promise<void>;
    /** Adopts the takes that an earlier run left in the open project's directory. */
    recoverTakes(): Promise<void>;
  };

const END_NOTICES: Partial<Record<TakeEndReason, string>> = {
  diskError: 'Storage is full. The recording ended and is kept.',
  memoryLimit: `The project is full (${formatByteCount(MAX_LOADED_AUDIO_BYTES)}). The recording ended and is kept.`,
};

/** The ID under which the engine holds a take that it has just finished. */
function getLoadedAudioId(project: Project, take: FinishedTake): string {
  const loop = take.kind === 'overdub' ? project.tracks[take.trackIndex].loop : null;
  return loop ? getLoopAudioId(loop) : take.takeId;
}

/** The one path by which recordings of every kind enter the project. */
export function createTakes(core: SessionCore, device: Device, autosave: Autosave): Takes {
  const { services, engine, projectStore, audioCache } = core;
  const store = createStore<TakesState>(() => ({ activeTakeIds: [] }));
  const gate = createRecordingGate(core, device, autosave);

  const isActive = (takeId: string): boolean => store.getState().activeTakeIds.includes(takeId);
  const hasActiveTake = (): boolean => store.getState().activeTakeIds.length > 0;

  function deactivateTake(takeId: string): void {
    store.setState(({ activeTakeIds }) => ({
      activeTakeIds: activeTakeIds.filter((id) => id !== takeId),
    }));
  }

  function adoptTake(take: FinishedTake): void {
    projectStore.applyEdit((project) => addTake(project, take));
    autosave.saveAdoptedTake(take.takeId);
  }

  function handleFinishedTake(take: FinishedTake): void {
    const audioId = getLoadedAudioId(addTake(projectStore.getProject(), take), take);
    audioCache.markLoaded(audioId, take.sampleRate);
    adoptTake(take);
    const notice = END_NOTICES[take.endReason];
    if (notice) services.showToast(notice, 'error');
    void gate.refreshFreeStorage();
  }

  /** The engine finished it before the discard arrived. Its manifest would bring it back. */
  function removeDiscardedTake({ projectId, takeId }: FinishedTake): void {
    engine.unloadAudio({ audioId: takeId });
    services.fileSystem.deletePath(getTakeManifestPath(projectId, takeId)).catch(services.logError);
  }

  async function recoverTakes(): Promise<void> {
    const directory = getProjectDirectory(projectStore.getProject().id);
    const { takes } = await engine.recoverTakes({ directory });
    const previousProject = projectStore.getProject();
    for (const recoveredTake of takes.filter(({ takeId }) => !isActive(takeId))) {
      try {
        const take = relocateTake(projectStore.getProject(), recoveredTake);
        // A damaged manifest must not yield a project that can be saved but not opened.
        parseProject(addTake(projectStore.getProject(), take));
        adoptTake(take);
      } catch (error) {
        services.logError(error);
      }
    }
    if (projectStore.getProject() === previousProject) return;
    services.showToast('Recovered your last recording', 'notice');
  }

  function endAllTakes(): Promise<void> {
    store.getState().activeTakeIds.forEach((takeId) => engine.endTake({ takeId }));
    return new Promise((resolve) => {
      const resolveWhenFinished = (): void => {
        if (hasActiveTake()) return;
        unsubscribe();
        resolve();
      };
      const unsubscribe = store.subscribe(resolveWhenFinished);
      resolveWhenFinished();
    });
  }

  // The project now holds audio, and only a listed project can be reopened.
  engine.addListener('recordingStarted', autosave.markListed);
  engine.addListener('takeCancelled', ({ takeId, reason }) => {
    if (reason === 'diskError') services.showToast('Could not record. Is storage full?', 'error');
    deactivateTake(takeId);
  });
  engine.addListener('takeFinished', ({ take }) => {
    if (isActive(take.takeId)) handleFinishedTake(take);
    else removeDiscardedTake(take);
    deactivateTake(take.takeId);
  });

  return {
    ...store,
    ...gate,
    hasActiveTake,
    endAllTakes,
    recoverTakes,
    beginTake() {
      const takeId = services.createUuid();
      const projectId = projectStore.getProject().id;
      store.setState(({ activeTakeIds }) => ({ activeTakeIds: [...activeTakeIds, takeId] }));
      // Recovery adds the take to the stored project, which must have the present tempo and tracks.
      autosave.requestSave();
      return { takeId, projectId, directory: getProjectDirectory(projectId) };
    },
    discardTake(takeId) {
      engine.discardTake({ takeId });
      deactivateTake(takeId);
    },
    finishAllTakes() {
      engine.stop();
      return endAllTakes();
    },
  };
}
