import { createStore, type StoreApi } from 'zustand/vanilla';

import { SnapshotIndex, type AudioEngine } from '../../../modules/audio-engine/src';
import type { AudioRequest } from './audioRequests';

export type AudioStatus = 'loading' | 'ready' | 'failed';

/** Audio that was not requested has no entry. */
export type AudioCacheState = Readonly<Record<string, AudioStatus | undefined>>;

export type AudioCache = StoreApi<AudioCacheState> & {
  /** Starts the load unless it has started before. Never rejects; a failure sets the status. */
  requestAudio(request: AudioRequest, onProgress?: (progress: number) => void): Promise<void>;
  /**
   * Records audio that the engine loaded by itself: a take, an overdub's mix or an import. Does
   * nothing when the engine has left `sampleRate` since, which unloads all audio.
   */
  markLoaded(audioId: string, sampleRate: number): void;
  /** Cancels or unloads all audio whose ID is not in `audioIds`. */
  retainOnly(audioIds: ReadonlySet<string>): void;
};

type Load = { controller: AbortController; completion: Promise<void> };

/** Tracks which audio the engine has in memory. */
export function createAudioCache(
  engine: AudioEngine,
  logError: (error: unknown) => void,
): AudioCache {
  const store = createStore<AudioCacheState>(() => ({}));
  const loads = new Map<string, Load>();

  function startLoad(request: AudioRequest, onProgress?: (progress: number) => void): Load {
    const controller = new AbortController();
    const { signal } = controller;
    const completion = request.load(engine, { signal, onProgress }).then(
      () => {
        if (!signal.aborted) store.setState({ [request.audioId]: 'ready' });
        // The job finished before its cancellation arrived.
        else if (!store.getState()[request.audioId])
          engine.unloadAudio({ audioId: request.audioId });
      },
      (error: unknown) => {
        if (signal.aborted) return;
        logError(error);
        store.setState({ [request.audioId]: 'failed' });
      },
    );
    return { controller, completion };
  }

  return {
    ...store,
    async requestAudio(request, onProgress) {
      if (!store.getState()[request.audioId]) {
        loads.set(request.audioId, startLoad(request, onProgress));
        store.setState({ [request.audioId]: 'loading' });
      }
      await loads.get(request.audioId)?.completion;
    },
    markLoaded(audioId, sampleRate) {
      if (sampleRate !== engine.readSnapshot()[SnapshotIndex.sampleRate]) return;
      store.setState({ [audioId]: 'ready' });
    },
    retainOnly(audioIds) {
      const entries = Object.entries(store.getState());
      const unusedIds = entries.map(([id]) => id).filter((id) => !audioIds.has(id));
      if (unusedIds.length === 0) return;
      for (const audioId of unusedIds) {
        loads.get(audioId)?.controller.abort();
        loads.delete(audioId);
        engine.unloadAudio({ audioId });
      }
      store.setState(Object.fromEntries(entries.filter(([id]) => audioIds.has(id))), true);
    },
  };
}
