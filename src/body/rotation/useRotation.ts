import { useEffect, useMemo } from 'react';
import {
  ReduceMotion,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { useControlHost } from '../../controls';
import type { FaceId } from '../../session/navigation';
import { useSession } from '../../session/react/hooks';
import { getTurnEdge } from './faceGraph';
import type { Turn } from './geometry';

export type Rotation = {
  turn: SharedValue<Turn>;
  /** From 0 at `fromFaceId` to 1 at `toFaceId`; the spring overshoots slightly. */
  progress: SharedValue<number>;
  /** The turn is shown as a cross-fade. */
  isMotionReduced: boolean;
  /** UI thread only. Completes or reverts the turn; `velocity` is in turns per second. */
  animateTurnEnd: (isCompleted: boolean, velocity: number) => void;
};

const SPRING = { stiffness: 190, damping: 22, mass: 1, energyThreshold: 2e-5 };
const CROSS_FADE = { duration: 200, reduceMotion: ReduceMotion.Never };

function turnToFace({ turn, progress, animateTurnEnd }: Rotation, faceId: FaceId): void {
  'worklet';
  const { fromFaceId, toFaceId } = turn.get();
  if (faceId === fromFaceId) return animateTurnEnd(false, 0);
  if (faceId !== toFaceId) {
    const startFaceId = toFaceId ?? fromFaceId;
    progress.set(0);
    turn.set({ fromFaceId: startFaceId, toFaceId: faceId, edge: getTurnEdge(startFaceId, faceId) });
  }
  animateTurnEnd(true, 0);
}

/** Keeps the box turned to the session's face. The animation runs on the UI thread. */
export function useRotation(): Rotation {
  const { navigation } = useSession();
  const { playHapticTick } = useControlHost();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const turn = useSharedValue<Turn>({
    fromFaceId: navigation.getState().faceId,
    toFaceId: null,
    edge: 'right',
  });

  const rotation = useMemo((): Rotation => {
    function animateTurnEnd(isCompleted: boolean, velocity: number): void {
      'worklet';
      const { fromFaceId, toFaceId, edge } = turn.get();
      if (toFaceId === null) return;
      const finishTurn = (isFinished?: boolean): void => {
        if (!isFinished) return;
        turn.set({ fromFaceId: isCompleted ? toFaceId : fromFaceId, toFaceId: null, edge });
        if (isCompleted) scheduleOnRN(playHapticTick);
      };
      progress.set(
        isMotionReduced
          ? withTiming(Number(isCompleted), CROSS_FADE, finishTurn)
          : withSpring(Number(isCompleted), { ...SPRING, velocity }, finishTurn),
      );
    }
    return { turn, progress, isMotionReduced, animateTurnEnd };
  }, [turn, progress, isMotionReduced, playHapticTick]);

  useEffect(
    () =>
      navigation.subscribe(({ faceId }, previous) => {
        if (faceId !== previous.faceId) scheduleOnUI(turnToFace, rotation, faceId);
      }),
    [navigation, rotation],
  );

  return rotation;
}
