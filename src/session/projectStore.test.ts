import { EMPTY_PROJECT } from '../../test/support/projectFixtures';
import { addTake } from '../domain/addTake';
import { updateTrack } from '../domain/loop';
import { createProjectStore, MAX_UNDO_STEPS } from './projectStore';

const TAKE = {
  kind: 'loop',
  takeId: 'take',
  trackIndex: 0,
  bpm: 120,
  startTick: 0,
  lengthTicks: 5760,
  sampleRate: 48_000,
  channelCount: 1,
  frameCount: 96_000,
};

const setField = (name, value) => (project) => ({ ...project, [name]: value });

test('undo restores the project before an edit', () => {
  const store = createProjectStore(EMPTY_PROJECT);
  store.applyEdit(setField('bpm', 90));

  store.undoEdit();

  expect(store.getProject()).toEqual(EMPTY_PROJECT);
});

test('redo restores an undone edit', () => {
  const store = createProjectStore(EMPTY_PROJECT);
  store.applyEdit(setField('bpm', 90));
  store.undoEdit();

  store.redoEdit();

  expect(store.getProject().bpm).toBe(90);
});

test('a new edit clears the redo stack', () => {
  const store = createProjectStore(EMPTY_PROJECT);
  store.applyEdit(setField('bpm', 90));
  store.undoEdit();

  store.applyEdit(setField('bpm', 100));

  expect(store.getState().redoStack).toEqual([]);
});

test('an edit that returns its argument is no undo step', () => {
  const store = createProjectStore(EMPTY_PROJECT);

  store.applyEdit((project) => project);

  expect(store.getState().undoStack).toEqual([]);
});

test('each gesture is one undo step', () => {
  const store = createProjectStore(EMPTY_PROJECT);

  for (const values of [
    [-1, -2, -3],
    [-4, -5],
  ]) {
    values.forEach((value) => store.applyGestureEdit('master', setField('masterGainDb', value)));
    store.endGesture('master');
  }

  expect(store.getState().undoStack.map((project) => project.masterGainDb)).toEqual([0, -3]);
});

test('two interleaved gestures are two undo steps', () => {
  const store = createProjectStore(EMPTY_PROJECT);

  for (const value of [-1, -2, -3]) {
    store.applyGestureEdit('master', setField('masterGainDb', value));
    store.applyGestureEdit('loops', setField('loopsGainDb', value));
  }

  expect(store.getState().undoStack).toHaveLength(2);
});

test.each([
  ['name', 'Renamed'],
  ['isClickEnabled', false],
  ['isPatternEnabled', false],
])('undo retains %s', (name, value) => {
  const store = createProjectStore(EMPTY_PROJECT);
  store.applyEdit(setField('bpm', 90));
  store.applyUntrackedEdit(setField(name, value));

  store.undoEdit();

  expect(store.getProject()).toEqual({ ...EMPTY_PROJECT, [name]: value });
});

test('undo retains the mute of a loop', () => {
  const store = createProjectStore(addTake(EMPTY_PROJECT, TAKE));
  store.applyEdit(setField('masterGainDb', -3));
  store.applyUntrackedEdit((project) => updateTrack(project, 0, { isMuted: true }));

  store.undoEdit();

  expect(store.getProject().tracks[0].isMuted).toBe(true);
});

test('the undo stack keeps the latest MAX_UNDO_STEPS projects', () => {
  const store = createProjectStore(EMPTY_PROJECT);

  for (let step = 1; step <= MAX_UNDO_STEPS + 5; step++)
    store.applyEdit(setField('bpm', 40 + step));

  expect(store.getState().undoStack).toHaveLength(MAX_UNDO_STEPS);
  expect(store.getState().undoStack[0].bpm).toBe(45);
});

test('opening a project clears the history', () => {
  const store = createProjectStore(EMPTY_PROJECT);
  store.applyEdit(setField('bpm', 90));

  store.openProject({ ...EMPTY_PROJECT, id: 'other' });

  expect(store.getState().undoStack).toEqual([]);
});

test('undo of a gesture retains an edit that was made during it', () => {
  const store = createProjectStore(EMPTY_PROJECT);
  store.applyGestureEdit('master', setField('masterGainDb', -1));
  store.applyEdit((project) => addTake(project, TAKE));
  store.applyGestureEdit('master', setField('masterGainDb', -2));
  store.endGesture('master');

  store.undoEdit();

  expect(store.getProject().tracks[0].loop).not.toBeNull();
});
