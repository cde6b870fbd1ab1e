import { SnapshotIndex } from '../../modules/audio-engine/src';
import { createPadHarness, createSetPad, renderPadHit } from '../support/engineCommands';
import { createEngineHarness } from '../support/engineHarness';
import {
  createConstant,
  createNoise,
  createSine,
  findEndFrame,
  getMaxDifference,
  getMaxStep,
  getPeak,
} from '../support/signals';
import { FADE_FRAMES } from '../support/timing';

const PAD = { padIndex: 0 };

test('sounds from the first frame of the next block', async () => {
  const harness = await createPadHarness(createConstant(0.5, 1_000));
  harness.processFrames(256);

  harness.engine.triggerPad(PAD);
  harness.processFrames(256);

  expect([...harness.getOutput(255, 257)]).toEqual([0, 0.5]);
});

test('passes stereo samples unchanged until the release', async () => {
  const channels = [createNoise(1, 5_000), createNoise(2, 5_000)];
  const harness = createEngineHarness();
  await harness.loadSamples('stereo', channels);

  harness.engine.sendBatch([createSetPad(0, 'stereo'), { type: 'triggerPad', ...PAD }]);
  harness.processFrames(6_000);

  expect(harness.getOutput(0, 4_760, 0)).toEqual(channels[0].subarray(0, 4_760));
  expect(harness.getOutput(0, 4_760, 1)).toEqual(channels[1].subarray(0, 4_760));
});

test('plays only its region', async () => {
  const samples = createNoise(1, 4_800);
  const region = { startSeconds: 0.01, endSeconds: 0.02, releaseMs: 0 };

  const output = await renderPadHit(samples, region, 1_000);

  expect(output.subarray(0, findEndFrame(output))).toEqual(samples.subarray(480, 960));
});

test('plays its region backward when reversed', async () => {
  const samples = createNoise(1, 4_800);
  const region = { startSeconds: 0.01, endSeconds: 0.02, releaseMs: 0, isReversed: true };

  const output = await renderPadHit(samples, region, 480);

  expect(output).toEqual(samples.slice(480, 960).reverse());
});

test('is silent when its region lies beyond the audio', async () => {
  const output = await renderPadHit(createConstant(0.5, 100), { startSeconds: 1 }, 100);

  expect(getPeak(output)).toBe(0);
});

test('is scaled by its level', async () => {
  const output = await renderPadHit(createConstant(0.5, 1_000), { gainDb: -20 }, 1);

  expect(output[0]).toBeCloseTo(0.05, 6);
});

test('all 16 pads sound together', async () => {
  const harness = await createPadHarness(createConstant(1 / 32, 1_000));

  for (let padIndex = 0; padIndex < 16; padIndex++) {
    harness.engine.sendBatch([createSetPad(padIndex, 'sample'), { type: 'triggerPad', padIndex }]);
  }
  harness.processFrames(500);

  expect(harness.getOutput()[400]).toBe(0.5);
});

test('a retrigger at the peak of 60 Hz starts on time and fades the old voice within 5 ms', async () => {
  const samples = createSine(60, 10_000);
  const harness = await createPadHarness(samples);
  harness.engine.triggerPad(PAD);
  harness.processFrames(1_000); // 1.25 periods.

  harness.engine.triggerPad(PAD);
  harness.processFrames(2_000);

  expect(getMaxStep(harness.getOutput())).toBeLessThan(0.01);
  expect(harness.getOutput(1_000 + FADE_FRAMES, 2_000)).toEqual(
    samples.subarray(FADE_FRAMES, 1_000),
  );
});

test('two triggers at one frame sound like one', async () => {
  const harness = await createPadHarness(createConstant(0.25, 1_000));

  harness.engine.triggerPad(PAD);
  harness.engine.triggerPad(PAD);
  harness.processFrames(500);

  expect(getPeak(harness.getOutput())).toBe(0.25);
});

test.each([
  ['stop', { type: 'stop' }],
  ['clearing the pad', { type: 'setPad', padIndex: 0, sound: null }],
  ['other audio', createSetPad(0, 'other')],
  ['a region that excludes the position', createSetPad(0, 'sample', { startSeconds: 0.5 })],
])('%s fades the voice within 5 ms', async (_, command) => {
  const harness = await createPadHarness(createConstant(0.5, 48_000));
  await harness.loadSamples('other', [createConstant(0.5, 48_000)]);
  harness.engine.triggerPad(PAD);
  harness.processFrames(1_000);

  harness.engine.sendBatch([command]);
  harness.processFrames(1_000);

  expect(getMaxStep(harness.getOutput())).toBeLessThan(0.005);
  expect(findEndFrame(harness.getOutput())).toBeLessThanOrEqual(1_000 + FADE_FRAMES);
});

