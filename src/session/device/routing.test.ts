import {
  COMPUTER_ROUTE,
  HEADPHONES_ROUTE,
  INTERFACE_ROUTE,
  SPEAKER_ROUTE,
} from '../../../dev/stand-ins/simulatedDevice';
import { readLoopFile, startDeviceHarness } from '../../../test/support/deviceHarness';
import { readMidiMessages } from '../../../test/support/nativeDevice';
import { getPeak } from '../../../test/support/signals';

const MAC = { isConnected: true, supportsAudio: true };
const getChannelLevel = (_frame, channelIndex) => [0.25, 0.5][channelIndex];

/** The peak of the left output, after gain changes have settled. */
async function measureOutputPeak(harness, frameCount = 2400) {
  await harness.processFrames(4800 + frameCount);
  return getPeak(harness.getOutput(harness.getFrame() - frameCount));
}

describe('monitoring', () => {
  async function startMonitoring(route) {
    const harness = await startDeviceHarness({ route, input: getChannelLevel });
    await harness.session.device.setMonitoring(true);
    return harness;
  }

  test('plays the input on headphones', async () => {
    expect(await measureOutputPeak(await startMonitoring(HEADPHONES_ROUTE))).toBeCloseTo(0.25);
  });

  test('does not turn on with the built-in microphone and speaker', async () => {
    const harness = await startMonitoring(SPEAKER_ROUTE);

    expect(await measureOutputPeak(harness)).toBe(0);
    expect(harness.session.settings.getState().monitoring).toBe(false);
  });

  test('sends no input to the speaker when the headphones are removed', async () => {
    const harness = await startMonitoring(HEADPHONES_ROUTE);
    await harness.processFrames(4800);

    await harness.setHardware({ route: SPEAKER_ROUTE });
    await harness.processFrames(4800);

    expect(getPeak(harness.getOutput(4800 + 240))).toBe(0);
  });

  test('stays off when the headphones return', async () => {
    const harness = await startMonitoring(HEADPHONES_ROUTE);

    await harness.setHardware({ route: SPEAKER_ROUTE });
    await harness.setHardware({ route: HEADPHONES_ROUTE });

    expect(await measureOutputPeak(harness)).toBe(0);
  });

  test('switches off when the output moves to the speaker, whatever the input', async () => {
    const harness = await startMonitoring(INTERFACE_ROUTE);

    await harness.setHardware({ route: { ...INTERFACE_ROUTE, outputKind: 'speaker' } });

    expect(harness.session.settings.getState().monitoring).toBe(false);
  });

  test('continues from headphones to an interface', async () => {
    const harness = await startMonitoring(HEADPHONES_ROUTE);

    await harness.setHardware({ route: INTERFACE_ROUTE });

    expect(await measureOutputPeak(harness)).toBeCloseTo(0.25);
  });
});

test.each([
  { route: INTERFACE_ROUTE, inputChannels: 'stereo', levels: [0.25, 0.5] },
  { route: INTERFACE_ROUTE, inputChannels: 'input1', levels: [0.25] },
  { route: INTERFACE_ROUTE, inputChannels: 'input2', levels: [0.5] },
  { route: HEADPHONES_ROUTE, inputChannels: 'input2', levels: [0.25] },
])(
  '$inputChannels on a $route.inputKind input records $levels',
  async ({ route, inputChannels, levels }) => {
    const harness = await startDeviceHarness({ route, input: getChannelLevel });
    harness.session.settings.setState({ inputChannels });

    await harness.armTrack();
    await harness.processFrames(4800);
    await harness.setHardware({ isInterrupted: true });

    expect(readLoopFile(harness).channels.map(getPeak)).toEqual(levels);
  },
);

describe('a computer', () => {
  const readMidiTypes = (harness) => readMidiMessages(harness.nativeEngine).map(({ type }) => type);

  test('receives MIDI clock', async () => {
    const harness = await startDeviceHarness({ host: MAC });

    await harness.startPlayback();

    expect(readMidiTypes(harness)).toEqual(['start', 'clock']);
  });

  test('receives no MIDI clock while the toggle is off', async () => {
    const harness = await startDeviceHarness({ host: MAC });
    harness.session.settings.setState({ midiClockOut: false });

    await harness.startPlayback();

    expect(readMidiTypes(harness)).toEqual([]);
  });

  test('that is connected during playback joins at the current position', async () => {
    const harness = await startDeviceHarness();
    await harness.startPlayback();

    await harness.setHardware({ host: MAC });
    await harness.processFrames(800);

    expect(readMidiTypes(harness)).toEqual(['songPosition', 'continue']);
  });

  test('whose MIDI port fails to open can be retried', async () => {
    const harness = await startDeviceHarness();
    await harness.setHardware({ host: MAC, failingPart: 'midi' });
    expect(harness.getDeviceState().host.isConnected).toBe(false);

    harness.device.setState({ failingPart: null });
    await harness.answerPrompt('TRY AGAIN');

    expect(harness.getDeviceState().host.isConnected).toBe(true);
  });

  test('that is unplugged while sending leaves no prompt', async () => {
    const harness = await startDeviceHarness({ host: MAC });

    const failure = { subsystem: 'midi', call: 'MidiInputPort.send', code: 32 };
    harness.device.emitEvent({ type: 'systemCallFailed', ...failure });
    await harness.setHardware({ host: { ...MAC, isConnected: false } });

    expect(harness.getPrompt()).toBeUndefined();
  });

  test.each([
    { route: COMPUTER_ROUTE, usbAudioOut: true, clickToMaster: true, isAudible: true },
    { route: COMPUTER_ROUTE, usbAudioOut: false, clickToMaster: true, isAudible: false },
    { route: COMPUTER_ROUTE, usbAudioOut: true, clickToMaster: false, isAudible: false },
    { route: HEADPHONES_ROUTE, usbAudioOut: false, clickToMaster: false, isAudible: true },
  ])(
    'click audible: $isAudible on $route.outputKind, audio toggle $usbAudioOut, in mix $clickToMaster',
    async ({ route, usbAudioOut, clickToMaster, isAudible }) => {
      const harness = await startDeviceHarness({ route, host: MAC });
      harness.session.settings.setState({ usbAudioOut });
      harness.session.projectStore.applyEdit((project) => ({ ...project, clickToMaster }));

      await harness.startPlayback();

      expect((await measureOutputPeak(harness, 24_000)) > 0).toBe(isAudible);
    },
  );
});
