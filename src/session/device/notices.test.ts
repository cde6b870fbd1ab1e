import {
  BLUETOOTH_ROUTE,
  INTERFACE_ROUTE,
  SPEAKER_ROUTE,
} from '../../../dev/stand-ins/simulatedDevice';
import { startDeviceHarness } from '../../../test/support/deviceHarness';

const SLOW_INTERFACE = { ...INTERFACE_ROUTE, sampleRate: 44_100 };

test.each([
  ['Studio 2×2 connected', SPEAKER_ROUTE, INTERFACE_ROUTE],
  ['Studio 2×2 connected at 44.1 kHz', SPEAKER_ROUTE, SLOW_INTERFACE],
  ['Studio 2×2 disconnected', INTERFACE_ROUTE, SPEAKER_ROUTE],
  ['Now running at 44.1 kHz', INTERFACE_ROUTE, SLOW_INTERFACE],
  ['Bluetooth delays the sound. Use a cable to play live.', SPEAKER_ROUTE, BLUETOOTH_ROUTE],
])('shows "%s"', async (expectedMessage, route, nextRoute) => {
  const harness = await startDeviceHarness({ route });

  await harness.setHardware({ route: nextRoute });

  expect(harness.getToastMessages()).toEqual([expectedMessage]);
});

test('does not repeat a notice when the stream restarts on the same route', async () => {
  const harness = await startDeviceHarness({ route: BLUETOOTH_ROUTE });

  await harness.setHardware({ route: { ...BLUETOOTH_ROUTE } });

  expect(harness.getToastMessages()).toHaveLength(1);
});
