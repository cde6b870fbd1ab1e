import type { SessionCore } from '../sessionCore';
import type { DeviceStore } from './deviceStore';
import type { Stream } from './stream';

export type Microphone = {
  /** Requests permission if needed and opens the input. Resolves with whether it is open. */
  openInput(): Promise<boolean>;
  /** Like `openInput`, and shows the locked prompt when the microphone is denied. */
  requireInput(): Promise<boolean>;
  /** Reads the permission without asking for it. Never rejects. */
  refreshPermission(): Promise<void>;
  isRequestingPermission(): boolean;
};

export function createMicrophone(
  { services, prompts }: SessionCore,
  store: DeviceStore,
  stream: Stream,
): Microphone {
  const { permissions, logError } = services;
  let pendingRequest: Promise<void> | null = null;
  let isLockedPromptOpen = false;

  async function requestPermission(): Promise<void> {
    store.setState({ permission: await permissions.requestMicrophonePermission() });
  }

  async function openInput(): Promise<boolean> {
    if (store.getState().isInputOpen) return true;
    if (store.getState().permission !== 'granted') {
      pendingRequest ??= requestPermission()
        .catch(logError)
        .finally(() => (pendingRequest = null));
      await pendingRequest;
    }
    if (store.getState().permission === 'granted') await stream.updateStream();
    return store.getState().isInputOpen;
  }

  async function showLockedPrompt(): Promise<void> {
    if (isLockedPromptOpen) return;
    isLockedPromptOpen = true;
    const choice = await prompts.requestChoice({
      title: 'The microphone is locked',
      message: 'Allow it in Settings to record. You can still play, import and export.',
      choices: [{ label: 'OPEN SETTINGS', icon: 'lock', value: 'settings', isPrimary: true }],
    });
    isLockedPromptOpen = false;
    if (choice) await permissions.openSettings().catch(logError);
  }

  return {
    openInput,
    async requireInput() {
      if (await openInput()) return true;
      if (store.getState().permission === 'denied') await showLockedPrompt();
      return false;
    },
    refreshPermission: () =>
      permissions
        .getMicrophonePermission()
        .then((permission) => store.setState({ permission }), logError),
    isRequestingPermission: () => pendingRequest !== null,
  };
}
