import {
  getPlaybackError,
  playUntil,
  startLooperSession,
  startWithLoop,
} from '../../../test/support/looperSession';
import { getPeak } from '../../../test/support/signals';
import { BAR_FRAMES, BEAT_FRAMES } from '../../../test/support/timing';
import { DOUBLE_TAP_TIMEOUT_MS } from './trackMachine';

afterEach(() => jest.useRealTimers());

test('mutes on release, not on touch-down', async () => {
  const harness = await startWithLoop();

  harness.sendToTrack(0, 'padTouched');
  const heldState = harness.getTrackStates()[0];
  harness.sendToTrack(0, 'padReleased');
  const releaseFrame = harness.getFrame();
  await harness.processFrames(BEAT_FRAMES);

  expect([heldState, harness.getTrackStates()[0]]).toEqual(['playing', 'muted']);
  expect(getPeak(harness.getOutput(releaseFrame + 300))).toBe(0);
});

test('unmutes in phase', async () => {
  const harness = await startWithLoop();
  harness.sendToTrack(0, 'padActivated');
  await harness.processFrames(BAR_FRAMES + 777);

  harness.sendToTrack(0, 'padActivated');
  await playUntil(harness, harness.takeFrame + 3 * BAR_FRAMES);

  const inputFrame = harness.takeFrame + BEAT_FRAMES;
  expect(getPlaybackError(harness, inputFrame + 2 * BAR_FRAMES, [inputFrame])).toBeLessThan(1e-6);
});

test('does not mute on the release of the touch that ended the take', async () => {
  const harness = await startLooperSession({ project: { quantize: 'free' } });
  harness.tapPad(0);
  await harness.processFrames(BEAT_FRAMES);

  harness.sendToTrack(0, 'padTouched');
  await harness.finishTake();
  harness.sendToTrack(0, 'padReleased');

  expect(harness.getTrackStates()[0]).toBe('playing');
});

test('opens Loop-Adjust on a long-press without muting', async () => {
  const harness = await startLooperSession();
  await harness.recordLoop(2, 1);

  harness.sendToTrack(2, 'padTouched');
  harness.sendToTrack(2, 'padLongPressed');

  expect(harness.getTrackStates()[2]).toBe('playing');
  expect(harness.session.navigation.getState()).toMatchObject({
    faceId: 'loopAdjust',
    adjustedTrackIndex: 2,
  });
});

test('stays on Perform when the touch that armed a track is held', async () => {
  const harness = await startLooperSession();

  harness.sendToTrack(0, 'padTouched');
  harness.sendToTrack(0, 'padLongPressed');

  expect(harness.session.navigation.getState().faceId).toBe('perform');
});

test.each(['playing', 'muted'])(
  'a double tap prompts to clear and leaves a loop %s',
  async (state) => {
    const harness = await startWithLoop();
    if (state === 'muted') harness.sendToTrack(0, 'padActivated');

    harness.tapPad(0);
    harness.tapPad(0);

    expect(harness.getTrackStates()[0]).toBe(state);
    expect(harness.getPrompt().title).toBe('Clear loop 1?');
  },
);

test('treats two slow taps as mute and unmute', async () => {
  const harness = await startWithLoop();
  jest.useFakeTimers();

  harness.tapPad(0);
  jest.advanceTimersByTime(DOUBLE_TAP_TIMEOUT_MS);
  harness.tapPad(0);

  expect(harness.getTrackStates()[0]).toBe('playing');
  expect(harness.getPrompt()).toBeUndefined();
});

test.each([
  ['CLEAR', 'empty'],
  ['CANCEL', 'playing'],
])('leaves the track after %s %s', async (answer, expectedState) => {
  const harness = await startWithLoop();
  harness.sendToTrack(0, 'clearRequested');

  await harness.answerPrompt(answer);

  expect(harness.getTrackStates()[0]).toBe(expectedState);
});

test('records audibly on a track whose muted loop was cleared', async () => {
  const harness = await startWithLoop();
  harness.sendToTrack(0, 'padActivated');
  harness.sendToTrack(0, 'clearRequested');
  await harness.answerPrompt('CLEAR');

  const takeFrame = await harness.recordLoop(0, 1);

  expect(getPlaybackError(harness, takeFrame + BAR_FRAMES, [takeFrame])).toBeLessThan(1e-6);
});

test('ignores a clear request while the last input of a take arrives', async () => {
  const options = { project: { quantize: 'free' }, reportedRoundTripFrames: 3000 };
  const harness = await startLooperSession(options);
  harness.tapPad(0);
  await harness.processFrames(24_000);
  harness.tapPad(0);
  await harness.processFrames(1000);

  harness.sendToTrack(0, 'clearRequested');
  await harness.finishTake();

  expect([harness.getTrackStates()[0], harness.getPrompt()]).toEqual(['playing', undefined]);
});
