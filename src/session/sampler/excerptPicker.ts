import { createStore, type StoreApi } from 'zustand/vanilla';

import { clampToRange, MAX_SAMPLE_SECONDS } from '../../domain/limits';
import type { SessionCore } from '../sessionCore';
import type { SamplingRequest } from './samplingRequest';

/** A WAV or AIFF file. `peaks` cover its first `shownSeconds`. */
export type InspectedFile = {
  path: string;
  channelCount: number;
  durationSeconds: number;
  shownSeconds: number;
  peaks: readonly number[];
};

export type ExcerptState = { startSeconds: number; isListening: boolean };

/** Chooses which `MAX_SAMPLE_SECONDS` of a long file to import. */
export type ExcerptPicker = StoreApi<ExcerptState> & {
  file: InspectedFile;
  moveStart(offsetSeconds: number): void;
  /** Centers the excerpt on `seconds`, unless it already contains that position. */
  includePosition(seconds: number): void;
  /** If the excerpt is playing, plays it again from its new start. */
  endStartChange(): void;
  toggleListening(): void;
  close(): void;
};

function createExcerptPicker(core: SessionCore, file: InspectedFile): ExcerptPicker {
  const { engine, services } = core;
  const store = createStore<ExcerptState>(() => ({ startSeconds: 0, isListening: false }));
  const startRange = { min: 0, max: file.shownSeconds - MAX_SAMPLE_SECONDS };
  let audition: AbortController | null = null;

  function setStart(seconds: number): void {
    store.setState({ startSeconds: clampToRange(seconds, startRange) });
  }

  function stopListening(): void {
    audition?.abort();
    store.setState({ isListening: false });
  }

  async function playExcerpt(signal: AbortSignal): Promise<void> {
    const audioId = services.createUuid();
    const { startSeconds } = store.getState();
    const excerpt = { inputPath: file.path, startSeconds, maxSeconds: MAX_SAMPLE_SECONDS };
    const format = await engine.importAudio({ ...excerpt, audioId, outputPath: null }, { signal });
    if (signal.aborted) return engine.unloadAudio({ audioId });

    const endSeconds = format.frameCount / format.sampleRate;
    engine.startAudition({ audioId, startSeconds: 0, endSeconds });
    signal.addEventListener('abort', () => {
      engine.stopAudition();
      engine.unloadAudio({ audioId });
    });
  }

  function startListening(): void {
    audition?.abort();
    audition = new AbortController();
    const { signal } = audition;
    store.setState({ isListening: true });
    playExcerpt(signal).catch((error: unknown) => {
      if (signal.aborted) return;
      services.logError(error);
      services.showToast('This part of the file can’t be played', 'error');
      stopListening();
    });
  }

  const removeListener = engine.addListener('auditionEnded', stopListening);

  return {
    ...store,
    file,
    moveStart: (offsetSeconds) => setStart(store.getState().startSeconds + offsetSeconds),
    includePosition(seconds) {
      const offsetSeconds = seconds - store.getState().startSeconds;
      const isIncluded = offsetSeconds >= 0 && offsetSeconds <= MAX_SAMPLE_SECONDS;
      if (!isIncluded) setStart(seconds - MAX_SAMPLE_SECONDS / 2);
    },
    endStartChange() {
      if (store.getState().isListening) startListening();
    },
    toggleListening: () => (store.getState().isListening ? stopListening() : startListening()),
    close() {
      removeListener();
      stopListening();
    },
  };
}

/** Resolves with the start of the chosen excerpt in seconds, or with null when cancelled. */
export function promptForExcerpt(
  core: SessionCore,
  request: SamplingRequest,
  file: InspectedFile,
): Promise<number | null> {
  const picker = createExcerptPicker(core, file);
  const isCut = file.shownSeconds < file.durationSeconds;
  return new Promise((resolve) => {
    function resolveAndClose(startSeconds: number | null): void {
      picker.close();
      prompt.close();
      resolve(startSeconds);
    }
    const confirmExcerpt = (): void => resolveAndClose(picker.getState().startSeconds);
    const prompt = core.prompts.showPrompt({
      ...request.heading,
      title: `Choose ${MAX_SAMPLE_SECONDS} seconds`,
      message: isCut
        ? `Drag to the part you want in the first ${file.shownSeconds / 60} minutes.`
        : 'Drag to the part you want to keep.',
      content: request.views.renderExcerptPicker(picker),
      actions: [{ label: 'KEEP THIS PART', isPrimary: true, onPress: confirmExcerpt }],
      dismissAction: { label: 'CANCEL', onPress: () => resolveAndClose(null) },
    });
    request.signal.addEventListener('abort', () => resolveAndClose(null));
  });
}
