import { clampToRange, MIN_REGION_SAMPLES } from './limits';
import type { SampleRegion } from './pad';

/** Ascending frames. Slice i runs from marker i to marker i + 1, so the last one only ends a slice. */
export type Markers = readonly number[];

export const GRID_DIVISIONS = [2, 4, 8, 16] as const;

/** A cut this close to the start bracket belongs to the attack on which the bracket lies. */
const START_TOLERANCE_SECONDS = 0.05;

export function getSliceRegions(markers: Markers): SampleRegion[] {
  return markers.slice(1).map((endSample, index) => ({ startSample: markers[index], endSample }));
}

/** The ascending `sliceStarts` that leave every slice its minimum length, then the region's end. */
export function getMarkersInRegion(region: SampleRegion, sliceStarts: readonly number[]): Markers {
  const markers: number[] = [];
  let minSample = region.startSample;
  for (const sample of sliceStarts) {
    if (sample < minSample || sample > region.endSample - MIN_REGION_SAMPLES) continue;
    markers.push(sample);
    minSample = sample + MIN_REGION_SAMPLES;
  }
  return [...markers, region.endSample];
}

export function getGridMarkers(region: SampleRegion, divisionCount: number): Markers {
  const sliceLength = (region.endSample - region.startSample) / divisionCount;
  const sliceStarts = Array.from({ length: divisionCount }, (_, index) =>
    Math.round(region.startSample + index * sliceLength),
  );
  return getMarkersInRegion(region, sliceStarts);
}

/** Audio before the first onset is in no slice, so that no pad starts with silence. */
export function getOnsetMarkers(
  region: SampleRegion,
  onsetSamples: readonly number[],
  sampleRate: number,
): Markers {
  const minSample = region.startSample - START_TOLERANCE_SECONDS * sampleRate;
  const sliceStarts = onsetSamples
    .filter((sample) => sample >= minSample)
    .map((sample) => Math.max(sample, region.startSample));
  return getMarkersInRegion(region, sliceStarts);
}

/** A tap on the region's first attack adds nothing, because a slice already starts there. */
export function addTappedMarker(markers: Markers, sample: number, sampleRate: number): Markers {
  const region = { startSample: markers[0], endSample: markers[markers.length - 1] };
  if (sample < region.startSample + START_TOLERANCE_SECONDS * sampleRate) return markers;
  const sliceStarts = [...markers.slice(0, -1), Math.round(sample)];
  sliceStarts.sort((first, second) => first - second);
  return getMarkersInRegion(region, sliceStarts);
}

/** Moves the start of a slice, no further than its neighbors and the start of `region`. */
export function moveMarker(
  markers: Markers,
  markerIndex: number,
  sample: number,
  region: SampleRegion,
): Markers {
  const range = {
    min: markerIndex === 0 ? region.startSample : markers[markerIndex - 1] + MIN_REGION_SAMPLES,
    max: markers[markerIndex + 1] - MIN_REGION_SAMPLES,
  };
  return markers.map((marker, index) =>
    index === markerIndex ? clampToRange(Math.round(sample), range) : marker,
  );
}
