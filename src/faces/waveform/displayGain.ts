// Quieter audio is not magnified further, so that background noise does not look like a signal.
const MIN_LOOP_PEAK = 0.08;
const MIN_SAMPLE_PEAK = 0.05;

/** The factor that draws the largest of `values` and `minPeak` at full height. */
function getDisplayGain(values: readonly number[], minPeak: number): number {
  'worklet';
  return 1 / values.reduce((peak, value) => Math.max(peak, Math.abs(value)), minPeak);
}

export function getLoopDisplayGain(values: readonly number[]): number {
  'worklet';
  return getDisplayGain(values, MIN_LOOP_PEAK);
}

export function getSampleDisplayGain(values: readonly number[]): number {
  return getDisplayGain(values, MIN_SAMPLE_PEAK);
}
