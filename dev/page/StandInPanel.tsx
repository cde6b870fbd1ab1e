import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { AudioRoute } from '../../modules/audio-engine/src';
import { LOW_STORAGE_BYTES } from '../../src/domain/limits';
import { INPUT_SIGNALS, type InputSignal } from '../server/messages';
import {
  BLUETOOTH_ROUTE,
  COMPUTER_ROUTE,
  HEADPHONES_ROUTE,
  INTERFACE_ROUTE,
  SPEAKER_ROUTE,
} from '../stand-ins/simulatedDevice';
import type { PreviewHandles } from './startPage';

const ROUTES: Record<string, AudioRoute> = {
  Headphones: HEADPHONES_ROUTE,
  Speaker: SPEAKER_ROUTE,
  'USB interface': INTERFACE_ROUTE,
  'USB interface at 44.1 kHz': { ...INTERFACE_ROUTE, sampleRate: 44_100 },
  Bluetooth: BLUETOOTH_ROUTE,
  Computer: COMPUTER_ROUTE,
};

const SIGNAL_LABELS: Record<InputSignal, string> = {
  microphone: 'Microphone',
  demo: 'Demo player',
  loopback: 'Output looped back',
  silence: 'Silence',
};

type CheckboxProps = { label: string; isChecked: boolean; onChange(isChecked: boolean): void };

function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactNode {
  return (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={(event) => onChange(event.target.checked)}
      />{' '}
      {label}
    </label>
  );
}

/** Changes the simulated phone. */
export function StandInPanel({ device, system, soundCard }: PreviewHandles): ReactNode {
  const { host, isInterrupted } = useStore(device);
  const { permission, freeByteCount, isForeground } = useStore(system);
  const { signal } = useStore(soundCard.input);

  function connectRoute(route: AudioRoute): void {
    device.setState({ route, host: { ...host, isConnected: route === COMPUTER_ROUTE } });
  }

  /** A permission changes in the phone's settings, while the app is in the background. */
  function setMicrophoneDenied(isDenied: boolean): void {
    system.setState({ isForeground: false, permission: isDenied ? 'denied' : 'granted' });
    system.setState({ isForeground });
  }

  return (
    <form>
      <h2>SIMULATED PHONE</h2>
      <p>The app runs on the real audio engine. These stand in for the hardware.</p>
      <label>
        Input signal
        <select
          value={signal}
          onChange={(event) =>
            soundCard.input.setState({ signal: event.target.value as InputSignal })
          }
        >
          {INPUT_SIGNALS.map((value) => (
            <option key={value} value={value}>
              {SIGNAL_LABELS[value]}
            </option>
          ))}
        </select>
      </label>
      <label>
        Connected to
        <select onChange={(event) => connectRoute(ROUTES[event.target.value])}>
          {Object.keys(ROUTES).map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <Checkbox
        label="Deny the microphone"
        isChecked={permission === 'denied'}
        onChange={setMicrophoneDenied}
      />
      <Checkbox
        label="Fill the storage"
        isChecked={freeByteCount !== null}
        onChange={(isFull) =>
          system.setState({ freeByteCount: isFull ? LOW_STORAGE_BYTES / 5 : null })
        }
      />
      <Checkbox
        label="Interrupt with a call"
        isChecked={isInterrupted}
        onChange={(isChecked) => device.setState({ isInterrupted: isChecked })}
      />
    </form>
  );
}
