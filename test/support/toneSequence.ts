import { createSignal, createSineSource } from './signals';

export const TONE_FREQUENCIES_HZ = [300, 500, 700, 900, 1100, 1300, 1500, 1700];
/** Low enough that all eight tones together stay below the limiter. */
export const TONE_AMPLITUDE = 0.1;

/** Eight tones, one after another, so that each slice of a grid of 8 holds one. */
export function createToneSequence(framesPerTone) {
  const tones = TONE_FREQUENCIES_HZ.map((hz) => createSineSource(hz, TONE_AMPLITUDE));
  const { floor } = Math;
  return createSignal(8 * framesPerTone, (frame) => tones[floor(frame / framesPerTone)](frame));
}
