import { ImageFormat, Skia } from '@shopify/react-native-skia';
import type { LayoutRectangle } from 'react-native';

import { createFillPaint, getTexture, type Texture } from '../../controls';
import type { BodyLayout } from '../bodyLayout';

/** Walnut: four mitered boards with the grain along each, as warped rings plus fine pores. */
const WALNUT_SHADER = `
uniform float2 size;
uniform float2 frame;

float getHash(float2 cell) {
  float3 mixed = fract(cell.xyx * 0.1031);
  mixed += dot(mixed, mixed.yzx + 33.33);
  return fract((mixed.x + mixed.y) * mixed.z);
}

float getNoise(float2 position) {
  float2 cell = floor(position);
  float2 weight = smoothstep(0, 1, position - cell);
  return mix(
    mix(getHash(cell), getHash(cell + float2(1, 0)), weight.x),
    mix(getHash(cell + float2(0, 1)), getHash(cell + 1), weight.x),
    weight.y);
}

half4 main(float2 position) {
  float2 inset = min(position, size - position) / frame;
  float2 grain = inset.x < inset.y ? position.yx : position + float2(900, 0);
  float warp = getNoise(grain / float2(120, 26)) * 15 + getNoise(grain / float2(34, 9)) * 1.6;
  float ring = pow(abs(sin((grain.y + warp) * 0.62)), 0.55);
  float pore = getNoise(float2(grain.x / 7, (grain.y + warp * 0.6) * 2.6));
  float figure = getNoise(grain / float2(80, 7));
  float miter = mix(0.55, 1, smoothstep(0.01, 0.035, abs(inset.x - inset.y)));
  float tone = (0.3 * ring + 0.28 * pore + 0.42 * figure) * miter;
  return half4(mix(float3(52, 28, 15), float3(160, 104, 60), tone) / 255, 1);
}`;

/** Each board continues this far under the panel's rounded corners. */
const PANEL_OVERLAP = 4;
const WOOD_SCALE = 2;

export type WoodBoard = { frame: LayoutRectangle; texture: Texture };

function getBoardTexture(layout: BodyLayout, frame: LayoutRectangle): Texture {
  const uniforms = [layout.width, layout.height, layout.frameX, layout.frameY];
  return getTexture(`wood ${uniforms} ${frame.x} ${frame.y}`, {
    width: frame.width,
    height: frame.height,
    scale: WOOD_SCALE,
    format: ImageFormat.JPEG,
    draw(canvas) {
      const effect = Skia.RuntimeEffect.Make(WALNUT_SHADER);
      if (effect === null) throw new Error('WALNUT_SHADER does not compile');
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
