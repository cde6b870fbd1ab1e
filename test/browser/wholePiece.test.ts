import { dragSlider, getLoopPad, openLoopAdjust } from '../../dev/browser/loopActions';
import {
  chooseFile,
  getButton,
  pressAndDownload,
  turnToFace,
  waitForApp,
} from '../../dev/browser/previewPage';
import { createDrumBreakWav } from '../../dev/stand-ins/drumBreak';
import { decodeStems, readZip } from '../support/archives';
import { openApp } from '../support/browser';
import { findAttackFrames, getPeak } from '../support/signals';

/** One bar of 4/4 at the final tempo, 100 BPM. */
const FINAL_BAR_FRAMES = 115_200;

async function buildBeat(page) {
  await turnToFace(page, 'Sampler');
  await turnToFace(page, 'Click');
  await getButton(page, 'Kick step 1, off').click();
  await getButton(page, 'Snare step 3, off').click();
  await turnToFace(page, 'Sampler');
}

async function chopBreakIntoPattern(page) {
  await getButton(page, 'Pad A1, empty').click();
  await chooseFile(getButton(page, 'IMPORT FILE'), 'break.wav', createDrumBreakWav(8));
  await getButton(page, 'Pad A1, break.wav').waitFor();
  await getButton(page, 'CHOP').click();
  await getButton(page, 'REC').click();
  await page.getByText('COUNT-IN').waitFor({ state: 'hidden' });
  for (const name of ['A1', 'A2', 'A8']) await getButton(page, `Pad ${name}, break.wav`).click();
  await getButton(page, 'REC').click();
  await turnToFace(page, 'Perform');
}

async function recordFourLoops(page) {
  await getButton(page, 'LENGTH').click();
  for (const loopNumber of [1, 2, 3, 4]) {
    await getLoopPad(page, loopNumber, 'empty').click();
    await getLoopPad(page, loopNumber, 'playing').waitFor();
  }
  await getButton(page, 'Stop').click();
}

async function trimLoop(page) {
  await openLoopAdjust(page, 4);
  await dragSlider(page, 'Loop end', -145);
  await turnToFace(page, 'Perform');
}

async function stretchTo100Bpm(page) {
  await turnToFace(page, 'Projects');
  await turnToFace(page, 'Click');
  await getButton(page, 'Type Tempo').click();
  await page.getByRole('textbox').fill('100');
  await page.keyboard.press('Enter');
  await getButton(page, 'STRETCH LOOPS').click();
  await page.waitForFunction(() => preview.session.library.getState().projects[0]?.bpm === 100);
}

async function exportStems(page) {
  await turnToFace(page, 'Projects');
  await getButton(page, 'EXPORT STEMS').click();
  const stems = decodeStems(readZip(await pressAndDownload(getButton(page, 'Export'))));
  return Object.values(stems).map(({ channels }) => channels[0]);
}

test('a whole piece survives a reload and exports as six stems in time', async () => {
  const page = await openApp();
  await buildBeat(page);
  await chopBreakIntoPattern(page);
  await recordFourLoops(page);
  await trimLoop(page);
  await stretchTo100Bpm(page);
  await page.waitForTimeout(500);
  await page.reload();
  await waitForApp(page);

  const stems = await exportStems(page);

  // The pattern's two bars are the longest cycle, and an export has four cycles.
  expect(stems.map((stem) => stem.length)).toEqual(Array(6).fill(8 * FINAL_BAR_FRAMES));
  expect(Math.min(...stems.map(getPeak))).toBeGreaterThan(0.05);
  // The demo player's chords, on track 2, fall on every second eighth note.
  const chordFrames = findAttackFrames(stems[1], 0.03, 4800);
  const errorFrames = chordFrames.map(
    (frame, index) => frame - ((2 * index + 1) * FINAL_BAR_FRAMES) / 8,
  );
  expect(chordFrames).toHaveLength(32);
  expect(getPeak(errorFrames)).toBeLessThan(0.003 * 48_000);
});
