export type Range = { min: number; max: number };

export const TRACK_COUNT = 4;
export const PADS_PER_BANK = 8;
export const PAD_COUNT = 2 * PADS_PER_BANK;
export const PALETTE_SIZE = 8;

export const UNIT_RANGE: Range = { min: 0, max: 1 };
export const BPM_RANGE: Range = { min: 40, max: 240 };
/** The minimum is silence. */
export const GAIN_RANGE_DB: Range = { min: -60, max: 6 };
export const EQ_RANGE_DB: Range = { min: -12, max: 12 };
export const PITCH_RANGE_SEMITONES: Range = { min: -24, max: 24 };
export const ENVELOPE_RANGE_MS: Range = { min: 0, max: 5000 };

export const MIN_REGION_SAMPLES = 64;
export const MAX_LOOP_BARS = 64;
export const MAX_SAMPLE_SECONDS = 60;
export const MAX_PROJECT_NAME_LENGTH = 40;

export const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_LOADED_AUDIO_BYTES = 768 * BYTES_PER_MEGABYTE;
export const LOW_STORAGE_BYTES = 100 * BYTES_PER_MEGABYTE;

export function clampToRange(value: number, range: Range): number {
  'worklet';
  return Math.min(range.max, Math.max(range.min, value));
}

export function clampToUnit(value: number): number {
  'worklet';
  return Math.min(1, Math.max(0, value));
}
