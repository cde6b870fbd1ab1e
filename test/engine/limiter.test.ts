import fc from 'fast-check';

import { LIMITER_DELAY_FRAMES, SnapshotIndex } from '../../modules/audio-engine/src';
import { createEngineHarness } from '../support/engineHarness';
import {
  createNoise,
  createSine,
  getMaxDifference,
  getPeak,
  getToneAmplitude,
} from '../support/signals';

function createMonitoringHarness(input) {
  const harness = createEngineHarness({ input, inputChannelCount: 2 });
  harness.engine.setInput({ channels: 'stereo', isMonitoring: true, roundTripSeconds: null });
  return harness;
}

function limitSamples(samples) {
  const harness = createMonitoringHarness((frame) => samples[frame] ?? 0);
  harness.processFrames(samples.length + LIMITER_DELAY_FRAMES);
  const output = harness.getOutput();
  harness.destroy();
  return output;
}

test('delays the output by exactly LIMITER_DELAY_FRAMES', () => {
  const harness = createMonitoringHarness((frame) => (frame === 0 ? 0.5 : 0));
  let impulseFrame;
  harness.soundCard.onBlock = (block) => (impulseFrame = block.indexOf(0.5) / 2);

  harness.processFrames(100);

  expect(impulseFrame).toBe(LIMITER_DELAY_FRAMES);
});

test('changes no sample of a signal that reaches full scale', () => {
  const samples = createNoise(1, 10_000, 1);
  samples[5_000] = 1;

  expect(getMaxDifference(limitSamples(samples), samples)).toBe(0);
});

test('lowers the gain ahead of any peak, so that no sample is clipped', () => {
  const peak = fc.record({
    frame: fc.integer({ min: 50, max: 1_500 }).map((frame) => 2 * frame),
    level: fc.double({ min: 1, max: 30, noNaN: true }),
  });
  const property = fc.property(fc.array(peak, { minLength: 1, maxLength: 20 }), (peaks) => {
    const samples = new Float32Array(3_100).fill(0.01);
    peaks.forEach(({ frame, level }) => (samples[frame] = level));

    const output = limitSamples(samples);

    // The constant signal shows the gain; a clipped peak would lie below both neighbors' gains.
    const gains = output.map((sample, frame) => sample / samples[frame]);
    for (const { frame } of peaks) {
      expect(gains[frame]).toBeGreaterThan(Math.min(gains[frame - 1], gains[frame + 1]) - 1e-5);
    }
    expect(getPeak(output)).toBeLessThanOrEqual(1);
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});

test('brings a 50 Hz tone at +12 dB to full scale with a third harmonic below -60 dB', () => {
  const output = limitSamples(createSine(50, 48_000, 4)).subarray(24_000);

  expect(getToneAmplitude(output, 50)).toBeCloseTo(1, 2);
  expect(getToneAmplitude(output, 150)).toBeLessThan(0.001);
});

test('is transparent again one second after an overload', () => {
  const samples = createNoise(1, 60_000);
  samples[0] = 10;

  const output = limitSamples(samples);

  expect(getMaxDifference(output.subarray(48_000), samples.subarray(48_000))).toBe(0);
});

test('applies the same gain to both channels', () => {
  const harness = createMonitoringHarness((frame, channelIndex) => [2, 0.5][channelIndex]);

  harness.processFrames(1_000);

  expect(harness.getOutput(500, 501, 1)[0]).toBeCloseTo(0.25, 6);
});

test('reports its gain reduction', () => {
  const harness = createMonitoringHarness(() => 2);

  harness.processFrames(1_000);

  expect(harness.engine.readSnapshot()[SnapshotIndex.limiterReductionDb]).toBeCloseTo(6.02, 2);
});
