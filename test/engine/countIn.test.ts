import { SnapshotIndex } from '../../modules/audio-engine/src';
import { createSetClick, createSetPad, createSetPattern } from '../support/engineCommands';
import { createLooperHarness } from '../support/looperHarness';
import { createConstant, findAttackFrames, getPeak } from '../support/signals';
import { BAR_FRAMES, BEAT_FRAMES } from '../support/timing';

const COUNT_IN_FRAMES = [0, 24_000, 48_000, 72_000];

test('marks each beat of one bar although the click is disabled', () => {
  const harness = createLooperHarness();

  harness.armTrack();

  expect(findAttackFrames(harness.renderOutput(0, 2 * BAR_FRAMES))).toEqual(COUNT_IN_FRAMES);
});

test('marks the eighths of 7/8', () => {
  const harness = createLooperHarness();
  harness.engine.setMeter({ ticksPerBar: 5040, ticksPerBeat: 720, originTick: 0 });

  harness.armTrack({ quantizeTicks: 5040 });

  expect(findAttackFrames(harness.renderOutput(0, BAR_FRAMES))).toEqual([
    0, 12_000, 24_000, 36_000, 48_000, 60_000, 72_000,
  ]);
});

test('accents its first beat', () => {
  const harness = createLooperHarness();

  harness.armTrack();

  const firstPeak = getPeak(harness.renderOutput(0, BEAT_FRAMES));
  expect(firstPeak).toBeGreaterThan(1.4 * getPeak(harness.renderOutput(BEAT_FRAMES, BAR_FRAMES)));
});

test('holds back the click pattern and the pad pattern until 1:1', async () => {
  const harness = createLooperHarness();
  await harness.loadSamples('sample', [createConstant(0.5, 500)]);
  harness.engine.sendBatch([
    createSetClick([720]),
    createSetPad(0, 'sample'),
    createSetPattern([{ tick: 0 }, { tick: 360 }]),
  ]);

  harness.armTrack();

  expect(findAttackFrames(harness.renderOutput(0, BAR_FRAMES + BEAT_FRAMES))).toEqual([
    ...COUNT_IN_FRAMES,
    96_000,
    102_000,
    108_000,
  ]);
});

test('is reported as ticks before playStartTick', () => {
  const harness = createLooperHarness();

  harness.armTrack();
  harness.processFrames(BEAT_FRAMES);

  const snapshot = harness.engine.readSnapshot();
  expect(snapshot[SnapshotIndex.tick] - snapshot[SnapshotIndex.playStartTick]).toBe(-3 * 1440);
});

test('precedes the frame of transportStarted', () => {
  const harness = createLooperHarness();

  harness.armTrack();
  harness.processFrames(1);

  expect(harness.getLastEvent('transportStarted').frame).toBe(BAR_FRAMES);
});
