import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, type ImageStyle, type StyleProp } from 'react-native';

import {
  createFillPaint,
  createLinearShader,
  getTexture,
  type GradientStops,
  type Texture,
} from './texture';

type TextureImageProps = { texture: Texture; style: StyleProp<ImageStyle> };

/** A decorative texture, stretched to the size that `style` gives. */
export function TextureImage({ texture, style }: TextureImageProps): ReactElement {
  return <Image aria-hidden source={texture} resizeMode="stretch" fadeDuration={0} style={style} />;
}

type TextureFillProps = { texture: Texture; borderRadius?: number };

/** Covers its parent with a texture. */
export const TextureFill = memo(function TextureFill({
  texture,
  borderRadius,
}: TextureFillProps): ReactElement {
  return <TextureImage texture={texture} style={[styles.fill, { borderRadius }]} />;
});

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

const styles = StyleSheet.create({
  fill: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' },
});
