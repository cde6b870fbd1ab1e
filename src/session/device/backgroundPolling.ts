import type { SessionCore } from '../sessionCore';
import type { Takes } from '../takes/createTakes';
import type { Device } from './createDevice';

const POLL_INTERVAL_MS = 250;

/**
 * Display frames, which normally poll the engine, pause in the background. This polls instead, and
 * only until no take or job is pending.
 */
export function pollInBackground(core: SessionCore, device: Device, takes: Takes): void {
  const { services, engine, closeSignal } = core;
  let isPolling = false;

  function isPollingNeeded(): boolean {
    if (closeSignal.aborted || device.getState().isForeground) return false;
    return takes.hasActiveTake() || engine.hasPendingJobs();
  }

  async function pollUntilIdle(): Promise<void> {
    isPolling = true;
    try {
      do {
        engine.pollEvents();
        // The check follows the wait, by which time these events have started their own jobs.
        await services.lifecycle.waitMs(POLL_INTERVAL_MS);
      } while (isPollingNeeded());
    } finally {
      isPolling = false;
    }
  }

  // Any change counts: a restart at another sample rate makes the app load its audio again.
  device.subscribe(({ isForeground }) => {
    if (isForeground || isPolling || closeSignal.aborted) return;
    pollUntilIdle().catch(services.logError);
  });
}
