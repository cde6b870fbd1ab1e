import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { SnapshotIndex } from '../../../modules/audio-engine/src';
import { colors } from '../../controls';
import { useProject } from '../../session/react/hooks';
import { useLiveState } from '../../session/react/LiveStateProvider';

/** Shows how far the pattern has played in its current pass. */
export function PatternProgress(): ReactElement | null {
  const startTick = useProject((project) => project.pattern?.startTick);
  const lengthTicks = useProject((project) => project.pattern?.lengthTicks);
  if (startTick === undefined || lengthTicks === undefined) return null;
  return <ProgressTrack startTick={startTick} lengthTicks={lengthTicks} />;
}

function ProgressTrack(props: { startTick: number; lengthTicks: number }): ReactElement {
  const { startTick, lengthTicks } = props;
  const { snapshot, audibleTick } = useLiveState();
  const fillStyle = useAnimatedStyle(() => {
    const passCount = (audibleTick.value - startTick) / lengthTicks;
    const isPlaying = snapshot.value[SnapshotIndex.isPlaying] === 1;
    const progress = isPlaying ? passCount - Math.floor(passCount) : 0;
    return { transform: [{ translateX: `${100 * (progress - 1)}%` }] };
  });
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: colors.rule },
  fill: { flex: 1, backgroundColor: colors.accent },
});
