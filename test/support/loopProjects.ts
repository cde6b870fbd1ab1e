import { addLoopTake } from '../../src/domain/loop';
import { convertTicksToSeconds } from '../../src/domain/musicalTime';
import { createProject } from '../../src/domain/project';

/** In 4/4. At 120 BPM and 48 kHz a beat is 24,000 frames and a bar 96,000. */
export const BEAT_TICKS = 1440;
export const BAR_TICKS = 4 * BEAT_TICKS;
export const BEAT_FRAMES = 24_000;
export const BAR_FRAMES = 4 * BEAT_FRAMES;

export function createEmptyProject(changes = {}) {
  return {
    ...createProject({ id: 'project', name: 'Test', createdAt: 0, colorIndex: 0 }),
    ...changes,
  };
}

/** Adds a mono take at the project's tempo. No audio file is written. */
export function addLoop(project, options = {}) {
  const { trackIndex = 0, startTick = 0, lengthTicks = 4 * BAR_TICKS } = options;
  const { bpm } = project;
  const { frameCount = Math.round(convertTicksToSeconds(lengthTicks, bpm) * 48_000) } = options;
  const audioFile = { id: `take${trackIndex}`, sampleRate: 48_000, channelCount: 1, frameCount };
  return addLoopTake(project, { trackIndex, bpm, startTick, lengthTicks }, audioFile);
}

export function createLoopProject(options) {
  return addLoop(createEmptyProject(), options);
}
