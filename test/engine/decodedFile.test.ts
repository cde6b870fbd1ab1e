import fc from 'fast-check';
import fs from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '../support/cleanup';
import { nativeDevice } from '../support/nativeDevice';
import { createSignal } from '../support/signals';
import { decodeWav } from '../support/wav';

const Status = { ok: 0, noAudio: 1, invalidFormat: 2, ioError: 4 };
const MONO_FLOAT = { sampleRate: 8000, channelCount: 1, isFloat: true };

function createDecodedFile({
  maxSeconds = 60,
  delayFrames = 0,
  paddingFrames = 0,
  fileName = 'out.wav',
} = {}) {
  const filePath = path.join(createTemporaryDirectory(), fileName);
  const file = nativeDevice.createDecodedFile(filePath, maxSeconds, delayFrames, paddingFrames);
  return {
    append: (samples, format = MONO_FLOAT) =>
      nativeDevice.appendDecodedFile(file, samples, samples.byteLength, format),
    close: () => nativeDevice.closeDecodedFile(file),
    exists: () => fs.existsSync(filePath),
    read: () => decodeWav(fs.readFileSync(filePath)),
  };
}

const createRamp = (frameCount) => createSignal(frameCount, (frame) => frame / 2 ** 16);

test('writes 16-bit stereo at the decoder’s sample rate', () => {
  const file = createDecodedFile();

  file.append(Int16Array.of(16_384, -32_768), {
    sampleRate: 22_050,
    channelCount: 2,
    isFloat: false,
  });

  expect(file.close()).toBe(Status.ok);
  expect(file.read()).toMatchObject({
    sampleRate: 22_050,
    channels: [Float32Array.of(0.5), Float32Array.of(-1)],
  });
});

test('trims the encoder’s priming and padding, however the buffers are divided', () => {
  const ramp = createRamp(8000);
  const property = fc.property(
    fc.nat(3000),
    fc.nat(3000),
    fc.integer({ min: 50, max: 9000 }),
    (delayFrames, paddingFrames, bufferFrames) => {
      const file = createDecodedFile({ delayFrames, paddingFrames });

      for (let frame = 0; frame < ramp.length; frame += bufferFrames) {
        file.append(ramp.slice(frame, frame + bufferFrames));
      }
      file.close();

      expect(file.read().channels[0]).toEqual(ramp.slice(delayFrames, 8000 - paddingFrames));
    },
  );

  fc.assert(property, { seed: 1, numRuns: 20 });
});

test('stops the decoder at maxSeconds, counted after the priming', () => {
  const file = createDecodedFile({ maxSeconds: 1, delayFrames: 2112 });

  const results = [file.append(createRamp(8000)), file.append(createRamp(8000))];
  file.close();

  expect(results).toEqual([true, false]);
  expect(file.read().channels[0]).toHaveLength(8000);
});

test('mixes the center channel of 5.1 to both sides', () => {
  const file = createDecodedFile();

  file.append(Float32Array.of(0, 0, 1, 0, 0, 0), { ...MONO_FLOAT, channelCount: 6 });
  file.close();

  const [[left], [right]] = file.read().channels;
  expect(left).toBeGreaterThan(0.1);
  expect(right).toBe(left);
});

test('replaces non-finite samples with silence', () => {
  const file = createDecodedFile();

  file.append(Float32Array.of(NaN, Infinity, 0.5));
  file.close();

  expect(file.read().channels[0]).toEqual(Float32Array.of(0, 0, 0.5));
});

test('fails and leaves no file when only priming was decoded', () => {
  const file = createDecodedFile({ delayFrames: 2112 });

  file.append(createRamp(2112));

  expect(file.close()).toBe(Status.noAudio);
  expect(file.exists()).toBe(false);
});

test('fails and leaves no file when the sample rate changes', () => {
  const file = createDecodedFile();
  file.append(createRamp(100));

  const needsMore = file.append(createRamp(100), { ...MONO_FLOAT, sampleRate: 16_000 });

  expect([needsMore, file.close(), file.exists()]).toEqual([false, Status.invalidFormat, false]);
});

test('fails when the file cannot be created', () => {
  const file = createDecodedFile({ fileName: 'missing/out.wav' });

  file.append(createRamp(100));

  expect(file.close()).toBe(Status.ioError);
});
