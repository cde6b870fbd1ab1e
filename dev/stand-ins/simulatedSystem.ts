import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Lifecycle, MicrophonePermission, Permissions } from '../../src/services';

export type SystemState = {
  permission: MicrophonePermission;
  /** What the user answers when an undetermined permission is requested. */
  permissionAnswer: MicrophonePermission;
  settingsOpenCount: number;
  isForeground: boolean;
  supportsBackgroundAudio: boolean;
  /** Replaces the disk's free space unless it is null. */
  freeByteCount: number | null;
};

/** The phone's permission and app lifecycle. `setState` changes them. */
export type SimulatedSystem = StoreApi<SystemState> & {
  permissions: Permissions;
  lifecycle: Lifecycle;
};

function waitForTimeout(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

export function createSimulatedSystem(
  initialState: Partial<SystemState>,
  waitMs: Lifecycle['waitMs'] = waitForTimeout,
): SimulatedSystem {
  const store = createStore<SystemState>(() => ({
    permission: 'undetermined',
    permissionAnswer: 'granted',
    settingsOpenCount: 0,
    isForeground: true,
    supportsBackgroundAudio: true,
    freeByteCount: null,
    ...initialState,
  }));

  return {
    ...store,
    permissions: {
      getMicrophonePermission: async () => store.getState().permission,
      async requestMicrophonePermission() {
        const { permission, permissionAnswer } = store.getState();
        if (permission === 'undetermined') store.setState({ permission: permissionAnswer });
        return store.getState().permission;
      },
      async openSettings() {
        store.setState((state) => ({ settingsOpenCount: state.settingsOpenCount + 1 }));
      },
    },
    lifecycle: {
      get supportsBackgroundAudio() {
        return store.getState().supportsBackgroundAudio;
      },
      addListener: (listener) =>
        store.subscribe((state, previous) => {
          if (state.isForeground !== previous.isForeground) listener(state.isForeground);
        }),
      waitMs,
    },
  };
}
