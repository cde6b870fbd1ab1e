import { getLoopPad } from '../../browser/loopActions';
import { chooseFile, getButton, turnToFace } from '../../browser/previewPage';
import { createDrumBreakWav } from '../../stand-ins/drumBreak';
import type { Scenario } from '../scenario';

const EMOJI_NAME = '夜の電車 🚃🌙 Midnight train, second try 👩‍🎤';

const capturePerformWarnings: Scenario = async (page, capture) => {
  await page.evaluate((name) => {
    preview.session.projectStore.applyUntrackedEdit((project) => ({ ...project, name }));
    preview.system.setState({ freeByteCount: 12_000_000 });
  }, EMOJI_NAME);
  await getButton(page, 'DUB loop 1').click({ force: true });
  const toast = page.getByText('Record a loop first');
  await toast.waitFor();
  await capture('perform-emoji-name-and-toast');
  await toast.waitFor({ state: 'hidden' });

  await getLoopPad(page, 1).click();
  await getButton(page, 'RECORD ANYWAY').waitFor();
  await capture('perform-low-storage');
  await getButton(page, 'CANCEL').click();
  await page.evaluate(() => preview.system.setState({ freeByteCount: null }));

  await page.evaluate(() => preview.device.setState({ isInterrupted: true }));
  await capture('perform-interrupted');
  await page.evaluate(() =>
    preview.device.setState({ isInterrupted: false, failingPart: 'input' }),
  );
  await page.getByRole('heading', { name: 'The input isn’t working' }).waitFor();
  await capture('perform-input-failure');
  await page.evaluate(() => preview.device.setState({ failingPart: null }));
  await getButton(page, 'TRY AGAIN').click();
  await getButton(page, 'NOT NOW').waitFor({ state: 'hidden' });

  await page.evaluate(() => preview.session.navigation.openLoopAdjust(1));
  await getButton(page, 'PLAY LOOP').hover();
  await capture('loop-adjust-empty');
  await turnToFace(page, 'Perform');
};

const captureImportProgress: Scenario = async (page, capture) => {
  // An import this short ends before a picture can be taken, so its job is held at 40%.
  await page.evaluate(() => {
    preview.session.engine.importAudio = (_, options) => {
      options?.onProgress?.(0.4);
      return new Promise((resolve) =>
        options?.signal?.addEventListener('abort', () =>
          resolve({ sampleRate: 48_000, channelCount: 1, frameCount: 1 }),
        ),
      );
    };
  });
  await turnToFace(page, 'Sampler');
  await getButton(page, 'Pad A1, empty').click();
  await chooseFile(getButton(page, 'IMPORT FILE'), 'rooftop 🥁.wav', createDrumBreakWav(2));
  await page.getByText('40%').waitFor();
  await capture('sampler-importing');
  await getButton(page, 'CANCEL').click();
  await turnToFace(page, 'Perform');
};

const captureProjectWarnings: Scenario = async (page, capture) => {
  await page.evaluate(() => void preview.session.library.backUpProject());
  await page.getByText('Your backup is ready on Projects').waitFor();
  await turnToFace(page, 'Projects');
  await getButton(page, 'SHARE').hover();
  await capture('backup-ready');
  await getButton(page, 'CANCEL').click();

  await page.evaluate(() =>
    preview.session.library.setState(({ projects }) => ({
      projects: [...projects, { ...projects[0], id: 'damaged', name: 'First try', bpm: null }],
    })),
  );
  await capture('projects-damaged');

  await getButton(page, 'SAVE AS').click();
  await capture('projects-save-as');
  await getButton(page, 'CANCEL').click();
};

const captureLockedTutorial: Scenario = async (page, capture) => {
  await page.evaluate(() => {
    preview.system.setState({ isForeground: false, permission: 'denied' });
    preview.system.setState({ isForeground: true });
  });
  await getButton(page, 'TUTORIAL').click();
  await getButton(page, 'SHOW ME AROUND').click();
  await getButton(page, 'NEXT').click();
  await page.getByRole('heading', { name: 'These pads record loops' }).waitFor();
  await capture('tutorial-2-loop-locked');
};

const captureWarnings: Scenario = async (page, capture) => {
  await capturePerformWarnings(page, capture);
  await captureImportProgress(page, capture);
  await captureProjectWarnings(page, capture);
  await captureLockedTutorial(page, capture);
};

export default captureWarnings;
