import { encodeWav } from '../../dev/engine/wavFiles';
import { getLoopAudioId } from '../../src/domain/loop';
import { stretchLoops } from '../../src/domain/tempo';
import { relaunchSession } from '../support/launches';
import { addLoop, applyEdit, saveWithName } from '../support/projects';
import { startSamplerHarness } from '../support/samplerHarness';
import { startSessionHarness } from '../support/sessionHarness';
import { createSineSource } from '../support/signals';

test.each([
  [240, 0.9],
  [40, 1.1],
])('a take of %d BPM loads after a stretch and FIT TEMPO', async (bpm, barCount) => {
  const harness = await startSessionHarness();
  await applyEdit(harness, { bpm });
  await addLoop(harness, 0, { barCount });
  await applyEdit(harness, (project) => stretchLoops(project, 120));
  harness.session.loopAdjust.fitTempo();
  const { tracks } = await saveWithName(harness, 'Fitted');

  const { session } = await relaunchSession(harness);

  expect(session.audioCache.getState()).toEqual({ [getLoopAudioId(tracks[0].loop)]: 'ready' });
});

test('a recording that is discarded as it finishes is not recovered', async () => {
  const harness = await startSamplerHarness({ input: createSineSource(440) });
  harness.tapPad(0);
  await harness.answerPrompt('RECORD');
  await harness.processFrames(4800);
  await harness.answerPrompt('DONE');
  harness.soundCard.processFrames(4800);
  harness.session.history.undo();
  await harness.processFrames(256);

  const relaunched = await relaunchSession(harness);

  expect(relaunched.getProject().sources).toEqual([]);
});

test('a project opens after the import of a file that is shorter than one frame', async () => {
  const harness = await startSamplerHarness();
  await harness.importFile(0, 'tick.wav', encodeWav([Float32Array.of(0.5)], 192_000));
  const expectedProject = await saveWithName(harness, 'Tick');

  const relaunched = await relaunchSession(harness);

  expect(relaunched.getProject()).toEqual(expectedProject);
});
