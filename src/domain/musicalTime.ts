export const TICKS_PER_QUARTER = 1440;

export const TIME_SIGNATURES = ['3/4', '4/4', '5/4', '6/8', '7/8', '9/8', '12/8'] as const;
export type TimeSignature = (typeof TIME_SIGNATURES)[number];

export const SUBDIVISIONS = ['quarter', 'eighth', 'sixteenth', 'triplet', 'swing'] as const;
export type Subdivision = (typeof SUBDIVISIONS)[number];

export const QUANTIZE_MODES = ['bar', 'beat', 'free'] as const;
export type QuantizeMode = (typeof QUANTIZE_MODES)[number];

export type Meter = {
  beatsPerBar: number;
  /** The signature's denominator. */
  beatUnit: number;
  ticksPerBeat: number;
  ticksPerBar: number;
};

const STEPS_PER_QUARTER: Record<Subdivision, number> = {
  quarter: 1,
  eighth: 2,
  sixteenth: 4,
  triplet: 3,
  swing: 2,
};

/** 2/3 of the triplet offset, which is 1/6 of a quarter note. */
const SWING_DELAY_TICKS = TICKS_PER_QUARTER / 9;

export function getMeter(timeSignature: TimeSignature): Meter {
  const [beatsPerBar, beatUnit] = timeSignature.split('/').map(Number);
  const ticksPerBeat = (TICKS_PER_QUARTER * 4) / beatUnit;
  return { beatsPerBar, beatUnit, ticksPerBeat, ticksPerBar: beatsPerBar * ticksPerBeat };
}

/** The tick of each step within one bar. The barline cuts a partial last step. */
export function getStepTicks(timeSignature: TimeSignature, subdivision: Subdivision): number[] {
  const ticksPerStep = TICKS_PER_QUARTER / STEPS_PER_QUARTER[subdivision];
  const stepCount = Math.ceil(getMeter(timeSignature).ticksPerBar / ticksPerStep);
  return Array.from({ length: stepCount }, (_, stepIndex) => {
    const isSwung = subdivision === 'swing' && stepIndex % 2 === 1;
    return stepIndex * ticksPerStep + (isSwung ? SWING_DELAY_TICKS : 0);
  });
}

/** The grid on which takes start and end; 0 for free recording. */
export function getQuantizeTicks(timeSignature: TimeSignature, quantize: QuantizeMode): number {
  const { ticksPerBar, ticksPerBeat } = getMeter(timeSignature);
  return { bar: ticksPerBar, beat: ticksPerBeat, free: 0 }[quantize];
}

/** `bpm` counts quarter notes in every signature. */
export function convertTicksToSeconds(ticks: number, bpm: number): number {
  'worklet';
  return (ticks * 60) / (bpm * TICKS_PER_QUARTER);
}

export function convertSecondsToTicks(seconds: number, bpm: number): number {
  'worklet';
  return (seconds * bpm * TICKS_PER_QUARTER) / 60;
}

/** The last barline at or before `tick`, on the grid that has a barline at `originTick`. */
export function getBarStartTick(tick: number, originTick: number, ticksPerBar: number): number {
  'worklet';
  return originTick + Math.floor((tick - originTick) / ticksPerBar) * ticksPerBar;
}
