import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { SnapshotIndex, type LoopRegion } from '../../../modules/audio-engine/src';
import { useLiveState } from '../../session/react/LiveStateProvider';

/** The audible position within `region`, from 0 to 1; -1 while the loop or its face is inactive. */
export function useLoopProgress(
  trackIndex: number,
  region: LoopRegion | null,
): DerivedValue<number> {
  const liveState = useLiveState();
  const { snapshot, audibleOffsetSeconds } = (region && liveState) ?? {};
  const { startSeconds = 0, endSeconds = 0 } = region ?? {};
  return useDerivedValue(() => {
    if (!snapshot || !audibleOffsetSeconds) return -1;
    const seconds = snapshot.value[SnapshotIndex.loopSeconds + trackIndex];
    if (seconds < 0) return -1;
    const cycles =
      (seconds + audibleOffsetSeconds.value - startSeconds) / (endSeconds - startSeconds);
    return cycles - Math.floor(cycles);
  });
}
