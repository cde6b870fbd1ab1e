import type { SessionCore } from '../sessionCore';
import type { DeviceStore } from './deviceStore';
import type { Microphone } from './microphone';
import type { Stream } from './stream';

/** Lets the voices fade and a take's last input arrive before the stream closes. */
const BACKGROUND_STOP_DELAY_MS = 200;

/** Stops the stream when the background does not need or allow it, and restarts it on return. */
export function subscribeToLifecycle(
  { services, engine, closeSignal }: SessionCore,
  store: DeviceStore,
  stream: Stream,
  microphone: Microphone,
): void {
  const { lifecycle } = services;

  function updateStreamInBackground(): void {
    if (!store.getState().isForeground) void stream.updateStream();
  }

  async function enterBackground(): Promise<void> {
    // Android reports its permission dialog as the background.
    if (!lifecycle.supportsBackgroundAudio && microphone.isRequestingPermission()) return;
    store.setState({ isForeground: false });
    if (!lifecycle.supportsBackgroundAudio) engine.stop();
    await lifecycle.waitMs(BACKGROUND_STOP_DELAY_MS);
    updateStreamInBackground();
  }

  async function enterForeground(): Promise<void> {
    store.setState({ isForeground: true });
    await microphone.refreshPermission();
    await stream.updateStream();
  }

  const removeListener = lifecycle.addListener((isForeground) =>
    isForeground ? enterForeground() : enterBackground(),
  );
  closeSignal.addEventListener('abort', removeListener);
  engine.addListener('takeFinished', updateStreamInBackground);
  engine.addListener('takeCancelled', updateStreamInBackground);
}
