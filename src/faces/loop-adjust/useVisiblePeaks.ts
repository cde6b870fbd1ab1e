import { useMemo } from 'react';

import { getLoopAudioId } from '../../domain/loop';
import type { Loop } from '../../domain/project';
import { getLoopRegion } from '../../domain/trim';
import { getLoopDisplayGain } from '../waveform/displayGain';
import { usePeaks, type RegionPeaks } from '../waveform/usePeaks';
import type { Viewport } from '../waveform/viewport';

function findPeak(region: RegionPeaks | null, seconds: number): number | undefined {
  if (!region) return undefined;
  const fraction = (seconds - region.startSeconds) / (region.endSeconds - region.startSeconds);
  return region.peaks[Math.floor(fraction * region.peaks.length)];
}

/**
 * One peak per bar of the display, scaled so that the loop's loudest is 1. While the peaks of a new
 * viewport are computed, those of the previous one and of the whole take stand in.
 */
export function useVisiblePeaks(loop: Loop, viewport: Viewport, barCount: number): number[] {
  const audioId = getLoopAudioId(loop);
  const { frameCount } = loop.layers[0].audioFile;
  const { startSample, sampleCount } = viewport;
  const region = getLoopRegion(loop, { start: startSample, end: startSample + sampleCount });
  const wholeRegion = getLoopRegion(loop, { start: 0, end: frameCount });
  const overview = usePeaks({ audioId, ...wholeRegion }, barCount);
  const zoomed = usePeaks(sampleCount < frameCount ? { audioId, ...region } : null, barCount);

  const { startSeconds, endSeconds } = region;
  const detail = sampleCount < frameCount && zoomed?.audioId === audioId ? zoomed : null;
  return useMemo(() => {
    const gain = getLoopDisplayGain(overview?.peaks ?? []);
    return Array.from({ length: barCount }, (_, index) => {
      const seconds = startSeconds + ((index + 0.5) / barCount) * (endSeconds - startSeconds);
      return gain * (findPeak(detail, seconds) ?? findPeak(overview, seconds) ?? 0);
    });
  }, [overview, detail, startSeconds, endSeconds, barCount]);
}
