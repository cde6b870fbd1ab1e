import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AudioRoute, HostStatus } from '../../../modules/audio-engine/src';
import type { MicrophonePermission } from '../../services';

/** `stopped` covers launch, a restart and the idle background. */
export type StreamStatus = 'stopped' | 'running' | 'interrupted' | 'failed';

export type DeviceState = {
  permission: MicrophonePermission;
  status: StreamStatus;
  /** The route on which the stream last ran; null until it has run. */
  route: AudioRoute | null;
  /** The stream is running with its input open. */
  isInputOpen: boolean;
  host: HostStatus;
  isMeasuring: boolean;
  isForeground: boolean;
};

export type DeviceStore = StoreApi<DeviceState>;

export function createDeviceStore(): DeviceStore {
  return createStore<DeviceState>(() => ({
    permission: 'undetermined',
    status: 'stopped',
    route: null,
    isInputOpen: false,
    host: { isConnected: false, supportsAudio: true },
    isMeasuring: false,
    isForeground: true,
  }));
}
