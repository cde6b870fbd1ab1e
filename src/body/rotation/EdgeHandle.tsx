import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { HighlightTarget, PressGlow, Touchable } from '../../controls';
import { clampToUnit } from '../../domain/limits';
import type { FaceId } from '../../session/navigation';
import type { BodyLayout } from '../bodyLayout';
import { FACE_NAMES } from '../faceNames';
import type { Edge, Neighbors } from './faceGraph';
import {
  convertDragToProgress,
  getDraggedEdge,
  isVerticalEdge,
  shouldCompleteTurn,
} from './geometry';
import type { Rotation } from './useRotation';

type EdgeHandleProps = {
  edge: Edge;
  faceId: FaceId;
  neighbors: Neighbors;
  rotation: Rotation;
  layout: BodyLayout;
  disabledReason: string | null;
  onTurn: (faceId: FaceId) => void;
};

const DRAG_ACTIVATION_DISTANCE = 8;
/** How far a handle extends beyond the box, in points. */
const OUTER_SLOP = 16;

/** A drag that starts on any edge turns the box on the axis along which it first moves. */
function useTurnGesture(props: EdgeHandleProps): PanGesture {
  const { faceId, neighbors, layout, onTurn } = props;
  const { turn, progress, animateTurnEnd } = props.rotation;
  const origin = useSharedValue({ x: 0, y: 0 });
  const isVertical = useSharedValue(false);
  const size = { width: layout.width * layout.scale, height: layout.height * layout.scale };

  return Gesture.Pan()
    .withTestId(`${props.edge} edge`)
    .enabled(props.disabledReason === null)
    .minDistance(DRAG_ACTIVATION_DISTANCE)
    .onBegin((event) => origin.set({ x: event.absoluteX, y: event.absoluteY }))
    .onStart((event) => {
      const { x, y } = origin.get();
      isVertical.set(Math.abs(event.absoluteY - y) > Math.abs(event.absoluteX - x));
    })
    .onUpdate((event) => {
      const { x, y } = origin.get();
      const translation = isVertical.get() ? event.absoluteY - y : event.absoluteX - x;
      const edge = getDraggedEdge(isVertical.get(), translation);
      progress.set(clampToUnit(convertDragToProgress(edge, translation, size)));
      turn.set({ fromFaceId: faceId, toFaceId: neighbors[edge] ?? null, edge });
    })
    .onEnd((event, isSuccessful) => {
      const { toFaceId, edge } = turn.get();
      if (toFaceId === null) return;
      const fingerVelocity = isVertical.get() ? event.velocityY : event.velocityX;
      const velocity = convertDragToProgress(edge, fingerVelocity, size);
      const isCompleted = isSuccessful && shouldCompleteTurn(progress.get(), velocity);
      animateTurnEnd(isCompleted, velocity);
      if (isCompleted) scheduleOnRN(onTurn, toFaceId);
    });
}

/** The wood is narrower than a fingertip, so this extends over the panel's margin and the backdrop. */
function getHandleFrame(edge: Edge, layout: BodyLayout): ViewStyle {
  const topDepth = layout.frameY + 22;
  const bottomDepth = layout.frameY + 10;
  const sideDepth = layout.frameX + layout.panelPadding - 3;
  const depth = { top: topDepth, bottom: bottomDepth, left: sideDepth, right: sideDepth }[edge];
  return isVerticalEdge(edge)
    ? { [edge]: -OUTER_SLOP, left: 0, right: 0, height: depth + OUTER_SLOP }
    : { [edge]: -OUTER_SLOP, top: topDepth, bottom: bottomDepth, width: depth + OUTER_SLOP };
}

/** The touch area of one wooden edge. It lies above the box and does not turn with it. */
export function EdgeHandle(props: EdgeHandleProps): ReactElement {
  const { edge, layout, disabledReason, onTurn } = props;
  const gesture = useTurnGesture(props);
  const targetFaceId = props.neighbors[edge];
  const woodFrame = isVerticalEdge(edge)
    ? { left: '25%' as const, right: '25%' as const, height: layout.frameY - 5 }
    : { top: '36%' as const, bottom: '36%' as const, width: layout.frameX - 5 };
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.positioned, getHandleFrame(edge, layout)]}>
        {targetFaceId && (
          <Touchable
            label={`Go to ${FACE_NAMES[targetFaceId]}`}
            disabledReason={disabledReason}
            onPress={() => onTurn(targetFaceId)}
            style={StyleSheet.absoluteFill}
          >
            <HighlightTarget
              name={`edge.${edge}`}
              style={[styles.positioned, woodFrame, { [edge]: OUTER_SLOP + 2 }]}
            >
              <PressGlow style={styles.glow} />
            </HighlightTarget>
          </Touchable>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  positioned: { position: 'absolute' },
  glow: { flex: 1, borderRadius: 10, backgroundColor: '#ffe2b830' },
});
