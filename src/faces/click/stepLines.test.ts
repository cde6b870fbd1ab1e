import { SUBDIVISIONS, TIME_SIGNATURES } from '../../domain/musicalTime';
import { getStepLines, MAX_STEPS_PER_LINE } from './stepLines';

const ALL_GRIDS = TIME_SIGNATURES.flatMap((timeSignature) =>
  SUBDIVISIONS.map((subdivision) => ({ timeSignature, subdivision })),
);

test.each([
  ['4/4', 'eighth', [8]],
  ['12/8', 'eighth', [12]],
  ['4/4', 'sixteenth', [8, 8]],
  ['5/4', 'sixteenth', [12, 8]],
  ['9/8', 'sixteenth', [12, 6]],
  ['12/8', 'sixteenth', [12, 12]],
])('%s in %s steps has lines of %j', (timeSignature, subdivision, expectedLengths) => {
  const lines = getStepLines({ timeSignature, subdivision });

  expect(lines.map((line) => line.length)).toEqual(expectedLengths);
});

test('no line is longer than the maximum', () => {
  const lengths = ALL_GRIDS.flatMap(getStepLines).map((line) => line.length);

  expect(Math.max(...lengths)).toBe(MAX_STEPS_PER_LINE);
});

test('every line starts on a beat', () => {
  for (const [firstColumn] of ALL_GRIDS.flatMap(getStepLines)) {
    expect(firstColumn.countText).toMatch(/^\d+$/);
  }
});

test('counts sixteenths by their beats and off-beats', () => {
  const [line] = getStepLines({ timeSignature: '3/4', subdivision: 'sixteenth' });

  expect(line.map((column) => column.countText).join('')).toBe('1·&·2·&·3·&·');
});
