import {
  Canvas,
  Circle,
  DashPathEffect,
  Group,
  Path,
  Points,
  Skia,
  SweepGradient,
  type SkPoint,
} from '@shopify/react-native-skia';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { colors, mixColors } from '../../controls';
import { getLoopDisplayGain } from '../waveform/displayGain';
import { RING_BAR_COUNT, type RingContent } from './useRingContent';

type LoopRingProps = RingContent & {
  size: number;
  ringColor: string;
  waveformColor: string;
  isDashed?: boolean;
};

// The ring is drawn in these units around the origin, with angle 0 turned to the top.
const DESIGN_SIZE = 150;
const RING_RADIUS = 69.5;
const RING_WIDTH = 3;
const WAVEFORM_RADIUS = 54.5;
const MAX_BAR_LENGTH = 19;
const DOT_LENGTH = 1;
const DASH_PERIOD = (2 * Math.PI * RING_RADIUS) / 24;
const DASH_INTERVALS = [DASH_PERIOD * 0.3, DASH_PERIOD * 0.7];
const ORIGIN = { x: 0, y: 0 };

/** Wider translucent strokes make the glow, which costs less per frame than a blur. */
const RING_STROKES = [
  { width: 10, opacity: 0.08 },
  { width: 6.5, opacity: 0.16 },
  { width: RING_WIDTH, opacity: 1 },
];

/** Two points per radial bar. */
function getBarPoints(peaks: readonly number[]): SkPoint[] {
  'worklet';
  const gain = getLoopDisplayGain(peaks);
  const points: SkPoint[] = [];
  peaks.forEach((peak, index) => {
    const angle = (2 * Math.PI * index) / RING_BAR_COUNT;
    const halfLength = (DOT_LENGTH + peak * gain * MAX_BAR_LENGTH) / 2;
    for (const radius of [WAVEFORM_RADIUS - halfLength, WAVEFORM_RADIUS + halfLength]) {
      points.push({ x: radius * Math.cos(angle), y: radius * Math.sin(angle) });
    }
  });
  return points;
}

const DOT_POINTS = getBarPoints(new Array<number>(RING_BAR_COUNT).fill(0));
/** The gradient starts half a bar early, so that its seam does not split the first bar. */
const GRADIENT_TRANSFORM = [{ rotate: -Math.PI / RING_BAR_COUNT }];

export const LoopRing = memo(function LoopRing(props: LoopRingProps): ReactElement {
  const { size, peaks, progress, ringColor, waveformColor, isDashed } = props;
  const circle = useMemo(() => Skia.PathBuilder.Make().addCircle(0, 0, RING_RADIUS).build(), []);
  const arcEnd = useDerivedValue(() => (isDashed ? 1 : Math.max(0, progress.value)));
  const barPoints = useDerivedValue(() => {
    const points = getBarPoints(peaks.value);
    return points.length > 0 ? points : DOT_POINTS;
  });
  const barOpacity = useDerivedValue(() => (peaks.value.length > 0 ? 1 : 0));
  const gradientPositions = useDerivedValue(() => {
    const edge = progress.value < 0 ? 1 : progress.value;
    return [0, edge, edge, 1];
  });
  const unplayedColor = mixColors(waveformColor, colors.display, 0.52);
  const transform = [
    { translateX: size / 2 },
    { translateY: size / 2 },
    { scale: size / DESIGN_SIZE },
    { rotate: -Math.PI / 2 },
  ];
  return (
    <Canvas style={{ ...styles.canvas, width: size, height: size }}>
      <Group transform={transform} style="stroke" strokeCap="round" strokeWidth={2}>
        <Circle c={ORIGIN} r={RING_RADIUS} color="#2c2925" strokeWidth={RING_WIDTH} />
        <Points mode="lines" points={DOT_POINTS} color="#47423b" />
        <Points mode="lines" points={barPoints} opacity={barOpacity}>
          <SweepGradient
            c={ORIGIN}
            colors={[waveformColor, waveformColor, unplayedColor, unplayedColor]}
            positions={gradientPositions}
            transform={GRADIENT_TRANSFORM}
          />
        </Points>
        <Group color={ringColor}>
          {isDashed && <DashPathEffect intervals={DASH_INTERVALS} />}
          {RING_STROKES.map(({ width, opacity }) => (
            <Path key={width} path={circle} end={arcEnd} strokeWidth={width} opacity={opacity} />
          ))}
        </Group>
      </Group>
    </Canvas>
  );
});

const styles = StyleSheet.create({ canvas: { position: 'absolute', pointerEvents: 'none' } });
