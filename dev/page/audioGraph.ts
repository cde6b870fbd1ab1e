/** The browser's audio output and input at one sample rate, relayed to the engine server. */
export type AudioGraph = {
  context: AudioContext;
  connectInput(stream: MediaStream): Promise<void>;
  /** Resolves with the left channel of the next `frameCount` frames that the engine delivers. */
  recordOutput(frameCount: number): Promise<number[]>;
  close(): void;
};

export function createAudioGraph(
  audioUrl: string,
  sampleRate: number,
  queueDepth: number,
): AudioGraph {
  const context = new AudioContext({ sampleRate, latencyHint: 'interactive' });
  const worker = new Worker('/audioSocketWorker.js');
  let inputNode: MediaStreamAudioSourceNode | null = null;

  const nodePromise = context.audioWorklet.addModule('/soundCardProcessor.js').then(() => {
    const node = new AudioWorkletNode(context, 'sound-card', {
      outputChannelCount: [2],
      processorOptions: { queueDepth },
    });
    const { port1: enginePort, port2: workletPort } = new MessageChannel();
    node.port.postMessage({ enginePort }, [enginePort]);
    worker.postMessage({ url: audioUrl, workletPort }, [workletPort]);
    node.connect(context.destination);
    return node;
  });

  return {
    context,
    async connectInput(stream) {
      const node = await nodePromise;
      inputNode?.disconnect();
      inputNode = context.createMediaStreamSource(stream);
      inputNode.connect(node);
    },
    async recordOutput(frameCount) {
      const { port } = await nodePromise;
      const samples: number[] = [];
      port.postMessage({ isCopyingOutput: true });
      await new Promise<void>((resolve) => {
        port.onmessage = ({ data }: MessageEvent<Float32Array>) => {
          samples.push(...data.filter((_, index) => index % 2 === 0));
          if (samples.length >= frameCount) resolve();
        };
      });
      port.onmessage = () => undefined;
      port.postMessage({ isCopyingOutput: false });
      return samples.slice(0, frameCount);
    },
    close() {
      worker.terminate();
      void nodePromise.then(() => context.close());
    },
  };
}
