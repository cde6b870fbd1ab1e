import { clampToRange, clampToUnit, GAIN_RANGE_DB, type Range } from '../domain/limits';

/** Describes the value behind a knob or a fader. Declare each one as a module constant. */
export type Parameter = {
  range: Range;
  /** Every value is a multiple of this. */
  step: number;
  /** A coarser step for drags; `step` still applies to a typed value. */
  dragStep?: number;
  /** Detents: the only values allowed, ascending, and evenly spaced along the travel. */
  values?: readonly number[];
  /** Restored by a double tap. */
  defaultValue: number;
  /** value = min + span × position ^ exponent. Above 1 spreads out the low end; default 1. */
  taperExponent?: number;
  /** The knob's scale lights from the center. */
  isBipolar?: boolean;
  /** Shown when the value is typed, and read after it by a screen reader. */
  unit?: string;
  /** The screen reader's increment; by default a twentieth of the travel. */
  accessibilityStep?: number;
  formatValue: (value: number) => string;
};

const ACCESSIBILITY_POSITION_STEP = 1 / 20;
const MINUS_SIGN = '−';

function findNearestIndex(values: readonly number[], value: number): number {
  const distances = values.map((candidate) => Math.abs(candidate - value));
  return distances.indexOf(Math.min(...distances));
}

/** Clamps `value` and rounds it to the step, without floating-point residue or negative zero. */
export function constrainValue(parameter: Parameter, value: number): number {
  if (parameter.values) return parameter.values[findNearestIndex(parameter.values, value)];
  const roundedValue = Number((Math.round(value / parameter.step) * parameter.step).toFixed(6));
  return clampToRange(roundedValue, parameter.range);
}

/** The position along the control's travel, from 0 to 1. */
export function convertValueToPosition(parameter: Parameter, value: number): number {
  const { range, values, taperExponent = 1 } = parameter;
  if (values) return findNearestIndex(values, value) / (values.length - 1);
  const fraction = (clampToRange(value, range) - range.min) / (range.max - range.min);
  return fraction ** (1 / taperExponent);
}

export function convertPositionToValue(parameter: Parameter, position: number): number {
  const { range, values, taperExponent = 1, dragStep = parameter.step } = parameter;
  const clampedPosition = clampToUnit(position);
  if (values) return values[Math.round(clampedPosition * (values.length - 1))];
  const value = range.min + (range.max - range.min) * clampedPosition ** taperExponent;
  return constrainValue(parameter, Math.round(value / dragStep) * dragStep);
}

/** One screen reader increment, which is at least one step. */
export function getAdjacentValue(parameter: Parameter, value: number, direction: 1 | -1): number {
  const { values } = parameter;
  if (values) return values[findNearestIndex(values, value) + direction] ?? value;
  const position = convertValueToPosition(parameter, value);
  const target = convertPositionToValue(
    parameter,
    position + direction * ACCESSIBILITY_POSITION_STEP,
  );
  const distance =
    parameter.accessibilityStep ?? Math.max(Math.abs(target - value), parameter.step);
  return constrainValue(parameter, value + direction * distance);
}

/** Reads "92.5", "92,5", "+3", "−6" and "-6 dB". Returns null for anything but one number. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(/[−–]/, '-').replace(',', '.');
  const match = /^([+-]?)\s*(\d+\.?\d*|\.\d+)\s*[a-z%]*$/i.exec(normalizedText);
  return match ? Number(match[1] + match[2]) : null;
}

/** "+3.0", "0.0" or "−4.5", with a typographic minus sign. */
export function formatSigned(value: number, fractionDigits: number): string {
  const magnitude = Math.abs(value).toFixed(fractionDigits);
  if (Number(magnitude) === 0) return magnitude;
  return (value > 0 ? '+' : MINUS_SIGN) + magnitude;
}

/** A level in dB, shown without its unit. */
export const GAIN_PARAMETER: Parameter = {
  range: GAIN_RANGE_DB,
  step: 0.1,
  defaultValue: 0,
  taperExponent: 0.45,
  unit: 'dB',
  accessibilityStep: 1,
  formatValue: (gainDb) => (gainDb <= GAIN_RANGE_DB.min ? 'Off' : formatSigned(gainDb, 1)),
};

/** `formatValue` followed by the unit, unless the text already ends in a word or a symbol. */
export function formatValueWithUnit(parameter: Parameter, value: number): string {
  const text = parameter.formatValue(value);
  return parameter.unit && /\d$/.test(text) ? `${text} ${parameter.unit}` : text;
}

const FINE_DRAG_GAIN = 0.2;
const FINE_DRAG_SPEED = 30;
const FULL_DRAG_SPEED = 260;

/** The factor on a drag's distance at `speed` points per second: slow drags are finer. */
export function getDragGain(speed: number): number {
  const amount = (speed - FINE_DRAG_SPEED) / (FULL_DRAG_SPEED - FINE_DRAG_SPEED);
  return FINE_DRAG_GAIN + (1 - FINE_DRAG_GAIN) * clampToUnit(amount);
}
