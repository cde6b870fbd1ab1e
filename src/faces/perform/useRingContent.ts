import { useEffect } from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';

import { SnapshotIndex, TAKE_PEAK_COUNT } from '../../../modules/audio-engine/src';
import { clampToUnit } from '../../domain/limits';
import { getLoopAudioId } from '../../domain/loop';
import { convertTicksToSeconds, type Meter } from '../../domain/musicalTime';
import type { Loop } from '../../domain/project';
import { getLoopRegion, getTrim } from '../../domain/trim';
import { useLiveState } from '../../session/react/LiveStateProvider';
import { useLoopProgress } from '../waveform/useLoopProgress';
import { usePeaks } from '../waveform/usePeaks';
import type { PadState } from './padAppearance';
import { getTakeSpanTicks, type TakeTiming } from './takeProgress';

export const RING_BAR_COUNT = 96;

export type RingContent = {
  /** Absolute peaks clockwise from the top; fewer than `RING_BAR_COUNT` while the take grows. */
  peaks: DerivedValue<number[]>;
  /** From 0 to 1; -1 while nothing runs. */
  progress: DerivedValue<number>;
};

type RingSource = {
  trackIndex: number;
  state: PadState;
  loop: Loop | null;
  meter: Meter;
  takeTiming: DerivedValue<TakeTiming | null>;
};

/** The peaks of the running take, for a ring that stands for `spanSeconds`. */
function getTakePeaks(snapshot: number[], spanSeconds: number): number[] {
  'worklet';
  const secondsPerBar = spanSeconds / RING_BAR_COUNT;
  const peaksPerBar = secondsPerBar / snapshot[SnapshotIndex.takeSecondsPerPeak];
  const barCount = Math.min(RING_BAR_COUNT, snapshot[SnapshotIndex.takeSeconds] / secondsPerBar);
  const takePeaks = snapshot.slice(
    SnapshotIndex.takePeaks,
    SnapshotIndex.takePeaks + TAKE_PEAK_COUNT,
  );
  const peaks: number[] = [];
  for (let index = 0; index < barCount; index++) {
    const startIndex = Math.floor(index * peaksPerBar);
    const endIndex = Math.max(startIndex + 1, Math.floor((index + 1) * peaksPerBar));
    peaks.push(Math.max(0, ...takePeaks.slice(startIndex, endIndex)));
  }
  return peaks;
}

/** The growing waveform of a take stays on the ring until the peaks of the finished loop arrive. */
export function useRingContent(source: RingSource): RingContent {
  const { trackIndex, state, loop, meter, takeTiming } = source;
  const { snapshot } = useLiveState();
  const peaks = useSharedValue<number[]>([]);
  const isRecording = state === 'recording';
  const isBlank = ['empty', 'locked', 'armed', 'damaged'].includes(state);

  const audioId = loop && getLoopAudioId(loop);
  const region = loop && getLoopRegion(loop, getTrim(loop));
  const loopPeaks = usePeaks(audioId && region ? { audioId, ...region } : null, RING_BAR_COUNT);
  useEffect(() => {
    if (isBlank) peaks.set([]);
    else if (loopPeaks && loopPeaks.audioId === audioId) peaks.set(loopPeaks.peaks);
  }, [peaks, isBlank, loopPeaks, audioId]);

  useAnimatedReaction(
    () => (isRecording ? takeTiming.value : null),
    (timing) => {
      if (!timing || timing.audibleTick < timing.startTick) return;
      const values = snapshot.get();
      const spanTicks = getTakeSpanTicks(timing, meter);
      peaks.set(getTakePeaks(values, convertTicksToSeconds(spanTicks, values[SnapshotIndex.bpm])));
    },
  );

  const loopProgress = useLoopProgress(trackIndex, region);
  const progress = useDerivedValue(() => {
    const timing = takeTiming.value;
    if (!isRecording || !timing) return loopProgress.value;
    const fraction = (timing.audibleTick - timing.startTick) / getTakeSpanTicks(timing, meter);
    return clampToUnit(fraction);
  });
  return { peaks, progress };
}
