import type { AudioRoute } from '../../../modules/audio-engine/src';
import { formatSampleRate } from '../../domain/formatting';
import type { Services } from '../../services';
import type { DeviceStore } from './deviceStore';

const PREFERRED_SAMPLE_RATE = 48_000;

function getInterfaceName(route: AudioRoute): string | null {
  return route.inputKind === 'usb' ? route.inputName : null;
}

/** The highest-priority notice for a new route. */
function getRouteNotice(route: AudioRoute, previous: AudioRoute | null): string | null {
  if (route.outputKind === 'bluetooth' && previous?.outputKind !== 'bluetooth') {
    return 'Bluetooth delays the sound. Use a cable to play live.';
  }
  if (previous === null) return null;

  const rate = formatSampleRate(route.sampleRate);
  const name = getInterfaceName(route);
  const previousName = getInterfaceName(previous);
  if (name !== null && name !== previousName) {
    const rateSuffix = route.sampleRate === PREFERRED_SAMPLE_RATE ? '' : ` at ${rate}`;
    return `${name} connected${rateSuffix}`;
  }
  if (name === null && previousName !== null) return `${previousName} disconnected`;
  return route.sampleRate === previous.sampleRate ? null : `Now running at ${rate}`;
}

/** Shows a toast when the hardware changes. */
export function showDeviceNotices(services: Services, store: DeviceStore): void {
  store.subscribe(({ route, host }, previous) => {
    const routeNotice = route && route !== previous.route && getRouteNotice(route, previous.route);
    if (routeNotice) services.showToast(routeNotice, 'notice');
    if (host.isConnected !== previous.host.isConnected) {
      services.showToast(`Computer ${host.isConnected ? 'connected' : 'disconnected'}`, 'notice');
    }
  });
}
