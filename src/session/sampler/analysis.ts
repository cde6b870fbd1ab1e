import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasErrorCode, type Onset } from '../../../modules/audio-engine/src';
import { getDurationSeconds } from '../../domain/audioFile';
import type { SampleSource } from '../../domain/project';
import type { SessionCore } from '../sessionCore';

/** Enough for the unzoomed display, and for the thumbnail of a short slice of a long source. */
const OVERVIEW_PEAK_COUNT = 2048;

export type SourceAnalysis = { peaks?: readonly number[]; onsets?: readonly Onset[] };

/** By source ID. A result is absent until its job has finished. */
export type Analysis = StoreApi<Readonly<Record<string, SourceAnalysis | undefined>>>;

/** Analyzes each loaded source once: its peaks at once, its onsets when auto chop needs them. */
export function createAnalysis(core: SessionCore): Analysis {
  const { engine, projectStore, audioCache, services } = core;
  const store: Analysis = createStore(() => ({}));
  const startedJobsBySourceId = new Map<string, Set<keyof SourceAnalysis>>();

  function runJobOnce(
    { id }: SampleSource,
    name: keyof SourceAnalysis,
    runJob: () => Promise<SourceAnalysis>,
  ): void {
    const startedJobs = startedJobsBySourceId.get(id) ?? new Set();
    if (startedJobs.has(name)) return;
    startedJobsBySourceId.set(id, startedJobs.add(name));
    runJob().then(
      (result) => {
        if (!startedJobsBySourceId.has(id)) return;
        store.setState((state) => ({ [id]: { ...state[id], ...result } }));
      },
      (error: unknown) => {
        startedJobs.delete(name);
        // An undo may unload the audio before its job starts.
        if (!hasErrorCode(error, 'audioNotLoaded')) services.logError(error);
      },
    );
  }

  function analyzeSource(source: SampleSource): void {
    const audioId = source.audioFile.id;
    if (audioCache.getState()[audioId] !== 'ready') return;
    runJobOnce(source, 'peaks', () =>
      engine.getPeaks({
        audioId,
        startSeconds: 0,
        endSeconds: getDurationSeconds(source.audioFile),
        peakCount: OVERVIEW_PEAK_COUNT,
      }),
    );
    if (source.chopMode === 'auto')
      runJobOnce(source, 'onsets', () => engine.detectOnsets({ audioId }));
  }

  function updateAnalyses(): void {
    const { sources } = projectStore.getProject();
    for (const id of startedJobsBySourceId.keys()) {
      if (sources.some((source) => source.id === id)) continue;
      startedJobsBySourceId.delete(id);
      store.setState(({ [id]: _removed, ...remaining }) => remaining, true);
    }
    sources.forEach(analyzeSource);
  }

  projectStore.subscribe(({ project }, previous) => {
    if (project.sources !== previous.project.sources) updateAnalyses();
  });
  audioCache.subscribe(updateAnalyses);
  return store;
}
