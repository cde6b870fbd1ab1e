import { act, fireEvent } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const FAST_DRAG_SPEED = 1000;

/** Drags the knob or fader named `label` upward by each of `distances` (points) in turn. */
export function dragControl(label: string, distances: number[], speed = FAST_DRAG_SPEED): void {
  let translationY = 0;
  const moves = distances.map((distance) => {
    translationY -= distance;
    return { state: State.ACTIVE, translationY, velocityY: -speed };
  });
  const events = [{ state: State.BEGAN }, { state: State.ACTIVE, translationY: 0 }, ...moves];
  act(() => fireGestureHandler(getByGestureTestId(`${label} drag`), events));
}

export function doubleTapControl(label: string): void {
  act(() => fireGestureHandler(getByGestureTestId(`${label} double tap`)));
}

/** Does what a screen reader does when the player chooses the action `actionName`. */
export function performAccessibilityAction(element, actionName: string): void {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}
