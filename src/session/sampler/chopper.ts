import { createStore, type StoreApi } from 'zustand/vanilla';

import { SnapshotIndex } from '../../../modules/audio-engine/src';
import { chopSource } from '../../domain/chop';
import { addTappedMarker, moveMarker } from '../../domain/chopMarkers';
import {
  BANK_NAMES,
  moveRegionEdge,
  updateSource,
  type RegionEdge,
  type SampleRegion,
} from '../../domain/pad';
import { findPadSource, type ChopMode, type SampleSource } from '../../domain/project';
import type { Device } from '../device/createDevice';
import type { SessionCore } from '../sessionCore';
import type { Analysis } from './analysis';
import { getChopPreview, type ChopDraft, type ChopPreview } from './chopPreview';
import type { Selection } from './selection';

export type ChopperState = {
  draft: ChopDraft | null;
  /** The source is playing for tap chop, and the pads set markers. */
  isListening: boolean;
};

type ChopSettings = Partial<Pick<SampleSource, 'chopMode' | 'gridDivisions' | 'sensitivity'>>;

export type Chopper = StoreApi<ChopperState> & {
  getPreview(): ChopPreview | null;
  setMode(chopMode: ChopMode): void;
  /** All changes until `endSettingsChange` are one undo step. */
  changeSettings(settings: ChopSettings): void;
  endSettingsChange(): void;
  moveDraftBracket(edge: RegionEdge, sample: number): void;
  moveDraftMarker(markerIndex: number, sample: number): void;
  /** Plays a previewed slice. Does nothing during tap chop. */
  auditionSlice(slice: SampleRegion): void;
  /** Plays the chop region from its start and replaces the tapped markers, or stops playing. */
  toggleListening(): void;
  /** Sets a marker at the currently audible position. */
  tapMarker(): void;
  /** Closes the preview, unless it holds tapped or dragged markers. */
  dismissPreview(): void;
  commitChop(): void;
};

const SETTINGS_GESTURE_ID = 'chop settings';

function formatDiscardNotice(discardedCount: number, bankIndex: number): string {
  const slices = discardedCount === 1 ? 'last slice was' : `last ${discardedCount} slices were`;
  return `Bank ${BANK_NAMES[bankIndex]} is full, so the ${slices} left out`;
}

/** Previews and commits the chop of the selected pad's source. */
export function createChopper(
  core: SessionCore,
  device: Device,
  selection: Selection,
  analysis: Analysis,
): Chopper {
  const { engine, projectStore, services } = core;
  const store = createStore<ChopperState>(() => ({ draft: null, isListening: false }));

  function findSource(): SampleSource | undefined {
    return findPadSource(projectStore.getProject(), selection.getState().padIndex);
  }

  function getPreview(): ChopPreview | null {
    const source = findSource();
    return getChopPreview({
      project: projectStore.getProject(),
      selection: selection.getState(),
      draft: store.getState().draft,
      onsets: source && analysis.getState()[source.id]?.onsets,
    });
  }

  /** Opens the draft if needed. Does nothing when the selected pad is empty. */
  function updateDraft(
    getChanges: (preview: ChopPreview, source: SampleSource) => Partial<ChopDraft>,
  ): void {
    const source = findSource();
    const preview = getPreview();
    if (!source || !preview) return;
    const changes = getChanges(preview, source);
    store.setState(({ draft }) => ({ draft: { ...draft, ...changes, sourceId: source.id } }));
  }

  function auditionRegion(source: SampleSource, region: SampleRegion): void {
    const { id: audioId, sampleRate } = source.audioFile;
    const startSeconds = region.startSample / sampleRate;
    engine.startAudition({ audioId, startSeconds, endSeconds: region.endSample / sampleRate });
    device.resumeStream();
  }

  function stopListening(): void {
    if (!store.getState().isListening) return;
    engine.stopAudition();
    store.setState({ isListening: false });
  }

  function startListening(): void {
    updateDraft(({ region }, source) => {
      auditionRegion(source, region);
      store.setState({ isListening: true });
      return { markers: undefined };
    });
  }

  function closeDraft(): void {
    stopListening();
    if (store.getState().draft) store.setState({ draft: null });
  }

  function changeSettings(settings: ChopSettings): void {
    stopListening();
    const source = findSource();
    if (!source) return;
    projectStore.applyGestureEdit(SETTINGS_GESTURE_ID, (project) =>
      updateSource(project, source.id, settings),
    );
    updateDraft(() => ({ markers: undefined }));
  }

  function closeStaleDraft(): void {
    if (store.getState().draft?.sourceId !== findSource()?.id) closeDraft();
  }

  selection.subscribe(closeStaleDraft);
  projectStore.subscribe(({ redoStack }, previous) => {
    const isUndo = redoStack.length > previous.redoStack.length;
    if (isUndo) closeDraft();
    else closeStaleDraft();
  });
  projectStore.addOpenListener(closeDraft);
  engine.addListener('auditionEnded', () => store.setState({ isListening: false }));

  return {
    ...store,
    getPreview,
    changeSettings,
    endSettingsChange: () => projectStore.endGesture(SETTINGS_GESTURE_ID),
    setMode(chopMode) {
      changeSettings({ chopMode });
      projectStore.endGesture(SETTINGS_GESTURE_ID);
    },
    moveDraftBracket(edge, sample) {
      updateDraft(({ region }, { audioFile }) => ({
        region: moveRegionEdge(region, edge, sample, audioFile.frameCount),
      }));
    },
    moveDraftMarker(markerIndex, sample) {
      updateDraft(({ markers, region }) => ({
        markers: moveMarker(markers, markerIndex, sample, region),
      }));
    },
    auditionSlice(slice) {
      const source = findSource();
      if (source && !store.getState().isListening) auditionRegion(source, slice);
    },
    toggleListening: () => (store.getState().isListening ? stopListening() : startListening()),
    tapMarker() {
      const snapshot = engine.readSnapshot();
      const seconds =
        snapshot[SnapshotIndex.auditionSeconds] - snapshot[SnapshotIndex.audibleDelaySeconds];
      updateDraft(({ markers }, { audioFile: { sampleRate } }) => ({
        markers: addTappedMarker(markers, seconds * sampleRate, sampleRate),
      }));
    },
    dismissPreview() {
      if (!store.getState().draft?.markers) closeDraft();
    },
    commitChop() {
      const preview = getPreview();
      if (!preview || preview.disabledReason) return;
      const { padIndex, bankIndex } = selection.getState();
      closeDraft();
      projectStore.applyEdit((project) =>
        chopSource(project, padIndex, bankIndex, preview.markers),
      );
      selection.selectPad(preview.targets[0]);
      const discardedCount = preview.markers.length - 1 - preview.targets.length;
      if (discardedCount > 0) {
        services.showToast(formatDiscardNotice(discardedCount, bankIndex), 'notice');
      }
    },
  };
}
