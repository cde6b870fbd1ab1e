import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getButton } from '../../../test/support/appHarness';
import { performAccessibilityAction } from '../../../test/support/gestures';
import {
  beginDrag,
  getBracketSample,
  getBracketX,
  grabBracket,
  renderLoopAdjust,
  touchButton,
} from '../../../test/support/loopFaces';
import { BAR_FRAMES, BEAT_FRAMES } from '../../../test/support/timing';
import { REPEAT_DELAY_MS, REPEAT_INTERVAL_MS } from '../../controls/pressTracker';

const createSilence = (frameCount) => [new Float32Array(frameCount)];

test('reaches one sample of a 64-bar take by zooming and dragging', async () => {
  const targetSample = 4_321_987;
  const app = await renderLoopAdjust({ barCount: 64, createChannels: createSilence });
  await app.pressControl('OFF', 'radio');
  const width = getBracketX('Loop end');

  // A finger lands on whole points. Each pinch zooms tenfold around the bracket.
  for (let zoom = 1; zoom <= 100_000; zoom *= 10) {
    const samplesPerPoint = Math.max(128, (64 * BAR_FRAMES) / zoom) / width;
    const drag = grabBracket('Loop start');
    drag.moveBy(Math.round((targetSample - getBracketSample('Loop start')) / samplesPerPoint));
    drag.release();
    const pinch = { focalX: getBracketX('Loop start'), scaleChange: 10 };
    act(() => getByGestureTestId('Loop waveform pinch').handlers.onChange(pinch));
    await app.waitUntilIdle();
  }

  expect(app.getProject().tracks[0].loop.trimStartSample).toBe(targetSample);
});

test('scrolls a detail display by single samples, whatever the snap', async () => {
  const app = await renderLoopAdjust();

  const drag = beginDrag('Loop start detail drag');
  drag.moveBy(-14);
  drag.release();

  expect(app.getProject().tracks[0].loop.trimStartSample).toBe(7);
});

test('repeats a held nudge button, as one undo step', async () => {
  const app = await renderLoopAdjust();
  await app.pressControl('OFF', 'radio');

  const release = touchButton('Move start later');
  act(() => jest.advanceTimersByTime(REPEAT_DELAY_MS + 3 * REPEAT_INTERVAL_MS));
  release();
  const heldSample = getBracketSample('Loop start');
  await app.pressControl('Undo');

  expect([heldSample, getBracketSample('Loop start')]).toEqual([5, 0]);
});

test('moves a bracket by screen reader', async () => {
  const app = await renderLoopAdjust();

  performAccessibilityAction(screen.getByRole('adjustable', { name: 'Loop end' }), 'decrement');

  expect(app.getProject().tracks[0].loop.trimEndSample).toBe(3 * BEAT_FRAMES);
  expect(screen.getByText('3 BEATS · 1.500 s')).toBeOnTheScreen();
});

test('enables TO PAD only for a region of at most 60 s', async () => {
  const app = await renderLoopAdjust({ barCount: 31, createChannels: createSilence });
  expect(getButton('TO PAD')).toBeDisabled();

  await app.pressControl('BAR', 'radio');
  await app.pressControl('Move end earlier');

  expect(getButton('TO PAD')).toBeEnabled();
});

test('shows that the loop is empty after its take is undone', async () => {
  const app = await renderLoopAdjust();

  await app.pressControl('Undo');

  expect(screen.getByText('This loop is empty')).toBeOnTheScreen();
  expect(getButton('PLAY LOOP')).toBeDisabled();
});
