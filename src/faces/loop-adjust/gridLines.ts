import type { SampleGrid } from '../../domain/trim';
import { convertSampleToX, type Viewport } from '../waveform/viewport';

export type GridLine = { index: number; x: number };

export type RulerLabel = { text: string; x: number };

const MIN_BAR_LABEL_SPACING = 26;
const MIN_BEAT_LABEL_SPACING = 44;

/** The visible lines of `grid`, thinned by powers of two until they are `minSpacing` points apart. */
export function getGridLines(
  grid: SampleGrid,
  viewport: Viewport,
  width: number,
  minSpacing: number,
): GridLine[] {
  const spacing = (grid.intervalSamples / viewport.sampleCount) * width;
  const stride = 2 ** Math.max(0, Math.ceil(Math.log2(minSpacing / spacing)));
  const firstIndex = (viewport.startSample - 0.5 - grid.firstSample) / grid.intervalSamples;
  const lines: GridLine[] = [];
  for (let index = Math.max(0, Math.ceil(firstIndex / stride) * stride); ; index += stride) {
    const sample = Math.round(grid.firstSample + index * grid.intervalSamples);
    const x = convertSampleToX(viewport, sample, width);
    if (x > width + 0.5) return lines;
    lines.push({ index, x });
  }
}

/** Bar numbers from the take's first bar, or bar:beat once every beat has room for a label. */
export function getRulerLabels(
  { barGrid, beatGrid }: { barGrid: SampleGrid; beatGrid: SampleGrid },
  viewport: Viewport,
  width: number,
): RulerLabel[] {
  const beatSpacing = (beatGrid.intervalSamples / viewport.sampleCount) * width;
  if (beatSpacing < MIN_BEAT_LABEL_SPACING) {
    const lines = getGridLines(barGrid, viewport, width, MIN_BAR_LABEL_SPACING);
    return lines.map(({ index, x }) => ({ text: String(index + 1), x }));
  }
  const beatsPerBar = Math.round(barGrid.intervalSamples / beatGrid.intervalSamples);
  return getGridLines(beatGrid, viewport, width, MIN_BEAT_LABEL_SPACING).map(({ index, x }) => ({
    text: `${Math.floor(index / beatsPerBar) + 1}:${(index % beatsPerBar) + 1}`,
    x,
  }));
}
