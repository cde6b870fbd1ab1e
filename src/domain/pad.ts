import { updateAt } from './arrays';
import type { AudioFile } from './audioFile';
import {
  clampToRange,
  ENVELOPE_RANGE_MS,
  EQ_RANGE_DB,
  GAIN_RANGE_DB,
  MIN_REGION_SAMPLES,
  PADS_PER_BANK,
  PITCH_RANGE_SEMITONES,
  type Range,
  UNIT_RANGE,
} from './limits';
import {
  createEmptyPad,
  findPadSource,
  type Pad,
  type PadSettings,
  type Project,
  type SampleSource,
} from './project';

export const BANK_NAMES = ['A', 'B'] as const;

export const DEFAULT_GRID_DIVISIONS = 8;
export const DEFAULT_ONSET_SENSITIVITY = 0.5;

export const PAD_SETTING_RANGES = {
  eqLowDb: EQ_RANGE_DB,
  eqMidDb: EQ_RANGE_DB,
  eqHighDb: EQ_RANGE_DB,
  pitchSemitones: PITCH_RANGE_SEMITONES,
  gainDb: GAIN_RANGE_DB,
  attackMs: ENVELOPE_RANGE_MS,
  decayMs: ENVELOPE_RANGE_MS,
  sustain: UNIT_RANGE,
  releaseMs: ENVELOPE_RANGE_MS,
} satisfies Partial<Record<keyof PadSettings, Range>>;

export type NumericPadSetting = keyof typeof PAD_SETTING_RANGES;

/** Frames of a source's audio file. `endSample` is exclusive. */
export type SampleRegion = Readonly<{ startSample: number; endSample: number }>;
export type RegionEdge = keyof SampleRegion;

export function getBankIndex(padIndex: number): number {
  return Math.floor(padIndex / PADS_PER_BANK);
}

export function getBankPadIndexes(bankIndex: number): number[] {
  return Array.from({ length: PADS_PER_BANK }, (_, slot) => bankIndex * PADS_PER_BANK + slot);
}

/** "A1" to "B8". */
export function getPadName(padIndex: number): string {
  return `${BANK_NAMES[getBankIndex(padIndex)]}${(padIndex % PADS_PER_BANK) + 1}`;
}

export function getSourceName(source: SampleSource): string {
  return source.originalName ?? (source.origin === 'loop' ? 'Loop' : 'Recording');
}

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
    gridDivisions: DEFAULT_GRID_DIVISIONS,
    sensitivity: DEFAULT_ONSET_SENSITIVITY,
  };
}

function removeUnusedSources(project: Project): Project {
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

function updatePad(project: Project, padIndex: number, changes: Partial<Pad>): Project {
  return { ...project, pads: updateAt(project.pads, padIndex, (pad) => ({ ...pad, ...changes })) };
}

export function updateSource(
  project: Project,
  sourceId: string,
  changes: Partial<SampleSource>,
): Project {
  const sources = project.sources.map((source) =>
    source.id === sourceId ? { ...source, ...changes } : source,
  );
  return { ...project, sources };
}

/** Clamps a numeric `value` to its range. An empty pad has no settings to change. */
export function setPadSetting<Name extends keyof PadSettings>(
  project: Project,
  padIndex: number,
  name: Name,
  value: PadSettings[Name],
): Project {
  const { sourceId, settings } = project.pads[padIndex];
  const clampedValue =
    typeof value === 'number'
      ? clampToRange(value, PAD_SETTING_RANGES[name as NumericPadSetting])
      : value;
  if (sourceId === null || settings[name] === clampedValue) return project;
  return updatePad(project, padIndex, { settings: { ...settings, [name]: clampedValue } });
}

/** Keeps the region inside `frameCount`, and `MIN_REGION_SAMPLES` long if the audio allows. */
export function moveRegionEdge(
  { startSample, endSample }: SampleRegion,
  edge: RegionEdge,
  sample: number,
  frameCount: number,
): SampleRegion {
  const range =
    edge === 'startSample'
      ? { min: 0, max: Math.max(0, endSample - MIN_REGION_SAMPLES) }
      : { min: startSample + MIN_REGION_SAMPLES, max: frameCount };
  return { startSample, endSample, [edge]: clampToRange(Math.round(sample), range) };
}

export function movePadBracket(
  project: Project,
  padIndex: number,
  edge: RegionEdge,
  sample: number,
): Project {
  const source = findPadSource(project, padIndex);
  if (!source) return project;
  const pad = project.pads[padIndex];
  const region = moveRegionEdge(pad, edge, sample, source.audioFile.frameCount);
  return region[edge] === pad[edge] ? project : updatePad(project, padIndex, region);
}

/** The pad's pattern hits stay, and play the next source that is assigned to it. */
export function clearPad(project: Project, padIndex: number): Project {
  if (project.pads[padIndex].sourceId === null) return project;
  return removeUnusedSources(updatePad(project, padIndex, createEmptyPad(padIndex)));
}
