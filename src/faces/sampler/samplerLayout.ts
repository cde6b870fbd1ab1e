import type { FaceLayout } from '../../controls';
import { clampToRange } from '../../domain/limits';

/** In points. */
export type SamplerLayout = {
  displayHeight: number;
  chopRowHeight: number;
  knobSize: number;
  padWidth: number;
  padHeight: number;
};

export const PAD_COLUMN_GAP = 8;
export const PAD_ROW_GAP = 10;
export const PAD_COLUMN_COUNT = 4;

const SWITCH_ROW_HEIGHT = 57;
const KNOB_READOUT_HEIGHT = 24;
const ROW_GAP_COUNT = 5;
const ROW_GAP_RANGE = { min: 7, max: 17 };
/** Points of gap per point of height above the minimum. */
const ROW_GAP_GROWTH = 1 / 25;
const MIN_FACE_HEIGHT = 460;
const DISPLAY_SHARE = 0.42;

/** The controls keep their touch size. The gaps, the display and the pads share what is left. */
export function getSamplerLayout({ width, height, isShort }: FaceLayout): SamplerLayout {
  const tallKnobSize = height > 660 ? 56 : 50;
  const knobSize = isShort ? 44 : tallKnobSize;
  const chopRowHeight = isShort ? 40 : 44;
  const rowGap = clampToRange(
    ROW_GAP_RANGE.min + (height - MIN_FACE_HEIGHT) * ROW_GAP_GROWTH,
    ROW_GAP_RANGE,
  );
  const controlsHeight = chopRowHeight + 2 * (knobSize + KNOB_READOUT_HEIGHT) + SWITCH_ROW_HEIGHT;
  const flexibleHeight = height - controlsHeight - ROW_GAP_COUNT * rowGap;
  const displayHeight = Math.round(flexibleHeight * DISPLAY_SHARE);
  return {
    displayHeight,
    chopRowHeight,
    knobSize,
    padWidth: (width - (PAD_COLUMN_COUNT - 1) * PAD_COLUMN_GAP) / PAD_COLUMN_COUNT,
    padHeight: Math.floor((flexibleHeight - displayHeight - PAD_ROW_GAP) / 2),
  };
}
