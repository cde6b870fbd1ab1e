import { createFileHarness } from '../support/fileHarness';
import { createNoise, createSine, getMaxDifference, getToneAmplitude } from '../support/signals';

test('is the exact sum of layers that were recorded at its tempo', async () => {
  const [take, overdub] = [createNoise(1, 24_000), createNoise(2, 24_000)];

  const [mix] = await createFileHarness().mixLayers(
    [{ channels: [take] }, { channels: [overdub] }],
    120,
  );

  const expected = take.map((sample, frame) => sample + overdub[frame]);
  expect(getMaxDifference(mix, expected)).toBe(0);
});

test('cuts and pads later layers to the length of the first', async () => {
  const layers = [[0.5, 0.5, 0.5], [0.25], [1, 1, 1, 1]].map((samples) => ({
    channels: [samples],
  }));

  const [mix] = await createFileHarness().mixLayers(layers, 120);

  expect(Array.from(mix)).toEqual([1.75, 1.5, 1.5]);
});

test('adds a mono layer to both channels of a stereo one', async () => {
  const layers = [{ channels: [[0.5]] }, { channels: [[0.25], [-0.25]] }];

  const channels = await createFileHarness().mixLayers(layers, 120);

  expect(channels.map((channel) => channel[0])).toEqual([0.75, 0.25]);
});

test('brings layers of other tempos and sample rates to one length at their own pitch', async () => {
  const take = { channels: [createSine(440, 88_200, 0.25, 44_100)], bpm: 120, sampleRate: 44_100 };
  const overdub = { channels: [createSine(1000, 144_000, 0.25)], bpm: 80 };

  const [mix] = await createFileHarness().mixLayers([take, overdub], 100);

  expect(mix).toHaveLength(115_200);
  expect(getToneAmplitude(mix, 440)).toBeCloseTo(0.25, 2);
  expect(getToneAmplitude(mix, 1000)).toBeCloseTo(0.25, 2);
});

test('refuses an empty list of layers', async () => {
  await expect(createFileHarness().mixLayers([], 120)).rejects.toThrow('at least one layer');
});

test('loads nothing when it is cancelled', async () => {
  const { finishJob, startMix, readChannels } = createFileHarness();
  const controller = new AbortController();
  const layer = { channels: [createNoise(1, 960_000)], bpm: 240 };
  const job = startMix([layer], 40, { signal: controller.signal });

  controller.abort();

  await expect(finishJob(job)).rejects.toMatchObject({ code: 'cancelled' });
  await expect(readChannels('mix')).rejects.toMatchObject({ code: 'audioNotLoaded' });
});
