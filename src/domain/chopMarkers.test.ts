import fc from 'fast-check';

import {
  addTappedMarker,
  getGridMarkers,
  getOnsetMarkers,
  getSliceRegions,
  GRID_DIVISIONS,
  moveMarker,
} from './chopMarkers';

const SAMPLE_RATE = 48_000;
const region = { startSample: 10_000, endSample: 50_000 };

const anyRegion = fc
  .tuple(fc.nat(100_000), fc.integer({ min: 1024, max: 100_000 }))
  .map(([startSample, length]) => ({ startSample, endSample: startSample + length }));

function getSliceLengths(markers) {
  return getSliceRegions(markers).map((slice) => slice.endSample - slice.startSample);
}

test('divides the region into equal slices', () => {
  expect(getGridMarkers(region, 4)).toEqual([10_000, 20_000, 30_000, 40_000, 50_000]);
});

test('gives grid slices that differ by at most one sample', () => {
  fc.assert(
    fc.property(anyRegion, fc.constantFrom(...GRID_DIVISIONS), (brackets, divisionCount) => {
      const lengths = getSliceLengths(getGridMarkers(brackets, divisionCount));

      expect(lengths).toHaveLength(divisionCount);
      expect(Math.max(...lengths) - Math.min(...lengths)).toBeLessThanOrEqual(1);
    }),
    { seed: 1 },
  );
});

test('starts a slice at each onset inside the region', () => {
  const onsets = [1000, 15_000, 30_000, 60_000];

  expect(getOnsetMarkers(region, onsets, SAMPLE_RATE)).toEqual([15_000, 30_000, 50_000]);
});

test('keeps the first hit when the start bracket is just inside it', () => {
  expect(getOnsetMarkers(region, [9900, 30_000], SAMPLE_RATE)).toEqual([10_000, 30_000, 50_000]);
});

test('keeps onset slices inside the region and at least 64 samples long', () => {
  const anyOnsets = fc.array(fc.nat(200_000)).map((onsets) => onsets.sort((a, b) => a - b));
  fc.assert(
    fc.property(anyRegion, anyOnsets, (brackets, onsets) => {
      const markers = getOnsetMarkers(brackets, onsets, SAMPLE_RATE);

      expect(markers[0]).toBeGreaterThanOrEqual(brackets.startSample);
      expect(markers.at(-1)).toBe(brackets.endSample);
      expect(Math.min(...getSliceLengths(markers))).toBeGreaterThanOrEqual(64);
    }),
    { seed: 1 },
  );
});

test('inserts a tapped marker in order', () => {
  expect(addTappedMarker([0, 9000, 20_000], 5000.4, SAMPLE_RATE)).toEqual([0, 5000, 9000, 20_000]);
});

test.each([
  ['on the first attack', 1000],
  ['before the audio is audible', -500],
  ['on an existing marker', 9000],
  ['past the end', 21_000],
])('ignores a tap %s', (_, sample) => {
  expect(addTappedMarker([0, 9000, 20_000], sample, SAMPLE_RATE)).toEqual([0, 9000, 20_000]);
});

test.each([
  [1, 0, [15_000, 15_064, 50_000]],
  [1, 99_000, [15_000, 49_936, 50_000]],
  [0, 0, [10_000, 30_000, 50_000]],
])('stops marker %d at its limit when it is moved to %d', (markerIndex, sample, expected) => {
  expect(moveMarker([15_000, 30_000, 50_000], markerIndex, sample, region)).toEqual(expected);
});
