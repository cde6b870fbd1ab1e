import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, type ImageStyle, type StyleProp } from 'react-native';

import type { Texture } from './texture';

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

const styles = StyleSheet.create({
  fill: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' },
});
