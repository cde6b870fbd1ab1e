import { dragSlider, getLoopPad, openLoopAdjust } from '../../dev/browser/loopActions';
import { getButton, recordOutput } from '../../dev/browser/previewPage';
import { openApp } from '../support/browser';
import { getToneAmplitude } from '../support/signals';
import { BAR_FRAMES, BEAT_FRAMES } from '../support/timing';

/** The demo player's first part is a bass line on A2 and G2. It has nothing on C sharp 3. */
const PLAYED_HZ = [110, 98];
const UNPLAYED_HZ = 138.6;

/** Records one bar of the demo signal on track 1, then silences the input and the click. */
async function openWithLoop() {
  const page = await openApp();
  await getButton(page, 'CLICK').click();
  await getButton(page, 'LENGTH').click();
  await getLoopPad(page, 1, 'empty').click();
  await getLoopPad(page, 1, 'playing').waitFor();
  await page.evaluate(() => preview.soundCard.input.setState({ signal: 'silence' }));
  return page;
}

/** The amplitude of a note in the eighth note in which it is loudest. */
function getNoteAmplitude(output, frequencyHz) {
  const windowFrames = BEAT_FRAMES / 2;
  let amplitude = 0;
  for (let frame = 0; frame + windowFrames <= output.length; frame += windowFrames / 4) {
    const samples = output.subarray(frame, frame + windowFrames);
    amplitude = Math.max(amplitude, getToneAmplitude(samples, frequencyHz));
  }
  return amplitude;
}

test('a loop recorded in the preview is in the output audio', async () => {
  const page = await openWithLoop();

  const output = await recordOutput(page, (2 * BAR_FRAMES) / 48_000);

  for (const frequencyHz of PLAYED_HZ) {
    expect(getNoteAmplitude(output, frequencyHz)).toBeGreaterThan(0.08);
  }
  expect(getNoteAmplitude(output, UNPLAYED_HZ)).toBeLessThan(0.04);
});

test('a long-press and a drag of the end bracket trim the loop to a beat', async () => {
  const page = await openWithLoop();
  await getButton(page, 'Stop').click();

  await openLoopAdjust(page, 1);
  await dragSlider(page, 'Loop end', -80);

  const slider = page.getByRole('slider', { name: 'Loop end' });
  expect(await slider.getAttribute('aria-valuetext')).toBe('Sample 72 000');
});
