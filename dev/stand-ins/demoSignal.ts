import { convertTicksToSeconds, TICKS_PER_QUARTER } from '../../src/domain/musicalTime';

type Part = {
  /** MIDI note numbers for each eighth note of a repeating phrase. */
  steps: number[][];
  decaySeconds: number;
  /** Amplitude of each harmonic, starting at the fundamental. */
  harmonics: number[];
};

const TICKS_PER_STEP = TICKS_PER_QUARTER / 2;
const ATTACK_SECONDS = 0.002;
const RELEASE_SECONDS = 0.02;
const AMPLITUDE = 0.22;

const A_MINOR = [57, 60, 64];
const G_MAJOR = [55, 59, 62];

/** Bass, chords, a melody and an arpeggio, which fit together. */
const PARTS: Part[] = [
  {
    steps: [[45], [], [45], [52], [43], [], [43], [40]],
    decaySeconds: 0.22,
    harmonics: [1, 0.6, 0.3, 0.15],
  },
  {
    steps: [[], A_MINOR, [], A_MINOR, [], G_MAJOR, [], G_MAJOR],
    decaySeconds: 0.1,
    harmonics: [0.5, 0.2, 0.1],
  },
  {
    steps: [[76], [], [72], [74], [], [71], [67], []],
    decaySeconds: 0.2,
    harmonics: [0.9, 0, 0.2],
  },
  {
    steps: [[81], [76], [84], [76], [79], [74], [83], [74]],
    decaySeconds: 0.07,
    harmonics: [0.6, 0, 0, 0.12],
  },
];

/** One sample of a player who plays part `partIndex` (0 to 3) exactly in time with `tick`. */
export function getDemoSample(partIndex: number, tick: number, bpm: number): number {
  const { steps, decaySeconds, harmonics } = PARTS[partIndex];
  const stepNumber = Math.floor(tick / TICKS_PER_STEP);
  const seconds = convertTicksToSeconds(tick - stepNumber * TICKS_PER_STEP, bpm);
  const remainingSeconds = convertTicksToSeconds(TICKS_PER_STEP, bpm) - seconds;
  const gate = Math.min(1, seconds / ATTACK_SECONDS, remainingSeconds / RELEASE_SECONDS);

  let sum = 0;
  for (const note of steps.at(stepNumber % steps.length) ?? []) {
    const phase = 2 * Math.PI * 440 * 2 ** ((note - 69) / 12) * seconds;
    harmonics.forEach((level, index) => {
      const decay = Math.exp((-seconds * (1 + index / 2)) / decaySeconds);
      sum += level * decay * Math.sin(phase * (index + 1));
    });
  }
  return AMPLITUDE * gate * sum;
}
