import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { colors } from '../controls';
import { useTargetFrame } from './useTargetFrame';

const MARGIN = 7;
const CORNER_RADIUS = 14;
/** The scrim is the border of the opening, wide enough to reach every corner of a tablet. */
const SCRIM_WIDTH = 1400;
const FADE_IN_MS = 220;

/** Dims everything except the named target. Touches pass through to the real controls. */
export function Spotlight({ targetName }: { targetName: string }): ReactElement {
  const containerRef = useRef<View>(null);
  const frame = useTargetFrame(targetName, containerRef);
  return (
    <View ref={containerRef} collapsable={false} aria-hidden style={styles.container}>
      {frame && <Opening frame={frame} />}
    </View>
  );
}

function getOutline({ x, y, width, height }: LayoutRectangle, outset: number): ViewStyle {
  const isRoundPad = Math.abs(width - height) < 1 && width > 80;
  return {
    position: 'absolute',
    left: x - outset,
    top: y - outset,
    width: width + 2 * outset,
    height: height + 2 * outset,
    borderRadius: (isRoundPad ? width / 2 : CORNER_RADIUS - MARGIN) + outset,
  };
}

function Opening({ frame }: { frame: LayoutRectangle }): ReactElement {
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, { duration: FADE_IN_MS })), [opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <View style={[getOutline(frame, MARGIN + SCRIM_WIDTH), styles.scrim]} />
      <View testID="spotlight" style={[getOutline(frame, MARGIN), styles.ring]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  // Unless a view clips, iOS draws its border into a bitmap, here of several hundred megabytes.
  scrim: { overflow: 'hidden', borderWidth: SCRIM_WIDTH, borderColor: '#0d0b08a8' },
  ring: { borderWidth: 2.5, borderColor: colors.armed, boxShadow: `0 0 16px 2px ${colors.armed}` },
});
