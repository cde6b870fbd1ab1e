import { convertTicksToSeconds, getBarStartTick, getMeter, getStepTicks } from './musicalTime';

test('a bar of 6/8 at 120 BPM lasts 1.5 s', () => {
  expect(convertTicksToSeconds(getMeter('6/8').ticksPerBar, 120)).toBe(1.5);
});

test.each([
  ['4/4', 'quarter', 4],
  ['4/4', 'triplet', 12],
  ['5/4', 'sixteenth', 20],
  ['7/8', 'quarter', 4],
  ['7/8', 'triplet', 11],
  ['7/8', 'swing', 7],
  ['12/8', 'eighth', 12],
  ['12/8', 'sixteenth', 24],
])('%s in %s has %i steps', (timeSignature, subdivision, expectedCount) => {
  expect(getStepTicks(timeSignature, subdivision)).toHaveLength(expectedCount);
});

test('swing puts every second eighth at 11/18 of the quarter note', () => {
  expect(getStepTicks('3/4', 'swing')).toEqual([0, 880, 1440, 2320, 2880, 3760]);
});

test.each([
  [100, 100],
  [5859, 100],
  [5860, 5860],
  [99, -5660],
])('with a barline at tick 100, the bar of tick %i starts at %i', (tick, expectedTick) => {
  expect(getBarStartTick(tick, 100, 5760)).toBe(expectedTick);
});
