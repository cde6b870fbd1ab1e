import type { SampleGrid } from '../../domain/trim';
import { convertSampleToX, type Viewport } from '../waveform/viewport';

export type GridLine = { index: number; x: number };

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
