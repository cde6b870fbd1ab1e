import fc from 'fast-check';

import { addSound, EMPTY_PROJECT } from '../../test/support/projectFixtures';
import { clearPad, getPadName, movePadBracket, setPadSetting } from './pad';
import { addPatternHit } from './padPattern';

const project = addSound(EMPTY_PROJECT, 0, 8000);

test('names pads by bank and slot', () => {
  expect([0, 7, 8, 15].map(getPadName)).toEqual(['A1', 'A8', 'B1', 'B8']);
});

test.each([
  ['pitchSemitones', 30, 24],
  ['pitchSemitones', -30, -24],
  ['eqLowDb', 13, 12],
  ['eqHighDb', -13, -12],
  ['attackMs', 5001, 5000],
  ['releaseMs', -1, 0],
  ['sustain', -0.5, 0],
])('clamps %s from %d to %d', (name, value, expected) => {
  expect(setPadSetting(project, 0, name, value).pads[0].settings[name]).toBe(expected);
});

test('returns the same project when a setting keeps its value', () => {
  expect(setPadSetting(project, 0, 'sustain', 2)).toBe(project);
});

test('does not change the settings of an empty pad', () => {
  expect(setPadSetting(project, 1, 'gainDb', -6)).toBe(project);
});

test('keeps the brackets inside the audio and 64 samples apart', () => {
  const move = fc.tuple(
    fc.constantFrom('startSample', 'endSample'),
    fc.double({ min: -1000, max: 9000, noNaN: true }),
  );
  fc.assert(
    fc.property(fc.array(move), (moves) => {
      const { startSample, endSample } = moves.reduce(
        (current, [edge, sample]) => movePadBracket(current, 0, edge, sample),
        project,
      ).pads[0];

      expect(startSample).toBeGreaterThanOrEqual(0);
      expect(endSample).toBeLessThanOrEqual(8000);
      expect(endSample - startSample).toBeGreaterThanOrEqual(64);
    }),
    { seed: 1 },
  );
});

test.each(['startSample', 'endSample'])('holds %s still in audio under 64 samples', (edge) => {
  const shortProject = addSound(EMPTY_PROJECT, 0, 4);

  expect(movePadBracket(shortProject, 0, edge, 2)).toBe(shortProject);
});

test('removes a source when its last pad is cleared', () => {
  expect(clearPad(project, 0)).toEqual(EMPTY_PROJECT);
});

test('keeps the pattern hits of a cleared pad', () => {
  const sequenced = addPatternHit(project, 0, 0);

  expect(clearPad(sequenced, 0).pattern).toBe(sequenced.pattern);
});
