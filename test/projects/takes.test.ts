import fs from 'node:fs';

import { getLoopId } from '../../src/domain/loop';
import { getProjectDirectory } from '../../src/storage/paths';
import { createTemporaryDirectory } from '../support/cleanup';
import { createFaults } from '../support/faults';
import { runWithFileSizeLimit } from '../support/fileSizeLimit';
import { launchAfterCrash, relaunchSession } from '../support/launches';
import {
  addLoop,
  answerOperation,
  applyEdit,
  getProjectNames,
  listProjectFiles,
  openNewestProject,
  playProject,
  saveWithName,
  tapTrack,
} from '../support/projects';
import { startSessionHarness } from '../support/sessionHarness';
import { createSineSource, getToneAmplitude } from '../support/signals';

const SAMPLE_RATE = 48_000;
const LOW_FREE_BYTE_COUNT = 99_000_000;

const getLoop = (harness) => harness.getProject().tracks[0].loop;
const isTakeActive = (harness) => harness.session.takes.hasActiveTake();
const hasManifest = (harness) => listProjectFiles(harness).some((name) => name.endsWith('.json'));

/** Leaves a free take of a 440 Hz tone running. */
async function recordTone(seconds, options) {
  const harness = await startSessionHarness({ ...options, input: createSineSource(440) });
  await applyEdit(harness, { quantize: 'free', isClickEnabled: false });
  await tapTrack(harness, 0);
  await harness.processFrames(seconds * SAMPLE_RATE);
  return harness;
}

async function endTake(harness) {
  await tapTrack(harness, 0);
  await harness.processFrames(2000);
}

/** Processes audio, which a take needs in order to end, until `promise` settles. */
async function finishTaskWithAudio(harness, promise) {
  await harness.processFrames(2000);
  return harness.finishTask(promise);
}

describe('a finished take', () => {
  test('is saved at once and its manifest is deleted', async () => {
    const harness = await recordTone(0.5);

    await endTake(harness);

    expect(hasManifest(harness)).toBe(false);
    expect(getLoop(await launchAfterCrash(harness))).toEqual(getLoop(harness));
  });

  test('keeps its manifest while the save fails', async () => {
    const faults = createFaults();
    const harness = await recordTone(0.5, faults);
    faults.shouldFail = (name) => name === 'batch';

    await endTake(harness);

    expect(hasManifest(harness)).toBe(true);
  });
});

test('a take that fills the disk ends with a notice and opens at the next launch', async () => {
  const harness = await recordTone(0.5);

  runWithFileSizeLimit(4 * SAMPLE_RATE, () => {
    harness.soundCard.processFrames(3 * SAMPLE_RATE);
    harness.nativeEngine.waitUntilIdle();
  });
  await harness.processFrames(2000);

  expect(harness.toasts.at(-1).message).toBe('Storage is full. The recording ended and is kept.');
  const output = await playProject(await relaunchSession(harness), SAMPLE_RATE);
  expect(getToneAmplitude(output.subarray(0.8 * SAMPLE_RATE), 440)).toBeCloseTo(0.5, 2);
});

describe('after a crash', () => {
  test('at least 9 s of a 10 s take play again, with a notice', async () => {
    const harness = await launchAfterCrash(await recordTone(10));

    const output = await playProject(harness, 9 * SAMPLE_RATE);

    expect(getLoop(harness).trimEndSample).toBeGreaterThanOrEqual(9 * SAMPLE_RATE);
    expect(getToneAmplitude(output.subarray(8 * SAMPLE_RATE), 440)).toBeCloseTo(0.5, 2);
    expect(harness.toasts).toEqual([{ kind: 'notice', message: 'Recovered your last recording' }]);
  });

  test('the first take of a project that was never changed is recovered', async () => {
    const harness = await startSessionHarness({ input: createSineSource(440) });
    await tapTrack(harness, 0);
    await harness.processFrames(6 * SAMPLE_RATE);

    const relaunched = await launchAfterCrash(harness);

    expect(getLoop(relaunched)).not.toBeNull();
    expect(getProjectNames(relaunched)).toEqual(['Untitled 1']);
  });

  test('a take that is recovered late does not replace a newer loop', async () => {
    const harness = await recordTone(1);
    const directory = harness.resolvePath(getProjectDirectory(harness.getProject().id));
    const takeDirectory = createTemporaryDirectory();
    fs.cpSync(directory, takeDirectory, { recursive: true });
    harness.session.history.undo();
    await harness.processFrames(2000);
    await addLoop(harness, 0, { id: 'newer' });
    await saveWithName(harness, 'Song');
    fs.cpSync(takeDirectory, directory, { recursive: true });

    const { tracks } = (await relaunchSession(harness)).getProject();

    expect(getLoopId(tracks[0].loop)).toBe('newer');
    expect(tracks[1].loop).not.toBeNull();
  });

  test('a take is recovered only once', async () => {
    const harness = await launchAfterCrash(await recordTone(2));

    const relaunched = await relaunchSession(harness);

    expect(relaunched.getProject()).toEqual(harness.getProject());
    expect(relaunched.toasts).toEqual([]);
  });
});

