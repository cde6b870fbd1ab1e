import { SnapshotIndex } from '../../../modules/audio-engine/src';
import { getLoadedByteCount } from '../../domain/audioFile';
import { formatByteCount } from '../../domain/formatting';
import { MAX_LOADED_AUDIO_BYTES } from '../../domain/limits';
import { getAvailableByteCount } from '../../domain/memory';
import type { LooperContext } from './looperContext';
import { TEMPO_CHANGING_MESSAGE } from './tempo';

export const MEMORY_FULL_MESSAGE = `This project is full (${formatByteCount(MAX_LOADED_AUDIO_BYTES)}). Clear a loop or erase a pad.`;

export function needsInput({ projectStore }: LooperContext): boolean {
  return projectStore.getProject().recordSource !== 'pads';
}

/** The memory that a stereo recording of this duration occupies. */
export function getTakeByteCount({ engine }: LooperContext, seconds: number): number {
  const sampleRate = engine.readSnapshot()[SnapshotIndex.sampleRate];
  return getLoadedByteCount({
    sampleRate,
    channelCount: 2,
    frameCount: Math.ceil(seconds * sampleRate),
  });
}

/** The remainder of the project's audio limit, after the take that is being recorded. */
export function getFreeTakeByteCount(context: LooperContext): number {
  const takeSeconds = context.engine.readSnapshot()[SnapshotIndex.takeSeconds];
  const availableByteCount = getAvailableByteCount(context.projectStore.getProject());
  return availableByteCount - getTakeByteCount(context, takeSeconds);
}

/** Whether a take that needs `byteCount` more memory may start now. Tells the player why not. */
export function checkTakeCanStart(context: LooperContext, byteCount: number): boolean {
  const { tempo, services } = context;
  if (tempo.isChanging()) {
    services.showToast(TEMPO_CHANGING_MESSAGE, 'notice');
    return false;
  }
  if (byteCount > 0 && byteCount > getFreeTakeByteCount(context)) {
    services.showToast(MEMORY_FULL_MESSAGE, 'error');
    return false;
  }
  return true;
}
