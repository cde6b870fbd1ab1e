import { assignSource, createSampleSource } from '../../src/domain/pad';
import { createProject } from '../../src/domain/project';

export const EMPTY_PROJECT = createProject({ id: 'p', name: 'Test', createdAt: 0, colorIndex: 0 });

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
