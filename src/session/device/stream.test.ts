import {
  HEADPHONES_ROUTE,
  INTERFACE_ROUTE,
  SPEAKER_ROUTE,
} from '../../../dev/stand-ins/simulatedDevice';
import { readLoopFile, startDeviceHarness } from '../../../test/support/deviceHarness';
import { addLoop, addPad } from '../../../test/support/projects';
import { createSessionHarness } from '../../../test/support/sessionHarness';
import { createSineSource, getPeak, getToneAmplitude } from '../../../test/support/signals';

describe('a route change', () => {
  test('restarts the stream once for a burst of events', async () => {
    const harness = await startDeviceHarness();
    harness.deviceCalls.length = 0;

    harness.device.setState({ route: SPEAKER_ROUTE });
    harness.device.setState({ route: HEADPHONES_ROUTE });
    await harness.setHardware({ route: INTERFACE_ROUTE });

    expect(harness.deviceCalls).toEqual(['startWithInput']);
    expect(harness.getDeviceState()).toMatchObject({ status: 'running', route: INTERFACE_ROUTE });
  });

  test('during a start leads to another start, after the first has finished', async () => {
    let runningCount = 0;
    let maxRunningCount = 0;
    let changeRoute = null;
    const wrapServices = (services) => ({
      ...services,
      engineBinding: {
        ...services.engineBinding,
        async startDevice(isInputEnabled) {
          maxRunningCount = Math.max(maxRunningCount, ++runningCount);
          const route = await services.engineBinding.startDevice(isInputEnabled);
          changeRoute?.();
          await services.lifecycle.waitMs(1).then(() => services.lifecycle.waitMs(1));
          runningCount--;
          return route;
        },
      },
    });
    const harness = await startDeviceHarness({ wrapServices });
    changeRoute = () => harness.device.setState({ route: INTERFACE_ROUTE });

    harness.device.setState({ route: SPEAKER_ROUTE });
    await harness.waitUntil(() => harness.getDeviceState().status === 'running');

    expect(harness.getDeviceState().route).toBe(INTERFACE_ROUTE);
    expect(maxRunningCount).toBe(1);
  });

  test('keeps the transport playing', async () => {
    const harness = await startDeviceHarness();
    await harness.startPlayback();

    await harness.setHardware({ route: INTERFACE_ROUTE });

    expect([harness.isPlaying(), harness.isStreamOpen()]).toEqual([true, true]);
  });

  test('keeps an armed track armed, and its take comes from the new input', async () => {
    const harness = await startDeviceHarness();
    await harness.armTrack('bar');

    await harness.setHardware({ route: INTERFACE_ROUTE });
    await harness.processFrames(120_000);
    harness.session.transport.togglePlayback();
    await harness.processFrames(800);

    expect(readLoopFile(harness).channels).toHaveLength(2);
  });

  test('ends a take at that point and keeps it', async () => {
    const harness = await startDeviceHarness({ route: INTERFACE_ROUTE });
    await harness.armTrack();
    await harness.processFrames(23_200);

    await harness.setHardware({ route: SPEAKER_ROUTE });
    await harness.processFrames(24_000);

    expect(Math.abs(readLoopFile(harness).frameCount - 24_000)).toBeLessThanOrEqual(64);
  });

  test('to another sample rate keeps a take of 1 kHz at 1 kHz throughout', async () => {
    const harness = await startDeviceHarness({ input: createSineSource(1000) });
    await harness.armTrack();
    await harness.processFrames(48_000);

    harness.soundCard.input = createSineSource(1000, 0.5, 44_100);
    await harness.setHardware({ route: { ...HEADPHONES_ROUTE, sampleRate: 44_100 } });
    await harness.processFrames(44_100);

    const { sampleRate, channels } = readLoopFile(harness);
    expect(getToneAmplitude(channels[0], 1000, sampleRate)).toBeCloseTo(0.5, 2);
    expect(getToneAmplitude(channels[0].slice(-2400), 1000, sampleRate)).toBeCloseTo(0.5, 2);
    const output = harness.getOutput(harness.getFrame() - 9000);
    expect(getToneAmplitude(output, 1000, 44_100)).toBeCloseTo(0.5, 1);
  });
});

