import fs from 'node:fs';

import { exportFile } from '../support/archives';
import { createFaults } from '../support/faults';
import { addPattern, applyEdit, playProject, startWithSong } from '../support/projects';
import { startSessionHarness } from '../support/sessionHarness';
import { getMaxDifference } from '../support/signals';
import { BAR_TICKS } from '../support/timing';

const listCache = (harness) => fs.readdirSync(harness.directories.cache);

/** Pauses the zip at its first chunk until `resume` is called. */
function createPause() {
  const pause = { isReached: false };
  const resumed = new Promise((resolve) => (pause.resume = resolve));
  pause.wrapServices = (services) => ({
    ...services,
    waitForIdle() {
      pause.isReached = true;
      return resumed;
    },
  });
  return pause;
}

describe('while an export runs', () => {
  async function startPausedExport() {
    const pause = createPause();
    const harness = await startWithSong(pause);
    harness.session.navigation.goToFace('projects');
    const exporting = harness.session.library.exportProject('stems', 1);
    await harness.waitUntil(() => pause.isReached);
    return { harness, pause, exporting };
  }

  test('the project still plays', async () => {
    const expected = await playProject(await startWithSong());
    const { harness } = await startPausedExport();

    expect(getMaxDifference(await playProject(harness), expected)).toBe(0);
  });

  test('CANCEL shares nothing and leaves no file or message', async () => {
    const { harness, pause, exporting } = await startPausedExport();

    await harness.answerPrompt('CANCEL');
    pause.resume();
    await harness.finishTask(exporting);

    expect([harness.sharedFiles, listCache(harness)]).toEqual([[], []]);
    expect(harness.getPrompt()).toBeUndefined();
  });

  test.each([
    ['on another face', (harness) => harness.session.navigation.goToFace('perform')],
    ['in another app', (harness) => harness.system.setState({ isForeground: false })],
  ])('the share sheet waits for a tap if the player is %s', async (_, leave) => {
    const { harness, pause } = await startPausedExport();
    leave(harness);

    pause.resume();
    await harness.waitUntil(() => harness.getPrompt()?.title === 'Your stems are ready');
    expect(harness.sharedFiles).toEqual([]);
    await harness.answerPrompt('SHARE');

    expect(harness.sharedFiles).toHaveLength(1);
  });
});

describe('an export that cannot complete', () => {
  test('is refused before any write when storage is short', async () => {
    const harness = await startSessionHarness({ system: { freeByteCount: 15_000_000 } });

    await exportFile(harness, 'stems', 4);

    expect(harness.getPrompt().message).toMatch(/needs 17 MB of storage and 15 MB is free/);
    expect(listCache(harness)).toEqual([]);
  });

  test('is refused before any write above 4 GB', async () => {
    const harness = await startSessionHarness();
    await applyEdit(harness, { bpm: 40 });
    await addPattern(harness, 0, [], 96 * BAR_TICKS);

    await exportFile(harness, 'stems', 16);

    expect(harness.getPrompt().message).toBe('The file would be 5.3 GB, and the limit is 4.0 GB.');
    expect(listCache(harness)).toEqual([]);
  });

  test('shows the error and removes its partial files when a write fails', async () => {
    const faults = createFaults();
    const harness = await startWithSong(faults);
    faults.shouldFail = (name) => name === 'appendBytes' && faults.writeNames.length > 40;

    await exportFile(harness, 'stems');

    expect(harness.getPrompt()).toMatchObject({
      title: 'Could not export',
      message: expect.stringMatching(/Storage is full/),
    });
    expect(listCache(harness)).toEqual([]);
  });
});
