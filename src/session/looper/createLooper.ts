import { createActor } from 'xstate';

import { TRACK_COUNT } from '../../domain/limits';
import { getAudioFiles } from '../../domain/project';
import { captureLoop } from './capture';
import type { LooperContext } from './looperContext';
import { showCancelNotice, showEndNotice } from './takeNotices';
import { createTrackCommands } from './trackCommands';
import { trackMachine, type TrackActor } from './trackMachine';

export type Looper = {
  /** One machine per track. Gestures are its events; `getTrackState` reads its state. */
  tracks: readonly TrackActor[];
  captureLoop(): void;
};

function createTrackActor(context: LooperContext, trackIndex: number): TrackActor {
  const { engine, projectStore, takes, transport, closeSignal } = context;
  const commands = createTrackCommands(context, trackIndex);
  const actor = createActor(trackMachine, { input: { commands } }).start();
  const getTakeId = (): string | null => actor.getSnapshot().context.takeId;

  for (const type of ['recordingStarted', 'recordingEnded'] as const) {
    engine.addListener(type, ({ takeId }) => takeId === getTakeId() && actor.send({ type }));
  }
  projectStore.subscribe(({ project }, previous) => {
    if (project.tracks[trackIndex] === previous.project.tracks[trackIndex]) return;
    actor.send({ type: 'trackChanged' });
  });
  takes.subscribe(({ activeTakeIds }) => {
    const takeId = getTakeId();
    if (takeId === null || activeTakeIds.includes(takeId)) return;
    const isInProject = getAudioFiles(projectStore.getProject()).some(({ id }) => id === takeId);
    actor.send({ type: 'takeDeactivated', isPlaying: isInProject && transport.isPlaying() });
  });
  closeSignal.addEventListener('abort', () => actor.stop());
  return actor;
}

/** `takes` deactivates a take before these listeners run, so the last take ID is stored here. */
function showTakeNotices(context: LooperContext, actor: TrackActor, trackIndex: number): void {
  let lastTakeId: string | null = null;
  actor.subscribe((snapshot) => (lastTakeId = snapshot.context.takeId ?? lastTakeId));

  context.engine.addListener('takeCancelled', ({ takeId, reason }) => {
    if (takeId === lastTakeId) showCancelNotice(context, trackIndex, reason);
  });
  context.engine.addListener('takeFinished', ({ take }) => {
    if (take.takeId === lastTakeId) showEndNotice(context, trackIndex, take.endReason);
  });
}

export function createLooper(context: LooperContext): Looper {
  const tracks = Array.from({ length: TRACK_COUNT }, (_, trackIndex) => {
    const actor = createTrackActor(context, trackIndex);
    showTakeNotices(context, actor, trackIndex);
    return actor;
  });
  return { tracks, captureLoop: () => captureLoop(context, tracks) };
}
