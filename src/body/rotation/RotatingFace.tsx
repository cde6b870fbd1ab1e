import { memo, useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';

import { FaceVisibilityContext, FocusableContext, useAnimatedState } from '../../controls';
import { clampToUnit } from '../../domain/limits';
import type { FaceId, SideFaceId } from '../../session/navigation';
import { LiveStateGate } from '../../session/react/LiveStateProvider';
import type { BodyLayout } from '../bodyLayout';
import { Face } from '../Face';
import { getFaceAngle, isVerticalEdge, projectFace } from './geometry';
import type { Rotation } from './useRotation';

type RotatingFaceProps = {
  faceId: FaceId;
  sideFaceId: SideFaceId;
  /** The face that takes touches and that a screen reader sees. */
  isFront: boolean;
  rotation: Rotation;
  layout: BodyLayout;
};

const CORNER_RADIUS = 22;
/** The corners sharpen within `CORNER_ANGLE` radians of a turn, which closes the seam. */
const TURNED_CORNER_RADIUS = 4;
const CORNER_ANGLE = 0.2;
const MAX_SHADE_OPACITY = 0.75;
/** A hidden face stays laid out and drawn, outside the window, so a turn starts without a gap. */
const HIDDEN_OFFSET = 10_000;
const REST_PERSPECTIVE = 1000;

function createOuterStyle(
  opacity: number,
  x: number,
  y: number,
  scaleX = 1,
  scaleY = 1,
): ViewStyle {
  'worklet';
  return { opacity, transform: [{ translateX: x }, { translateY: y }, { scaleX }, { scaleY }] };
}

type FaceContextsProps = { isFront: boolean; isInTurn: DerivedValue<boolean>; children: ReactNode };

function FaceContexts({ isFront, isInTurn, children }: FaceContextsProps): ReactElement {
  const isVisible = useDeferredValue(useAnimatedState(isInTurn, isFront)) || isFront;
  return (
    <LiveStateGate isOpen={isInTurn}>
      <FaceVisibilityContext value={isVisible}>
        <FocusableContext value={isFront}>{children}</FocusableContext>
      </FaceVisibilityContext>
    </LiveStateGate>
  );
}

export const RotatingFace = memo(function RotatingFace(props: RotatingFaceProps): ReactElement {
  const { faceId, sideFaceId, isFront, layout } = props;
  const { turn, progress, isMotionReduced } = props.rotation;
  const angle = useDerivedValue(() => getFaceAngle(faceId, turn.value, progress.value));
  const isVertical = useDerivedValue(() => isVerticalEdge(turn.value.edge));
  const isInTurn = useDerivedValue(() => angle.value !== null);
  const shownAngle = useDerivedValue(() => (isMotionReduced ? 0 : (angle.value ?? 0)));
  const projection = useDerivedValue(() =>
    projectFace(shownAngle.value, (isVertical.value ? layout.height : layout.width) / 2),
  );

  const outerStyle = useAnimatedStyle(() => {
    if (angle.value === null || projection.value === null) {
      return createOuterStyle(0, HIDDEN_OFFSET, 0);
    }
    if (isMotionReduced) {
      return createOuterStyle(clampToUnit(2 - Math.abs(angle.value) / (Math.PI / 4)), 0, 0);
    }
    const { offset, scaleAlong, scaleAcross } = projection.value;
    return isVertical.value
      ? createOuterStyle(1, 0, offset, scaleAcross, scaleAlong)
      : createOuterStyle(1, offset, 0, scaleAlong, scaleAcross);
  });
  const innerStyle = useAnimatedStyle(() => ({
    transform: [
      { perspective: projection.value?.perspective ?? REST_PERSPECTIVE },
      { rotateX: `${isVertical.value ? -shownAngle.value : 0}rad` },
      { rotateY: `${isVertical.value ? 0 : shownAngle.value}rad` },
    ],
  }));
  const sharpness = useDerivedValue(() => clampToUnit(Math.abs(shownAngle.value) / CORNER_ANGLE));
  const cornerStyle = useAnimatedStyle(() => ({
    borderRadius: CORNER_RADIUS + (TURNED_CORNER_RADIUS - CORNER_RADIUS) * sharpness.value,
  }));
  const bevelStyle = useAnimatedStyle(() => ({ opacity: 1 - sharpness.value }));
  // The light comes from the top left, so a face that points right or down is the darker one.
  const shadeStyle = useAnimatedStyle(() => ({
    opacity:
      MAX_SHADE_OPACITY * (1 - Math.cos(shownAngle.value)) * (shownAngle.value > 0 ? 1 : 0.5),
  }));

  return (
    <Animated.View
      aria-hidden={!isFront}
      style={[styles.layer, !isFront && styles.inactive, outerStyle]}
    >
      <Animated.View style={[styles.layer, innerStyle]}>
        <Animated.View style={[styles.layer, styles.clip, cornerStyle]}>
          <FaceContexts isFront={isFront} isInTurn={isInTurn}>
            <Face faceId={faceId} sideFaceId={sideFaceId} layout={layout} />
          </FaceContexts>
          <Animated.View style={[styles.layer, styles.bevel, bevelStyle]} />
          <Animated.View style={[styles.layer, styles.shade, shadeStyle]} />
        </Animated.View>
      </Animated.View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0 },
  inactive: { pointerEvents: 'none' },
  clip: { overflow: 'hidden' },
  bevel: {
    borderRadius: CORNER_RADIUS,
    boxShadow:
      'inset 0 1.5px 0 #ffe2b855, inset 0 -3px 4px #00000099, inset 2px 0 3px #ffd9a822, inset -2px 0 3px #00000066',
    pointerEvents: 'none',
  },
  shade: { backgroundColor: '#0a0604', pointerEvents: 'none' },
});
