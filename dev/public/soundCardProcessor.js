const BLOCK_FRAMES = 128;

/**
 * Sends input block n to the engine and plays output block n - queueDepth. A late block is replaced
 * by silence, so the round trip is constant. A block is its index followed by interleaved stereo.
 */
class SoundCardProcessor extends AudioWorkletProcessor {
  constructor({ processorOptions }) {
    super();
    this.queueDepth = processorOptions.queueDepth;
    this.blockIndex = 0;
    this.outputBlocks = new Map();
    this.isCopyingOutput = false;
    this.port.onmessage = ({ data }) => {
      this.isCopyingOutput = data.isCopyingOutput;
      if (!data.enginePort) return;
      this.enginePort = data.enginePort;
      this.enginePort.onmessage = (event) => this.receiveOutput(event.data);
    };
  }

  receiveOutput(buffer) {
    const [blockIndex] = new Uint32Array(buffer, 0, 1);
    const samples = new Float32Array(buffer, 4);
    if (blockIndex >= this.blockIndex - this.queueDepth) this.outputBlocks.set(blockIndex, samples);
    if (this.isCopyingOutput) this.port.postMessage(samples);
  }

  sendInput([left, right = left]) {
    const buffer = new ArrayBuffer(4 + 8 * BLOCK_FRAMES);
    new Uint32Array(buffer, 0, 1)[0] = this.blockIndex;
    const samples = new Float32Array(buffer, 4);
    for (let frame = 0; left && frame < BLOCK_FRAMES; frame++) {
      samples[2 * frame] = left[frame];
      samples[2 * frame + 1] = right[frame];
    }
    this.enginePort.postMessage(buffer, [buffer]);
  }

  playOutput([left, right]) {
    const samples = this.outputBlocks.get(this.blockIndex - this.queueDepth);
    this.outputBlocks.delete(this.blockIndex - this.queueDepth);
    for (let frame = 0; samples && frame < BLOCK_FRAMES; frame++) {
      left[frame] = samples[2 * frame];
      right[frame] = samples[2 * frame + 1];
    }
  }

  process(inputs, outputs) {
    if (this.enginePort) {
      this.sendInput(inputs[0]);
      this.playOutput(outputs[0]);
      this.blockIndex++;
    }
    return true;
  }
}

registerProcessor('sound-card', SoundCardProcessor);
