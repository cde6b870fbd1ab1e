import { getButton } from '../support/appHarness';
import { renderLooperApp } from '../support/loopFaces';
import { getPlaybackError, playUntil } from '../support/looperSession';
import { BAR_FRAMES, BAR_TICKS } from '../support/timing';

/** Plays from frame 0, arms track 1 in bar 1 and taps it again in bar 3, both mid-bar. */
async function recordFromMidBar() {
  const app = await renderLooperApp();
  await app.pressControl('Play');
  await playUntil(app, 0.4 * BAR_FRAMES);
  await app.pressControl('Loop 1, empty');
  await playUntil(app, 2.7 * BAR_FRAMES);
  await app.pressControl('Loop 1, recording');
  await playUntil(app, 6 * BAR_FRAMES);
  return app;
}

describe('Bar-quantized start', () => {
  test('a track armed mid-bar waits for the next downbeat', async () => {
    const app = await renderLooperApp();
    await app.pressControl('Play');
    await app.processFrames(0.5 * BAR_FRAMES);

    await app.pressControl('Loop 1, empty');
    await app.processFrames(0.5 * BAR_FRAMES - 1);
    expect(getButton('Loop 1, armed')).toBeOnTheScreen();

    await app.processFrames(2);
    expect(getButton('Loop 1, recording')).toBeOnTheScreen();
  });

  test('the loop begins with the exact frame of that downbeat', async () => {
    const app = await recordFromMidBar();

    expect(getPlaybackError(app, 3 * BAR_FRAMES, [BAR_FRAMES])).toBeLessThan(1e-6);
  });

  test('the stored length is a whole number of bars, and the loop repeats after it', async () => {
    const app = await recordFromMidBar();

    expect(app.getProject().tracks[0].loop).toMatchObject({
      lengthTicks: 2 * BAR_TICKS,
      layers: [{ audioFile: { frameCount: 2 * BAR_FRAMES } }],
    });
    expect(getPlaybackError(app, 5 * BAR_FRAMES, [BAR_FRAMES])).toBeLessThan(1e-6);
    expect(getButton('Loop 1, playing')).toHaveAccessibilityValue({ text: '2 BARS' });
  });
});
