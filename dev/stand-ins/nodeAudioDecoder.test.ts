import { execFileSync } from 'node:child_process';

import { createFileHarness } from '../../test/support/fileHarness';
import { createSine, getToneAmplitude } from '../../test/support/signals';
import { encodeWav } from '../engine/wavFiles';
import { createNodeAudioDecoder } from './nodeAudioDecoder';

/** One second of 440 Hz at 44.1 kHz, in a file that is always named `.mp3`. */
function createCompressedTone(codec, container) {
  const harness = createFileHarness();
  const tone = harness.writeFile(encodeWav([createSine(440, 44_100, 0.5, 44_100)], 44_100));
  const files = ['-i', harness.resolvePath(tone), '-c:a', codec, '-f', container];
  execFileSync('ffmpeg', ['-v', 'error', ...files, harness.resolvePath('cache/tone.mp3')]);
  return { ...harness, decoder: createNodeAudioDecoder(harness.directories) };
}

test.each([
  ['MP3', 'libmp3lame', 'mp3'],
  ['AAC', 'aac', 'mp4'],
  ['FLAC', 'flac', 'flac'],
  ['Ogg Vorbis', 'libvorbis', 'ogg'],
])('decodes %s by its content to a file that imports', async (_name, codec, container) => {
  const { decoder, finishJob, startImport, readChannels } = createCompressedTone(codec, container);

  await decoder.decodeToWav('cache/tone.mp3', 'cache/decoded.wav', 60);
  await finishJob(startImport('cache/decoded.wav'));

  const [samples] = await readChannels('imported');
  expect(samples).toHaveLength(48_000);
  expect(getToneAmplitude(samples, 440)).toBeCloseTo(0.5, 1);
});

test('stops at maxSeconds', async () => {
  const { decoder, readWav } = createCompressedTone('flac', 'flac');

  await decoder.decodeToWav('cache/tone.mp3', 'cache/decoded.wav', 0.5);

  expect(readWav('cache/decoded.wav')).toMatchObject({ sampleRate: 44_100, frameCount: 22_050 });
});

test('rejects a file that is not audio and writes nothing', async () => {
  const { directories, writeFile, hasFile } = createFileHarness();
  const decoder = createNodeAudioDecoder(directories);

  const result = decoder.decodeToWav(writeFile('This is not audio.'), 'cache/decoded.wav', 60);

  await expect(result).rejects.toThrow('The file is not decodable audio');
  expect(hasFile('cache/decoded.wav')).toBe(false);
});
