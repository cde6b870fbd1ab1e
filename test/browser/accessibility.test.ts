import { getLoopPad, openLoopAdjust } from '../../dev/browser/loopActions';
import {
  chooseFile,
  getButton,
  launchBrowser,
  openPreviewPage,
  PHONES,
  turnToFace,
} from '../../dev/browser/previewPage';
import { createDrumBreakWav } from '../../dev/stand-ins/drumBreak';
import { findAxeViolations, findLowContrastTexts } from '../support/accessibilityAudit';

const DIALOG = '[role="dialog"]';

let browser;
let page;

const goToFace = (faceId) => page.evaluate((id) => preview.session.navigation.goToFace(id), faceId);

async function findProblems(scopeSelector) {
  return [...(await findAxeViolations(page)), ...(await findLowContrastTexts(page, scopeSelector))];
}

// The smallest phone has the smallest targets. With reduced motion no face is caught mid-turn.
beforeAll(async () => {
  browser = await launchBrowser();
  const options = { phone: PHONES.small, reducedMotion: 'reduce' };
  page = await openPreviewPage(browser, process.env.PREVIEW_URL, options);
  await getButton(page, 'LENGTH').click();
  await getLoopPad(page, 1, 'empty').click();
  await getLoopPad(page, 1, 'playing').waitFor();
  await getButton(page, 'Stop').click();
  await turnToFace(page, 'Sampler');
  await getButton(page, 'Pad A1, empty').click();
  await chooseFile(getButton(page, 'IMPORT FILE'), 'break.wav', createDrumBreakWav(6));
  await getButton(page, 'Pad A1, break.wav').waitFor();
});

afterAll(() => browser.close());

async function showFace(faceId) {
  await goToFace(faceId);
  // Exactly one face is drawn once the cross-fade has ended.
  await page.waitForFunction(
    () =>
      [...document.querySelectorAll('[aria-label="Undo"]')].filter((element) =>
        element.checkVisibility({ opacityProperty: true }),
      ).length === 1,
  );
}

test.each(['perform', 'sampler', 'click', 'projects', 'inputOutput', 'master'])(
  'the %s face has no WCAG violation',
  async (faceId) => {
    await showFace(faceId);

    expect(await findProblems()).toEqual([]);
  },
);

test('the loopAdjust face has no WCAG violation', async () => {
  await showFace('perform');
  await openLoopAdjust(page, 1);
  await showFace('loopAdjust');

  expect(await findProblems()).toEqual([]);
});

test.each([
  ['SAVE AS', 'CANCEL'],
  ['EXPORT STEMS', 'CANCEL'],
  ['TUTORIAL', 'Skip tutorial'],
])('the panel of %s has no WCAG violation', async (buttonName, dismissName) => {
  await showFace('projects');
  await getButton(page, buttonName).click();
  await getButton(page, dismissName).hover();

  const problems = await findProblems(DIALOG);

  await getButton(page, dismissName).click();
  expect(problems).toEqual([]);
});
