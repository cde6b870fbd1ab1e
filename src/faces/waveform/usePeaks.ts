import { useMemo } from 'react';

import { useAudioStatus, useSession } from '../../session/react/hooks';
import { useLatestJob } from './useLatestJob';

export type PeakRegion = { audioId: string; startSeconds: number; endSeconds: number };
export type RegionPeaks = PeakRegion & { peaks: number[] };

/** The last peaks that arrived, with their own region, which lags `region` while it changes. */
export function usePeaks(region: PeakRegion | null, peakCount: number): RegionPeaks | null {
  const { engine } = useSession();
  const { audioId = null, startSeconds = 0, endSeconds = 0 } = region ?? {};
  const isReady = useAudioStatus(audioId) === 'ready';
  const request = useMemo(
    () => (audioId && isReady ? { audioId, startSeconds, endSeconds, peakCount } : null),
    [audioId, isReady, startSeconds, endSeconds, peakCount],
  );
  const outcome = useLatestJob(request, engine.getPeaks);
  return useMemo(() => outcome && { ...outcome.request, ...outcome.result }, [outcome]);
}
