import { getStraightStepTicks, type ClickGrid } from '../../domain/clickPattern';
import { getMeter, TICKS_PER_QUARTER, type Meter } from '../../domain/musicalTime';

export const MAX_STEPS_PER_LINE = 12;

export type StepColumn = {
  stepIndex: number;
  /** The step's count: "1", "&" or a dot. */
  countText: string;
  /** True in every second pulse, so that the eye can group the steps. */
  isShaded: boolean;
};

/** The felt beat: a dotted quarter note in 6/8, 9/8 and 12/8, and otherwise a quarter note. */
function getPulseTicks({ beatUnit, beatsPerBar, ticksPerBeat }: Meter): number {
  return beatUnit === 8 && beatsPerBar % 3 === 0 ? 3 * ticksPerBeat : TICKS_PER_QUARTER;
}

function getCountText(tick: number, ticksPerBeat: number): string {
  if (tick % ticksPerBeat === 0) return String(tick / ticksPerBeat + 1);
  return tick % ticksPerBeat === ticksPerBeat / 2 ? '&' : '·';
}

/** One bar as one line of steps, or as two that break at the first pulse from its middle on. */
export function getStepLines(grid: ClickGrid): StepColumn[][] {
  const meter = getMeter(grid.timeSignature);
  const pulseTicks = getPulseTicks(meter);
  const stepTicks = getStraightStepTicks(grid);
  const columns = stepTicks.map((tick, stepIndex) => ({
    stepIndex,
    countText: getCountText(tick, meter.ticksPerBeat),
    isShaded: Math.floor(tick / pulseTicks) % 2 === 1,
  }));
  if (columns.length <= MAX_STEPS_PER_LINE) return [columns];

  const breakIndex = stepTicks.findIndex(
    (tick, stepIndex) => stepIndex >= columns.length / 2 && tick % pulseTicks === 0,
  );
  return [columns.slice(0, breakIndex), columns.slice(breakIndex)];
}
