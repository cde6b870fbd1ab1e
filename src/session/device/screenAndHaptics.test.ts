import { startDeviceHarness } from '../../../test/support/deviceHarness';

test('the screen stays on exactly while the transport plays', async () => {
  const harness = await startDeviceHarness();

  await harness.startPlayback();
  harness.session.transport.togglePlayback();
  await harness.processFrames(800);

  expect(harness.keepAwakeValues).toEqual([true, false]);
});

test('haptics are silent during a take', async () => {
  const harness = await startDeviceHarness();
  harness.session.playHaptic();
  await harness.armTrack();

  harness.session.playHaptic();

  expect(harness.triggerHaptic).toHaveBeenCalledTimes(1);
});
