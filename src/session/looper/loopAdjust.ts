import { createStore, type StoreApi } from 'zustand/vanilla';

import { SnapshotIndex } from '../../../modules/audio-engine/src';
import { findTempoFit, fitTempo, isFreeLoop } from '../../domain/fitTempo';
import { formatBpm } from '../../domain/formatting';
import { convertSecondsToTakeSample } from '../../domain/loop';
import type { Loop } from '../../domain/project';
import {
  getLoopRegion,
  getSampleGrid,
  getTrim,
  moveBracket,
  nudgeBracket,
  resetTrim,
  trimLoop,
  type BracketName,
  type LoopPosition,
  type SampleGrid,
  type SnapMode,
  type Trim,
} from '../../domain/trim';
import { copyLoopToPad } from './copyLoopToPad';
import { getLoadedLoop, type LooperContext } from './looperContext';
import { TEMPO_CHANGING_MESSAGE, TEMPO_LOCKED_MESSAGE } from './tempo';

export type LoopAdjustState = {
  snap: SnapMode;
  /** The brackets during a gesture: previewed, but not yet in the project. */
  draft: { trackIndex: number; loop: Loop; trim: Trim } | null;
  isSoloed: boolean;
};

/** Acts on the track that `navigation` names. */
export type LoopAdjust = StoreApi<LoopAdjustState> & {
  setSnap(snap: SnapMode): void;
  /** Moves a bracket to the snap position nearest to `sample`. */
  dragBracket(bracket: BracketName, sample: number): void;
  /** Moves a bracket to `sample`, whatever the snap mode. */
  setBracketSample(bracket: BracketName, sample: number): void;
  nudgeBracket(bracket: BracketName, direction: 1 | -1): void;
  /** Ends the gesture: all bracket moves since the last call become one undo step. */
  commitTrim(): void;
  resetTrim(): void;
  toggleSolo(): void;
  fitTempo(): void;
  copyToPad(): void;
};

function readLoopPosition(
  { engine }: LooperContext,
  trackIndex: number,
  loop: Loop,
): LoopPosition | null {
  const snapshot = engine.readSnapshot();
  const seconds = snapshot[SnapshotIndex.loopSeconds + trackIndex];
  if (!snapshot[SnapshotIndex.isPlaying] || seconds < 0) return null;
  return {
    tick: snapshot[SnapshotIndex.loopTick + trackIndex],
    sample: convertSecondsToTakeSample(loop, seconds),
  };
}

function fitTempoToLoop(context: LooperContext, trackIndex: number): void {
  const { projectStore, engineSync, takes, tempo, services } = context;
  const loop = getLoadedLoop(context, trackIndex);
  const fit = loop && findTempoFit(projectStore.getProject(), loop);
  if (!fit) return;
  if (tempo.isChanging()) return services.showToast(TEMPO_CHANGING_MESSAGE, 'notice');
  if (takes.hasActiveTake()) {
    return services.showToast(TEMPO_LOCKED_MESSAGE, 'notice');
  }
  engineSync.runWithLeadingCommand({ type: 'alignTransportToLoop', trackIndex }, () =>
    projectStore.applyEdit((project) => fitTempo(project, loop, fit)),
  );
  services.showToast(`Tempo set to ${formatBpm(fit.bpm)} BPM`, 'done');
}

export function createLoopAdjust(context: LooperContext): LoopAdjust {
  const { engine, projectStore, navigation, device } = context;
  const store = createStore<LoopAdjustState>(() => ({
    snap: 'beat',
    draft: null,
    isSoloed: false,
  }));
  const getTrackIndex = (): number => navigation.getState().adjustedTrackIndex;

  function getSnapGrid(loop: Loop): SampleGrid | null {
    const { snap } = store.getState();
    return snap === 'off' ? null : getSampleGrid(projectStore.getProject(), loop, snap);
  }

  function previewTrim(change: (loop: Loop, trim: Trim) => Trim): void {
    const trackIndex = getTrackIndex();
    const loop = getLoadedLoop(context, trackIndex);
    if (!loop) return;
    const previous = store.getState().draft?.trim ?? getTrim(loop);
    const trim = change(loop, previous);
    if (trim.start === previous.start && trim.end === previous.end) return;
    engine.previewLoopRegion({ trackIndex, region: getLoopRegion(loop, trim) });
    store.setState({ draft: { trackIndex, loop, trim } });
  }

  function endPreview(): void {
    const { draft } = store.getState();
    if (!draft) return;
    engine.previewLoopRegion({ trackIndex: draft.trackIndex, region: null });
    store.setState({ draft: null });
  }

  function commitTrim(): void {
    const { draft } = store.getState();
    if (!draft) return;
    const position = readLoopPosition(context, draft.trackIndex, draft.loop);
    projectStore.applyEdit((project) => trimLoop(project, draft.trackIndex, draft.trim, position));
    endPreview();
  }

  function setSoloed(isSoloed: boolean): void {
    if (isSoloed === store.getState().isSoloed) return;
    engine.soloLoop({ trackIndex: isSoloed ? getTrackIndex() : null });
    if (isSoloed) device.resumeStream();
    store.setState({ isSoloed });
  }

  projectStore.subscribe(({ project }) => {
    const { draft } = store.getState();
    if (draft && project.tracks[draft.trackIndex].loop !== draft.loop) endPreview();
    if (!project.tracks[getTrackIndex()].loop) setSoloed(false);
  });
  navigation.subscribe(({ faceId, adjustedTrackIndex }) => {
    commitTrim();
    setSoloed(false);
    const project = projectStore.getProject();
    const { loop } = project.tracks[adjustedTrackIndex];
    if (faceId === 'loopAdjust' && loop && isFreeLoop(project, loop)) {
      store.setState({ snap: 'off' });
    }
  });
  engine.addListener('transportStopped', () => setSoloed(false));
  device.subscribe(({ status }) => status !== 'running' && setSoloed(false));

  return {
    ...store,
    commitTrim,
    setSnap: (snap) => store.setState({ snap }),
    dragBracket: (bracket, sample) =>
      previewTrim((loop, trim) => moveBracket(loop, trim, bracket, sample, getSnapGrid(loop))),
    setBracketSample: (bracket, sample) =>
      previewTrim((loop, trim) => moveBracket(loop, trim, bracket, sample, null)),
    nudgeBracket: (bracket, direction) =>
      previewTrim((loop, trim) => nudgeBracket(loop, trim, bracket, direction, getSnapGrid(loop))),
    resetTrim: () => projectStore.applyEdit((project) => resetTrim(project, getTrackIndex())),
    toggleSolo: () => setSoloed(!store.getState().isSoloed),
    fitTempo: () => fitTempoToLoop(context, getTrackIndex()),
    copyToPad: () => void copyLoopToPad(context, getTrackIndex()),
  };
}
