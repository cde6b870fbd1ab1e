import type { Page } from 'playwright-core';

import { getButton, turnToFace } from '../../browser/previewPage';
import type { Scenario } from '../scenario';

/** Drags the right edge by fractions of the window's size, and keeps the button down. */
async function dragEdge(page: Page, widthFraction: number, heightFraction: number): Promise<void> {
  const { width, height } = await page.evaluate(() => ({ width: innerWidth, height: innerHeight }));
  const [x, y] = [width - 14, height * 0.6];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + width * widthFraction, y + height * heightFraction, { steps: 4 });
}

async function releaseEdge(page: Page, faceTitle: string): Promise<void> {
  await page.mouse.up();
  await page.getByRole('heading', { name: faceTitle, exact: true }).waitFor();
}

const captureClickFace: Scenario = async (page, capture) => {
  for (const name of [
    'Kick step 1, off',
    'Kick step 1, on',
    'Kick step 6, off',
    'Snare step 3, off',
  ]) {
    await getButton(page, name).click();
  }
  await getButton(page, 'Play').click();
  await capture('click');

  await getButton(page, 'Type Tempo').click();
  await page.getByRole('textbox').fill('fast');
  await capture('click-typed-tempo-error');
  await getButton(page, 'CANCEL').click();

  await page.getByRole('radio', { name: '12/8' }).click();
  await page.getByRole('radio', { name: '1/16' }).click();
  await page.getByRole('switch', { name: 'TO MASTER' }).click();
  await capture('click-12-8-sixteenths');
  await page.getByRole('switch', { name: 'TO MASTER' }).click();
};

const captureBody: Scenario = async (page, capture) => {
  await dragEdge(page, -0.36, 0);
  await capture('turn-horizontal');
  await releaseEdge(page, 'SAMPLER');

  await turnToFace(page, 'Click');
  await captureClickFace(page, capture);

  await dragEdge(page, 0, -0.26);
  await capture('turn-vertical');
  await releaseEdge(page, 'MASTER');
  await capture('master');

  await page.evaluate(() => preview.session.library.setState({ saveFailure: 'storageFull' }));
  await capture('header-not-saved');

  // React cannot render a plain object, so this reaches the error boundary.
  await page.evaluate(() => void preview.session.prompts.showMessage({ title: {} as string }));
  await getButton(page, 'TRY AGAIN').waitFor();
  await capture('unexpected-error');
};

export default captureBody;
