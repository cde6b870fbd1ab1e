import { createDrumBreak } from '../../../dev/stand-ins/drumBreak';
import { getBankRegions } from '../../../test/support/projectFixtures';
import { answerOperation } from '../../../test/support/projects';
import { startSamplerHarness } from '../../../test/support/samplerHarness';
import { getPeak } from '../../../test/support/signals';
import { LIMITER_DELAY_FRAMES } from '../../../modules/audio-engine/src';

const FRAMES_PER_HIT = 24_000;

async function startWithBreak(hitCount, chopMode, options) {
  const harness = await startSamplerHarness(options);
  await harness.importSamples(0, createDrumBreak(hitCount));
  harness.sampler.chopper.setMode(chopMode);
  await harness.waitUntilIdle();
  return { harness, chopper: harness.sampler.chopper };
}

function getSliceStarts(harness, bankIndex = 0) {
  return getBankRegions(harness.getProject(), bankIndex).flatMap((region) => region?.[0] ?? []);
}

describe('auto chop', () => {
  test('starts each slice within 10 ms before its attack', async () => {
    const { harness, chopper } = await startWithBreak(6, 'auto');

    chopper.commitChop();

    const leadFrames = getSliceStarts(harness).map((start, hit) => hit * FRAMES_PER_HIT - start);
    expect(leadFrames).toHaveLength(6);
    expect(leadFrames.filter((frameCount) => frameCount < 0 || frameCount > 480)).toEqual([]);
  });

  test('follows the sensitivity without analyzing again', async () => {
    const { harness, chopper } = await startWithBreak(6, 'auto');

    chopper.changeSettings({ sensitivity: 0 });

    expect(chopper.getPreview().markers.length).toBeLessThan(7);
    expect(harness.session.engine.hasPendingJobs()).toBe(false);
  });

  test('keeps the first onsets and gives a notice when the bank is full', async () => {
    const { harness, chopper } = await startWithBreak(11, 'auto');

    chopper.commitChop();

    expect(getSliceStarts(harness).at(-1) / FRAMES_PER_HIT).toBeCloseTo(7, 1);
    expect(harness.toasts).toEqual([
      { kind: 'notice', message: 'Bank A is full, so the last 3 slices were left out' },
    ]);
  });
});

describe('tap chop', () => {
  test('sets a marker at the audible position, not the rendered one', async () => {
    const { harness, chopper } = await startWithBreak(4, 'tap', { outputLatencyFrames: 4800 });
    chopper.toggleListening();
    await harness.processFrames(FRAMES_PER_HIT + 4800 + LIMITER_DELAY_FRAMES);

    harness.tapPad(5);
    chopper.commitChop();

    expect(getSliceStarts(harness)).toEqual([0, FRAMES_PER_HIT]);
  });

  test('does not open the sampling prompt when an empty pad sets a marker', async () => {
    const { harness, chopper } = await startWithBreak(4, 'tap');
    chopper.toggleListening();
    await harness.processFrames(FRAMES_PER_HIT);

    harness.tapPad(5);

    expect(harness.getPrompt()).toBeUndefined();
  });

  test('keeps its markers when the source ends and a pad is played', async () => {
    const { harness, chopper } = await startWithBreak(2, 'tap');
    chopper.toggleListening();
    await harness.processFrames(FRAMES_PER_HIT);
    harness.tapPad(0);
    await harness.processFrames(2 * FRAMES_PER_HIT);

    harness.tapPad(0);

    expect(chopper.getState().isListening).toBe(false);
    expect(chopper.getPreview().markers).toHaveLength(3);
  });

  test('stops the source on CHOP', async () => {
    const { harness, chopper } = await startWithBreak(4, 'tap');
    chopper.toggleListening();
    await harness.processFrames(FRAMES_PER_HIT);
    harness.tapPad(0);

    const output = await harness.renderOutput(4800, chopper.commitChop);

    expect(getPeak(output.subarray(480))).toBe(0);
  });
});

test('a preview leaves the pads unchanged', async () => {
  const { harness, chopper } = await startWithBreak(4, 'grid');

  chopper.changeSettings({ gridDivisions: 4 });

  expect(getSliceStarts(harness)).toEqual([0]);
});

test('CHOP commits a previewed marker where it was dragged', async () => {
  const { harness, chopper } = await startWithBreak(4, 'grid');
  chopper.changeSettings({ gridDivisions: 2 });

  chopper.moveDraftMarker(1, 30_000);
  chopper.commitChop();

  expect(getSliceStarts(harness)).toEqual([0, 30_000]);
});

test('SAVE AS retains the markers of a preview', async () => {
  const { harness, chopper } = await startWithBreak(4, 'grid');
  chopper.moveDraftMarker(1, 5000);

  await answerOperation(harness, harness.session.library.saveProjectAs(), 'SAVE COPY', 'Copy');

  expect(chopper.getPreview().markers[1]).toBe(5000);
});

test('a second chop works inside the brackets of its preview', async () => {
  const { harness, chopper } = await startWithBreak(4, 'grid');
  chopper.commitChop();

  chopper.changeSettings({ gridDivisions: 2 });
  chopper.moveDraftBracket('startSample', 48_000);
  chopper.commitChop();

  expect(getSliceStarts(harness)).toEqual([48_000, 72_000]);
});

test('a chop fills the bank in view', async () => {
  const { harness, chopper } = await startWithBreak(4, 'grid');

  harness.sampler.selection.selectBank(1);
  chopper.commitChop();

  expect([getSliceStarts(harness, 0).length, getSliceStarts(harness, 1).length]).toEqual([1, 8]);
});

test('one undo restores the whole sound and selects its pad', async () => {
  const { harness, chopper } = await startWithBreak(4, 'grid');
  chopper.commitChop();
  harness.tapPad(5);

  harness.session.history.undo();

  expect(getBankRegions(harness.getProject()).filter(Boolean)).toEqual([[0, 96_000]]);
  expect(harness.sampler.selection.getState().padIndex).toBe(0);
});
