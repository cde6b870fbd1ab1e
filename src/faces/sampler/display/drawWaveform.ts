import { Skia, type SkCanvas, type SkPaint } from '@shopify/react-native-skia';

import { applyOpacity, colors, createFillPaint, palette } from '../../../controls';
import { convertSampleToX, convertXToSample, type Viewport } from '../../waveform/viewport';
import { findSlice, type DisplayModel, type DisplaySlice } from './displayModel';

export type WaveformScene = {
  model: DisplayModel;
  viewport: Viewport;
  /** One per bar, from 0 to 1. */
  levels: readonly number[];
  width: number;
  height: number;
};

export const BAR_PITCH = 2.5;

const UNUSED_COLOR = '#57514a';
const DISCARDED_COLOR = '#7d766a';
const FLAG_SIZE = 9;
const DASH_PITCH = 6;
const BRACKET_LINE_WIDTH = 2;
const BRACKET_TAB = { width: 9, height: 15 };

const paintsByColor = new Map<string, SkPaint>();

function getPaint(color: string): SkPaint {
  const paint = paintsByColor.get(color) ?? createFillPaint(color);
  paintsByColor.set(color, paint);
  return paint;
}

function getSliceColor(slice: DisplaySlice | undefined): string {
  if (!slice) return UNUSED_COLOR;
  return slice.colorIndex === null ? DISCARDED_COLOR : palette[slice.colorIndex];
}

function fillRect(
  canvas: SkCanvas,
  color: string,
  x: number,
  y: number,
  width: number,
  height: number,
): void {
  canvas.drawRect({ x, y, width, height }, getPaint(color));
}

function drawBars(
  canvas: SkCanvas,
  { model, viewport, levels, width, height }: WaveformScene,
): void {
  const pitch = width / levels.length;
  const maxHeight = height - FLAG_SIZE;
  levels.forEach((level, index) => {
    // By its last sample, a bar that holds an attack takes the color of that attack's slice.
    const slice = findSlice(model, convertXToSample(viewport, (index + 1) * pitch, width) - 1);
    const barHeight = Math.max(1, level * maxHeight);
    const top = (height - barHeight) / 2 + FLAG_SIZE / 4;
    fillRect(canvas, getSliceColor(slice), index * pitch, top, pitch * 0.68, barHeight);
  });
}

function drawDashedLine(canvas: SkCanvas, color: string, x: number, height: number): void {
  for (let y = 0; y < height; y += DASH_PITCH)
    fillRect(canvas, color, x - 0.5, y, 1, DASH_PITCH / 2);
}

function drawFlag(canvas: SkCanvas, color: string, x: number): void {
  const corners = [
    { x: x - 0.5, y: 0 },
    { x: x + FLAG_SIZE, y: 0 },
    { x: x - 0.5, y: FLAG_SIZE },
  ];
  canvas.drawPath(Skia.PathBuilder.Make().addPoly(corners, true).build(), getPaint(color));
}

/** `direction` points into the region: 1 for the start and -1 for the end. */
function drawBracket(canvas: SkCanvas, x: number, direction: 1 | -1, height: number): void {
  const color = colors.displayText;
  const tabLeft = x - direction * (BRACKET_TAB.width / 2 - 1) - BRACKET_TAB.width / 2;
  const tab = { x: tabLeft, y: height - BRACKET_TAB.height, ...BRACKET_TAB };
  fillRect(canvas, color, x - BRACKET_LINE_WIDTH / 2, 0, BRACKET_LINE_WIDTH, height);
  fillRect(canvas, color, Math.min(x, x + direction * 6), height - 2, 6, 2);
  canvas.drawRRect({ rect: tab, rx: 2.5, ry: 2.5 }, getPaint(color));
  fillRect(canvas, colors.display, tabLeft + BRACKET_TAB.width / 2 - 0.6, tab.y + 4, 1.2, 7);
}

/** Draws at the origin. The brackets' tabs extend up to `BRACKET_TAB.width` outside the scene. */
export function drawWaveform(canvas: SkCanvas, scene: WaveformScene): void {
  const { model, viewport, width, height } = scene;
  const getX = (sample: number): number => convertSampleToX(viewport, sample, width);
  const isInView = (x: number): boolean => x > -1 && x < width + 1;
  const [startX, endX] = [getX(model.brackets.startSample), getX(model.brackets.endSample)];

  if (model.kind === 'slices') {
    const color = getSliceColor(model.slices.find((slice) => slice.padIndex === model.padIndex));
    const [left, right] = [Math.max(0, startX), Math.min(width, endX)];
    if (left < right) fillRect(canvas, applyOpacity(color, 0.16), left, 0, right - left, height);
  }
  drawBars(canvas, scene);
  for (const x of model.hintMarkers.map(getX).filter(isInView)) {
    drawDashedLine(canvas, applyOpacity(colors.displayText, 0.3), x, height);
  }
  if (isInView(startX)) drawBracket(canvas, startX, 1, height);
  if (isInView(endX)) drawBracket(canvas, endX, -1, height);
  if (model.kind === 'pad') return;

  for (const slice of model.slices) {
    const [x, color] = [getX(slice.startSample), getSliceColor(slice)];
    if (!isInView(x)) continue;
    const isOnBracket = x === startX || x === endX;
    if (model.kind === 'preview' && !isOnBracket) drawDashedLine(canvas, color, x, height);
    else if (!isOnBracket) fillRect(canvas, color, x - 0.5, 0, 1, height);
    if (slice.padIndex !== null) drawFlag(canvas, color, x);
  }
}
