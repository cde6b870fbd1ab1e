import {
  getPlaybackError,
  playUntil,
  startLooperSession,
  startWithLoop,
} from '../../test/support/looperSession';
import { getPeak } from '../../test/support/signals';
import { BAR_FRAMES, BEAT_FRAMES } from '../../test/support/timing';

test('silences an undone take', async () => {
  const harness = await startWithLoop();
  const undoFrame = harness.getFrame();

  harness.session.history.undo();
  await harness.processFrames(BEAT_FRAMES);

  expect(harness.getTrackStates()[0]).toBe('empty');
  expect(getPeak(harness.getOutput(undoFrame + 300))).toBe(0);
});

test('plays a redone take in phase', async () => {
  const harness = await startWithLoop();
  harness.session.history.undo();
  await harness.processFrames(12_345);

  harness.session.history.redo();
  await playUntil(harness, 3 * BAR_FRAMES);

  expect(getPlaybackError(harness, 2.5 * BAR_FRAMES, [1.5 * BAR_FRAMES])).toBeLessThan(1e-6);
});

test('plays a loop in phase after its clear is undone', async () => {
  const harness = await startWithLoop();
  harness.sendToTrack(0, 'clearRequested');
  await harness.answerPrompt('CLEAR');
  await harness.processFrames(12_345);

  harness.session.history.undo();
  await playUntil(harness, 3 * BAR_FRAMES);

  expect(getPlaybackError(harness, 2.5 * BAR_FRAMES, [1.5 * BAR_FRAMES])).toBeLessThan(1e-6);
});

test('does not undo a mute', async () => {
  const harness = await startWithLoop();
  await harness.recordLoop(1, 1);
  harness.sendToTrack(0, 'padActivated');

  harness.session.history.undo();

  expect(harness.getTrackStates()).toEqual(['muted', 'empty', 'empty', 'empty']);
});

test.each([
  ['armed', 2.5],
  ['recording', 3.5],
  ['waiting for its last input', 4.01],
])('discards only a take that is %s', async (_, barPosition) => {
  const options = { project: { recordLengthBars: 1 }, reportedRoundTripFrames: 3000 };
  const harness = await startWithLoop(options);
  const project = harness.getProject();
  harness.tapPad(1);
  await playUntil(harness, barPosition * BAR_FRAMES);

  harness.session.history.undo();
  await playUntil(harness, 6 * BAR_FRAMES);

  expect(harness.getProject()).toBe(project);
  expect(harness.getTrackStates()).toEqual(['playing', 'empty', 'empty', 'empty']);
  expect(getPlaybackError(harness, 5.5 * BAR_FRAMES, [1.5 * BAR_FRAMES])).toBeLessThan(1e-6);
});

test('discards a take whose completion has not been polled yet', async () => {
  const harness = await startLooperSession({ project: { recordLengthBars: 1 } });
  await harness.processFrames(100);
  harness.tapPad(0);
  await playUntil(harness, 1.5 * BAR_FRAMES);
  harness.soundCard.processFrames(BAR_FRAMES);
  harness.nativeEngine.waitUntilIdle();

  harness.session.history.undo();
  await playUntil(harness, 3 * BAR_FRAMES);

  expect(harness.getTrackStates()[0]).toBe('empty');
  expect(getPeak(harness.getOutput(2.6 * BAR_FRAMES))).toBe(0);
});

test('does not redo during a take', async () => {
  const harness = await startWithLoop();
  harness.session.history.undo();
  harness.tapPad(0);

  harness.session.history.redo();

  expect(harness.getLoop(0)).toBeNull();
});
