import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { SnapshotIndex } from '../../../modules/audio-engine/src';
import { useLiveState } from '../../session/react/LiveStateProvider';
import type { TakeTiming } from './takeProgress';

/** Null, and therefore constant, unless `isActive` and the face is visible. */
export function useTakeTiming(
  trackIndex: number,
  isActive: boolean,
): DerivedValue<TakeTiming | null> {
  const liveState = useLiveState();
  const { snapshot, audibleTick } = (isActive ? liveState : null) ?? {};
  return useDerivedValue(() => {
    if (!snapshot || !audibleTick) return null;
    const startTick = snapshot.value[SnapshotIndex.takeStartTick + trackIndex];
    if (Number.isNaN(startTick)) return null;
    const endTick = snapshot.value[SnapshotIndex.takeEndTick + trackIndex];
    return { audibleTick: audibleTick.value, startTick, endTick };
  });
}
