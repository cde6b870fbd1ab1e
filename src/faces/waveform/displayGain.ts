/** Quieter audio is not magnified further, so that background noise does not look like a signal. */
const MIN_FULL_SCALE_PEAK = 0.08;

/** The factor that draws the loudest of `values` at full height. */
export function getDisplayGain(values: readonly number[]): number {
  'worklet';
  return 1 / values.reduce((peak, value) => Math.max(peak, Math.abs(value)), MIN_FULL_SCALE_PEAK);
}
