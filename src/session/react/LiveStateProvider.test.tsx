import { act } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/appHarness';

const SECOND_MS = 1000;

async function setForeground(app, isForeground) {
  act(() => app.system.setState({ isForeground }));
  await app.advanceTime(SECOND_MS);
}

function countPollsInOneSecond(app) {
  const pollEvents = jest.spyOn(app.session.engine, 'pollEvents');
  act(() => jest.advanceTimersByTime(SECOND_MS));
  return pollEvents.mock.calls.length;
}

test('does not poll the engine in the background', async () => {
  const app = await renderApp();

  await setForeground(app, false);

  expect(countPollsInOneSecond(app)).toBe(0);
});

test('polls on every display frame after the return to the foreground', async () => {
  const app = await renderApp();
  await setForeground(app, false);

  await setForeground(app, true);

  expect(countPollsInOneSecond(app)).toBeGreaterThan(50);
});
