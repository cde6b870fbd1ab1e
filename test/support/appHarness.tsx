import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';

import { SessionContext } from '../../src/session/react/hooks';
import { LiveStateProvider } from '../../src/session/react/LiveStateProvider';
import { addCleanup } from './cleanup';
import { routeContext } from './routeContext';
import { createSessionHarness } from './sessionHarness';

const DISPLAY_FRAME_MS = 17;
/** Longer than any turn of the box. */
const TURN_MS = 1500;

// Reanimated finishes its initialization in the first frame after its import, on real timers.
beforeAll(() => new Promise((resolve) => requestAnimationFrame(resolve)));

export function getButton(name) {
  return screen.getByRole('button', { name });
}

/**
 * The whole app, rendered over the session harness and with its options. Timers are fake: audio
 * advances only by `processFrames`, and animations and timeouts only by `advanceTime`. The tutorial
 * is skipped unless `showsTutorial` is set.
 */
export async function renderApp(options = {}) {
  jest.useFakeTimers();
  const harness = createSessionHarness({
    ...options,
    onIdlePoll: () => jest.advanceTimersByTime(1),
  });
  const { wrapApp = (app) => app, showsTutorial = false } = options;
  if (!showsTutorial) {
    harness.session.tutorial.subscribe(({ stage }) => {
      if (stage === 'welcome') void harness.session.tutorial.finishTutorial();
    });
  }
  const { unmount } = render(
    <SessionContext value={harness.session}>
      <LiveStateProvider>
        {wrapApp(<ExpoRoot context={routeContext} location="/" linking={{ prefixes: [] }} />)}
      </LiveStateProvider>
    </SessionContext>,
  );

  function close() {
    unmount();
    // Reanimated stops its frame loop in a timer, and cannot restart a loop that it has not stopped.
    jest.advanceTimersByTime(DISPLAY_FRAME_MS);
    harness.close();
  }
  addCleanup(close);

  async function advanceTime(milliseconds) {
    await act(harness.waitUntilIdle);
    await act(async () => jest.advanceTimersByTime(milliseconds));
    await act(harness.waitUntilIdle);
  }

  /** Lets the engine and the app finish their work, then draws two display frames. */
  const waitUntilIdle = () => advanceTime(2 * DISPLAY_FRAME_MS);

  async function pressControl(name, role = 'button') {
    fireEvent.press(screen.getByRole(role, { name }));
    await waitUntilIdle();
  }

  await waitUntilIdle();
  await waitUntilIdle();

  return {
    ...harness,
    close,
    waitUntilIdle,
    advanceTime,
    pressControl,
    waitUntil: (condition) => act(() => harness.waitUntil(condition)),
    async processFrames(frameCount) {
      await act(() => harness.processFrames(frameCount));
      await waitUntilIdle();
    },
    /** Presses the edge that leads to the face named `faceName`, such as "Sampler". */
    async turnToFace(faceName) {
      await pressControl(`Go to ${faceName}`);
      await advanceTime(TURN_MS);
    },
  };
}
