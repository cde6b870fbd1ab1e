import { useSelector } from '@xstate/react';
import { useStore } from 'zustand';

import { useProject, useSession } from '../react/hooks';

export function useIsPlaying(): boolean {
  return useSelector(useSession().transport.actor, (snapshot) => snapshot.matches('playing'));
}

/** The project's tempo, or the one that waits for the answer to the tempo prompt. */
export function useDisplayedBpm(): number {
  const pendingBpm = useStore(useSession().tempo, (state) => state.pendingBpm);
  const bpm = useProject((project) => project.bpm);
  return pendingBpm ?? bpm;
}
