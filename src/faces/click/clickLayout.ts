import { CLICK_VOICES } from '../../domain/clickPattern';

export type ClickLayout = {
  tempoHeight: number;
  cellHeight: number;
  rowGap: number;
  selectorHeight: number;
};

export const COUNT_ROW_HEIGHT = 23;
export const VOICE_LABEL_HEIGHT = 17;
export const LINE_GAP = 8;
/** Room for the sides of the last row's keys. */
export const GRID_BOTTOM_PADDING = 4;

/** The tempo controls stand in one row, or stack beside a large dial when this range fits. */
const SINGLE_ROW_HEIGHT = 72;
export const STACKED_HEIGHT_RANGE = { min: 128, max: 164 };
const PREFERRED_CELL_HEIGHT = 44;
const MAX_CELL_HEIGHT = 54;
const SELECTOR_LABEL_HEIGHT = 17;
const HINT_HEIGHT = 19;
const SECTION_COUNT = 4;

/** Divides the face's height. The tempo section shrinks first, and then the steps. */
export function getClickLayout(height: number, isShort: boolean, lineCount: number): ClickLayout {
  const isWrapped = lineCount > 1;
  const selectorHeight = isShort ? 36 : 42;
  const rowGap = isWrapped ? 5 : isShort ? 6 : 9;
  const sectionGap = isShort ? 7 : 15;
  const rowCount = lineCount * CLICK_VOICES.length;
  const fixedHeight =
    2 * (SELECTOR_LABEL_HEIGHT + selectorHeight) +
    HINT_HEIGHT +
    GRID_BOTTOM_PADDING +
    (SECTION_COUNT - 1) * sectionGap +
    lineCount * COUNT_ROW_HEIGHT +
    (lineCount - 1) * LINE_GAP +
    rowCount * (rowGap + (isWrapped ? 0 : VOICE_LABEL_HEIGHT));

  const flexibleHeight = height - fixedHeight;
  const spareHeight = flexibleHeight - rowCount * PREFERRED_CELL_HEIGHT;
  const tempoHeight =
    spareHeight < STACKED_HEIGHT_RANGE.min
      ? SINGLE_ROW_HEIGHT
      : Math.min(spareHeight, STACKED_HEIGHT_RANGE.max);
  const cellHeight = Math.min(
    MAX_CELL_HEIGHT,
    Math.floor((flexibleHeight - tempoHeight) / rowCount),
  );
  return { tempoHeight, cellHeight, rowGap, selectorHeight };
}
