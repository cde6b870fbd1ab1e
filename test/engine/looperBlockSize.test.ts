import { createLooperHarness } from '../support/looperHarness';
import { createNoise, createNoiseSource, getMaxDifference, getPeak } from '../support/signals';

const TICKS_PER_BAR = 720;
const region = { startSeconds: 0.01, endSeconds: 0.05 };

/** Commands by frame. One bar lasts about 7,000 frames. */
const SCRIPT = [
  [
    0,
    (harness) => harness.armTrack({ takeId: 'bars', trackIndex: 1, quantizeTicks: TICKS_PER_BAR }),
  ],
  [17_001, (harness) => harness.endTake('bars')],
  [23_456, (harness) => harness.startOverdub({ takeId: 'layer' })],
  [30_003, (harness) => harness.endTake('layer')],
  [
    31_111,
    (harness) => harness.captureLoop({ takeId: 'captured', trackIndex: 2, lengthTicks: 1440 }),
  ],
  [33_333, (harness) => harness.armTrack({ takeId: 'short', trackIndex: 3, quantizeTicks: 0 })],
  [33_777, (harness) => harness.endTake('short')],
  [36_005, (harness) => harness.adoptTake('bars')],
  [37_007, (harness) => harness.engine.previewLoopRegion({ trackIndex: 1, region })],
  [39_009, (harness) => harness.engine.previewLoopRegion({ trackIndex: 1, region: null })],
  [40_101, (harness) => harness.setMuted(true, 2)],
  [41_202, (harness) => harness.engine.setTrack({ trackIndex: 2, gainDb: -3, isMuted: false })],
  [45_303, (harness) => harness.engine.setTempo({ bpm: 97.3 })],
  [50_505, (harness) => harness.engine.stop()],
];

async function renderScript(sampleRate, blockSize) {
  const harness = createLooperHarness({
    sampleRate,
    blockSize,
    bpm: 203.7,
    input: createNoiseSource(1, 0.1),
    reportedRoundTripFrames: 701,
    outputLatencyFrames: 333,
  });
  harness.engine.setMeter({ ticksPerBar: TICKS_PER_BAR, ticksPerBeat: 360, originTick: 0 });
  // This period is shorter than the largest block, so an overdub plays back within the same block.
  await harness.loadLoop('loop', createNoise(2, 2000, 0.1), { periodTicks: 130.3 });
  for (const [frame, sendCommand] of SCRIPT) {
    harness.processUntil(frame);
    sendCommand(harness);
  }
  const output = harness.renderOutput(0, 51_000);
  const takes = ['bars', 'layer', 'captured', 'short'].map((takeId) => harness.readTake(takeId)[0]);
  return [output, ...takes];
}

test.each([44_100, 48_000])(
  'the output and the takes are the same at every block size at %d Hz',
  async (sampleRate) => {
    const expected = await renderScript(sampleRate, 1);

    for (const blockSize of [63, 256, 4096]) {
      const signals = await renderScript(sampleRate, blockSize);
      const differences = signals.map((signal, index) => getMaxDifference(signal, expected[index]));
      expect(differences).toEqual([0, 0, 0, 0, 0]);
    }
    expect(Math.min(...expected.map(getPeak))).toBeGreaterThan(0.05);
  },
);
