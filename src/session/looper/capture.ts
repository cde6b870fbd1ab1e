import { getCycleTicks } from '../../domain/loop';
import { convertTicksToSeconds } from '../../domain/musicalTime';
import type { LooperContext } from './looperContext';
import { checkTakeCanStart, getTakeByteCount, needsInput } from './recordingChecks';
import { showHeadphoneNoticeOnce } from './takeNotices';
import { getTrackState, type TrackActor } from './trackMachine';

const DEFAULT_CAPTURE_BARS = 4;
const HISTORY_SECONDS = 60;

function getCaptureRefusal(
  context: LooperContext,
  trackIndex: number,
  seconds: number,
): string | null {
  if (trackIndex === -1) return 'Clear a loop to make room for CAPTURE';
  if (!context.transport.isPlaying())
    return 'Press play first. CAPTURE keeps what you just played.';
  if (seconds > HISTORY_SECONDS) {
    return `CAPTURE reaches back ${HISTORY_SECONDS} s. Choose a shorter LENGTH.`;
  }
  return null;
}

function captureToEmptyTrack(context: LooperContext, tracks: readonly TrackActor[]): void {
  const project = context.projectStore.getProject();
  const trackIndex = tracks.findIndex((actor) => getTrackState(actor.getSnapshot()) === 'empty');
  const lengthTicks = getCycleTicks(project, DEFAULT_CAPTURE_BARS);
  const seconds = convertTicksToSeconds(lengthTicks, project.bpm);
  const refusal = getCaptureRefusal(context, trackIndex, seconds);
  if (refusal) return context.services.showToast(refusal, 'notice');
  if (!checkTakeCanStart(context, getTakeByteCount(context, seconds))) return;

  const destination = context.takes.beginTake();
  context.engine.captureLoop({ ...destination, trackIndex, lengthTicks });
  tracks[trackIndex].send({ type: 'captureRequested', takeId: destination.takeId });
  showHeadphoneNoticeOnce(context);
}

/** Turns what was just played into a loop on the first empty track. */
export function captureLoop(context: LooperContext, tracks: readonly TrackActor[]): void {
  const wasListening = !needsInput(context) || context.device.getState().isInputOpen;
  context.takes.runWhenReadyToRecord(needsInput(context), () => {
    if (wasListening) captureToEmptyTrack(context, tracks);
    else context.services.showToast('The microphone is on. Play, then press CAPTURE.', 'notice');
  });
}
