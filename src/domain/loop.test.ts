import { addLoop, createEmptyProject, createLoopProject } from '../../test/support/projectFixtures';
import { BAR_FRAMES, BAR_TICKS, BEAT_TICKS } from '../../test/support/timing';
import {
  addOverdub,
  clearLoop,
  getBaseCycleTicks,
  getCycleTicks,
  getLoopAudioId,
  getOverdubAudioId,
} from './loop';
import { stretchLoops } from './tempo';

const overdubFile = { id: 'dub', sampleRate: 48_000, channelCount: 1, frameCount: 1000 };

test('makes the bar in which the first loop began 1:1', () => {
  const project = createLoopProject({ startTick: 5 * BAR_TICKS + BEAT_TICKS });

  expect(project.originTick).toBe(5 * BAR_TICKS);
});

test('does not change 1:1 or the base cycle when a second loop is added', () => {
  const first = createLoopProject({ lengthTicks: BAR_TICKS });

  const project = addLoop(first, { trackIndex: 1, startTick: 3 * BAR_TICKS });

  expect([project.originTick, getBaseCycleTicks(project)]).toEqual([0, BAR_TICKS]);
});

test('puts the brackets of a take that was cut short on its complete bars', () => {
  const project = createLoopProject({ lengthTicks: BAR_TICKS, frameCount: 150_000 });

  expect(project.tracks[0].loop.trimEndSample).toBe(BAR_FRAMES);
});

test('transfers the base cycle and 1:1 to a remaining loop when the first is cleared', () => {
  const second = { trackIndex: 2, startTick: 3 * BAR_TICKS, lengthTicks: 2 * BAR_TICKS };

  const project = clearLoop(addLoop(createLoopProject(), second), 0);

  expect([project.originTick, getBaseCycleTicks(project)]).toEqual([3 * BAR_TICKS, 2 * BAR_TICKS]);
});

test('returns 1:1 to the start of the pattern when the last loop is cleared', () => {
  const pattern = { startTick: BAR_TICKS, lengthTicks: 2 * BAR_TICKS, hits: [] };
  const project = addLoop(createEmptyProject({ pattern }), { startTick: 4 * BAR_TICKS });

  expect(clearLoop(project, 0).originTick).toBe(BAR_TICKS);
});

test('has no base cycle after the last loop is cleared', () => {
  expect(getBaseCycleTicks(clearLoop(createLoopProject(), 0))).toBeNull();
});

test.each([
  ['LENGTH', { ...createLoopProject(), recordLengthBars: 8 }, 8],
  ['the base cycle without a LENGTH', createLoopProject({ lengthTicks: 3 * BAR_TICKS }), 3],
  ['the default without loops', createEmptyProject(), 2],
  ['the default when the first loop is under a beat', createLoopProject({ lengthTicks: 9 }), 2],
])('takes the cycle from %s', (_, project, expectedBarCount) => {
  expect(getCycleTicks(project, 2)).toBe(expectedBarCount * BAR_TICKS);
});

test('predicts the audio ID of a stretched loop after an overdub', () => {
  const project = stretchLoops(createLoopProject(), 97.3);
  const take = { trackIndex: 0, loopId: 'take0', bpm: 97.3 };

  const overdubbed = addOverdub(project, take, overdubFile);

  expect(getLoopAudioId(overdubbed.tracks[0].loop)).toBe(
    getOverdubAudioId(project.tracks[0].loop, 'dub'),
  );
});

test('ignores an overdub of a loop that the track no longer holds', () => {
  const project = createLoopProject();

  expect(addOverdub(project, { trackIndex: 0, loopId: 'other' }, overdubFile)).toBe(project);
});
