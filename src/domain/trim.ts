import { clampToRange, MIN_REGION_SAMPLES, type Range } from './limits';
import {
  convertTakeSampleToSeconds,
  convertTakeSampleToTicks,
  convertTicksToTakeSample,
  createUntrimmedLoop,
  moveOriginToFirstPhrase,
  updateTrack,
} from './loop';
import { getBarStartTick, getMeter } from './musicalTime';
import type { Loop, Project } from './project';

export const SNAP_MODES = ['off', 'beat', 'bar'] as const;
export type SnapMode = (typeof SNAP_MODES)[number];

export type Timeline = Pick<Project, 'timeSignature' | 'originTick'>;

export type BracketName = 'start' | 'end';

/** The brackets, in frames of the take's file. */
export type Trim = Readonly<Record<BracketName, number>>;

/** Line n is at take sample `firstSample + n * intervalSamples`; line 0 is on a barline. */
export type SampleGrid = { firstSample: number; intervalSamples: number };

/** The take sample that plays at `tick`, which is measured at the loop's own tempo. */
export type LoopPosition = { tick: number; sample: number };

/** Absorbs floating-point error in comparisons of sample positions. */
const SAMPLE_EPSILON = 1e-4;

export function getTrim(loop: Loop): Trim {
  return { start: loop.trimStartSample, end: loop.trimEndSample };
}

/** Where the samples from `trim.start` to `trim.end` are in the mix that plays. */
export function getLoopRegion(
  loop: Loop,
  trim: Trim,
): { startSeconds: number; endSeconds: number } {
  return {
    startSeconds: convertTakeSampleToSeconds(loop, trim.start),
    endSeconds: convertTakeSampleToSeconds(loop, trim.end),
  };
}

/** The beats or bars that passed while the take was recorded, from the barline before its start. */
export function getSampleGrid(project: Timeline, loop: Loop, unit: 'beat' | 'bar'): SampleGrid {
  const { ticksPerBar, ticksPerBeat } = getMeter(project.timeSignature);
  const barlineTick = getBarStartTick(loop.startTick, project.originTick, ticksPerBar);
  return {
    firstSample: convertTicksToTakeSample(loop, barlineTick - loop.startTick),
    intervalSamples: convertTicksToTakeSample(loop, unit === 'bar' ? ticksPerBar : ticksPerBeat),
  };
}

/** The positions that keep 0 <= start, end <= frames and the minimum region. */
function getBracketRange(loop: Loop, trim: Trim, bracket: BracketName): Range {
  return bracket === 'start'
    ? { min: 0, max: trim.end - MIN_REGION_SAMPLES }
    : { min: trim.start + MIN_REGION_SAMPLES, max: loop.layers[0].audioFile.frameCount };
}

/**
 * Moves `bracket` to the valid position nearest to `sample`, on `grid` unless that is null. The
 * bracket stays when no line of `grid` is valid.
 */
export function moveBracket(
  loop: Loop,
  trim: Trim,
  bracket: BracketName,
  sample: number,
  grid: SampleGrid | null,
): Trim {
  const range = getBracketRange(loop, trim, bracket);
  if (!grid) return { ...trim, [bracket]: clampToRange(Math.round(sample), range) };

  // A take's length and its grid are rounded separately, so its last line may be one sample outside.
  const getLineIndex = (value: number): number => (value - grid.firstSample) / grid.intervalSamples;
  const min = Math.ceil(getLineIndex(range.min - 1));
  const max = Math.floor(getLineIndex(range.max + 1));
  if (min > max) return trim;
  const lineIndex = clampToRange(Math.round(getLineIndex(sample)), { min, max });
  return moveBracket(
    loop,
    trim,
    bracket,
    grid.firstSample + lineIndex * grid.intervalSamples,
    null,
  );
}

/** Moves `bracket` by one sample, or to the adjacent line of `grid`. */
export function nudgeBracket(
  loop: Loop,
  trim: Trim,
  bracket: BracketName,
  direction: 1 | -1,
  grid: SampleGrid | null,
): Trim {
  const distance = grid ? grid.intervalSamples / 2 + 1 : 1;
  const nudged = moveBracket(loop, trim, bracket, trim[bracket] + direction * distance, grid);
  return Math.sign(nudged[bracket] - trim[bracket]) === direction ? nudged : trim;
}

