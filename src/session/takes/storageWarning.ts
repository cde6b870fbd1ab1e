import { formatByteCount } from '../../domain/formatting';
import { LOW_STORAGE_BYTES } from '../../domain/limits';
import type { SessionCore } from '../sessionCore';

/** Warns before recording with little free storage, once until storage is sufficient again. */
export type StorageWarning = {
  refreshFreeStorage(): Promise<void>;
  /** By the last measurement, so that arming never waits for the file system. */
  isDue(): boolean;
  /** Measures again and prompts if storage is still low. Resolves with whether to record. */
  confirmRecording(): Promise<boolean>;
  /** For a take that has been armed already: a drop since the last measurement gives a toast. */
  checkAfterArming(): Promise<void>;
};

export function createStorageWarning(core: SessionCore): StorageWarning {
  const { services, prompts, closeSignal } = core;
  let freeByteCount = Infinity;
  let isAcknowledged = false;

  const isDue = (): boolean => freeByteCount < LOW_STORAGE_BYTES && !isAcknowledged;

  async function refreshFreeStorage(): Promise<void> {
    try {
      freeByteCount = await services.fileSystem.getFreeByteCount();
      if (freeByteCount >= LOW_STORAGE_BYTES) isAcknowledged = false;
    } catch (error) {
      services.logError(error);
    }
  }

  const removeLifecycleListener = services.lifecycle.addListener((isForeground) => {
    if (isForeground) void refreshFreeStorage();
  });
  closeSignal.addEventListener('abort', removeLifecycleListener);

  return {
    refreshFreeStorage,
    isDue,
    async confirmRecording() {
      await refreshFreeStorage();
      if (!isDue()) return true;
      const choice = await prompts.requestChoice({
        caption: `${formatByteCount(freeByteCount)} FREE`,
        title: 'Storage is almost full',
        message: 'If it runs out, the recording stops there and is kept.',
        choices: [{ label: 'RECORD ANYWAY', value: true, isPrimary: true }],
      });
      isAcknowledged = choice ?? false;
      return isAcknowledged;
    },
    async checkAfterArming() {
      await refreshFreeStorage();
      if (!isDue()) return;
      services.showToast(
        `Storage is almost full: ${formatByteCount(freeByteCount)} free`,
        'notice',
      );
    },
  };
}
