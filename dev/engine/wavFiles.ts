import fs from 'node:fs';
import { WaveFile } from 'wavefile';

/** The rate of an engine whose stream has not set another. */
export const SAMPLE_RATE = 48_000;

export function writeWavFile(filePath: string, channels: Float32Array[], sampleRate: number): void {
  const file = new WaveFile();
  file.fromScratch(channels.length, sampleRate, '32f', channels);
  fs.writeFileSync(filePath, file.toBuffer());
}

/** `filePath` is a 32-bit float WAV file. */
export function readFirstChannel(filePath: string): Float32Array {
  const file = new WaveFile(fs.readFileSync(filePath));
  const { numChannels } = file.fmt as { numChannels: number };
  return Float32Array.from(file.getSamples(true).filter((_, index) => index % numChannels === 0));
}
