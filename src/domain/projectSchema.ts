import * as yup from 'yup';

import { CLICK_VOICES, type StepLevel } from './clickPattern';
import {
  BPM_RANGE,
  ENVELOPE_RANGE_MS,
  EQ_RANGE_DB,
  GAIN_RANGE_DB,
  PAD_COUNT,
  PALETTE_SIZE,
  PITCH_RANGE_SEMITONES,
  type Range,
  TRACK_COUNT,
  UNIT_RANGE,
} from './limits';
import { getStepTicks, QUANTIZE_MODES, SUBDIVISIONS, TIME_SIGNATURES } from './musicalTime';
import {
  CHOP_MODES,
  findPadSource,
  PAD_MODES,
  RECORD_LENGTHS_BARS,
  type PatternHit,
  type Project,
  type RecordLengthBars,
} from './project';
import { projectNameSchema } from './projectName';
import { RECORD_SOURCES } from './take';

const SESSION_SAMPLE_RATES = [44_100, 48_000];
/** FIT TEMPO scales a layer's tempo, which can take it outside the range of the dial. */
const LAYER_BPM_RANGE: Range = { min: 0.01, max: 100_000 };
const FRAME_RANGE: Range = { min: 0, max: 2 ** 31 };
/** More than ten years of playback at the highest tempo. */
const TICK_RANGE: Range = { min: -(2 ** 41), max: 2 ** 41 };
/** The range of `Date`. */
const TIMESTAMP_RANGE_MS: Range = { min: 0, max: 8.64e15 };

function createNumberSchema({ min, max }: Range): yup.NumberSchema<number> {
  return yup.number().min(min).max(max).required();
}

function createIndexSchema(count: number): yup.NumberSchema<number> {
  return createNumberSchema({ min: 0, max: count - 1 }).integer();
}

function createEnumSchema<Value extends string>(values: readonly Value[]): yup.Schema<Value> {
  return yup.string().oneOf(values).required();
}

/** IDs become file and directory names. */
export const idSchema = yup
  .string()
  .matches(/^[\w-]{1,64}$/, '${path} must be 1 to 64 letters, digits, hyphens or underscores')
  .required();

export const bpmSchema = createNumberSchema(BPM_RANGE);
export const colorIndexSchema = createIndexSchema(PALETTE_SIZE);
export const timestampSchema = createNumberSchema(TIMESTAMP_RANGE_MS);

const flagSchema = yup.boolean().required();
const gainSchema = createNumberSchema(GAIN_RANGE_DB);
const frameSchema = createNumberSchema(FRAME_RANGE);
const tickSchema = createNumberSchema(TICK_RANGE);
const tickLengthSchema = tickSchema.positive();

const audioFileSchema = yup.object({
  id: idSchema,
  sampleRate: yup.number().oneOf(SESSION_SAMPLE_RATES).required(),
  channelCount: createNumberSchema({ min: 1, max: 2 }).integer(),
  frameCount: frameSchema.integer(),
});

const loopSchema = yup.object({
  layers: yup
    .array(yup.object({ audioFile: audioFileSchema, bpm: createNumberSchema(LAYER_BPM_RANGE) }))
    .min(1)
    .required(),
  bpm: bpmSchema,
  startTick: tickSchema,
  lengthTicks: tickLengthSchema,
  trimStartSample: frameSchema,
  trimEndSample: frameSchema,
  anchorTick: tickSchema,
  periodTicks: tickLengthSchema,
});

const trackSchema = yup.object({
  loop: loopSchema.nullable().default(undefined).defined(),
  gainDb: gainSchema,
  isMuted: flagSchema,
});

const sourceSchema = yup.object({
  id: idSchema,
  audioFile: audioFileSchema,
  origin: createEnumSchema(['mic', 'file', 'loop'] as const),
  originalName: yup.string().nullable().defined(),
  chopMode: createEnumSchema(CHOP_MODES),
  markers: yup.array(frameSchema).required(),
  gridDivisions: createNumberSchema({ min: 2, max: 16 }).integer(),
  sensitivity: createNumberSchema(UNIT_RANGE),
});

const padSchema = yup.object({
  sourceId: idSchema.nullable(),
  startSample: frameSchema,
  endSample: frameSchema,
  colorIndex: colorIndexSchema,
  settings: yup.object({
    eqLowDb: createNumberSchema(EQ_RANGE_DB),
    eqMidDb: createNumberSchema(EQ_RANGE_DB),
    eqHighDb: createNumberSchema(EQ_RANGE_DB),
    pitchSemitones: createNumberSchema(PITCH_RANGE_SEMITONES),
    attackMs: createNumberSchema(ENVELOPE_RANGE_MS),
    decayMs: createNumberSchema(ENVELOPE_RANGE_MS),
    sustain: createNumberSchema(UNIT_RANGE),
    releaseMs: createNumberSchema(ENVELOPE_RANGE_MS),
    gainDb: gainSchema,
    mode: createEnumSchema(PAD_MODES),
    isReversed: flagSchema,
    isChoked: flagSchema,
  }),
});

