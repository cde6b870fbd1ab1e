import { DEFAULT_ONSET_SENSITIVITY } from '../../src/domain/pad';
import { createEngineHarness } from '../support/engineHarness';
import { createNoise, createNoiseSource, createSignal, createSine } from '../support/signals';

const { exp, min, sin, PI } = Math;

const FRAME_COUNT = 96_000;
/** Unrelated to any analysis hop. */
const HIT_FRAMES = [5003, 19_111, 33_777, 48_050, 61_999, 77_333];

/** Each of these maps the seconds since a hit, and the hit's index, to a sample. */
const getNoiseSample = createNoiseSource(1);
const getSnareSample = (seconds) =>
  getNoiseSample(Math.round(seconds * 48_000)) * exp(-seconds / 0.04);
const getKickSample = (seconds) =>
  sin(2 * PI * (50 * seconds + 2 * (1 - exp(-seconds / 0.03)))) * exp(-seconds / 0.1);

function createString(notesHz, harmonicCount, attackSeconds) {
  return (seconds, index) => {
    let sample = 0;
    for (let harmonic = 1; harmonic <= harmonicCount; harmonic++) {
      const decay = exp(-seconds * (2 + 0.6 * harmonic));
      sample += (decay * sin(2 * PI * notesHz[index] * harmonic * seconds + harmonic)) / harmonic;
    }
    return 0.1 * min(1, seconds / attackSeconds) * sample;
  };
}

/** Every hit rings to the end. */
function createHits(getSample, hitFrames = HIT_FRAMES) {
  const samples = new Float32Array(FRAME_COUNT);
  hitFrames.forEach((hitFrame, index) => {
    for (let frame = hitFrame; frame < FRAME_COUNT; frame++) {
      samples[frame] += getSample((frame - hitFrame) / 48_000, index);
    }
  });
  return samples;
}

async function detectMarkerFrames(channels, sensitivity = DEFAULT_ONSET_SENSITIVITY) {
  const { engine, finishJob, loadSamples } = createEngineHarness();
  await loadSamples('source', channels);
  const { onsets } = await finishJob(engine.detectOnsets({ audioId: 'source' }));
  return onsets
    .filter((onset) => onset.minSensitivity <= sensitivity)
    .map((onset) => Math.round(onset.seconds * 48_000));
}

/** One marker in the 2 ms before each hit. */
function expectMarkersBeforeHits(markerFrames) {
  expect(markerFrames).toHaveLength(HIT_FRAMES.length);
  const leadFrames = markerFrames.map((frame, index) => HIT_FRAMES[index] - frame);
  expect(leadFrames.filter((lead) => lead < 0 || lead > 96)).toEqual([]);
}

test.each([
  ['snare', getSnareSample],
  ['sine kick', getKickSample],
  ['plucked string', createString([82, 110, 147, 196, 247, 330], 20, 0.001)],
  ['piano note', createString([262, 330, 392, 523, 494, 175], 8, 0.003)],
])('puts one marker just before each %s', async (_name, getSample) => {
  expectMarkersBeforeHits(await detectMarkerFrames([createHits(getSample)]));
});

test('finds the hits of a recording at -50 dB over its background noise', async () => {
  const background = createNoise(2, FRAME_COUNT, 3e-5);
  const samples = createHits(getSnareSample).map(
    (sample, frame) => 0.006 * sample + background[frame],
  );

  expectMarkersBeforeHits(await detectMarkerFrames([samples]));
});

test('finds hits whose channels have opposite polarity', async () => {
  const left = createHits(getSnareSample);

  expectMarkersBeforeHits(await detectMarkerFrames([left, left.map((sample) => -sample)]));
});

test('marks no onset where a tone is cut off', async () => {
  const getGatedToneSample = (seconds) =>
    seconds < 0.1507 ? 0.5 * sin(2 * PI * 330 * seconds) : 0;

  expectMarkersBeforeHits(await detectMarkerFrames([createHits(getGatedToneSample)]));
});

test('finds a hit at frame 0', async () => {
  expect(await detectMarkerFrames([createHits(getSnareSample, [0])])).toEqual([0]);
});

test.each([55, 220, 880])('marks only the start of a %i Hz tone with vibrato', async (pitchHz) => {
  const samples = createSignal(FRAME_COUNT, (frame) => {
    const seconds = frame / 48_000;
    const phase = 2 * PI * pitchHz * (seconds + 0.001 * sin(2 * PI * 6 * seconds));
    let sample = 0;
    for (let harmonic = 1; harmonic <= 16; harmonic++) sample += sin(harmonic * phase) / harmonic;
    return 0.2 * sample;
  });

  expect(await detectMarkerFrames([samples])).toEqual([0]);
});

test('drops the quiet hits first as the sensitivity falls', async () => {
  const samples = createHits(
    (seconds, index) => (index % 2 === 0 ? 1 : 0.03) * getSnareSample(seconds),
  );

  expect(await detectMarkerFrames([samples], 0.5)).toHaveLength(6);
  expect(await detectMarkerFrames([samples], 0.08)).toHaveLength(3);
});

test('marks only the start of steady noise', async () => {
  // This seed's spectral flux has two peaks above the default threshold, at 3.0 and 3.7 s.
  const noise = createNoise(54, 10 * 48_000);

  expect(await detectMarkerFrames([noise])).toEqual([0]);
});

test('finds nothing in silence', async () => {
  expect(await detectMarkerFrames([new Float32Array(FRAME_COUNT)], 1)).toEqual([]);
});

test('accepts audio that is shorter than its analysis window', async () => {
  expect(await detectMarkerFrames([createSine(3000, 200)])).toEqual([0]);
});
