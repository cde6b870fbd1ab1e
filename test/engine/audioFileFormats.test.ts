import fc from 'fast-check';
import { Buffer } from 'node:buffer';

import {
  createAiff,
  createChunk,
  createFormatChunk,
  createRiff,
  createWav,
  encodeFloats,
  encodeIntegers,
  WAV_FORMAT_TAG,
} from '../support/audioFileBytes';
import { AUDIO_FILE_VARIANTS, VARIANT_SAMPLES } from '../support/audioFileVariants';
import { createFileHarness } from '../support/fileHarness';

const FLOAT_FORMAT = { formatTag: WAV_FORMAT_TAG.float, bitsPerSample: 32 };
const DATA = encodeIntegers(VARIANT_SAMPLES, 2);

async function importSamples(bytes) {
  const channels = await createFileHarness().importBytes(bytes);
  return channels.map((channel) => Array.from(channel));
}

describe('readable files', () => {
  test.each(Object.entries(AUDIO_FILE_VARIANTS))('reads %s exactly', async (_name, bytes) => {
    expect(await importSamples(bytes)).toEqual([VARIANT_SAMPLES]);
  });

  test.each([
    ['µ-law', 'muLaw', 'ulaw', [0xff, 0xef, 0x80, 0x00], [0, 132, 32_124, -32_124]],
    ['A-law', 'aLaw', 'alaw', [0xd5, 0x55, 0xaa, 0x2a], [8, -8, 32_256, -32_256]],
  ])('expands %s in WAV and AIFC', async (_name, tagName, compressionType, codes, values) => {
    const options = { formatTag: WAV_FORMAT_TAG[tagName], compressionType, bitsPerSample: 8 };
    const expected = [values.map((value) => value / 32_768)];

    expect(await importSamples(createWav(Buffer.from(codes), options))).toEqual(expected);
    expect(await importSamples(createAiff(Buffer.from(codes), options))).toEqual(expected);
  });

  test('reads 24 bits stored in the low bytes of a 32-bit container', async () => {
    const data = Buffer.from([1, 0, 0x40, 0, 0, 0, 0xc0, 0]);
    const bytes = createWav(data, { bitsPerSample: 32, validBits: 24, byteCount: 40 });

    expect(await importSamples(bytes)).toEqual([[0.5 + 2 ** -23, -0.5]]);
  });

  test('keeps the channels of a stereo file apart', async () => {
    const bytes = createWav(encodeIntegers([0.5, -0.25, 0.125, 0], 2), { channelCount: 2 });

    expect(await importSamples(bytes)).toEqual([
      [0.5, 0.125],
      [-0.25, 0],
    ]);
  });

  test('replaces non-finite samples with silence', async () => {
    const bytes = createWav(encodeFloats([NaN, Infinity, -Infinity, 0.5]), FLOAT_FORMAT);

    expect(await importSamples(bytes)).toEqual([[0, 0, 0, 0.5]]);
  });

  test('keeps float samples above full scale, up to 65,536', async () => {
    const data = encodeFloats([2, 1e300, -1e30], 8);
    const bytes = createWav(data, { ...FLOAT_FORMAT, bitsPerSample: 64 });

    expect(await importSamples(bytes)).toEqual([[2, 65_536, -65_536]]);
  });
});

