import { BAR_TICKS, BEAT_TICKS } from '../../../test/support/timing';
import { getMeter } from '../../domain/musicalTime';
import { getTakeCaption, getTakeSpanTicks } from './takeProgress';

const meter = getMeter('4/4');

test.each([
  [-1.5 * BEAT_TICKS, NaN, 'IN 2 BEATS'],
  [-1, NaN, 'IN 1 BEAT'],
  [-BAR_TICKS - 50, NaN, 'IN 4 BEATS'],
  [0, NaN, 'REC 1:1'],
  [2 * BAR_TICKS + 2 * BEAT_TICKS, 4 * BAR_TICKS, 'REC 3:3'],
  [3 * BAR_TICKS + 2 * BEAT_TICKS, 4 * BAR_TICKS, 'ENDS IN 2'],
])('at tick %d of a take that ends at %d, shows %s', (audibleTick, endTick, expectedCaption) => {
  expect(getTakeCaption({ audibleTick, startTick: 0, endTick }, meter)).toBe(expectedCaption);
});

test.each([
  [1, NaN, 4],
  [4.1, NaN, 8],
  [40, NaN, 64],
  [2.5, 3, 3],
])('after %d bars of a take of %d bars, the ring spans %d', (bars, lengthBars, expectedBars) => {
  const timing = { audibleTick: bars * BAR_TICKS, startTick: 0, endTick: lengthBars * BAR_TICKS };

  expect(getTakeSpanTicks(timing, meter)).toBe(expectedBars * BAR_TICKS);
});
