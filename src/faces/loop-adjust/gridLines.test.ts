import { getGridLines, getRulerLabels } from './gridLines';

const grid = { firstSample: 0, intervalSamples: 1000 };

test('lists the lines inside the viewport', () => {
  expect(getGridLines(grid, { startSample: 1500, sampleCount: 2000 }, 200, 10)).toEqual([
    { index: 2, x: 50 },
    { index: 3, x: 150 },
  ]);
});

test('thins out lines that would be closer than the minimum spacing', () => {
  const lines = getGridLines(grid, { startSample: 0, sampleCount: 64_000 }, 256, 50);

  expect(lines.map(({ index }) => index)).toEqual([0, 16, 32, 48, 64]);
});

test.each([
  [12_000, ['1', '2', '3', '4']],
  [4000, ['1:1', '1:2', '1:3', '1:4', '2:1']],
])('labels a view of %d samples with %j', (sampleCount, expectedTexts) => {
  const grids = { beatGrid: grid, barGrid: { ...grid, intervalSamples: 4000 } };

  const labels = getRulerLabels(grids, { startSample: 0, sampleCount }, 280);

  expect(labels.map(({ text }) => text)).toEqual(expectedTexts);
});
