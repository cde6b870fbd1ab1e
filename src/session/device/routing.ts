import type { AudioRoute, Command } from '../../../modules/audio-engine/src';
import type { DeviceSettings } from '../../domain/settings';
import type { SessionCore } from '../sessionCore';
import type { DeviceState, DeviceStore } from './deviceStore';
import { canFeedBack, getStoredRoundTripSeconds } from './routeRules';

function createRoutingCommands(state: DeviceState, settings: DeviceSettings): Command[] {
  const { route, isInputOpen, host } = state;
  const isComputerOutput = route?.outputKind === 'computer';
  // The input is closed during a restart, so monitoring stays off until the new route is known.
  const canMonitor = isInputOpen && route !== null && !canFeedBack(route);
  return [
    {
      type: 'setInput',
      channels: settings.inputChannels,
      isMonitoring: settings.monitoring && canMonitor,
      roundTripSeconds: getStoredRoundTripSeconds(settings, route),
    },
    { type: 'setOutput', isComputerOutput, isMuted: isComputerOutput && !settings.usbAudioOut },
    { type: 'setMidiClock', isEnabled: settings.midiClockOut && host.isConnected },
  ];
}

function mustStopMonitoring(route: AudioRoute, previousRoute: AudioRoute | null): boolean {
  const wasOnSpeaker = previousRoute === null || previousRoute.outputKind === 'speaker';
  return canFeedBack(route) || (route.outputKind === 'speaker' && !wasOnSpeaker);
}

/** Keeps the engine's input, output and MIDI clock in step with the hardware and the settings. */
export function syncRouting({ engine, settings }: SessionCore, store: DeviceStore): void {
  let sentJson = '';

  function sendRouting(): void {
    const commands = createRoutingCommands(store.getState(), settings.getState());
    const json = JSON.stringify(commands);
    if (json !== sentJson) engine.sendBatch(commands);
    sentJson = json;
  }

  function adaptSettings(route: AudioRoute, previousRoute: AudioRoute | null): void {
    const current = settings.getState();
    const inputDeviceName = route.inputKind === 'usb' ? route.inputName : null;
    const monitoring = current.monitoring && !mustStopMonitoring(route, previousRoute);
    if (inputDeviceName !== current.inputDeviceName || monitoring !== current.monitoring) {
      settings.setState({ inputDeviceName, monitoring });
    }
  }

  settings.subscribe(sendRouting);
  store.subscribe(({ route }, previous) => {
    if (route && route !== previous.route) adaptSettings(route, previous.route);
    sendRouting();
  });
}
