import { createPadHarness, renderPadHit } from '../support/engineCommands';
import {
  convertGainToDb,
  createConstant,
  createSignal,
  createSine,
  findEndFrame,
  getMaxDifference,
  getRms,
  getToneAmplitude,
} from '../support/signals';

const SEMITONES = [-24, -12, -7, -5, -1, -0.3, 0.3, 1, 4.5, 7, 12, 19, 24];
const MEASURED_FRAMES = 4_096;

const getRate = (pitchSemitones) => 2 ** (pitchSemitones / 12);

/** Returns a function that plays one of `frequenciesHz` and returns the steady part of the hit. */
async function createSinePlayer(frequenciesHz, pitchSemitones) {
  const toneFrames = 19_200;
  const samples = new Float32Array(frequenciesHz.length * toneFrames);
  frequenciesHz.forEach((hz, index) => samples.set(createSine(hz, toneFrames), index * toneFrames));
  const harness = await createPadHarness(samples, { pitchSemitones });
  return (frequencyHz) => {
    const startFrame = harness.getFrame() + 300;
    harness.changeSound({ startSeconds: 0.4 * frequenciesHz.indexOf(frequencyHz) });
    harness.engine.triggerPad({ padIndex: 0 });
    harness.processFrames(MEASURED_FRAMES + 400);
    return harness.getOutput(startFrame, startFrame + MEASURED_FRAMES);
  };
}

/** Where the tone and its first images appear in the output. */
function getOutputFrequencies(frequencyHz, rate) {
  const foldFrequency = (hz) => Math.abs(hz - 48_000 * Math.round(hz / 48_000));
  const imagesHz = [48_000, 96_000].flatMap((hz) => [hz - frequencyHz, hz + frequencyHz]);
  return [frequencyHz, ...imagesHz].map((hz) => foldFrequency(hz * rate));
}

test.each(SEMITONES)(
  '%d semitones play at 2^(semitones / 12), in phase',
  async (pitchSemitones) => {
    const output = await renderPadHit(createSine(440, 48_000), { pitchSemitones }, 10_000);

    const expected = createSine(440 * getRate(pitchSemitones), 10_000);
    expect(getMaxDifference(output.subarray(100), expected.subarray(100))).toBeLessThan(1e-4);
  },
);

test.each([
  [12, 2_400],
  [24, 1_200],
  [-12, 9_600],
])('4,800 frames at %i semitones last %i frames', async (pitchSemitones, expected) => {
  const output = await renderPadHit(createConstant(0.5, 4_800), { pitchSemitones }, 12_000);

  expect(findEndFrame(output)).toBe(expected);
});

test('a slice does not leak the audio around it', async () => {
  const samples = createSignal(4_800, (frame) => (frame < 480 || frame >= 960 ? 0.5 : 0));
  const sound = { pitchSemitones: -7, startSeconds: 0.01, endSeconds: 0.02 };

  expect(getRms(await renderPadHit(samples, sound, 2_000))).toBe(0);
});

describe.each(SEMITONES)('at %d semitones', (pitchSemitones) => {
  const rate = getRate(pitchSemitones);
  const frequenciesHz = Array.from({ length: 20 }, (_, index) => 1_000 * (index + 1));

  test('the level is within 0.5 dB up to 15 kHz of output', async () => {
    const passbandHz = [1_000, Math.min(20_000, 15_000 / rate)];
    const playSine = await createSinePlayer(passbandHz, pitchSemitones);

    const levelsDb = passbandHz.map((hz) =>
      convertGainToDb(getToneAmplitude(playSine(hz), hz * rate) / 0.5),
    );

    expect(Math.max(...levelsDb.map(Math.abs))).toBeLessThan(0.5);
  });

  test('audible aliases of 1 to 20 kHz are below -90 dB', async () => {
    const playSine = await createSinePlayer(frequenciesHz, pitchSemitones);

    const aliasAmplitudes = frequenciesHz.flatMap((hz) => {
      const output = playSine(hz);
      // The analysis window cannot resolve an alias within 500 Hz of the tone itself.
      return getOutputFrequencies(hz, rate)
        .filter((outputHz) => outputHz <= 20_000 && Math.abs(outputHz - hz * rate) > 500)
        .map((outputHz) => getToneAmplitude(output, outputHz));
    });

    expect(convertGainToDb(Math.max(...aliasAmplitudes) / 0.5)).toBeLessThan(-90);
  });
});
