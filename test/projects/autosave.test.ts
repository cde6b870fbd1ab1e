import { AUTOSAVE_DELAY_MS } from '../../src/session/library/autosave';
import { createFaults } from '../support/faults';
import { launchAfterCrash, relaunchSession } from '../support/launches';
import { addLoop, applyEdit } from '../support/projects';
import { startSessionHarness } from '../support/sessionHarness';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

async function advanceTime(harness, milliseconds) {
  jest.advanceTimersByTime(milliseconds);
  await harness.waitUntilIdle();
}

const getStoredBpm = async (harness) => (await launchAfterCrash(harness)).getProject().bpm;

test('saves 2 s after a change, and not before', async () => {
  const harness = await startSessionHarness();
  await applyEdit(harness, { bpm: 90 });

  await advanceTime(harness, 1999);
  expect(await getStoredBpm(harness)).toBe(120);
  await advanceTime(harness, 1);
  expect(await getStoredBpm(harness)).toBe(90);
});

test('saves every 2 s during continuous editing', async () => {
  const faults = createFaults();
  const harness = await startSessionHarness(faults);
  faults.writeNames = [];

  for (let bpm = 101; bpm <= 160; bpm++) {
    await applyEdit(harness, { bpm });
    await advanceTime(harness, 100);
  }

  expect(faults.writeNames).toEqual(['batch', 'batch', 'batch']);
  expect(await getStoredBpm(harness)).toBe(160);
});

test('saves at once when the app enters the background', async () => {
  const harness = await startSessionHarness();
  await applyEdit(harness, { bpm: 90 });

  harness.system.setState({ isForeground: false });
  await harness.waitUntilIdle();

  expect(await getStoredBpm(harness)).toBe(90);
});

test('shows a failed save once, however often it is retried', async () => {
  const faults = createFaults();
  const harness = await startSessionHarness(faults);
  faults.shouldFail = () => true;
  await applyEdit(harness, { bpm: 90 });

  for (let attempt = 0; attempt < 3; attempt++) await advanceTime(harness, AUTOSAVE_DELAY_MS);

  expect(harness.toasts).toEqual([{ kind: 'error', message: expect.stringMatching(/not save/) }]);
  expect(harness.session.library.getState().saveFailure).not.toBeNull();
});

test('retries a failed save without a further change', async () => {
  const faults = createFaults();
  const harness = await startSessionHarness(faults);
  faults.shouldFail = () => true;
  await applyEdit(harness, { bpm: 90 });
  await advanceTime(harness, AUTOSAVE_DELAY_MS);

  faults.shouldFail = () => false;
  await advanceTime(harness, AUTOSAVE_DELAY_MS);

  expect(await getStoredBpm(harness)).toBe(90);
  expect(harness.session.library.getState().saveFailure).toBeNull();
});

test('stores a loop again whose removal failed to save and was undone', async () => {
  const faults = createFaults();
  const harness = await startSessionHarness(faults);
  await addLoop(harness, 0, { barCount: 0.25 });
  await advanceTime(harness, AUTOSAVE_DELAY_MS);
  faults.shouldFail = () => true;
  harness.session.history.undo();
  await advanceTime(harness, AUTOSAVE_DELAY_MS);

  faults.shouldFail = () => false;
  harness.session.history.redo();
  await advanceTime(harness, AUTOSAVE_DELAY_MS);

  expect(harness.session.library.getState().saveFailure).toBeNull();
  expect((await relaunchSession(harness)).getProject()).toEqual(harness.getProject());
});

test('writes nothing after the session is closed', async () => {
  const faults = createFaults();
  const harness = await startSessionHarness(faults);
  await applyEdit(harness, { bpm: 90 });
  faults.writeNames = [];

  harness.session.close();
  await advanceTime(harness, AUTOSAVE_DELAY_MS);

  expect(faults.writeNames).toEqual([]);
});

test('keeps the settings across a relaunch', async () => {
  const harness = await startSessionHarness();
  const changes = { tutorialDone: true, roundTripSecondsByRoute: { 'Studio 2×2': 0.0114 } };

  harness.session.settings.setState(changes);
  await harness.waitUntilIdle();

  expect((await relaunchSession(harness)).session.settings.getState()).toMatchObject(changes);
});

test('stores the shape of the first loop as the thumbnail', async () => {
  const harness = await startSessionHarness();
  const createChannels = (count) => [new Float32Array(count).fill(0.5, 0, count / 4 - 10)];
  await addLoop(harness, 0, { barCount: 0.25, createChannels });

  await advanceTime(harness, AUTOSAVE_DELAY_MS);

  const [summary] = (await relaunchSession(harness)).session.library.getState().projects;
  expect(summary.thumbnail).toBe('9'.repeat(9) + '0'.repeat(27));
});
