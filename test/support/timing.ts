// Lengths in a new project: 4/4 at 120 BPM, with an eighth-note click, at 48 kHz.

export const BEAT_TICKS = 1440;
export const BAR_TICKS = 4 * BEAT_TICKS;
export const BEAT_FRAMES = 24_000;
export const BAR_FRAMES = 4 * BEAT_FRAMES;
export const CLICK_STEP_FRAMES = BEAT_FRAMES / 2;
/** Every fade of the engine is over after this many frames: 5 ms. */
export const FADE_FRAMES = 240;
