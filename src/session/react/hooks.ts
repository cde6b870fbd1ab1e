import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Project } from '../../domain/project';
import type { DeviceSettings } from '../../domain/settings';
import type { Session } from '../createSession';
import type { DeviceState } from '../device/deviceStore';
import type { AudioStatus } from '../engineSync/audioCache';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext provider');
  return session;
}

/** `select` must return the same reference for an unchanged project. */
export function useProject<Value>(select: (project: Project) => Value): Value {
  return useStore(useSession().projectStore, (state) => select(state.project));
}

export function useAudioStatus(audioId: string | null): AudioStatus | undefined {
  return useStore(useSession().audioCache, (state) => (audioId ? state[audioId] : undefined));
}

export function useIsTakeActive(): boolean {
  return useStore(useSession().takes, (state) => state.activeTakeIds.length > 0);
}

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
