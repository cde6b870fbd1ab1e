import fc from 'fast-check';

import { createPadHarness, renderPadHit } from '../support/engineCommands';
import {
  createNoise,
  createSine,
  findEndFrame,
  getMaxStep,
  getPeak,
  getRms,
  getToneAmplitude,
} from '../support/signals';

const TONE = createSine(250, 48_000, 0.1);

async function changeSoundingVoice(sound, changes) {
  const harness = await createPadHarness(TONE, sound);
  harness.engine.triggerPad({ padIndex: 0 });
  harness.processFrames(12_050); // Near a peak of the tone.
  harness.changeSound(changes);
  harness.processFrames(60_000);
  return harness.getOutput();
}

/** A step in the signal is as large in its second difference, which a low tone barely enters. */
function getMaxSecondDifference(samples) {
  return getMaxStep(samples.subarray(1).map((sample, index) => sample - samples[index]));
}

test.each([
  [{}, { gainDb: -24 }],
  [{}, { eqLowDb: 12 }],
  [{ eqLowDb: -12 }, { eqLowDb: 12 }],
  [{ eqMidDb: 12 }, { eqMidDb: 0 }],
  [{}, { eqHighDb: 12 }],
  [{}, { pitchSemitones: 5 }],
  [{ pitchSemitones: -12 }, { pitchSemitones: 0 }],
  [{}, { sustain: 0.1 }],
  [{ attackMs: 1000 }, { attackMs: 0 }],
  [{ decayMs: 2000, sustain: 0.1 }, { decayMs: 0 }],
  [{}, { releaseMs: 5000 }],
  [{ releaseMs: 5000 }, { releaseMs: 0 }],
  [{}, { startSeconds: 0.1, endSeconds: 0.9 }],
  [{}, { isReversed: true }],
])('changing %j to %j on a sounding voice causes no step', async (sound, changes) => {
  const output = await changeSoundingVoice(sound, changes);

  expect(getMaxSecondDifference(output.subarray(12_000, 15_000))).toBeLessThan(0.001);
});

test.each([{ gainDb: -24 }, { eqLowDb: 12 }, { eqMidDb: -12 }, { sustain: 0.1 }])(
  'a voice changed to %j reaches the level of one that started so',
  async (changes) => {
    const changed = await changeSoundingVoice({}, changes);
    const started = await renderPadHit(TONE, changes, 30_000);

    expect(getRms(changed.subarray(20_000, 30_000))).toBeCloseTo(
      getRms(started.subarray(20_000)),
      5,
    );
  },
);

test('a sounding voice glides to a new pitch', async () => {
  const output = await changeSoundingVoice({}, { pitchSemitones: 12 });

  expect(getToneAmplitude(output.subarray(14_000, 23_600), 500)).toBeCloseTo(0.1, 4);
});

test('the release of a one-shot still ends with its region after a pitch change', async () => {
  const output = await changeSoundingVoice({}, { pitchSemitones: 12 });

  // The glide of 1,024 frames covers 1,536 of the 35,950 remaining; the rest plays at double speed.
  expect(Math.abs(findEndFrame(output) - (12_050 + 1_024 + 34_414 / 2))).toBeLessThanOrEqual(1);
});

test('any sequence of settings and hits keeps the output bounded, and stop silences it', async () => {
  const harness = await createPadHarness(createNoise(1, 2_400, 0.005));
  const createNumberArbitrary = (min, max) => fc.double({ min, max, noNaN: true });
  const sound = fc.record({
    startSeconds: createNumberArbitrary(0, 0.025),
    endSeconds: createNumberArbitrary(0.025, 0.06),
    pitchSemitones: fc.oneof(fc.constant(0), createNumberArbitrary(-24, 24)),
    eqLowDb: createNumberArbitrary(-12, 12),
    eqMidDb: createNumberArbitrary(-12, 12),
    eqHighDb: createNumberArbitrary(-12, 12),
    attackMs: createNumberArbitrary(0, 20),
    decayMs: createNumberArbitrary(0, 20),
    sustain: createNumberArbitrary(0, 1),
    releaseMs: createNumberArbitrary(0, 100),
    mode: fc.constantFrom('oneShot', 'gate', 'loop'),
    isReversed: fc.boolean(),
  });
  const step = fc.record({
    sound,
    types: fc.subarray(['triggerPad', 'releasePad']),
    frameCount: fc.integer({ min: 0, max: 1_500 }),
  });

  const property = fc.property(fc.array(step, { maxLength: 10 }), (steps) => {
    const startFrame = harness.getFrame();
    for (const { sound: changes, types, frameCount } of steps) {
      harness.changeSound(changes);
      harness.engine.sendBatch(types.map((type) => ({ type, padIndex: 0 })));
      harness.processFrames(frameCount);
    }
    const stopFrame = harness.getFrame();
    harness.engine.stop();
    harness.processFrames(500);

    expect(getPeak(harness.getOutput(startFrame))).toBeLessThan(0.2);
    expect(getPeak(harness.getOutput(stopFrame + 240))).toBe(0);
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
  expect(harness.getEvents('error')).toEqual([]);
});
