import { getLoadedByteCount } from './audioFile';
import { MAX_LOADED_AUDIO_BYTES } from './limits';
import { getLoopChannelCount } from './loop';
import type { Loop, Project } from './project';

/** A loop is in memory as one mix, as long as its stretched take and as wide as its widest layer. */
export function getLoadedLoopByteCount(loop: Loop): number {
  const [{ audioFile, bpm }] = loop.layers;
  return getLoadedByteCount({
    ...audioFile,
    channelCount: getLoopChannelCount(loop),
    frameCount: Math.round((audioFile.frameCount * bpm) / loop.bpm),
  });
}

export function getLoadedProjectByteCount({ tracks, sources }: Project): number {
  const byteCounts = [
    ...tracks.map(({ loop }) => (loop ? getLoadedLoopByteCount(loop) : 0)),
    ...sources.map(({ audioFile }) => getLoadedByteCount(audioFile)),
  ];
  return byteCounts.reduce((sum, byteCount) => sum + byteCount);
}

/** How much more audio the project may load. */
export function getAvailableByteCount(project: Project): number {
  return Math.max(0, MAX_LOADED_AUDIO_BYTES - getLoadedProjectByteCount(project));
}
