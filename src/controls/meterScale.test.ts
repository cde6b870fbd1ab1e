import { convertLevelToMeterPosition } from './meterScale';

test.each([
  [-60, 0],
  [-36, 0.125],
  [-12, 0.5],
  [-6, 0.75],
  [0, 1],
  [6, 1],
])('%d dB lies at position %d', (levelDb, expected) => {
  expect(convertLevelToMeterPosition(10 ** (levelDb / 20))).toBeCloseTo(expected);
});

test.each([0, NaN])('a level of %d rests at position 0', (level) => {
  expect(convertLevelToMeterPosition(level)).toBe(0);
});
