import { Canvas, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { SnapshotIndex, TAKE_PEAK_COUNT } from '../../../../modules/audio-engine/src';
import {
  colors,
  createWaveformPath,
  Display,
  Led,
  Meter,
  Text,
  useAnimatedState,
} from '../../../controls';
import { useLiveState } from '../../../session/react/LiveStateProvider';
import { formatClock } from '../formatting';
import { useContentWidth } from './useContentWidth';

const WAVEFORM_HEIGHT = 76;

/** The growing waveform, the input level and the time left of a sample take. */
export function RecordingView(props: { maxSeconds: number; color: string }): ReactElement {
  const { snapshot } = useLiveState();
  const [width, handleLayout] = useContentWidth();
  const level = useDerivedValue(() =>
    Math.max(
      snapshot.value[SnapshotIndex.inputLevelLeft],
      snapshot.value[SnapshotIndex.inputLevelRight],
    ),
  );
  const path = useDerivedValue(() => {
    const { takePeaks } = SnapshotIndex;
    // The square root lifts the quiet sounds that a phone's microphone usually records.
    const peaks = snapshot.value.slice(takePeaks, takePeaks + TAKE_PEAK_COUNT).map(Math.sqrt);
    return createWaveformPath(peaks, { width, height: WAVEFORM_HEIGHT });
  });
  return (
    <Display style={styles.display}>
      <TimeLeft maxSeconds={props.maxSeconds} />
      <View onLayout={handleLayout}>
        <Canvas style={styles.waveform}>
          <Path path={path} color={props.color} />
        </Canvas>
      </View>
      <Meter level={level} />
    </Display>
  );
}

function TimeLeft({ maxSeconds }: { maxSeconds: number }): ReactElement {
  const { snapshot } = useLiveState();
  const elapsedSeconds = useAnimatedState(
    useDerivedValue(() => Math.floor(snapshot.value[SnapshotIndex.takeSeconds])),
    0,
  );
  const remainingSeconds = Math.max(0, Math.floor(maxSeconds) - elapsedSeconds);
  return (
    <View accessible role="timer" style={styles.times}>
      <Led light color={colors.recording} size={8} />
      <Text variant="displayValue" style={styles.elapsed}>
        {formatClock(elapsedSeconds)}
      </Text>
      <Text variant="displayLabel">{remainingSeconds} s LEFT</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  display: { padding: 12, gap: 8 },
  times: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  elapsed: { flex: 1 },
  waveform: { height: WAVEFORM_HEIGHT },
});
