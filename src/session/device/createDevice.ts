import type { DeviceEvent } from '../../../modules/audio-engine/src';
import type { SessionCore } from '../sessionCore';
import { createDeviceStore, type DeviceStore } from './deviceStore';
import { createHost } from './host';
import { createLatency, type Latency } from './latency';
import { subscribeToLifecycle } from './lifecycle';
import { createMicrophone, type Microphone } from './microphone';
import { showDeviceNotices } from './notices';
import { canFeedBack } from './routeRules';
import { syncRouting } from './routing';
import { createStream } from './stream';

export type Device = DeviceStore &
  Pick<Microphone, 'openInput' | 'requireInput'> &
  Latency & {
    /**
     * Opens the stream, with its input if the microphone is already allowed. A failure shows a
     * prompt and does not reject, so the app opens without sound.
     */
    startDevice(): Promise<void>;
    /**
     * Reopens a closed stream. The system does not always announce the end of an interruption, so
     * Play, the pads, LISTEN and PLAY LOOP call this.
     */
    resumeStream(): void;
    /** Monitoring turns on only once the input is open on a route that cannot feed back. */
    setMonitoring(isEnabled: boolean): Promise<void>;
  };

/** The audio hardware, the microphone permission and the connection to a computer. */
export function createDevice(core: SessionCore): Device {
  const { services, engine, engineSync, settings, closeSignal } = core;
  const store = createDeviceStore();
  const stream = createStream(core, store);
  const host = createHost(core, store);
  const microphone = createMicrophone(core, store, stream);

  function handleDeviceEvent(event: DeviceEvent): void {
    switch (event.type) {
      case 'routeInvalidated':
        return stream.handleRouteInvalidated();
      case 'interrupted':
        return stream.handleInterruption();
      case 'interruptionEnded':
        return void stream.updateStream();
      case 'hostChanged':
        return void host.connectHost();
      case 'systemCallFailed': {
        const error = new Error(`${event.call} failed with code ${event.code}`);
        return (event.subsystem === 'midi' ? host : stream).handleFailure(error);
      }
    }
  }

  function resumeStream(): void {
    if (store.getState().status !== 'running') void stream.updateStream();
  }

  syncRouting(core, store);
  showDeviceNotices(services, store);
  subscribeToLifecycle(core, store, stream, microphone);
  closeSignal.addEventListener(
    'abort',
    services.engineBinding.addDeviceListener(handleDeviceEvent),
  );
  engine.addListener('transportStarted', resumeStream);
  // A stream that stalled may have made the engine refuse edits.
  store.subscribe(({ status }, previous) => {
    if (status !== previous.status) engineSync.synchronizeEngine();
  });

  return {
    ...store,
    ...createLatency(core, store, microphone),
    openInput: microphone.openInput,
    requireInput: microphone.requireInput,
    resumeStream,
    async startDevice() {
      await Promise.all([microphone.refreshPermission(), host.connectHost()]);
      await stream.updateStream();
    },
    async setMonitoring(isEnabled) {
      if (!isEnabled) return settings.setState({ monitoring: false });
      if (!(await microphone.requireInput())) return;
      const { route } = store.getState();
      settings.setState({ monitoring: route !== null && !canFeedBack(route) });
    },
  };
}
