import { formatCount } from '../../domain/formatting';
import type { Meter } from '../../domain/musicalTime';

/** `endTick` is NaN until the take's end is decided. */
export type TakeTiming = { audibleTick: number; startTick: number; endTick: number };

const MIN_OPEN_SPAN_BARS = 4;

/** The ticks that the whole ring stands for. For an open take it doubles whenever it is full. */
export function getTakeSpanTicks(timing: TakeTiming, meter: Meter): number {
  'worklet';
  if (timing.endTick > timing.startTick) return timing.endTick - timing.startTick;
  let spanTicks = MIN_OPEN_SPAN_BARS * meter.ticksPerBar;
  while (spanTicks < timing.audibleTick - timing.startTick) spanTicks *= 2;
  return spanTicks;
}

/** "IN 2 BEATS" before the take, "REC 3:3" during it and "ENDS IN 2" in its last bar. */
export function getTakeCaption(timing: TakeTiming, meter: Meter): string {
  'worklet';
  const { audibleTick, startTick, endTick } = timing;
  if (audibleTick < startTick) {
    // A count-in becomes audible one output latency after it is rendered.
    const beatCount = Math.ceil((startTick - audibleTick) / meter.ticksPerBeat);
    return `IN ${formatCount(Math.min(beatCount, meter.beatsPerBar), 'beat').toUpperCase()}`;
  }
  if (endTick - audibleTick <= meter.ticksPerBar) {
    return `ENDS IN ${Math.max(1, Math.ceil((endTick - audibleTick) / meter.ticksPerBeat))}`;
  }
  const beatIndex = Math.floor((audibleTick - startTick) / meter.ticksPerBeat);
  const bar = Math.floor(beatIndex / meter.beatsPerBar) + 1;
  return `REC ${bar}:${(beatIndex % meter.beatsPerBar) + 1}`;
}
