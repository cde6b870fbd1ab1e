import { clampToRange } from '../../../domain/limits';
import { getSampleDisplayGain } from '../../waveform/displayGain';
import { convertXToSample, type Viewport } from '../../waveform/viewport';

/** The absolute peaks of equal parts of the samples from `startSample` to `endSample`. */
export type PeakSpan = { startSample: number; endSample: number; peaks: readonly number[] };

function getPeakBetween(span: PeakSpan, startSample: number, endSample: number): number {
  const peaksPerSample = span.peaks.length / (span.endSample - span.startSample);
  const startIndex = Math.round((startSample - span.startSample) * peaksPerSample);
  const endIndex = Math.round((endSample - span.startSample) * peaksPerSample);
  const firstIndex = clampToRange(startIndex, { min: 0, max: span.peaks.length - 1 });
  return Math.max(0, ...span.peaks.slice(firstIndex, Math.max(firstIndex + 1, endIndex)));
}

/**
 * The height of each bar, from 0 to 1. `detail` is used where it covers the viewport, which it
 * does only in part while a gesture runs ahead of it.
 */
export function getBarLevels(
  viewport: Viewport,
  barCount: number,
  overview: PeakSpan,
  detail: PeakSpan | null,
): number[] {
  const gain = getSampleDisplayGain(overview.peaks);
  return Array.from({ length: barCount }, (_, barIndex) => {
    const startSample = convertXToSample(viewport, barIndex, barCount);
    const endSample = convertXToSample(viewport, barIndex + 1, barCount);
    const centerSample = (startSample + endSample) / 2;
    const hasDetail =
      detail && centerSample >= detail.startSample && centerSample < detail.endSample;
    return Math.min(
      1,
      gain * getPeakBetween(hasDetail ? detail : overview, startSample, endSample),
    );
  });
}
