import {
  useAnimatedReaction,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { SnapshotIndex } from '../../../modules/audio-engine/src';
import { useLiveState } from '../../session/react/LiveStateProvider';

const FADE_OUT_MS = 120;

/** 1 while the pad is audible, whether a touch or the pattern triggered it. */
export function usePadLight(padIndex: number): SharedValue<number> {
  const { snapshot } = useLiveState();
  const light = useSharedValue(0);
  useAnimatedReaction(
    () => snapshot.value[SnapshotIndex.padSeconds + padIndex] >= 0,
    (isSounding, wasSounding) => {
      if (isSounding === wasSounding) return;
      const delayMs = 1000 * snapshot.value[SnapshotIndex.audibleDelaySeconds];
      const duration = isSounding ? 0 : FADE_OUT_MS;
      light.set(withDelay(delayMs, withTiming(Number(isSounding), { duration })));
    },
    [snapshot, padIndex],
  );
  return light;
}
