import { chooseFile, getButton, recordOutput, turnToFace } from '../../dev/browser/previewPage';
import { encodeWav } from '../../dev/engine/wavFiles';
import { openApp } from '../support/browser';
import { getToneAmplitude } from '../support/signals';
import { createToneSequence, TONE_AMPLITUDE, TONE_FREQUENCIES_HZ } from '../support/toneSequence';

async function getPadCenter(page, slot) {
  const { x, y, width, height } = await getButton(
    page,
    `Pad A${slot + 1}, tones.wav`,
  ).boundingBox();
  return { id: slot, x: x + width / 2, y: y + height / 2 };
}

test('eight simultaneous touches play eight pads before any finger lifts', async () => {
  const page = await openApp();
  await turnToFace(page, 'Sampler');
  await getButton(page, 'Pad A1, empty').click();
  const wav = encodeWav([createToneSequence(7 * 48_000)], 48_000);
  await chooseFile(getButton(page, 'IMPORT FILE'), 'tones.wav', wav);
  await getButton(page, 'CHOP').click();
  const touchPoints = await Promise.all(
    TONE_FREQUENCIES_HZ.map((_, slot) => getPadCenter(page, slot)),
  );
  const cdpSession = await page.context().newCDPSession(page);

  await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });

  const output = (await recordOutput(page, 1)).subarray(24_000);
  const amplitudes = TONE_FREQUENCIES_HZ.map((hz) => getToneAmplitude(output, hz));
  expect(amplitudes).toEqual(Array(8).fill(expect.closeTo(TONE_AMPLITUDE, 1)));
});
