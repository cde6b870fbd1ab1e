import {
  LIMITER_DELAY_FRAMES,
  SNAPSHOT_LENGTH,
  SnapshotIndex,
} from '../../modules/audio-engine/src';
import { TRACK_COUNT } from '../../src/domain/limits';
import { convertSecondsToTicks } from '../../src/domain/musicalTime';
import type { NativeEngine } from '../engine/nativeEngine';
import { getDemoSample } from '../stand-ins/demoSignal';
import type { StreamConfig, StreamControl } from '../stand-ins/simulatedDevice';
import { BLOCK_FRAMES, type InputSignal } from './messages';

export type BlockProcessor = StreamControl & {
  setInputSignal(signal: InputSignal): void;
  /** Both blocks are interleaved stereo. */
  processBlock(pageInput: Float32Array, output: Float32Array): void;
};

type SampleSource = (offset: number, channelIndex: number) => number;

const LOOPBACK_CAPACITY_FRAMES = 1 << 16;

/** Runs the engine on the page's blocks, with the selected input signal. */
export function createBlockProcessor(nativeEngine: NativeEngine): BlockProcessor {
  const snapshot = new Float64Array(SNAPSHOT_LENGTH);
  const outputHistory = new Float32Array(LOOPBACK_CAPACITY_FRAMES);
  let stream: StreamConfig | null = null;
  let inputSignal: InputSignal = 'demo';
  let frame = 0;
  let demoPartIndex = 0;

  /** Plays the part of the track that records, in time with what that player would hear. */
  function createDemoSource({ sampleRate, roundTripFrames }: StreamConfig): SampleSource {
    nativeEngine.readSnapshot(snapshot);
    const bpm = snapshot[SnapshotIndex.bpm];
    const ticksPerFrame = convertSecondsToTicks(1 / sampleRate, bpm);
    const tick = snapshot[SnapshotIndex.isPlaying]
      ? snapshot[SnapshotIndex.tick] - (roundTripFrames + LIMITER_DELAY_FRAMES) * ticksPerFrame
      : frame * ticksPerFrame;
    for (let trackIndex = 0; trackIndex < TRACK_COUNT; trackIndex++) {
      const startTick = snapshot[SnapshotIndex.takeStartTick + trackIndex];
      if (startTick <= tick + BLOCK_FRAMES * ticksPerFrame) demoPartIndex = trackIndex;
    }
    return (offset) => getDemoSample(demoPartIndex, tick + offset * ticksPerFrame, bpm);
  }

  function createSource(config: StreamConfig, pageInput: Float32Array): SampleSource {
    switch (inputSignal) {
      case 'microphone':
        return (offset, channelIndex) => pageInput[2 * offset + channelIndex];
      case 'demo':
        return createDemoSource(config);
      case 'loopback':
        return (offset) =>
          outputHistory[(frame + offset - config.roundTripFrames) & (LOOPBACK_CAPACITY_FRAMES - 1)];
      case 'silence':
        return () => 0;
    }
  }

  function createInput(config: StreamConfig, pageInput: Float32Array): Float32Array | null {
    const channelCount = config.inputChannelCount;
    if (channelCount === 0) return null;
    const getSample = createSource(config, pageInput);
    return new Float32Array(BLOCK_FRAMES * channelCount).map((_, index) =>
      getSample(Math.floor(index / channelCount), index % channelCount),
    );
  }

  return {
    startStream(config) {
      stream = config;
      nativeEngine.startStream(config);
    },
    stopStream() {
      stream = null;
      nativeEngine.stopStream();
    },
    setInputSignal(signal) {
      inputSignal = signal;
    },
    processBlock(pageInput, output) {
      if (!stream) return;
      const timestampNs = Math.round((frame * 1e9) / stream.sampleRate);
      nativeEngine.processBlock(createInput(stream, pageInput), output, timestampNs);
      for (let offset = 0; offset < BLOCK_FRAMES; offset++, frame++) {
        outputHistory[frame % LOOPBACK_CAPACITY_FRAMES] = output[2 * offset];
      }
    },
  };
}
