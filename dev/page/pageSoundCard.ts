import { createStore, type StoreApi } from 'zustand/vanilla';

import { BLOCK_FRAMES, type InputSignal } from '../server/messages';
import type { StreamControl } from '../stand-ins/simulatedDevice';
import { createAudioGraph, type AudioGraph } from './audioGraph';
import type { ServerConnection } from './serverConnection';

export type PageSoundCard = StreamControl & {
  input: StoreApi<{ signal: InputSignal }>;
  recordOutput(seconds: number): Promise<number[]>;
  /** Pausing freezes the engine's clock for a screenshot. The next gesture resumes it. */
  setPaused(isPaused: boolean): Promise<void>;
};

/** 40 ms at 48 kHz, which covers the round trip to the engine server. */
const QUEUE_DEPTH_BLOCKS = 15;

const UNPROCESSED_AUDIO: MediaTrackConstraints = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};

/** Makes the page the engine's sound card. Without a microphone, the input is the demo signal. */
export function createPageSoundCard({ audioUrl, callRemote }: ServerConnection): PageSoundCard {
  const input = createStore<{ signal: InputSignal }>(() => ({ signal: 'microphone' }));
  let graph: AudioGraph | null = null;
  let isInputOpen = false;
  let microphone: Promise<MediaStream> | null = null;

  async function applyInputSignal(): Promise<void> {
    const { signal } = input.getState();
    void callRemote('setInputSignal', signal);
    if (signal !== 'microphone' || !isInputOpen) return;
    try {
      microphone ??= navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED_AUDIO });
      await graph?.connectInput(await microphone);
    } catch {
      microphone = null;
      input.setState({ signal: 'demo' });
    }
  }
  input.subscribe(applyInputSignal);

  // A browser starts audio only after a gesture.
  for (const type of ['pointerdown', 'pointerup', 'keydown', 'click']) {
    addEventListener(type, () => void graph?.context.resume(), { capture: true });
  }

  return {
    input,
    startStream(config) {
      if (graph?.context.sampleRate !== config.sampleRate) {
        graph?.close();
        graph = createAudioGraph(audioUrl, config.sampleRate, QUEUE_DEPTH_BLOCKS);
      }
      const { baseLatency, outputLatency } = graph.context;
      const outputLatencyFrames =
        QUEUE_DEPTH_BLOCKS * BLOCK_FRAMES +
        Math.round((baseLatency + outputLatency) * config.sampleRate);
      const latency = { outputLatencyFrames, roundTripFrames: outputLatencyFrames };
      void callRemote('startStream', { ...config, ...latency });
      isInputOpen = config.inputChannelCount > 0;
      void applyInputSignal();
    },
    stopStream: () => void callRemote('stopStream'),
    setPaused: async (isPaused) => (isPaused ? graph?.context.suspend() : graph?.context.resume()),
    recordOutput(seconds) {
      if (!graph) throw new Error('recordOutput requires a started stream');
      return graph.recordOutput(Math.round(seconds * graph.context.sampleRate));
    },
  };
}
