import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasLoops } from '../../domain/loop';
import { getTappedBpm, normalizeBpm, setBpm, TAP_TIMEOUT_MS } from '../../domain/tempo';
import type { SessionCore } from '../sessionCore';
import type { Takes } from '../takes/createTakes';
import { changeTempoWithLoops } from './tempoChange';

export const TEMPO_LOCKED_MESSAGE = 'Tempo and signature are locked during a take';
export const TEMPO_CHANGING_MESSAGE = 'Wait for the tempo change to finish';

const GESTURE_ID = 'bpm';

export type TempoState = {
  /** With loops: the tempo that is chosen but not applied, until the prompt and the stretch end. */
  pendingBpm: number | null;
};

export type Tempo = StoreApi<TempoState> & {
  /** A value during a drag. */
  changeBpm(bpm: number): void;
  /** The value at the end of a drag, or a typed one. */
  commitBpm(bpm: number): void;
  /** A series of taps is one gesture, which ends `TAP_TIMEOUT_MS` after its last tap. */
  tapTempo(): void;
  /** Whether the engine's tempo is about to change, which would break a take that starts now. */
  isChanging(): boolean;
};

export function createTempo(core: SessionCore, takes: Takes): Tempo {
  const { projectStore, engineSync, services, closeSignal } = core;
  const store = createStore<TempoState>(() => ({ pendingBpm: null }));
  let isPromptOpen = false;
  let tapTimesMs: number[] = [];
  let tapTimer: ReturnType<typeof setTimeout> | undefined;

  const isLocked = (): boolean => isPromptOpen || takes.hasActiveTake();

  function resetTaps(): void {
    clearTimeout(tapTimer);
    tapTimesMs = [];
  }

  function changeBpm(value: number): void {
    if (isLocked()) return;
    const bpm = normalizeBpm(value);
    if (hasLoops(projectStore.getProject())) store.setState({ pendingBpm: bpm });
    else projectStore.applyGestureEdit(GESTURE_ID, (project) => setBpm(project, bpm));
  }

  async function endGesture(): Promise<void> {
    resetTaps();
    projectStore.endGesture(GESTURE_ID);
    const { pendingBpm } = store.getState();
    if (pendingBpm === null || isPromptOpen) return;
    isPromptOpen = true;
    try {
      const project = projectStore.getProject();
      if (!hasLoops(project)) projectStore.applyEdit(() => setBpm(project, pendingBpm));
      else if (pendingBpm !== project.bpm) await changeTempoWithLoops(core, pendingBpm);
    } catch (error) {
      services.logError(error);
    } finally {
      isPromptOpen = false;
      store.setState({ pendingBpm: null });
    }
  }

  projectStore.addOpenListener(() => {
    resetTaps();
    store.setState({ pendingBpm: null });
  });
  closeSignal.addEventListener('abort', resetTaps);

  return {
    ...store,
    changeBpm,
    commitBpm(bpm) {
      changeBpm(bpm);
      void endGesture();
    },
    tapTempo() {
      tapTimesMs.push(performance.now());
      const bpm = getTappedBpm(tapTimesMs);
      if (bpm !== null) changeBpm(bpm);
      clearTimeout(tapTimer);
      tapTimer = setTimeout(endGesture, TAP_TIMEOUT_MS);
    },
    isChanging: () =>
      store.getState().pendingBpm !== null ||
      engineSync.getPlayingProject().bpm !== projectStore.getProject().bpm,
  };
}
