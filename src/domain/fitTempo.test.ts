import fc from 'fast-check';

import { addLoop, createLoopProject } from '../../test/support/projectFixtures';
import { BAR_TICKS } from '../../test/support/timing';
import { findTempoFit, fitTempo, isFreeLoop } from './fitTempo';
import { convertTakeSampleToSeconds, getLoopAudioId } from './loop';
import { convertSecondsToTicks, convertTicksToSeconds } from './musicalTime';
import { stretchLoops } from './tempo';
import { resetTrim, trimLoop } from './trim';

function createFreeProject(seconds) {
  return createLoopProject({ startTick: 700, lengthTicks: convertSecondsToTicks(seconds, 120) });
}

function fitFirstLoop(project) {
  const { loop } = project.tracks[0];
  return fitTempo(project, loop, findTempoFit(project, loop));
}

test.each([
  [4.8, { barCount: 2, bpm: 100 }],
  [7.5, { barCount: 4, bpm: 128 }],
  [1.2, { barCount: 1, bpm: 200 }],
  [0.9, null],
])('fits a loop of %d s at the tempo nearest to 120 BPM', (seconds, expectedFit) => {
  const project = createFreeProject(seconds);

  expect(findTempoFit(project, project.tracks[0].loop)).toEqual(expectedFit);
});

test('puts the start of the region on 1:1 and its end on a barline', () => {
  const project = trimLoop(createFreeProject(6), 0, { start: 10_000, end: 240_400 }, null);

  const fitted = fitFirstLoop(project);

  expect(fitted.tracks[0].loop).toMatchObject({
    anchorTick: fitted.originTick,
    periodTicks: 2 * BAR_TICKS,
    trimStartSample: 10_000,
    trimEndSample: 240_400,
  });
});

test('keeps the audio of a stretched loop and the time of its samples', () => {
  const project = stretchLoops(createFreeProject(4.8), 97.3);
  const { loop } = project.tracks[0];

  const fitted = fitFirstLoop(project).tracks[0].loop;

  expect(getLoopAudioId(fitted)).toBe(getLoopAudioId(loop));
  expect(convertTakeSampleToSeconds(fitted, 9000)).toBeCloseTo(
    convertTakeSampleToSeconds(loop, 9000),
    9,
  );
});

test('never leaves a gap after the take, and cuts at most 0.25% from it', () => {
  const property = fc.property(fc.double({ min: 1.01, max: 100, noNaN: true }), (seconds) => {
    const fitted = fitFirstLoop(createFreeProject(seconds));
    const { loop } = fitted.tracks[0];

    const periodSeconds = convertTicksToSeconds(loop.periodTicks, fitted.bpm);

    expect(isFreeLoop(fitted, loop)).toBe(false);
    expect(periodSeconds).toBeLessThan(seconds + 2 / 48_000);
    expect(periodSeconds).toBeGreaterThan(seconds * 0.9975);
  });

  fc.assert(property, { seed: 1 });
});

test('keeps a loop of the same length in time with the first', () => {
  const first = createFreeProject(4.8);
  const { lengthTicks } = first.tracks[0].loop;
  const project = addLoop(first, {
    trackIndex: 1,
    startTick: 700 + 1.5 * lengthTicks,
    lengthTicks,
  });

  const { loop } = fitFirstLoop(project).tracks[1];

  expect(loop.periodTicks).toBe(2 * BAR_TICKS);
  expect(loop.anchorTick).toBeCloseTo(3 * BAR_TICKS);
});

test('keeps a pattern of the base cycle in time with the first loop', () => {
  const project = createFreeProject(4.8);
  const { lengthTicks } = project.tracks[0].loop;
  const hits = [{ padIndex: 0, tick: lengthTicks / 2, durationTicks: 0 }];

  const { pattern } = fitFirstLoop({ ...project, pattern: { startTick: 700, lengthTicks, hits } });

  expect(pattern).toMatchObject({ startTick: 0, lengthTicks: 2 * BAR_TICKS });
  expect(pattern.hits[0].tick).toBeCloseTo(BAR_TICKS);
});

test('RESET still restores the whole take', () => {
  const project = trimLoop(createFreeProject(6), 0, { start: 10_000, end: 240_400 }, null);

  const { loop } = resetTrim(fitFirstLoop(project), 0).tracks[0];

  expect([loop.trimStartSample, loop.trimEndSample]).toEqual([0, 288_000]);
});
