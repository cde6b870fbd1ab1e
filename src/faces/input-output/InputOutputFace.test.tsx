import { fireEvent, screen } from '@testing-library/react-native';

import {
  COMPUTER_ROUTE,
  INTERFACE_ROUTE,
  SPEAKER_ROUTE,
} from '../../../dev/stand-ins/simulatedDevice';
import { getButton, renderApp } from '../../../test/support/appHarness';
import { readMidiMessages } from '../../../test/support/nativeDevice';
import { getPeak } from '../../../test/support/signals';

const MAC = { isConnected: true, supportsAudio: true };
const getSwitch = (name) => screen.getByRole('switch', { name });

async function openFace(options) {
  const app = await renderApp(options);
  await app.processFrames(256);
  await app.turnToFace('In / Out');
  return app;
}

test('a tap on the meter requests the microphone permission', async () => {
  const app = await openFace({ system: { permission: 'undetermined' } });

  await app.pressControl(/^Input, .*TAP TO SEE THE LEVEL/);

  expect(app.session.device.getState().isInputOpen).toBe(true);
});

test('MONITOR with IN 2 plays the second input on both sides', async () => {
  const input = (_frame, channelIndex) => [0.25, 0.5][channelIndex];
  const app = await openFace({ route: INTERFACE_ROUTE, input });

  await app.pressControl('IN 2', 'radio');
  await app.pressControl('MONITOR', 'switch');
  await app.processFrames(9600);

  const peaks = [0, 1].map((channelIndex) => getPeak(app.getOutput(8000, 9000, channelIndex)));
  expect(peaks).toEqual([expect.closeTo(0.5), expect.closeTo(0.5)]);
});

test('MONITOR is disabled on the speaker, with a hint to use headphones', async () => {
  await openFace({ route: SPEAKER_ROUTE });

  expect(getSwitch('MONITOR')).toBeDisabled();
  expect(screen.getByText(/^Use headphones/)).toBeOnTheScreen();
});

test('MEASURE replaces the reported latency', async () => {
  const app = await openFace({ reportedRoundTripFrames: 480, loopbackFrames: 2400 });
  expect(getButton('Latency, 10.0 ms')).toBeOnTheScreen();

  await app.pressControl('MEASURE');
  await app.processFrames(53_000);

  expect(getButton('Latency, 50.0 ms')).toBeOnTheScreen();
});

test('the latency can be typed and reset', async () => {
  const app = await openFace({ reportedRoundTripFrames: 480 });

  await app.pressControl('Latency, 10.0 ms');
  fireEvent.changeText(screen.getByDisplayValue('10.0'), '12,5');
  await app.pressControl('SET');
  await app.pressControl('Latency, 12.5 ms');
  await app.pressControl('RESET');

  expect(getButton('Latency, 10.0 ms')).toBeOnTheScreen();
});

test('without a computer both toggles are disabled, with a hint', async () => {
  await openFace();

  expect(getSwitch('MIDI CLOCK OUT')).toBeDisabled();
  expect(getSwitch('AUDIO TO COMPUTER')).toBeDisabled();
  expect(screen.getAllByText('Connect to a computer')).toHaveLength(2);
});

test('on Android only the clock is enabled, and the audio toggle shows the reason', async () => {
  await openFace({ host: { isConnected: true, supportsAudio: false } });

  expect(getSwitch('MIDI CLOCK OUT')).toBeEnabled();
  expect(getSwitch('AUDIO TO COMPUTER')).toBeDisabled();
  expect(screen.getByText('Android can’t be a USB audio input')).toBeOnTheScreen();
});

test('with both toggles off a Mac receives neither clock nor audio', async () => {
  const app = await openFace({ route: COMPUTER_ROUTE, host: MAC });

  await app.pressControl('MIDI CLOCK OUT', 'switch');
  await app.pressControl('AUDIO TO COMPUTER', 'switch');
  await app.processFrames(4800);
  await app.pressControl('Play');
  await app.processFrames(24_000);

  expect(readMidiMessages(app.nativeEngine)).toEqual([]);
  expect(getPeak(app.getOutput())).toBe(0);
});
