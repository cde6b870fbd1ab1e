import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/appHarness';
import { decodeStems, readZip } from '../support/archives';
import { prepareDataDirectory } from '../support/launches';
import { addLoop, applyEdit } from '../support/projects';
import { createSine, getToneAmplitude } from '../support/signals';

const FAST_BAR_FRAMES = 48_000; // At 240 BPM.

const createTone = (frequencyHz) => (frameCount) => [createSine(frequencyHz, frameCount)];

test('Export: two loops give a zip of four equal-length WAVs and the tempo map', async () => {
  const dataDirectory = await prepareDataDirectory(async (harness) => {
    await applyEdit(harness, { bpm: 240 });
    await addLoop(harness, 0, { createChannels: createTone(440) });
    await addLoop(harness, 1, { barCount: 0.5, createChannels: createTone(660) });
  });
  const app = await renderApp({ dataDirectory });
  await app.turnToFace('Projects');

  await app.pressControl('EXPORT STEMS');
  expect(screen.getByText(/sampler stem will be silent/)).toBeOnTheScreen();
  await app.pressControl('Fewer repeats');
  expect(screen.getByLabelText('Repeats 3, length 0:03, size 3.5 MB')).toBeOnTheScreen();
  await app.pressControl('Export');
  await app.waitUntil(() => app.sharedFiles.length > 0);

  const entries = readZip(app.sharedFiles[0].bytes);
  const stems = decodeStems(entries);
  expect(Object.keys(stems)).toEqual(['loop-1.wav', 'loop-2.wav', 'sampler.wav', 'click.wav']);
  for (const { frameCount, bitsPerSample } of Object.values(stems)) {
    expect([frameCount, bitsPerSample]).toEqual([3 * FAST_BAR_FRAMES, 24]);
  }
  expect(getToneAmplitude(stems['loop-1.wav'].channels[0], 440)).toBeCloseTo(0.5, 2);
  expect(getToneAmplitude(stems['loop-2.wav'].channels[0], 660)).toBeCloseTo(0.5, 2);
  expect(entries['tempo-map.txt'].toString()).toMatch(
    /BPM: 240\.0.*\nTime signature: 4\/4\nStart:/,
  );
});
