import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { LONG_PRESS_DELAY_MS } from '../../src/controls/pressTracker';
import { renderApp } from './appHarness';
import { createPlayerInput } from './looperSession';
import { addLoop } from './projects';

const TOUCH_EVENT = { changedTouches: [{ id: 0, absoluteX: 0, absoluteY: 0 }] };
/** The distance from the waveform's left edge to that of its drag area. */
const WAVEFORM_INSET = 13;

/** The app with the click off and a player at its input. */
export async function renderLooperApp(options) {
  const app = await renderApp({ input: createPlayerInput(), ...options });
  await app.pressControl('CLICK');
  return app;
}

/** Puts a finger on the button named `name` and returns the function that lifts it. */
export function touchButton(name) {
  const { onTouchesDown, onTouchesUp } = getByGestureTestId(name).handlers;
  act(() => onTouchesDown(TOUCH_EVENT));
  return () => act(() => onTouchesUp(TOUCH_EVENT));
}

/** Long-presses loop 1 and waits for the box to turn. */
async function openLoopAdjust(app) {
  const release = touchButton('Loop 1, playing');
  await app.advanceTime(LONG_PRESS_DELAY_MS);
  release();
  await app.advanceTime(1500);
}

/** Loop-Adjust on a loop that takes the options of `addLoop`. */
export async function renderLoopAdjust(loopOptions) {
  const app = await renderLooperApp();
  await act(() => addLoop({ ...app, waitUntilIdle: async () => {} }, 0, loopOptions));
  await app.waitUntilIdle();
  await openLoopAdjust(app);
  return app;
}

export function getBracketSample(name) {
  const { props } = screen.getByRole('adjustable', { name });
  return Number(props['aria-valuetext'].replace(/\D/g, ''));
}

/** The bracket's distance in points from the waveform's left edge. */
export function getBracketX(name) {
  return screen.getByRole('adjustable', { name }).props.style.at(-1).transform[0].translateX;
}

/**
 * Begins a drag at `x` and leaves the finger down. `fireGestureHandler` always ends its gesture, so
 * no audio could be processed during one.
 */
export function beginDrag(testId, x = 0) {
  const { onBegin, onUpdate, onChange, onFinalize } = getByGestureTestId(testId).handlers;
  let translationX = 0;
  act(() => onBegin({ x }));
  return {
    moveBy(changeX) {
      translationX += changeX;
      act(() => (onChange ?? onUpdate)({ changeX, translationX }));
    },
    release: () => act(() => onFinalize({})),
  };
}

export function grabBracket(name) {
  return beginDrag('Loop waveform drag', WAVEFORM_INSET + getBracketX(name));
}
