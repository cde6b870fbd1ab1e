import fc from 'fast-check';

import {
  constrainValue,
  convertPositionToValue,
  convertValueToPosition,
  formatSigned,
  formatValueWithUnit,
  GAIN_PARAMETER,
  getAdjacentValue,
  parseDecimal,
} from './parameter';

const PITCH = { range: { min: -24, max: 24 }, step: 0.01, dragStep: 1, defaultValue: 0 };
const GRID = { range: { min: 2, max: 16 }, step: 1, values: [2, 4, 8, 16], defaultValue: 8 };

test.each([
  ['92.5', 92.5],
  ['92,5', 92.5],
  [' +3 ', 3],
  ['−6', -6],
  ['-6 dB', -6],
  ['.5', 0.5],
  ['80%', 80],
])('reads %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', '-', 'fast', '1.2.3', '1 2', '1e9', 'Infinity'])('rejects %j', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test.each([
  [30, 24],
  [-30, -24],
  [0.1 + 0.2, 0.3],
  [-0.001, 0],
])('constrains %d to %d', (value, expected) => {
  expect(constrainValue(PITCH, value)).toBe(expected);
});

test('a drag moves by the drag step', () => {
  expect(convertPositionToValue(PITCH, 0.53)).toBe(1);
});

test('detents are evenly spaced along the travel', () => {
  const values = [0, 1 / 3, 2 / 3, 1].map((position) => convertPositionToValue(GRID, position));

  expect(values).toEqual([2, 4, 8, 16]);
});

test('a typed value snaps to the nearest detent', () => {
  expect(constrainValue(GRID, 7)).toBe(8);
});

test('a screen reader stops at the last detent', () => {
  expect([getAdjacentValue(GRID, 8, 1), getAdjacentValue(GRID, 16, 1)]).toEqual([16, 16]);
});

test('a screen reader increment moves at the flat end of a taper', () => {
  const attack = { range: { min: 0, max: 5000 }, step: 1, taperExponent: 4, defaultValue: 0 };

  expect(getAdjacentValue(attack, 0, 1)).toBe(1);
});

test('every gain survives the conversion to a position and back', () => {
  const property = fc.property(fc.integer({ min: -600, max: 60 }), (tenthsOfDb) => {
    const position = convertValueToPosition(GAIN_PARAMETER, tenthsOfDb / 10);

    expect(convertPositionToValue(GAIN_PARAMETER, position)).toBe(tenthsOfDb / 10);
  });
  fc.assert(property, { seed: 1 });
});

test('a value that rounds to zero has no sign', () => {
  expect(formatSigned(-0.04, 1)).toBe('0.0');
});

test.each([
  [-3.5, '−3.5 dB'],
  [-60, 'Off'],
])('a gain of %d reads %j', (gainDb, expected) => {
  expect(formatValueWithUnit(GAIN_PARAMETER, gainDb)).toBe(expected);
});
