import { fireEvent, screen } from '@testing-library/react-native';

import { encodeWav } from '../../dev/engine/wavFiles';
import { LIMITER_DELAY_FRAMES } from '../../modules/audio-engine/src';
import { renderApp } from './appHarness';

/** The rendered app, turned to the Sampler face. */
export async function openSamplerFace(options) {
  const app = await renderApp(options);
  await app.turnToFace('Sampler');

  return {
    ...app,
    /** Imports `samples` onto pad A1 as "sound.wav". */
    async importSamples(samples) {
      app.addFileToPick('sound.wav', encodeWav([samples], 48_000));
      await app.pressControl('Pad A1, empty');
      await app.pressControl('IMPORT FILE');
      await app.waitUntilIdle();
    },
    async typeValue(knobLabel, text) {
      await app.pressControl(`Type ${knobLabel}`);
      fireEvent.changeText(screen.getByDisplayValue(/.*/), text);
      await app.pressControl('SET');
    },
    /** The `frameCount` frames of the left output that follow a tap on the pad named `padName`. */
    async playPad(padName, frameCount) {
      const startFrame = app.getFrame();
      await app.pressControl(new RegExp(`^Pad ${padName},`));
      await app.processFrames(frameCount + LIMITER_DELAY_FRAMES);
      return app.getOutput(startFrame, startFrame + frameCount);
    },
  };
}
