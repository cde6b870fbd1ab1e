import { setImmediate as waitForNextTask } from 'node:timers/promises';

import { SPEAKER_ROUTE } from '../../../dev/stand-ins/simulatedDevice';
import { startDeviceHarness } from '../../../test/support/deviceHarness';

const ANDROID = { system: { supportsBackgroundAudio: false } };

/** Lets time pass without the harness's own polling, as when display frames are paused. */
async function runInBackground(harness) {
  for (let round = 0; round < 20; round++) {
    await waitForNextTask();
    harness.nativeEngine.waitUntilIdle();
  }
}

async function enterBackground(harness) {
  harness.system.setState({ isForeground: false });
  await runInBackground(harness);
}

test.each([
  ['iOS', {}],
  ['Android', ANDROID],
])(
  '%s closes an idle stream in the background and reopens it on return',
  async (_name, options) => {
    const harness = await startDeviceHarness(options);

    await enterBackground(harness);
    expect(harness.isStreamOpen()).toBe(false);

    await harness.setSystem({ isForeground: true });
    expect(harness.getDeviceState()).toMatchObject({ status: 'running', isInputOpen: true });
  },
);

test('iOS keeps playing in the background, without a restart', async () => {
  const harness = await startDeviceHarness();
  await harness.startPlayback();

  await enterBackground(harness);
  await harness.setSystem({ isForeground: true });

  expect(harness.isPlaying()).toBe(true);
  expect(harness.deviceCalls).toEqual(['startWithInput']);
});

test('iOS follows a route change while it plays in the background', async () => {
  const harness = await startDeviceHarness();
  await harness.startPlayback();
  await enterBackground(harness);

  harness.device.setState({ route: SPEAKER_ROUTE });
  await runInBackground(harness);

  expect(harness.getDeviceState()).toMatchObject({ status: 'running', route: SPEAKER_ROUTE });
});

test('iOS leaves the stream closed when a call ends in the background', async () => {
  const harness = await startDeviceHarness();
  await harness.startPlayback();
  await enterBackground(harness);

  harness.device.setState({ isInterrupted: true });
  harness.device.setState({ isInterrupted: false });
  await runInBackground(harness);

  expect(harness.isStreamOpen()).toBe(false);
});

test('iOS finishes a sample in the background and then closes the stream', async () => {
  const harness = await startDeviceHarness();
  const { engine, takes } = harness.session;
  engine.recordSample({ ...takes.beginTake(), padIndex: 0, maxSeconds: 1 });
  await harness.processFrames(800);
  await enterBackground(harness);

  harness.soundCard.processFrames(50_000);
  await runInBackground(harness);

  expect(harness.getProject().sources[0].audioFile.frameCount).toBe(48_000);
  expect(harness.isStreamOpen()).toBe(false);
});

test('Android adopts the take and stops in the background', async () => {
  const harness = await startDeviceHarness(ANDROID);
  await harness.armTrack();
  await harness.processFrames(24_000);

  await enterBackground(harness);

  expect(harness.getProject().tracks[0].loop).not.toBeNull();
  expect([harness.isPlaying(), harness.isStreamOpen()]).toEqual([false, false]);
});

test('a job that is pending in the background still completes', async () => {
  const harness = await startDeviceHarness(ANDROID);
  const onResult = jest.fn();
  void harness.session.engine.recoverTakes({ directory: 'documents/projects' }).then(onResult);

  await enterBackground(harness);

  expect(onResult).toHaveBeenCalledWith({ takes: [] });
});

test.each([
  ['idle', async () => {}],
  ['only playing', (harness) => harness.startPlayback()],
])('the engine is not polled in the background while %s', async (_name, prepare) => {
  const harness = await startDeviceHarness();
  await prepare(harness);
  await enterBackground(harness);
  harness.pollEvents.mockClear();

  await runInBackground(harness);

  expect(harness.pollEvents).not.toHaveBeenCalled();
});
