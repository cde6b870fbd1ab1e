import { convertTicksToSeconds, type Meter } from './musicalTime';

export function formatCount(count: number, unit: 'BAR' | 'BEAT'): string {
  'worklet';
  return `${count} ${unit}${count === 1 ? '' : 'S'}`;
}

/** "4 BARS" or "6 BEATS"; null for a length that is not a whole number of beats. */
export function formatMusicalLength(ticks: number, meter: Meter): string | null {
  if (ticks % meter.ticksPerBar === 0) return formatCount(ticks / meter.ticksPerBar, 'BAR');
  if (ticks % meter.ticksPerBeat === 0) return formatCount(ticks / meter.ticksPerBeat, 'BEAT');
  return null;
}

export function formatDuration(ticks: number, bpm: number, fractionDigits: number): string {
  return `${convertTicksToSeconds(ticks, bpm).toFixed(fractionDigits)} s`;
}

/** "420 000" */
export function formatSample(sample: number): string {
  return String(sample).replace(/\B(?=(\d{3})+$)/g, ' ');
}
