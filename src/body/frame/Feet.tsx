import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  createFillPaint,
  createRadialShader,
  getDiscTexture,
  type Texture,
  TextureFill,
} from '../../controls';

const FOOT_SIZE = 19;
const FOOT_INSET = 6;
const FOOT_POSITIONS = [
  { top: FOOT_INSET, left: FOOT_INSET },
  { top: FOOT_INSET, right: FOOT_INSET },
  { bottom: FOOT_INSET, left: FOOT_INSET },
  { bottom: FOOT_INSET, right: FOOT_INSET },
];

function getFootTexture(): Texture {
  return getDiscTexture('foot', FOOT_SIZE, (canvas) => {
    const dome = createRadialShader({ x: -0.2, y: -0.4 }, 1.6, { colors: ['#47433f', '#111111'] });
    canvas.drawCircle(0, 0, 1, createFillPaint(dome));
  });
}

/** The rubber feet on the underside of the box. */
export function Feet(): ReactElement[] {
  return FOOT_POSITIONS.map((position, index) => (
    <View key={index} style={[styles.foot, position]}>
      <TextureFill texture={getFootTexture()} />
    </View>
  ));
}

const styles = StyleSheet.create({
  foot: {
    position: 'absolute',
    width: FOOT_SIZE,
    height: FOOT_SIZE,
    borderRadius: FOOT_SIZE / 2,
    backgroundColor: '#222222',
    boxShadow: '0 2px 3px #000000',
  },
});
