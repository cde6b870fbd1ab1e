import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '../../../test/support/cleanup';
import { createSine, getToneAmplitude } from '../../../test/support/signals';
import { decodeWav } from '../../../test/support/wav';
import { PROJECT_DIRECTORY } from '../buildEngine';
import { runWithFileEngine } from '../fileEngine';
import { encodeWav } from '../wavFiles';
import { SUBCOMMANDS } from './subcommands';

/** The input is one second of 440 Hz at 44.1 kHz. */
function createPaths() {
  const directory = createTemporaryDirectory();
  const inputPath = path.join(directory, 'in.wav');
  fs.writeFileSync(inputPath, encodeWav([createSine(440, 44_100, 0.5, 44_100)], 44_100));
  return { inputPath, outputPath: path.join(directory, 'out.wav') };
}

function runSubcommand(name, values) {
  return runWithFileEngine((fileEngine) => SUBCOMMANDS.get(name).run(fileEngine, values));
}

test.each([
  ['import-audio', [], 48_000, 440],
  ['render-pad', ['12'], 24_000, 880],
  ['stretch-audio', ['120', '100'], 57_600, 440],
])('%s %j writes %i frames of %i Hz', async (name, values, frameCount, frequencyHz) => {
  const { inputPath, outputPath } = createPaths();

  await runSubcommand(name, [inputPath, outputPath, ...values]);

  const output = decodeWav(fs.readFileSync(outputPath));
  expect(output).toMatchObject({ sampleRate: 48_000, bitsPerSample: 32, frameCount });
  expect(getToneAmplitude(output.channels[0], frequencyHz)).toBeCloseTo(0.5, 1);
});

test('detect-onsets lists seconds', async () => {
  expect(await runSubcommand('detect-onsets', [createPaths().inputPath])).toEqual(['0.000000']);
});

test('render-mix prints its CPU time as JSON', async () => {
  const [line] = await runSubcommand('render-mix', ['1']);

  expect(JSON.parse(line)).toEqual({ cpuSeconds: expect.any(Number) });
});

test('names a number that is out of range', async () => {
  const { inputPath, outputPath } = createPaths();

  const result = runSubcommand('stretch-audio', [inputPath, outputPath, '120', 'fast']);

  await expect(result).rejects.toThrow('TO_BPM (fast) must be a number from 40 to 240');
});

test('exits with status 1 and the cause for an unreadable file', () => {
  const { inputPath } = createPaths();
  fs.truncateSync(inputPath, 100);

  const result = spawnSync('npm', ['run', '-s', 'engine', '--', 'detect-onsets', inputPath], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  });

  expect(result).toMatchObject({ status: 1, stdout: '' });
  expect(result.stderr).toContain('The file is truncated');
});
