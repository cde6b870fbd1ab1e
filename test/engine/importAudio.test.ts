import fs from 'node:fs';

import { measureImportQuality } from '../../bench/quality/importQuality';
import { encodeWav } from '../../dev/engine/wavFiles';
import { createWav, encodeIntegers } from '../support/audioFileBytes';
import { createFileHarness } from '../support/fileHarness';
import { createNoise, createSine, getMaxDifference } from '../support/signals';

/** Writes a silent mono 48 kHz file that takes no space on disk. */
function writeSilence({ writeFile, resolvePath }, seconds) {
  const header = createWav(encodeIntegers([], 2), { declaredByteCount: 0xffffffff });
  const path = writeFile(header);
  fs.truncateSync(resolvePath(path), header.length + 2 * 48_000 * seconds);
  return path;
}

describe('sample rate conversion', () => {
  test.each([8000, 11_025, 22_254, 44_100, 47_999, 96_000, 192_000])(
    'converts from %i Hz with a flat passband and aliases below -90 dB',
    async (sampleRate) => {
      const { importBytes } = createFileHarness();
      const resample = async (samples) => (await importBytes(encodeWav([samples], sampleRate)))[0];

      const quality = await measureImportQuality(resample, sampleRate);

      expect(quality.worstAliasDb).toBeLessThan(-90);
      expect(quality.worstLevelErrorDb).toBeLessThan(0.01);
    },
  );

  test.each([
    [44_100, 48_000],
    [48_000, 44_100],
  ])('keeps the length and timing from %i to %i Hz', async (fileRate, sampleRate) => {
    const bytes = encodeWav([createSine(1000, fileRate, 0.5, fileRate)], fileRate);
    const expected = createSine(1000, sampleRate, 0.5, sampleRate);

    const [samples] = await createFileHarness({ sampleRate }).importBytes(bytes);

    expect(getMaxDifference(samples.slice(99, -99), expected.slice(99, -99))).toBeLessThan(1e-4);
  });

  test('keeps one frame of a file that is shorter than a frame of the session', async () => {
    const [samples] = await createFileHarness().importBytes(encodeWav([[0.5]], 192_000));

    expect(samples).toHaveLength(1);
  });
});

describe('importAudio', () => {
  const noise = createNoise(1, 48_000);

  test('takes the part from startSeconds that lasts maxSeconds', async () => {
    const part = { startSeconds: 0.25, maxSeconds: 0.5 };

    const [samples] = await createFileHarness().importBytes(encodeWav([noise], 48_000), part);

    expect(getMaxDifference(samples, noise.subarray(12_000, 36_000))).toBe(0);
  });

  test('refuses a start after the end of the file', async () => {
    const result = createFileHarness().importBytes(encodeWav([noise], 48_000), { startSeconds: 2 });

    await expect(result).rejects.toThrow('startSeconds (2) must be less than the duration (1)');
  });

  test('loads the audio without an output file', async () => {
    const { finishJob, startImport, writeFile, readChannels } = createFileHarness();

    await finishJob(startImport(writeFile(encodeWav([noise], 48_000)), { outputPath: null }));

    expect(getMaxDifference((await readChannels('imported'))[0], noise)).toBe(0);
  });

  test('takes one second from the end of a six-hour file', async () => {
    const harness = createFileHarness();
    const path = writeSilence(harness, 21_600);

    const format = await harness.finishJob(harness.startImport(path, { startSeconds: 21_599 }));

    expect(format).toEqual({ sampleRate: 48_000, channelCount: 1, frameCount: 48_000 });
  });

  test('reports rising progress', async () => {
    const harness = createFileHarness();
    const values = [];
    const onProgress = (progress) => values.push(progress);

    await harness.finishJob(harness.startImport(writeSilence(harness, 5), {}, { onProgress }));

    expect(values).toEqual(values.toSorted((first, second) => first - second));
    expect(values.at(-1)).toBeGreaterThan(0.95);
  });

  test('leaves no output file when it is cancelled', async () => {
    const harness = createFileHarness();
    const controller = new AbortController();
    const job = harness.startImport(writeSilence(harness, 900), {}, { signal: controller.signal });

    controller.abort();

    await expect(harness.finishJob(job)).rejects.toMatchObject({ code: 'cancelled' });
    expect(harness.hasFile('cache/imported.wav')).toBe(false);
  });

  const testOnLinux = process.platform === 'linux' ? test : test.skip;

  testOnLinux('reports a full disk and leaves no output file', async () => {
    const harness = createFileHarness();
    fs.symlinkSync('/dev/full', harness.resolvePath('cache/imported.wav'));

    const job = harness.startImport(writeSilence(harness, 1));

    await expect(harness.finishJob(job)).rejects.toMatchObject({ code: 'diskFull' });
    expect(harness.hasFile('cache/imported.wav')).toBe(false);
  });
});

describe('loadAudio', () => {
  test('does not read the file again for an ID that is loaded', async () => {
    const { engine, finishJob, loadSamples } = createFileHarness();
    await loadSamples('take', [createNoise(1, 100)]);

    const format = await finishJob(engine.loadAudio({ audioId: 'take', path: 'cache/none' }));

    expect(format.frameCount).toBe(100);
  });

  test('refuses a file above the memory limit of a project', async () => {
    const harness = createFileHarness();

    const job = harness.engine.loadAudio({ audioId: 'long', path: writeSilence(harness, 4001) });

    await expect(harness.finishJob(job)).rejects.toMatchObject({ code: 'outOfMemory' });
  });
});

test('saveAudio writes the samples of a region unchanged', async () => {
  const { engine, finishJob, loadSamples, readWav } = createFileHarness();
  const channels = [createNoise(1, 48_000), createNoise(2, 48_000)];
  await loadSamples('take', channels);
  const region = { audioId: 'take', startSeconds: 0.5, endSeconds: 0.75 };

  await finishJob(engine.saveAudio({ ...region, outputPath: 'cache/region.wav' }));

  const expected = channels.map((channel) => channel.slice(24_000, 36_000));
  expect(readWav('cache/region.wav').channels).toEqual(expected);
});
