import type { SkCanvas } from '@shopify/react-native-skia';

import {
  createFillPaint,
  createLinearShader,
  createRadialShader,
  createStrokePaint,
  createSweepShader,
  getTexture,
  type GradientStops,
  type Texture,
} from './texture';

const ORIGIN = { x: 0, y: 0 };

/** Caches a round part. `draw` works around the origin, where the radius is 1. */
export function getDiscTexture(
  name: string,
  size: number,
  draw: (canvas: SkCanvas) => void,
): Texture {
  return getTexture(`${name} ${size}`, {
    width: size,
    height: size,
    draw(canvas) {
      canvas.translate(size / 2, size / 2);
      canvas.scale(size / 2, size / 2);
      draw(canvas);
    },
  });
}

function createVerticalPaint(colors: string[]): ReturnType<typeof createFillPaint> {
  return createFillPaint(createLinearShader({ x: -0.3, y: -1 }, { x: 0.3, y: 1 }, { colors }));
}

function drawKnurl(canvas: SkCanvas, ridgeCount: number, ridge: string, groove: string): void {
  canvas.drawCircle(0, 0, 1, createFillPaint(groove));
  const paint = createStrokePaint(ridge, Math.PI / ridgeCount);
  for (let index = 0; index < ridgeCount; index++) {
    canvas.drawLine(0, -0.8, 0, -1 + Math.PI / ridgeCount / 2, paint);
    canvas.rotate(360 / ridgeCount, 0, 0);
  }
}

const SPUN_METAL_COLORS = ['#fafafa', '#a9a6a0', '#f1f0ed', '#b5b2ac', '#fafafa', '#a19e98'];

export function drawSpunMetal(canvas: SkCanvas, radius: number): void {
  const colors = [...SPUN_METAL_COLORS, '#eeede9', '#b5b2ac', '#fafafa'];
  canvas.save();
  canvas.rotate(-70, 0, 0);
  canvas.drawCircle(0, 0, radius, createFillPaint(createSweepShader(ORIGIN, { colors })));
  canvas.restore();
}

function drawMetalKnobCap(canvas: SkCanvas): void {
  const faceRadius = 0.9;
  const grooveCount = 26;
  drawKnurl(canvas, 90, '#dedad2', '#77726a');
  canvas.drawCircle(0, 0, 1, createVerticalPaint(['#ffffff22', '#00000000', '#00000044']));
  canvas.drawCircle(0, 0, faceRadius + 0.015, createVerticalPaint(['#ffffff', '#8a867e']));
  drawSpunMetal(canvas, faceRadius - 0.01);
  const groovePaint = createStrokePaint('#0000000d', 0.014);
  for (let index = 1; index < grooveCount; index++) {
    canvas.drawCircle(0, 0, (faceRadius * index) / grooveCount, groovePaint);
  }
}

function drawDarkKnobCap(canvas: SkCanvas): void {
  drawKnurl(canvas, 36, '#423e39', '#1c1a18');
  canvas.drawCircle(0, 0, 0.83, createVerticalPaint(['#8b857c', '#2a2724', '#1c1a18']));
  canvas.drawCircle(0, 0.02, 0.79, createVerticalPaint(['#57514a', '#262320']));
}

export function getKnobCapTexture(variant: 'dark' | 'metal', size: number): Texture {
  const draw = variant === 'metal' ? drawMetalKnobCap : drawDarkKnobCap;
  return getDiscTexture(`${variant} knob cap`, size, draw);
}

export function getSpunMetalTexture(size: number): Texture {
  return getDiscTexture('spun metal', size, (canvas) => drawSpunMetal(canvas, 1));
}

export function getScrewTexture(size: number): Texture {
  return getDiscTexture('screw', size, (canvas) => {
    const brass = createRadialShader({ x: -0.3, y: -0.4 }, 1.6, { colors: ['#f6e2ab', '#9a7a38'] });
    canvas.drawCircle(0, 0, 1, createFillPaint(brass));
    canvas.drawLine(-0.56, -0.66, 0.56, 0.66, createStrokePaint('#4a3a1c', 0.3));
  });
}

/** A translucent dome, so that one texture shades rubber of every color. */
export function getRubberTexture(): Texture {
  return getDiscTexture('rubber', 32, (canvas) => {
    const dome = createRadialShader({ x: 0, y: -0.4 }, 1.72, {
      colors: ['#ffffff47', '#ffffff00', '#00000000', '#00000020'],
      positions: [0, 0.7, 0.701, 1],
    });
    canvas.drawPaint(createFillPaint(dome));
  });
}

/** The diagonal reflection in the top left corner of a display. */
export function getGlassTexture(): Texture {
  const size = 160;
  return getTexture('glass', {
    width: size,
    height: size,
    scale: 2,
    draw(canvas) {
      const end = { x: size * 0.355, y: size * 0.33 };
      const stops = { colors: ['#ffffff16', '#ffffff0f', '#ffffff00'], positions: [0, 0.99, 1] };
      canvas.drawPaint(createFillPaint(createLinearShader(ORIGIN, end, stops)));
    },
  });
}

export const GRILLE_PITCH = 7;

export function getGrilleTexture(columnCount: number, rowCount: number): Texture {
  return getTexture(`grille ${columnCount} ${rowCount}`, {
    width: columnCount * GRILLE_PITCH,
    height: rowCount * GRILLE_PITCH,
    draw(canvas) {
      const rimPaint = createFillPaint('#ffffffb0');
      const holePaint = createFillPaint('#26221e');
      for (let index = 0; index < columnCount * rowCount; index++) {
        const x = ((index % columnCount) + 0.5) * GRILLE_PITCH;
        const y = (Math.floor(index / columnCount) + 0.5) * GRILLE_PITCH;
        canvas.drawCircle(x, y + 0.6, 2, rimPaint);
        canvas.drawCircle(x, y, 1.7, holePaint);
      }
    },
  });
}

const GRADIENT_SIZE = 64;

/** A top-to-bottom gradient; `slant` is its horizontal travel as a fraction of the width. */
export function getGradientTexture(stops: GradientStops, slant = 0): Texture {
  const start = { x: (GRADIENT_SIZE * (1 - slant)) / 2, y: 0 };
  const end = { x: (GRADIENT_SIZE * (1 + slant)) / 2, y: GRADIENT_SIZE };
  return getTexture(`gradient ${stops.colors} ${stops.positions} ${slant}`, {
    width: GRADIENT_SIZE,
    height: GRADIENT_SIZE,
    scale: 1,
    draw: (canvas) => canvas.drawPaint(createFillPaint(createLinearShader(start, end, stops))),
  });
}