describe('an interruption', () => {
  test('stops the transport and keeps the take', async () => {
    const harness = await startDeviceHarness({ input: createSineSource(1000) });
    await harness.armTrack();
    await harness.processFrames(24_000);

    await harness.setHardware({ isInterrupted: true });

    expect(harness.isPlaying()).toBe(false);
    expect(getPeak(readLoopFile(harness).channels[0])).toBeCloseTo(0.5);
  });

  test('shows a prompt until it ends', async () => {
    const harness = await startDeviceHarness();

    await harness.setHardware({ isInterrupted: true });
    expect(harness.getPrompt().title).toBe('The sound is paused');

    await harness.setHardware({ isInterrupted: false });
    expect(harness.getPrompt()).toBeUndefined();
  });

  test('is followed by an open stream but not by playback', async () => {
    const harness = await startDeviceHarness();
    await harness.startPlayback();
    await harness.setHardware({ isInterrupted: true });

    await harness.setHardware({ isInterrupted: false });

    expect([harness.isStreamOpen(), harness.isPlaying()]).toEqual([true, false]);
  });

  test('is not ended by a route change', async () => {
    const harness = await startDeviceHarness();
    await harness.setHardware({ isInterrupted: true });
    harness.deviceCalls.length = 0;

    await harness.setHardware({ route: SPEAKER_ROUTE });

    expect(harness.deviceCalls).toEqual([]);
  });

  test('whose end is never announced is ended by Play', async () => {
    const harness = await startDeviceHarness();
    harness.soundCard.stopStream();
    harness.device.emitEvent({ type: 'interrupted' });

    await harness.startPlayback();

    expect([harness.isStreamOpen(), harness.isPlaying()]).toEqual([true, true]);
  });

  test.each([
    ['a pad', ({ sampler }) => sampler.pads.pressPad(0)],
    ['LISTEN', ({ sampler }) => sampler.chopper.toggleListening()],
    ['PLAY LOOP', ({ loopAdjust }) => loopAdjust.toggleSolo()],
  ])('whose end is never announced is ended by %s', async (_, pressControl) => {
    const harness = await startDeviceHarness();
    await addLoop(harness, 0);
    await addPad(harness, 0);
    harness.soundCard.stopStream();
    harness.device.emitEvent({ type: 'interrupted' });

    pressControl(harness.session);
    await harness.waitUntilIdle();

    expect(harness.isStreamOpen()).toBe(true);
  });

  test('that still lasts makes Play stop again', async () => {
    const harness = await startDeviceHarness();
    await harness.setHardware({ isInterrupted: true });

    await harness.startPlayback();

    expect(harness.isPlaying()).toBe(false);
    expect(harness.session.prompts.getState().prompts).toMatchObject([
      { title: 'The sound is paused' },
    ]);
  });
});

describe('a failing system call', () => {
  async function launchWithFailingOutput() {
    const harness = createSessionHarness();
    harness.device.setState({ failingPart: 'output' });
    await harness.finishTask(harness.session.start());
    return harness;
  }

  test('at launch lets the app open, with a prompt', async () => {
    const harness = await launchWithFailingOutput();

    expect(harness.session.device.getState().status).toBe('failed');
    expect(harness.getPrompt().title).toBe('The sound isn’t working');
  });

  test('can be retried from the prompt', async () => {
    const harness = await launchWithFailingOutput();
    harness.device.setState({ failingPart: null });

    await harness.answerPrompt('TRY AGAIN');

    expect(harness.session.device.getState()).toMatchObject({
      status: 'running',
      isInputOpen: true,
    });
    expect(harness.getPrompt()).toBeUndefined();
  });

  test('in a running stream is logged with its call and code', async () => {
    const harness = await startDeviceHarness();

    const failure = { subsystem: 'audio', call: 'AudioUnitRender', code: -50 };
    harness.device.emitEvent({ type: 'systemCallFailed', ...failure });

    expect(harness.errors).toEqual([new Error('AudioUnitRender failed with code -50')]);
    expect(harness.getPrompt().title).toBe('The sound isn’t working');
  });

  test('for the input leaves playback working', async () => {
    const harness = await startDeviceHarness();

    await harness.setHardware({ failingPart: 'input', route: INTERFACE_ROUTE });

    expect(harness.getDeviceState()).toMatchObject({ status: 'running', isInputOpen: false });
    expect(harness.getPrompt().title).toBe('The input isn’t working');
  });
});
