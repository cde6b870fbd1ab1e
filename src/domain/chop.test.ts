import fc from 'fast-check';

import { addSound, EMPTY_PROJECT, getBankRegions } from '../../test/support/projectFixtures';
import { chopSource, getChopRegion, getChopTargets, moveSliceMarker } from './chop';
import { getGridMarkers, GRID_DIVISIONS } from './chopMarkers';
import { movePadBracket, setPadSetting } from './pad';
import { addPatternHit } from './padPattern';

const project = addSound(EMPTY_PROJECT, 0, 8000);

function chopByGrid(current, divisionCount, padIndex = 0, bankIndex = 0) {
  const markers = getGridMarkers(getChopRegion(current, padIndex), divisionCount);
  return chopSource(current, padIndex, bankIndex, markers);
}

describe('a first chop', () => {
  test("counts the source's own pad as free", () => {
    const regions = getBankRegions(chopByGrid(addSound(EMPTY_PROJECT, 4), 8, 4));

    expect(regions).toEqual([0, 1, 2, 3, 4, 5, 6, 7].map((n) => [n * 1000, n * 1000 + 1000]));
  });

  test('works inside the brackets', () => {
    const trimmed = movePadBracket(project, 0, 'startSample', 2000);

    expect(getBankRegions(chopByGrid(trimmed, 2)).slice(0, 3)).toEqual([
      [2000, 5000],
      [5000, 8000],
      null,
    ]);
  });

  test('skips the pads of other sounds', () => {
    expect(getChopTargets(addSound(project, 1), 0, 0, 16)).toEqual([0, 2, 3, 4, 5, 6, 7]);
  });

  test("starts on the source's pad when the slices fit after it", () => {
    expect(getChopTargets(addSound(EMPTY_PROJECT, 4), 4, 0, 2)).toEqual([4, 5]);
  });

  test('keeps the first slices when there are more than free pads', () => {
    expect(getBankRegions(chopByGrid(project, 16)).at(-1)).toEqual([3500, 4000]);
  });

  test("gives each slice the settings of the source's pad", () => {
    const pitched = setPadSetting(project, 0, 'pitchSemitones', 3);

    expect(chopByGrid(pitched, 2).pads[1].settings.pitchSemitones).toBe(3);
  });

  test('changes nothing when the bank has no free pad', () => {
    const full = [8, 9, 10, 11, 12, 13, 14, 15].reduce((all, pad) => addSound(all, pad), project);

    expect(chopByGrid(full, 2, 0, 1)).toBe(full);
  });
});

describe('a second chop', () => {
  const chopped = chopByGrid(project, 8);

  test('divides the span of all slices and empties the surplus pads', () => {
    expect(getBankRegions(chopByGrid(chopped, 2, 5))).toEqual([
      [0, 4000],
      [4000, 8000],
      ...Array(6).fill(null),
    ]);
  });

  test('includes the slices that were discarded', () => {
    expect(getChopRegion(chopByGrid(project, 16), 3)).toEqual({ startSample: 0, endSample: 8000 });
  });

  test("ends at the last slice's bracket when that was moved", () => {
    expect(getChopRegion(movePadBracket(chopped, 7, 'endSample', 7500), 0).endSample).toBe(7500);
  });

  test("keeps each pad's settings", () => {
    const edited = setPadSetting(chopped, 1, 'gainDb', -6);

    expect(chopByGrid(edited, 4).pads[1].settings.gainDb).toBe(-6);
  });

  test('keeps the pattern hits', () => {
    const sequenced = addPatternHit(chopped, 1, 0);

    expect(chopByGrid(sequenced, 4).pattern).toBe(sequenced.pattern);
  });

  test('does not change the slices in the other bank', () => {
    const rechopped = chopByGrid(chopped, 2, 0, 1);

    expect(getBankRegions(rechopped, 0)).toEqual(getBankRegions(chopped, 0));
    expect(getBankRegions(rechopped, 1).filter(Boolean)).toHaveLength(2);
  });
});

test('never changes the pad of another sound', () => {
  const anyOtherPads = fc.uniqueArray(fc.integer({ min: 1, max: 15 }));
  const anyChops = fc.array(fc.tuple(fc.constantFrom(...GRID_DIVISIONS), fc.nat(1)));
  fc.assert(
    fc.property(anyOtherPads, anyChops, (otherPads, chops) => {
      const initial = otherPads.reduce((current, pad) => addSound(current, pad), project);

      const result = chops.reduce(
        (current, [divisionCount, bankIndex]) => chopByGrid(current, divisionCount, 0, bankIndex),
        initial,
      );

      expect(otherPads.map((pad) => result.pads[pad])).toEqual(
        otherPads.map((pad) => initial.pads[pad]),
      );
    }),
    { seed: 1 },
  );
});

describe('a marker', () => {
  const chopped = chopByGrid(project, 4);

  test('moves the boundary between two slices', () => {
    expect(getBankRegions(moveSliceMarker(chopped, 1, 2500)).slice(0, 2)).toEqual([
      [0, 2500],
      [2500, 4000],
    ]);
  });

  test('leaves every slice adjacent to the next and at least 64 samples long', () => {
    const anyMoves = fc.array(fc.tuple(fc.nat(3), fc.integer({ min: -1000, max: 9000 })));
    fc.assert(
      fc.property(anyMoves, (moves) => {
        const { pads, sources } = moves.reduce(
          (current, [padIndex, sample]) => moveSliceMarker(current, padIndex, sample),
          chopped,
        );

        pads.slice(0, 4).forEach(({ startSample, endSample }, index) => {
          expect([startSample, endSample]).toEqual(sources[0].markers.slice(index, index + 2));
          expect(endSample - startSample).toBeGreaterThanOrEqual(64);
        });
      }),
      { seed: 1 },
    );
  });
});
