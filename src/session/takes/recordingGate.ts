import type { Device } from '../device/createDevice';
import type { SessionCore } from '../sessionCore';
import type { Autosave } from '../library/autosave';
import { describeError } from '../library/describeError';
import { createStorageWarning } from './storageWarning';

/** The checks that precede a take of any kind. */
export type RecordingGate = {
  /**
   * Calls `startRecording` once the input (if needed) and the storage allow a take, and not at all
   * if the player declines. The call is synchronous when no prompt is needed.
   */
  runWhenReadyToRecord(needsInput: boolean, startRecording: () => void): void;
  /** Measures the free storage on which the warning before a take is based. */
  refreshFreeStorage(): Promise<void>;
};

export function createRecordingGate(
  core: SessionCore,
  device: Device,
  autosave: Autosave,
): RecordingGate {
  const storageWarning = createStorageWarning(core);

  /** A take is recoverable only in a project that the database knows. */
  async function ensureStored(): Promise<boolean> {
    try {
      if (!autosave.isStored()) await autosave.saveNow();
      return true;
    } catch (error) {
      const title = 'Recording needs a saved project';
      void core.prompts.showMessage({ title, message: describeError(error) });
      return false;
    }
  }

  async function prepareToRecord(isInputReady: boolean): Promise<boolean> {
    if (!isInputReady && !(await device.requireInput())) return false;
    return (await ensureStored()) && storageWarning.confirmRecording();
  }

  return {
    refreshFreeStorage: storageWarning.refreshFreeStorage,
    runWhenReadyToRecord(needsInput, startRecording) {
      const isInputReady = !needsInput || device.getState().isInputOpen;
      if (isInputReady && autosave.isStored() && !storageWarning.isDue()) {
        startRecording();
        void storageWarning.checkAfterArming();
      } else {
        prepareToRecord(isInputReady)
          .then((isReady) => isReady && startRecording())
          .catch(core.services.logError);
      }
    },
  };
}
