import { useSelector } from '@xstate/react';
import { useStore } from 'zustand';

import type { Loop } from '../../domain/project';
import { TEMPO_LOCKED_MESSAGE } from '../looper/tempo';
import { useDeviceState, useIsTakeActive, useProject, useSession } from './hooks';
import { getTrackState, type TrackState } from '../looper/trackMachine';

export function useIsPlaying(): boolean {
  return useSelector(useSession().transport.actor, (snapshot) => snapshot.matches('playing'));
}

/** The project's tempo, or the one that waits for the answer to the tempo prompt. */
export function useDisplayedBpm(): number {
  const pendingBpm = useStore(useSession().tempo, (state) => state.pendingBpm);
  const bpm = useProject((project) => project.bpm);
  return pendingBpm ?? bpm;
}

export function useTrackState(trackIndex: number): TrackState {
  return useSelector(useSession().looper.tracks[trackIndex], getTrackState);
}

export function useLoop(trackIndex: number): Loop | null {
  return useProject((project) => project.tracks[trackIndex].loop);
}

/** Whether a take needs the microphone and the player has denied it. */
export function useIsRecordingLocked(): boolean {
  const isDenied = useDeviceState((state) => state.permission === 'denied');
  return useProject((project) => project.recordSource !== 'pads') && isDenied;
}

export function useTempoLockReason(): string | null {
  return useIsTakeActive() ? TEMPO_LOCKED_MESSAGE : null;
}
