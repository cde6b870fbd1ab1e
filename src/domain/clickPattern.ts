import { getStepTicks, type Subdivision, type TimeSignature } from './musicalTime';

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