describe('changing project', () => {
  test('first finishes a running take, which stays in its own project', async () => {
    const harness = await recordTone(0.5);

    await finishTaskWithAudio(harness, harness.session.library.openNewProject());

    expect(getLoop(harness)).toBeNull();
    expect((await openNewestProject(harness)).tracks[0].loop).not.toBeNull();
  });

  test('works while a call has stopped the audio stream', async () => {
    const harness = await startSessionHarness();
    await tapTrack(harness, 0);
    harness.device.setState({ isInterrupted: true });

    expect(await harness.finishTask(harness.session.library.openNewProject())).toBe(true);
  });

  test('SAVE AS puts a running take in the copy', async () => {
    const harness = await recordTone(0.5);

    const saving = harness.session.library.saveProjectAs();
    await finishTaskWithAudio(harness, answerOperation(harness, saving, 'SAVE COPY', 'Copy'));

    const relaunched = await relaunchSession(harness);
    expect(relaunched.getProject().name).toBe('Copy');
    expect(Object.values(relaunched.session.audioCache.getState())).toEqual(['ready']);
  });
});

describe('before a take', () => {
  const startWithLowStorage = () =>
    startSessionHarness({ system: { freeByteCount: LOW_FREE_BYTE_COUNT } });

  test('recording starts synchronously when no prompt is needed', async () => {
    const harness = await startSessionHarness();
    const startRecording = jest.fn();

    harness.session.takes.runWhenReadyToRecord(true, startRecording);

    expect(startRecording).toHaveBeenCalledTimes(1);
  });

  test('less than 100 MB of storage gives a warning, and CANCEL arms nothing', async () => {
    const harness = await startWithLowStorage();

    await tapTrack(harness, 0);
    expect(harness.getPrompt().title).toBe('Storage is almost full');
    await harness.answerPrompt('CANCEL');

    expect(isTakeActive(harness)).toBe(false);
  });

  test('RECORD ANYWAY arms the track, and the next take starts without a prompt', async () => {
    const harness = await startWithLowStorage();
    await tapTrack(harness, 0);
    const startRecording = jest.fn();

    await harness.answerPrompt('RECORD ANYWAY');
    harness.session.takes.runWhenReadyToRecord(true, startRecording);

    expect(isTakeActive(harness)).toBe(true);
    expect(startRecording).toHaveBeenCalledTimes(1);
  });

  test('storage that was freed since the last measurement gives no warning', async () => {
    const harness = await startWithLowStorage();
    harness.system.setState({ freeByteCount: 100_000_000 });

    await tapTrack(harness, 0);

    expect(isTakeActive(harness)).toBe(true);
  });

  test('storage that ran low since the last measurement gives a toast', async () => {
    const harness = await startSessionHarness();
    harness.system.setState({ freeByteCount: LOW_FREE_BYTE_COUNT });

    await tapTrack(harness, 0);

    expect(harness.toasts.at(-1).message).toBe('Storage is almost full: 99 MB free');
  });

  test('a project that the database does not hold refuses to record', async () => {
    const faults = createFaults();
    faults.shouldFail = (name) => name === 'batch';
    const harness = await startSessionHarness(faults);

    await tapTrack(harness, 0);

    expect(isTakeActive(harness)).toBe(false);
    expect(harness.getPrompt().title).toBe('Recording needs a saved project');
  });
});
