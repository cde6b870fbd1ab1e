import { getBracketSample, getBracketX, grabBracket, renderLoopAdjust } from '../support/loopFaces';
import { createSignal, createSine, findAttackFrames, getMaxStep } from '../support/signals';
import { BAR_FRAMES, BEAT_FRAMES } from '../support/timing';

/** One impulse per repeat, so the distance between attacks is the playback length. */
const createMarker = (frameCount) => createSignal(frameCount, (frame) => (frame === 500 ? 0.5 : 0));

/** Plays a one-bar loop and holds its end bracket, with snap set to beat. */
async function grabEndBracket(createSamples = createMarker) {
  const app = await renderLoopAdjust({ createChannels: (count) => [createSamples(count)] });
  await app.pressControl('BEAT', 'radio');
  await app.pressControl('Play');
  await app.processFrames(5000);
  return { app, drag: grabBracket('Loop end'), beatWidth: getBracketX('Loop end') / 4 };
}

/** The distinct lengths of the repeats in the next two bars. */
async function measureRepeats(app) {
  const startFrame = app.getFrame();
  await app.processFrames(2 * BAR_FRAMES);
  const frames = findAttackFrames(app.getOutput(startFrame), 0.25);
  return [...new Set(frames.slice(1).map((frame, index) => frame - frames[index]))];
}

describe('Live trim', () => {
  test('the end bracket jumps between beat positions', async () => {
    const { drag, beatWidth } = await grabEndBracket();

    const samples = [0.3, 0.3, 0.3, 0.7].map((beatCount) => {
      drag.moveBy(-beatCount * beatWidth);
      return getBracketSample('Loop end');
    });

    expect(samples).toEqual([4, 3, 3, 2].map((beatCount) => beatCount * BEAT_FRAMES));
  });

  test('the playback length changes while the finger is down', async () => {
    const { app, drag, beatWidth } = await grabEndBracket();

    drag.moveBy(-beatWidth);
    const threeBeatRepeats = await measureRepeats(app);
    drag.moveBy(-beatWidth);
    const twoBeatRepeats = await measureRepeats(app);

    expect([threeBeatRepeats, twoBeatRepeats]).toEqual([[3 * BEAT_FRAMES], [2 * BEAT_FRAMES]]);
    expect(app.getProject().tracks[0].loop.trimEndSample).toBe(BAR_FRAMES);
  });

  test('the trim is stored on release and keeps playing', async () => {
    const { app, drag, beatWidth } = await grabEndBracket();

    drag.moveBy(-beatWidth);
    drag.release();

    expect(app.getProject().tracks[0].loop.trimEndSample).toBe(3 * BEAT_FRAMES);
    expect(await measureRepeats(app)).toEqual([3 * BEAT_FRAMES]);
  });

  test('a drag across the playhead does not click', async () => {
    const { app, drag, beatWidth } = await grabEndBracket((count) => createSine(110.125, count));
    await app.processFrames(2.5 * BEAT_FRAMES);

    for (const beatCount of [-2, -1, 2]) {
      drag.moveBy(beatCount * beatWidth);
      await app.processFrames(1.3 * BEAT_FRAMES);
    }
    drag.release();
    await app.processFrames(2 * BAR_FRAMES);

    expect(getMaxStep(app.getOutput())).toBeLessThan(0.02);
  });
});
