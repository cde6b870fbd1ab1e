import { useCallback, useMemo } from 'react';

import { SnapshotIndex } from '../../../modules/audio-engine/src';
import { convertTakeSampleToSeconds, getLoopAudioId } from '../../domain/loop';
import type { Loop } from '../../domain/project';
import { useAudioStatus, useSession } from '../../session/react/hooks';
import { useLatestJob } from '../waveform/useLatestJob';

/** Three blocks are read, so that a drag needs a new job only once per block. */
const BLOCK_SAMPLES = 256;
const MAX_JOB_FRAMES = 8192;

/** The audio's values at the `2 * radius + 1` take samples around `centerSample`; 0 until read. */
export function useNearbySamples(loop: Loop, centerSample: number, radius: number): number[] {
  const { engine } = useSession();
  const audioId = getLoopAudioId(loop);
  const isReady = useAudioStatus(audioId) === 'ready';
  const firstSample = (Math.floor(centerSample / BLOCK_SAMPLES) - 1) * BLOCK_SAMPLES;
  const secondsPerSample = convertTakeSampleToSeconds(loop, 1);

  const request = useMemo(() => {
    if (!isReady) return null;
    // The audio that plays may be stretched, or have another rate than the take's file.
    const framesPerSample = secondsPerSample * engine.readSnapshot()[SnapshotIndex.sampleRate];
    const frameCount = Math.min(MAX_JOB_FRAMES, Math.ceil(3 * BLOCK_SAMPLES * framesPerSample));
    const parameters = { audioId, startSeconds: firstSample * secondsPerSample, frameCount };
    return { parameters, firstSample, framesPerSample };
  }, [engine, audioId, isReady, firstSample, secondsPerSample]);
  const readSamples = useCallback(
    ({ parameters }: NonNullable<typeof request>) => engine.getSamples(parameters),
    [engine],
  );
  const outcome = useLatestJob(request, readSamples);

  return Array.from({ length: 2 * radius + 1 }, (_, index) => {
    if (!outcome) return 0;
    const offset = centerSample - radius + index - outcome.request.firstSample;
    return outcome.result.samples[Math.round(offset * outcome.request.framesPerSample)] ?? 0;
  });
}
