import { addLoopTake, addOverdub, getLoopId } from './loop';
import { assignSource, createSampleSource } from './pad';
import { getAudioFiles, type LoopTrack, type Project } from './project';
import type { FinishedTake } from './take';

/** Returns `project` unchanged when it already holds the take. */
export function addTake(project: Project, take: FinishedTake): Project {
  if (getAudioFiles(project).some((audioFile) => audioFile.id === take.takeId)) return project;

  const { takeId: id, sampleRate, channelCount, frameCount } = take;
  const audioFile = { id, sampleRate, channelCount, frameCount };
  switch (take.kind) {
    case 'loop':
      return addLoopTake(project, take, audioFile);
    case 'overdub':
      return addOverdub(project, take, audioFile);
    case 'sample': {
      const source = createSampleSource(audioFile, 'mic', null);
      return assignSource(project, take.padIndex, source, take.firstSoundFrame);
    }
  }
}

/** `index` if its item matches or none does; otherwise the index of the first match. */
function findPreferredIndex<Item>(
  items: readonly Item[],
  index: number,
  isMatch: (item: Item) => boolean,
): number {
  return isMatch(items[index]) || !items.some(isMatch) ? index : items.findIndex(isMatch);
}

/**
 * For a recovered take, whose track or pad may have been used since: moves it to an empty one if
 * there is any, and an overdub to wherever its loop is.
 */
export function relocateTake({ tracks, pads }: Project, take: FinishedTake): FinishedTake {
  if (take.kind === 'sample') {
    const padIndex = findPreferredIndex(pads, take.padIndex, (pad) => pad.sourceId === null);
    return { ...take, padIndex };
  }
  const isTarget = ({ loop }: LoopTrack): boolean =>
    take.kind === 'loop' ? loop === null : loop !== null && getLoopId(loop) === take.loopId;
  return { ...take, trackIndex: findPreferredIndex(tracks, take.trackIndex, isTarget) };
}
