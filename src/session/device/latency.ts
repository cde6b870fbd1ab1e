import type { AudioRoute } from '../../../modules/audio-engine/src';
import { formatLatency } from '../../domain/formatting';
import { clampToRange } from '../../domain/limits';
import type { SessionCore } from '../sessionCore';
import type { DeviceStore } from './deviceStore';
import type { Microphone } from './microphone';
import { getRouteKey } from './routeRules';

export const ROUND_TRIP_RANGE_SECONDS = { min: 0, max: 1 };

export type Latency = {
  /** Stops the transport, plays the test signal and stores the round trip if it is detected. */
  measureLatency(): Promise<void>;
  /** Stores the round trip of the current route. Null returns to the reported latency. */
  setRoundTripSeconds(seconds: number | null): void;
};

function getMeasurementAdvice({ inputKind, outputKind }: AudioRoute): string {
  if (inputKind === 'usb') return 'Connect an output of the interface to its input with a cable.';
  if (outputKind === 'speaker') return 'Turn the volume up and move somewhere quiet.';
  if (outputKind === 'computer') return 'Hold the phone near the computer’s speakers.';
  return 'Turn the volume up and hold an earpiece or speaker against the microphone.';
}

export function createLatency(
  { services, engine, settings, prompts }: SessionCore,
  store: DeviceStore,
  microphone: Microphone,
): Latency {
  function setRoundTripSeconds(seconds: number | null): void {
    const { route } = store.getState();
    if (!route) return;
    const roundTripSecondsByRoute = { ...settings.getState().roundTripSecondsByRoute };
    const key = getRouteKey(route);
    if (seconds === null) delete roundTripSecondsByRoute[key];
    else roundTripSecondsByRoute[key] = clampToRange(seconds, ROUND_TRIP_RANGE_SECONDS);
    settings.setState({ roundTripSecondsByRoute });
  }

  async function runMeasurement(): Promise<number | null> {
    engine.stop();
    store.setState({ isMeasuring: true });
    try {
      return (await engine.measureLatency({})).roundTripSeconds;
    } catch (error) {
      services.logError(error);
      return null;
    } finally {
      store.setState({ isMeasuring: false });
    }
  }

  async function measureLatency(): Promise<void> {
    if (!(await microphone.requireInput())) return;
    const { route, isMeasuring } = store.getState();
    if (!route || isMeasuring) return;

    const seconds = await runMeasurement();
    if (!store.getState().isInputOpen || store.getState().route !== route) {
      return services.showToast('The measurement was interrupted', 'notice');
    }
    if (seconds !== null) {
      setRoundTripSeconds(seconds);
      return services.showToast(`Measured ${formatLatency(seconds)}`, 'done');
    }
    const choice = await prompts.requestChoice({
      caption: 'LATENCY',
      title: 'The test sound wasn’t heard',
      message: `${getMeasurementAdvice(route)} The latency is unchanged.`,
      choices: [{ label: 'MEASURE AGAIN', value: 'retry', isPrimary: true }],
    });
    if (choice) await measureLatency();
  }

  return { measureLatency, setRoundTripSeconds };
}
