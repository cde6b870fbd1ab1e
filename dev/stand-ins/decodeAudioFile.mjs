// Usage: node decodeAudioFile.mjs INPUT OUTPUT.wav MAX_SECONDS. Exits 1 with the cause on stderr.
import decodeAudio from '@audio/decode';
import { Buffer } from 'node:buffer';
import fs from 'node:fs';
import process from 'node:process';

const BYTES_PER_SAMPLE = 4;
const FLOAT_FORMAT_TAG = 3;

function createWavHeader(sampleRate, channelCount, dataByteCount) {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + dataByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(FLOAT_FORMAT_TAG, 20);
  header.writeUInt16LE(channelCount, 22);
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate * channelCount * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(channelCount * BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}

function interleaveChannels(channels, frameCount) {
  const samples = new Float32Array(frameCount * channels.length);
  channels.forEach((channel, channelIndex) => {
    for (let frame = 0; frame < frameCount; frame++) {
      samples[frame * channels.length + channelIndex] = channel[frame];
    }
  });
  return samples;
}

async function decodeToWav(inputPath, outputPath, maxSeconds) {
  const { channelData, sampleRate } = await decodeAudio(fs.readFileSync(inputPath));
  const frameCount = Math.min(channelData[0]?.length ?? 0, Math.round(maxSeconds * sampleRate));
  if (frameCount === 0) throw new Error('No audio frames could be decoded');
  const samples = interleaveChannels(channelData, frameCount);
  fs.writeFileSync(outputPath, createWavHeader(sampleRate, channelData.length, samples.byteLength));
  fs.appendFileSync(outputPath, samples);
}

const [inputPath, outputPath, maxSeconds] = process.argv.slice(2);
try {
  await decodeToWav(inputPath, outputPath, Number(maxSeconds));
} catch (error) {
  fs.rmSync(outputPath, { force: true });
  process.stderr.write(error.message);
  process.exitCode = 1;
}
