import { StrokeCap, type SkCanvas } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import {
  colors,
  convertLevelToMeterPosition,
  createFillPaint,
  createRadialShader,
  createStrokePaint,
  getGlassTexture,
  getTexture,
  METER_MARKS_DB,
  Text,
  TextureFill,
} from '../../controls';
import { useLiveState } from '../../session/react/LiveStateProvider';

/** The dial's own coordinates, which scale with the meter's width. */
const DIAL = { width: 148, height: 100, pivotX: 74, pivotY: 118, arcRadius: 82, hubRadius: 31 };
export const NEEDLE_METER_ASPECT_RATIO = DIAL.width / DIAL.height;

const SWEEP_DEGREES = 80;
const MINOR_TICKS_PER_MARK = 3;
const NEEDLE_RADIUS = 92;
const NUMERAL_RADIUS = 104;
const NEEDLE_SPRING = { stiffness: 520, damping: 38, mass: 1 };
const WARNING_COLOR = '#cf2f14';

function getAngleDegrees(position: number): number {
  'worklet';
  return (position - 0.5) * SWEEP_DEGREES;
}

function drawArc(canvas: SkCanvas, fromPosition: number, color: string, width: number): void {
  const radius = DIAL.arcRadius - width / 2;
  const paint = createStrokePaint(color, width);
  paint.setStrokeCap(StrokeCap.Butt);
  const oval = { x: -radius, y: -radius, width: 2 * radius, height: 2 * radius };
  const sweepDegrees = (1 - fromPosition) * SWEEP_DEGREES;
  canvas.drawArc(oval, getAngleDegrees(fromPosition) - 90, sweepDegrees, false, paint);
}

function drawDial(canvas: SkCanvas): void {
  const backlight = createRadialShader({ x: DIAL.pivotX, y: DIAL.height }, 118, {
    colors: ['#fff0bf', '#edc983', '#c4964e'],
    positions: [0, 0.68, 1],
  });
  canvas.drawPaint(createFillPaint(backlight));
  canvas.translate(DIAL.pivotX, DIAL.pivotY);
  drawArc(canvas, 0, colors.text, 1);
  drawArc(canvas, 0.75, WARNING_COLOR, 4);
  const intervalCount = (METER_MARKS_DB.length - 1) * MINOR_TICKS_PER_MARK;
  canvas.rotate(getAngleDegrees(0), 0, 0);
  for (let index = 0; index <= intervalCount; index++) {
    const isMark = index % MINOR_TICKS_PER_MARK === 0;
    const paint = createStrokePaint(colors.text, isMark ? 1.1 : 0.7);
    canvas.drawLine(0, -DIAL.arcRadius, 0, -DIAL.arcRadius - (isMark ? 7.5 : 4), paint);
    canvas.rotate(SWEEP_DEGREES / intervalCount, 0, 0);
  }
}

/** A box centered on the pivot, so that its rotation swings its top edge along the scale. */
function getArmFrame(scale: number, radius: number, width: number): ViewStyle {
  const left = DIAL.pivotX * scale - width / 2;
  return { left, width, top: (DIAL.pivotY - radius) * scale, height: 2 * radius * scale };
}

type NeedleMeterProps = {
  channelName: string;
  /** Where the snapshot holds the channel's linear level. */
  snapshotIndex: number;
  width: number;
};

export function NeedleMeter({ channelName, snapshotIndex, width }: NeedleMeterProps): ReactElement {
  const { snapshot } = useLiveState();
  const position = useDerivedValue(() =>
    convertLevelToMeterPosition(snapshot.value[snapshotIndex]),
  );
  const angle = useDerivedValue(() => withSpring(getAngleDegrees(position.value), NEEDLE_SPRING));
  const needleStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.value}deg` }] }));
  const scale = width / DIAL.width;
  const dial = getTexture('needle meter dial', { ...DIAL, scale: 3, draw: drawDial });

  return (
    <View aria-hidden style={[styles.bezel, { width, height: DIAL.height * scale }]}>
      <View style={styles.window}>
        <TextureFill texture={dial} />
        {METER_MARKS_DB.map((markDb, index) => {
          const rotate = `${getAngleDegrees(index / (METER_MARKS_DB.length - 1))}deg`;
          const frame = getArmFrame(scale, NUMERAL_RADIUS, 30);
          return (
            <View key={markDb} style={[styles.arm, frame, { transform: [{ rotate }] }]}>
              <Text variant="value" style={styles.numeral}>
                {Math.abs(markDb)}
              </Text>
            </View>
          );
        })}
        <Text variant="value" style={[styles.channelName, { top: 58 * scale }]}>
          {channelName}
        </Text>
        <Animated.View
          style={[styles.needle, getArmFrame(scale, NEEDLE_RADIUS, 1.5), needleStyle]}
        />
        <View
          style={[styles.hub, getArmFrame(scale, DIAL.hubRadius, 2 * DIAL.hubRadius * scale)]}
        />
        <TextureFill texture={getGlassTexture()} />
        <View style={styles.shade} />
      </View>
    </View>
  );
}

const BORDER_RADIUS = 7;

const styles = StyleSheet.create({
  bezel: {
    borderRadius: BORDER_RADIUS,
    backgroundColor: '#edc983',
    boxShadow: `0 0 0 3px ${colors.slot}, 0 2px 0 3px #ffffffbb`,
  },
  window: { flex: 1, overflow: 'hidden', borderRadius: BORDER_RADIUS },
  arm: { position: 'absolute', alignItems: 'center' },
  numeral: { fontSize: 9, lineHeight: 12 },
  channelName: { position: 'absolute', alignSelf: 'center', fontSize: 13, lineHeight: 16 },
  needle: { position: 'absolute', backgroundColor: '#17130f', boxShadow: '2px 3px 2px #00000055' },
  hub: { position: 'absolute', borderRadius: 100, backgroundColor: colors.slot },
  shade: {
    position: 'absolute',
    inset: 0,
    borderRadius: BORDER_RADIUS,
    boxShadow: 'inset 0 3px 9px #3a1d00aa',
  },
});
