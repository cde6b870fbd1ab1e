import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { Button, colors, Display, getDragGain, Text, Waveform } from '../../../controls';
import { formatClock } from '../../../domain/formatting';
import { MAX_SAMPLE_SECONDS } from '../../../domain/limits';
import type { ExcerptPicker } from '../../../session/sampler/excerptPicker';
import { getSampleDisplayGain } from '../../waveform/displayGain';
import { PositionSlider } from '../../waveform/PositionSlider';
import { AuditionPlayhead } from '../display/Playheads';
import { useContentWidth } from './useContentWidth';

type ExcerptViewProps = { picker: ExcerptPicker; color: string };

const WAVEFORM_HEIGHT = 60;
const UNSELECTED_COLOR = '#6f685e';
const BUTTON_STEP_SECONDS = 1;
const SCREEN_READER_STEP_SECONDS = 10;

/** The waveform of a long file, with the selected excerpt. */
export function ExcerptView({ picker, color }: ExcerptViewProps): ReactElement {
  const { startSeconds, isListening } = useStore(picker);
  const [width, handleLayout] = useContentWidth();
  const rangeText = `${formatClock(startSeconds)} to ${formatClock(startSeconds + MAX_SAMPLE_SECONDS)}`;
  const stepButtonProps = { trigger: 'repeat', onPressOut: picker.endStartChange } as const;
  return (
    <>
      <Display style={styles.display}>
        <View style={styles.times}>
          <Text variant="displayLabel" style={{ color }}>
            {rangeText}
          </Text>
          <Text variant="displayLabel">of {formatClock(picker.file.durationSeconds)}</Text>
        </View>
        <View onLayout={handleLayout} style={styles.strip}>
          {width > 0 && <ExcerptWaveform picker={picker} color={color} width={width} />}
          <PositionSlider
            label="Part to keep"
            x={(width * (startSeconds + MAX_SAMPLE_SECONDS / 2)) / picker.file.shownSeconds}
            position={startSeconds / picker.file.shownSeconds}
            valueText={rangeText}
            onNudge={(direction) => {
              picker.moveStart(direction * SCREEN_READER_STEP_SECONDS);
              picker.endStartChange();
            }}
          />
        </View>
      </Display>
      <View style={styles.buttons}>
        <Button
          {...stepButtonProps}
          label="Earlier"
          icon="minus"
          onPress={() => picker.moveStart(-BUTTON_STEP_SECONDS)}
        />
        <Button
          label="LISTEN"
          ledColor={colors.signal}
          isLatched={isListening}
          onPress={picker.toggleListening}
          style={styles.listenButton}
        />
        <Button
          {...stepButtonProps}
          label="Later"
          icon="plus"
          onPress={() => picker.moveStart(BUTTON_STEP_SECONDS)}
        />
      </View>
    </>
  );
}

function ExcerptWaveform(props: ExcerptViewProps & { width: number }): ReactElement {
  const { picker, color, width } = props;
  const pointsPerSecond = width / picker.file.shownSeconds;
  const left = useStore(picker, (state) => state.startSeconds * pointsPerSecond);
  const windowWidth = MAX_SAMPLE_SECONDS * pointsPerSecond;
  const peaks = useMemo(() => {
    const gain = getSampleDisplayGain(picker.file.peaks);
    return picker.file.peaks.map((peak) => 0.9 * peak * gain);
  }, [picker]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .withTestId('Excerpt drag')
        .minDistance(0)
        .onBegin(({ x }) => picker.includePosition(x / pointsPerSecond))
        .onChange(({ changeX, velocityX }) =>
          picker.moveStart((changeX * getDragGain(Math.abs(velocityX))) / pointsPerSecond),
        )
        .onFinalize(picker.endStartChange),
    [picker, pointsPerSecond],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.surface}>
        <View style={styles.drawing}>
          <Waveform peaks={peaks} width={width} height={WAVEFORM_HEIGHT} color={UNSELECTED_COLOR} />
          <View style={[styles.window, { left, width: windowWidth }]}>
            <View style={{ marginLeft: -left }}>
              <Waveform peaks={peaks} width={width} height={WAVEFORM_HEIGHT} color={color} />
            </View>
            <View style={styles.windowFrame} />
            <AuditionPlayhead
              startSeconds={0}
              pointsPerSecond={pointsPerSecond}
              width={windowWidth}
            />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  display: { paddingHorizontal: 12, paddingVertical: 10, gap: 6 },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
  strip: { height: WAVEFORM_HEIGHT },
  surface: { flex: 1 },
  drawing: { pointerEvents: 'none' },
  window: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: '#26231f',
  },
  windowFrame: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: 4,
    borderColor: colors.displayText,
  },
  buttons: { flexDirection: 'row', gap: 8 },
  listenButton: { flex: 1 },
});
