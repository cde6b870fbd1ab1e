import type { AudioRoute } from '../../../modules/audio-engine/src';
import type { DeviceSettings } from '../../domain/settings';

/** True when the phone's microphone picks up its own speaker. */
export function canFeedBack(route: AudioRoute): boolean {
  return route.inputKind === 'builtIn' && route.outputKind === 'speaker';
}

/** Identifies everything on which the round trip depends. */
export function getRouteKey(route: AudioRoute): string {
  const { inputKind, inputName, outputKind, outputName, sampleRate } = route;
  return `${inputKind}:${inputName}|${outputKind}:${outputName}|${sampleRate}`;
}

/** The measured or manual round trip of `route`; null when the reported one applies. */
export function getStoredRoundTripSeconds(
  settings: DeviceSettings,
  route: AudioRoute | null,
): number | null {
  return (route && settings.roundTripSecondsByRoute[getRouteKey(route)]) ?? null;
}
