import { LIMITER_DELAY_FRAMES } from '../../modules/audio-engine/src';

/**
 * Drives a native engine by frames and records its output.
 *
 * `input(frame, channelIndex)` is the signal at the input when the engine renders `frame`. With
 * `loopbackFrames`, the left output is added to the input that many frames later.
 */
export function createSoundCard(nativeEngine, options) {
  const { blockSize = 256, recordsOutput = true } = options;
  let stream = null;
  let frame = 0;
  let timestampNs = 0;
  let recording = new Float32Array(0);

  function createInputBlock(frameCount) {
    const { input, loopbackFrames } = card;
    const channelCount = stream.inputChannelCount;
    if (channelCount === 0 || (!input && loopbackFrames === null)) return null;

    const block = new Float32Array(frameCount * channelCount);
    for (let offset = 0; offset < frameCount; offset++) {
      const loopbackFrame = loopbackFrames === null ? -1 : frame + offset - loopbackFrames;
      const loopbackSample = loopbackFrame >= 0 ? recording[2 * loopbackFrame] : 0;
      for (let channel = 0; channel < channelCount; channel++) {
        block[offset * channelCount + channel] =
          loopbackSample + (input ? input(frame + offset, channel) : 0);
      }
    }
    return block;
  }

  function reserveOutputBlock(frameCount) {
    const endIndex = 2 * ((recordsOutput ? frame : 0) + frameCount);
    if (endIndex > recording.length) {
      const grownRecording = new Float32Array(2 * endIndex);
      grownRecording.set(recording);
      recording = grownRecording;
    }
    return recording.subarray(endIndex - 2 * frameCount, endIndex);
  }

  function processBlock(frameCount) {
    const output = reserveOutputBlock(frameCount);
    const nsPerFrame = 1e9 / stream.sampleRate;
    const audibleTimeNs = Math.round(timestampNs + stream.outputLatencyFrames * nsPerFrame);
    nativeEngine.processBlock(createInputBlock(frameCount), output, audibleTimeNs);
    card.onBlock?.(output, frame);
    frame += frameCount;
    timestampNs += frameCount * nsPerFrame;
  }

  const card = {
    input: options.input ?? null,
    loopbackFrames: options.loopbackFrames ?? null,
    /** Called with each interleaved output block and its first frame. */
    onBlock: null,

    startStream(config) {
      stream = config;
      nativeEngine.startStream(config);
    },
    stopStream() {
      stream = null;
      nativeEngine.stopStream();
    },
    getStream: () => stream,
    /** The number of frames rendered so far, which is the engine's frame clock. */
    getFrame: () => frame,

    /** `blockSize` is a number, or a function that returns each block's size. */
    processFrames(frameCount) {
      const endFrame = frame + Math.round(frameCount);
      while (stream && frame < endFrame) {
        const size = typeof blockSize === 'function' ? blockSize() : blockSize;
        processBlock(Math.min(size, endFrame - frame));
      }
    },

    /** One channel of the output by engine frame, with the limiter's delay removed. */
    getOutput(startFrame = 0, endFrame = frame - LIMITER_DELAY_FRAMES, channelIndex = 0) {
      if (endFrame > frame - LIMITER_DELAY_FRAMES) {
        throw new Error(
          `endFrame (${endFrame}) must be at most the rendered frames (${frame}) - ${LIMITER_DELAY_FRAMES}`,
        );
      }
      const samples = new Float32Array(endFrame - startFrame);
      for (let index = 0; index < samples.length; index++) {
        samples[index] = recording[2 * (startFrame + index + LIMITER_DELAY_FRAMES) + channelIndex];
      }
      return samples;
    },
  };
  return card;
}
