import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  AudioEngineBinding,
  AudioRoute,
  DeviceEvent,
  HostStatus,
} from '../../modules/audio-engine/src';

export type StreamConfig = {
  sampleRate: number;
  inputChannelCount: number;
  roundTripFrames: number;
  outputLatencyFrames: number;
};

export type StreamControl = { startStream(config: StreamConfig): void; stopStream(): void };

export type DeviceState = {
  route: AudioRoute;
  host: HostStatus;
  isInterrupted: boolean;
  /** While it is set, opening that part of the hardware fails. */
  failingPart: 'output' | 'input' | 'midi' | null;
  reportedRoundTripFrames: number;
  outputLatencyFrames: number;
};

export type DeviceBinding = Omit<AudioEngineBinding, 'sendCommand' | 'pollEvents' | 'readSnapshot'>;

/** The phone's audio hardware. `setState` changes it and sends the events that a phone would. */
export type SimulatedDevice = StoreApi<DeviceState> & {
  binding: DeviceBinding;
  emitEvent(event: DeviceEvent): void;
};

export const SPEAKER_ROUTE: AudioRoute = {
  inputKind: 'builtIn',
  inputName: 'Built-in microphone',
  inputChannelCount: 1,
  outputKind: 'speaker',
  outputName: 'Speaker',
  sampleRate: 48_000,
};

export const HEADPHONES_ROUTE: AudioRoute = {
  ...SPEAKER_ROUTE,
  outputKind: 'headphones',
  outputName: 'Headphones',
};

export const BLUETOOTH_ROUTE: AudioRoute = {
  ...SPEAKER_ROUTE,
  outputKind: 'bluetooth',
  outputName: 'Wireless earbuds',
};

export const COMPUTER_ROUTE: AudioRoute = {
  ...SPEAKER_ROUTE,
  outputKind: 'computer',
  outputName: 'Computer',
};

export const INTERFACE_ROUTE: AudioRoute = {
  inputKind: 'usb',
  inputName: 'Studio 2×2',
  inputChannelCount: 2,
  outputKind: 'usb',
  outputName: 'Studio 2×2',
  sampleRate: 48_000,
};

export function createSimulatedDevice(
  stream: StreamControl,
  initialState: Partial<DeviceState>,
): SimulatedDevice {
  const store = createStore<DeviceState>(() => ({
    route: HEADPHONES_ROUTE,
    host: { isConnected: false, supportsAudio: true },
    isInterrupted: false,
    failingPart: null,
    reportedRoundTripFrames: 0,
    outputLatencyFrames: 0,
    ...initialState,
  }));
  const listeners = new Set<(event: DeviceEvent) => void>();
  const emitEvent = (event: DeviceEvent): void => listeners.forEach((listener) => listener(event));

  store.subscribe((state, previous) => {
    if (state.isInterrupted !== previous.isInterrupted) {
      if (state.isInterrupted) stream.stopStream();
      emitEvent({ type: state.isInterrupted ? 'interrupted' : 'interruptionEnded' });
    }
    if (state.route !== previous.route) {
      stream.stopStream();
      emitEvent({ type: 'routeInvalidated' });
    }
    if (state.host !== previous.host) emitEvent({ type: 'hostChanged' });
  });

  function throwIfFailing(part: DeviceState['failingPart']): void {
    if (store.getState().failingPart === part) throw new Error(`open(${part}) failed with code -1`);
  }

  const binding: DeviceBinding = {
    async startDevice(isInputEnabled) {
      const { route, isInterrupted, reportedRoundTripFrames, outputLatencyFrames } =
        store.getState();
      stream.stopStream();
      if (isInterrupted) throw new Error('activateSession failed with code -1');
      throwIfFailing('output');
      if (isInputEnabled) throwIfFailing('input');
      stream.startStream({
        sampleRate: route.sampleRate,
        inputChannelCount: isInputEnabled ? route.inputChannelCount : 0,
        roundTripFrames: reportedRoundTripFrames,
        outputLatencyFrames,
      });
      return route;
    },
    stopDevice: async () => stream.stopStream(),
    async connectHost() {
      throwIfFailing('midi');
      return store.getState().host;
    },
    addDeviceListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return { ...store, binding, emitEvent };
}
