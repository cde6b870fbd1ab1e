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
  resamplePeaks,
  Text,
  useAnimatedState,
} from '../../../controls';
import { formatClock } from '../../../domain/formatting';
import { useLiveState } from '../../../session/react/LiveStateProvider';
import { BAR_PITCH } from '../display/drawWaveform';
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
  const barCount = Math.max(1, Math.floor(width / BAR_PITCH));
  const path = useDerivedValue(() => {
    const { takePeaks, takeSeconds, takeSecondsPerPeak } = SnapshotIndex;
    const values = snapshot.value;
    const filledFraction =
      values[takeSeconds] / (values[takeSecondsPerPeak] * TAKE_PEAK_COUNT) || 0;
    const bars = resamplePeaks(values.slice(takePeaks, takePeaks + TAKE_PEAK_COUNT), barCount)
      .slice(0, Math.ceil(filledFraction * barCount))
      // The square root lifts the quiet sounds that a phone's microphone usually records.
      .map((peak) => Math.sqrt(peak));
    return createWaveformPath(bars, {
      width: bars.length * BAR_PITCH,
      height: WAVEFORM_HEIGHT,
      barPitch: BAR_PITCH,
    });
  });
  return (
    <Display style={styles.display}>
      <TimeLeft maxSeconds={props.maxSeconds} />
      <View onLayout={handleLayout}>
        <View style={styles.baseline} />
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
  baseline: {
    position: 'absolute',
    top: (WAVEFORM_HEIGHT - 1) / 2,
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.displayUnlit,
  },
  waveform: { height: WAVEFORM_HEIGHT },
});
