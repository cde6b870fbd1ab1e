// Each directory of test/fixtures was written by the app at that format version. They are never
// regenerated: a new version adds a directory.
import fs from 'node:fs';
import path from 'node:path';

import { BACKUP_FORMAT_VERSION } from '../../src/export/backupManifest';
import { SCHEMA_VERSION } from '../../src/storage/schema';
import { restoreBackup } from '../support/archives';
import { createTemporaryDirectory } from '../support/cleanup';
import { relaunchSession } from '../support/launches';
import { openNewestProject, playProject, saveWithName } from '../support/projects';
import { startSessionHarness } from '../support/sessionHarness';
import { getToneAmplitude } from '../support/signals';

const FIXTURES_DIRECTORY = path.join(__dirname, '../fixtures');
const NEWEST_VERSION = Math.max(SCHEMA_VERSION, BACKUP_FORMAT_VERSION);
const VERSIONS = Array.from({ length: NEWEST_VERSION }, (_, index) => index + 1);

describe.each(VERSIONS)('version %i', (version) => {
  const directory = path.join(FIXTURES_DIRECTORY, `version-${version}`);
  const expected = JSON.parse(fs.readFileSync(path.join(directory, 'expected.json'), 'utf8'));

  function launchOnFixture() {
    const dataDirectory = createTemporaryDirectory();
    fs.cpSync(path.join(directory, 'data'), dataDirectory, { recursive: true });
    return startSessionHarness({ dataDirectory });
  }

  async function expectAllAudio(harness) {
    const statuses = Object.values(harness.session.audioCache.getState());
    expect(statuses).toEqual(['ready', 'ready', 'ready']);
    const output = await playProject(harness, 2400);
    expect(getToneAmplitude(output, 440)).toBeCloseTo(0.22, 1);
    expect(getToneAmplitude(output, 880)).toBeGreaterThan(0.08);
  }

  test('the stored project and settings open whole', async () => {
    const harness = await launchOnFixture();

    expect(harness.getProject()).toMatchObject(expected.project);
    expect(harness.session.settings.getState()).toMatchObject(expected.settings);
    await expectAllAudio(harness);
  });

  test('the stored project can be saved again', async () => {
    const harness = await launchOnFixture();

    await saveWithName(harness, 'Renamed');

    const project = (await relaunchSession(harness)).getProject();
    expect(project).toMatchObject({ ...expected.project, name: 'Renamed' });
  });

  test('the backup restores whole', async () => {
    const harness = await startSessionHarness();

    await restoreBackup(harness, fs.readFileSync(path.join(directory, 'backup.zip')));

    const project = await openNewestProject(harness);
    expect(project).toMatchObject({ ...expected.project, id: project.id });
    await expectAllAudio(harness);
  });
});
