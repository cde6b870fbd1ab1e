import { WaveFile } from 'wavefile';

/** Decodes a 32-bit float or signed integer WAV file, independently of the engine's reader. */
export function decodeWav(bytes) {
  const file = new WaveFile(new Uint8Array(bytes));
  const { sampleRate, numChannels, bitsPerSample, blockAlign } = file.fmt;
  const data = Buffer.from(file.data.samples);
  const bytesPerSample = bitsPerSample / 8;
  const readSample =
    file.bitDepth === '32f'
      ? (offset) => data.readFloatLE(offset)
      : (offset) => data.readIntLE(offset, bytesPerSample) / 2 ** (bitsPerSample - 1);
  const frameCount = Math.floor(data.length / blockAlign);
  const channels = Array.from({ length: numChannels }, (_, channelIndex) =>
    new Float32Array(frameCount).map((_sample, frame) =>
      readSample(frame * blockAlign + channelIndex * bytesPerSample),
    ),
  );
  return { sampleRate, bitsPerSample, frameCount, channels };
}