/** The region's length: exactly a whole number of beats when it is less than a sample from one. */
export function getTrimTicks(project: Timeline, loop: Loop, trim: Trim): number {
  const { ticksPerBeat } = getMeter(project.timeSignature);
  const ticks = convertTakeSampleToTicks(loop, trim.end - trim.start);
  const beatTicks = Math.round(ticks / ticksPerBeat) * ticksPerBeat;
  const errorSamples = Math.abs(convertTicksToTakeSample(loop, ticks - beatTicks));
  return errorSamples < 1 - SAMPLE_EPSILON ? beatTicks : ticks;
}

export function isWholeBeats(project: Project, ticks: number): boolean {
  return ticks % getMeter(project.timeSignature).ticksPerBeat === 0;
}

/** The tick at which `sample` was recorded: exactly a beat when it is the sample of one. */
function getRecordedTick(project: Project, loop: Loop, sample: number): number {
  const { ticksPerBeat } = getMeter(project.timeSignature);
  const tick = loop.startTick + convertTakeSampleToTicks(loop, sample);
  const beatCount = Math.round((tick - project.originTick) / ticksPerBeat);
  const beatTick = project.originTick + beatCount * ticksPerBeat;
  const errorSamples = Math.abs(convertTicksToTakeSample(loop, tick - beatTick));
  return errorSamples <= 0.5 + SAMPLE_EPSILON ? beatTick : tick;
}

function updateLoop(project: Project, trackIndex: number, loop: Loop): Project {
  const nextProject = updateTrack(project, trackIndex, { loop });
  return trackIndex === project.baseTrackIndex ? moveOriginToFirstPhrase(nextProject) : nextProject;
}

/** Whether `loop` has nothing to stay in phase with: no grid, no other loop and no pattern. */
function isPhaseArbitrary(project: Project, loop: Loop): boolean {
  const isOnGrid = [loop.lengthTicks, loop.periodTicks].some((ticks) =>
    isWholeBeats(project, ticks),
  );
  const hasOtherLoop = project.tracks.some((track) => track.loop && track.loop !== loop);
  return !isOnGrid && !hasOtherLoop && !project.pattern;
}

/** Moves the take along the timeline by at most half a period, so that it plays `position`. */
function shiftToPosition(loop: Loop, position: LoopPosition): Loop {
  const { trimStartSample, trimEndSample, startTick, anchorTick, periodTicks } = loop;
  // The engine restarts a region that no longer holds its position.
  const isInside = position.sample >= trimStartSample && position.sample < trimEndSample;
  const elapsedSamples = isInside ? position.sample - trimStartSample : 0;
  const offsetTicks = position.tick - convertTakeSampleToTicks(loop, elapsedSamples) - anchorTick;
  const shiftTicks = offsetTicks - Math.round(offsetTicks / periodTicks) * periodTicks;
  return { ...loop, startTick: startTick + shiftTicks, anchorTick: anchorTick + shiftTicks };
}

/**
 * The region plays where it was recorded. Only a running loop whose phase is arbitrary continues
 * from `position` instead, so that it does not jump. `position` is null while the loop is stopped.
 */
export function trimLoop(
  project: Project,
  trackIndex: number,
  trim: Trim,
  position: LoopPosition | null,
): Project {
  const { loop } = project.tracks[trackIndex];
  if (!loop || (trim.start === loop.trimStartSample && trim.end === loop.trimEndSample)) {
    return project;
  }

  const trimmed: Loop = {
    ...loop,
    trimStartSample: trim.start,
    trimEndSample: trim.end,
    anchorTick: getRecordedTick(project, loop, trim.start),
    periodTicks: getTrimTicks(project, loop, trim),
  };
  const continues =
    position && isPhaseArbitrary(project, loop) && !isWholeBeats(project, trimmed.periodTicks);
  return updateLoop(project, trackIndex, continues ? shiftToPosition(trimmed, position) : trimmed);
}

export function isLoopTrimmed(loop: Loop): boolean {
  const { trimStartSample, periodTicks, lengthTicks, anchorTick, startTick } = loop;
  return trimStartSample !== 0 || periodTicks !== lengthTicks || anchorTick !== startTick;
}

/** Restores the brackets, period and phase with which the take was recorded. */
export function resetTrim(project: Project, trackIndex: number): Project {
  const { loop } = project.tracks[trackIndex];
  if (!loop || !isLoopTrimmed(loop)) return project;
  return updateLoop(project, trackIndex, createUntrimmedLoop(loop));
}
