import fc from 'fast-check';

import { addLoop, createEmptyProject, createLoopProject } from '../../test/support/projectFixtures';
import { BAR_FRAMES, BAR_TICKS, BEAT_FRAMES, BEAT_TICKS } from '../../test/support/timing';
import { convertTicksToTakeSample } from './loop';
import { getSampleGrid, getTrim, moveBracket, nudgeBracket, resetTrim, trimLoop } from './trim';

const project = createLoopProject();
const { loop } = project.tracks[0];
const fullTrim = getTrim(loop);
const beatGrid = getSampleGrid(project, loop, 'beat');

describe('moveBracket', () => {
  test.each([
    ['start', -50, 0],
    ['start', 999_999, 4 * BAR_FRAMES - 64],
    ['end', 0, 64],
    ['end', 999_999, 4 * BAR_FRAMES],
  ])('limits the %s bracket at sample %d to %d', (bracket, sample, expectedSample) => {
    expect(moveBracket(loop, fullTrim, bracket, sample, null)[bracket]).toBe(expectedSample);
  });

  test('snaps to the nearest beat', () => {
    expect(moveBracket(loop, fullTrim, 'end', 83_000, beatGrid).end).toBe(3 * BEAT_FRAMES);
  });

  test('keeps a snapped bracket one beat from the other', () => {
    expect(moveBracket(loop, fullTrim, 'end', 0, beatGrid).end).toBe(BEAT_FRAMES);
  });

  test('snaps to the barlines that passed during a take that began on beat 2', () => {
    const lateProject = createLoopProject({ startTick: BEAT_TICKS });
    const lateLoop = lateProject.tracks[0].loop;
    const barGrid = getSampleGrid(lateProject, lateLoop, 'bar');

    expect(moveBracket(lateLoop, fullTrim, 'start', 60_000, barGrid).start).toBe(3 * BEAT_FRAMES);
  });

  test('stays when no grid line is in range', () => {
    const trim = { start: 100, end: 20_000 };

    expect(
      moveBracket(loop, trim, 'start', 5000, { firstSample: -500, intervalSamples: BAR_FRAMES }),
    ).toBe(trim);
  });

  test('keeps every region inside the take and at least 64 samples long', () => {
    const move = fc.record({
      bracket: fc.constantFrom('start', 'end'),
      sample: fc.integer({ min: -BAR_FRAMES, max: 5 * BAR_FRAMES }),
      grid: fc.constantFrom(null, beatGrid),
    });
    const property = fc.property(fc.array(move), (moves) => {
      const { start, end } = moves.reduce(
        (trim, { bracket, sample, grid }) => moveBracket(loop, trim, bracket, sample, grid),
        fullTrim,
      );
      return start >= 0 && end <= 4 * BAR_FRAMES && end - start >= 64;
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('nudgeBracket', () => {
  test.each([
    ['one sample without a grid', 1000, 1, null, 1001],
    ['one beat from a beat', BEAT_FRAMES, 1, beatGrid, 2 * BEAT_FRAMES],
    ['to the next beat from just before it', BEAT_FRAMES - 9, 1, beatGrid, BEAT_FRAMES],
    ['to the previous beat from just after it', BEAT_FRAMES + 9, -1, beatGrid, BEAT_FRAMES],
    ['nowhere before the take', 0, -1, beatGrid, 0],
  ])('moves %s', (_, start, direction, grid, expectedStart) => {
    const trim = nudgeBracket(loop, { ...fullTrim, start }, 'start', direction, grid);

    expect(trim.start).toBe(expectedStart);
  });

  test('never moves against its direction', () => {
    const trim = { start: 4 * BAR_FRAMES - 100, end: 4 * BAR_FRAMES };

    expect(nudgeBracket(loop, trim, 'start', 1, beatGrid)).toBe(trim);
  });
});

describe('trimLoop', () => {
  test('gives a snapped region an exact period and its recorded position at any tempo', () => {
    const bpm = fc.integer({ min: 400, max: 2400 }).map((tenths) => tenths / 10);
    const beats = fc.uniqueArray(fc.integer({ min: 1, max: 16 }), { minLength: 2, maxLength: 2 });
    const property = fc.property(bpm, beats, (bpm, beats) => {
      const [startBeat, endBeat] = beats.toSorted((left, right) => left - right);
      const original = addLoop(createEmptyProject({ bpm }));
      const take = original.tracks[0].loop;
      const grid = getSampleGrid(original, take, 'beat');
      const { intervalSamples } = grid;
      const shortened = moveBracket(take, getTrim(take), 'end', endBeat * intervalSamples, grid);
      const trim = moveBracket(take, shortened, 'start', startBeat * intervalSamples, grid);

      expect(trimLoop(original, 0, trim, { tick: 777, sample: 5 }).tracks[0].loop).toMatchObject({
        anchorTick: startBeat * BEAT_TICKS,
        periodTicks: (endBeat - startBeat) * BEAT_TICKS,
      });
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  test('shortens the period by exactly one sample', () => {
    const trimmed = trimLoop(project, 0, { start: 0, end: 4 * BAR_FRAMES - 1 }, null);

    expect(convertTicksToTakeSample(loop, trimmed.tracks[0].loop.periodTicks)).toBeCloseTo(383_999);
  });

  describe('with an unsnapped region', () => {
    const freeProject = createLoopProject({ lengthTicks: 4.1 * BAR_TICKS });
    const pattern = { startTick: 0, lengthTicks: BAR_TICKS, hits: [] };
    const position = { tick: 50 * BAR_TICKS, sample: 30_000 };
    const trim = { start: 1000, end: 71_000 };

    test('continues a free loop that plays alone from the playing sample', () => {
      const trimmed = trimLoop(freeProject, 0, trim, position).tracks[0].loop;

      const elapsedTicks = position.tick - trimmed.anchorTick;
      expect(1000 + (convertTicksToTakeSample(loop, elapsedTicks) % 70_000)).toBeCloseTo(30_000);
    });

    test.each([
      ['a quantized loop', project],
      [
        'a quantized loop that was trimmed before',
        trimLoop(project, 0, { start: 0, end: 90_001 }, null),
      ],
      ['a free loop beside another loop', addLoop(freeProject, { trackIndex: 1 })],
      ['a free loop beside a pattern', { ...freeProject, pattern }],
    ])('keeps %s at its recorded position', (_, original) => {
      const trimmed = trimLoop(original, 0, trim, position).tracks[0].loop;

      expect(convertTicksToTakeSample(loop, trimmed.anchorTick)).toBeCloseTo(trim.start);
    });

    test('keeps the phase against which a later loop was recorded', () => {
      const original = addLoop(trimLoop(freeProject, 0, trim, position), { trackIndex: 1 });

      const trimmed = trimLoop(original, 0, { ...trim, end: trim.end + 1 }, position);

      expect(trimmed.tracks[0].loop.anchorTick).toBeCloseTo(original.tracks[0].loop.anchorTick);
    });
  });

  test('moves 1:1 to the bar in which the trimmed first loop starts', () => {
    const trimmed = trimLoop(project, 0, { ...fullTrim, start: 2 * BAR_FRAMES }, null);

    expect(trimmed.originTick).toBe(2 * BAR_TICKS);
  });

  test.each([1, -1])('keeps 1:1 when a long-running loop is nudged by %d sample', (offset) => {
    const longTake = createLoopProject({ lengthTicks: BAR_TICKS, frameCount: 100_000 });
    const position = { tick: 50.5 * BAR_TICKS, sample: BAR_FRAMES / 2 };

    const trimmed = trimLoop(longTake, 0, { start: 0, end: BAR_FRAMES + offset }, position);

    expect(trimmed.originTick).toBe(0);
  });

  test('keeps 1:1 when another loop than the first is trimmed', () => {
    const twoLoops = addLoop(project, { trackIndex: 1 });

    expect(trimLoop(twoLoops, 1, { ...fullTrim, start: BAR_FRAMES }, null).originTick).toBe(0);
  });

  test('is no edit when the brackets end where they began', () => {
    expect(trimLoop(project, 0, fullTrim, { tick: 5, sample: 5 })).toBe(project);
  });
});

test('resetTrim restores the project as recorded', () => {
  const trimmed = trimLoop(project, 0, { start: 200_001, end: 300_000 }, { tick: 9, sample: 9 });

  expect(resetTrim(trimmed, 0)).toEqual(project);
});
