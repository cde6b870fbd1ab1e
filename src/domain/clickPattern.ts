import { updateAt } from './arrays';
import { getStepTicks, type Subdivision, type TimeSignature } from './musicalTime';
import type { Project } from './project';

export const CLICK_VOICES = ['kick', 'snare', 'hat'] as const;
export type ClickVoice = (typeof CLICK_VOICES)[number];

/** 0 is off, 1 is on and 2 is an accent. */
export type StepLevel = 0 | 1 | 2;

/** One level per step of the bar, for each voice. */
export type ClickPattern = Readonly<Record<ClickVoice, readonly StepLevel[]>>;

export type ClickHit = { tick: number; voice: ClickVoice; isAccent: boolean };

export type ClickGrid = { timeSignature: TimeSignature; subdivision: Subdivision };

/** The hi-hat on every step with an accent on the first; no kick or snare. */
export function createClickPattern(grid: ClickGrid): ClickPattern {
  const stepTicks = getStepTicks(grid.timeSignature, grid.subdivision);
  const silentSteps = stepTicks.map((): StepLevel => 0);
  return {
    kick: silentSteps,
    snare: silentSteps,
    hat: stepTicks.map((tick) => (tick === 0 ? 2 : 1)),
  };
}

/** One bar of hits, sorted by tick. */
export function getClickHits(pattern: ClickPattern, grid: ClickGrid): ClickHit[] {
  return getStepTicks(grid.timeSignature, grid.subdivision).flatMap((tick, stepIndex) =>
    CLICK_VOICES.filter((voice) => pattern[voice][stepIndex] > 0).map((voice) => ({
      tick,
      voice,
      isAccent: pattern[voice][stepIndex] === 2,
    })),
  );
}

/** The step ticks before swing, which delays an eighth note without making it another step. */
export function getStraightStepTicks({ timeSignature, subdivision }: ClickGrid): number[] {
  return getStepTicks(timeSignature, subdivision === 'swing' ? 'eighth' : subdivision);
}

/** Off, on, accent, and off again. */
export function cycleStep(project: Project, voice: ClickVoice, stepIndex: number): Project {
  const steps = updateAt(
    project.clickPattern[voice],
    stepIndex,
    (level) => ((level + 1) % 3) as StepLevel,
  );
  return { ...project, clickPattern: { ...project.clickPattern, [voice]: steps } };
}

/** Changes the signature or the subdivision, keeping each hit that falls on the new grid. */
export function changeClickGrid(project: Project, changes: Partial<ClickGrid>): Project {
  const nextProject = { ...project, ...changes };
  const previousTicks = getStraightStepTicks(project);
  const previousIndexes = getStraightStepTicks(nextProject).map((tick) =>
    previousTicks.indexOf(tick),
  );
  const remapSteps = (voice: ClickVoice): StepLevel[] =>
    previousIndexes.map((index) => (index === -1 ? 0 : project.clickPattern[voice][index]));
  return {
    ...nextProject,
    clickPattern: { kick: remapSteps('kick'), snare: remapSteps('snare'), hat: remapSteps('hat') },
  };
}
