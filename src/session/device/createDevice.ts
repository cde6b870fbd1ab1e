import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AudioRoute } from '../../../modules/audio-engine/src';
import type { MicrophonePermission } from '../../services';
import type { SessionCore } from '../sessionCore';

export type DeviceState = {
  permission: MicrophonePermission;
  /** Null while the stream is stopped. */
  route: AudioRoute | null;
  /** The stream is running with its input open. */
  isInputOpen: boolean;
};

export type Device = StoreApi<DeviceState> & {
  /** Opens the stream, with its input if the microphone is already allowed. */
  startDevice(): Promise<void>;
  /** Requests permission if needed and opens the input. Resolves with whether it is open. */
  openInput(): Promise<boolean>;
  /** Like `openInput`, and shows the locked prompt when the microphone is denied. */
  requireInput(): Promise<boolean>;
};

export function createDevice({ services, prompts }: SessionCore): Device {
  const store = createStore<DeviceState>(() => ({
    permission: 'undetermined',
    route: null,
    isInputOpen: false,
  }));

  async function startStream(permission: MicrophonePermission): Promise<void> {
    const isInputOpen = permission === 'granted';
    const route = await services.engineBinding.startDevice(isInputOpen);
    store.setState({ permission, route, isInputOpen });
  }

  async function openInput(): Promise<boolean> {
    if (store.getState().isInputOpen) return true;
    const permission = await services.permissions.requestMicrophonePermission();
    if (permission === 'granted') await startStream(permission);
    else store.setState({ permission });
    return store.getState().isInputOpen;
  }

  return {
    ...store,
    openInput,
    startDevice: async () => startStream(await services.permissions.getMicrophonePermission()),
    async requireInput() {
      if (await openInput()) return true;
      const choice = await prompts.askChoice({
        title: 'The microphone is locked',
        message: 'Allow it in Settings to record.',
        choices: [{ label: 'OPEN SETTINGS', value: 'settings', isPrimary: true }],
      });
      if (choice) await services.permissions.openSettings();
      return false;
    },
  };
}
