import { openSamplerFace } from '../support/samplerFace';
import { getMaxDifference, getPeak } from '../support/signals';
import { createToneSequence } from '../support/toneSequence';

const SLICE_FRAMES = 24_000;
/** The default release of 5 ms ends at the slice's end. */
const RELEASE_FRAMES = 240;

describe('Grid chop', () => {
  test('a 4 s file fills the 8 pads with equal slices, and each plays on tap', async () => {
    const app = await openSamplerFace();
    const sound = createToneSequence(SLICE_FRAMES);
    await app.importSamples(sound);

    await app.pressControl('CHOP');

    for (let slot = 0; slot < 8; slot++) {
      const output = await app.playPad(`A${slot + 1}`, SLICE_FRAMES + 1000);
      const expected = sound.subarray(
        slot * SLICE_FRAMES,
        (slot + 1) * SLICE_FRAMES - RELEASE_FRAMES,
      );
      expect(getMaxDifference(output.subarray(0, expected.length), expected)).toBeLessThan(1e-6);
      expect(getPeak(output.subarray(SLICE_FRAMES))).toBe(0);
    }
  });
});
