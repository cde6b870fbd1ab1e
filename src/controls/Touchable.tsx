import { createContext, use, useEffect, useMemo, useState, type ReactElement } from 'react';
import type {
  AccessibilityActionEvent,
  Insets,
  NativeSyntheticEvent,
  ViewProps,
} from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { useControlHost } from './ControlHost';
import { FocusableView } from './FocusableView';
import { createPressTracker, type PressHandlers, type PressTracker } from './pressTracker';
import { useStableCallback } from './useStableCallback';

const RELEASE_DURATION_MS = 110;
/** The gesture only observes touches: it never activates, so it cancels no other gesture. */
const UNREACHABLE_DISTANCE = 100_000;

/** An entry in the screen reader's action menu, for what a long-press or a double tap does. */
export type AccessibleAction = { label: string; onActivate: () => void };

export type TouchableProps = Omit<ViewProps, 'hitSlop'> &
  PressHandlers & {
    /** The accessible name. */
    label: string;
    /** Disables the control, and is shown when the control is tapped. */
    disabledReason?: string | null;
    actions?: readonly AccessibleAction[];
    /** Replaces press-in, press-out and press for a screen reader or a hardware keyboard. */
    onActivate?: () => void;
    hitSlop?: Insets;
  };

const PressAmountContext = createContext<SharedValue<number> | null>(null);

/** 1 while the enclosing `Touchable` is held, easing to 0 on release; null outside one. */
export function usePressAmount(): SharedValue<number> | null {
  return use(PressAmountContext);
}

function createPressGesture(tracker: PressTracker): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(UNREACHABLE_DISTANCE)
    .onTouchesDown((event) => tracker.addTouches(event.changedTouches))
    .onTouchesMove((event) => tracker.moveTouches(event.changedTouches))
    .onTouchesUp((event) => tracker.removeTouches(event.changedTouches))
    .onTouchesCancelled(() => tracker.cancelTouches());
}

/** The base of every key and pad. Unlike `Pressable`, any number can be held at once. */
export function Touchable(props: TouchableProps): ReactElement {
  const { onPressIn, onPressOut, onPress, onLongPress, onRepeat, onActivate, children, ...rest } =
    props;
  const { disabledReason, hitSlop, label } = props;
  const host = useControlHost();
  const pressAmount = useSharedValue(0);

  const getHandlers = useStableCallback((): PressHandlers => {
    function animateRelease(): void {
      pressAmount.set(withTiming(0, { duration: RELEASE_DURATION_MS }));
    }
    if (disabledReason) {
      return {
        onPressIn: () => host.showDisabledReason(disabledReason),
        onPressOut: animateRelease,
      };
    }
    return {
      onPress,
      onLongPress,
      onRepeat,
      onPressIn() {
        onPressIn?.();
        pressAmount.set(1);
      },
      onPressOut() {
        onPressOut?.();
        animateRelease();
      },
    };
  });
  const [tracker] = useState(() => createPressTracker(getHandlers));
  useEffect(() => tracker.cancelTouches, [tracker]);

  const { top = 0, right = 0, bottom = 0, left = 0 } = hitSlop ?? {};
  const gesture = useMemo(
    () => createPressGesture(tracker).hitSlop({ top, right, bottom, left }).withTestId(label),
    [tracker, top, right, bottom, left, label],
  );

  function activateControl(): void {
    if (onActivate && !disabledReason) return onActivate();
    const handlers = getHandlers();
    handlers.onPressIn?.();
    handlers.onPressOut?.();
    handlers.onPress?.();
  }

  return (
    <TouchableView {...rest} gesture={gesture} onPress={activateControl}>
      <PressAmountContext value={pressAmount}>{children}</PressAmountContext>
    </TouchableView>
  );
}

type TouchableViewProps = Omit<TouchableProps, keyof PressHandlers | 'onActivate'> & {
  gesture: PanGesture;
  /** A complete press that involves no touch. */
  onPress: () => void;
};

function TouchableView(props: TouchableViewProps): ReactElement {
  const { label, disabledReason, actions = [], gesture, onPress, ...viewProps } = props;

  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'activate') onPress();
    else actions.find((action) => action.label === actionName)?.onActivate();
  }

  // Android reports the Enter key as a click without coordinates. `ViewProps` omits `onClick`.
  const keyboardProps = {
    onClick({ nativeEvent }: NativeSyntheticEvent<object>): void {
      if (!('clientX' in nativeEvent)) onPress();
    },
  };

  return (
    <GestureDetector gesture={gesture}>
      <FocusableView
        accessible
        role="button"
        aria-label={label}
        aria-disabled={Boolean(disabledReason)}
        accessibilityHint={disabledReason ?? undefined}
        accessibilityActions={[
          { name: 'activate' },
          ...actions.map((action) => ({ name: action.label, label: action.label })),
        ]}
        onAccessibilityAction={handleAction}
        onAccessibilityTap={onPress}
        {...keyboardProps}
        {...viewProps}
      />
    </GestureDetector>
  );
}
