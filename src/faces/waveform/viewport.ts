import { clampToRange } from '../../domain/limits';

/** The part of a recording that a display shows. Both values may be fractional. */
export type Viewport = Readonly<{ startSample: number; sampleCount: number }>;

/** At the highest zoom a sample is about two points wide, so that a finger can pick it. */
export const MIN_VIEWPORT_SAMPLES = 128;

export function convertSampleToX(viewport: Viewport, sample: number, width: number): number {
  'worklet';
  return ((sample - viewport.startSample) / viewport.sampleCount) * width;
}

export function convertXToSample(viewport: Viewport, x: number, width: number): number {
  return viewport.startSample + (x / width) * viewport.sampleCount;
}

/** Moves by `sampleOffset`, but not out of a recording of `frameCount` samples. */
export function scrollViewport(
  viewport: Viewport,
  sampleOffset: number,
  frameCount: number,
): Viewport {
  const range = { min: 0, max: frameCount - viewport.sampleCount };
  return { ...viewport, startSample: clampToRange(viewport.startSample + sampleOffset, range) };
}

/** Magnifies by `factor`. `focusSample` stays where it is on the display. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  focusSample: number,
  frameCount: number,
): Viewport {
  const range = { min: MIN_VIEWPORT_SAMPLES, max: frameCount };
  const sampleCount = clampToRange(viewport.sampleCount / factor, range);
  const sampleOffset =
    (focusSample - viewport.startSample) * (1 - sampleCount / viewport.sampleCount);
  return scrollViewport({ ...viewport, sampleCount }, sampleOffset, frameCount);
}
