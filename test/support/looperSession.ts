import { LIMITER_DELAY_FRAMES } from '../../modules/audio-engine/src';
import { convertTicksToSeconds, getMeter } from '../../src/domain/musicalTime';
import { getTrackState } from '../../src/session/looper/trackMachine';
import { startSessionHarness } from './sessionHarness';
import { createNoiseSource, createSignal, getMaxDifference } from './signals';

/** Enough for a take's last input to arrive and its file to be adopted. */
const FINISH_FRAMES = 4000;

/** What the player plays by default. Every frame differs, so the output reveals which one loops. */
const getNoiseSample = createNoiseSource(7, 0.2);

/** The sound card's input from a player who plays `signal(frame)` on hearing that output frame. */
export function createPlayerInput(signal = getNoiseSample, roundTripFrames = 0) {
  return (frame) => signal(frame - roundTripFrames - LIMITER_DELAY_FRAMES);
}

/** The largest difference between the output from `outputFrame` and the sum of input excerpts. */
export function getPlaybackError(harness, outputFrame, inputFrames, frameCount = 1000) {
  const expected = createSignal(frameCount, (offset) =>
    inputFrames.reduce((sum, inputFrame) => sum + getNoiseSample(inputFrame + offset), 0),
  );
  return getMaxDifference(harness.getOutput(outputFrame, outputFrame + frameCount), expected);
}

/** Renders until the output before `frame` can be read. */
export function playUntil(harness, frame) {
  return harness.processFrames(frame + LIMITER_DELAY_FRAMES - harness.getFrame());
}

/**
 * A started session with the click off and a player at its input. `project` holds changes to the
 * new project. With `isPlaying` (the default), 1:1 is at frame 0.
 */
export async function startLooperSession({ project = {}, isPlaying = true, ...options } = {}) {
  const harness = await startSessionHarness({
    input: createPlayerInput(getNoiseSample, options.reportedRoundTripFrames),
    ...options,
  });
  const { looper, projectStore, transport } = harness.session;
  projectStore.applyUntrackedEdit((current) => ({ ...current, isClickEnabled: false, ...project }));
  if (isPlaying) transport.togglePlayback();
  await harness.waitUntilIdle();

  const sendToTrack = (trackIndex, type) => looper.tracks[trackIndex].send({ type });

  function tapPad(trackIndex) {
    sendToTrack(trackIndex, 'padTouched');
    sendToTrack(trackIndex, 'padReleased');
  }

  function getBarFrames() {
    const { timeSignature, bpm } = harness.getProject();
    const seconds = convertTicksToSeconds(getMeter(timeSignature).ticksPerBar, bpm);
    return seconds * harness.soundCard.getStream().sampleRate;
  }

  /** Records a bar-quantized loop from the next barline and returns its first frame. */
  async function recordLoop(trackIndex, barCount) {
    let startFrame = null;
    const removeListener = harness.session.engine.addListener('recordingStarted', (event) => {
      startFrame = event.startFrame;
    });
    await harness.processFrames(100);
    sendToTrack(trackIndex, 'padActivated');
    await harness.processFrames(getBarFrames());
    removeListener();
    const endFrame = startFrame + barCount * getBarFrames();
    await playUntil(harness, endFrame - 100);
    sendToTrack(trackIndex, 'padActivated');
    await playUntil(harness, endFrame + FINISH_FRAMES);
    return startFrame;
  }

  return {
    ...harness,
    sendToTrack,
    tapPad,
    recordLoop,
    finishTake: () => harness.processFrames(FINISH_FRAMES),
    getTrackStates: () => looper.tracks.map((actor) => getTrackState(actor.getSnapshot())),
    getLoop: (trackIndex) => harness.getProject().tracks[trackIndex].loop,
  };
}

/** A playing session whose track 1 holds one bar, recorded from `takeFrame`, which is bar 2. */
export async function startWithLoop(options) {
  const harness = await startLooperSession(options);
  return { ...harness, takeFrame: await harness.recordLoop(0, 1) };
}
