import fc from 'fast-check';

import { encodeWav } from '../../dev/engine/wavFiles';
import { createFileHarness } from '../support/fileHarness';
import { createNoise, getPeak } from '../support/signals';

describe('getPeaks', () => {
  async function getPeaks({ engine, finishJob }, startFrame, endFrame, peakCount) {
    const region = { startSeconds: startFrame / 48_000, endSeconds: endFrame / 48_000 };
    const { peaks } = await finishJob(engine.getPeaks({ audioId: 'take', ...region, peakCount }));
    return peaks.map(Math.fround);
  }

  test('equals a scan of both channels for any region and count', async () => {
    const harness = createFileHarness();
    const channels = [createNoise(1, 20_000), createNoise(2, 20_000)];
    await harness.loadSamples('take', channels);
    const arbitraries = [fc.nat(19_999), fc.integer({ min: 1, max: 3000 }), fc.nat(8)];

    const property = fc.asyncProperty(...arbitraries, async (startFrame, partFrames, peakCount) => {
      const expected = Array.from({ length: peakCount }, (_, index) => {
        const frame = startFrame + index * partFrames;
        return Math.max(
          ...channels.map((samples) => getPeak(samples.subarray(frame, frame + partFrames))),
        );
      });
      const endFrame = startFrame + peakCount * partFrames;
      expect(await getPeaks(harness, startFrame, endFrame, peakCount)).toEqual(expected);
    });
    await fc.assert(property, { seed: 1 });
  });

  test('repeats a frame that spans several parts', async () => {
    const harness = createFileHarness();
    await harness.loadSamples('take', [[0.5, -0.25]]);

    expect(await getPeaks(harness, 0, 2, 4)).toEqual([0.5, 0.5, 0.25, 0.25]);
  });

  test('describes the new audio after an ID is loaded again', async () => {
    const harness = createFileHarness();
    await harness.loadSamples('take', [new Float32Array(1024).fill(0.5)]);
    await getPeaks(harness, 0, 1024, 1);

    harness.engine.unloadAudio({ audioId: 'take' });
    await harness.loadSamples('take', [new Float32Array(1024).fill(0.25)]);

    expect(await getPeaks(harness, 0, 1024, 1)).toEqual([0.25]);
  });

  test('names an ID that is not loaded', async () => {
    await expect(getPeaks(createFileHarness(), 0, 1, 1)).rejects.toMatchObject({
      code: 'audioNotLoaded',
    });
  });
});

test('getSamples averages the channels and is silent outside the audio', async () => {
  const { engine, finishJob, loadSamples } = createFileHarness();
  await loadSamples('take', [
    [1, 0.5],
    [0, -1],
  ]);

  const job = engine.getSamples({ audioId: 'take', startSeconds: -1 / 48_000, frameCount: 4 });

  expect((await finishJob(job)).samples).toEqual([0, 0.5, -0.25, 0]);
});

test('inspectAudio describes the whole file and the peaks of its first maxSeconds', async () => {
  const { engine, finishJob, writeFile } = createFileHarness();
  const samples = new Float32Array(24_000);
  samples.set([0.25], 7999);
  samples.set([-0.5], 8000);
  samples.set([1], 16_000);

  const path = writeFile(encodeWav([samples], 8000));
  const result = await finishJob(engine.inspectAudio({ path, maxSeconds: 2, peakCount: 2 }));

  const format = { sampleRate: 8000, channelCount: 1, frameCount: 24_000 };
  expect(result).toEqual({ ...format, peaks: [0.25, 0.5] });
});
