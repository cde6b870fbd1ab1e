import fs from 'node:fs';

import { encodeWav } from '../../../dev/engine/wavFiles';
import { SPEAKER_ROUTE } from '../../../dev/stand-ins/simulatedDevice';
import { SnapshotIndex } from '../../../modules/audio-engine/src';
import { startSessionHarness } from '../../../test/support/sessionHarness';
import { createSine, getToneAmplitude } from '../../../test/support/signals';
import { assignSource, createSampleSource } from '../../domain/pad';
import { getAudioFilePath, getProjectDirectory } from '../../storage/paths';

async function startWithCommandLog() {
  const commands = [];
  const harness = await startSessionHarness({
    wrapServices: (services) => ({
      ...services,
      engineBinding: {
        ...services.engineBinding,
        sendCommand(json) {
          const message = JSON.parse(json);
          commands.push(...(message.commands ?? [message]));
          services.engineBinding.sendCommand(json);
        },
      },
    }),
  });
  commands.length = 0;
  return { ...harness, commands };
}

async function assignPad(harness, padIndex, audioId) {
  const audioFile = { id: audioId, sampleRate: 48_000, channelCount: 1, frameCount: 48_000 };
  harness.session.projectStore.applyEdit((project) =>
    assignSource(project, padIndex, createSampleSource(audioFile, 'file', null), 0),
  );
  await harness.waitUntilIdle();
}

async function assignTone(harness, padIndex, audioId) {
  const projectId = harness.getProject().id;
  fs.mkdirSync(harness.resolvePath(getProjectDirectory(projectId)), { recursive: true });
  const filePath = harness.resolvePath(getAudioFilePath(projectId, audioId));
  fs.writeFileSync(filePath, encodeWav([createSine(1000, 48_000)], 48_000));
  await assignPad(harness, padIndex, audioId);
}

async function measurePadTone(harness, padIndex, sampleRate = 48_000) {
  const startFrame = harness.getFrame();
  harness.session.engine.triggerPad({ padIndex });
  await harness.processFrames(12_000);
  return getToneAmplitude(harness.getOutput(startFrame), 1000, sampleRate);
}

test('an edit sends only the command that differs', async () => {
  const harness = await startWithCommandLog();

  harness.session.projectStore.applyEdit((project) => ({ ...project, masterGainDb: -3 }));

  expect(harness.commands).toEqual([{ type: 'setParam', param: 'masterGainDb', value: -3 }]);
});

test('audio that an edit removes is unloaded', async () => {
  const harness = await startWithCommandLog();
  await assignTone(harness, 0, 'tone');

  harness.session.projectStore.undoEdit();

  expect(harness.commands.at(-1)).toEqual({ type: 'unloadAudio', audioId: 'tone' });
});

test('redo loads the audio again', async () => {
  const harness = await startSessionHarness();
  await assignTone(harness, 0, 'tone');
  harness.session.projectStore.undoEdit();

  harness.session.projectStore.redoEdit();
  await harness.waitUntilIdle();

  expect(await measurePadTone(harness, 0)).toBeCloseTo(0.5, 2);
});

test('a missing file fails only its own pad', async () => {
  const harness = await startSessionHarness();

  await assignPad(harness, 0, 'missing');
  await assignTone(harness, 1, 'tone');

  expect(harness.session.audioCache.getState()).toEqual({ missing: 'failed', tone: 'ready' });
  expect(await measurePadTone(harness, 1)).toBeCloseTo(0.5, 2);
});

test('a pad keeps its pitch when the device changes to 44.1 kHz', async () => {
  const harness = await startSessionHarness();
  await assignTone(harness, 0, 'tone');

  harness.device.setState(({ route }) => ({ route: { ...route, sampleRate: 44_100 } }));
  await harness.waitUntil(() => harness.soundCard.getStream()?.sampleRate === 44_100);
  await harness.waitUntilIdle();

  expect(await measurePadTone(harness, 0, 44_100)).toBeCloseTo(0.5, 2);
});

test('runWithAudio waits for the reload that a change of sample rate causes', async () => {
  const harness = await startSessionHarness();
  const { engineSync, projectStore, audioCache } = harness.session;
  await assignTone(harness, 0, 'tone');
  const project = harness.getProject();
  projectStore.undoEdit();

  const context = { signal: new AbortController().signal, onProgress() {} };
  const statuses = engineSync.runWithAudio(project, context, audioCache.getState);
  harness.soundCard.startStream({ ...harness.soundCard.getStream(), sampleRate: 44_100 });

  expect(await harness.finishTask(statuses)).toEqual({ tone: 'ready' });
});

test('an edit that a full queue refuses reaches the engine when the stream restarts', async () => {
  const harness = await startSessionHarness();
  const { engine, projectStore } = harness.session;
  for (let count = 0; count < 1024; count++) engine.setParam({ param: 'clickGainDb', value: 0 });
  projectStore.applyEdit((project) => ({ ...project, bpm: 90 }));
  await harness.waitUntilIdle();

  harness.device.setState({ route: SPEAKER_ROUTE });
  await harness.processFrames(256);

  expect(engine.readSnapshot()[SnapshotIndex.bpm]).toBe(90);
});
