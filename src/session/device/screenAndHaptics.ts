import type { Services } from '../../services';
import type { SessionCore } from '../sessionCore';
import type { Takes } from '../takes/createTakes';

/** Returns a `triggerHaptic` that is silent during a take, which would record the vibration. */
export function createHapticPlayer(services: Services, takes: Takes): Services['triggerHaptic'] {
  return () => {
    if (!takes.hasActiveTake()) services.triggerHaptic();
  };
}

/** Keeps the screen on while the transport plays or a take is active. */
export function keepAwakeWhilePlaying({ services, engine }: SessionCore, takes: Takes): void {
  let isPlaying = false;
  let wasAwake = false;

  function updateKeepAwake(): void {
    const isAwake = isPlaying || takes.hasActiveTake();
    if (isAwake !== wasAwake) services.setKeepAwake(isAwake);
    wasAwake = isAwake;
  }

  function setPlaying(value: boolean): void {
    isPlaying = value;
    updateKeepAwake();
  }

  engine.addListener('transportStarted', () => setPlaying(true));
  engine.addListener('transportStopped', () => setPlaying(false));
  takes.subscribe(updateKeepAwake);
}
