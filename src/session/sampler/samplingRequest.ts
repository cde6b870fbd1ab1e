import type { ReactNode } from 'react';

import { SnapshotIndex } from '../../../modules/audio-engine/src';
import { getLoadedByteCount } from '../../domain/audioFile';
import { formatByteCount } from '../../domain/formatting';
import { MAX_LOADED_AUDIO_BYTES } from '../../domain/limits';
import { getAvailableByteCount } from '../../domain/memory';
import type { SessionCore } from '../sessionCore';
import type { ExcerptPicker } from './excerptPicker';

/** The parts of the sampling prompts that the face draws. */
export type SamplingViews = {
  captionColor: string;
  renderRecording(maxSeconds: number): ReactNode;
  renderExcerptPicker(picker: ExcerptPicker): ReactNode;
};

/** One attempt to put a sound on a pad. */
export type SamplingRequest = {
  padIndex: number;
  views: SamplingViews;
  /** Spread into each of its prompts. */
  heading: { caption: string; captionColor: string };
  /** Aborts when another project opens. */
  signal: AbortSignal;
};

export const PROJECT_FULL_TEXT = {
  title: 'This project is full',
  message: `A project holds up to ${formatByteCount(MAX_LOADED_AUDIO_BYTES)} of audio. Clear a loop or erase a pad to make room.`,
};

/** How much audio of `channelCount` channels still fits in the project at the session's rate. */
export function getAvailableSeconds(core: SessionCore, channelCount: number): number {
  const sampleRate = core.engine.readSnapshot()[SnapshotIndex.sampleRate];
  const bytesPerSecond = getLoadedByteCount({ sampleRate, channelCount, frameCount: sampleRate });
  return getAvailableByteCount(core.projectStore.getProject()) / bytesPerSecond;
}
