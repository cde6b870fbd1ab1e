import { appSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

import type { ClickPattern } from '../domain/clickPattern';
import type {
  Loop,
  LoopTrack,
  Pad,
  PadPattern,
  PadSettings,
  Project,
  SampleSource,
} from '../domain/project';
import type { DeviceSettings } from '../domain/settings';
import { defineTable } from './table';

/** Any change to a table needs a higher version, a migration and a new fixture in test/fixtures. */
export const SCHEMA_VERSION = 1;

export const migrations = schemaMigrations({ migrations: [] });

type ChildFields = { projectId: string };
type Nullable<Fields> = { [Key in keyof Fields]: Fields[Key] | null };

type ProjectFields = Omit<
  Project,
  'id' | 'clickPattern' | 'tracks' | 'sources' | 'pads' | 'pattern'
> & { updatedAt: number; thumbnail: string; isListed: boolean };

export const projectsTable = defineTable<ProjectFields>('projects', {
  name: 'string',
  createdAt: 'number',
  updatedAt: 'number',
  colorIndex: 'number',
  thumbnail: 'string',
  isListed: 'boolean',
  bpm: 'number',
  timeSignature: 'string',
  subdivision: 'string',
  originTick: 'number',
  isClickEnabled: 'boolean',
  clickToMaster: 'boolean',
  quantize: 'string',
  recordLengthBars: 'number?',
  recordSource: 'string',
  baseTrackIndex: 'number?',
  isPatternEnabled: 'boolean',
  masterGainDb: 'number',
  loopsGainDb: 'number',
  samplerGainDb: 'number',
  clickGainDb: 'number',
});

export type LoopFields = Omit<Loop, 'layers'> & {
  /** The take. */
  audioFileId: string;
  takeBpm: number;
  overdubs: { audioFileId: string; bpm: number }[];
  lengthBars: number;
};

export type LoopTrackFields = Omit<LoopTrack, 'loop'> &
  Partial<Nullable<LoopFields>> & { trackIndex: number; state: 'empty' | 'playing' | 'muted' };

export const loopTracksTable = defineTable<ChildFields & LoopTrackFields>('loop_tracks', {
  projectId: 'string',
  trackIndex: 'number',
  state: 'string',
  gainDb: 'number',
  isMuted: 'boolean',
  audioFileId: 'string?',
  takeBpm: 'number?',
  overdubs: 'json?',
  bpm: 'number?',
  startTick: 'number?',
  lengthTicks: 'number?',
  lengthBars: 'number?',
  trimStartSample: 'number?',
  trimEndSample: 'number?',
  anchorTick: 'number?',
  periodTicks: 'number?',
});

export const clickPatternsTable = defineTable<ChildFields & ClickPattern & { steps: number }>(
  'click_patterns',
  { projectId: 'string', steps: 'number', kick: 'json', snare: 'json', hat: 'json' },
);

export type SampleSourceFields = Omit<SampleSource, 'id' | 'audioFile'> & {
  sourceIndex: number;
  sourceId: string;
  audioFileId: string;
};

export const sampleSourcesTable = defineTable<ChildFields & SampleSourceFields>('sample_sources', {
  projectId: 'string',
  sourceIndex: 'number',
  sourceId: 'string',
  audioFileId: 'string',
  origin: 'string',
  originalName: 'string?',
  chopMode: 'string',
  markers: 'json',
  gridDivisions: 'number',
  sensitivity: 'number',
});

export type PadFields = Omit<Pad, 'settings'> & PadSettings & { bank: 'A' | 'B'; slot: number };

export const padsTable = defineTable<ChildFields & PadFields>('pads', {
  projectId: 'string',
  bank: 'string',
  slot: 'number',
  sourceId: 'string?',
  startSample: 'number',
  endSample: 'number',
  colorIndex: 'number',
  eqLowDb: 'number',
  eqMidDb: 'number',
  eqHighDb: 'number',
  pitchSemitones: 'number',
  attackMs: 'number',
  decayMs: 'number',
  sustain: 'number',
  releaseMs: 'number',
  gainDb: 'number',
  mode: 'string',
  isReversed: 'boolean',
  isChoked: 'boolean',
});

export const padPatternsTable = defineTable<ChildFields & PadPattern>('pad_patterns', {
  projectId: 'string',
  startTick: 'number',
  lengthTicks: 'number',
  hits: 'json',
});

export type AudioFileFields = {
  /** Unique only within the project; a copy of a project keeps these IDs. */
  audioFileId: string;
  path: string;
  sampleRate: number;
  channels: number;
  frames: number;
  durationSec: number;
};

export const audioFilesTable = defineTable<ChildFields & AudioFileFields>('audio_files', {
  projectId: 'string',
  audioFileId: 'string',
  path: 'string',
  sampleRate: 'number',
  channels: 'number',
  frames: 'number',
  durationSec: 'number',
});

export const deviceSettingsTable = defineTable<DeviceSettings>('device_settings', {
  inputDeviceName: 'string?',
  inputChannels: 'string',
  monitoring: 'boolean',
  midiClockOut: 'boolean',
  usbAudioOut: 'boolean',
  roundTripSecondsByRoute: 'json',
  headphoneNoticeShown: 'boolean',
  tutorialDone: 'boolean',
  lastProjectId: 'string?',
});

const projectTables = [
  projectsTable,
  loopTracksTable,
  clickPatternsTable,
  sampleSourcesTable,
  padsTable,
  padPatternsTable,
  audioFilesTable,
];

/** The tables that hold the rows of a project. */
export const PROJECT_TABLE_NAMES = projectTables.map((table) => table.schema.name);

export const schema = appSchema({
  version: SCHEMA_VERSION,
  tables: [...projectTables, deviceSettingsTable].map((table) => table.schema),
});
