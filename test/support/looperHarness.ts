import fs from 'node:fs';

import { LIMITER_DELAY_FRAMES } from '../../modules/audio-engine/src';
import { createEngineHarness } from './engineHarness';
import { BAR_TICKS } from './timing';
import { decodeWav } from './wav';

export const TAKE_DIRECTORY = 'documents/projects/project';

/** 110.125 Hz at amplitude 0.5, from its peak. Adjacent samples differ by at most 0.0072. */
export const getSmoothToneSample = (frame) =>
  0.5 * Math.cos((2 * Math.PI * 110.125 * frame) / 48_000);
/** A larger step in `getSmoothToneSample` is a click. */
export const MAX_SMOOTH_STEP = 0.02;

/** An engine harness with defaults for the looper's commands, which it sends for track 0. */
export function createLooperHarness(options = {}) {
  const harness = createEngineHarness(options);
  const { engine } = harness;

  const getDestination = (takeId) => ({ takeId, projectId: 'project', directory: TAKE_DIRECTORY });
  const getTakePath = (fileName) => harness.resolvePath(`${TAKE_DIRECTORY}/${fileName}`);

  /** The `setLoop` command for one bar of `audioId`, at the harness's tempo. */
  function createSetLoop(audioId, { trackIndex = 0, ...overrides } = {}) {
    const bpm = options.bpm ?? 120;
    const defaults = { bpm, startSeconds: 0, anchorTick: 0, periodTicks: BAR_TICKS };
    return { type: 'setLoop', trackIndex, loop: { audioId, ...defaults, ...overrides } };
  }

  function setLoop(audioId, overrides) {
    engine.sendBatch([createSetLoop(audioId, overrides)]);
  }

  function getTake(takeId = 'take') {
    return harness.getEvents('takeFinished').find(({ take }) => take.takeId === takeId)?.take;
  }

  return {
    ...harness,
    createSetLoop,
    setLoop,
    getTake,
    getTakePath,

    async loadLoop(audioId, samples, overrides) {
      await harness.loadSamples(audioId, [samples]);
      setLoop(audioId, overrides);
    },
    setMuted(isMuted, trackIndex = 0) {
      engine.setTrack({ trackIndex, gainDb: 0, isMuted });
    },
    armTrack({ takeId = 'take', ...overrides } = {}) {
      const defaults = { trackIndex: 0, quantizeTicks: BAR_TICKS, lengthTicks: null };
      engine.armTrack({ ...getDestination(takeId), ...defaults, maxByteCount: 1e9, ...overrides });
    },
    startOverdub({ takeId = 'take', ...overrides } = {}) {
      const defaults = { trackIndex: 0, loopId: 'loop', mixAudioId: 'mix' };
      engine.startOverdub({ ...getDestination(takeId), ...defaults, ...overrides });
    },
    captureLoop({ takeId = 'take', ...overrides } = {}) {
      const defaults = { trackIndex: 0, lengthTicks: BAR_TICKS };
      engine.captureLoop({ ...getDestination(takeId), ...defaults, ...overrides });
    },
    recordSample({ takeId = 'take', ...overrides } = {}) {
      engine.recordSample({ ...getDestination(takeId), padIndex: 0, maxSeconds: 60, ...overrides });
    },
    endTake: (takeId = 'take') => engine.endTake({ takeId }),

    /** Replaces a finished loop take with its loaded file, as the app does. */
    adoptTake(takeId = 'take') {
      const { trackIndex, bpm, startTick, lengthTicks } = getTake(takeId);
      setLoop(takeId, { trackIndex, bpm, anchorTick: startTick, periodTicks: lengthTicks });
    },
    async recoverTakes() {
      return (await harness.finishJob(engine.recoverTakes({ directory: TAKE_DIRECTORY }))).takes;
    },

    processUntil: (frame) => harness.processFrames(frame - harness.getFrame()),
    /** Renders as far as needed and returns the output of these frames. */
    renderOutput(startFrame, endFrame, channelIndex = 0) {
      harness.processFrames(endFrame + LIMITER_DELAY_FRAMES - harness.getFrame());
      return harness.getOutput(startFrame, endFrame, channelIndex);
    },
    /** The channels of a take's WAV file. */
    readTake(takeId = 'take') {
      harness.waitUntilIdle();
      return decodeWav(fs.readFileSync(getTakePath(`${takeId}.wav`))).channels;
    },
    listTakeFiles() {
      harness.waitUntilIdle();
      return fs.existsSync(getTakePath('')) ? fs.readdirSync(getTakePath('')).sort() : [];
    },
  };
}
