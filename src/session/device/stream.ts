import { SnapshotIndex, type AudioRoute } from '../../../modules/audio-engine/src';
import type { SessionCore } from '../sessionCore';
import type { DeviceStore, StreamStatus } from './deviceStore';
import { createRetryPrompt } from './retryPrompt';

/** Plugging one device causes a burst of route events within this time. */
const RESTART_DEBOUNCE_MS = 150;

const PROBLEM_TEXTS = {
  interrupted: {
    title: 'The sound is paused',
    message: 'A call or another app is using the audio. Everything you recorded is kept.',
  },
  failed: {
    title: 'The sound isn’t working',
    message:
      'The phone could not run its audio. Close other audio apps or reconnect your interface. Your project is safe.',
  },
  inputFailed: {
    title: 'The input isn’t working',
    message: 'Another app may be using the microphone. You can still play, import and export.',
  },
};

export type Stream = {
  /**
   * Brings the stream into the state that the app needs now: running, with its input if that is
   * allowed, or stopped when idle in the background. Updates run one at a time and never reject.
   */
  updateStream(): Promise<void>;
  handleRouteInvalidated(): void;
  handleInterruption(): void;
  handleFailure(error: unknown): void;
};

/** The only caller of the binding's `startDevice` and `stopDevice`. */
export function createStream(core: SessionCore, store: DeviceStore): Stream {
  const { services, engine, prompts, closeSignal } = core;
  const { engineBinding, lifecycle, logError } = services;
  const retryPrompt = createRetryPrompt(prompts, updateStream);
  let lastUpdate = Promise.resolve();
  /** Increases whenever the system closes the stream, which makes older results stale. */
  let closeCount = 0;

  function markClosed(status: StreamStatus): void {
    store.setState({ status, isInputOpen: false });
  }

  function isStreamNeeded(): boolean {
    if (store.getState().isForeground) return true;
    const snapshot = engine.readSnapshot();
    const isBusy = snapshot[SnapshotIndex.isPlaying] > 0 || snapshot[SnapshotIndex.takeSeconds] > 0;
    return lifecycle.supportsBackgroundAudio && isBusy;
  }

  function reportProblem(status: 'interrupted' | 'failed'): void {
    closeCount++;
    markClosed(status);
    engine.stop();
    retryPrompt.show(PROBLEM_TEXTS[status]);
  }

  function handleFailure(error: unknown): void {
    logError(error);
    reportProblem(store.getState().status === 'interrupted' ? 'interrupted' : 'failed');
  }

  /** An input that fails to open must not take the playback with it. */
  async function openDevice(
    isInputAllowed: boolean,
  ): Promise<{ route: AudioRoute; isInputOpen: boolean }> {
    if (isInputAllowed) {
      try {
        return { route: await engineBinding.startDevice(true), isInputOpen: true };
      } catch (error) {
        logError(error);
      }
    }
    return { route: await engineBinding.startDevice(false), isInputOpen: false };
  }

  async function startStream(): Promise<void> {
    const { status, permission, isInputOpen } = store.getState();
    const isInputAllowed = permission === 'granted';
    if (status === 'running' && isInputOpen === isInputAllowed) return;

    const initialCloseCount = closeCount;
    if (status === 'running') markClosed('stopped');
    const result = await openDevice(isInputAllowed);
    if (closeCount !== initialCloseCount || closeSignal.aborted) return;

    store.setState({ status: 'running', ...result });
    if (result.isInputOpen === isInputAllowed) retryPrompt.close();
    else retryPrompt.show(PROBLEM_TEXTS.inputFailed);
  }

  async function stopStream(): Promise<void> {
    markClosed('stopped');
    engine.stop();
    await engineBinding.stopDevice();
  }

  function updateStream(): Promise<void> {
    lastUpdate = lastUpdate
      .then(() => {
        if (closeSignal.aborted) return;
        return isStreamNeeded() ? startStream() : stopStream();
      })
      .catch(handleFailure);
    return lastUpdate;
  }

  async function handleRouteInvalidated(): Promise<void> {
    // A call changes the route too; restarting then would take the audio from it.
    if (store.getState().status === 'interrupted') return;
    const expectedCloseCount = ++closeCount;
    markClosed('stopped');
    await lifecycle.waitMs(RESTART_DEBOUNCE_MS);
    if (closeCount === expectedCloseCount) await updateStream();
  }

  return {
    updateStream,
    handleRouteInvalidated,
    handleFailure,
    handleInterruption: () => reportProblem('interrupted'),
  };
}
