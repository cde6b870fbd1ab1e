import type { SkCanvas } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';

import {
  applyOpacity,
  colors,
  createStrokePaint,
  renderTexture,
  TextureImage,
} from '../../controls';
import { getThumbnailLevels, type Thumbnail } from '../../domain/thumbnail';

const VIEW_BOX_SIZE = 64;
const INNER_RADIUS = 13;
const MIN_BAR_LENGTH = 1;
const MAX_BAR_LENGTH = 13;
const INK = applyOpacity(colors.ink, 0.74);

function drawBars(canvas: SkCanvas, thumbnail: Thumbnail, color: string): void {
  const levels = getThumbnailLevels(thumbnail);
  const paint = createStrokePaint(color, 1.6);
  for (const level of levels) {
    const length = MIN_BAR_LENGTH + level * (MAX_BAR_LENGTH - MIN_BAR_LENGTH);
    canvas.drawLine(0, -INNER_RADIUS, 0, -INNER_RADIUS - length, paint);
    canvas.rotate(360 / levels.length, 0, 0);
  }
}

type ProjectThumbnailProps = { thumbnail: Thumbnail; size: number; color?: string };

export const ProjectThumbnail = memo(function ProjectThumbnail({
  thumbnail,
  size,
  color = INK,
}: ProjectThumbnailProps): ReactElement {
  const texture = renderTexture({
    width: size,
    height: size,
    draw(canvas) {
      canvas.translate(size / 2, size / 2);
      canvas.scale(size / VIEW_BOX_SIZE, size / VIEW_BOX_SIZE);
      drawBars(canvas, thumbnail, color);
    },
  });
  return <TextureImage texture={texture} style={{ width: size, height: size }} />;
});
