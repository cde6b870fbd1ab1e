import { WaveFile } from 'wavefile';

const { cos, exp, floor, sin, PI } = Math;

const SAMPLE_RATE = 48_000;
const FRAMES_PER_HIT = SAMPLE_RATE / 2;

type Drum = { frequencyHz: number; toneLevel: number; noiseLevel: number; decaySeconds: number };

const KICK: Drum = { frequencyHz: 60, toneLevel: 0.7, noiseLevel: 0.08, decaySeconds: 0.11 };
const SNARE: Drum = { frequencyHz: 190, toneLevel: 0.3, noiseLevel: 0.4, decaySeconds: 0.08 };
const HAT: Drum = { frequencyHz: 0, toneLevel: 0, noiseLevel: 0.3, decaySeconds: 0.05 };
const PHRASE = [KICK, HAT, SNARE, KICK, HAT, SNARE];

/** A WAV file of `hitCount` drum hits, one every half second from its first frame. */
export function createDrumBreakWav(hitCount: number): Uint8Array {
  let noiseState = 1;
  const samples = Float32Array.from({ length: hitCount * FRAMES_PER_HIT }, (_, frame) => {
    const hitIndex = floor(frame / FRAMES_PER_HIT);
    const drum = PHRASE[hitIndex % PHRASE.length];
    const seconds = (frame % FRAMES_PER_HIT) / SAMPLE_RATE;
    noiseState = (noiseState * 16_807) % 2_147_483_647;
    const noise = drum.noiseLevel * (noiseState / 2 ** 30 - 1);
    const tone = drum.toneLevel * sin(2 * PI * drum.frequencyHz * seconds);
    const swell = 0.7 + 0.3 * cos(hitIndex / 9);
    return swell * (tone + noise) * exp(-seconds / drum.decaySeconds);
  });
  const file = new WaveFile();
  file.fromScratch(1, SAMPLE_RATE, '32f', samples);
  return file.toBuffer();
}
