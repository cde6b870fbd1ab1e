import { addSound } from '../../../test/support/projectFixtures';
import { startSamplerHarness } from '../../../test/support/samplerHarness';
import {
  createSineSource,
  findAttackFrames,
  getToneAmplitude,
} from '../../../test/support/signals';

async function startRecording(harness) {
  harness.tapPad(0);
  await harness.answerPrompt('RECORD');
}

async function finishRecording(harness) {
  await harness.answerPrompt('DONE');
  await harness.processFrames(4800);
}

test('a recording plays on its pad', async () => {
  const harness = await startSamplerHarness({ input: createSineSource(440) });
  await startRecording(harness);
  await harness.processFrames(24_000);
  await finishRecording(harness);

  const output = await harness.renderOutput(12_000, () => harness.tapPad(0));

  expect(getToneAmplitude(output, 440)).toBeCloseTo(0.5, 2);
  expect(harness.getPrompt()).toBeUndefined();
});

test("leading silence is skipped by the pad's start and stays in the file", async () => {
  const tone = createSineSource(440);
  const harness = await startSamplerHarness({
    input: (frame) => (frame < 24_000 ? 0 : tone(frame)),
  });
  await startRecording(harness);
  await harness.processFrames(48_000);
  await finishRecording(harness);

  const output = await harness.renderOutput(4800, () => harness.tapPad(0));

  expect(findAttackFrames(output)[0]).toBeLessThan(480);
  expect(harness.getProject().sources[0].audioFile.frameCount).toBeGreaterThanOrEqual(48_000);
});

test('a recording ends by itself after 60 s and is stored', async () => {
  const harness = await startSamplerHarness({ recordsOutput: false, blockSize: 800 });
  await startRecording(harness);

  await harness.processFrames(61 * 48_000);

  expect(harness.getProject().sources[0].audioFile.frameCount).toBe(60 * 48_000);
  expect(harness.getPrompt()).toBeUndefined();
});

test('a recording ends where the project reaches 768 MB', async () => {
  const harness = await startSamplerHarness();
  harness.session.projectStore.applyEdit((project) => addSound(project, 8, 192_000_000 - 96_000));
  await startRecording(harness);

  await harness.processFrames(3 * 48_000);

  expect(harness.getProject().pads[0].endSample).toBe(96_000);
});

test('DISCARD leaves the pad empty', async () => {
  const harness = await startSamplerHarness({ input: createSineSource(440) });
  await startRecording(harness);
  await harness.processFrames(24_000);

  await harness.answerPrompt('DISCARD');
  await harness.processFrames(4800);

  expect([harness.getProject().sources, harness.getPrompt()]).toEqual([[], undefined]);
});

test('the first recording requests the microphone permission', async () => {
  const harness = await startSamplerHarness({ system: { permission: 'undetermined' } });

  await startRecording(harness);

  expect(harness.system.getState().permission).toBe('granted');
  expect(harness.getPrompt().title).toBe('Recording');
});

test('a recording does not start during another take', async () => {
  const harness = await startSamplerHarness();
  const { takeId } = harness.session.takes.beginTake();

  await startRecording(harness);

  expect(harness.session.takes.getState().activeTakeIds).toEqual([takeId]);
  expect(harness.toasts.at(-1).message).toBe('Finish recording the loop first');
});

test('several empty pads tapped together open one prompt', async () => {
  const harness = await startSamplerHarness();

  [0, 1, 2].forEach(harness.tapPad);

  expect(harness.session.prompts.getState().prompts).toHaveLength(1);
});
