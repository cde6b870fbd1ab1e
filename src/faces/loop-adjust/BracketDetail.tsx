import { Canvas, Points, Rect } from '@shopify/react-native-skia';
import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { colors, Display, Text, useStableCallback } from '../../controls';
import { formatSample } from '../../domain/formatting';
import type { Loop } from '../../domain/project';
import type { BracketName } from '../../domain/trim';
import { useSession } from '../../session/react/hooks';
import { getLoopDisplayGain } from '../waveform/displayGain';
import { useBracketSample } from './useBracketSample';
import { useNearbySamples } from './useNearbySamples';

type BracketDetailProps = {
  loop: Loop;
  bracket: BracketName;
  color: string;
  width: number;
  height: number;
};

const POINTS_PER_SAMPLE = 2;
const PADDING = 9;
const READOUT_HEIGHT = 36;
const OUTSIDE_COLOR = '#6f695f';

/** The audio follows the finger past the fixed bracket, one sample per `POINTS_PER_SAMPLE`. */
function useScrollGesture(bracket: BracketName, sample: number): PanGesture {
  const { loopAdjust } = useSession();
  const startSampleRef = useRef(0);
  const beginDrag = useStableCallback(() => void (startSampleRef.current = sample));
  const updateDrag = useStableCallback(({ translationX }: { translationX: number }) =>
    loopAdjust.setBracketSample(bracket, startSampleRef.current - translationX / POINTS_PER_SAMPLE),
  );
  return useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .withTestId(`Loop ${bracket} detail drag`)
        .minDistance(POINTS_PER_SAMPLE)
        .onBegin(beginDrag)
        .onUpdate(updateDrag)
        .onFinalize(loopAdjust.commitTrim),
    [bracket, beginDrag, updateDrag, loopAdjust],
  );
}

/** The position of a bracket and the single samples around it. */
export function BracketDetail({ loop, bracket, color, ...size }: BracketDetailProps): ReactElement {
  const width = size.width - 2 * PADDING;
  const height = size.height - READOUT_HEIGHT - 2 * PADDING + 4;
  const sample = useBracketSample(loop, bracket);
  const radius = Math.ceil(width / 2 / POINTS_PER_SAMPLE);
  const values = useNearbySamples(loop, sample, radius);
  const amplitude = (height / 2 - 2) * getLoopDisplayGain(values);
  const points = values.map((value, index) => ({
    x: width / 2 + (index - radius) * POINTS_PER_SAMPLE,
    y: height / 2 - value * amplitude,
  }));
  const [leftColor, rightColor] =
    bracket === 'start' ? [OUTSIDE_COLOR, color] : [color, OUTSIDE_COLOR];
  const stroke = {
    mode: 'polygon',
    style: 'stroke',
    strokeWidth: 1.6,
    strokeCap: 'round',
  } as const;
  return (
    <GestureDetector gesture={useScrollGesture(bracket, sample)}>
      <View collapsable={false}>
        <Display style={[styles.display, size]}>
          <View accessible style={styles.readout}>
            <Text variant="displayLabel">{bracket.toUpperCase()} · SAMPLE</Text>
            <Text variant="displayValue" numberOfLines={1} style={styles.value}>
              {formatSample(sample)}
            </Text>
          </View>
          <Canvas style={{ width, height }}>
            <Rect x={0} y={height / 2 - 0.5} width={width} height={1} color={colors.displayUnlit} />
            <Points {...stroke} points={points.slice(0, radius + 1)} color={leftColor} />
            <Points {...stroke} points={points.slice(radius)} color={rightColor} />
            <Rect x={width / 2 - 0.75} y={0} width={1.5} height={height} color="#ffffff" />
          </Canvas>
        </Display>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  display: { paddingHorizontal: PADDING, paddingTop: PADDING - 2 },
  readout: { height: READOUT_HEIGHT },
  value: { fontSize: 19, lineHeight: 22 },
});
