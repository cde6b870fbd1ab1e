import fs from 'node:fs';

import { relaunchSession } from '../../test/support/launches';
import { addLoop, answerOperation, getProjectNames } from '../../test/support/projects';
import { startSessionHarness } from '../../test/support/sessionHarness';
import { clearLoop } from '../domain/loop';
import { getProjectDirectory } from '../storage/paths';
import { TUTORIAL_STEPS } from './tutorial';

async function startPractice(harness) {
  await harness.finishTask(harness.session.tutorial.startSteps());
  harness.session.projectStore.applyEdit((project) => ({ ...project, bpm: 77 }));
}

const finishTutorial = (harness) => harness.finishTask(harness.session.tutorial.finishTutorial());

test('the tutorial is shown at the first launch only', async () => {
  const harness = await startSessionHarness();
  expect(harness.session.tutorial.getState().stage).toBe('welcome');
  await finishTutorial(harness);

  const relaunched = await relaunchSession(harness);

  expect(relaunched.session.tutorial.getState().stage).toBe('closed');
});

test('the first tutorial ends on Perform with a new empty project', async () => {
  const harness = await startSessionHarness();
  await startPractice(harness);
  harness.session.tutorial.goToStep(TUTORIAL_STEPS.length - 1);

  await finishTutorial(harness);

  expect(harness.session.navigation.getState().faceId).toBe('perform');
  expect(harness.getProject()).toMatchObject({ name: 'Untitled 1', bpm: 120 });
  expect(getProjectNames(harness)).toEqual([]);
});

test('a replay returns to the open project, unchanged', async () => {
  const harness = await startSessionHarness();
  await addLoop(harness, 0);
  const expectedProject = harness.getProject();
  await startPractice(harness);

  await finishTutorial(harness);

  expect(harness.getProject()).toEqual(expectedProject);
  expect(getProjectNames(harness)).toEqual([expectedProject.name]);
});

test('the directory of the practice project is deleted', async () => {
  const harness = await startSessionHarness();
  await startPractice(harness);
  const directory = harness.resolvePath(getProjectDirectory(harness.getProject().id));

  await finishTutorial(harness);

  expect(fs.existsSync(directory)).toBe(false);
});

test('a practice project that the player renames is not deleted', async () => {
  const harness = await startSessionHarness();
  await startPractice(harness);
  harness.session.projectStore.applyUntrackedEdit((project) => ({ ...project, name: 'Keeper' }));

  await finishTutorial(harness);

  expect(harness.getProject()).toMatchObject({ name: 'Keeper', bpm: 77 });
});

test('opening another project ends the tutorial', async () => {
  const harness = await startSessionHarness();
  await startPractice(harness);

  await harness.finishTask(harness.session.library.openNewProject());
  await harness.waitUntilIdle();

  expect(harness.session.tutorial.getState().stage).toBe('closed');
  expect(getProjectNames(harness)).toEqual([]);
});

test('turning the box manually moves to the step of the face in view', async () => {
  const harness = await startSessionHarness();
  await startPractice(harness);

  harness.session.navigation.goToFace('master');

  expect(TUTORIAL_STEPS[harness.session.tutorial.getState().stepIndex].id).toBe('master');
});

test('a replay retains the undo history and the audio that only it references', async () => {
  const harness = await startSessionHarness();
  await addLoop(harness, 0);
  harness.session.projectStore.applyEdit((project) => clearLoop(project, 0));
  await startPractice(harness);
  await finishTutorial(harness);

  harness.session.history.undo();
  await harness.waitUntilIdle();

  expect(harness.session.audioCache.getState()).toEqual({ loop0: 'ready' });
});

test('a tutorial that is restarted from within still returns to the open project', async () => {
  const harness = await startSessionHarness();
  await addLoop(harness, 0);
  const expectedId = harness.getProject().id;
  await startPractice(harness);

  await startPractice(harness);
  await finishTutorial(harness);

  expect(harness.getProject().id).toBe(expectedId);
});

test('a practice project that the player saves is not deleted', async () => {
  const harness = await startSessionHarness();
  await startPractice(harness);
  const saving = harness.session.library.saveProject();
  await answerOperation(harness, saving, 'CANCEL');

  await finishTutorial(harness);

  expect(harness.getProject()).toMatchObject({ name: 'Untitled 1', bpm: 77 });
});

test('a first tutorial that a relaunch interrupts still ends with a new empty project', async () => {
  const harness = await startSessionHarness();
  await startPractice(harness);
  harness.system.setState({ isForeground: false });
  await harness.waitUntilIdle();
  const relaunched = await relaunchSession(harness);

  await finishTutorial(relaunched);

  expect(relaunched.getProject()).toMatchObject({ name: 'Untitled 1', bpm: 120 });
});
