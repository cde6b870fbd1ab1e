import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  addPatternHit,
  getPassIndex,
  getPatternForHit,
  quantizeHitTick,
  setHitDuration,
} from '../../domain/padPattern';
import type { Project } from '../../domain/project';
import type { SessionCore } from '../sessionCore';

export type PatternRecorder = StoreApi<{ isRecording: boolean }> & {
  /** PATTERN REC. Recording unmutes the pattern and starts the transport. */
  toggleRecording(): void;
  /** PATTERN ON. Unmuting starts the transport. */
  togglePattern(): void;
};

type HeldHit = { playedTick: number; quantizedTick: number };

const GESTURE_ID = 'pattern pass';

/** Records the engine's pad events into the pattern. Each pass through it is one undo step. */
export function createPatternRecorder({ engine, projectStore }: SessionCore): PatternRecorder {
  const store = createStore(() => ({ isRecording: false }));
  const heldHitsByPadIndex = new Map<number, HeldHit>();
  let lastStep: { passIndex: number; undoStack: readonly Project[] } | null = null;

  function recordHit(padIndex: number, playedTick: number): void {
    const { project, undoStack } = projectStore.getState();
    const quantizedTick = quantizeHitTick(project, playedTick);
    const passIndex = getPassIndex(getPatternForHit(project, quantizedTick), quantizedTick);
    // After another edit, a hit must not join that edit's undo step.
    if (lastStep?.passIndex !== passIndex || lastStep.undoStack !== undoStack) {
      projectStore.endGesture(GESTURE_ID);
    }
    projectStore.applyGestureEdit(GESTURE_ID, () =>
      addPatternHit(project, padIndex, quantizedTick),
    );
    lastStep = { passIndex, undoStack: projectStore.getState().undoStack };
    heldHitsByPadIndex.set(padIndex, { playedTick, quantizedTick });
  }

  function recordRelease(padIndex: number, releaseTick: number): void {
    const hit = heldHitsByPadIndex.get(padIndex);
    if (!hit) return;
    heldHitsByPadIndex.delete(padIndex);
    projectStore.applyUntrackedEdit((project) =>
      setHitDuration(project, padIndex, hit.quantizedTick, releaseTick - hit.playedTick),
    );
  }

  function setRecording(isRecording: boolean): void {
    lastStep = null;
    store.setState({ isRecording });
  }

  function cancelRecording(): void {
    heldHitsByPadIndex.clear();
    setRecording(false);
  }

  function setPatternEnabled(isPatternEnabled: boolean): void {
    projectStore.applyUntrackedEdit((project) =>
      project.isPatternEnabled === isPatternEnabled ? project : { ...project, isPatternEnabled },
    );
    if (isPatternEnabled) engine.play();
  }

  engine.addListener('padTriggered', ({ padIndex, tick }) => {
    if (store.getState().isRecording) recordHit(padIndex, tick);
  });
  engine.addListener('padReleased', ({ padIndex, tick }) => recordRelease(padIndex, tick));
  engine.addListener('transportStopped', cancelRecording);
  projectStore.addOpenListener(cancelRecording);

  return {
    ...store,
    toggleRecording() {
      const isRecording = !store.getState().isRecording;
      if (isRecording) setPatternEnabled(true);
      setRecording(isRecording);
    },
    togglePattern() {
      const isPatternEnabled = !projectStore.getProject().isPatternEnabled;
      setPatternEnabled(isPatternEnabled);
      if (!isPatternEnabled) setRecording(false);
    },
  };
}
