import { ImageFormat, Skia } from '@shopify/react-native-skia';
import type { LayoutRectangle } from 'react-native';

import { createFillPaint, getTexture, type Texture } from '../../controls';
import type { BodyLayout } from '../bodyLayout';
import { WALNUT_SHADER } from './walnutShader';

/** Each board continues this far under the panel's rounded corners. */
const PANEL_OVERLAP = 4;
/** Pixels per point. The grain changes slowly along a board; only the end boards show miters. */
const SIDE_RESOLUTION = { x: 2, y: 0.4 };
const END_RESOLUTION = { x: 1.25, y: 2 };

export type WoodBoard = { frame: LayoutRectangle; texture: Texture };

function getBoardTexture(layout: BodyLayout, frame: LayoutRectangle): Texture {
  const uniforms = [layout.width, layout.height, layout.frameX, layout.frameY];
  const resolution = frame.height > frame.width ? SIDE_RESOLUTION : END_RESOLUTION;
  return getTexture(`wood ${uniforms} ${frame.x} ${frame.y}`, {
    width: frame.width * resolution.x,
    height: frame.height * resolution.y,
    scale: 1,
    format: ImageFormat.JPEG,
    draw(canvas) {
      const effect = Skia.RuntimeEffect.Make(WALNUT_SHADER);
      if (effect === null) throw new Error('WALNUT_SHADER does not compile');
      canvas.scale(resolution.x, resolution.y);
      canvas.translate(-frame.x, -frame.y);
      canvas.drawPaint(createFillPaint(effect.makeShader(uniforms)));
    },
  });
}

/** The frame as four strips, so that the area under the panel costs nothing. */
export function getWoodBoards(layout: BodyLayout): WoodBoard[] {
  const sideWidth = layout.frameX + PANEL_OVERLAP;
  const endHeight = layout.frameY + PANEL_OVERLAP;
  const side = { y: endHeight - 1, width: sideWidth, height: layout.height - 2 * (endHeight - 1) };
  const end = { x: 0, width: layout.width, height: endHeight };
  return [
    { ...side, x: 0 },
    { ...side, x: layout.width - sideWidth },
    { ...end, y: 0 },
    { ...end, y: layout.height - endHeight },
  ].map((frame) => ({ frame, texture: getBoardTexture(layout, frame) }));
}
