import { HEADPHONES_ROUTE, INTERFACE_ROUTE } from '../../../dev/stand-ins/simulatedDevice';
import { readLoopFile, startDeviceHarness } from '../../../test/support/deviceHarness';
import { findAttackFrames, getPeak } from '../../../test/support/signals';
import { BAR_FRAMES } from '../../../test/support/timing';
import { getStoredRoundTripSeconds } from './routeRules';

const MISREPORTING_DEVICE = { reportedRoundTripFrames: 1000, loopbackFrames: 2050 };

async function measureLatency(harness) {
  void harness.session.device.measureLatency();
  await harness.processFrames(53_000);
}

function getStoredFrames({ session }) {
  const seconds = getStoredRoundTripSeconds(
    session.settings.getState(),
    session.device.getState().route,
  );
  return seconds === null ? null : seconds * 48_000;
}

/** Records one bar after the count-in. */
async function recordBar(harness) {
  await harness.armTrack('bar');
  await harness.processFrames(1.5 * BAR_FRAMES);
  harness.session.looper.tracks[0].send({ type: 'padActivated' });
  await harness.processFrames(0.6 * BAR_FRAMES);
  return readLoopFile(harness).channels[0];
}

describe('a device that reports 1,000 frames and delays by 2,050', () => {
  test('is measured at 2,050', async () => {
    const harness = await startDeviceHarness(MISREPORTING_DEVICE);

    await measureLatency(harness);

    expect(getStoredFrames(harness)).toBeCloseTo(2050);
    expect(harness.getToastMessages()).toEqual(['Measured 42.7 ms']);
  });

  test('records the click on the grid once it is measured', async () => {
    const harness = await startDeviceHarness(MISREPORTING_DEVICE);
    await measureLatency(harness);

    const take = await recordBar(harness);

    const attackFrames = findAttackFrames(take.subarray(6000), 1e-3, 2000);
    expect(attackFrames).toHaveLength(7);
    attackFrames.forEach((frame, index) => {
      expect(Math.abs(6000 + frame - 12_000 * (index + 1))).toBeLessThanOrEqual(1);
    });
  });

  test('has audio in the last 2,050 frames of a take once it is measured', async () => {
    const harness = await startDeviceHarness(MISREPORTING_DEVICE);
    await measureLatency(harness);
    Object.assign(harness.soundCard, { loopbackFrames: null, input: () => 0.25 });

    const take = await recordBar(harness);

    expect(take).toHaveLength(BAR_FRAMES);
    expect(getPeak(take.slice(-2050).map((sample) => sample - 0.25))).toBe(0);
  });
});

test('keeps the latency and shows a prompt when no signal is detected', async () => {
  const harness = await startDeviceHarness();
  harness.session.device.setRoundTripSeconds(0.01);

  await measureLatency(harness);

  expect(getStoredFrames(harness)).toBe(480);
  expect(harness.getPrompt().title).toBe('The test sound wasn’t heard');
});

test('stores nothing when the route changes during the measurement', async () => {
  const harness = await startDeviceHarness(MISREPORTING_DEVICE);
  void harness.session.device.measureLatency();
  await harness.processFrames(30_000);

  await harness.setHardware({ route: INTERFACE_ROUTE });

  expect(harness.session.settings.getState().roundTripSecondsByRoute).toEqual({});
  expect(harness.getToastMessages()).toContain('The measurement was interrupted');
});

test('stores the latency per route', async () => {
  const harness = await startDeviceHarness();
  harness.session.device.setRoundTripSeconds(0.01);

  await harness.setHardware({ route: INTERFACE_ROUTE });
  expect(getStoredFrames(harness)).toBeNull();

  await harness.setHardware({ route: HEADPHONES_ROUTE });
  expect(getStoredFrames(harness)).toBe(480);
});

test('keeps the latency across a relaunch', async () => {
  const harness = await startDeviceHarness();
  harness.session.device.setRoundTripSeconds(0.01);
  await harness.setSystem({ isForeground: false });
  harness.close();

  const relaunched = await startDeviceHarness({ dataDirectory: harness.dataDirectory });

  expect(getStoredFrames(relaunched)).toBe(480);
});

test.each([
  [-1, 0],
  [5, 48_000],
  [null, null],
])('a manual latency of %s s is stored as %s frames', async (seconds, expectedFrames) => {
  const harness = await startDeviceHarness();
  harness.session.device.setRoundTripSeconds(0.01);

  harness.session.device.setRoundTripSeconds(seconds);

  expect(getStoredFrames(harness)).toBe(expectedFrames);
});
