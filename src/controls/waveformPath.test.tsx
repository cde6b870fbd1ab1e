import { createWaveformPath, resamplePeaks } from './waveformPath';

test('resampling keeps the highest peak of each span', () => {
  expect(resamplePeaks([0, 0.5, 0.25, 0, 0, 1], 3)).toEqual([0.5, 0.25, 1]);
});

test('resampling repeats peaks when there are fewer than bars', () => {
  expect(resamplePeaks([0.5, 1], 4)).toEqual([0.5, 0.5, 1, 1]);
});

test('a half-scale waveform fills the middle half of the height', () => {
  const bounds = createWaveformPath([0.5], { width: 100, height: 40 }).getBounds();

  expect([bounds.y, bounds.height]).toEqual([10, 20]);
});
