import { SPEAKER_ROUTE } from '../../../dev/stand-ins/simulatedDevice';
import {
  getPlaybackError,
  playUntil,
  startLooperSession,
} from '../../../test/support/looperSession';
import { addSound } from '../../../test/support/projectFixtures';
import { getPeak } from '../../../test/support/signals';
import { BAR_FRAMES, BAR_TICKS, BEAT_FRAMES, BEAT_TICKS } from '../../../test/support/timing';
import { getBaseCycleTicks } from '../../domain/loop';

test('moves a track from armed through recording to playing', async () => {
  const harness = await startLooperSession();
  const states = [];
  await harness.processFrames(BEAT_FRAMES);

  for (let tapCount = 0; tapCount < 2; tapCount++) {
    harness.tapPad(0);
    states.push(harness.getTrackStates()[0]);
    await harness.processFrames(BAR_FRAMES);
    states.push(harness.getTrackStates()[0]);
  }

  expect(states).toEqual(['armed', 'recording', 'recording', 'playing']);
});

test('starts a stopped transport with one bar of count-in', async () => {
  const harness = await startLooperSession({ isPlaying: false, project: { recordLengthBars: 1 } });

  harness.tapPad(0);
  await playUntil(harness, 3 * BAR_FRAMES);

  expect(harness.session.transport.isPlaying()).toBe(true);
  expect(getPeak(harness.getOutput(0, BAR_FRAMES))).toBeGreaterThan(0.05);
  expect(getPlaybackError(harness, 2 * BAR_FRAMES + 500, [BAR_FRAMES + 500])).toBeLessThan(1e-6);
});

test('disarms a track on a second tap', async () => {
  const harness = await startLooperSession();
  await harness.processFrames(BEAT_FRAMES);

  harness.tapPad(0);
  harness.tapPad(0);
  await harness.processFrames(2 * BAR_FRAMES);

  expect(harness.getTrackStates()[0]).toBe('empty');
  expect(harness.toasts).toEqual([]);
});

test('ends the running take where the next armed track starts', async () => {
  const harness = await startLooperSession();
  await harness.processFrames(BEAT_FRAMES);
  harness.tapPad(0);
  await harness.processFrames(2 * BAR_FRAMES);

  harness.tapPad(1);
  await harness.processFrames(BAR_FRAMES);

  expect(harness.getTrackStates()).toEqual(['playing', 'recording', 'empty', 'empty']);
  expect(harness.getLoop(0).lengthTicks).toBe(2 * BAR_TICKS);
});

test('records whole beats in beat mode', async () => {
  const harness = await startLooperSession({ project: { quantize: 'beat' } });
  await harness.processFrames(BEAT_FRAMES / 2);

  harness.tapPad(0);
  await harness.processFrames(3 * BEAT_FRAMES);
  harness.tapPad(0);
  await harness.processFrames(BEAT_FRAMES);

  expect(harness.getLoop(0)).toMatchObject({ startTick: BEAT_TICKS, periodTicks: 3 * BEAT_TICKS });
});

test('records from tap to tap in free mode', async () => {
  const harness = await startLooperSession({ project: { quantize: 'free' } });
  await harness.processFrames(1000);

  harness.tapPad(0);
  await harness.processFrames(33_333);
  harness.tapPad(0);
  await harness.finishTake();

  expect(harness.getLoop(0).trimEndSample).toBe(33_333);
});

test('keeps a take that Stop cuts short, with its brackets on the complete bars', async () => {
  const harness = await startLooperSession();
  await harness.processFrames(BEAT_FRAMES);
  harness.tapPad(0);
  await harness.processFrames(2 * BAR_FRAMES);

  harness.session.transport.togglePlayback();
  await harness.finishTake();

  expect(harness.getLoop(0).trimEndSample).toBe(BAR_FRAMES);
  expect(harness.toasts).toEqual([]);
});

test('starts at the first loop after Stop', async () => {
  const harness = await startLooperSession();
  const takeFrame = await harness.recordLoop(0, 2);
  harness.session.transport.togglePlayback();
  await harness.processFrames(1000);

  const playFrame = harness.getFrame();
  harness.session.transport.togglePlayback();
  await harness.processFrames(BEAT_FRAMES);

  expect(getPlaybackError(harness, playFrame + 500, [takeFrame + 500])).toBeLessThan(1e-6);
});

