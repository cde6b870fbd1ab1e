import { WaveFile } from 'wavefile';

/** Encodes one array of samples per channel as a 32-bit float WAV file. */
export function encodeWav(channels, sampleRate) {
  const file = new WaveFile();
  file.fromScratch(channels.length, sampleRate, '32f', channels);
  return file.toBuffer();
}

/** Decodes a 32-bit float or signed integer WAV file, independently of the engine's reader. */
export function decodeWav(bytes) {
  const file = new WaveFile(new Uint8Array(bytes));
  const { sampleRate, numChannels, bitsPerSample } = file.fmt;
  const scale = file.bitDepth === '32f' ? 1 : 2 ** (1 - bitsPerSample);
  const samples = file.getSamples(false, Float64Array);
  const channels = (numChannels === 1 ? [samples] : samples).map((channel) =>
    Float32Array.from(channel, (sample) => sample * scale),
  );
  return { sampleRate, bitsPerSample, frameCount: channels[0].length, channels };
}
