import SqliteDatabase from 'better-sqlite3';
import fs from 'node:fs';
import path from 'node:path';

import { updateTrack } from '../../src/domain/loop';
import { NewerDatabaseError } from '../../src/storage/openDatabase';
import { relaunchSession } from '../support/launches';
import {
  addLoop,
  applyEdit,
  getProjectNames,
  listProjectFiles,
  openNewestProject,
  playProject,
  saveWithName,
  startWithSong,
} from '../support/projects';
import { createSessionHarness, startSessionHarness } from '../support/sessionHarness';
import { createSignal, createSine, getMaxDifference, getToneAmplitude } from '../support/signals';

const getDatabasePath = ({ dataDirectory }) => path.join(dataDirectory, 'projects.db');

function executeSql(harness, sql) {
  new SqliteDatabase(getDatabasePath(harness)).exec(sql).close();
}

function writeFile(harness, appPath) {
  fs.mkdirSync(path.dirname(harness.resolvePath(appPath)), { recursive: true });
  fs.writeFileSync(harness.resolvePath(appPath), 'content');
}

function restartSession(harness, options) {
  harness.close();
  const next = createSessionHarness({ ...options, dataDirectory: harness.dataDirectory });
  return next.finishTask(next.session.start());
}

describe('reload', () => {
  test('renders a loop identically, seam included', async () => {
    const harness = await startSessionHarness();
    await addLoop(harness, 0, { createChannels: (count) => [createSine(110.125, count)] });
    await saveWithName(harness, 'Sine');
    const expected = await playProject(harness, 100_000);

    const relaunched = await relaunchSession(harness);

    expect(getToneAmplitude(expected, 110.125)).toBeCloseTo(0.5, 1);
    expect(getMaxDifference(await playProject(relaunched, 100_000), expected)).toBe(0);
  });

  test('keeps the region and the pitch of a 44.1 kHz loop at 48 kHz', async () => {
    const harness = await startSessionHarness({ sampleRate: 44_100 });
    const getFrequency = (frame) => (frame >= 22_050 && frame < 66_150 ? 1000 : 3000);
    const getSample = (frame) =>
      0.5 * Math.sin((2 * Math.PI * getFrequency(frame) * frame) / 44_100);
    const createChannels = (count) => [createSignal(count, getSample)];
    await addLoop(harness, 0, { sampleRate: 44_100, createChannels });
    const trim = { trimStartSample: 22_050, trimEndSample: 66_150, periodTicks: 2880 };
    await applyEdit(harness, (project) => ({
      ...updateTrack(project, 0, { loop: { ...project.tracks[0].loop, ...trim } }),
      isClickEnabled: false,
    }));
    await saveWithName(harness, 'Trimmed');

    const output = await playProject(
      await relaunchSession(harness, { sampleRate: 48_000 }),
      96_000,
    );

    expect(getToneAmplitude(output, 1000)).toBeCloseTo(0.5, 2);
    expect(getToneAmplitude(output, 3000)).toBeLessThan(0.005);
    expect(getMaxDifference(output.slice(1000, 47_000), output.slice(49_000, 95_000))).toBe(0);
  });
});

describe('a database that cannot be used', () => {
  test('makes the start fail and stays as it is when it is corrupt', async () => {
    const harness = await startWithSong();
    const bytes = fs.readFileSync(getDatabasePath(harness)).fill(0x55, 0, 100);
    fs.writeFileSync(getDatabasePath(harness), bytes);

    await expect(restartSession(harness)).rejects.toMatchObject({ code: 'SQLITE_NOTADB' });

    expect(fs.readFileSync(getDatabasePath(harness)).equals(bytes)).toBe(true);
  });

  test('makes the start fail and stays as it is when it is newer than the app', async () => {
    const harness = await startWithSong();
    writeFile(harness, 'documents/schema-versions/99');
    executeSql(harness, 'pragma user_version = 99');
    const bytes = fs.readFileSync(getDatabasePath(harness));

    await expect(restartSession(harness)).rejects.toThrow(NewerDatabaseError);

    expect(fs.readFileSync(getDatabasePath(harness)).equals(bytes)).toBe(true);
  });

  test('opens when the start is retried after the fault is cleared', async () => {
    const harness = await startWithSong();
    harness.close();
    const bytes = fs.readFileSync(getDatabasePath(harness));
    fs.writeFileSync(getDatabasePath(harness), 'not a database, but long enough to be read');
    const next = createSessionHarness({ dataDirectory: harness.dataDirectory });
    await expect(next.finishTask(next.session.start())).rejects.toBeDefined();

    fs.writeFileSync(getDatabasePath(harness), bytes);
    await next.finishTask(next.session.start());

    expect(next.getProject().name).toBe('Song');
  });

  test('is reported when the system has deleted it', async () => {
    const harness = await startWithSong();
    fs.rmSync(getDatabasePath(harness));

    expect((await relaunchSession(harness)).getPrompt().title).toBe('The project list was lost');
  });

  test("is retained from the platform's copy when the system has deleted it", async () => {
    const harness = await startWithSong();
    writeFile(harness, 'documents/database-copy/watermelon.db');
    fs.rmSync(getDatabasePath(harness));

    await relaunchSession(harness);

    const directory = harness.resolvePath('documents/lost-databases');
    const [timestamp] = fs.readdirSync(directory);
    expect(fs.readdirSync(path.join(directory, timestamp))).toEqual(['watermelon.db']);
  });

  test('retains the audio when the system has deleted it', async () => {
    const harness = await startWithSong();
    fs.rmSync(getDatabasePath(harness));

    await relaunchSession(await relaunchSession(harness));

    expect(listProjectFiles(harness)).toEqual(expect.arrayContaining(['loop0.wav', 'pad2.wav']));
  });
});

