/** Builds WAV and AIFF files byte by byte, including ones that no library would write. */
import { Buffer } from 'node:buffer';

export const WAV_FORMAT_TAG = { pcm: 1, float: 3, aLaw: 6, muLaw: 7, imaAdpcm: 0x11 };
const EXTENSIBLE_TAG = 0xfffe;
const SUBFORMAT_GUID_END = Buffer.from('000000001000800000aa00389b71', 'hex');

export function encodeUnsigned(value, byteCount, isBigEndian = false) {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntLE(value, 0, Math.min(byteCount, 6));
  return isBigEndian ? bytes.reverse() : bytes;
}

/** Signed integers with full scale at 1. */
export function encodeIntegers(samples, byteCount, isBigEndian = false) {
  const stepCount = 2 ** (8 * byteCount);
  const encodeSample = (sample) =>
    encodeUnsigned(
      (Math.round((sample * stepCount) / 2) + stepCount) % stepCount,
      byteCount,
      isBigEndian,
    );
  return Buffer.concat(Array.from(samples, encodeSample));
}

export function encodeFloats(samples, byteCount = 4, isBigEndian = false) {
  const bytes = Buffer.from((byteCount === 4 ? Float32Array : Float64Array).from(samples).buffer);
  if (!isBigEndian) return bytes;
  return byteCount === 4 ? bytes.swap32() : bytes.swap64();
}

export function createChunk(id, content, options = {}) {
  const { declaredByteCount = content.length, isBigEndian = false, isPadded = true } = options;
  const padding = Buffer.alloc(isPadded ? content.length % 2 : 0);
  const size = encodeUnsigned(declaredByteCount, 4, isBigEndian);
  return Buffer.concat([Buffer.from(id), size, content, padding]);
}

/** `byteCount` is 16, 18 or 40 (extensible). */
export function createFormatChunk(options = {}) {
  const { formatTag = WAV_FORMAT_TAG.pcm, channelCount = 1, sampleRate = 48_000 } = options;
  const { bitsPerSample = 16, validBits = bitsPerSample, channelMask = 0 } = options;
  const { byteCount = 16, isBigEndian = false } = options;
  const blockAlign = (channelCount * bitsPerSample) / 8;
  const fields = [
    [byteCount === 40 ? EXTENSIBLE_TAG : formatTag, 2],
    [channelCount, 2],
    [sampleRate, 4],
    [sampleRate * blockAlign, 4],
    [blockAlign, 2],
    [bitsPerSample, 2],
    [byteCount === 40 ? 22 : 0, 2],
    [validBits, 2],
    [channelMask, 4],
    [formatTag, 2],
  ].map(([value, fieldByteCount]) => encodeUnsigned(value, fieldByteCount, isBigEndian));
  const content = Buffer.concat([...fields, SUBFORMAT_GUID_END]).subarray(0, byteCount);
  return createChunk('fmt ', content, { isBigEndian });
}

export function createRiff(chunks, id = 'RIFF') {
  const content = Buffer.concat([Buffer.from('WAVE'), ...chunks]);
  return createChunk(id, content, { isBigEndian: id === 'RIFX', isPadded: false });
}

/** Takes the options of `createFormatChunk`. */
export function createWav(data, options = {}) {
  const chunks = [createFormatChunk(options), createChunk('data', data, options)];
  return createRiff(chunks, options.isBigEndian ? 'RIFX' : 'RIFF');
}

function encodeExtendedFloat(value) {
  const exponent = Math.floor(Math.log2(value));
  const mantissa = encodeUnsigned(value * 2 ** (31 - exponent), 4, true);
  return Buffer.concat([encodeUnsigned(16_383 + exponent, 2, true), mantissa, Buffer.alloc(4)]);
}

/** A mono 48 kHz AIFF file, or an AIFC file when `compressionType` is given. */
export function createAiff(data, { bitsPerSample = 16, compressionType = '', offset = 0 } = {}) {
  const options = { isBigEndian: true };
  const common = Buffer.concat([
    encodeUnsigned(1, 2, true),
    encodeUnsigned(data.length / (bitsPerSample / 8), 4, true),
    encodeUnsigned(bitsPerSample, 2, true),
    encodeExtendedFloat(48_000),
    Buffer.from(compressionType && `${compressionType}\0\0`),
  ]);
  const sound = Buffer.concat([encodeUnsigned(offset, 4, true), Buffer.alloc(4 + offset), data]);
  const chunks = [createChunk('COMM', common, options), createChunk('SSND', sound, options)];
  const formType = Buffer.from(compressionType ? 'AIFC' : 'AIFF');
  return createChunk('FORM', Buffer.concat([formType, ...chunks]), options);
}
