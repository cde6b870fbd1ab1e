import { getLoopAudioId, getLoopId } from '../../domain/loop';
import type { Loop, Project } from '../../domain/project';
import type { AudioCacheState, AudioStatus } from './audioCache';

/**
 * The part of `project` whose audio is loaded. While a new mix of a playing loop is computed, that
 * loop continues as it is in `playing`. When the mix is a stretch, so do the tempo and the other
 * loops, in order that all change at one frame.
 */
export function getPlayableProject(
  project: Project,
  playing: Project | null,
  statuses: AudioCacheState,
): Project {
  const getStatus = (loop: Loop): AudioStatus | undefined => statuses[getLoopAudioId(loop)];

  function getPlayingVersion(loop: Loop, trackIndex: number): Loop | null {
    const playingLoop = playing?.tracks[trackIndex].loop;
    return playingLoop && getLoopId(playingLoop) === getLoopId(loop) ? playingLoop : null;
  }

  const isStretchPending = project.tracks.some(({ loop }, trackIndex) => {
    const playingLoop =
      loop && getStatus(loop) === 'loading' && getPlayingVersion(loop, trackIndex);
    return playingLoop && playingLoop.bpm !== loop.bpm;
  });

  function getPlayableLoop(loop: Loop, trackIndex: number): Loop | null {
    const status = getStatus(loop);
    const readyLoop = status === 'ready' ? loop : null;
    const usesPlayingVersion = isStretchPending || status === 'loading';
    return (usesPlayingVersion ? getPlayingVersion(loop, trackIndex) : null) ?? readyLoop;
  }

  return {
    ...project,
    bpm: isStretchPending && playing ? playing.bpm : project.bpm,
    tracks: project.tracks.map((track, trackIndex) => ({
      ...track,
      loop: track.loop && getPlayableLoop(track.loop, trackIndex),
    })),
    sources: project.sources.filter(({ audioFile }) => statuses[audioFile.id] === 'ready'),
  };
}
