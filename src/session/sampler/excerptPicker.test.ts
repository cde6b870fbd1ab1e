import { encodeWav } from '../../../dev/engine/wavFiles';
import { EMPTY_PROJECT } from '../../../test/support/projectFixtures';
import { startSamplerHarness } from '../../../test/support/samplerHarness';
import {
  createSignal,
  createSineSource,
  getPeak,
  getToneAmplitude,
} from '../../../test/support/signals';

/** 70 s at 8 kHz: 500 Hz for the first 10 s, then 1 kHz. */
const LONG_WAV = encodeWav(
  [
    createSignal(70 * 8000, (frame) =>
      createSineSource(frame < 80_000 ? 500 : 1000, 0.5, 8000)(frame),
    ),
  ],
  8000,
);

async function openPicker() {
  const harness = await startSamplerHarness();
  await harness.importFile(0, 'song.wav', LONG_WAV);
  return { harness, picker: harness.getPrompt().content };
}

test('keeps the chosen 60 s', async () => {
  const { harness, picker } = await openPicker();

  picker.moveStart(99);
  await harness.answerPrompt('KEEP THIS PART');

  const output = await harness.renderOutput(4800, () => harness.tapPad(0));
  expect(getToneAmplitude(output, 1000)).toBeCloseTo(0.5, 2);
  expect(harness.getProject().pads[0].endSample).toBe(60 * 48_000);
});

test('plays the chosen part, and follows it when it moves', async () => {
  const { harness, picker } = await openPicker();

  const first = await harness.renderOutput(4800, picker.toggleListening);
  picker.moveStart(10);
  const second = await harness.renderOutput(4800, picker.endStartChange);

  expect(getToneAmplitude(first, 500)).toBeCloseTo(0.5, 2);
  expect(getToneAmplitude(second, 1000)).toBeCloseTo(0.5, 2);
});

test('stops playing and deletes the file when cancelled', async () => {
  const { harness, picker } = await openPicker();
  await harness.renderOutput(4800, picker.toggleListening);

  await harness.answerPrompt('CANCEL');

  expect(getPeak((await harness.renderOutput(4800)).subarray(480))).toBe(0);
  expect(harness.listFiles('cache')).toEqual([]);
});

test('closes its prompt when another project opens', async () => {
  const { harness } = await openPicker();

  harness.session.projectStore.openProject(EMPTY_PROJECT);
  await harness.waitUntilIdle();

  expect([harness.getProject(), harness.getPrompt()]).toEqual([EMPTY_PROJECT, undefined]);
});
