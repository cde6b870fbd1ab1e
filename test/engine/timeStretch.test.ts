import fc from 'fast-check';

import {
  addHits,
  createChord,
  FROM_BPM,
  measureAttacks,
  measureChord,
} from '../../bench/quality/stretchQuality';
import { createFileHarness } from '../support/fileHarness';
import {
  createNoise,
  createSignal,
  createSine,
  findAttackFrames,
  getMaxDifference,
  getMaxStep,
  getPeak,
  getToneAmplitude,
} from '../support/signals';

function stretchChannels(channels, toBpm) {
  return createFileHarness().mixLayers([{ channels, bpm: FROM_BPM }], toBpm);
}

describe.each([60, 100, 127.1, 240])('from 120 to %d BPM', (toBpm) => {
  test.each([
    ['alone', createChord()],
    ['under hits', addHits(createChord())],
  ])('keeps the level and pitch of a held chord %s, also at the seam', async (_name, samples) => {
    const [loop] = await stretchChannels([samples], toBpm);

    const { levelErrorDb, pitchErrorCents } = measureChord(loop);

    expect(levelErrorDb).toBeLessThan(1);
    expect(pitchErrorCents).toBeLessThan(3);
  });

  test.each([
    ['alone', addHits()],
    ['over a chord', addHits(createChord())],
  ])('keeps each attack single and within 1 ms %s', async (_name, samples) => {
    const [loop] = await stretchChannels([samples], toBpm);

    const { attackCountError, attackErrorMs } = measureAttacks(loop, toBpm);

    expect(attackCountError).toBe(0);
    expect(attackErrorMs).toBeLessThan(1);
  });

  test('has no click at the seam of a seamless tone', async () => {
    const tone = createSine(110.5, 96_000);

    const [loop] = await stretchChannels([tone], toBpm);

    expect(getMaxStep(Float32Array.from([...loop, ...loop]))).toBeLessThan(1.1 * getMaxStep(tone));
  });
});

test('keeps the level of a chord at the seam when hits are 42 ms apart in the output', async () => {
  const layer = { channels: [addHits(createChord())], bpm: 80 };

  const [loop] = await createFileHarness().mixLayers([layer], 240);

  expect(measureChord(loop).levelErrorDb).toBeLessThan(1);
});

test('scales the time of an attack that follows a faint start at frame 0', async () => {
  const getLevel = (frame) => (frame < 240 ? 0.02 : Math.exp((240 - frame) / 500));
  const hit = createNoise(1, 24_000).map((sample, frame) => sample * getLevel(frame));

  const [loop] = await stretchChannels([hit], 60);

  expect(Math.abs(findAttackFrames(loop, 0.1)[0] - 480)).toBeLessThan(48);
});

test('keeps the ratio and polarity between the channels', async () => {
  const left = addHits(createNoise(1, 192_000, 0.05));

  const loop = await stretchChannels([left, left.map((sample) => -0.5 * sample)], 90);

  const expected = loop[0].map((sample) => -0.5 * sample);
  expect(getMaxDifference(loop[1], expected)).toBeLessThan(1e-6);
});

test('keeps a tone in its own channel', async () => {
  const [left, right] = await stretchChannels(
    [createSine(440, 96_000), createSine(660, 96_000)],
    90,
  );

  expect(getToneAmplitude(left, 440)).toBeCloseTo(0.5, 1);
  expect(getToneAmplitude(right, 440)).toBeLessThan(1e-4);
});

test('scales the time of a pitch glide that has no attack', async () => {
  const getGlidePhase = (frame) => 300 * frame + (100 * frame ** 2) / 192_000;
  const rise = createSignal(
    192_000,
    (frame) => 0.5 * Math.sin((2 * Math.PI * getGlidePhase(frame)) / 48_000),
  );

  const [loop] = await stretchChannels([rise], 60);

  expect(getToneAmplitude(loop.subarray(190_000, 194_000), 400)).toBeCloseTo(0.5, 1);
});

test('has the exact length and bounded samples for any length and tempos', async () => {
  const { mixLayers } = createFileHarness();
  const frameCounts = fc.oneof(
    fc.integer({ min: 1, max: 600 }),
    fc.integer({ min: 1, max: 30_000 }),
  );
  const tempos = fc.integer({ min: 40, max: 240 });
  const source = addHits(createChord());

  const property = fc.asyncProperty(
    frameCounts,
    fc.nat(6000),
    tempos,
    tempos,
    async (frameCount, startFrame, bpm, toBpm) => {
      const channels = [source.slice(startFrame, startFrame + frameCount)];

      const [loop] = await mixLayers([{ channels, bpm }], toBpm);

      expect(loop).toHaveLength(Math.max(1, Math.round((frameCount * bpm) / toBpm)));
      expect(getPeak(loop)).toBeLessThan(2 * getPeak(source));
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 60 });
});
