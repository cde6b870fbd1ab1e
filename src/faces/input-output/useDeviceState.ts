import { useStore } from 'zustand';

import type { DeviceSettings } from '../../domain/settings';
import type { DeviceState } from '../../session/device/deviceStore';
import { useIsTakeActive, useSession } from '../../session/react/hooks';

export function useDeviceState<Value>(select: (state: DeviceState) => Value): Value {
  return useStore(useSession().device, select);
}

export function useSetting<Value>(select: (settings: DeviceSettings) => Value): Value {
  return useStore(useSession().settings, select);
}

/** The `disabledReason` of a control that would damage a running take. */
export function useTakeLockReason(): string | null {
  return useIsTakeActive() ? 'Finish the recording first' : null;
}
