/** The same mono 48 kHz samples in every lossless layout that the engine reads. */
import { Buffer } from 'node:buffer';

import {
  createAiff,
  createChunk,
  createFormatChunk,
  createRiff,
  createWav,
  encodeFloats,
  encodeIntegers,
  encodeUnsigned,
  WAV_FORMAT_TAG,
} from './audioFileBytes';

/** Multiples of 1/128, which every sample size holds exactly. */
export const VARIANT_SAMPLES = [0, 0.5, -0.5, 127 / 128, -1, 1 / 128, -1 / 128];

const encodeIntegerSamples = (byteCount, isBigEndian) =>
  encodeIntegers(VARIANT_SAMPLES, byteCount, isBigEndian);
const encodeFloatSamples = (byteCount, isBigEndian) =>
  encodeFloats(VARIANT_SAMPLES, byteCount, isBigEndian);
const unsignedBytes = Buffer.from(VARIANT_SAMPLES.map((sample) => 128 + 128 * sample));
const float = { formatTag: WAV_FORMAT_TAG.float };

const format = createFormatChunk();
const data = createChunk('data', encodeIntegerSamples(2));
const oddChunk = createChunk('note', Buffer.from('abc'));
const unpaddedChunk = createChunk('note', Buffer.from('abc'), { isPadded: false });
const id3Tag = Buffer.concat([Buffer.from('ID3\x04\0\0\0\0\x01\x02'), Buffer.alloc(130)]);
const sizeChunk = createChunk(
  'ds64',
  Buffer.concat([
    Buffer.alloc(8),
    encodeUnsigned(encodeIntegerSamples(2).length, 8),
    Buffer.alloc(12),
  ]),
);
const unsizedData = createChunk('data', encodeIntegerSamples(2), { declaredByteCount: 0xffffffff });

export const AUDIO_FILE_VARIANTS = {
  'WAV 8-bit': createWav(unsignedBytes, { bitsPerSample: 8 }),
  'WAV 16-bit': createWav(encodeIntegerSamples(2)),
  'WAV 24-bit': createWav(encodeIntegerSamples(3), { bitsPerSample: 24 }),
  'WAV 32-bit': createWav(encodeIntegerSamples(4), { bitsPerSample: 32 }),
  'WAV 24-bit in 32': createWav(encodeIntegerSamples(4), {
    bitsPerSample: 32,
    validBits: 24,
    byteCount: 40,
  }),
  'WAV 32-bit float': createWav(encodeFloatSamples(4), { ...float, bitsPerSample: 32 }),
  'WAV 64-bit float': createWav(encodeFloatSamples(8), { ...float, bitsPerSample: 64 }),
  'WAV extensible float': createWav(encodeFloatSamples(4), {
    ...float,
    bitsPerSample: 32,
    byteCount: 40,
  }),
  'WAV with an 18-byte format chunk': createWav(encodeIntegerSamples(2), { byteCount: 18 }),
  'WAV with a 40-byte format chunk': createWav(encodeIntegerSamples(2), { byteCount: 40 }),
  'WAV with an odd-sized chunk': createRiff([format, oddChunk, data]),
  'WAV with an unpadded odd-sized chunk': createRiff([format, unpaddedChunk, data]),
  'WAV with chunks after the data': createRiff([format, data, oddChunk]),
  'WAV with the format after the data': createRiff([data, format]),
  'WAV with trailing garbage': Buffer.concat([
    createWav(encodeIntegerSamples(2)),
    Buffer.from([1, 2, 3]),
  ]),
  'WAV after an ID3 tag': Buffer.concat([id3Tag, createWav(encodeIntegerSamples(2))]),
  'WAV streamed with size 0': createWav(encodeIntegerSamples(2), { declaredByteCount: 0 }),
  'WAV streamed with size 0xFFFFFFFF': createRiff([format, unsizedData]),
  'WAV streamed by SoX': createWav(encodeIntegerSamples(2), { declaredByteCount: 0x7ffff000 }),
  RF64: createRiff([sizeChunk, format, unsizedData, oddChunk], 'RF64'),
  RIFX: createWav(encodeIntegerSamples(3, true), { bitsPerSample: 24, isBigEndian: true }),
  'AIFF 8-bit': createAiff(encodeIntegerSamples(1), { bitsPerSample: 8 }),
  'AIFF 16-bit': createAiff(encodeIntegerSamples(2, true)),
  'AIFF 24-bit': createAiff(encodeIntegerSamples(3, true), { bitsPerSample: 24 }),
  'AIFF 32-bit': createAiff(encodeIntegerSamples(4, true), { bitsPerSample: 32 }),
  'AIFF with a sample offset': createAiff(encodeIntegerSamples(2, true), { offset: 6 }),
  'AIFC NONE': createAiff(encodeIntegerSamples(2, true), { compressionType: 'NONE' }),
  'AIFC sowt': createAiff(encodeIntegerSamples(2), { compressionType: 'sowt' }),
  'AIFC raw': createAiff(unsignedBytes, { bitsPerSample: 8, compressionType: 'raw ' }),
  'AIFC fl32': createAiff(encodeFloatSamples(4, true), {
    bitsPerSample: 32,
    compressionType: 'fl32',
  }),
  'AIFC FL64': createAiff(encodeFloatSamples(8, true), {
    bitsPerSample: 64,
    compressionType: 'FL64',
  }),
};
