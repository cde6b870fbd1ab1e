import { screen } from '@testing-library/react-native';

import { getButton, renderApp } from '../support/appHarness';
import { getPeak } from '../support/signals';
import { CLICK_STEP_FRAMES } from '../support/timing';

async function openClickFace() {
  const app = await renderApp();
  await app.turnToFace('Sampler');
  await app.turnToFace('Click');
  return app;
}

/** Plays from 1:1 and returns the output's peak during step 3. */
async function measureThirdStep(app) {
  const startFrame = app.soundCard.getFrame();
  await app.pressControl('Play');
  await app.processFrames(4 * CLICK_STEP_FRAMES);
  await app.pressControl('Stop');
  await app.processFrames(CLICK_STEP_FRAMES);
  const stepFrame = startFrame + 2 * CLICK_STEP_FRAMES;
  return getPeak(app.soundCard.getOutput(stepFrame, stepFrame + CLICK_STEP_FRAMES));
}

describe('Step cycling', () => {
  test('three taps take a kick step through on, accent and off', async () => {
    const app = await openClickFace();

    await app.pressControl('Kick step 3, off');
    await app.pressControl('Kick step 3, on');
    await app.pressControl('Kick step 3, accent');

    expect(getButton('Kick step 3, off')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Kick step \d, (on|accent)$/ })).toBeNull();
  });

  test('an accent plays louder than a plain hit, and an off step is silent', async () => {
    const app = await openClickFace();
    await app.pressControl('Hat step 2, on');
    await app.pressControl('Hat step 2, accent');
    await app.pressControl('Hat step 3, on');
    await app.pressControl('Hat step 3, accent');

    await app.pressControl('Kick step 3, off');
    const onPeak = await measureThirdStep(app);
    await app.pressControl('Kick step 3, on');
    const accentPeak = await measureThirdStep(app);
    await app.pressControl('Kick step 3, accent');
    const offPeak = await measureThirdStep(app);

    expect(onPeak).toBeGreaterThan(0.05);
    expect(accentPeak).toBeGreaterThan(1.4 * onPeak);
    expect(offPeak).toBeLessThan(0.001);
  });
});
