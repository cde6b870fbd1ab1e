import { act, screen } from '@testing-library/react-native';

import { INTERFACE_ROUTE, SPEAKER_ROUTE } from '../../dev/stand-ins/simulatedDevice';
import { renderApp } from '../support/appHarness';
import { readLoopFile } from '../support/deviceHarness';
import { createSineSource, getToneAmplitude } from '../support/signals';
import { BAR_FRAMES } from '../support/timing';

const CHANNEL_SOURCES = [createSineSource(440), createSineSource(1000)];

async function plugInterface() {
  const input = (frame, channelIndex) => CHANNEL_SOURCES[channelIndex](frame);
  const app = await renderApp({ route: SPEAKER_ROUTE, input });
  act(() => app.device.setState({ route: INTERFACE_ROUTE }));
  await app.waitUntilIdle();
  return app;
}

describe('USB interface', () => {
  test('the In / Out face shows its name and format', async () => {
    const app = await plugInterface();

    await app.turnToFace('In / Out');

    expect(screen.getByText('Studio 2×2')).toBeOnTheScreen();
    expect(screen.getByText('48 kHz · STEREO')).toBeOnTheScreen();
  });

  test('a recorded take is stereo at 48 kHz', async () => {
    const app = await plugInterface();

    await app.pressControl('Loop 1, empty');
    await app.processFrames(1.5 * BAR_FRAMES);
    await app.pressControl('Loop 1, recording');
    await app.processFrames(0.6 * BAR_FRAMES);

    const { sampleRate, channels } = readLoopFile(app);
    expect(sampleRate).toBe(48_000);
    const getAmplitudes = (samples) =>
      [440, 1000].map((frequencyHz) => getToneAmplitude(samples, frequencyHz));
    expect(channels.map(getAmplitudes)).toEqual([
      [expect.closeTo(0.5), expect.closeTo(0)],
      [expect.closeTo(0), expect.closeTo(0.5)],
    ]);
  });
});
