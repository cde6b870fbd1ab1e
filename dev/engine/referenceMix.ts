import type { Command } from '../../modules/audio-engine/src';
import { TICKS_PER_QUARTER } from '../../src/domain/musicalTime';
import { DEFAULT_PAD_SETTINGS, type PadSettings } from '../../src/domain/project';
import type { FileEngine } from './fileEngine';
import { SAMPLE_RATE } from './wavFiles';

export const BLOCK_FRAME_COUNT = 128;
export const LOOP_SECONDS = [2, 4, 8, 8];
export const PAD_SEMITONES = [-7, -5, -3, -1, 2, 4, 7, 12];

const BPM = 120;
const TICKS_PER_SECOND = (TICKS_PER_QUARTER * BPM) / 60;
const PAD_SECONDS = 4;

const PAD_SETTINGS: PadSettings = {
  ...DEFAULT_PAD_SETTINGS,
  eqLowDb: 3,
  eqMidDb: -4,
  eqHighDb: 2,
  attackMs: 10,
  sustain: 0.7,
  releaseMs: 100,
};

/** White noise from a linear congruential generator. */
export function createNoise(seed: number, frameCount: number, amplitude = 0.25): Float32Array {
  const { imul } = Math;
  let state = seed;
  return new Float32Array(frameCount).map(() => {
    state = (imul(state, 1_664_525) + 1_013_904_223) | 0;
    return (amplitude * state) / 2 ** 31;
  });
}

function createLoopCommands(): Command[] {
  return LOOP_SECONDS.map((seconds, trackIndex) => ({
    type: 'setLoop',
    trackIndex,
    loop: {
      audioId: `loop-${trackIndex}`,
      bpm: BPM,
      startSeconds: 0,
      anchorTick: 0,
      periodTicks: seconds * TICKS_PER_SECOND,
    },
  }));
}

/** Every pad is retriggered on each beat, long before its end. */
function createPadCommands(padSemitones: number[]): Command[] {
  const setPads = padSemitones.map((pitchSemitones, padIndex): Command => {
    const region = { audioId: `pad-${padIndex}`, startSeconds: 0, endSeconds: PAD_SECONDS };
    return { type: 'setPad', padIndex, sound: { ...PAD_SETTINGS, ...region, pitchSemitones } };
  });
  const hits = padSemitones.map((_, padIndex) => ({
    padIndex,
    tick: 0,
    durationTicks: TICKS_PER_QUARTER,
  }));
  const timing = { startTick: 0, lengthTicks: TICKS_PER_QUARTER, duplicateWindowTicks: 0 };
  return [...setPads, { type: 'setPattern', hits, ...timing, isEnabled: true }];
}

/** All three voices on every sixteenth note. */
function createClickCommand(): Command {
  const hits = Array.from({ length: 16 }).flatMap((_, step) =>
    (['kick', 'snare', 'hat'] as const).map((voice) => ({
      tick: (step * TICKS_PER_QUARTER) / 4,
      voice,
      isAccent: false,
    })),
  );
  return { type: 'setClick', hits, isEnabled: true, isRoutedToMaster: true };
}

function createGainCommands(): Command[] {
  const params = ['masterGainDb', 'loopsGainDb', 'samplerGainDb', 'clickGainDb'] as const;
  return params.map((param) => ({ type: 'setParam', param, value: -1 }));
}

export function startStream({ nativeEngine }: FileEngine): void {
  const latency = { roundTripFrames: 0, outputLatencyFrames: 0 };
  nativeEngine.startStream({ sampleRate: SAMPLE_RATE, inputChannelCount: 2, ...latency });
}

/** Starts playing four loops, one pad for each of `padSemitones` and the click, all from noise. */
export async function startReferenceMix(
  fileEngine: FileEngine,
  padSemitones = PAD_SEMITONES,
): Promise<void> {
  const { engine, importFile, writeSamples } = fileEngine;
  const writeNoise = (seconds: number): string =>
    writeSamples(
      [1, 2].map((channel) => createNoise(10 * seconds + channel, seconds * SAMPLE_RATE)),
    );

  startStream(fileEngine);
  for (const [trackIndex, seconds] of LOOP_SECONDS.entries()) {
    await importFile(`loop-${trackIndex}`, writeNoise(seconds));
  }
  const padPath = writeNoise(PAD_SECONDS);
  for (const padIndex of padSemitones.keys()) await importFile(`pad-${padIndex}`, padPath);

  engine.sendBatch([
    { type: 'setTempo', bpm: BPM },
    ...createLoopCommands(),
    ...createPadCommands(padSemitones),
    createClickCommand(),
    ...createGainCommands(),
    { type: 'play' },
  ]);
  await fileEngine.finishJob(Promise.resolve());
}

/** The CPU time of all threads of this process so far. */
export function getCpuSeconds(): number {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1e6;
}

/** Returns the CPU time of calling the engine's audio callback for `seconds` of audio. */
export function measureRendering({ nativeEngine }: FileEngine, seconds: number): number {
  const output = new Float32Array(2 * BLOCK_FRAME_COUNT);
  const startSeconds = getCpuSeconds();
  for (let frame = 0; frame < seconds * SAMPLE_RATE; frame += BLOCK_FRAME_COUNT) {
    nativeEngine.processBlock(null, output, 0);
  }
  return getCpuSeconds() - startSeconds;
}
