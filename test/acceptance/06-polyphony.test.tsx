import { openSamplerFace } from '../support/samplerFace';
import { getToneAmplitude } from '../support/signals';
import { createToneSequence, TONE_AMPLITUDE, TONE_FREQUENCIES_HZ } from '../support/toneSequence';

describe('Polyphony', () => {
  test('eight pads tapped quickly all sound together', async () => {
    const app = await openSamplerFace();
    await app.importSamples(createToneSequence(24_000));
    await app.pressControl('CHOP');

    for (const padName of ['A1', 'A2', 'A3', 'A4', 'A5', 'A6', 'A7'])
      await app.playPad(padName, 960);
    const output = await app.playPad('A8', 9600);

    const amplitudes = TONE_FREQUENCIES_HZ.map((hz) => getToneAmplitude(output, hz));
    expect(amplitudes).toEqual(Array(8).fill(expect.closeTo(TONE_AMPLITUDE, 3)));
  });
});
