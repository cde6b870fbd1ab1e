import { useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';

import { SnapshotIndex } from '../../modules/audio-engine/src';
import { getBarStartTick, getMeter } from '../domain/musicalTime';
import { useProject } from '../session/react/hooks';
import { useLiveState } from '../session/react/LiveStateProvider';

/** The audible position in ticks from 1:1; negative in a count-in, null when stopped or hidden. */
export function usePlayPosition(): DerivedValue<number | null> {
  const { snapshot, audibleTick } = useLiveState();
  const originTick = useProject((project) => project.originTick);
  const ticksPerBar = useProject((project) => getMeter(project.timeSignature).ticksPerBar);
  // The audible position trails the rendered one, so it is also negative just after a plain start.
  const minPosition = useSharedValue(0);

  return useDerivedValue(() => {
    if (!snapshot.value[SnapshotIndex.isPlaying]) {
      minPosition.set(0);
      return null;
    }
    const playStartTick = snapshot.value[SnapshotIndex.playStartTick];
    if (snapshot.value[SnapshotIndex.tick] < playStartTick) minPosition.set(-ticksPerBar);
    const firstBarTick = getBarStartTick(playStartTick, originTick, ticksPerBar);
    return Math.max(minPosition.get(), audibleTick.value - firstBarTick);
  });
}
