import {
  ImageFormat,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  TileMode,
  type SkCanvas,
  type SkPaint,
  type SkPoint,
  type SkShader,
} from '@shopify/react-native-skia';
import { PixelRatio } from 'react-native';

const JPEG_QUALITY = 94;

export type Texture = { uri: string };

export type TextureSpec = {
  /** In points, as are the coordinates that `draw` uses. */
  width: number;
  height: number;
  /** Pixels per point; the screen's by default. */
  scale?: number;
  /** PNG by default. JPEG is far smaller for an opaque, noisy material. */
  format?: ImageFormat.PNG | ImageFormat.JPEG;
  draw: (canvas: SkCanvas) => void;
};

/**
 * Rasterizes a Skia drawing for an `Image`. Unlike a live `Canvas`, the result holds no GPU
 * surface of its own, so any number of controls can show it.
 */
export function renderTexture(spec: TextureSpec): Texture {
  const {
    width,
    height,
    scale = Math.max(2, PixelRatio.get()),
    format = ImageFormat.PNG,
    draw,
  } = spec;
  const pixelWidth = Math.max(1, Math.ceil(width * scale));
  const pixelHeight = Math.max(1, Math.ceil(height * scale));
  const surface = Skia.Surface.Make(pixelWidth, pixelHeight);
  if (surface === null) {
    throw new Error(`Cannot allocate a ${pixelWidth} x ${pixelHeight} texture surface`);
  }
  const canvas = surface.getCanvas();
  canvas.scale(pixelWidth / width, pixelHeight / height);
  draw(canvas);
  const image = surface.makeImageSnapshot();
  const mimeType = format === ImageFormat.JPEG ? 'image/jpeg' : 'image/png';
  const uri = `data:${mimeType};base64,${image.encodeToBase64(format, JPEG_QUALITY)}`;
  image.dispose();
  surface.dispose();
  return { uri };
}

const texturesByKey = new Map<string, Texture>();

/** `renderTexture`, cached for the process lifetime. `key` must identify the whole drawing. */
export function getTexture(key: string, spec: TextureSpec): Texture {
  const texture = texturesByKey.get(key) ?? renderTexture(spec);
  texturesByKey.set(key, texture);
  return texture;
}

export function createFillPaint(fill: string | SkShader): SkPaint {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  if (typeof fill === 'string') {
    paint.setColor(Skia.Color(fill));
  } else {
    paint.setShader(fill);
  }
  return paint;
}

export function createStrokePaint(fill: string | SkShader, strokeWidth: number): SkPaint {
  const paint = createFillPaint(fill);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(strokeWidth);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

/** `positions` run from 0 to 1; without them the colors are evenly spaced. */
export type GradientStops = { colors: readonly string[]; positions?: number[] };

function parseColors(stops: GradientStops): Float32Array[] {
  return stops.colors.map((color) => Skia.Color(color));
}

export function createLinearShader(start: SkPoint, end: SkPoint, stops: GradientStops): SkShader {
  const positions = stops.positions ?? null;
  return Skia.Shader.MakeLinearGradient(start, end, parseColors(stops), positions, TileMode.Clamp);
}

export function createRadialShader(
  center: SkPoint,
  radius: number,
  stops: GradientStops,
): SkShader {
  const positions = stops.positions ?? null;
  const colors = parseColors(stops);
  return Skia.Shader.MakeRadialGradient(center, radius, colors, positions, TileMode.Clamp);
}

export function createSweepShader(center: SkPoint, stops: GradientStops): SkShader {
  const positions = stops.positions ?? null;
  const colors = parseColors(stops);
  return Skia.Shader.MakeSweepGradient(center.x, center.y, colors, positions, TileMode.Clamp);
}
