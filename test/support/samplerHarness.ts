import fs from 'node:fs';

import { encodeWav } from '../../dev/engine/wavFiles';
import { LIMITER_DELAY_FRAMES } from '../../modules/audio-engine/src';
import { startSessionHarness } from './sessionHarness';

/** Puts the picker itself in the prompt's `content`, where a test can reach it. */
const VIEWS = {
  captionColor: '#ffffff',
  renderRecording: (maxSeconds) => maxSeconds,
  renderExcerptPicker: (picker) => picker,
};

/** A session harness with the click off, and the gestures of the Sampler face. */
export async function startSamplerHarness(options = {}) {
  const harness = await startSessionHarness(options);
  const { projectStore, sampler } = harness.session;
  projectStore.applyUntrackedEdit((project) => ({ ...project, isClickEnabled: false }));

  function tapPad(padIndex) {
    sampler.pads.pressPad(padIndex);
    sampler.pads.releasePad(padIndex);
    sampler.pads.tapPad(padIndex, VIEWS);
  }

  /** Returns when the sound is on the pad, or a prompt waits for an answer. */
  async function importFile(padIndex, name, bytes) {
    harness.addFileToPick(name, bytes);
    tapPad(padIndex);
    await harness.answerPrompt('IMPORT FILE');
    await harness.waitUntil(() => harness.getPrompt()?.progress === undefined);
    await harness.waitUntilIdle();
  }

  return {
    ...harness,
    sampler,
    tapPad,
    importFile,
    listFiles(appPath) {
      const directory = harness.resolvePath(appPath);
      return fs.existsSync(directory) ? fs.readdirSync(directory) : [];
    },
    importSamples: (padIndex, samples) =>
      importFile(padIndex, 'sound.wav', encodeWav([samples], 48_000)),

    /** The next `frameCount` frames of the left output, after `action`. */
    async renderOutput(frameCount, action) {
      await harness.waitUntilIdle();
      const startFrame = harness.getFrame();
      action?.();
      await harness.processFrames(frameCount + LIMITER_DELAY_FRAMES);
      return harness.getOutput(startFrame, startFrame + frameCount);
    },
  };
}
