import { WaveFile } from 'wavefile';

const { cos, exp, floor, sin, PI } = Math;

const SAMPLE_RATE = 48_000;
const FRAMES_PER_HIT = SAMPLE_RATE / 2;

type Drum = { frequencyHz: number; toneLevel: number; noiseLevel: number; decaySeconds: number };

const KICK: Drum = { frequencyHz: 60, toneLevel: 0.7, noiseLevel: 0.08, decaySeconds: 0.11 };
const SNARE: Drum = { frequencyHz: 190, toneLevel: 0.3, noiseLevel: 0.4, decaySeconds: 0.08 };
const HAT: Drum = { frequencyHz: 0, toneLevel: 0, noiseLevel: 0.3, decaySeconds: 0.05 };
const PHRASE = [KICK, HAT, SNARE, KICK, HAT, SNARE];

/** `hitCount` drum hits at 48 kHz, one every half second from its first frame. */
export function createDrumBreak(hitCount: number): Float32Array {
  let noiseState = 1;
  return new Float32Array(hitCount * FRAMES_PER_HIT).map((_, frame) => {
    const hitIndex = floor(frame / FRAMES_PER_HIT);
    const drum = PHRASE[hitIndex % PHRASE.length];
    const seconds = (frame % FRAMES_PER_HIT) / SAMPLE_RATE;
    noiseState = (noiseState * 16_807) % 2_147_483_647;
    const noise = drum.noiseLevel * (noiseState / 2 ** 30 - 1);
    const tone = drum.toneLevel * sin(2 * PI * drum.frequencyHz * seconds);
    const swell = 0.7 + 0.3 * cos(hitIndex / 9);
    return swell * (tone + noise) * exp(-seconds / drum.decaySeconds);
  });
}

export function createDrumBreakWav(hitCount: number): Uint8Array {
  const file = new WaveFile();
  const samples = new Int16Array(createDrumBreak(hitCount).map((sample) => sample * 32_767));
  file.fromScratch(1, SAMPLE_RATE, '16', samples);
  return file.toBuffer();
}
