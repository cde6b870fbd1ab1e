import { createHash } from 'node:crypto';
import fs from 'node:fs';

import { updateTrack } from '../../src/domain/loop';
import { getAudioFiles } from '../../src/domain/project';
import { getAudioFilePath } from '../../src/storage/paths';
import { createBackup, restoreBackup } from '../support/archives';
import { createFaults } from '../support/faults';
import { launchAfterCrash } from '../support/launches';
import { answerOperation, applyEdit, startWithSong, tapTrack } from '../support/projects';
import { createSineSource } from '../support/signals';

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

function hashAudioFiles(harness, project) {
  return getAudioFiles(project).map(({ id }) => {
    const bytes = fs.readFileSync(harness.resolvePath(getAudioFilePath(project.id, id)));
    return createHash('sha256').update(bytes).digest('hex');
  });
}

/** Every project with its audio, as the next launch finds it, without the values that differ by run. */
async function readStoredState(harness) {
  const launched = await launchAfterCrash(harness);
  const { library } = launched.session;
  const projects = {};
  for (const { id, name } of library.getState().projects) {
    await launched.finishTask(library.openProject(id));
    const project = { ...launched.getProject(), createdAt: 0 };
    projects[name] = { project, audioHashes: hashAudioFiles(launched, project) };
  }
  // With a listed project open there is no new one, so every directory belongs to a card.
  const directoryCount = fs.readdirSync(launched.resolvePath('documents/projects')).length;
  const strayDirectoryCount = directoryCount - Math.max(1, library.getState().projects.length);
  launched.close();
  const state = { projects, strayDirectoryCount, errors: launched.errors.map(String) };
  return JSON.parse(JSON.stringify(state).replace(UUID_PATTERN, 'uuid'));
}

async function saveEdits(harness) {
  await applyEdit(harness, (project) => ({
    ...updateTrack(project, 0, { loop: null }),
    baseTrackIndex: null,
    pattern: null,
    bpm: 90,
  }));
  await harness.finishTask(harness.session.library.saveProject());
}

async function startTake(harness) {
  await applyEdit(harness, { quantize: 'free' });
  await tapTrack(harness, 1);
  await harness.processFrames(12_000);
}

async function endTake(harness) {
  await tapTrack(harness, 1);
  await harness.processFrames(2000);
}

const OPERATIONS = {
  save: { run: saveEdits },
  'Save As': {
    run: (harness) =>
      answerOperation(harness, harness.session.library.saveProjectAs(), 'SAVE COPY', 'Copy'),
  },
  duplicate: {
    run: (harness) =>
      harness.finishTask(harness.session.library.duplicateProject(harness.getProject().id)),
  },
  delete: {
    run: (harness) =>
      harness.finishTask(harness.session.library.discardProject(harness.getProject().id)),
  },
  restore: { prepare: createBackup, run: restoreBackup },
  // The audio is on disk before the app writes anything, so the old state is never acceptable.
  'take completion': { prepare: startTake, run: endTake, mustComplete: true },
};

const FAILURE_MODES = {
  'one write fails': (writeIndex, failingIndex) => writeIndex === failingIndex,
  'the process ends at a write': (writeIndex, failingIndex) => writeIndex >= failingIndex,
};

async function runOperation(song, { prepare, run }, shouldFail) {
  const faults = createFaults();
  const harness = await launchAfterCrash(song, { ...faults, input: createSineSource(440) });
  const prepared = await prepare?.(harness);
  faults.writeNames = [];
  faults.shouldFail = () => shouldFail(faults.writeNames.length - 1);
  await run(harness, prepared);
  await harness.waitUntilIdle();
  const state = await readStoredState(harness);
  harness.close();
  return { state, writeNames: faults.writeNames };
}

describe.each(Object.entries(OPERATIONS))('%s', (_, operation) => {
  test.each(Object.entries(FAILURE_MODES))(
    'leaves the complete old or new state when %s',
    async (_mode, isFailing) => {
      const song = await startWithSong();
      const oldState = await readStoredState(song);
      const { state: newState, writeNames } = await runOperation(song, operation, () => false);
      const expectedStates = operation.mustComplete ? [newState] : [oldState, newState];
      expect(newState).not.toEqual(oldState);
      expect(newState).toMatchObject({ strayDirectoryCount: 0, errors: [] });

      for (const failingIndex of writeNames.keys()) {
        const shouldFail = (writeIndex) => isFailing(writeIndex, failingIndex);
        const { state } = await runOperation(song, operation, shouldFail);
        expect(expectedStates).toContainEqual(state);
      }
    },
  );
});
