import { clampToRange } from './limits';
import { getCycleTicks, hasLoops } from './loop';
import { getBarStartTick, getMeter, getStepTicks, TICKS_PER_QUARTER } from './musicalTime';
import type { PadPattern, PatternHit, Project } from './project';

const DEFAULT_PATTERN_BAR_COUNT = 2;

/** The length of a hit until its pad is released. */
const INITIAL_DURATION_TICKS = TICKS_PER_QUARTER / 4;
const MIN_DURATION_TICKS = TICKS_PER_QUARTER / 16;

/** The nearest timeline tick on the pattern's grid, which free mode does not have. */
export function quantizeHitTick(project: Project, tick: number): number {
  const { quantize, timeSignature, subdivision, originTick } = project;
  if (quantize === 'free') return tick;

  const usesClickGrid = subdivision === 'triplet' || subdivision === 'swing';
  const stepTicks = getStepTicks(timeSignature, usesClickGrid ? subdivision : 'sixteenth');
  const { ticksPerBar } = getMeter(timeSignature);
  const barStartTick = getBarStartTick(tick, originTick, ticksPerBar);
  return [...stepTicks, ticksPerBar]
    .map((stepTick) => barStartTick + stepTick)
    .reduce((nearest, next) => (Math.abs(next - tick) < Math.abs(nearest - tick) ? next : nearest));
}

/** Which repeat of the pattern contains the timeline tick. */
export function getPassIndex(pattern: PadPattern, tick: number): number {
  return Math.floor((tick - pattern.startTick) / pattern.lengthTicks);
}

function getPatternTick(pattern: PadPattern, tick: number): number {
  const offsetTicks = tick - pattern.startTick - getPassIndex(pattern, tick) * pattern.lengthTicks;
  // A fractional length can round the offset to just outside the pattern.
  return offsetTicks > 0 && offsetTicks < pattern.lengthTicks ? offsetTicks : 0;
}

function findHit(pattern: PadPattern, padIndex: number, tick: number): PatternHit | undefined {
  const patternTick = getPatternTick(pattern, tick);
  return pattern.hits.find(
    (hit) => hit.padIndex === padIndex && Math.abs(hit.tick - patternTick) < 1,
  );
}

/** The project's pattern, or the empty one that a first hit at the timeline tick would start. */
export function getPatternForHit(project: Project, tick: number): PadPattern {
  if (project.pattern) return project.pattern;
  const { ticksPerBar } = getMeter(project.timeSignature);
  return {
    startTick: hasLoops(project)
      ? project.originTick
      : getBarStartTick(tick, project.originTick, ticksPerBar),
    lengthTicks: getCycleTicks(project, DEFAULT_PATTERN_BAR_COUNT),
    hits: [],
  };
}

/**
 * Adds a hit at a timeline tick, unless the pad already has one there. Without loops, the bar of
 * the first hit becomes 1:1, so that the pattern starts at its start after Stop.
 */
export function addPatternHit(project: Project, padIndex: number, tick: number): Project {
  const pattern = getPatternForHit(project, tick);
  if (findHit(pattern, padIndex, tick)) return project;

  const hit = {
    padIndex,
    tick: getPatternTick(pattern, tick),
    durationTicks: INITIAL_DURATION_TICKS,
  };
  const hits = pattern.hits.slice();
  hits.splice(hits.findLastIndex((other) => other.tick <= hit.tick) + 1, 0, hit);
  const originTick = project.pattern ? project.originTick : pattern.startTick;
  return { ...project, originTick, pattern: { ...pattern, hits } };
}

/** Sets how long the hit at a timeline tick holds a gate or loop pad. */
export function setHitDuration(
  project: Project,
  padIndex: number,
  tick: number,
  heldTicks: number,
): Project {
  const { pattern } = project;
  const heldHit = pattern && findHit(pattern, padIndex, tick);
  if (!pattern || !heldHit) return project;

  const range = { min: MIN_DURATION_TICKS, max: pattern.lengthTicks };
  const durationTicks = clampToRange(Math.round(heldTicks), range);
  const hits = pattern.hits.slice();
  hits[hits.indexOf(heldHit)] = { ...heldHit, durationTicks };
  return { ...project, pattern: { ...pattern, hits } };
}

export function hasPadHits(project: Project, padIndex: number): boolean {
  return project.pattern?.hits.some((hit) => hit.padIndex === padIndex) ?? false;
}

export function erasePattern(project: Project): Project {
  return project.pattern ? { ...project, pattern: null } : project;
}

/** A pattern that loses its last hit is erased, so that the next one sets its own length. */
export function erasePadHits(project: Project, padIndex: number): Project {
  const { pattern } = project;
  if (!pattern || !hasPadHits(project, padIndex)) return project;
  const hits = pattern.hits.filter((hit) => hit.padIndex !== padIndex);
  return { ...project, pattern: hits.length > 0 ? { ...pattern, hits } : null };
}
