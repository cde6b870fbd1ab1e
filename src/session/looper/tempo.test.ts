import {
  createPlayerInput,
  getPlaybackError,
  playUntil,
  startLooperSession,
  startWithLoop,
} from '../../../test/support/looperSession';
import { createEmptyProject } from '../../../test/support/projectFixtures';
import { findAttackFrames } from '../../../test/support/signals';
import { SnapshotIndex } from '../../../modules/audio-engine/src';
import { BAR_FRAMES, BEAT_FRAMES } from '../../../test/support/timing';
import { convertTicksToSeconds } from '../../domain/musicalTime';
import { TAP_TIMEOUT_MS } from '../../domain/tempo';

async function changeTempo(harness, bpm, answer) {
  harness.session.tempo.commitBpm(bpm);
  await harness.answerPrompt(answer);
}

/** Presses STRETCH LOOPS and returns before the engine's result is polled. */
async function beginStretch(harness, bpm) {
  harness.session.tempo.commitBpm(bpm);
  harness.getPrompt().actions[0].onPress('');
  await new Promise(setImmediate);
}

/** The frame of the barline that follows the next frame to be rendered. */
function getNextBarFrame(harness) {
  const snapshot = harness.session.engine.readSnapshot();
  const ticks = 5760 - (snapshot[SnapshotIndex.tick] % 5760);
  const seconds = convertTicksToSeconds(ticks, snapshot[SnapshotIndex.bpm]);
  return Math.round(harness.getFrame() + seconds * 48_000);
}

function tapTempo(harness, intervalMs) {
  for (let count = 0; count < 4; count++) {
    jest.advanceTimersByTime(intervalMs);
    harness.session.tempo.tapTempo();
  }
}

afterEach(() => jest.useRealTimers());

describe('without loops', () => {
  test('applies a drag at once, as one undo step', async () => {
    const { session, getProject } = await startLooperSession();

    session.tempo.changeBpm(110);
    const draggedBpm = getProject().bpm;
    session.tempo.commitBpm(100);
    session.history.undo();

    expect([draggedBpm, getProject().bpm]).toEqual([110, 120]);
  });

  test('follows taps at once', async () => {
    const harness = await startLooperSession();
    jest.useFakeTimers();

    tapTempo(harness, 600);

    expect(harness.getProject().bpm).toBe(100);
  });

  test('is locked during a take', async () => {
    const harness = await startLooperSession();
    harness.tapPad(0);

    harness.session.tempo.commitBpm(90);

    expect(harness.getProject().bpm).toBe(120);
  });
});

describe('the prompt', () => {
  test('opens once, when the drag ends', async () => {
    const { session, getPrompt } = await startWithLoop();

    session.tempo.changeBpm(110);
    const promptDuringDrag = getPrompt();
    session.tempo.commitBpm(100);

    expect(promptDuringDrag).toBeUndefined();
    expect(session.prompts.getState().prompts).toMatchObject([{ title: '120.0 to 100.0 BPM' }]);
  });

  test('opens when a series of taps ends', async () => {
    const harness = await startWithLoop();
    jest.useFakeTimers();

    tapTempo(harness, 600);
    const promptDuringTaps = harness.getPrompt();
    jest.advanceTimersByTime(TAP_TIMEOUT_MS);

    expect(promptDuringTaps).toBeUndefined();
    expect(harness.getPrompt().title).toBe('120.0 to 100.0 BPM');
  });

  test('stays closed when the drag returns to the same tempo', async () => {
    const { session, getPrompt } = await startWithLoop();

    session.tempo.changeBpm(110);
    session.tempo.commitBpm(120);

    expect(getPrompt()).toBeUndefined();
    expect(session.tempo.isChanging()).toBe(false);
  });

  test('changes nothing on CANCEL', async () => {
    const harness = await startWithLoop();
    const project = harness.getProject();

    await changeTempo(harness, 100, 'CANCEL');

    expect(harness.getProject()).toBe(project);
    expect(harness.session.tempo.getState().pendingBpm).toBeNull();
  });

  test('never changes a project that opened behind it', async () => {
    const harness = await startWithLoop();
    harness.session.tempo.commitBpm(100);
    harness.session.projectStore.openProject(createEmptyProject());

    await harness.answerPrompt('KEEP AUDIO');

    expect(harness.getProject().bpm).toBe(120);
  });
});

test('KEEP AUDIO changes the tempo and leaves the loop playing as it was', async () => {
  const harness = await startWithLoop();

  await changeTempo(harness, 100, 'KEEP AUDIO');
  await playUntil(harness, 5 * BAR_FRAMES);

  expect(harness.getProject().bpm).toBe(100);
  expect(getPlaybackError(harness, 4.5 * BAR_FRAMES, [1.5 * BAR_FRAMES])).toBeLessThan(1e-6);
});

