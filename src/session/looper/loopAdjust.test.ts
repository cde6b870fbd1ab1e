import { relaunchSession } from '../../../test/support/launches';
import {
  getPlaybackError,
  playUntil,
  startLooperSession,
} from '../../../test/support/looperSession';
import { playProject, saveWithName } from '../../../test/support/projects';
import { getMaxDifference, getPeak } from '../../../test/support/signals';
import { BAR_FRAMES, BAR_TICKS, BEAT_FRAMES } from '../../../test/support/timing';
import { getTrim } from '../../domain/trim';

/** The take is bars 1 and 2, so its sample n is input frame `TAKE_FRAME + n`. */
const TAKE_FRAME = BAR_FRAMES;
const FREE_TAKE_FRAME = 5000;

async function startAdjusting() {
  const harness = await startLooperSession();
  await harness.recordLoop(0, 2);
  harness.session.navigation.openLoopAdjust(0);
  return { ...harness, loopAdjust: harness.session.loopAdjust };
}

async function startAdjustingFreeLoop(frameCount) {
  const harness = await startLooperSession({ project: { quantize: 'free' } });
  await playUntil(harness, FREE_TAKE_FRAME);
  harness.tapPad(0);
  await harness.processFrames(frameCount);
  harness.tapPad(0);
  await harness.finishTake();
  harness.session.navigation.openLoopAdjust(0);
  return { ...harness, loopAdjust: harness.session.loopAdjust };
}

test('stores a gesture only on release', async () => {
  const { loopAdjust, getLoop } = await startAdjusting();

  loopAdjust.dragBracket('end', 125_000);
  const endDuringDrag = getLoop(0).trimEndSample;
  loopAdjust.commitTrim();

  expect([endDuringDrag, getLoop(0).trimEndSample]).toEqual([2 * BAR_FRAMES, 5 * BEAT_FRAMES]);
});

test('makes a gesture one undo step', async () => {
  const { loopAdjust, session, getLoop } = await startAdjusting();
  loopAdjust.dragBracket('end', 150_000);
  loopAdjust.dragBracket('end', 125_000);
  loopAdjust.commitTrim();

  session.history.undo();

  expect(getLoop(0).trimEndSample).toBe(2 * BAR_FRAMES);
});

test('returns a snapped region to its recorded position at the next bar', async () => {
  const harness = await startAdjusting();

  harness.loopAdjust.dragBracket('start', BAR_FRAMES);
  await harness.processFrames(10_000);
  harness.loopAdjust.commitTrim();
  await playUntil(harness, 5 * BAR_FRAMES);

  const inputFrame = TAKE_FRAME + BAR_FRAMES + 500;
  expect(getPlaybackError(harness, 4 * BAR_FRAMES + 500, [inputFrame])).toBeLessThan(1e-6);
});

test('continues the only free loop without a jump after release', async () => {
  const harness = await startAdjustingFreeLoop(100_000);

  harness.loopAdjust.setBracketSample('start', 1000);
  harness.loopAdjust.setBracketSample('end', 31_001);
  await harness.processFrames(70_000);
  harness.loopAdjust.commitTrim();
  await playUntil(harness, 6 * BAR_FRAMES);

  const outputFrame = FREE_TAKE_FRAME + 100_000 + 5000 + 7 * 30_001;
  expect(getPlaybackError(harness, outputFrame, [FREE_TAKE_FRAME + 5000])).toBeLessThan(1e-6);
});

test('starts the trimmed first loop at its start after Stop', async () => {
  const harness = await startAdjusting();
  harness.loopAdjust.dragBracket('start', BAR_FRAMES);
  harness.loopAdjust.commitTrim();
  harness.session.transport.togglePlayback();
  await harness.processFrames(1000);

  const playFrame = harness.getFrame();
  harness.session.transport.togglePlayback();
  await harness.processFrames(BEAT_FRAMES);

  const inputFrame = TAKE_FRAME + BAR_FRAMES + 500;
  expect(getPlaybackError(harness, playFrame + 500, [inputFrame])).toBeLessThan(1e-6);
});

test.each([
  ['off', 1],
  ['beat', BEAT_FRAMES],
  ['bar', BAR_FRAMES],
])('nudges with snap %s by %d samples', async (snap, expectedStart) => {
  const { loopAdjust, getLoop } = await startAdjusting();
  loopAdjust.setSnap(snap);

  loopAdjust.nudgeBracket('start', 1);
  loopAdjust.commitTrim();

  expect(getLoop(0).trimStartSample).toBe(expectedStart);
});

test.each([
  ['RESET', (session) => session.loopAdjust.resetTrim()],
  ['undo', (session) => session.history.undo()],
])('plays the full take in phase after %s', async (_, restoreTake) => {
  const harness = await startAdjusting();
  harness.loopAdjust.setBracketSample('end', 31_001);
  harness.loopAdjust.commitTrim();
  await playUntil(harness, 4.25 * BAR_FRAMES);

  restoreTake(harness.session);
  await playUntil(harness, 5 * BAR_FRAMES);

  expect(getPlaybackError(harness, 4.5 * BAR_FRAMES, [2.5 * BAR_FRAMES])).toBeLessThan(1e-6);
});

