import { formatSigned, GAIN_PARAMETER, type Parameter } from '../../controls';
import { ENVELOPE_RANGE_MS, EQ_RANGE_DB, PITCH_RANGE_SEMITONES } from '../../domain/limits';
import type { NumericPadSetting } from '../../domain/pad';
import { DEFAULT_PAD_SETTINGS } from '../../domain/project';

export type PadKnobSpec = {
  label: string;
  parameter: Parameter;
  /** The knob's value for a setting of 1; 1 by default. */
  scale?: number;
};

const EQ_PARAMETER: Parameter = {
  range: EQ_RANGE_DB,
  step: 0.1,
  defaultValue: 0,
  isBipolar: true,
  unit: 'dB',
  accessibilityStep: 1,
  formatValue: (gainDb) => formatSigned(gainDb, 1),
};

const PITCH_PARAMETER: Parameter = {
  range: PITCH_RANGE_SEMITONES,
  step: 0.01,
  dragStep: 1,
  defaultValue: 0,
  isBipolar: true,
  unit: 'semitones',
  accessibilityStep: 1,
  formatValue: (semitones) =>
    Number.isInteger(semitones) ? `${formatSigned(semitones, 0)} st` : formatSigned(semitones, 2),
};

const SUSTAIN_PARAMETER: Parameter = {
  range: { min: 0, max: 100 },
  step: 1,
  defaultValue: DEFAULT_PAD_SETTINGS.sustain * 100,
  unit: '%',
  formatValue: (percentage) => `${Math.round(percentage)}%`,
};

function createTimeParameter(defaultValue: number): Parameter {
  return {
    range: ENVELOPE_RANGE_MS,
    step: 1,
    defaultValue,
    taperExponent: 3,
    unit: 'ms',
    formatValue: (durationMs) => `${durationMs} ms`,
  };
}

export const PAD_KNOBS: Record<NumericPadSetting, PadKnobSpec> = {
  eqLowDb: { label: 'Low', parameter: EQ_PARAMETER },
  eqMidDb: { label: 'Mid', parameter: EQ_PARAMETER },
  eqHighDb: { label: 'High', parameter: EQ_PARAMETER },
  pitchSemitones: { label: 'Pitch', parameter: PITCH_PARAMETER },
  gainDb: { label: 'Level', parameter: GAIN_PARAMETER },
  attackMs: { label: 'Attack', parameter: createTimeParameter(DEFAULT_PAD_SETTINGS.attackMs) },
  decayMs: { label: 'Decay', parameter: createTimeParameter(DEFAULT_PAD_SETTINGS.decayMs) },
  sustain: { label: 'Sustain', parameter: SUSTAIN_PARAMETER, scale: 100 },
  releaseMs: { label: 'Release', parameter: createTimeParameter(DEFAULT_PAD_SETTINGS.releaseMs) },
};
