import { screen } from '@testing-library/react-native';

import { openSamplerFace } from '../support/samplerFace';
import { createSine, getToneAmplitude } from '../support/signals';

/** Plays 1 s of 1 kHz at the typed pitch, and returns the output up to its last audible frame. */
async function playAtPitch(text) {
  const app = await openSamplerFace();
  await app.importSamples(createSine(1000, 48_000));
  await app.typeValue('Pitch', text);
  const output = await app.playPad('A1', 48_000);
  return output.subarray(0, output.findLastIndex((sample) => sample !== 0) + 1);
}

describe('Pitch range', () => {
  test('+12 semitones plays an octave higher for half the duration', async () => {
    const sound = await playAtPitch('+12');

    expect(getToneAmplitude(sound, 2000)).toBeCloseTo(0.5, 2);
    expect(Math.abs(sound.length - 24_000)).toBeLessThanOrEqual(1);
  });

  test('+30 is clamped to +24', async () => {
    const sound = await playAtPitch('+30');

    expect(screen.getByRole('adjustable', { name: 'Pitch' })).toHaveAccessibilityValue({
      text: '+24 st',
    });
    expect(getToneAmplitude(sound, 4000)).toBeCloseTo(0.5, 2);
  });
});