test.each([
  [
    'cleared',
    (harness) => {
      harness.sendToTrack(0, 'clearRequested');
      return harness.answerPrompt('CLEAR');
    },
  ],
  ['undone', (harness) => harness.session.history.undo()],
])('a new loop plays and sets the base cycle after the first is %s', async (_, removeLoop) => {
  const harness = await startLooperSession();
  await harness.recordLoop(0, 1);
  await removeLoop(harness);

  const takeFrame = await harness.recordLoop(1, 3);
  await playUntil(harness, takeFrame + 6 * BAR_FRAMES);

  const inputFrame = takeFrame + 2.5 * BAR_FRAMES;
  expect(getPlaybackError(harness, inputFrame + 3 * BAR_FRAMES, [inputFrame])).toBeLessThan(1e-6);
  expect(getBaseCycleTicks(harness.getProject())).toBe(3 * BAR_TICKS);
});

test('leaves a running take with its own project when another opens', async () => {
  const harness = await startLooperSession();
  const { library } = harness.session;
  const { id } = harness.getProject();
  harness.tapPad(0);
  await harness.processFrames(1.5 * BAR_FRAMES);

  const opening = library.openNewProject();
  await harness.finishTake();
  await harness.finishTask(opening);
  const statesInNewProject = harness.getTrackStates();
  await harness.finishTask(library.openProject(id));

  expect([statesInNewProject[0], harness.getTrackStates()[0]]).toEqual(['empty', 'playing']);
});

describe('microphone permission', () => {
  test('arms once it is granted', async () => {
    const harness = await startLooperSession({ system: { permission: 'undetermined' } });
    await harness.processFrames(BEAT_FRAMES);

    harness.tapPad(0);
    harness.tapPad(0);
    await harness.waitUntilIdle();

    expect(harness.getTrackStates()[0]).toBe('armed');
    expect(harness.session.takes.getState().activeTakeIds).toHaveLength(1);
  });

  test('shows the locked prompt instead of arming when it is denied', async () => {
    const harness = await startLooperSession({ system: { permission: 'denied' } });

    harness.tapPad(0);
    await harness.waitUntilIdle();

    expect(harness.getTrackStates()[0]).toBe('empty');
    expect(harness.getPrompt().title).toBe('The microphone is locked');
  });

  test('is not needed to record the pads', async () => {
    const harness = await startLooperSession({
      system: { permission: 'denied' },
      project: { recordSource: 'pads' },
    });

    await harness.recordLoop(0, 1);

    expect(harness.getTrackStates()[0]).toBe('playing');
  });
});

describe('notices', () => {
  test('advises headphones at the first take on the speaker only', async () => {
    const harness = await startLooperSession({ route: SPEAKER_ROUTE });

    await harness.recordLoop(0, 1);
    await harness.recordLoop(1, 1);

    expect(harness.getToastMessages()).toEqual([expect.stringContaining('Headphones')]);
  });

  test('reports that a take closed at 64 bars', async () => {
    const harness = await startLooperSession({ project: { bpm: 240 }, input: null });
    harness.tapPad(0);

    await harness.processFrames(66 * (BAR_FRAMES / 2));

    expect(harness.getLoop(0).lengthTicks).toBe(64 * BAR_TICKS);
    expect(harness.getToastMessages()).toEqual(['Loop 1 reached 64 bars and closed']);
  });

  test('reports that an interrupted take is stored', async () => {
    const harness = await startLooperSession();
    harness.tapPad(0);
    await harness.processFrames(2.5 * BAR_FRAMES);

    harness.device.setState({ isInterrupted: true });
    await harness.waitUntilIdle();

    expect(harness.getTrackStates()[0]).toBe('playing');
    expect(harness.getToastMessages()).toContain('Loop 1 was interrupted. The take is kept.');
  });
});

describe('the 768 MB limit', () => {
  const FULL_FRAME_COUNT = 768_000_000 / 4;

  async function startWithFreeFrames(freeFrameCount) {
    const harness = await startLooperSession();
    harness.session.projectStore.applyEdit((project) =>
      addSound(project, 0, FULL_FRAME_COUNT - freeFrameCount),
    );
    await harness.processFrames(BEAT_FRAMES);
    return harness;
  }

  test('refuses a take when no bar fits', async () => {
    const harness = await startWithFreeFrames(1000);

    harness.tapPad(0);
    await harness.waitUntilIdle();

    expect(harness.getTrackStates()[0]).toBe('empty');
    expect(harness.getToastMessages()).toEqual([expect.stringContaining('768 MB')]);
  });

  test('ends and keeps a take that reaches it', async () => {
    const harness = await startWithFreeFrames(2.5 * BAR_FRAMES);

    harness.tapPad(0);
    await harness.processFrames(5 * BAR_FRAMES);

    expect(harness.getLoop(0).lengthTicks).toBe(2 * BAR_TICKS);
    expect(harness.toasts).toHaveLength(1);
  });
});
