import { BYTES_PER_MEGABYTE } from './limits';
import { convertTicksToSeconds, type Meter } from './musicalTime';

const BYTES_PER_GIGABYTE = 1000 * BYTES_PER_MEGABYTE;

/** "1 slice" or "8 slices". */
export function formatCount(count: number, noun: string): string {
  'worklet';
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "4 BARS" or "6 BEATS"; null for a length that is not a whole number of beats. */
export function formatMusicalLength(ticks: number, meter: Meter): string | null {
  if (ticks % meter.ticksPerBeat !== 0) return null;
  const text =
    ticks % meter.ticksPerBar === 0
      ? formatCount(ticks / meter.ticksPerBar, 'bar')
      : formatCount(ticks / meter.ticksPerBeat, 'beat');
  return text.toUpperCase();
}

export function formatDuration(ticks: number, bpm: number, fractionDigits: number): string {
  return `${convertTicksToSeconds(ticks, bpm).toFixed(fractionDigits)} s`;
}

/** "420 000" */
export function formatSample(sample: number): string {
  return String(sample).replace(/\B(?=(\d{3})+$)/g, ' ');
}

/** "0:07" or "12:30", rounded down to whole seconds. */
export function formatClock(seconds: number): string {
  const wholeSeconds = Math.floor(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** In decimal units, as phones report storage: "0.4 MB", "37 MB", "4.3 GB". */
export function formatByteCount(byteCount: number): string {
  const megabytes = byteCount / BYTES_PER_MEGABYTE;
  if (megabytes >= 999.5) return `${(byteCount / BYTES_PER_GIGABYTE).toFixed(1)} GB`;
  return `${megabytes.toFixed(megabytes < 9.95 ? 1 : 0)} MB`;
}

/** "11.4 ms". */
export function formatLatency(seconds: number): string {
  return `${(seconds * 1000).toFixed(1)} ms`;
}

/** "48 kHz" or "44.1 kHz". */
export function formatSampleRate(sampleRate: number): string {
  return `${sampleRate / 1000} kHz`;
}

/** "120.0", without the unit. */
export function formatBpm(bpm: number): string {
  return bpm.toFixed(1);
}
