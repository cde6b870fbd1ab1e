import { updateAt } from './arrays';
import type { AudioFile } from './audioFile';
import { convertTicksToSeconds, getBarStartTick, getMeter } from './musicalTime';
import type { Loop, LoopTrack, Project } from './project';
import type { FinishedLoopTake, FinishedOverdub } from './take';

export function getLoopId(loop: Loop): string {
  return loop.layers[0].audioFile.id;
}

/** Identifies the mix of a loop's layers at its tempo. An unstretched take is its own mix. */
export function getLoopAudioId(loop: Pick<Loop, 'layers' | 'bpm'>): string {
  return loop.layers
    .map(({ audioFile, bpm }) =>
      bpm === loop.bpm ? audioFile.id : `${audioFile.id}*${bpm / loop.bpm}`,
    )
    .join('+');
}

/** Converts a frame of the take's own file to its time in the mix that plays. */
export function convertTakeSampleToSeconds(loop: Loop, sample: number): number {
  const [take] = loop.layers;
  return (sample / take.audioFile.sampleRate) * (take.bpm / loop.bpm);
}

export function updateTrack(
  project: Project,
  trackIndex: number,
  changes: Partial<LoopTrack>,
): Project {
  const tracks = updateAt(project.tracks, trackIndex, (track) => ({ ...track, ...changes }));
  return { ...project, tracks };
}

/** The first loop also sets the base cycle and makes the bar in which it began 1:1. */
export function addLoopTake(
  project: Project,
  take: FinishedLoopTake,
  audioFile: AudioFile,
): Project {
  const periodFrames = convertTicksToSeconds(take.lengthTicks, take.bpm) * take.sampleRate;
  const loop: Loop = {
    layers: [{ audioFile, bpm: take.bpm }],
    bpm: take.bpm,
    startTick: take.startTick,
    lengthTicks: take.lengthTicks,
    trimStartSample: 0,
    trimEndSample: Math.min(Math.round(periodFrames), take.frameCount),
    anchorTick: take.startTick,
    periodTicks: take.lengthTicks,
  };
  const nextProject = updateTrack(project, take.trackIndex, { loop, isMuted: false });
  if (project.baseTrackIndex !== null) return nextProject;

  const { ticksPerBar } = getMeter(project.timeSignature);
  return {
    ...nextProject,
    baseTrackIndex: take.trackIndex,
    originTick: getBarStartTick(take.startTick, project.originTick, ticksPerBar),
  };
}

/** Returns `project` unchanged when the track no longer holds the overdubbed loop. */
export function addOverdub(project: Project, take: FinishedOverdub, audioFile: AudioFile): Project {
  const { loop } = project.tracks[take.trackIndex];
  if (!loop || getLoopId(loop) !== take.loopId) return project;

  const layers = [...loop.layers, { audioFile, bpm: take.bpm }];
  return updateTrack(project, take.trackIndex, { loop: { ...loop, layers } });
}

export function hasLoops(project: Project): boolean {
  return project.tracks.some((track) => track.loop !== null);
}

/** The period of the first loop. Null without loops, or when it is trimmed to less than a beat. */
export function getBaseCycleTicks(project: Project): number | null {
  const loop = project.baseTrackIndex === null ? null : project.tracks[project.baseTrackIndex].loop;
  const isUsable = loop && loop.periodTicks >= getMeter(project.timeSignature).ticksPerBeat;
  return isUsable ? loop.periodTicks : null;
}

/** The length of a captured loop or a pad pattern: LENGTH, the base cycle or `defaultBarCount`. */
export function getCycleTicks(project: Project, defaultBarCount: number): number {
  const { ticksPerBar } = getMeter(project.timeSignature);
  if (project.recordLengthBars !== null) return project.recordLengthBars * ticksPerBar;
  return getBaseCycleTicks(project) ?? defaultBarCount * ticksPerBar;
}
