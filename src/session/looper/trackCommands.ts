import {
  clearLoop,
  getLoopChannelCount,
  getLoopId,
  getOverdubAudioId,
  updateTrack,
} from '../../domain/loop';
import { getLoadedLoopByteCount } from '../../domain/memory';
import { convertTicksToSeconds, getMeter, getQuantizeTicks } from '../../domain/musicalTime';
import type { LoopTrack } from '../../domain/project';
import { getLoadedLoop, type LooperContext } from './looperContext';
import {
  checkTakeCanStart,
  getFreeTakeByteCount,
  getTakeByteCount,
  needsInput,
} from './recordingChecks';
import { showHeadphoneNoticeOnce } from './takeNotices';

/** The effects of one track's machine. */
export type TrackCommands = {
  getTrack(): LoopTrack;
  /** Calls `startRecording` once the microphone and the storage allow a take. */
  runWhenAllowed(startRecording: () => void): void;
  /** Returns the take's ID, or null after telling the player why the take is refused. */
  armTrack(): string | null;
  /** Returns the take's ID, or null after telling the player why the overdub is refused. */
  startOverdub(): string | null;
  endTake(takeId: string): void;
  toggleMute(): void;
  promptToClear(): void;
  openLoopAdjust(): void;
};

function setMuted({ projectStore }: LooperContext, trackIndex: number, isMuted: boolean): void {
  projectStore.applyUntrackedEdit((project) => {
    const track = project.tracks[trackIndex];
    const isChange = track.loop !== null && track.isMuted !== isMuted;
    return isChange ? updateTrack(project, trackIndex, { isMuted }) : project;
  });
}

function armTrack(context: LooperContext, trackIndex: number): string | null {
  const { timeSignature, quantize, recordLengthBars, bpm } = context.projectStore.getProject();
  const { ticksPerBar } = getMeter(timeSignature);
  const barByteCount = getTakeByteCount(context, convertTicksToSeconds(ticksPerBar, bpm));
  if (!checkTakeCanStart(context, barByteCount)) return null;

  const destination = context.takes.beginTake();
  context.engine.armTrack({
    ...destination,
    trackIndex,
    quantizeTicks: getQuantizeTicks(timeSignature, quantize),
    lengthTicks: recordLengthBars === null ? null : recordLengthBars * ticksPerBar,
    maxByteCount: getFreeTakeByteCount(context),
  });
  showHeadphoneNoticeOnce(context);
  return destination.takeId;
}

function startOverdub(context: LooperContext, trackIndex: number): string | null {
  const loop = getLoadedLoop(context, trackIndex);
  if (!loop) {
    context.services.showToast(`Loop ${trackIndex + 1} is not ready yet`, 'notice');
    return null;
  }
  // The new mix replaces the loop's audio, which grows only when a mono loop becomes stereo.
  const addedByteCount = getLoopChannelCount(loop) === 1 ? getLoadedLoopByteCount(loop) : 0;
  if (!checkTakeCanStart(context, addedByteCount)) return null;

  const destination = context.takes.beginTake();
  context.engine.startOverdub({
    ...destination,
    trackIndex,
    loopId: getLoopId(loop),
    mixAudioId: getOverdubAudioId(loop, destination.takeId),
  });
  setMuted(context, trackIndex, false);
  showHeadphoneNoticeOnce(context);
  return destination.takeId;
}

async function promptToClear(context: LooperContext, trackIndex: number): Promise<void> {
  const { projectStore, prompts } = context;
  const getCurrentLoopId = (): string | null => {
    const { loop } = projectStore.getProject().tracks[trackIndex];
    return loop && getLoopId(loop);
  };
  const loopId = getCurrentLoopId();
  const isConfirmed = await prompts.requestChoice({
    caption: `LOOP ${trackIndex + 1}`,
    title: `Clear loop ${trackIndex + 1}?`,
    message: 'The take and its overdubs are removed. Undo brings them back.',
    choices: [{ label: 'CLEAR', value: true, isPrimary: true }],
  });
  // Undo and redo stay usable behind the prompt, and may have replaced the loop.
  if (isConfirmed && getCurrentLoopId() === loopId) {
    projectStore.applyEdit((project) => clearLoop(project, trackIndex));
  }
}

export function createTrackCommands(context: LooperContext, trackIndex: number): TrackCommands {
  const { projectStore, takes, engine, navigation } = context;
  const getTrack = (): LoopTrack => projectStore.getProject().tracks[trackIndex];
  return {
    getTrack,
    runWhenAllowed: (startRecording) =>
      takes.runWhenReadyToRecord(needsInput(context), startRecording),
    armTrack: () => armTrack(context, trackIndex),
    startOverdub: () => startOverdub(context, trackIndex),
    endTake: (takeId) => engine.endTake({ takeId }),
    toggleMute: () => setMuted(context, trackIndex, !getTrack().isMuted),
    promptToClear: () => void promptToClear(context, trackIndex),
    openLoopAdjust: () => navigation.openLoopAdjust(trackIndex),
  };
}
