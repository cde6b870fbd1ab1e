import fs from 'node:fs';
import v8 from 'node:v8';
import vm from 'node:vm';

import { encodeWav } from '../../dev/engine/wavFiles';
import { addTake } from '../../src/domain/addTake';
import { getAudioFilePath } from '../../src/storage/paths';
import { applyEdit } from '../support/projects';
import { startSessionHarness } from '../support/sessionHarness';
import { BAR_TICKS } from '../support/timing';

const BPM = 240;
const FORMAT = { sampleRate: 48_000, channelCount: 2, frameCount: 64 * 48_000 };
const MAX_GROWTH_BYTES = 50_000_000;

v8.setFlagsFromString('--expose-gc');
const collectGarbage = vm.runInNewContext('gc');

function measureResidentBytes() {
  collectGarbage();
  return process.memoryUsage.rss();
}

/** Extends a short file with zeros, because encoding this many samples takes too long. */
function writeSilentWav(path) {
  const bytes = Buffer.from(encodeWav([[0], [0]], FORMAT.sampleRate));
  const dataOffset = bytes.indexOf('data') + 8;
  const dataByteCount = FORMAT.frameCount * FORMAT.channelCount * 4;
  bytes.writeUInt32LE(dataOffset + dataByteCount - 8, 4);
  bytes.writeUInt32LE(dataByteCount, dataOffset - 4);
  fs.writeFileSync(path, bytes);
  fs.truncateSync(path, dataOffset + dataByteCount);
}

async function addLongLoop(harness, trackIndex) {
  const takeId = `loop${trackIndex}`;
  writeSilentWav(harness.resolvePath(getAudioFilePath(harness.getProject().id, takeId)));
  const timing = { bpm: BPM, startTick: 0, lengthTicks: 64 * BAR_TICKS };
  const take = { ...FORMAT, ...timing, kind: 'loop', takeId, trackIndex };
  await applyEdit(harness, (project) => addTake(project, take));
}

test('exporting four 64-bar loops needs under 50 MB above the loaded project', async () => {
  const harness = await startSessionHarness();
  await applyEdit(harness, { bpm: BPM });
  for (const trackIndex of [0, 1, 2, 3]) await addLongLoop(harness, trackIndex);
  const baseBytes = measureResidentBytes();
  let peakBytes = baseBytes;
  harness.session.prompts.subscribe(({ prompts }) => {
    if (Math.round(prompts[0]?.progress * 100) % 10 !== 0) return;
    peakBytes = Math.max(peakBytes, measureResidentBytes());
  });

  void harness.session.library.exportProject('stems', 1);
  await harness.waitUntil(() => harness.getPrompt()?.title === 'Your stems are ready');

  const zipPath = harness.resolvePath('cache/exports/Untitled 1 stems.zip');
  expect(fs.statSync(zipPath).size).toBeGreaterThan(2 * MAX_GROWTH_BYTES);
  expect(peakBytes - baseBytes).toBeLessThan(MAX_GROWTH_BYTES);
});
