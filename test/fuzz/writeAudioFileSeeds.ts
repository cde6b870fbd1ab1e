// Usage: tsx test/fuzz/writeAudioFileSeeds.ts OUTPUT_DIRECTORY
import { Buffer } from 'node:buffer';
import fs from 'node:fs';
import path from 'node:path';

import { createAiff, createWav, WAV_FORMAT_TAG } from '../support/audioFileBytes';
import { AUDIO_FILE_VARIANTS } from '../support/audioFileVariants';

const data = Buffer.from(Array.from({ length: 96 }, (_, index) => 37 * index));

const seeds = [
  ...Object.values(AUDIO_FILE_VARIANTS),
  createWav(data, { channelCount: 2, sampleRate: 44_100 }),
  createWav(data, { channelCount: 6, channelMask: 0x3f, byteCount: 40, sampleRate: 96_000 }),
  createWav(data, { formatTag: WAV_FORMAT_TAG.muLaw, bitsPerSample: 8, sampleRate: 8000 }),
  createWav(data, { formatTag: WAV_FORMAT_TAG.aLaw, bitsPerSample: 8 }),
  createAiff(data, { compressionType: 'ulaw', bitsPerSample: 8 }),
];

const outputDirectory = process.argv[2];
fs.mkdirSync(outputDirectory, { recursive: true });
seeds.forEach((bytes, index) =>
  fs.writeFileSync(path.join(outputDirectory, `seed-${index}`), bytes),
);
