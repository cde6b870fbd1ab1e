import { PALETTE_SIZE } from './limits';
import { parseOrDefault } from './parseOrDefault';
import { projectNameSchema } from './projectName';
import { bpmSchema, colorIndexSchema, idSchema, timestampSchema } from './projectSchema';
import { BLANK_THUMBNAIL, thumbnailSchema, type Thumbnail } from './thumbnail';

/** What the project list shows. */
export type ProjectSummary = Readonly<{
  id: string;
  name: string;
  /** Null when the stored value is invalid; such a project cannot be opened. */
  bpm: number | null;
  /** Milliseconds since the Unix epoch. */
  updatedAt: number;
  colorIndex: number;
  thumbnail: Thumbnail;
}>;

/** A damaged project stays in the list. Only one without a usable ID yields null. */
export function parseProjectSummary(row: Readonly<Record<string, unknown>>): ProjectSummary | null {
  const id = parseOrDefault(idSchema, row.id, null);
  if (id === null) return null;
  return {
    id,
    name: parseOrDefault(projectNameSchema, row.name, 'Unnamed project'),
    bpm: parseOrDefault(bpmSchema, row.bpm, null),
    updatedAt: parseOrDefault(timestampSchema, row.updatedAt, 0),
    colorIndex: parseOrDefault(colorIndexSchema, row.colorIndex, 0),
    thumbnail: parseOrDefault(thumbnailSchema, row.thumbnail, BLANK_THUMBNAIL),
  };
}

/** Coprime with the palette size, so that successive projects get distant hues. */
const COLOR_STRIDE = 5;
const FIRST_COLOR_INDEX = 4;

/** The color that the fewest of `summaries` have. */
export function chooseColorIndex(summaries: readonly ProjectSummary[]): number {
  const useCounts = new Array<number>(PALETTE_SIZE).fill(0);
  for (const { colorIndex } of summaries) useCounts[colorIndex]++;
  return useCounts
    .map((_, step) => (FIRST_COLOR_INDEX + step * COLOR_STRIDE) % PALETTE_SIZE)
    .reduce((best, index) => (useCounts[index] < useCounts[best] ? index : best));
}
