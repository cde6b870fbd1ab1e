import { Skia, type SkCanvas } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { createFillPaint, createStrokePaint, getTexture } from './texture';
import { TextureImage } from './TextureFill';
import { colors } from './theme';

const VIEW_BOX_SIZE = 18;

/** SVG path data in an 18 by 18 box. */
type IconPaths = { fill?: string; stroke?: string };

const ICONS = {
  play: { fill: 'M4.5 2.5L15.5 9L4.5 15.5Z', stroke: 'M4.5 2.5L15.5 9L4.5 15.5Z' },
  stop: { fill: 'M3 3H15V15H3Z', stroke: 'M3 3H15V15H3Z' },
  undo: { stroke: 'M6 2L2 6l4 4M2 6h9a5 5 0 0 1 0 10H6' },
  redo: { stroke: 'M12 2l4 4l-4 4M16 6H7a5 5 0 0 0 0 10h5' },
  plus: { stroke: 'M3.5 9h11M9 3.5v11' },
  minus: { stroke: 'M3.5 9h11' },
  triangleUp: { fill: 'M9 2.5L16 15H2Z' },
  triangleDown: { fill: 'M9 15.5L16 3H2Z' },
  lock: { fill: 'M3 8H15V17H3Z', stroke: 'M5.5 8V5.5a3.5 3.5 0 0 1 7 0V8' },
  warning: { stroke: 'M9 2L17 16H1ZM9 7.5v3M9 13.3v.1' },
  microphone: {
    fill: 'M6 4a3 3 0 0 1 6 0v4a3 3 0 0 1-6 0Z',
    stroke: 'M3.5 8a5.5 5.5 0 0 0 11 0M9 13.5V17',
  },
  oneShot: { stroke: 'M1 9h11M8 4.5L12.5 9L8 13.5M17 3.5v11' },
  gate: { stroke: 'M1 14h3.5V4h9v10H17' },
  loop: {
    stroke: 'M2 9V8a3 3 0 0 1 3-3h10M12.5 2l3 3l-3 3M16 9v1a3 3 0 0 1-3 3H3M5.5 10l-3 3l3 3',
  },
} satisfies Record<string, IconPaths>;

export type IconName = keyof typeof ICONS;

function drawIcon(canvas: SkCanvas, { fill, stroke }: IconPaths, color: string): void {
  const fillPath = fill && Skia.Path.MakeFromSVGString(fill);
  const strokePath = stroke && Skia.Path.MakeFromSVGString(stroke);
  if (fillPath) canvas.drawPath(fillPath, createFillPaint(color));
  if (strokePath) canvas.drawPath(strokePath, createStrokePaint(color, 2));
}

type IconProps = { name: IconName; size?: number; color?: string };

export function Icon({ name, size = 18, color = colors.text }: IconProps): ReactElement {
  const texture = getTexture(`icon ${name} ${size} ${color}`, {
    width: size,
    height: size,
    draw(canvas) {
      canvas.scale(size / VIEW_BOX_SIZE, size / VIEW_BOX_SIZE);
      drawIcon(canvas, ICONS[name], color);
    },
  });
  return <TextureImage texture={texture} style={{ width: size, height: size }} />;
}
