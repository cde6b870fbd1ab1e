import { createPadHarness, renderPadHit } from '../support/engineCommands';
import { getSmoothToneSample, MAX_SMOOTH_STEP } from '../support/looperHarness';
import {
  createConstant,
  createSignal,
  findEndFrame,
  getMaxDifference,
  getMaxStep,
} from '../support/signals';

const ONE_SECOND = createConstant(1, 48_000);

/** Joins `[frame, level]` points by straight lines. */
function drawEnvelope(points) {
  return createSignal(points.at(-1)[0], (frame) => {
    const endIndex = points.findIndex(([pointFrame]) => pointFrame > frame);
    const [[startFrame, startLevel], [endFrame, endLevel]] = points.slice(endIndex - 1);
    return startLevel + ((endLevel - startLevel) * (frame - startFrame)) / (endFrame - startFrame);
  });
}

async function playAndRelease(sound, heldFrameCount) {
  const harness = await createPadHarness(ONE_SECOND, sound);
  harness.engine.triggerPad({ padIndex: 0 });
  harness.processFrames(heldFrameCount);
  harness.engine.releasePad({ padIndex: 0 });
  harness.processFrames(50_000);
  return harness.getOutput();
}

test.each([44_100, 48_000])('a one-shot follows its four stages at %i Hz', async (sampleRate) => {
  const sound = { attackMs: 100, decayMs: 200, sustain: 0.5, releaseMs: 300 };

  const output = await renderPadHit(createConstant(1, sampleRate), sound, sampleRate, {
    sampleRate,
  });

  const tenth = sampleRate / 10;
  const expected = drawEnvelope([
    [0, 0],
    [tenth, 1],
    [3 * tenth, 0.5],
    [7 * tenth, 0.5],
    [10 * tenth, 0],
  ]);
  expect(getMaxDifference(output, expected)).toBeLessThan(1e-5);
});

test('a release longer than a one-shot fades all of it', async () => {
  const output = await renderPadHit(ONE_SECOND, { releaseMs: 5000 }, 48_000);

  expect(
    getMaxDifference(
      output,
      drawEnvelope([
        [0, 1],
        [48_000, 0],
      ]),
    ),
  ).toBeLessThan(1e-5);
});

test('a release longer than a one-shot does not cancel its attack', async () => {
  const output = await renderPadHit(ONE_SECOND, { attackMs: 100, releaseMs: 5000 }, 48_000);

  expect(output[4_800]).toBeCloseTo(0.9, 4);
});

test('without attack and decay it starts at the sustain level', async () => {
  const output = await renderPadHit(ONE_SECOND, { decayMs: 0, sustain: 0.5 }, 1);

  expect(output[0]).toBe(0.5);
});

test('a one-shot ignores releasePad', async () => {
  expect(findEndFrame(await playAndRelease({}, 1_000))).toBe(48_000);
});

test('a gate falls from its present level over the release time', async () => {
  const output = await playAndRelease({ mode: 'gate', attackMs: 100, releaseMs: 100 }, 2_400);

  const expected = drawEnvelope([
    [0, 0],
    [2_400, 0.5],
    [7_200, 0],
    [8_000, 0],
  ]);
  expect(getMaxDifference(output.subarray(0, 8_000), expected)).toBeLessThan(1e-5);
});

test('a gate with no release time still fades', async () => {
  const output = await playAndRelease({ mode: 'gate', releaseMs: 0 }, 1_000);

  expect(findEndFrame(output)).toBeGreaterThan(1_100);
  expect(findEndFrame(output)).toBeLessThanOrEqual(1_240);
});

test('a held gate keeps its level until just before the end of the region', async () => {
  const output = await playAndRelease({ mode: 'gate', releaseMs: 500 }, 60_000);

  expect([output[47_760], findEndFrame(output)]).toEqual([1, 48_000]);
});

test('a loop sounds beyond its region until it is released', async () => {
  const output = await playAndRelease({ mode: 'loop', releaseMs: 100 }, 100_000);

  expect(findEndFrame(output)).toBe(104_800);
});

describe('without an attack, a region', () => {
  test.each([false, true])(
    'that begins within a sustained sound does not click (isReversed: %s)',
    async (isReversed) => {
      const sound = { startSeconds: 0.1, endSeconds: 0.2, isReversed };

      const output = await renderPadHit(createSignal(24_000, getSmoothToneSample), sound, 1000);

      expect(getMaxStep(Float32Array.of(0, ...output))).toBeLessThanOrEqual(MAX_SMOOTH_STEP);
    },
  );

  test('that begins on an attack keeps its first samples', async () => {
    const samples = createSignal(24_000, (frame) =>
      frame < 4800 ? 0 : getSmoothToneSample(frame),
    );

    const output = await renderPadHit(samples, { startSeconds: 0.1 }, 1000);

    expect(output).toEqual(samples.subarray(4800, 5800));
  });
});
