import { updateAt } from './arrays';
import type { AudioFile } from './audioFile';
import { createEmptyPad, type Project, type SampleSource } from './project';

export function createSampleSource(
  audioFile: AudioFile,
  origin: SampleSource['origin'],
  originalName: string | null,
): SampleSource {
  return {
    id: audioFile.id,
    audioFile,
    origin,
    originalName,
    chopMode: 'grid',
    markers: [],
    gridDivisions: 8,
    sensitivity: 0.5,
  };
}

export function removeUnusedSources(project: Project): Project {
  const sources = project.sources.filter((source) =>
    project.pads.some((pad) => pad.sourceId === source.id),
  );
  return { ...project, sources };
}

/** Puts a new source on a pad with default settings, from `startSample` to its end. */
export function assignSource(
  project: Project,
  padIndex: number,
  source: SampleSource,
  startSample: number,
): Project {
  const pads = updateAt(project.pads, padIndex, () => ({
    ...createEmptyPad(padIndex),
    sourceId: source.id,
    startSample,
    endSample: source.audioFile.frameCount,
  }));
  return removeUnusedSources({ ...project, pads, sources: [...project.sources, source] });
}
