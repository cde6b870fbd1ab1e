import { getPlaybackError, playUntil, startWithLoop } from '../../../test/support/looperSession';
import { BAR_FRAMES, BEAT_FRAMES } from '../../../test/support/timing';

/** Beat 3 of bar `barIndex`. The take is bar 1. */
const getMidBarFrame = (barIndex) => barIndex * BAR_FRAMES + 2 * BEAT_FRAMES;

/** Overdubs beats 2 and 3 of a bar. */
async function overdubBar(harness, barIndex) {
  await playUntil(harness, getMidBarFrame(barIndex) - BEAT_FRAMES);
  harness.sendToTrack(0, 'dubPressed');
  await harness.processFrames(2 * BEAT_FRAMES);
  harness.sendToTrack(0, 'dubPressed');
}

/** The error between bar `barIndex` of the output and the sum of `inputBarIndexes`. */
async function measureBar(harness, barIndex, inputBarIndexes) {
  await playUntil(harness, (barIndex + 1) * BAR_FRAMES);
  return getPlaybackError(harness, getMidBarFrame(barIndex), inputBarIndexes.map(getMidBarFrame));
}

test('adds the layer to the loop', async () => {
  const harness = await startWithLoop();

  await overdubBar(harness, 2);

  expect(await measureBar(harness, 3, [1, 2])).toBeLessThan(1e-6);
  expect(harness.getTrackStates()[0]).toBe('playing');
});

test('undoes one layer at a time, in phase', async () => {
  const harness = await startWithLoop();
  await overdubBar(harness, 2);
  await overdubBar(harness, 3);
  await harness.finishTake();

  harness.session.history.undo();

  expect(await measureBar(harness, 4, [1, 2])).toBeLessThan(1e-6);
});

test('redoes a layer in phase', async () => {
  const harness = await startWithLoop();
  await overdubBar(harness, 2);
  await harness.finishTake();
  harness.session.history.undo();
  await harness.processFrames(BEAT_FRAMES);

  harness.session.history.redo();

  expect(await measureBar(harness, 3, [1, 2])).toBeLessThan(1e-6);
});

test('undo during an overdub discards only that layer', async () => {
  const harness = await startWithLoop();
  harness.sendToTrack(0, 'dubPressed');
  await harness.processFrames(3 * BEAT_FRAMES);

  harness.session.history.undo();

  expect(await measureBar(harness, 3, [1])).toBeLessThan(1e-6);
  expect(harness.getTrackStates()[0]).toBe('playing');
});

test('starts a second overdub that is pressed before the first is in the project', async () => {
  const harness = await startWithLoop();
  await overdubBar(harness, 2);

  harness.sendToTrack(0, 'dubPressed');
  await harness.processFrames(BAR_FRAMES);
  const state = harness.getTrackStates()[0];
  harness.sendToTrack(0, 'dubPressed');

  expect(state).toBe('overdubbing');
  expect(await measureBar(harness, 4, [1, 2, 3])).toBeLessThan(1e-6);
});

test('drops a waiting overdub when the first is undone', async () => {
  const harness = await startWithLoop();
  await overdubBar(harness, 2);
  harness.sendToTrack(0, 'dubPressed');

  harness.session.history.undo();

  expect(await measureBar(harness, 4, [1])).toBeLessThan(1e-6);
  expect(harness.getTrackStates()[0]).toBe('playing');
});

test('ends the overdub on a tap on the pad, without muting', async () => {
  const harness = await startWithLoop();
  harness.sendToTrack(0, 'dubPressed');
  await harness.processFrames(BEAT_FRAMES);

  harness.tapPad(0);
  await harness.finishTake();

  expect(harness.getTrackStates()[0]).toBe('playing');
  expect(harness.getLoop(0).layers).toHaveLength(2);
});

test('unmutes the loop that is overdubbed', async () => {
  const harness = await startWithLoop();
  harness.sendToTrack(0, 'padActivated');

  await overdubBar(harness, 2);

  expect(await measureBar(harness, 3, [1, 2])).toBeLessThan(1e-6);
});

test('reports why it cannot overdub while another track records', async () => {
  const harness = await startWithLoop();
  harness.tapPad(1);
  await harness.processFrames(BAR_FRAMES);

  harness.sendToTrack(0, 'dubPressed');
  await harness.finishTake();

  expect(harness.getTrackStates()).toEqual(['playing', 'recording', 'empty', 'empty']);
  expect(harness.getToastMessages()).toEqual(['Loop 1 has to wait for the running take to end']);
});
