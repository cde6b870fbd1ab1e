import fs from 'node:fs';

import { getAudioFilePath } from '../../src/storage/paths';
import { createFaults } from '../support/faults';
import { relaunchSession } from '../support/launches';
import {
  addLoop,
  answerOperation,
  applyEdit,
  getProjectNames,
  listProjectFiles,
  openNewestProject,
  playProject,
  saveWithName,
  startWithSong,
} from '../support/projects';
import { startSessionHarness } from '../support/sessionHarness';
import { getMaxDifference, getPeak } from '../support/signals';
import { BAR_FRAMES } from '../support/timing';

const startNewProject = (harness) => harness.finishTask(harness.session.library.openNewProject());

describe('a new project', () => {
  test('is not in the list before its first change, also after a relaunch', async () => {
    const harness = await relaunchSession(await startSessionHarness());

    expect(harness.getProject().name).toBe('Untitled 1');
    expect(getProjectNames(harness)).toEqual([]);
  });

  test('takes the next free number', async () => {
    const harness = await startSessionHarness();
    await applyEdit(harness, { bpm: 90 });

    await startNewProject(harness);

    expect(harness.getProject()).toMatchObject({ name: 'Untitled 2', bpm: 120 });
    expect(getProjectNames(harness)).toEqual(['Untitled 1']);
  });

  test('is removed entirely when it is never changed', async () => {
    const harness = await startSessionHarness();
    const { id } = harness.getProject();

    await startNewProject(harness);

    expect(listProjectFiles(harness, id)).toBeNull();
  });
});

describe('SAVE', () => {
  test('writes an untitled project before it prompts for a name', async () => {
    const harness = await startSessionHarness();

    void harness.session.library.saveProject();
    await harness.waitUntilIdle();

    expect(harness.getPrompt().title).toBe('Name this project');
    expect(getProjectNames(await relaunchSession(harness))).toEqual(['Untitled 1']);
  });

  test.each(['Ünï “q” \'a\' "b" / \\ %_;--', '夜の電車 🚃', 'أغنية', '🇯🇵'.repeat(40), '120'])(
    'keeps the name %s',
    async (name) => {
      const harness = await startSessionHarness();

      await answerOperation(harness, harness.session.library.saveProject(), 'SAVE NAME', name);

      expect(getProjectNames(await relaunchSession(harness))).toEqual([name]);
    },
  );
});

describe('opening a project', () => {
  test('first writes the pending changes of the open one', async () => {
    const harness = await startWithSong();
    await applyEdit(harness, { masterGainDb: -3 });

    await startNewProject(harness);

    expect((await openNewestProject(await relaunchSession(harness))).masterGainDb).toBe(-3);
  });

  test('does not change its modified date', async () => {
    const harness = await startWithSong();
    const { projects } = harness.session.library.getState();
    await startNewProject(harness);

    await openNewestProject(harness);

    expect((await relaunchSession(harness)).session.library.getState().projects).toEqual(projects);
  });

  test('lets the player stay when the open project cannot be saved', async () => {
    const faults = createFaults();
    const harness = await startWithSong(faults);
    faults.shouldFail = () => true;
    await applyEdit(harness, { masterGainDb: -3 });

    await answerOperation(harness, harness.session.library.openNewProject(), 'STAY HERE');

    expect(harness.getProject()).toMatchObject({ name: 'Song', masterGainDb: -3 });
  });

  test('plays its own audio when another project uses the same audio ID', async () => {
    const harness = await startWithSong();
    const expected = await playProject(harness);
    const songId = harness.getProject().id;
    await startNewProject(harness);
    await addLoop(harness, 0, { createChannels: (count) => [new Float32Array(count)] });

    await harness.finishTask(harness.session.library.openProject(songId));

    expect(getMaxDifference(await playProject(harness), expected)).toBe(0);
  });

  test('marks a loop whose file is missing and loads the rest', async () => {
    const harness = await startWithSong();
    fs.rmSync(harness.resolvePath(getAudioFilePath(harness.getProject().id, 'loop0')));

    const { session } = await relaunchSession(harness);

    expect(session.audioCache.getState()).toEqual({ loop0: 'failed', pad2: 'ready' });
  });
});

