import { createContext, use } from 'react';

import type { Parameter } from './parameter';

export type ValueRequest = {
  label: string;
  value: number;
  parameter: Parameter;
  /** Receives the typed value, clamped and rounded to the parameter's step. */
  onSubmit: (value: number) => void;
};

/** What the controls need from the app. */
export type ControlHost = {
  requestValue: (request: ValueRequest) => void;
  showDisabledReason: (reason: string) => void;
  playHapticTick: () => void;
};

export const ControlHostContext = createContext<ControlHost | null>(null);

export function useControlHost(): ControlHost {
  const host = use(ControlHostContext);
  if (host === null) throw new Error('useControlHost requires a ControlHostContext provider');
  return host;
}
