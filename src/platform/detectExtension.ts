/** Returns fewer than `byteCount` bytes at the end of the file. */
type ReadBytes = (offset: number, byteCount: number) => Uint8Array;

const HEADER_BYTE_COUNT = 12;
const ID3_HEADER_BYTE_COUNT = 10;

/** Each pattern matches a file's first bytes, read as Latin-1. The first match counts. */
const SIGNATURES: [extension: string, pattern: RegExp][] = [
  ['.mov', /^.{4}(ftypqt|moov|mdat|wide)/s],
  ['.mp4', /^.{4}ftyp/s],
  ['.flac', /^fLaC/],
  ['.ogg', /^OggS/],
  ['.caf', /^caff/],
  ['.wav', /^RIFF.{4}WAVE/s],
  ['.aifc', /^FORM.{4}AIF/s],
  ['.amr', /^#!AMR/],
  ['.aac', /^\xff[\xf0\xf1\xf8\xf9]/],
  ['.mp3', /^\xff[\xe0-\xff]/],
];

function matchSignature(header: Uint8Array): string | undefined {
  const text = String.fromCharCode(...header);
  return SIGNATURES.find(([, pattern]) => pattern.test(text))?.[0];
}

/**
 * The extension, with its dot, that a file's content calls for; empty when the format is unknown.
 * iOS's decoders choose their parser by extension, and the original one may be wrong.
 */
export function detectExtension(readBytes: ReadBytes): string {
  const header = readBytes(0, HEADER_BYTE_COUNT);
  if (String.fromCharCode(...header.subarray(0, 3)) !== 'ID3') return matchSignature(header) ?? '';

  // An ID3 tag stores its size as four 7-bit bytes. An MP3 file may have padding after it.
  const tagByteCount = header.subarray(6, 10).reduce((size, byte) => size * 128 + byte, 0);
  const audioHeader = readBytes(ID3_HEADER_BYTE_COUNT + tagByteCount, HEADER_BYTE_COUNT);
  return matchSignature(audioHeader) ?? '.mp3';
}
