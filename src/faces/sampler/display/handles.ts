import { getPadName, type RegionEdge } from '../../../domain/pad';
import type { Sampler } from '../../../session/sampler/createSampler';
import type { DisplayModel } from './displayModel';

/** A bracket or a marker, as the finger and the screen reader move it. */
export type Handle = {
  kind: 'bracket' | 'marker';
  /** The accessible name, which is unique. */
  label: string;
  sample: number;
  moveTo(sample: number): void;
};

/** Half of the minimum touch size. */
const GRAB_DISTANCE = 22;

export function getHandles(model: DisplayModel, { editor, chopper }: Sampler): Handle[] {
  function createBracket(label: string, edge: RegionEdge): Handle {
    return {
      kind: 'bracket',
      label,
      sample: model.brackets[edge],
      moveTo: (sample) =>
        model.hasDraftBrackets
          ? chopper.moveDraftBracket(edge, sample)
          : editor.moveBracket(model.padIndex, edge, sample),
    };
  }

  const markers = model.slices.flatMap(({ startSample, padIndex }, sliceIndex): Handle[] => {
    if (model.kind === 'pad' || padIndex === null) return [];
    const moveTo = (sample: number): void =>
      model.kind === 'preview'
        ? chopper.moveDraftMarker(sliceIndex, sample)
        : editor.moveMarker(padIndex, sample);
    return [
      { kind: 'marker', label: `Marker ${getPadName(padIndex)}`, sample: startSample, moveTo },
    ];
  });
  return [
    createBracket('Sample start', 'startSample'),
    createBracket('Sample end', 'endSample'),
    ...markers,
  ];
}

/**
 * The nearest handle within reach of a touch. A slice's bracket lies on its marker, so the upper
 * half of the display prefers markers, whose flags are there, and the lower half brackets.
 */
export function findHandle(
  handles: readonly Handle[],
  getDistance: (handle: Handle) => number,
  isUpperHalf: boolean,
): Handle | undefined {
  const reachable = handles
    .filter((handle) => getDistance(handle) <= GRAB_DISTANCE)
    .sort((first, second) => getDistance(first) - getDistance(second));
  const preferredKind = isUpperHalf ? 'marker' : 'bracket';
  return reachable.find((handle) => handle.kind === preferredKind) ?? reachable[0];
}