test('drops a drag whose loop is undone', async () => {
  const harness = await startAdjusting();
  harness.loopAdjust.dragBracket('end', BAR_FRAMES);

  harness.session.history.undo();
  harness.session.history.redo();
  await harness.waitUntilIdle();
  harness.loopAdjust.commitTrim();

  expect(getTrim(harness.getLoop(0))).toEqual({ start: 0, end: 2 * BAR_FRAMES });
});

test('plays an unsnapped trim the same after a relaunch', async () => {
  const harness = await startAdjusting();
  harness.loopAdjust.setBracketSample('start', 12_345);
  harness.loopAdjust.commitTrim();
  harness.session.transport.togglePlayback();
  const expected = await playProject(harness);
  await saveWithName(harness, 'Trimmed');

  const actual = await playProject(await relaunchSession(harness));

  expect(getPeak(expected)).toBeGreaterThan(0.1);
  expect(getMaxDifference(actual, expected)).toBe(0);
});

test('opens a free loop with snap off', async () => {
  const { loopAdjust } = await startAdjustingFreeLoop(50_000);

  expect(loopAdjust.getState().snap).toBe('off');
});

describe('PLAY LOOP', () => {
  test('plays the loop while the transport is stopped, until the face closes', async () => {
    const harness = await startAdjusting();
    harness.session.transport.togglePlayback();
    await harness.processFrames(1000);
    const soloFrame = harness.getFrame();

    harness.loopAdjust.toggleSolo();
    await harness.processFrames(BEAT_FRAMES);
    harness.session.navigation.goToFace('perform');
    await harness.processFrames(BEAT_FRAMES);

    expect(getPlaybackError(harness, soloFrame + 500, [TAKE_FRAME + 500])).toBeLessThan(1e-6);
    expect(getPeak(harness.getOutput(soloFrame + BEAT_FRAMES + 300))).toBe(0);
  });

  test('silences the other loops', async () => {
    const harness = await startAdjusting();
    await harness.recordLoop(1, 1);

    harness.loopAdjust.toggleSolo();
    await playUntil(harness, 6 * BAR_FRAMES);

    expect(getPlaybackError(harness, 5.5 * BAR_FRAMES, [1.5 * BAR_FRAMES])).toBeLessThan(1e-6);
  });

  test('ends when a call interrupts it while the transport is stopped', async () => {
    const harness = await startAdjusting();
    harness.session.transport.togglePlayback();
    await harness.processFrames(1000);
    harness.loopAdjust.toggleSolo();

    harness.device.setState({ isInterrupted: true });
    await harness.waitUntilIdle();

    expect(harness.loopAdjust.getState().isSoloed).toBe(false);
  });

  test('ends on Stop', async () => {
    const harness = await startAdjusting();
    harness.loopAdjust.toggleSolo();

    harness.session.transport.togglePlayback();
    await harness.processFrames(1000);

    expect(harness.loopAdjust.getState().isSoloed).toBe(false);
  });
});

describe('FIT TEMPO', () => {
  const LOOP_FRAMES = 115_200; // One bar at 100 BPM.

  test('sets the tempo without a jump in the loop', async () => {
    const harness = await startAdjustingFreeLoop(LOOP_FRAMES);
    await harness.processFrames(30_000);
    const fitFrame = harness.getFrame();

    harness.loopAdjust.fitTempo();
    await harness.processFrames(2 * LOOP_FRAMES);

    const inputFrame = fitFrame - LOOP_FRAMES;
    expect(harness.getProject().bpm).toBe(100);
    expect(getPlaybackError(harness, fitFrame, [inputFrame])).toBeLessThan(1e-6);
    expect(getPlaybackError(harness, fitFrame + LOOP_FRAMES, [inputFrame])).toBeLessThan(1e-6);
  });

  test('makes the next bar-quantized take start with the loop', async () => {
    const harness = await startAdjustingFreeLoop(LOOP_FRAMES);
    harness.loopAdjust.fitTempo();
    harness.session.projectStore.applyEdit((project) => ({ ...project, quantize: 'bar' }));

    const takeFrame = await harness.recordLoop(1, 1);

    expect(takeFrame).toBe(FREE_TAKE_FRAME + 2 * LOOP_FRAMES);
    expect(harness.getLoop(1).periodTicks).toBe(BAR_TICKS);
  });
});

test('TO PAD copies the region to the first empty pad', async () => {
  const harness = await startAdjusting();
  harness.loopAdjust.dragBracket('start', 7 * BEAT_FRAMES);
  harness.loopAdjust.commitTrim();
  harness.session.transport.togglePlayback();

  harness.loopAdjust.copyToPad();
  await harness.processFrames(1000);
  const hitFrame = harness.getFrame();
  harness.session.engine.triggerPad({ padIndex: 0 });
  await harness.processFrames(BEAT_FRAMES);

  const inputFrame = TAKE_FRAME + 7 * BEAT_FRAMES + 500;
  expect(harness.getProject().pads[0].endSample).toBe(BEAT_FRAMES);
  expect(getPlaybackError(harness, hitFrame + 500, [inputFrame])).toBeLessThan(1e-6);
  expect(harness.getToastMessages()).toEqual(['Copied to pad A1']);
});
