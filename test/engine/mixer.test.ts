import { SnapshotIndex } from '../../modules/audio-engine/src';
import { createPadHarness, createSetClick } from '../support/engineCommands';
import { createEngineHarness } from '../support/engineHarness';
import { createConstant, findEndFrame, getMaxStep, getPeak } from '../support/signals';

const MONITORED_INPUT = { channels: 'stereo', isMonitoring: true, roundTripSeconds: null };

async function startConstantPad() {
  const harness = await createPadHarness(createConstant(0.5, 48_000));
  harness.engine.triggerPad({ padIndex: 0 });
  return harness;
}

describe('gains', () => {
  test.each(['masterGainDb', 'samplerGainDb'])(
    '%s scales a pad from its first frame',
    async (param) => {
      const harness = await startConstantPad();

      harness.engine.setParam({ param, value: -20 });
      harness.processFrames(100);

      expect(harness.getOutput()[0]).toBeCloseTo(0.05, 6);
    },
  );

  test.each(['loopsGainDb', 'clickGainDb'])('%s leaves a pad unchanged', async (param) => {
    const harness = await startConstantPad();

    harness.engine.setParam({ param, value: -20 });
    harness.processFrames(100);

    expect(harness.getOutput()[0]).toBe(0.5);
  });

  test.each(['masterGainDb', 'clickGainDb'])('%s at -60 dB silences the click', (param) => {
    const harness = createEngineHarness();

    harness.engine.setParam({ param, value: -60 });
    harness.engine.sendBatch([createSetClick([0]), { type: 'play' }]);
    harness.processFrames(1_000);

    expect(getPeak(harness.getOutput())).toBe(0);
  });

  test('a change is ramped while the bus sounds', async () => {
    const harness = await startConstantPad();
    harness.processFrames(1_000);

    harness.engine.setParam({ param: 'masterGainDb', value: -20 });
    harness.processFrames(1_000);

    expect(getMaxStep(harness.getOutput())).toBeLessThan(0.001);
    expect(harness.getOutput().at(-1)).toBeCloseTo(0.05, 6);
  });
});

describe('the input', () => {
  const input = (frame, channelIndex) => [0.25, 0.5][channelIndex];

  test('is silent without monitoring', () => {
    const harness = createEngineHarness({ input });

    harness.processFrames(500);

    expect(getPeak(harness.getOutput())).toBe(0);
  });

  test.each([
    ['stereo', 2, [0.25, 0.5]],
    ['input1', 2, [0.25, 0.25]],
    ['input2', 2, [0.5, 0.5]],
    ['stereo', 1, [0.25, 0.25]],
    ['input2', 1, [0.25, 0.25]],
  ])('%s of %i channels is monitored as %j', (channels, inputChannelCount, expected) => {
    const harness = createEngineHarness({ input, inputChannelCount });

    harness.engine.setInput({ ...MONITORED_INPUT, channels });
    harness.processFrames(100);

    expect([0, 1].map((channel) => harness.getOutput(0, 1, channel)[0])).toEqual(expected);
  });

  test.each([NaN, Infinity, -Infinity, 3e38])('a sample of %d is monitored as silence', (value) => {
    const harness = createEngineHarness({ input: (frame) => (frame === 1 ? value : 0.5) });

    harness.engine.setInput(MONITORED_INPUT);
    harness.processFrames(100);

    expect([...harness.getOutput(0, 3)]).toEqual([0.5, 0, 0.5]);
  });

  test('is metered per channel', () => {
    const harness = createEngineHarness({ input, inputChannelCount: 2 });

    harness.processFrames(100);

    const snapshot = harness.engine.readSnapshot();
    expect(snapshot[SnapshotIndex.inputLevelLeft]).toBe(0.25);
    expect(snapshot[SnapshotIndex.inputLevelRight]).toBe(0.5);
  });
});

describe('click routing', () => {
  function playClick(isRoutedToMaster, isComputerOutput) {
    const harness = createEngineHarness();
    harness.engine.setOutput({ isComputerOutput, isMuted: false });
    harness.engine.sendBatch([createSetClick([0], { isRoutedToMaster }), { type: 'play' }]);
    harness.processFrames(1_000);
    return {
      isAudible: getPeak(harness.getOutput()) > 0,
      isMetered: harness.engine.readSnapshot()[SnapshotIndex.outputLevelLeft] > 0,
    };
  }

  test.each([false, true])(
    'a click on the master is audible and metered (computer: %s)',
    (isComputer) => {
      expect(playClick(true, isComputer)).toEqual({ isAudible: true, isMetered: true });
    },
  );

  test('a guide click is audible on the phone but not metered', () => {
    expect(playClick(false, false)).toEqual({ isAudible: true, isMetered: false });
  });

  test('a guide click is not sent to a computer', () => {
    expect(playClick(false, true)).toEqual({ isAudible: false, isMetered: false });
  });
});

test('muting the output fades it within 5 ms', async () => {
  const harness = await startConstantPad();
  harness.processFrames(1_000);

  harness.engine.setOutput({ isComputerOutput: true, isMuted: true });
  harness.processFrames(1_000);

  expect(getMaxStep(harness.getOutput())).toBeLessThan(0.005);
  expect(findEndFrame(harness.getOutput())).toBeLessThanOrEqual(1_240);
});

test('the output meter falls to zero after the sound ends', async () => {
  const harness = await startConstantPad();
  const readLevel = () => harness.engine.readSnapshot()[SnapshotIndex.outputLevelRight];

  harness.processFrames(1_000);
  const soundingLevel = readLevel();
  harness.processFrames(4 * 48_000);

  expect([soundingLevel, readLevel()]).toEqual([0.5, 0]);
});
