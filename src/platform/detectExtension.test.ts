import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '../../test/support/cleanup';
import { detectExtension } from './detectExtension';

const detectBufferExtension = (bytes) =>
  detectExtension((offset, byteCount) => bytes.subarray(offset, offset + byteCount));

function encodeTone(ffmpegOptions) {
  const filePath = path.join(createTemporaryDirectory(), 'tone');
  const input = ['-loglevel', 'error', '-f', 'lavfi', '-i', 'sine=duration=0.1'];
  execFileSync('ffmpeg', [...input, ...ffmpegOptions.split(' '), filePath]);
  return fs.readFileSync(filePath);
}

test.each([
  ['.mp3', '-f mp3'],
  ['.mp3', '-f mp3 -id3v2_version 0'],
  ['.aac', '-f adts'],
  ['.aac', '-f adts -write_id3v2 1'],
  ['.mp4', '-f ipod'],
  ['.mov', '-f mov'],
  ['.flac', '-f flac'],
  ['.ogg', '-f ogg'],
  ['.caf', '-f caf'],
  ['.wav', '-f wav -c:a adpcm_ms'],
  ['.aifc', '-f aiff -c:a adpcm_ima_qt'],
])('detects %s in the output of ffmpeg %s', (expectedExtension, ffmpegOptions) => {
  expect(detectBufferExtension(encodeTone(ffmpegOptions))).toBe(expectedExtension);
});

test.each([
  ['an empty file', ''],
  ['text', 'This is not audio.'],
])('gives %s no extension', (_name, text) => {
  expect(detectBufferExtension(Buffer.from(text))).toBe('');
});
