import { Buffer } from 'node:buffer';
import fs from 'node:fs';
import { WaveFile } from 'wavefile';

/** The rate of an engine whose stream has not set another. */
export const SAMPLE_RATE = 48_000;

// wavefile handles the header only: under Jest it takes 25 µs to convert a sample.

/** Encodes one array of samples per channel as a 32-bit float WAV file. */
export function encodeWav(channels: ArrayLike<number>[], sampleRate: number): Buffer {
  const samples = new Float32Array(channels.length * channels[0].length);
  channels.forEach((channel, channelIndex) => {
    for (let frame = 0; frame < channel.length; frame++) {
      samples[frame * channels.length + channelIndex] = channel[frame];
    }
  });
  const emptyFile = new WaveFile();
  emptyFile.fromScratch(channels.length, sampleRate, '32f', []);
  const bytes = Buffer.concat([emptyFile.toBuffer(), new Uint8Array(samples.buffer)]);
  bytes.writeUInt32LE(bytes.length - 8, 4); // The RIFF chunk's size.
  bytes.writeUInt32LE(samples.byteLength, bytes.length - samples.byteLength - 4);
  return bytes;
}

/** `filePath` is a 32-bit float WAV file. */
export function readFirstChannel(filePath: string): Float32Array {
  const file = new WaveFile(fs.readFileSync(filePath));
  const { numChannels } = file.fmt as { numChannels: number };
  return Float32Array.from(file.getSamples(true).filter((_, index) => index % numChannels === 0));
}
