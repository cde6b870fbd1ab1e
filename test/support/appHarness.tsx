import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { SessionContext } from '../../src/session/react/hooks';
import { LiveStateProvider } from '../../src/session/react/LiveStateProvider';
import { addCleanup } from './cleanup';
import { createSessionHarness } from './sessionHarness';

const DISPLAY_FRAME_MS = 17;
/** Longer than any turn of the box. */
const TURN_MS = 1500;

export function getButton(name) {
  return screen.getByRole('button', { name });
}

/**
 * The whole app, rendered over the session harness and with its options. Timers are fake: audio
 * advances only by `processFrames`, and animations and timeouts only by `advanceTime`.
 */
export async function renderApp(options = {}) {
  jest.useFakeTimers();
  const harness = createSessionHarness({
    ...options,
    onSettleRound: () => jest.advanceTimersByTime(1),
  });
  const { wrapApp = (app) => app } = options;
  const { unmount } = renderRouter('./src/app', {
    wrapper: ({ children }) => (
      <SessionContext value={harness.session}>
        <LiveStateProvider>{wrapApp(children)}</LiveStateProvider>
      </SessionContext>
    ),
  });

  function close() {
    unmount();
    harness.close();
  }
  addCleanup(close);

  async function advanceTime(milliseconds) {
    await act(harness.settle);
    await act(async () => jest.advanceTimersByTime(milliseconds));
    await act(harness.settle);
  }

  /** Lets the engine and the app finish their work, then draws two display frames. */
  const settle = () => advanceTime(2 * DISPLAY_FRAME_MS);

  async function press(name, role = 'button') {
    fireEvent.press(screen.getByRole(role, { name }));
    await settle();
  }

  await settle();
  await settle();

  return {
    ...harness,
    close,
    settle,
    advanceTime,
    press,
    settleUntil: (condition) => act(() => harness.settleUntil(condition)),
    async processFrames(frameCount) {
      await act(() => harness.processFrames(frameCount));
      await settle();
    },
    /** Presses the edge that leads to the face named `faceName`, such as "Sampler". */
    async turnToFace(faceName) {
      await press(`Go to ${faceName}`);
      await advanceTime(TURN_MS);
    },
  };
}
