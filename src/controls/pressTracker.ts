export const LONG_PRESS_DELAY_MS = 450;
export const REPEAT_DELAY_MS = 400;
export const REPEAT_INTERVAL_MS = 60;
/** A touch that travels further, in points, is no longer a press or a long-press. */
const MAX_PRESS_DISTANCE = 24;

export type PressHandlers = {
  /** On touch-down, once for each finger. */
  onPressIn?: () => void;
  /** When the last finger lifts or the touch is cancelled. */
  onPressOut?: () => void;
  /** On release, unless the touch moved away or became a long-press. */
  onPress?: () => void;
  onLongPress?: () => void;
  /** Repeatedly while held, after a delay. */
  onRepeat?: () => void;
};

export type TouchPoint = { id: number; absoluteX: number; absoluteY: number };

export type PressTracker = {
  addTouches: (touches: TouchPoint[]) => void;
  moveTouches: (touches: TouchPoint[]) => void;
  removeTouches: (touches: TouchPoint[]) => void;
  cancelTouches: () => void;
};

/** Turns the raw touches of one control into press events. */
export function createPressTracker(getHandlers: () => PressHandlers): PressTracker {
  const startPointsById = new Map<number, TouchPoint>();
  let isPressPending = false;
  let holdTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelPendingPress(): void {
    isPressPending = false;
    clearTimeout(holdTimer);
  }

  function emitLongPress(): void {
    cancelPendingPress();
    getHandlers().onLongPress?.();
  }

  function emitRepeat(): void {
    holdTimer = setTimeout(emitRepeat, REPEAT_INTERVAL_MS);
    getHandlers().onRepeat?.();
  }

  function beginPress({ onLongPress, onRepeat }: PressHandlers): void {
    isPressPending = true;
    if (onRepeat) holdTimer = setTimeout(emitRepeat, REPEAT_DELAY_MS);
    else if (onLongPress) holdTimer = setTimeout(emitLongPress, LONG_PRESS_DELAY_MS);
  }

  function endPress(isCompleted: boolean): void {
    const { onPress, onPressOut } = getHandlers();
    cancelPendingPress();
    startPointsById.clear();
    onPressOut?.();
    if (isCompleted) onPress?.();
  }

  return {
    addTouches(touches) {
      for (const touch of touches.filter(({ id }) => !startPointsById.has(id))) {
        const handlers = getHandlers();
        if (startPointsById.size === 0) beginPress(handlers);
        startPointsById.set(touch.id, touch);
        handlers.onPressIn?.();
      }
    },
    moveTouches(touches) {
      for (const { id, absoluteX, absoluteY } of touches) {
        const start = startPointsById.get(id);
        if (start === undefined) continue;
        const distance = Math.hypot(absoluteX - start.absoluteX, absoluteY - start.absoluteY);
        if (distance > MAX_PRESS_DISTANCE) cancelPendingPress();
      }
    },
    removeTouches(touches) {
      if (startPointsById.size === 0) return;
      touches.forEach(({ id }) => startPointsById.delete(id));
      if (startPointsById.size === 0) endPress(isPressPending);
    },
    cancelTouches() {
      if (startPointsById.size > 0) endPress(false);
    },
  };
}
