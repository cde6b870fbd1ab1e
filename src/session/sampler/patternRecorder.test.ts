import { startSamplerHarness } from '../../../test/support/samplerHarness';
import { createSignal, findAttackFrames, getPeak } from '../../../test/support/signals';
import { BAR_FRAMES } from '../../../test/support/timing';

const SIXTEENTH_FRAMES = BAR_FRAMES / 16;

/** Pads 0 and 1 hold a constant level for `soundFrameCount`, and PATTERN REC has started at 1:1. */
async function startRecording({ soundFrameCount = 500, ...options } = {}) {
  const harness = await startSamplerHarness(options);
  const sound = createSignal(soundFrameCount, () => 0.25);
  await harness.importSamples(1, sound);
  await harness.importSamples(0, sound);
  const originFrame = harness.getFrame();
  harness.sampler.patternRecorder.toggleRecording();

  const advanceTo = (frame) => harness.processFrames(originFrame + frame - harness.getFrame());
  return {
    ...harness,
    advanceTo,
    async tapPadAt(frame, padIndex = 0) {
      await advanceTo(frame);
      harness.tapPad(padIndex);
    },
    /** The frames of all attacks from 1:1 to `endFrame`. */
    async findAttacksUntil(endFrame) {
      await advanceTo(endFrame + 100);
      return findAttackFrames(harness.getOutput(originFrame, originFrame + endFrame));
    },
  };
}

test('a late hit repeats on its sixteenth every two bars', async () => {
  const harness = await startRecording();

  await harness.tapPadAt(SIXTEENTH_FRAMES + 1000);

  expect(await harness.findAttacksUntil(5 * BAR_FRAMES)).toEqual([
    SIXTEENTH_FRAMES + 1000,
    2 * BAR_FRAMES + SIXTEENTH_FRAMES,
    4 * BAR_FRAMES + SIXTEENTH_FRAMES,
  ]);
});

test('an early hit does not sound twice in the pass that records it', async () => {
  const harness = await startRecording();

  await harness.tapPadAt(SIXTEENTH_FRAMES - 2500);

  expect(await harness.findAttacksUntil(3 * BAR_FRAMES)).toEqual([
    SIXTEENTH_FRAMES - 2500,
    2 * BAR_FRAMES + SIXTEENTH_FRAMES,
  ]);
});

test('a hit is recorded at the audible position', async () => {
  const harness = await startRecording({ outputLatencyFrames: SIXTEENTH_FRAMES });

  await harness.tapPadAt(3 * SIXTEENTH_FRAMES);

  expect((await harness.findAttacksUntil(3 * BAR_FRAMES))[1]).toBe(
    2 * BAR_FRAMES + 2 * SIXTEENTH_FRAMES,
  );
});

test('a further pass adds its hits', async () => {
  const harness = await startRecording();

  await harness.tapPadAt(SIXTEENTH_FRAMES);
  await harness.tapPadAt(3 * BAR_FRAMES, 1);

  expect((await harness.findAttacksUntil(6 * BAR_FRAMES)).slice(-2)).toEqual([
    4 * BAR_FRAMES + SIXTEENTH_FRAMES,
    5 * BAR_FRAMES,
  ]);
});

test('undo removes one pass', async () => {
  const harness = await startRecording();
  await harness.tapPadAt(SIXTEENTH_FRAMES);
  await harness.tapPadAt(BAR_FRAMES);
  await harness.tapPadAt(2 * BAR_FRAMES + 2 * SIXTEENTH_FRAMES, 1);
  await harness.tapPadAt(3 * BAR_FRAMES, 1);
  await harness.processFrames(1000);

  harness.session.history.undo();

  expect(harness.getProject().pattern.hits.map((hit) => hit.padIndex)).toEqual([0, 0]);
});

test('a hit after a knob turn is its own undo step', async () => {
  const harness = await startRecording();
  await harness.tapPadAt(SIXTEENTH_FRAMES);
  await harness.processFrames(1000);
  harness.sampler.editor.changeSetting('gainDb', -6);
  harness.sampler.editor.endSettingChange('gainDb');
  await harness.tapPadAt(BAR_FRAMES);
  await harness.processFrames(1000);

  harness.session.history.undo();

  expect(harness.getProject().pattern.hits).toHaveLength(1);
  expect(harness.getProject().pads[0].settings.gainDb).toBe(-6);
});

test('after Stop a pattern starts with the bar of its first hit', async () => {
  const harness = await startRecording();
  await harness.tapPadAt(3 * BAR_FRAMES + SIXTEENTH_FRAMES);
  await harness.processFrames(1000);
  await harness.renderOutput(1000, harness.session.transport.togglePlayback);

  const output = await harness.renderOutput(
    2 * BAR_FRAMES,
    harness.session.transport.togglePlayback,
  );

  expect(findAttackFrames(output)).toEqual([SIXTEENTH_FRAMES]);
});

test('a gate pad repeats for as long as it was held', async () => {
  const harness = await startRecording({ soundFrameCount: 48_000 });
  harness.sampler.editor.cycleMode();
  await harness.advanceTo(SIXTEENTH_FRAMES);
  harness.sampler.pads.pressPad(0);
  await harness.advanceTo(4 * SIXTEENTH_FRAMES);
  harness.sampler.pads.releasePad(0);
  await harness.advanceTo(2 * BAR_FRAMES);

  const output = await harness.renderOutput(BAR_FRAMES);

  expect(output.findLastIndex((sample) => sample > 0.24) / SIXTEENTH_FRAMES).toBeCloseTo(4, 1);
});

test('ON mutes the pattern', async () => {
  const harness = await startRecording();
  await harness.tapPadAt(SIXTEENTH_FRAMES);
  await harness.advanceTo(BAR_FRAMES);

  const output = await harness.renderOutput(
    2 * BAR_FRAMES,
    harness.sampler.patternRecorder.togglePattern,
  );

  expect(getPeak(output)).toBe(0);
});

test('Stop ends the recording', async () => {
  const harness = await startRecording();
  await harness.advanceTo(BAR_FRAMES);

  await harness.renderOutput(1000, harness.session.transport.togglePlayback);

  expect(harness.sampler.patternRecorder.getState().isRecording).toBe(false);
});

test('pads are not recorded once REC is off', async () => {
  const harness = await startRecording();
  harness.sampler.patternRecorder.toggleRecording();

  await harness.tapPadAt(SIXTEENTH_FRAMES);
  await harness.processFrames(1000);

  expect(harness.getProject().pattern).toBeNull();
});
