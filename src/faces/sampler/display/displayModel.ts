import { getSlicePadIndexes } from '../../../domain/chop';
import { getSliceRegions } from '../../../domain/chopMarkers';
import type { SampleRegion } from '../../../domain/pad';
import type { Project } from '../../../domain/project';
import type { ChopPreview } from '../../../session/sampler/chopPreview';

/** `padIndex` and `colorIndex` are null for a previewed slice that finds no free pad. */
export type DisplaySlice = SampleRegion & { padIndex: number | null; colorIndex: number | null };

/** What the display shows of the selected pad's source. */
export type DisplayModel = {
  /** `pad`: a source that is not chopped. `slices`: one that is. `preview`: what CHOP would do. */
  kind: 'pad' | 'slices' | 'preview';
  padIndex: number;
  slices: DisplaySlice[];
  brackets: SampleRegion;
  /** True when the brackets belong to the chop draft and do not change the pads. */
  hasDraftBrackets: boolean;
  /** Where CHOP would cut a source that is not chopped, shown before any chop control is touched. */
  hintMarkers: readonly number[];
};

export function getDisplayModel(
  project: Project,
  padIndex: number,
  preview: ChopPreview,
  isPreviewing: boolean,
): DisplayModel {
  const slicePadIndexes = getSlicePadIndexes(project, padIndex);
  const isChopped = slicePadIndexes.length > 1;

  function createSlice(region: SampleRegion, index: number | null): DisplaySlice {
    const { startSample, endSample } = region;
    const colorIndex = index === null ? null : project.pads[index].colorIndex;
    return { startSample, endSample, padIndex: index, colorIndex };
  }

  if (isPreviewing) {
    const slices = getSliceRegions(preview.markers).map((region, sliceIndex) =>
      createSlice(region, preview.targets[sliceIndex] ?? null),
    );
    const common = { padIndex, slices, brackets: preview.region, hintMarkers: [] };
    return { ...common, kind: 'preview', hasDraftBrackets: isChopped };
  }
  const { startSample, endSample } = project.pads[padIndex];
  return {
    kind: isChopped ? 'slices' : 'pad',
    padIndex,
    slices: slicePadIndexes.map((index) => createSlice(project.pads[index], index)),
    brackets: { startSample, endSample },
    hasDraftBrackets: false,
    hintMarkers: isChopped ? [] : preview.markers.slice(0, -1),
  };
}

export function findSlice(model: DisplayModel, sample: number): DisplaySlice | undefined {
  return model.slices.find((slice) => sample >= slice.startSample && sample < slice.endSample);
}
