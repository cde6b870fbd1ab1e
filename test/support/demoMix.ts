import { getStepTicks } from '../../src/domain/musicalTime';
import { createSetClick, createSetPad, createSetPattern } from './engineCommands';
import { createNoise } from './signals';

const BPM = 207.3;

function createSetLoop(trackIndex, periodTicks, anchorTick) {
  const loop = { audioId: 'long', bpm: BPM, startSeconds: 0.1, anchorTick, periodTicks };
  return { type: 'setLoop', trackIndex, loop };
}

/** Loads audio and returns the commands of a project that uses every bus without clipping. */
export async function loadDemoMix(harness) {
  await harness.loadSamples('long', [createNoise(1, 48_000, 0.05), createNoise(2, 48_000, 0.05)]);
  await harness.loadSamples('short', [createNoise(3, 3_000, 0.05)]);
  const hits = [0, 350.5, 720, 1000, 1439].map((tick, index) => ({
    tick,
    padIndex: index % 4,
    durationTicks: 300,
  }));
  return [
    { type: 'setTempo', bpm: BPM },
    { type: 'setMeter', ticksPerBar: 5040, ticksPerBeat: 720, originTick: 5040 },
    createSetClick(getStepTicks('7/8', 'swing'), { voice: 'kick' }),
    { type: 'setParam', param: 'clickGainDb', value: -6 },
    { type: 'setParam', param: 'loopsGainDb', value: -2 },
    { type: 'setParam', param: 'samplerGainDb', value: 1.5 },
    createSetLoop(0, 1440, 0),
    createSetLoop(3, 2160, 720),
    { type: 'setTrack', trackIndex: 3, gainDb: -4, isMuted: false },
    createSetPad(0, 'long', { pitchSemitones: 7, eqLowDb: 6, attackMs: 20, isChoked: true }),
    createSetPad(1, 'short', { pitchSemitones: -5, mode: 'loop', releaseMs: 80 }),
    createSetPad(2, 'long', { isReversed: true, mode: 'gate', sustain: 0.5, isChoked: true }),
    createSetPad(3, 'short', { eqHighDb: -9, releaseMs: 30 }),
    createSetPattern(hits, { lengthTicks: 1440 }),
  ];
}