describe('SAVE AS', () => {
  const saveAs = (harness, name) =>
    answerOperation(harness, harness.session.library.saveProjectAs(), 'SAVE COPY', name);

  test('sends later edits to the copy only', async () => {
    const harness = await startWithSong();
    const original = harness.getProject();
    await saveAs(harness, 'Remix');
    await applyEdit(harness, { masterGainDb: -9 });

    await harness.finishTask(harness.session.library.openProject(original.id));

    expect(harness.getProject()).toEqual(original);
    expect(await openNewestProject(harness)).toMatchObject({ name: 'Remix', masterGainDb: -9 });
  });

  test('does not interrupt playback', async () => {
    const harness = await startWithSong();
    const expected = await playProject(harness);
    const startFrame = harness.getFrame();
    harness.session.engine.play();
    await harness.processFrames(BAR_FRAMES / 3);

    await saveAs(harness, 'Remix');
    await harness.processFrames(BAR_FRAMES);

    const output = harness.getOutput(startFrame, startFrame + BAR_FRAMES);
    expect(getMaxDifference(output, expected)).toBe(0);
  });

  test('lets undo bring back a loop, even after the original is deleted', async () => {
    const harness = await startSessionHarness();
    await addLoop(harness, 0);
    const original = await saveWithName(harness, 'Song');
    const expected = await playProject(harness);
    await addLoop(harness, 0, {
      id: 'other',
      createChannels: (count) => [new Float32Array(count)],
    });
    await saveAs(harness, 'Remix');
    await harness.finishTask(harness.session.library.discardProject(original.id));

    harness.session.history.undo();

    expect(getMaxDifference(await playProject(harness), expected)).toBe(0);
    expect(harness.getProject().name).toBe('Remix');
  });
});

describe('RENAME', () => {
  test('changes a project that is not open, and nothing else in it', async () => {
    const harness = await startWithSong();
    const song = harness.getProject();
    await startNewProject(harness);

    const renaming = harness.session.library.renameProject(song.id);
    await answerOperation(harness, renaming, 'SAVE NAME', '  Ballad ');

    expect(await openNewestProject(await relaunchSession(harness))).toEqual({
      ...song,
      name: 'Ballad',
    });
  });

  test('moves a project that is not open to the top of the list', async () => {
    const harness = await startWithSong();
    const { id } = harness.getProject();
    await startNewProject(harness);
    await saveWithName(harness, 'Sketch');

    await answerOperation(
      harness,
      harness.session.library.renameProject(id),
      'SAVE NAME',
      'Ballad',
    );

    expect(getProjectNames(harness)).toEqual(['Ballad', 'Sketch']);
  });
});

describe('DUPLICATE', () => {
  test('gives a copy that plays unchanged after the original is deleted', async () => {
    const harness = await startWithSong();
    const { library } = harness.session;
    const { id } = harness.getProject();
    const expected = await playProject(harness);

    await harness.finishTask(library.duplicateProject(id));
    await answerOperation(harness, library.deleteProject(id), 'DELETE PROJECT');
    const relaunched = await relaunchSession(harness);

    expect((await openNewestProject(relaunched)).name).toBe('Song copy');
    expect(getPeak(expected)).toBeGreaterThan(0.1);
    expect(getMaxDifference(await playProject(relaunched), expected)).toBe(0);
  });

  test('is refused when the copy would not fit', async () => {
    const harness = await startWithSong({ system: { freeByteCount: 5_000_000 } });

    await harness.finishTask(harness.session.library.duplicateProject(harness.getProject().id));

    expect(harness.getPrompt().message).toMatch(/needs 10 MB of storage and 5.0 MB is free/);
    expect(getProjectNames(harness)).toEqual(['Song']);
  });
});

describe('DELETE', () => {
  test('opens a new empty project in place of the open one', async () => {
    const harness = await startWithSong();

    const deletion = harness.session.library.deleteProject(harness.getProject().id);
    await answerOperation(harness, deletion, 'DELETE PROJECT');

    expect(harness.getProject()).toMatchObject({ name: 'Untitled 1', sources: [] });
  });

  test('keeps the project when the confirmation is cancelled', async () => {
    const harness = await startWithSong();

    const deletion = harness.session.library.deleteProject(harness.getProject().id);
    await answerOperation(harness, deletion, 'CANCEL');

    expect(getProjectNames(harness)).toEqual(['Song']);
  });

  test('leaves a project that can still be saved when it fails', async () => {
    const faults = createFaults();
    const harness = await startWithSong(faults);
    const { id } = harness.getProject();
    await startNewProject(harness);
    faults.shouldFail = () => true;
    await harness.finishTask(harness.session.library.discardProject(id));
    faults.shouldFail = () => false;

    await openNewestProject(harness);
    await saveWithName(harness, 'Still here');

    expect((await relaunchSession(harness)).getProject()).toEqual(harness.getProject());
  });
});