describe('STRETCH LOOPS', () => {
  test('restarts a playing and a muted loop on the downbeat after a mid-bar stretch', async () => {
    const barFrames = 128_000; // 90 BPM
    const input = createPlayerInput((frame) => (frame % barFrames === 0 ? 0.3 : 0));
    const harness = await startLooperSession({ project: { bpm: 90 }, input });
    await harness.recordLoop(0, 1);
    await harness.recordLoop(1, 1);
    harness.sendToTrack(1, 'padActivated');
    await harness.processFrames(barFrames / 2);

    await changeTempo(harness, 110, 'STRETCH LOOPS');
    await harness.processFrames(1000);
    harness.sendToTrack(1, 'padActivated');
    const barFrame = getNextBarFrame(harness);
    await playUntil(harness, barFrame + BEAT_FRAMES);

    // Only both loops together exceed this threshold.
    const output = harness.getOutput(barFrame - 5000, barFrame + 5000);
    expect(findAttackFrames(output, 0.45)).toEqual([5000]);
  });

  test('plays the original recording in phase after undo', async () => {
    const harness = await startWithLoop();
    await changeTempo(harness, 100, 'STRETCH LOOPS');
    await harness.processFrames(BAR_FRAMES);

    harness.session.history.undo();
    await harness.processFrames(1000);
    const barFrame = getNextBarFrame(harness);
    await playUntil(harness, barFrame + BEAT_FRAMES);

    expect(getPlaybackError(harness, barFrame + 500, [BAR_FRAMES + 500])).toBeLessThan(1e-6);
  });

  test('plays the take and its overdub unchanged back at the recorded tempo', async () => {
    const harness = await startWithLoop();
    harness.sendToTrack(0, 'dubPressed');
    await playUntil(harness, 3 * BAR_FRAMES);
    harness.sendToTrack(0, 'dubPressed');
    await harness.finishTake();
    await changeTempo(harness, 77.7, 'STRETCH LOOPS');

    await changeTempo(harness, 120, 'STRETCH LOOPS');
    await harness.processFrames(1000);
    const barFrame = getNextBarFrame(harness);
    await playUntil(harness, barFrame + BAR_FRAMES);

    const inputFrames = [1.5 * BAR_FRAMES, 2.5 * BAR_FRAMES];
    expect(getPlaybackError(harness, barFrame + BAR_FRAMES / 2, inputFrames)).toBeLessThan(1e-6);
  });

  test('keeps the tempo when its progress is cancelled', async () => {
    const harness = await startWithLoop();
    await beginStretch(harness, 100);

    harness.getPrompt().dismissAction.onPress();
    await harness.waitUntilIdle();

    expect([harness.getProject().bpm, harness.getLoop(0).bpm]).toEqual([120, 120]);
    expect([harness.getPrompt(), ...harness.errors]).toEqual([undefined]);
  });

  test('closes its progress when another project opens', async () => {
    const harness = await startWithLoop();
    await beginStretch(harness, 100);

    harness.session.projectStore.openProject(createEmptyProject());
    await new Promise(setImmediate);

    expect(harness.getPrompt()).toBeUndefined();
  });

  test('continues when SAVE AS gives the project another ID', async () => {
    const harness = await startWithLoop();
    await beginStretch(harness, 100);

    harness.session.projectStore.applyUntrackedEdit((project) => ({ ...project, id: 'copy' }));
    await harness.waitUntilIdle();

    expect(harness.getLoop(0).bpm).toBe(100);
  });

  test('keeps an undo that was pressed during its progress', async () => {
    const harness = await startWithLoop();
    await harness.recordLoop(1, 1);
    await beginStretch(harness, 100);

    harness.session.history.undo();
    await harness.waitUntilIdle();

    expect([harness.getLoop(0).bpm, harness.getLoop(1)]).toEqual([100, null]);
  });

  test.each([
    ['its progress', (harness) => beginStretch(harness, 100)],
    [
      'its undo',
      async (harness) => {
        await changeTempo(harness, 100, 'STRETCH LOOPS');
        harness.session.history.undo();
      },
    ],
  ])('refuses a take during %s', async (_, beginTempoChange) => {
    const harness = await startWithLoop();
    await beginTempoChange(harness);

    harness.tapPad(1);
    await harness.waitUntilIdle();

    expect(harness.getTrackStates()[1]).toBe('empty');
    expect(harness.getToastMessages()).toEqual(['Wait for the tempo change to finish']);
  });
});
