import { loadDemoMix } from '../support/demoMix';
import { createSetClick, createSetPad } from '../support/engineCommands';
import { createEngineHarness } from '../support/engineHarness';
import { createNoiseSource, getMaxDifference, getPeak } from '../support/signals';

/** Each batch is followed by the given number of frames. */
const PERFORMANCE = [
  [[{ type: 'play' }], 5_001],
  [[{ type: 'triggerPad', padIndex: 1 }], 700],
  [[createSetPad(1, 'short', { pitchSemitones: 13.5, eqMidDb: 8, mode: 'loop' })], 333],
  [[createSetPad(1, 'short', { gainDb: -3, sustain: 0.6, mode: 'loop' })], 2_100],
  [[{ type: 'setInput', channels: 'stereo', isMonitoring: true, roundTripSeconds: null }], 450],
  [[{ type: 'setParam', param: 'masterGainDb', value: 18 }], 6_000],
  [[{ type: 'setTrack', trackIndex: 0, gainDb: 0, isMuted: true }], 77],
  [[{ type: 'setTempo', bpm: 91.7 }], 4_000],
  [[{ type: 'setParam', param: 'masterGainDb', value: -3 }], 129],
  [[createSetClick([0, 100, 4000], { voice: 'snare', isRoutedToMaster: false })], 1_000],
  [[{ type: 'startAudition', audioId: 'long', startSeconds: 0, endSeconds: 0.05 }], 3_000],
  [[{ type: 'stop' }], 90],
  [[{ type: 'play' }], 5_000],
];

async function renderPerformance(sampleRate, blockSize) {
  const harness = createEngineHarness({ sampleRate, blockSize, input: createNoiseSource(9, 0.1) });
  harness.engine.sendBatch(await loadDemoMix(harness));
  for (const [commands, frameCount] of PERFORMANCE) {
    harness.engine.sendBatch(commands);
    harness.processFrames(frameCount);
  }
  expect(harness.getEvents('error')).toEqual([]);
  return harness.getOutput();
}

describe.each([44_100, 48_000])('at %i Hz', (sampleRate) => {
  test.each([1, 63, 4_096, 10_000])(
    'blocks of %i frames sound like blocks of 256',
    async (blockSize) => {
      const expected = await renderPerformance(sampleRate, 256);

      const actual = await renderPerformance(sampleRate, blockSize);

      expect(getPeak(expected)).toBeGreaterThan(0.99); // The limiter takes part.
      expect(getMaxDifference(actual, expected)).toBe(0);
    },
  );
});
