import {
  getPlaybackError,
  playUntil,
  startLooperSession,
} from '../../../test/support/looperSession';
import { BAR_FRAMES, BAR_TICKS } from '../../../test/support/timing';

async function captureAt(harness, barPosition) {
  await playUntil(harness, barPosition * BAR_FRAMES);
  harness.session.looper.captureLoop();
  await harness.processFrames(BAR_FRAMES / 4);
}

test('loops the last four complete bars in phase', async () => {
  const harness = await startLooperSession();

  await captureAt(harness, 5.25);
  await playUntil(harness, 6 * BAR_FRAMES);

  expect(harness.getLoop(0).periodTicks).toBe(4 * BAR_TICKS);
  expect(getPlaybackError(harness, 5.75 * BAR_FRAMES, [1.75 * BAR_FRAMES])).toBeLessThan(1e-6);
});

test('takes its length from LENGTH', async () => {
  const harness = await startLooperSession({ project: { recordLengthBars: 2 } });

  await captureAt(harness, 3.5);

  expect(harness.getLoop(0)).toMatchObject({ startTick: BAR_TICKS, periodTicks: 2 * BAR_TICKS });
});

test('puts one base cycle on the first empty track', async () => {
  const harness = await startLooperSession();
  await harness.recordLoop(0, 1);

  await captureAt(harness, 3.5);

  expect(harness.getTrackStates()).toEqual(['playing', 'playing', 'empty', 'empty']);
  expect(harness.getLoop(1).periodTicks).toBe(BAR_TICKS);
});

test.each([
  ['the transport is stopped', { isPlaying: false }, 'Press play first'],
  ['no bar is complete', {}, 'nothing to keep yet'],
  ['LENGTH exceeds 60 s', { project: { bpm: 60, recordLengthBars: 16 } }, 'reaches back 60 s'],
  ['the microphone was closed', { system: { permission: 'undetermined' } }, 'microphone is on'],
])('explains that there is nothing to capture when %s', async (_, options, expectedText) => {
  const harness = await startLooperSession(options);

  await captureAt(harness, 0.5);

  expect(harness.getTrackStates()[0]).toBe('empty');
  expect(harness.getToastMessages()).toEqual([expect.stringContaining(expectedText)]);
});
