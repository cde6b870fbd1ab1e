import { writeMidi, type MidiEvent } from 'midi-file';

import { formatBpm } from '../domain/formatting';
import { convertSecondsToTicks, getMeter, TICKS_PER_QUARTER } from '../domain/musicalTime';
import type { ExportPlan } from './exportPlan';

const MICROSECONDS_PER_MINUTE = 60_000_000;
const MIDI_CLOCKS_PER_QUARTER = 24;
const THIRTY_SECONDS_PER_QUARTER = 8;
const MIDDLE_C = { channel: 0, noteNumber: 60 };

function formatDecimal(value: number, maxFractionDigits: number): string {
  return String(Number(value.toFixed(maxFractionDigits)));
}

/** `gainDb` is the gain, at most 0, that was applied to all stems. */
export function formatTempoMapText(plan: ExportPlan, gainDb: number): string {
  const { name, bpm, timeSignature, tracks } = plan.project;
  const barCount = convertSecondsToTicks(plan.seconds, bpm) / getMeter(timeSignature).ticksPerBar;
  const gainReason = gainDb < 0 ? ' (all stems were lowered so that none clips)' : '';
  const unstretchedLoopLines = tracks.flatMap(({ loop }, trackIndex) =>
    loop && loop.bpm !== bpm
      ? [`Loop ${trackIndex + 1}: kept at ${loop.bpm} BPM, so it does not follow the grid`]
      : [],
  );
  const lines = [
    `Project: ${name}`,
    `BPM: ${formatBpm(bpm)} (quarter notes)`,
    `Time signature: ${timeSignature}`,
    'Start: bar 1, beat 1, at the first sample of every stem',
    `Length: ${formatDecimal(barCount, 3)} bars, ${plan.seconds.toFixed(3)} s, ${plan.frameCount} samples`,
    `Format: ${plan.sampleRate} Hz, 24-bit, stereo`,
    `Gain: ${gainDb.toFixed(2)} dB${gainReason}`,
    ...unstretchedLoopLines,
  ];
  return `${lines.join('\n')}\n`;
}

/** Ableton Live imports the tempo of a MIDI file only if it holds a note. */
export function encodeTempoMapMidi({ project, seconds }: ExportPlan): Uint8Array {
  const { beatsPerBar, beatUnit, ticksPerBeat } = getMeter(project.timeSignature);
  const lengthTicks = Math.round(convertSecondsToTicks(seconds, project.bpm));
  const microsecondsPerBeat = Math.round(MICROSECONDS_PER_MINUTE / project.bpm);
  const track: MidiEvent[] = [
    { deltaTime: 0, type: 'trackName', text: 'Tempo map' },
    {
      deltaTime: 0,
      type: 'timeSignature',
      numerator: beatsPerBar,
      denominator: beatUnit,
      metronome: (MIDI_CLOCKS_PER_QUARTER * ticksPerBeat) / TICKS_PER_QUARTER,
      thirtyseconds: THIRTY_SECONDS_PER_QUARTER,
    },
    { deltaTime: 0, type: 'setTempo', microsecondsPerBeat },
    { deltaTime: 0, type: 'noteOn', ...MIDDLE_C, velocity: 1 },
    { deltaTime: lengthTicks, type: 'noteOff', ...MIDDLE_C, velocity: 0 },
    { deltaTime: 0, type: 'endOfTrack' },
  ];
  const header = { format: 0, numTracks: 1, ticksPerBeat: TICKS_PER_QUARTER } as const;
  return Uint8Array.from(writeMidi({ header, tracks: [track] }));
}