test('keeps sounding after its audio is unloaded', async () => {
  const samples = createNoise(1, 48_000);
  const harness = await createPadHarness(samples);
  harness.engine.triggerPad(PAD);
  harness.processFrames(1_000);

  harness.engine.unloadAudio({ audioId: 'sample' });
  harness.waitUntilIdle();
  harness.processFrames(2_000);

  expect(getMaxDifference(harness.getOutput(0, 2_000), samples.subarray(0, 2_000))).toBe(0);
});

test.each([
  [true, true, 0.25],
  [true, false, 0.5],
  [false, true, 0.5],
])(
  'with choke %s on the first pad and %s on the second, the sum is %d',
  async (first, second, sum) => {
    const harness = await createPadHarness(createConstant(0.25, 48_000), { isChoked: first });
    harness.engine.sendBatch([createSetPad(9, 'sample', { isChoked: second })]);
    harness.engine.triggerPad(PAD);
    harness.processFrames(1_000);

    harness.engine.triggerPad({ padIndex: 9 });
    harness.processFrames(1_000);

    expect(harness.getOutput()[1_000 + FADE_FRAMES]).toBe(sum);
  },
);

test('reports its position in the audio while it sounds, and -1 afterward', async () => {
  const harness = await createPadHarness(createConstant(0.5, 48_000), { startSeconds: 0.5 });
  const readSeconds = () => harness.engine.readSnapshot()[SnapshotIndex.padSeconds];
  harness.engine.triggerPad(PAD);

  harness.processFrames(12_000);
  const soundingSeconds = readSeconds();
  harness.processFrames(12_000);

  expect([soundingSeconds, readSeconds()]).toEqual([0.75, -1]);
});

describe('in loop mode', () => {
  test('repeats its attack with the exact period of the region', async () => {
    const samples = createNoise(1, 1_000);

    const output = await renderPadHit(samples, { mode: 'loop' }, 51_000);

    expect(output.subarray(50_000, 50_800)).toEqual(samples.subarray(0, 800));
  });

  test.each([{}, { isReversed: true }, { pitchSemitones: 7 }, { startSeconds: 0.0021 }])(
    'has no step at the seam with %j',
    async (sound) => {
      const samples = createSine(110.125, 4_500); // Ends near a peak.

      const output = await renderPadHit(samples, { mode: 'loop', ...sound }, 20_000);

      expect(getMaxStep(output.subarray(100))).toBeLessThan(0.03);
    },
  );

  test('ends when a released one-shot becomes a loop', async () => {
    const harness = await createPadHarness(createConstant(0.5, 48_000));
    harness.engine.triggerPad(PAD);
    harness.engine.releasePad(PAD);
    harness.processFrames(1_000);

    harness.changeSound({ mode: 'loop' });
    harness.processFrames(1_000);

    expect(findEndFrame(harness.getOutput())).toBe(1_240);
  });
});

describe('an audition', () => {
  const REGION = { audioId: 'sample', startSeconds: 0.01, endSeconds: 0.02 };

  test('plays its region unchanged until its last 5 ms', async () => {
    const samples = createNoise(1, 4_800);
    const harness = await createPadHarness(samples);

    harness.engine.startAudition(REGION);
    harness.processFrames(1_000);

    expect(harness.getOutput(0, 240)).toEqual(samples.subarray(480, 720));
  });

  test('fades out by the end of its region', async () => {
    const harness = await createPadHarness(createConstant(0.5, 4_800));

    harness.engine.startAudition(REGION);
    harness.processFrames(1_000);

    expect(getMaxStep(harness.getOutput(240))).toBeLessThan(0.01);
    expect(findEndFrame(harness.getOutput())).toBeLessThanOrEqual(480);
  });

  test('reports its position', async () => {
    const harness = await createPadHarness(createNoise(1, 4_800));

    harness.engine.startAudition(REGION);
    harness.processFrames(240);

    expect(harness.engine.readSnapshot()[SnapshotIndex.auditionSeconds]).toBe(0.015);
  });

  test.each([
    ['at the end of the region', [], 1],
    ['on stop', [{ type: 'stop' }], 1],
    ['not on stopAudition', [{ type: 'stopAudition' }], 0],
  ])('sends auditionEnded %s', async (_, commands, expectedCount) => {
    const harness = await createPadHarness(createNoise(1, 4_800));
    harness.engine.startAudition(REGION);
    harness.processFrames(100);

    harness.engine.sendBatch(commands);
    harness.processFrames(1_000);

    expect(harness.getEvents('auditionEnded')).toHaveLength(expectedCount);
  });
});
