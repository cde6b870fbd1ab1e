import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { getButton } from '../../../test/support/appHarness';
import { dragControl, performAccessibilityAction } from '../../../test/support/gestures';
import { renderLooperApp, touchButton } from '../../../test/support/loopFaces';
import { getPeak } from '../../../test/support/signals';
import { BAR_FRAMES, BEAT_FRAMES } from '../../../test/support/timing';

/** Records one bar after the count-in and returns just after its end. */
async function renderWithLoop(options) {
  const app = await renderLooperApp(options);
  await app.pressControl('LENGTH');
  await app.pressControl('Loop 1, empty');
  await app.processFrames(2 * BAR_FRAMES + 2000);
  return app;
}

test('counts down to the take', async () => {
  const app = await renderLooperApp();

  await app.pressControl('Loop 1, empty');
  await app.processFrames(2.5 * BEAT_FRAMES);
  expect(screen.getByText('IN 2 BEATS')).toBeOnTheScreen();
});

test('counts the bars and beats of a take', async () => {
  const app = await renderLooperApp();

  await app.pressControl('Loop 1, empty');
  await app.processFrames(3 * BAR_FRAMES + 2.5 * BEAT_FRAMES);

  expect(screen.getByText('REC 3:3')).toBeOnTheScreen();
});

test('arms on touch-down', async () => {
  await renderLooperApp();

  touchButton('Loop 1, empty');

  expect(getButton('Loop 1, armed')).toBeOnTheScreen();
});

test('clears a loop after a double tap and a confirmation', async () => {
  const app = await renderWithLoop();

  touchButton('Loop 1, playing')();
  await app.waitUntilIdle();
  touchButton('Loop 1, muted')();
  await app.pressControl('CLEAR');

  expect(getButton('Loop 1, empty')).toBeOnTheScreen();
});

test('opens Loop-Adjust by screen reader', async () => {
  const app = await renderWithLoop();

  performAccessibilityAction(getButton('Loop 1, playing'), 'Adjust loop');
  await app.advanceTime(1500);

  expect(getButton('PLAY LOOP')).toBeOnTheScreen();
});

test('shows an overdub on the pad until DUB is pressed again', async () => {
  const app = await renderWithLoop();

  await app.pressControl('DUB loop 1');
  await app.processFrames(BEAT_FRAMES);
  expect(getButton('Loop 1, overdubbing')).toBeOnTheScreen();

  await app.pressControl('DUB loop 1');
  expect(getButton('Loop 1, playing')).toBeOnTheScreen();
});

test('silences a loop whose fader is pulled down', async () => {
  const app = await renderWithLoop();

  dragControl('Loop 1 volume', [-200]);
  await app.processFrames(BEAT_FRAMES);

  expect(getPeak(app.getOutput(app.getFrame() - 2000))).toBe(0);
});

test('shows locked pads while the denied microphone is a source', async () => {
  const app = await renderLooperApp({ system: { permission: 'denied' } });
  expect(getButton('Loop 1, locked')).toBeOnTheScreen();

  await app.pressControl('PADS', 'radio');

  expect(getButton('Loop 1, empty')).toBeOnTheScreen();
});

test('requests the microphone permission on a tap on the meter', async () => {
  const app = await renderLooperApp({ system: { permission: 'undetermined' } });

  await app.pressControl('INPUT');

  expect(app.session.device.getState().isInputOpen).toBe(true);
});

test('marks a loop whose audio cannot be read', async () => {
  const app = await renderWithLoop();
  const [{ audioFile }] = app.getProject().tracks[0].loop.layers;

  act(() => app.session.audioCache.setState({ [audioFile.id]: 'failed' }));

  expect(getButton('Loop 1, damaged')).toBeOnTheScreen();
  expect(getButton('DUB loop 1')).toBeDisabled();
});

test('commits nothing between two beats while a loop plays and another records', async () => {
  const onRender = jest.fn();
  const app = await renderWithLoop({
    wrapApp: (children) => (
      <Profiler id="app" onRender={onRender}>
        {children}
      </Profiler>
    ),
  });
  await app.pressControl('Loop 2, empty');
  await app.processFrames(BAR_FRAMES);
  onRender.mockClear();

  for (let count = 0; count < 10; count++) await app.processFrames(1600);

  expect(getButton('Loop 2, recording')).toBeOnTheScreen();
  expect(onRender).not.toHaveBeenCalled();
});
