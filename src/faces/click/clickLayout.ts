import { CLICK_VOICES } from '../../domain/clickPattern';
import { clampToRange } from '../../domain/limits';

export type ClickLayout = {
  tempoHeight: number;
  cellHeight: number;
  rowGap: number;
  selectorHeight: number;
};

export const COUNT_ROW_HEIGHT = 23;
export const VOICE_LABEL_HEIGHT = 17;
export const LINE_GAP = 6;

const TEMPO_HEIGHT_RANGE = { min: 70, max: 164 };
const SELECTOR_LABEL_HEIGHT = 17;
const HINT_HEIGHT = 19;
const SECTION_COUNT = 4;

/** Divides the face's height. The tempo section shrinks first, and then the steps. */
export function getClickLayout(height: number, isShort: boolean, lineCount: number): ClickLayout {
  const isWrapped = lineCount > 1;
  const selectorHeight = isShort ? 36 : 42;
  const rowGap = isWrapped ? 5 : isShort ? 6 : 9;
  const sectionGap = isShort ? 6 : 15;
  const rowCount = lineCount * CLICK_VOICES.length;
  const fixedHeight =
    2 * (SELECTOR_LABEL_HEIGHT + selectorHeight) +
    HINT_HEIGHT +
    (SECTION_COUNT - 1) * sectionGap +
    lineCount * COUNT_ROW_HEIGHT +
    (lineCount - 1) * LINE_GAP +
    rowCount * (rowGap + (isWrapped ? 0 : VOICE_LABEL_HEIGHT));

  const flexibleHeight = height - fixedHeight;
  const tempoHeight = clampToRange(flexibleHeight - rowCount * 44, TEMPO_HEIGHT_RANGE);
  const cellHeight = Math.min(54, Math.floor((flexibleHeight - tempoHeight) / rowCount));
  return { tempoHeight, cellHeight, rowGap, selectorHeight };
}
