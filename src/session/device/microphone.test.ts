import { startDeviceHarness } from '../../../test/support/deviceHarness';

const UNDETERMINED_PERMISSION = { permission: 'undetermined' };

test('does not request the microphone permission at launch', async () => {
  const harness = await startDeviceHarness({ system: UNDETERMINED_PERMISSION });

  expect(harness.system.getState().permission).toBe('undetermined');
  expect(harness.deviceCalls).toEqual(['startWithoutInput']);
});

test.each([
  ['arming a track', (harness) => harness.armTrack()],
  ['monitoring', ({ session }) => session.device.setMonitoring(true)],
  ['MEASURE', ({ session }) => void session.device.measureLatency()],
])('requests the microphone permission and opens the input on %s', async (_name, useInput) => {
  const harness = await startDeviceHarness({ system: UNDETERMINED_PERMISSION });

  await useInput(harness);
  await harness.waitUntilIdle();

  expect(harness.getDeviceState()).toMatchObject({ permission: 'granted', isInputOpen: true });
});

test('restarts the stream once for two simultaneous requests', async () => {
  const { session, deviceCalls } = await startDeviceHarness({ system: UNDETERMINED_PERMISSION });

  const results = await Promise.all([session.device.openInput(), session.device.openInput()]);

  expect(results).toEqual([true, true]);
  expect(deviceCalls).toEqual(['startWithoutInput', 'startWithInput']);
});

test('does not arm a track when the microphone is refused', async () => {
  const harness = await startDeviceHarness({
    system: { ...UNDETERMINED_PERMISSION, permissionAnswer: 'denied' },
  });

  await harness.armTrack();

  expect(harness.session.takes.getState().activeTakeIds).toEqual([]);
  expect(harness.getPrompt().title).toBe('The microphone is locked');
});

test('opens the system settings from the locked prompt', async () => {
  const harness = await startDeviceHarness({ system: { permission: 'denied' } });
  void harness.session.device.requireInput();

  await harness.answerPrompt('OPEN SETTINGS');

  expect(harness.system.getState().settingsOpenCount).toBe(1);
});

test('opens the input on return from the settings', async () => {
  const harness = await startDeviceHarness({ system: { permission: 'denied' } });
  await harness.setSystem({ isForeground: false, permission: 'granted' });

  await harness.setSystem({ isForeground: true });

  expect(harness.getDeviceState()).toMatchObject({ permission: 'granted', isInputOpen: true });
});

test('keeps playing under Android’s permission dialog', async () => {
  const harness = await startDeviceHarness({
    system: { ...UNDETERMINED_PERMISSION, supportsBackgroundAudio: false },
  });
  await harness.startPlayback();

  const opening = harness.session.device.openInput();
  harness.system.setState({ isForeground: false });
  await opening;
  await harness.setSystem({ isForeground: true });

  expect([harness.isPlaying(), harness.getDeviceState().isInputOpen]).toEqual([true, true]);
});
