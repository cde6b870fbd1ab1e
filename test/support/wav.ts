import { WaveFile } from 'wavefile';

// wavefile handles the header only: under Jest it takes 25 µs to convert a sample.

/** Encodes one array of samples per channel as a 32-bit float WAV file. */
export function encodeWav(channels, sampleRate) {
  const samples = new Float32Array(channels.length * channels[0].length);
  channels.forEach((channel, channelIndex) => {
    channel.forEach((sample, frame) => (samples[frame * channels.length + channelIndex] = sample));
  });
  const emptyFile = new WaveFile();
  emptyFile.fromScratch(channels.length, sampleRate, '32f', []);
  const bytes = Buffer.concat([emptyFile.toBuffer(), new Uint8Array(samples.buffer)]);
  bytes.writeUInt32LE(bytes.length - 8, 4); // The RIFF chunk's size.
  bytes.writeUInt32LE(samples.byteLength, bytes.length - samples.byteLength - 4);
  return bytes;
}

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
