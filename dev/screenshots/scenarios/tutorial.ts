import { getButton, turnToFace } from '../../browser/previewPage';
import type { Scenario } from '../scenario';

const captureTutorial: Scenario = async (page, capture) => {
  async function captureStep(title: string, stateName: string): Promise<void> {
    await page.getByRole('heading', { name: title }).waitFor();
    await page.getByTestId('spotlight').waitFor();
    await capture(`tutorial-${stateName}`);
  }
  const pressNext = (): Promise<void> => getButton(page, 'NEXT').click();

  await turnToFace(page, 'Projects');
  await getButton(page, 'TUTORIAL').click();
  await getButton(page, 'SHOW ME AROUND').waitFor();
  await capture('tutorial-0-welcome');
  await getButton(page, 'SHOW ME AROUND').click();
  await captureStep('Start the click', '1-play');
  await getButton(page, 'Play').click();
  await captureStep('That’s your click', '1-play-done');
  await pressNext();
  await captureStep('Record a loop', '2-loop');
  await getButton(page, 'Loop 1, empty').click();
  await getButton(page, 'Loop 1, recording').waitFor();
  await captureStep('Sing, clap or play', '2-loop-recording');
  await getButton(page, 'Loop 1, recording').click();
  await captureStep('You made a loop', '2-loop-done');
  await pressNext();
  await captureStep('Turn the box', '3-turn');
  await turnToFace(page, 'Sampler');
  await captureStep('Sample anything', '4-sampler');
  await pressNext();
  await captureStep('Build a beat', '5-click');
  await pressNext();
  await captureStep('Everything saves itself', '6-projects');
  await pressNext();
  await captureStep('Plug in', '7-input-output');
  await pressNext();
  await captureStep('Mix it', '8-master');
};

export default captureTutorial;
