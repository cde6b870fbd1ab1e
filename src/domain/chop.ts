import { getSliceRegions, type Markers } from './chopMarkers';
import { clampToRange, MIN_REGION_SAMPLES } from './limits';
import { getBankIndex, getBankPadIndexes, updateSource, type SampleRegion } from './pad';
import { createEmptyPad, findPadSource, type Pad, type Project } from './project';

/** The pads of a bank that play the source of `padIndex`. */
function getSourcePadIndexes(project: Project, padIndex: number, bankIndex: number): number[] {
  const { sourceId } = project.pads[padIndex];
  return getBankPadIndexes(bankIndex).filter(
    (index) => sourceId !== null && project.pads[index].sourceId === sourceId,
  );
}

/** The pads that share the source and the bank of `padIndex`, including that pad. */
export function getSlicePadIndexes(project: Project, padIndex: number): number[] {
  return getSourcePadIndexes(project, padIndex, getBankIndex(padIndex));
}

/**
 * What a chop divides: the pad's brackets or, once its source is chopped, the span of all its
 * slices, including those that found no pad.
 */
export function getChopRegion(project: Project, padIndex: number): SampleRegion {
  const slices = getSlicePadIndexes(project, padIndex).map((index) => project.pads[index]);
  const markers = findPadSource(project, padIndex)?.markers ?? [];
  const startSample = Math.min(...slices.map((slice) => slice.startSample));
  const endSample = Math.max(...slices.map((slice) => slice.endSample));
  const hasDiscardedSlices = markers[slices.length] === endSample;
  return { startSample, endSample: hasDiscardedSlices ? markers[markers.length - 1] : endSample };
}

/**
 * The pads that receive the first of `sliceCount` slices, in order. The source's own pads are used
 * first, then the empty pads after them, then those before.
 */
export function getChopTargets(
  project: Project,
  padIndex: number,
  bankIndex: number,
  sliceCount: number,
): number[] {
  const sourcePadIndexes = getSourcePadIndexes(project, padIndex, bankIndex);
  const emptyIndexes = getBankPadIndexes(bankIndex).filter(
    (index) => project.pads[index].sourceId === null,
  );
  const firstIndex = sourcePadIndexes[0] ?? 0;
  return [
    ...sourcePadIndexes,
    ...emptyIndexes.filter((index) => index >= firstIndex),
    ...emptyIndexes.filter((index) => index < firstIndex).reverse(),
  ]
    .slice(0, sliceCount)
    .sort((first, second) => first - second);
}

/**
 * Replaces the slices of the source of `padIndex` in one bank. A pad that held one keeps its
 * settings; an empty pad takes those of `padIndex`.
 */
export function chopSource(
  project: Project,
  padIndex: number,
  bankIndex: number,
  markers: Markers,
): Project {
  const { sourceId, settings } = project.pads[padIndex];
  const regions = getSliceRegions(markers);
  const targets = getChopTargets(project, padIndex, bankIndex, regions.length);
  if (sourceId === null || targets.length === 0) return project;

  const pads = project.pads.map((pad, index): Pad => {
    const isSourcePad = pad.sourceId === sourceId && getBankIndex(index) === bankIndex;
    if (!targets.includes(index)) return isSourcePad ? createEmptyPad(index) : pad;
    const region = regions[targets.indexOf(index)];
    return { ...pad, ...region, sourceId, settings: isSourcePad ? pad.settings : settings };
  });
  return updateSource({ ...project, pads }, sourceId, { markers });
}

/** Moves the start of the slice on `padIndex`, and with it the end of the slice before. */
export function moveSliceMarker(project: Project, padIndex: number, sample: number): Project {
  const source = findPadSource(project, padIndex);
  if (!source) return project;
  const { startSample, endSample } = project.pads[padIndex];
  const previousIndex = getSlicePadIndexes(project, padIndex).find(
    (index) => project.pads[index].endSample === startSample,
  );
  const marker = clampToRange(Math.round(sample), {
    min:
      previousIndex === undefined
        ? 0
        : project.pads[previousIndex].startSample + MIN_REGION_SAMPLES,
    max: Math.max(0, endSample - MIN_REGION_SAMPLES),
  });
  if (marker === startSample) return project;

  const pads = project.pads.map((pad, index): Pad => {
    if (index === padIndex) return { ...pad, startSample: marker };
    return index === previousIndex ? { ...pad, endSample: marker } : pad;
  });
  const markers = source.markers.map((item) => (item === startSample ? marker : item));
  markers.sort((first, second) => first - second);
  return updateSource({ ...project, pads }, source.id, { markers });
}
