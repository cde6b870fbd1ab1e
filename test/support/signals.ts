const { abs, cos, hypot, imul, log10, max, sin, sqrt, PI } = Math;

export function createSignal(frameCount, getSample) {
  const samples = new Float32Array(frameCount);
  for (let frame = 0; frame < samples.length; frame++) samples[frame] = getSample(frame);
  return samples;
}

/** Returns a function from frame to sample, usable as a sound card's input. */
export function createSineSource(frequencyHz, amplitude = 0.5, sampleRate = 48_000) {
  return (frame) => amplitude * sin((2 * PI * frequencyHz * frame) / sampleRate);
}

export function createSine(frequencyHz, frameCount, amplitude = 0.5, sampleRate = 48_000) {
  return createSignal(frameCount, createSineSource(frequencyHz, amplitude, sampleRate));
}

/** White noise as a pure function of `seed` and the frame. */
export function createNoiseSource(seed, amplitude = 0.5) {
  return (frame) => {
    let hash = imul(frame + 1, 0x9e3779b1) ^ imul(seed + 1, 0x85ebca6b);
    hash = imul(hash ^ (hash >>> 16), 0x7feb352d);
    hash = imul(hash ^ (hash >>> 15), 0x846ca68b);
    return (amplitude * (hash ^ (hash >>> 16))) / 2 ** 31;
  };
}

export function createNoise(seed, frameCount, amplitude = 0.5) {
  return createSignal(frameCount, createNoiseSource(seed, amplitude));
}

export function getPeak(samples) {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) peak = max(peak, abs(samples[index]));
  return peak;
}

export function getRms(samples) {
  let sum = 0;
  for (let index = 0; index < samples.length; index++) sum += samples[index] ** 2;
  return sqrt(sum / samples.length);
}

export function convertGainToDb(gain) {
  return 20 * log10(gain);
}

/** The largest absolute difference between two signals of equal length. */
export function getMaxDifference(actual, expected) {
  if (actual.length !== expected.length) {
    throw new Error(
      `actual.length (${actual.length}) differs from expected.length (${expected.length})`,
    );
  }
  return getPeak(actual.map((sample, index) => sample - expected[index]));
}

/** The largest absolute difference between adjacent samples. */
export function getMaxStep(samples) {
  return getMaxDifference(samples.subarray(1), samples.subarray(0, -1));
}

/** The amplitude of the component at `frequencyHz`, under a Hann window. */
export function getToneAmplitude(samples, frequencyHz, sampleRate = 48_000) {
  let real = 0;
  let imaginary = 0;
  for (let index = 0; index < samples.length; index++) {
    const windowed = samples[index] * (1 - cos((2 * PI * index) / samples.length));
    const phase = (2 * PI * frequencyHz * index) / sampleRate;
    real += windowed * cos(phase);
    imaginary += windowed * sin(phase);
  }
  return (2 * hypot(real, imaginary)) / samples.length;
}

/** The frames that exceed `threshold` after at least `gapFrames` at or below it. */
export function findAttackFrames(samples, threshold = 1e-4, gapFrames = 200) {
  const attackFrames = [];
  let lastFrameAboveThreshold = -Infinity;
  for (let frame = 0; frame < samples.length; frame++) {
    if (abs(samples[frame]) <= threshold) continue;
    if (frame - lastFrameAboveThreshold > gapFrames) attackFrames.push(frame);
    lastFrameAboveThreshold = frame;
  }
  return attackFrames;
}

export function createConstant(value, frameCount) {
  return new Float32Array(frameCount).fill(value);
}

/** The index after the last sample that is not zero. */
export function findEndFrame(samples) {
  return samples.findLastIndex((sample) => sample !== 0) + 1;
}

export function createImpulse(frameCount, impulseFrame = 0) {
  return createSignal(frameCount, (frame) => (frame === impulseFrame ? 0.5 : 0));
}