const PAD_INDEX_RANGE: Range = { min: 0, max: PAD_COUNT - 1 };
const HIT_TICK_RANGE: Range = { min: 0, max: TICK_RANGE.max };

const patternHitSchema = yup
  .object({
    padIndex: createNumberSchema(PAD_INDEX_RANGE).integer(),
    tick: createNumberSchema(HIT_TICK_RANGE),
    durationTicks: createNumberSchema(HIT_TICK_RANGE),
  })
  .required();

function isNumberInRange(value: unknown, { min, max }: Range): boolean {
  return typeof value === 'number' && value >= min && value <= max;
}

/** True when `patternHitSchema` would accept `hit` and leave it unchanged. */
function isValidHit(hit: Partial<Record<keyof PatternHit, unknown>> | null | undefined): boolean {
  return (
    Number.isInteger(hit?.padIndex) &&
    isNumberInRange(hit?.padIndex, PAD_INDEX_RANGE) &&
    isNumberInRange(hit?.tick, HIT_TICK_RANGE) &&
    isNumberInRange(hit?.durationTicks, HIT_TICK_RANGE) &&
    Object.keys(hit!).length === 3
  );
}

/** A pattern can have thousands of hits, at 50 µs each in yup, so yup sees them only if one is invalid. */
const patternHitsSchema = yup.lazy((hits: unknown) =>
  Array.isArray(hits) && hits.every(isValidHit)
    ? yup.mixed<PatternHit[]>().required()
    : yup.array(patternHitSchema).required(),
);

const patternSchema = yup.object({
  startTick: tickSchema,
  lengthTicks: tickLengthSchema,
  hits: patternHitsSchema,
});

const stepsSchema = yup.array(yup.number<StepLevel>().oneOf([0, 1, 2]).required()).required();

const projectSchema = yup.object({
  id: idSchema,
  name: projectNameSchema,
  createdAt: timestampSchema,
  colorIndex: colorIndexSchema,
  bpm: bpmSchema,
  timeSignature: createEnumSchema(TIME_SIGNATURES),
  subdivision: createEnumSchema(SUBDIVISIONS),
  originTick: tickSchema,
  clickPattern: yup.object({ kick: stepsSchema, snare: stepsSchema, hat: stepsSchema }),
  isClickEnabled: flagSchema,
  clickToMaster: flagSchema,
  quantize: createEnumSchema(QUANTIZE_MODES),
  recordLengthBars: yup
    .number<NonNullable<RecordLengthBars>>()
    .nullable()
    .oneOf(RECORD_LENGTHS_BARS)
    .defined(),
  recordSource: createEnumSchema(RECORD_SOURCES),
  tracks: yup.array(trackSchema).length(TRACK_COUNT).required(),
  baseTrackIndex: createIndexSchema(TRACK_COUNT).nullable(),
  sources: yup.array(sourceSchema).max(PAD_COUNT).required(),
  pads: yup.array(padSchema).length(PAD_COUNT).required(),
  pattern: patternSchema.nullable().default(undefined).defined(),
  isPatternEnabled: flagSchema,
  masterGainDb: gainSchema,
  loopsGainDb: gainSchema,
  samplerGainDb: gainSchema,
  clickGainDb: gainSchema,
});

function assertRule(isSatisfied: boolean, message: string): asserts isSatisfied {
  if (!isSatisfied) throw new yup.ValidationError(message);
}

function assertRegion(path: string, start: number, end: number, frameCount: number): void {
  assertRule(
    start < end && end <= frameCount,
    `${path} must satisfy start (${start}) < end (${end}) <= frameCount (${frameCount})`,
  );
}

/** The rules that relate fields to one another. */
function assertConsistency(project: Project): void {
  const stepCount = getStepTicks(project.timeSignature, project.subdivision).length;
  for (const voice of CLICK_VOICES) {
    const { length } = project.clickPattern[voice];
    assertRule(length === stepCount, `clickPattern.${voice} has ${length} steps, not ${stepCount}`);
  }
  project.tracks.forEach(({ loop }, index) => {
    if (!loop) return;
    const { frameCount } = loop.layers[0].audioFile;
    assertRegion(`tracks[${index}].loop`, loop.trimStartSample, loop.trimEndSample, frameCount);
  });
  project.pads.forEach((pad, index) => {
    if (pad.sourceId === null) return;
    const source = findPadSource(project, index);
    assertRule(source !== undefined, `pads[${index}].sourceId (${pad.sourceId}) names no source`);
    assertRegion(`pads[${index}]`, pad.startSample, pad.endSample, source.audioFile.frameCount);
  });
}

/** Validates a project from the database or a backup. Throws a `ValidationError` that names the field. */
export function parseProject(value: unknown): Project {
  const project = projectSchema.required().validateSync(value, { stripUnknown: true });
  assertConsistency(project);
  return project;
}
