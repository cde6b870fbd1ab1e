import { addLoopTake } from '../../src/domain/loop';
import { convertTicksToSeconds } from '../../src/domain/musicalTime';
import { assignSource, createSampleSource } from '../../src/domain/pad';
import { createProject } from '../../src/domain/project';
import { BAR_TICKS } from './timing';

export function createEmptyProject(changes = {}) {
  return {
    ...createProject({ id: 'project', name: 'Test', createdAt: 0, colorIndex: 0 }),
    ...changes,
  };
}

export const EMPTY_PROJECT = createEmptyProject();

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

/** Puts a 48 kHz source on a pad. No file backs it. */
export function addSound(project, padIndex, frameCount = 8000, id = `source-${padIndex}`) {
  const audioFile = { id, sampleRate: 48_000, channelCount: 1, frameCount };
  return assignSource(project, padIndex, createSampleSource(audioFile, 'file', `${id}.wav`), 0);
}

/** `[startSample, endSample]` of each pad of bank A or B; null for an empty pad. */
export function getBankRegions(project, bankIndex = 0) {
  return project.pads
    .slice(bankIndex * 8, bankIndex * 8 + 8)
    .map((pad) => (pad.sourceId === null ? null : [pad.startSample, pad.endSample]));
}
