import { LIMITER_DELAY_FRAMES } from '../../modules/audio-engine/src';
import { createPadHarness, createSetPattern } from '../support/engineCommands';
import { createConstant, findAttackFrames, findEndFrame } from '../support/signals';

// At the default of 120 BPM, a beat is 1,440 ticks and 24,000 frames; a bar is 96,000 frames.
const SHORT_SAMPLE = createConstant(0.5, 500);

async function startPattern(pattern, sound = {}, samples = SHORT_SAMPLE, options = {}) {
  const harness = await createPadHarness(samples, sound, options);
  harness.engine.sendBatch([pattern, { type: 'play' }]);
  return harness;
}

test('plays each hit on its frame in every repeat', async () => {
  const harness = await startPattern(createSetPattern([{ tick: 0 }, { tick: 1500.6 }]));

  harness.processFrames(150_000);

  expect(findAttackFrames(harness.getOutput())).toEqual([0, 25_010, 96_000, 121_010]);
});

test('does not drift over 50 repeats at 127.1 BPM', async () => {
  const pattern = createSetPattern([{ tick: 0 }], { lengthTicks: 1440 });
  const harness = await startPattern(pattern, {}, SHORT_SAMPLE, { bpm: 127.1 });
  const periodFrames = (60 * 48_000) / 127.1;

  harness.processFrames(50 * periodFrames);

  const expected = Array.from({ length: 50 }, (_, index) => Math.round(index * periodFrames));
  expect(findAttackFrames(harness.getOutput())).toEqual(expected);
});

test('stays in phase with a startTick that lies ahead', async () => {
  const harness = await startPattern(createSetPattern([{ tick: 0 }], { startTick: 12_960 }));

  harness.processFrames(130_000);

  expect(findAttackFrames(harness.getOutput())).toEqual([24_000, 120_000]);
});

test('is silent while disabled', async () => {
  const harness = await startPattern(createSetPattern([{ tick: 0 }], { isEnabled: false }));

  harness.processFrames(1_000);

  expect(findAttackFrames(harness.getOutput())).toEqual([]);
});

describe('a gate hit', () => {
  const startGate = () =>
    startPattern(
      createSetPattern([{ tick: 0, durationTicks: 720 }]),
      { mode: 'gate' },
      createConstant(0.5, 48_000),
    );

  test.each([
    ['', []],
    [' although the pad is released manually', [{ type: 'releasePad', padIndex: 0 }]],
    [' although the pattern is erased', [createSetPattern([])]],
  ])('is released after its duration%s', async (_, commands) => {
    const harness = await startGate();
    harness.processFrames(1_000);

    harness.engine.sendBatch(commands);
    harness.processFrames(20_000);

    expect(findEndFrame(harness.getOutput())).toBe(12_240);
  });

  test('does not release a later manual hit', async () => {
    const harness = await startGate();
    harness.processFrames(1_000);

    harness.engine.triggerPad({ padIndex: 0 });
    harness.processFrames(20_000);

    expect(harness.getOutput()[20_000]).toBe(0.5);
  });
});

describe('a manual hit just before a step', () => {
  async function triggerManually(previousHits, recordedHits) {
    const harness = await startPattern(createSetPattern(previousHits));
    harness.processFrames(22_000);
    harness.engine.triggerPad({ padIndex: 0 });
    harness.processFrames(500);
    for (const hits of recordedHits) harness.engine.sendBatch([createSetPattern(hits)]);
    harness.processFrames(100_000);
    return findAttackFrames(harness.getOutput());
  }

  test('is not repeated by its recording until the next pass', async () => {
    expect(await triggerManually([], [[{ tick: 1440 }]])).toEqual([22_000, 120_000]);
  });

  test('is not repeated when the pattern is set a second time', async () => {
    const recordedHits = [[{ tick: 1440 }], [{ tick: 1440, durationTicks: 100 }]];

    expect(await triggerManually([], recordedHits)).toEqual([22_000, 120_000]);
  });

  test('does not suppress a hit that was already in the pattern', async () => {
    const hits = [{ tick: 1440 }];

    expect(await triggerManually(hits, [hits])).toEqual([22_000, 24_000, 120_000]);
  });

  test('does not suppress a new hit beyond duplicateWindowTicks', async () => {
    expect(await triggerManually([], [[{ tick: 2160 }]])).toEqual([22_000, 36_000]);
  });
});

test.each([
  ['triggerPad', 'padTriggered'],
  ['releasePad', 'padReleased'],
])('%s sends %s with the audible tick', async (type, eventType) => {
  const options = { outputLatencyFrames: 1_000 };
  const harness = await startPattern(createSetPattern([]), {}, SHORT_SAMPLE, options);
  harness.processFrames(24_000 + 1_000 + LIMITER_DELAY_FRAMES);

  harness.engine.sendBatch([{ type, padIndex: 3 }]);
  harness.processFrames(1);

  expect(harness.getEvents(eventType)).toEqual([{ type: eventType, padIndex: 3, tick: 1440 }]);
});

test('sends no padTriggered while stopped', async () => {
  const harness = await createPadHarness(SHORT_SAMPLE);

  harness.engine.triggerPad({ padIndex: 0 });
  harness.processFrames(1);

  expect(harness.getEvents('padTriggered')).toEqual([]);
});
