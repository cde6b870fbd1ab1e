import { updateAt } from './arrays';
import type { AudioFile } from './audioFile';
import {
  convertSecondsToTicks,
  convertTicksToSeconds,
  getBarStartTick,
  getMeter,
  TICKS_PER_QUARTER,
} from './musicalTime';
import type { Loop, LoopTrack, Project } from './project';
import type { FinishedLoopTake, FinishedOverdub } from './take';

/** A loop that starts this little before a barline, as after a fine trim, belongs to the next bar. */
const PICKUP_TOLERANCE_TICKS = TICKS_PER_QUARTER / 32;
/** Fewer than a double holds, so that relabeling both tempos by one factor keeps the audio ID. */
const STRETCH_RATIO_DIGITS = 9;

type RecordedLoop = Pick<Loop, 'layers' | 'bpm' | 'startTick' | 'lengthTicks'>;

export function getLoopId(loop: Loop): string {
  return loop.layers[0].audioFile.id;
}

/** Identifies the mix of a loop's layers at its tempo. An unstretched take is its own mix. */
export function getLoopAudioId(loop: Pick<Loop, 'layers' | 'bpm'>): string {
  return loop.layers
    .map(({ audioFile, bpm }) =>
      bpm === loop.bpm
        ? audioFile.id
        : `${audioFile.id}*${Number((bpm / loop.bpm).toPrecision(STRETCH_RATIO_DIGITS))}`,
    )
    .join('+');
}

/** The audio ID that `loop` has once the overdub `takeId` is added to it. */
export function getOverdubAudioId(loop: Loop, takeId: string): string {
  return `${getLoopAudioId(loop)}+${takeId}`;
}

/** Converts a frame of the take's own file to its time in the mix that plays. */
export function convertTakeSampleToSeconds(loop: Loop, sample: number): number {
  const [take] = loop.layers;
  return (sample / take.audioFile.sampleRate) * (take.bpm / loop.bpm);
}

export function convertSecondsToTakeSample(loop: Loop, seconds: number): number {
  return seconds / convertTakeSampleToSeconds(loop, 1);
}

export function convertTakeSampleToTicks({ layers: [take] }: RecordedLoop, sample: number): number {
  return convertSecondsToTicks(sample / take.audioFile.sampleRate, take.bpm);
}

export function convertTicksToTakeSample({ layers: [take] }: RecordedLoop, ticks: number): number {
  return convertTicksToSeconds(ticks * take.audioFile.sampleRate, take.bpm);
}

export function getLoopChannelCount(loop: Loop): number {
  return Math.max(...loop.layers.map(({ audioFile }) => audioFile.channelCount));
}

export function hasLoops(project: Project): boolean {
  return project.tracks.some((track) => track.loop !== null);
}

function getBaseLoop(project: Project): Loop | null {
  return project.baseTrackIndex === null ? null : project.tracks[project.baseTrackIndex].loop;
}

/** The period of the first loop. Null without loops, or when it is trimmed to less than a beat. */
export function getBaseCycleTicks(project: Project): number | null {
  const loop = getBaseLoop(project);
  const isUsable = loop && loop.periodTicks >= getMeter(project.timeSignature).ticksPerBeat;
  return isUsable ? loop.periodTicks : null;
}

/** The length of a captured loop or a pad pattern: LENGTH, the base cycle or `defaultBarCount`. */
export function getCycleTicks(project: Project, defaultBarCount: number): number {
  const { ticksPerBar } = getMeter(project.timeSignature);
  if (project.recordLengthBars !== null) return project.recordLengthBars * ticksPerBar;
  return getBaseCycleTicks(project) ?? defaultBarCount * ticksPerBar;
}

export function updateTrack(
  project: Project,
  trackIndex: number,
  changes: Partial<LoopTrack>,
): Project {
  const tracks = updateAt(project.tracks, trackIndex, (track) => ({ ...track, ...changes }));
  return { ...project, tracks };
}

/** Makes the bar in which the first loop starts, or else the pattern, 1:1. No barline moves. */
export function moveOriginToFirstPhrase(project: Project): Project {
  const startTick = getBaseLoop(project)?.anchorTick ?? project.pattern?.startTick;
  if (startTick === undefined) return project;
  const { ticksPerBar } = getMeter(project.timeSignature);
  const tick = startTick + PICKUP_TOLERANCE_TICKS;
  return { ...project, originTick: getBarStartTick(tick, project.originTick, ticksPerBar) };
}

export function createUntrimmedLoop(loop: RecordedLoop): Loop {
  const lengthSamples = Math.round(convertTicksToTakeSample(loop, loop.lengthTicks));
  return {
    ...loop,
    trimStartSample: 0,
    trimEndSample: Math.min(lengthSamples, loop.layers[0].audioFile.frameCount),
    anchorTick: loop.startTick,
    periodTicks: loop.lengthTicks,
  };
}

/** The first loop also sets the base cycle and makes the bar in which it began 1:1. */
export function addLoopTake(
  project: Project,
  take: FinishedLoopTake,
  audioFile: AudioFile,
): Project {
  const { bpm, startTick, lengthTicks, trackIndex } = take;
  const loop = createUntrimmedLoop({ layers: [{ audioFile, bpm }], bpm, startTick, lengthTicks });
  const nextProject = updateTrack(project, trackIndex, { loop, isMuted: false });
  if (project.baseTrackIndex !== null) return nextProject;
  return moveOriginToFirstPhrase({ ...nextProject, baseTrackIndex: trackIndex });
}

/** Returns `project` unchanged when the track no longer holds the overdubbed loop. */
export function addOverdub(project: Project, take: FinishedOverdub, audioFile: AudioFile): Project {
  const { loop } = project.tracks[take.trackIndex];
  if (!loop || getLoopId(loop) !== take.loopId) return project;

  const layers = [...loop.layers, { audioFile, bpm: take.bpm }];
  return updateTrack(project, take.trackIndex, { loop: { ...loop, layers } });
}

/** When the first loop is cleared, the remaining loop on the lowest track becomes the first. */
export function clearLoop(project: Project, trackIndex: number): Project {
  if (!project.tracks[trackIndex].loop) return project;
  const nextProject = updateTrack(project, trackIndex, { loop: null, isMuted: false });
  if (trackIndex !== project.baseTrackIndex) return nextProject;

  const index = nextProject.tracks.findIndex((track) => track.loop !== null);
  return moveOriginToFirstPhrase({ ...nextProject, baseTrackIndex: index === -1 ? null : index });
}
