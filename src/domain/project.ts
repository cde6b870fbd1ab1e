import type { AudioFile } from './audioFile';
import { createClickPattern, type ClickPattern } from './clickPattern';
import { PAD_COUNT, PALETTE_SIZE, TRACK_COUNT } from './limits';
import type { QuantizeMode, Subdivision, TimeSignature } from './musicalTime';
import type { RecordSource } from './take';

/** A take or an overdub. All layers of a loop start at the same musical position. */
export type LoopLayer = Readonly<{ audioFile: AudioFile; bpm: number }>;

export type Loop = Readonly<{
  /** The take, then its overdubs. The take's audio file ID identifies the loop. */
  layers: readonly LoopLayer[];
  /** The tempo to which the layers are stretched. "Keep audio" leaves it unlike the project's. */
  bpm: number;
  /** The timeline tick of the take's first frame. */
  startTick: number;
  /** The exact length of the take as recorded, which RESET restores. */
  lengthTicks: number;
  /** The brackets, in frames of the take's own file, so no tempo or rate change rounds them. */
  trimStartSample: number;
  trimEndSample: number;
  /** A timeline tick at which `trimStartSample` plays. */
  anchorTick: number;
  /** The exact period, which the brackets approximate to a frame. */
  periodTicks: number;
}>;

export type LoopTrack = Readonly<{ loop: Loop | null; gainDb: number; isMuted: boolean }>;

export const CHOP_MODES = ['grid', 'auto', 'tap'] as const;
export type ChopMode = (typeof CHOP_MODES)[number];

/** Sample positions are frames of `audioFile`. */
export type SampleSource = Readonly<{
  id: string;
  audioFile: AudioFile;
  origin: 'mic' | 'file' | 'loop';
  originalName: string | null;
  chopMode: ChopMode;
  markers: readonly number[];
  gridDivisions: number;
  sensitivity: number;
}>;

export const PAD_MODES = ['oneShot', 'gate', 'loop'] as const;
export type PadMode = (typeof PAD_MODES)[number];

export type PadSettings = Readonly<{
  eqLowDb: number;
  eqMidDb: number;
  eqHighDb: number;
  pitchSemitones: number;
  attackMs: number;
  decayMs: number;
  /** Linear, 0 to 1. */
  sustain: number;
  releaseMs: number;
  gainDb: number;
  mode: PadMode;
  isReversed: boolean;
  isChoked: boolean;
}>;

export type Pad = Readonly<{
  sourceId: string | null;
  startSample: number;
  endSample: number;
  colorIndex: number;
  settings: PadSettings;
}>;

/** `tick` is relative to the pattern's start. `durationTicks` ends gate and loop voices. */
export type PatternHit = Readonly<{ padIndex: number; tick: number; durationTicks: number }>;

export type PadPattern = Readonly<{
  startTick: number;
  lengthTicks: number;
  /** Sorted by tick. */
  hits: readonly PatternHit[];
}>;

export const RECORD_LENGTHS_BARS = [null, 1, 2, 4, 8, 16] as const;
/** Null leaves the length open. */
export type RecordLengthBars = (typeof RECORD_LENGTHS_BARS)[number];

export type Project = Readonly<{
  id: string;
  name: string;
  /** Milliseconds since the Unix epoch. */
  createdAt: number;
  colorIndex: number;

  bpm: number;
  timeSignature: TimeSignature;
  subdivision: Subdivision;
  /** The timeline tick of 1:1: the barline before the start of the first loop. */
  originTick: number;

  clickPattern: ClickPattern;
  isClickEnabled: boolean;
  clickToMaster: boolean;

  quantize: QuantizeMode;
  recordLengthBars: RecordLengthBars;
  recordSource: RecordSource;
  tracks: readonly LoopTrack[];
  /** The track whose loop sets the base cycle; null without loops. */
  baseTrackIndex: number | null;

  /** Only sources that a pad uses. */
  sources: readonly SampleSource[];
  /** Bank A, then bank B. */
  pads: readonly Pad[];
  pattern: PadPattern | null;
  isPatternEnabled: boolean;

  masterGainDb: number;
  loopsGainDb: number;
  samplerGainDb: number;
  clickGainDb: number;
}>;

export type ProjectEdit = (project: Project) => Project;
export type ProjectIdentity = Pick<Project, 'id' | 'name' | 'createdAt' | 'colorIndex'>;

export const DEFAULT_BPM = 120;
export const DEFAULT_CLICK_GAIN_DB = -6;

export const DEFAULT_PAD_SETTINGS: PadSettings = {
  eqLowDb: 0,
  eqMidDb: 0,
  eqHighDb: 0,
  pitchSemitones: 0,
  attackMs: 0,
  decayMs: 200,
  sustain: 1,
  releaseMs: 5,
  gainDb: 0,
  mode: 'oneShot',
  isReversed: false,
  isChoked: false,
};

export function createEmptyPad(padIndex: number): Pad {
  return {
    sourceId: null,
    startSample: 0,
    endSample: 0,
    colorIndex: padIndex % PALETTE_SIZE,
    settings: DEFAULT_PAD_SETTINGS,
  };
}

export function createProject(identity: ProjectIdentity): Project {
  const grid = { timeSignature: '4/4', subdivision: 'eighth' } as const;
  return {
    ...identity,
    ...grid,
    bpm: DEFAULT_BPM,
    originTick: 0,
    clickPattern: createClickPattern(grid),
    isClickEnabled: true,
    clickToMaster: true,
    quantize: 'bar',
    recordLengthBars: null,
    recordSource: 'mic',
    tracks: Array.from({ length: TRACK_COUNT }, () => ({ loop: null, gainDb: 0, isMuted: false })),
    baseTrackIndex: null,
    sources: [],
    pads: Array.from({ length: PAD_COUNT }, (_, padIndex) => createEmptyPad(padIndex)),
    pattern: null,
    isPatternEnabled: true,
    masterGainDb: 0,
    loopsGainDb: 0,
    samplerGainDb: 0,
    clickGainDb: DEFAULT_CLICK_GAIN_DB,
  };
}

export function getAudioFiles(project: Project): AudioFile[] {
  const layers = project.tracks.flatMap((track) => track.loop?.layers ?? []);
  return [...layers, ...project.sources].map((owner) => owner.audioFile);
}

export function findPadSource(project: Project, padIndex: number): SampleSource | undefined {
  return project.sources.find((source) => source.id === project.pads[padIndex].sourceId);
}

/** Each audio file of `projects` once. */
export function getUniqueAudioFiles(projects: readonly Project[]): AudioFile[] {
  return [...new Map(projects.flatMap(getAudioFiles).map((file) => [file.id, file])).values()];
}