describe.each([
  ['a value out of range', 'update projects set bpm = 9000', /bpm/],
  ['invalid JSON', "update click_patterns set kick = '[0,'", /clickPattern.kick/],
  ['a missing row', 'delete from pads where slot = 3', /pads/],
  ['a missing audio record', 'delete from audio_files', /audioFile/],
  ['an ID that is a path', "update audio_files set audio_file_id = '../x'", /audioFile/],
])('a project with %s', (_, sql, expectedCause) => {
  async function launchWithDamagedSong() {
    const harness = await startWithSong();
    const { id, pads } = harness.getProject();
    await harness.finishTask(harness.session.library.duplicateProject(id));
    const idColumn = sql.includes('update projects') ? 'id' : 'project_id';
    executeSql(harness, `${sql} ${sql.includes('where') ? 'and' : 'where'} ${idColumn} = '${id}'`);
    return { harness: await relaunchSession(harness), id, pads };
  }

  test('is reported with its cause, and keeps its card and its files', async () => {
    const { harness, id } = await launchWithDamagedSong();

    expect(harness.getPrompt().message).toMatch(expectedCause);
    expect(getProjectNames(harness)).toEqual(['Song copy', 'Song']);
    expect(listProjectFiles(harness, id)).toEqual(['loop0.wav', 'pad2.wav']);
  });

  test('does not keep another project from opening', async () => {
    const { harness, pads } = await launchWithDamagedSong();

    expect(await openNewestProject(harness)).toMatchObject({ name: 'Song copy', pads });
  });
});

describe('cleanup', () => {
  async function startWithClearedLoop() {
    const harness = await startWithSong();
    await applyEdit(harness, (project) => updateTrack(project, 0, { loop: null }));
    await saveWithName(harness, 'Song');
    return harness;
  }

  test('keeps a cleared loop for undo while the project is open', async () => {
    expect(listProjectFiles(await startWithClearedLoop())).toContain('loop0.wav');
  });

  test('removes a cleared loop when the project is next opened', async () => {
    const harness = await relaunchSession(await startWithClearedLoop());

    expect(listProjectFiles(harness)).toEqual(['pad2.wav']);
  });

  test('keeps the audio of a take whose manifest cannot be read', async () => {
    const harness = await startWithSong();
    const directory = `documents/projects/${harness.getProject().id}`;
    writeFile(harness, `${directory}/take.take.json`);
    writeFile(harness, `${directory}/take.wav`);

    expect(listProjectFiles(await relaunchSession(harness))).toContain('take.wav');
  });

  test('removes a directory that no project owns', async () => {
    const harness = await startWithSong();
    writeFile(harness, 'documents/projects/interrupted-copy/loop0.wav');

    expect(listProjectFiles(await relaunchSession(harness), 'interrupted-copy')).toBeNull();
  });

  test('removes no directory when the project IDs cannot be read', async () => {
    const harness = await startWithSong();
    const { id } = harness.getProject();
    await harness.finishTask(harness.session.library.openNewProject());
    const failIdQueries = (adapter) =>
      Object.assign(adapter, { queryIds: (_, callback) => callback({ error: new Error('EIO') }) });

    await relaunchSession(harness, {
      wrapServices: (services) => ({
        ...services,
        createDatabaseAdapter: (options) => failIdQueries(services.createDatabaseAdapter(options)),
      }),
    });

    expect(listProjectFiles(harness, id)).toEqual(['loop0.wav', 'pad2.wav']);
  });

  test('removes stale exports and picked files at launch', async () => {
    const harness = await startSessionHarness();
    writeFile(harness, 'cache/exports/Song stems.zip');
    writeFile(harness, 'cache/picked');

    await relaunchSession(harness);

    expect(fs.readdirSync(harness.directories.cache)).toEqual([]);
  });
});
