import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/appHarness';
import { findAttackFrames } from '../support/signals';
import { CLICK_STEP_FRAMES } from '../support/timing';

async function selectTwelveEight() {
  const app = await renderApp();
  await app.turnToFace('Sampler');
  await app.turnToFace('Click');
  await app.pressControl('12/8', 'radio');
  await app.pressControl('1/8', 'radio');
  return app;
}

describe('12/8 step count', () => {
  test('the grid shows 12 steps in each row', async () => {
    await selectTwelveEight();

    const stepCounts = ['Kick', 'Snare', 'Hat'].map(
      (voice) => screen.getAllByRole('button', { name: new RegExp(`^${voice} step`) }).length,
    );

    expect(stepCounts).toEqual([12, 12, 12]);
  });

  test('the bar lasts 12 steps', async () => {
    const app = await selectTwelveEight();
    await app.pressControl('Hat step 11, off');
    const startFrame = app.soundCard.getFrame();

    await app.pressControl('Play');
    await app.processFrames(14 * CLICK_STEP_FRAMES);

    const output = app.soundCard.getOutput(startFrame, startFrame + 13 * CLICK_STEP_FRAMES);
    const soundingSteps = findAttackFrames(output, 0.005, 2000).map((frame) =>
      Math.round(frame / CLICK_STEP_FRAMES),
    );
    expect(soundingSteps).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 10, 12]);
  });
});
