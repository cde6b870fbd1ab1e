import fc from 'fast-check';

import { SnapshotIndex } from '../../../modules/audio-engine/src';
import { startLooperSession } from '../../../test/support/looperSession';
import { MIN_REGION_SAMPLES } from '../../domain/limits';
import { convertTicksToTakeSample } from '../../domain/loop';
import { parseProject } from '../../domain/projectSchema';
import { getTrim } from '../../domain/trim';

/** A bar is 48,000 frames, which keeps each run short. */
const INITIAL_BPM = 240;
const ROUND_TRIP_FRAMES = 1500;
/** Longer than the round trip, so that no take is left finishing. */
const TAKE_FINISH_FRAMES = 4000;

const ACTIONS = {
  async tapPad(harness, { trackIndex }) {
    harness.sendToTrack(trackIndex, 'padActivated');
  },
  async toggleTransport({ session }) {
    session.transport.togglePlayback();
  },
  async dub(harness, { trackIndex }) {
    harness.sendToTrack(trackIndex, 'dubPressed');
  },
  async capture({ session }) {
    session.looper.captureLoop();
  },
  async trim({ session, getLoop }, { trackIndex, fraction, isVariant }) {
    session.looper.tracks[trackIndex].send({ type: 'adjustRequested' });
    const frameCount = getLoop(trackIndex)?.layers[0].audioFile.frameCount ?? 0;
    session.loopAdjust.setSnap(isVariant ? 'off' : 'beat');
    if (session.navigation.getState().faceId === 'loopAdjust') {
      session.loopAdjust.dragBracket(fraction < 0.4 ? 'start' : 'end', fraction * frameCount);
      session.loopAdjust.commitTrim();
    }
    session.navigation.goToFace('perform');
  },
  async fitTempo({ session, getProject }) {
    session.navigation.openLoopAdjust(getProject().baseTrackIndex ?? 0);
    session.loopAdjust.fitTempo();
    session.navigation.goToFace('perform');
  },
  async clear(harness, { trackIndex }) {
    harness.sendToTrack(trackIndex, 'clearRequested');
    if (harness.getPrompt()) await harness.answerPrompt('CLEAR');
  },
  async changeTempo(harness, { fraction, isVariant }) {
    harness.session.tempo.commitBpm(160 + 80 * fraction);
    if (harness.getPrompt()) await harness.answerPrompt(isVariant ? 'KEEP AUDIO' : 'STRETCH LOOPS');
  },
  async changeQuantize({ session }, { fraction }) {
    const quantize = ['bar', 'beat', 'free'][Math.floor(fraction * 2.99)];
    session.projectStore.applyEdit((project) => ({ ...project, quantize }));
  },
  async undo({ session }) {
    session.history.undo();
  },
  async redo({ session }) {
    session.history.redo();
  },
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), 'tapPad', 'tapPad', 'tapPad', 'dub'),
  trackIndex: fc.constantFrom(0, 0, 0, 1, 1, 2, 3),
  fraction: fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000),
  isVariant: fc.boolean(),
  // Null leaves no time at all before the next action, not even to poll the engine.
  frameCount: fc.constantFrom(null, 300, TAKE_FINISH_FRAMES, 17_000, 45_000),
});

function expectValidLoops(project) {
  expect(() => parseProject(project)).not.toThrow();
  expect(project.baseTrackIndex === null).toBe(project.tracks.every(({ loop }) => !loop));
  for (const loop of project.tracks.flatMap((track) => track.loop ?? [])) {
    const { start, end } = getTrim(loop);
    expect(start).toBeGreaterThanOrEqual(0);
    expect(end - start).toBeGreaterThanOrEqual(MIN_REGION_SAMPLES);
    expect(end).toBeLessThanOrEqual(loop.layers[0].audioFile.frameCount);
    const periodSamples = convertTicksToTakeSample(loop, loop.periodTicks);
    expect(Math.abs(periodSamples - (end - start))).toBeLessThan(2 + 0.0025 * periodSamples);
  }
}

function expectEngineAgrees(harness) {
  const snapshot = harness.session.engine.readSnapshot();
  const project = harness.getProject();
  const isPlaying = snapshot[SnapshotIndex.isPlaying] === 1;
  expect(harness.session.transport.isPlaying()).toBe(isPlaying);
  expect(snapshot[SnapshotIndex.bpm]).toBe(project.bpm);

  const takeIds = harness.session.looper.tracks.map((actor) => actor.getSnapshot().context.takeId);
  const { activeTakeIds } = harness.session.takes.getState();
  expect(takeIds.filter(Boolean).toSorted()).toEqual(activeTakeIds.toSorted());

  const isPastCountIn = snapshot[SnapshotIndex.tick] >= snapshot[SnapshotIndex.playStartTick];
  harness.getTrackStates().forEach((state, trackIndex) => {
    const { loop, isMuted } = project.tracks[trackIndex];
    const hasTake = !Number.isNaN(snapshot[SnapshotIndex.takeStartTick + trackIndex]);
    expect(hasTake).toBe(['armed', 'recording', 'overdubbing'].includes(state));
    if (takeIds[trackIndex]) return;
    expect(state).toBe(loop ? (isMuted ? 'muted' : 'playing') : 'empty');
    const isRunning = snapshot[SnapshotIndex.loopSeconds + trackIndex] >= 0;
    if (!loop || !isPlaying || isPastCountIn) expect(isRunning).toBe(isPlaying && loop !== null);
  });
}

async function undoAllEdits(harness) {
  const { takes, projectStore, history } = harness.session;
  while (takes.getState().activeTakeIds.length + projectStore.getState().undoStack.length > 0) {
    history.undo();
  }
  await harness.processFrames(TAKE_FINISH_FRAMES);
}

async function runSequence(steps) {
  const harness = await startLooperSession({
    project: { bpm: INITIAL_BPM },
    reportedRoundTripFrames: ROUND_TRIP_FRAMES,
  });
  const firstProject = harness.getProject();

  for (const step of steps) {
    await ACTIONS[step.action](harness, step);
    expectValidLoops(harness.getProject());
    if (step.frameCount === null) continue;
    await harness.processFrames(step.frameCount);
    // Commands that the last events caused take effect in the next block.
    await harness.processFrames(1);
    expectEngineAgrees(harness);
  }
  await undoAllEdits(harness);

  expectEngineAgrees(harness);
  expect(harness.getProject()).toEqual(firstProject);
  expect(harness.session.audioCache.getState()).toEqual({});
  expect(harness.getOutput().every(Number.isFinite)).toBe(true);
  expect(harness.errors).toEqual([]);
  harness.close();
}

test('the machines, the project and the engine agree after any sequence of gestures', async () => {
  const sequences = fc.array(stepArbitrary, { minLength: 30, maxLength: 40 });

  await fc.assert(fc.asyncProperty(sequences, runSequence), {
    seed: 1,
    numRuns: 12,
    endOnFailure: true,
  });
});
