import fc from 'fast-check';

import { EMPTY_PROJECT as project } from '../../test/support/projectFixtures';
import { BAR_TICKS } from '../../test/support/timing';
import { addLoopTake } from './loop';
import { SUBDIVISIONS, TIME_SIGNATURES } from './musicalTime';
import { addPatternHit, erasePadHits, quantizeHitTick, setHitDuration } from './padPattern';

function addLoop(lengthTicks) {
  const audioFile = { id: 'take', sampleRate: 48_000, channelCount: 1, frameCount: 1_000_000 };
  const take = { ...audioFile, trackIndex: 0, bpm: 120, startTick: BAR_TICKS, lengthTicks };
  return addLoopTake(project, take, audioFile);
}

describe('quantizing', () => {
  test.each([
    ['eighth', 170, 0],
    ['eighth', 190, 360],
    ['quarter', 400, 360],
    ['triplet', 400, 480],
    ['swing', 720, 880],
    ['sixteenth', BAR_TICKS - 100, BAR_TICKS],
    ['sixteenth', -100, 0],
  ])('with a click in %s moves tick %d to %d', (subdivision, tick, expected) => {
    expect(quantizeHitTick({ ...project, subdivision }, tick)).toBe(expected);
  });

  test('keeps the played tick in free mode', () => {
    expect(quantizeHitTick({ ...project, quantize: 'free' }, 170.5)).toBe(170.5);
  });

  test('counts the grid from 1:1', () => {
    expect(quantizeHitTick({ ...project, originTick: 100 }, 440)).toBe(460);
  });

  test('moves a hit by at most a third of a quarter note in every meter', () => {
    const anyGrid = fc.record({
      timeSignature: fc.constantFrom(...TIME_SIGNATURES),
      subdivision: fc.constantFrom(...SUBDIVISIONS),
    });
    fc.assert(
      fc.property(anyGrid, fc.nat(1_000_000), (grid, tick) => {
        const quantizedTick = quantizeHitTick({ ...project, ...grid }, tick);

        expect(Math.abs(quantizedTick - tick)).toBeLessThanOrEqual(480);
      }),
      { seed: 1 },
    );
  });
});

test.each([
  ['2 bars by default', project, 2 * BAR_TICKS],
  ['the base cycle', addLoop(3 * BAR_TICKS), 3 * BAR_TICKS],
  ['LENGTH when that is set', { ...addLoop(3 * BAR_TICKS), recordLengthBars: 4 }, 4 * BAR_TICKS],
])('a new pattern lasts %s', (_, initial, expected) => {
  expect(addPatternHit(initial, 0, 0).pattern.lengthTicks).toBe(expected);
});

test('a pattern made before any loop makes the bar of its first hit 1:1', () => {
  const { originTick, pattern } = addPatternHit(project, 0, 3 * BAR_TICKS + 360);

  expect([originTick, pattern.startTick, pattern.hits[0].tick]).toEqual([
    3 * BAR_TICKS,
    3 * BAR_TICKS,
    360,
  ]);
});

test('a pattern made over a loop keeps 1:1 and its phase against that loop', () => {
  const { originTick, pattern } = addPatternHit(addLoop(2 * BAR_TICKS), 0, 4 * BAR_TICKS);

  expect([originTick, pattern.startTick, pattern.hits[0].tick]).toEqual([
    BAR_TICKS,
    BAR_TICKS,
    BAR_TICKS,
  ]);
});

test('a later pass does not double a hit', () => {
  const sequenced = addPatternHit(project, 0, 360);

  expect(addPatternHit(sequenced, 0, 2 * BAR_TICKS + 360)).toBe(sequenced);
});

test('hits stay sorted and inside a pattern of any length', () => {
  const anyLength = fc.double({ min: 1440, max: 100_000, noNaN: true });
  const anyHits = fc.array(fc.tuple(fc.nat(15), fc.nat(10_000_000)), { minLength: 1 });
  fc.assert(
    fc.property(anyLength, anyHits, (lengthTicks, hits) => {
      const { pattern } = hits.reduce(
        (current, [padIndex, tick]) => addPatternHit(current, padIndex, tick),
        addLoop(lengthTicks),
      );

      const ticks = pattern.hits.map((hit) => hit.tick);
      expect(ticks).toEqual([...ticks].sort((first, second) => first - second));
      expect(ticks.every((tick) => tick >= 0 && tick < lengthTicks)).toBe(true);
    }),
    { seed: 1 },
  );
});

test.each([
  [1000, 1000],
  [0, 90],
  [5 * BAR_TICKS, 2 * BAR_TICKS],
])('a pad held for %d ticks gives a hit of %d', (heldTicks, expected) => {
  const held = setHitDuration(addPatternHit(project, 0, 360), 0, 360, heldTicks);

  expect(held.pattern.hits[0].durationTicks).toBe(expected);
});

test("erasing a pad's hits keeps those of other pads", () => {
  const sequenced = addPatternHit(addPatternHit(project, 0, 0), 1, 0);

  expect(erasePadHits(sequenced, 0).pattern.hits.map((hit) => hit.padIndex)).toEqual([1]);
});

test('erasing the last hits removes the pattern', () => {
  expect(erasePadHits(addPatternHit(project, 0, 0), 0).pattern).toBeNull();
});
