import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { encodeWav } from '../../../dev/engine/wavFiles';
import { EngineError } from '../../../modules/audio-engine/src';
import { createTemporaryDirectory } from '../../../test/support/cleanup';
import { addSound, EMPTY_PROJECT } from '../../../test/support/projectFixtures';
import { startSamplerHarness } from '../../../test/support/samplerHarness';
import { createSine, getMaxDifference, getToneAmplitude } from '../../../test/support/signals';
import { getProjectDirectory } from '../../storage/paths';

const TONE = createSine(1000, 48_000);
const TONE_WAV = encodeWav([TONE], 48_000);

function encodeAac(wavBytes) {
  const outputPath = path.join(createTemporaryDirectory(), 'tone.m4a');
  execFileSync('ffmpeg', ['-v', 'error', '-i', '-', outputPath], { input: wavBytes });
  return fs.readFileSync(outputPath);
}

/** Calls `intercept` just before the audio is written to the project. */
function startInterceptedHarness(intercept) {
  return startSamplerHarness({
    wrapServices: (services) => ({
      ...services,
      engineBinding: {
        ...services.engineBinding,
        sendCommand(json) {
          services.engineBinding.sendCommand(json);
          if (JSON.parse(json).type === 'importAudio') intercept();
        },
      },
    }),
  });
}

test('an imported file plays from its first sample', async () => {
  const harness = await startSamplerHarness();
  await harness.importFile(2, 'tone.wav', TONE_WAV);

  const output = await harness.renderOutput(4800, () => harness.tapPad(2));

  expect(getMaxDifference(output, TONE.subarray(0, 4800))).toBeLessThan(1e-6);
});

test.each([
  ['while its job runs', () => {}],
  ['just after its job', (harness) => harness.nativeEngine.waitUntilIdle()],
])('an import plays when the sample rate changes %s', async (_, waitForJob) => {
  const harness = await startInterceptedHarness(() => {
    waitForJob(harness);
    harness.soundCard.startStream({ ...harness.soundCard.getStream(), sampleRate: 44_100 });
  });
  await harness.importFile(2, 'tone.wav', TONE_WAV);

  const output = await harness.renderOutput(4410, () => harness.tapPad(2));

  expect(getToneAmplitude(output, 1000, 44_100)).toBeCloseTo(0.5, 2);
});

test('an import selects its pad', async () => {
  const harness = await startSamplerHarness();

  await harness.importFile(2, 'tone.wav', TONE_WAV);

  expect(harness.sampler.selection.getState().padIndex).toBe(2);
});

test('an import that is undone and redone plays again', async () => {
  const harness = await startSamplerHarness();
  await harness.importFile(0, 'tone.wav', TONE_WAV);
  harness.session.history.undo();
  await harness.waitUntilIdle();

  harness.session.history.redo();

  const output = await harness.renderOutput(4800, () => harness.tapPad(0));
  expect(getToneAmplitude(output, 1000)).toBeCloseTo(0.5, 2);
});

test('AAC content in a file named .mp3 imports', async () => {
  const harness = await startSamplerHarness();

  await harness.importFile(0, 'tone.mp3', encodeAac(TONE_WAV));

  const output = await harness.renderOutput(24_000, () => harness.tapPad(0));
  expect(getToneAmplitude(output.subarray(12_000), 1000)).toBeCloseTo(0.5, 1);
});

test('a decoded import leaves no temporary file', async () => {
  const harness = await startSamplerHarness();

  await harness.importFile(0, 'tone.m4a', encodeAac(TONE_WAV));

  expect(harness.listFiles('cache')).toEqual([]);
});

test('closing the file picker changes nothing', async () => {
  const harness = await startSamplerHarness();
  const project = harness.getProject();

  harness.tapPad(0);
  await harness.answerPrompt('IMPORT FILE');

  expect([harness.getProject(), harness.getPrompt()]).toEqual([project, undefined]);
});

describe.each([
  ['an empty file', new Uint8Array(0), 'This file is empty'],
  ['a truncated WAV file', TONE_WAV.subarray(0, 30), 'This file is cut short'],
  [
    'a WAV file without a data chunk',
    replaceText(TONE_WAV, 'data', 'junk'),
    'This file is damaged',
  ],
  ['a text file', Buffer.from('These are my notes, not audio.'), 'No sound found in this file'],
])('%s', (_, bytes, expectedTitle) => {
  test('gets a message that names the cause and the file', async () => {
    const harness = await startSamplerHarness();

    await harness.importFile(0, 'bad.wav', bytes);

    expect(harness.getPrompt()).toMatchObject({
      title: expectedTitle,
      message: expect.stringContaining('bad.wav'),
    });
  });

  test('leaves the pad unchanged and deletes its files', async () => {
    const harness = await startSamplerHarness();
    const project = harness.getProject();

    await harness.importFile(0, 'bad.wav', bytes);

    expect(harness.getProject()).toBe(project);
    expect(harness.listFiles('cache')).toEqual([]);
    expect(harness.listFiles(getProjectDirectory(project.id))).toEqual([]);
  });
});

function replaceText(bytes, text, replacement) {
  const copy = Buffer.from(bytes);
  copy.write(replacement, copy.indexOf(text));
  return copy;
}

test('full storage during decoding is not reported as a fault of the file', async () => {
  const decodeToWav = () => Promise.reject(new EngineError('diskFull', 'No space left'));
  const harness = await startSamplerHarness({
    wrapServices: (services) => ({ ...services, audioDecoder: { decodeToWav } }),
  });

  await harness.importFile(0, 'song.mp3', Buffer.from('ID3 and compressed frames'));

  expect(harness.getPrompt().title).toBe('Storage is full');
});

test('an import that would exceed 768 MB is refused', async () => {
  const harness = await startSamplerHarness();
  harness.session.projectStore.applyEdit((project) => addSound(project, 8, 191_990_000));

  await harness.importFile(0, 'tone.wav', TONE_WAV);

  expect(harness.getPrompt().message).toContain('768 MB');
  expect(harness.getProject().pads[0].sourceId).toBeNull();
});

test('CANCEL during an import leaves the pad empty and deletes its files', async () => {
  const harness = await startInterceptedHarness(() => harness.getPrompt().dismissAction.onPress());

  await harness.importFile(0, 'tone.wav', TONE_WAV);

  expect(harness.getProject().sources).toEqual([]);
  expect(harness.listFiles(getProjectDirectory(harness.getProject().id))).toEqual([]);
  expect(harness.getPrompt()).toBeUndefined();
});

test('an import does not reach a project that opens while it runs', async () => {
  const harness = await startInterceptedHarness(() =>
    harness.session.projectStore.openProject(EMPTY_PROJECT),
  );

  await harness.importFile(0, 'tone.wav', TONE_WAV);

  expect(harness.getProject()).toBe(EMPTY_PROJECT);
});

test('a pad whose audio is missing accepts another sound', async () => {
  const harness = await startSamplerHarness();
  harness.session.projectStore.applyEdit((project) => addSound(project, 0));
  await harness.waitUntilIdle();

  await harness.importFile(0, 'tone.wav', TONE_WAV);

  expect(harness.getProject().sources.map((source) => source.originalName)).toEqual(['tone.wav']);
});
