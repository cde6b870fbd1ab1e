import { addSound, createLoopProject, EMPTY_PROJECT } from '../../test/support/projectFixtures';
import { relocateTake } from './addTake';

test('moves a sample from a pad that holds a sound to an empty pad', () => {
  const project = addSound(EMPTY_PROJECT, 0, 1000);

  expect(relocateTake(project, { kind: 'sample', padIndex: 0 }).padIndex).toBe(1);
});

test('leaves a take on its track when that is empty', () => {
  expect(relocateTake(EMPTY_PROJECT, { kind: 'loop', trackIndex: 2 }).trackIndex).toBe(2);
});

test('moves an overdub to the track that holds its loop', () => {
  const project = createLoopProject({ trackIndex: 3 });
  const take = { kind: 'overdub', trackIndex: 0, loopId: 'take3' };

  expect(relocateTake(project, take).trackIndex).toBe(3);
});
