import { renderPadHit } from '../support/engineCommands';
import { convertGainToDb, createSine, getToneAmplitude } from '../support/signals';

const FREQUENCIES_HZ = [40, 200, 1_000, 5_000, 16_000];

// The magnitudes of the Audio EQ Cookbook's analog prototypes, with Q = 0.707. `a` is
// 10^(gainDb / 40), and `w` is the frequency relative to the band's own.
const getLowShelfGain = (a, w) => a * Math.sqrt((a ** 2 + w ** 4) / (1 + a ** 2 * w ** 4));
const getHighShelfGain = (a, w) => getLowShelfGain(a, 1 / w);
const getBellGain = (a, w) =>
  Math.hypot(1 - w ** 2, Math.SQRT2 * w * a) / Math.hypot(1 - w ** 2, (Math.SQRT2 * w) / a);

function getExpectedGainDb({ eqLowDb = 0, eqMidDb = 0, eqHighDb = 0 }, frequencyHz, sampleRate) {
  const prewarpFrequency = (hz) => Math.tan((Math.PI * hz) / sampleRate);
  const getBandGain = (getGain, gainDb, bandHz) =>
    getGain(10 ** (gainDb / 40), prewarpFrequency(frequencyHz) / prewarpFrequency(bandHz));
  return convertGainToDb(
    getBandGain(getLowShelfGain, eqLowDb, 200) *
      getBandGain(getBellGain, eqMidDb, 1_000) *
      getBandGain(getHighShelfGain, eqHighDb, 5_000),
  );
}

describe.each([44_100, 48_000])('at %i Hz', (sampleRate) => {
  test.each([
    { eqLowDb: 12 },
    { eqLowDb: -12 },
    { eqMidDb: 12 },
    { eqMidDb: -12 },
    { eqHighDb: 12 },
    { eqHighDb: -12 },
    { eqLowDb: 4.5, eqMidDb: -7, eqHighDb: 9 },
  ])('the response of %j matches the formula within 0.005 dB', async (sound) => {
    for (const frequencyHz of FREQUENCIES_HZ) {
      const samples = createSine(frequencyHz, sampleRate, 0.1, sampleRate);

      const output = await renderPadHit(samples, sound, 0.6 * sampleRate, { sampleRate });

      const amplitude = getToneAmplitude(output.subarray(sampleRate / 10), frequencyHz, sampleRate);
      expect(convertGainToDb(amplitude / 0.1)).toBeCloseTo(
        getExpectedGainDb(sound, frequencyHz, sampleRate),
        2,
      );
    }
  });
});