describe('more than two channels', () => {
  /** Frame n has a sample of 1 in channel n only, so the output lists each channel's gain. */
  function importGains(channelCount, options = {}) {
    const samples = Array.from({ length: channelCount ** 2 }, (_, index) =>
      index % (channelCount + 1) === 0 ? 1 : 0,
    );
    const format = { ...FLOAT_FORMAT, channelCount, ...options };
    return importSamples(createWav(encodeFloats(samples), format));
  }

  test('mixes the center to both sides and the surrounds to their own', async () => {
    const [left, right] = await importGains(6);

    expect(left.map((gain) => gain > 0)).toEqual([true, false, true, true, true, false]);
    expect(right.map((gain) => gain > 0)).toEqual([false, true, true, true, false, true]);
  });

  test('follows the channel mask', async () => {
    const centerAndSides = 0x604;

    const [left] = await importGains(3, { byteCount: 40, channelMask: centerAndSides });

    expect(left).toEqual([expect.closeTo(0.5, 6), expect.closeTo(0.5, 6), 0]);
  });

  test.each([3, 4, 6, 8, 24])('cannot clip with %i channels at full scale', async (count) => {
    const [left] = await importGains(count);

    expect(left.reduce((sum, gain) => sum + gain)).toBeCloseTo(1, 5);
  });
});

describe('unreadable files', () => {
  const format = createFormatChunk();
  const emptyData = createChunk('data', Buffer.alloc(0));

  test.each([
    ['no bytes', Buffer.alloc(0), 'emptyFile', '0 bytes'],
    ['no frames', createRiff([format, emptyData]), 'emptyFile', '0 audio frames'],
    [
      'only a tag after empty data',
      createRiff([format, emptyData, createChunk('LIST', DATA)]),
      'emptyFile',
      '0 audio frames',
    ],
    ['a cut in the header', createWav(DATA).subarray(0, 30), 'truncatedFile', 'truncated'],
    ['a cut in the data', createWav(DATA).subarray(0, -4), 'truncatedFile', '14 bytes'],
    ['a cut in AIFF data', createAiff(DATA).subarray(0, -4), 'truncatedFile', '"SSND"'],
    ['no data chunk', createRiff([format]), 'damagedFile', '"data" is missing'],
    ['no format chunk', createRiff([createChunk('data', DATA)]), 'damagedFile', '"fmt "'],
    ['zeros for chunks', createRiff([Buffer.alloc(64)]), 'damagedFile', 'chunk ID'],
    ['no channels', createWav(DATA, { channelCount: 0 }), 'damagedFile', 'channelCount (0)'],
    ['a rate of 0', createWav(DATA, { sampleRate: 0 }), 'damagedFile', 'sampleRate (0)'],
    [
      'ADPCM',
      createWav(DATA, { formatTag: WAV_FORMAT_TAG.imaAdpcm }),
      'unsupportedFormat',
      'formatTag (17)',
    ],
    ['IMA 4:1', createAiff(DATA, { compressionType: 'ima4' }), 'unsupportedFormat', '"ima4"'],
    ['text', Buffer.from('This is not audio.'), 'unsupportedFormat', 'no WAV or AIFF signature'],
  ])('names the cause for a file with %s', async (_name, bytes, code, cause) => {
    await expect(importSamples(bytes)).rejects.toMatchObject({
      code,
      message: expect.stringContaining(cause),
    });
  });

  test('reports a missing file', async () => {
    const { finishJob, startImport } = createFileHarness();

    await expect(finishJob(startImport('cache/none'))).rejects.toMatchObject({
      code: 'fileNotFound',
    });
  });

  test('either reads a file with one changed byte or reports a file error', async () => {
    const { engine, finishJob, writeFile } = createFileHarness();
    const fileErrorCodes = ['emptyFile', 'truncatedFile', 'damagedFile', 'unsupportedFormat'];
    const files = fc.constantFrom(...Object.values(AUDIO_FILE_VARIANTS));

    const property = fc.asyncProperty(files, fc.nat(63), fc.nat(255), async (file, index, byte) => {
      const path = writeFile(
        Buffer.from(file).fill(byte, index % file.length, (index % file.length) + 1),
      );
      const outcome = await finishJob(engine.inspectAudio({ path, maxSeconds: 1, peakCount: 1 }))
        .then(({ peaks }) => Number.isFinite(peaks[0]))
        .catch(({ code }) => fileErrorCodes.includes(code));
      expect(outcome).toBe(true);
    });
    await fc.assert(property, { seed: 1, numRuns: 200 });
  });
});
