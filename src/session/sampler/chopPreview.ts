import type { Onset } from '../../../modules/audio-engine/src';
import { getChopRegion, getChopTargets } from '../../domain/chop';
import {
  getGridMarkers,
  getMarkersInRegion,
  getOnsetMarkers,
  type Markers,
} from '../../domain/chopMarkers';
import { BANK_NAMES, type SampleRegion } from '../../domain/pad';
import { findPadSource, type Project, type SampleSource } from '../../domain/project';
import type { SelectionState } from './selection';

/** A chop that is being prepared. What is absent follows the pads and the source's chop settings. */
export type ChopDraft = {
  sourceId: string;
  region?: SampleRegion;
  /** Tapped or dragged by the player. */
  markers?: Markers;
};

/** What CHOP would do. */
export type ChopPreview = {
  region: SampleRegion;
  markers: Markers;
  /** The pad of each slice. Slices past its end are discarded. */
  targets: number[];
  /** Why CHOP is not possible, in the player's words. */
  disabledReason: string | null;
};

type ChopInputs = {
  project: Project;
  selection: SelectionState;
  draft: ChopDraft | null;
  /** Those of the selected source; undefined until they are detected. */
  onsets: readonly Onset[] | undefined;
};

const TOO_FEW_SLICES_REASONS = {
  grid: 'The sound is too short to chop',
  auto: 'Turn SENS. up to find more hits',
  tap: 'LISTEN, then tap a pad to cut',
};

function getMarkers(source: SampleSource, region: SampleRegion, inputs: ChopInputs): Markers {
  if (inputs.draft?.markers) return getMarkersInRegion(region, inputs.draft.markers.slice(0, -1));
  const { sampleRate } = source.audioFile;
  switch (source.chopMode) {
    case 'grid':
      return getGridMarkers(region, source.gridDivisions);
    case 'auto': {
      const onsetSamples = (inputs.onsets ?? [])
        .filter((onset) => onset.minSensitivity <= source.sensitivity)
        .map((onset) => Math.round(onset.seconds * sampleRate));
      return getOnsetMarkers(region, onsetSamples, sampleRate);
    }
    case 'tap':
      return getMarkersInRegion(region, [region.startSample]);
  }
}

/** Null when the selected pad is empty. */
export function getChopPreview(inputs: ChopInputs): ChopPreview | null {
  const { project, selection, draft } = inputs;
  const source = findPadSource(project, selection.padIndex);
  if (!source) return null;

  const region = draft?.region ?? getChopRegion(project, selection.padIndex);
  const markers = getMarkers(source, region, inputs);
  const sliceCount = markers.length - 1;
  const targets = getChopTargets(project, selection.padIndex, selection.bankIndex, sliceCount);

  function getDisabledReason(chopMode: SampleSource['chopMode']): string | null {
    if (chopMode === 'auto' && !inputs.onsets) return 'Still finding the hits';
    if (sliceCount < 2) return TOO_FEW_SLICES_REASONS[chopMode];
    return targets.length === 0 ? `Bank ${BANK_NAMES[selection.bankIndex]} has no free pad` : null;
  }

  return { region, markers, targets, disabledReason: getDisabledReason(source.chopMode) };
}
