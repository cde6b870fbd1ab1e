import { findPadSource } from '../../domain/project';
import type { Chopper } from './chopper';
import { promptForSampleSource } from './promptForSampleSource';
import type { RecordingDependencies } from './recordSample';
import type { SamplingViews } from './samplingRequest';
import type { Selection } from './selection';

/** What a touch on a pad does. */
export type Pads = {
  /** Touch-down: plays and selects the pad, or sets a marker during tap chop. */
  pressPad(padIndex: number): void;
  releasePad(padIndex: number): void;
  /** A completed tap: offers to sample onto a pad that is empty or whose audio is missing. */
  tapPad(padIndex: number, views: SamplingViews): void;
};

export function createPads(
  dependencies: RecordingDependencies,
  selection: Selection,
  chopper: Chopper,
): Pads {
  const { engine, projectStore, audioCache, services } = dependencies.core;
  /** Pads whose last touch set a marker, which may be released after the source has ended. */
  const markerPadIndexes = new Set<number>();
  let sampling: AbortController | null = null;

  projectStore.addOpenListener(() => sampling?.abort());

  return {
    pressPad(padIndex) {
      if (chopper.getState().isListening) {
        markerPadIndexes.add(padIndex);
        return chopper.tapMarker();
      }
      markerPadIndexes.delete(padIndex);
      if (projectStore.getProject().pads[padIndex].sourceId === null) return;
      engine.triggerPad({ padIndex });
      dependencies.device.resumeStream();
      selection.selectPad(padIndex);
      chopper.dismissPreview();
    },
    releasePad: (padIndex) => engine.releasePad({ padIndex }),
    tapPad(padIndex, views) {
      const source = findPadSource(projectStore.getProject(), padIndex);
      const needsSound = !source || audioCache.getState()[source.audioFile.id] === 'failed';
      if (!needsSound || markerPadIndexes.has(padIndex) || sampling) return;
      sampling = new AbortController();
      promptForSampleSource(dependencies, padIndex, views, sampling.signal)
        .catch(services.logError)
        .finally(() => (sampling = null));
    },
  };
}
