import { createLoopProject } from '../../test/support/projectFixtures';
import { getLoopAudioId } from './loop';
import { getLoadedProjectByteCount } from './memory';
import { getTappedBpm, normalizeBpm, setBpm, stretchLoops } from './tempo';

test.each([
  [92.54, 92.5],
  [12, 40],
  [999, 240],
])('normalizes %d BPM to %d', (bpm, expectedBpm) => {
  expect(normalizeBpm(bpm)).toBe(expectedBpm);
});

test('needs two taps for a tempo', () => {
  expect(getTappedBpm([1000])).toBeNull();
});

test('averages uneven taps', () => {
  expect(getTappedBpm([0, 590, 1220, 1800])).toBe(100);
});

test('follows the latest eight taps', () => {
  const slowTapsMs = [-3000, -2000, -1000];
  const fastTapsMs = [0, 400, 800, 1200, 1600, 2000, 2400, 2800];

  expect(getTappedBpm([...slowTapsMs, ...fastTapsMs])).toBe(150);
});

test('leaves the loops unchanged when only the BPM is set', () => {
  const project = createLoopProject();

  expect(setBpm(project, 90).tracks).toBe(project.tracks);
});

test('plays the original recording after a stretch back to its tempo', () => {
  const project = stretchLoops(stretchLoops(createLoopProject(), 87.3), 120);

  expect(getLoopAudioId(project.tracks[0].loop)).toBe('take0');
});

test('doubles the loaded audio at half the tempo', () => {
  const project = createLoopProject();

  expect(getLoadedProjectByteCount(stretchLoops(project, 60))).toBe(
    2 * getLoadedProjectByteCount(project),
  );
});
