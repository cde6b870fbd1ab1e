import { formatMusicalLength, formatSample } from './formatting';
import { getMeter } from './musicalTime';

test.each([
  ['4/4', 5760, '1 BAR'],
  ['4/4', 8640, '6 BEATS'],
  ['6/8', 8640, '2 BARS'],
  ['6/8', 720, '1 BEAT'],
  ['4/4', 5761, null],
])('formats a length in %s of %d ticks as %s', (timeSignature, ticks, expectedText) => {
  expect(formatMusicalLength(ticks, getMeter(timeSignature))).toBe(expectedText);
});

test.each([
  [0, '0'],
  [999, '999'],
  [6_144_000, '6 144 000'],
])('groups the digits of sample %d', (sample, expectedText) => {
  expect(formatSample(sample)).toBe(expectedText);
});
