import type { Canvas, CanvasKit, Paint, Shader } from 'canvaskit-wasm';

import { WALNUT_SHADER } from '../../src/body/frame/walnutShader';
import { colors, mixColors, palette } from '../../src/controls/theme';

/** Every drawing is this many units wide and high. */
export const ARTWORK_SIZE = 160;

const CENTER = ARTWORK_SIZE / 2;
const FRAME_WIDTH = 17;
const BAR_COUNT = 40;
const TRACK_COLORS = [palette[4], palette[5], palette[7], palette[2]];

export type Drawing = (canvas: Canvas) => void;

type Artwork = Record<
  'drawBox' | 'drawRoundedBox' | 'drawWood' | 'drawDial' | 'drawSymbol',
  Drawing
>;

export function createArtwork(kit: CanvasKit): Artwork {
  function createPaint(fill: string | Shader, { strokeWidth = 0, blur = 0 } = {}): Paint {
    const paint = new kit.Paint();
    paint.setAntiAlias(true);
    if (typeof fill === 'string') paint.setColor(kit.parseColorString(fill));
    else paint.setShader(fill);
    if (strokeWidth > 0) paint.setStyle(kit.PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(kit.StrokeCap.Round);
    if (blur > 0) paint.setMaskFilter(kit.MaskFilter.MakeBlur(kit.BlurStyle.Normal, blur, true));
    return paint;
  }

  function createGradient(top: number, bottom: number, stops: string[]): Paint {
    const stopColors = stops.map((color) => kit.parseColorString(color));
    return createPaint(
      kit.Shader.MakeLinearGradient([0, top], [0, bottom], stopColors, null, kit.TileMode.Clamp),
    );
  }

  function createWoodPaint(size: number): Paint {
    const effect = kit.RuntimeEffect.Make(WALNUT_SHADER);
    if (effect === null) throw new Error('WALNUT_SHADER does not compile');
    return createPaint(effect.makeShader([size, size, FRAME_WIDTH, FRAME_WIDTH]));
  }

  /** Four decaying hits around the origin, one for each track. */
  function drawWaveform(canvas: Canvas, barColors: readonly string[]): void {
    const barsPerHit = BAR_COUNT / barColors.length;
    for (let index = 0; index < BAR_COUNT; index++) {
      const halfLength = 9 * Math.exp(-0.24 * (index % barsPerHit));
      const paint = createPaint(barColors[Math.floor(index / barsPerHit)], { strokeWidth: 3 });
      canvas.drawLine(0, -38 - halfLength, 0, -38 + halfLength, paint);
      canvas.rotate(360 / BAR_COUNT, 0, 0);
    }
  }

  /** A loop pad with a radius of 54 units, around the origin. */
  function drawLoop(canvas: Canvas): void {
    canvas.drawCircle(0, 1.4, 54.4, createPaint('#ffffff'));
    canvas.drawCircle(0, 0, 54, createGradient(-54, 54, ['#050505', '#211f1c']));
    drawWaveform(canvas, TRACK_COLORS);
    canvas.drawCircle(0, 0, 23, createPaint('#f2591e66', { blur: 3 }));
    canvas.drawCircle(0, 1.2, 22, createPaint(mixColors(colors.accent, '#000000', 0.5)));
    canvas.drawCircle(0, -0.8, 22, createGradient(-23, 21, ['#ffc4a3', '#d8430c']));
    canvas.drawCircle(
      0,
      -0.3,
      21.2,
      createGradient(-22, 21, ['#ff8146', colors.accent, '#dc480f']),
    );
  }

  function drawBox(canvas: Canvas): void {
    const far = ARTWORK_SIZE - FRAME_WIDTH;
    const panel = kit.RRectXY(kit.LTRBRect(FRAME_WIDTH, FRAME_WIDTH, far, far), 20, 20);
    canvas.drawPaint(createWoodPaint(ARTWORK_SIZE));
    canvas.drawPaint(createGradient(0, ARTWORK_SIZE, ['#ffe2b824', '#00000030']));
    canvas.drawRRect(panel, createPaint('#1c0f06', { strokeWidth: 2.4 }));
    canvas.drawRRect(panel, createGradient(FRAME_WIDTH, far, ['#f7f3e8', '#dfd8c8']));
    canvas.clipRRect(panel, kit.ClipOp.Intersect, true);
    canvas.translate(0, 1.5);
    canvas.drawRRect(panel, createPaint('#3a200f66', { strokeWidth: 3, blur: 1.8 }));
    canvas.translate(CENTER, CENTER - 1.5);
    drawLoop(canvas);
  }

  /** Android shows a circle of 61% of an adaptive icon's width whatever the launcher's mask. */
  function transformToSafeZone(canvas: Canvas): void {
    canvas.translate(CENTER, CENTER);
    canvas.scale(0.72, 0.72);
  }

  return {
    drawBox,
    drawRoundedBox(canvas) {
      const outline = kit.RRectXY(kit.LTRBRect(0, 0, ARTWORK_SIZE, ARTWORK_SIZE), 36, 36);
      canvas.clipRRect(outline, kit.ClipOp.Intersect, true);
      drawBox(canvas);
    },
    drawWood(canvas) {
      // The middle of a long board, away from the miters.
      canvas.translate(-1000, 0);
      canvas.drawPaint(createWoodPaint(4000));
    },
    drawDial(canvas) {
      transformToSafeZone(canvas);
      canvas.drawCircle(0, 0, 62.4, createPaint('#1c0f06'));
      canvas.drawCircle(0, 0, 61, createGradient(-61, 61, ['#f7f3e8', '#dfd8c8']));
      drawLoop(canvas);
    },
    drawSymbol(canvas) {
      transformToSafeZone(canvas);
      drawWaveform(
        canvas,
        TRACK_COLORS.map(() => '#ffffff'),
      );
      canvas.drawCircle(0, 0, 21, createPaint('#ffffff'));
    },
  };
}
