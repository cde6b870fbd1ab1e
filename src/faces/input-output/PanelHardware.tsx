import type { SkCanvas } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  applyOpacity,
  colors,
  createFillPaint,
  createLinearShader,
  createRadialShader,
  drawSpunMetal,
  getDiscTexture,
  getTexture,
  Screw,
  Text,
  TextureFill,
  type TextureSpec,
} from '../../controls';

const JACK_SIZE = 44;
const PLATE_RADIUS = 4;
const BRASS = { colors: ['#c9a558', '#f3dea2', '#b8923f'], positions: [0, 0.4, 1] };

const PLATE_TEXTURE: TextureSpec = {
  width: 313,
  height: 44,
  scale: 1,
  draw: (canvas) =>
    canvas.drawPaint(
      createFillPaint(createLinearShader({ x: 20, y: -42 }, { x: 293, y: 86 }, BRASS)),
    ),
};

function drawJack(canvas: SkCanvas): void {
  drawSpunMetal(canvas, 1);
  const socket = createRadialShader({ x: 0, y: 0 }, 0.7, {
    colors: ['#000000', '#000000', '#555555', '#eeeeee', '#888888', '#222222'],
    positions: [0, 0.52, 0.58, 0.68, 0.9, 1],
  });
  canvas.drawCircle(0, 0, 0.7, createFillPaint(socket));
}

/** A quarter-inch socket, lit from inside while its channel is recorded. */
export function Jack({ isActive }: { isActive: boolean }): ReactElement {
  return (
    <View style={styles.jack}>
      <TextureFill texture={getDiscTexture('jack', JACK_SIZE, drawJack)} />
      {isActive && <View style={styles.jackLight} />}
    </View>
  );
}

export function UsbPort({ isPlugged }: { isPlugged: boolean }): ReactElement {
  return (
    <View style={styles.port}>
      <View style={[styles.portTongue, isPlugged && styles.litPortTongue]} />
    </View>
  );
}

export function NamePlate(): ReactElement {
  return (
    <View aria-hidden style={styles.plate}>
      <TextureFill texture={getTexture('brass plate', PLATE_TEXTURE)} borderRadius={PLATE_RADIUS} />
      <Screw />
      <Text variant="label" style={styles.plateText}>
        POCKET MUSIC SAMPLER
      </Text>
      <Screw />
    </View>
  );
}

const SIGNAL_GLOW = `0 0 5px 2px ${applyOpacity(colors.signal, 0.7)}`;

const styles = StyleSheet.create({
  jack: {
    width: JACK_SIZE,
    height: JACK_SIZE,
    borderRadius: JACK_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: '0 0 0 1px #00000066, 0 3px 4px #2b1d0e77',
  },
  jackLight: {
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.signal,
    boxShadow: SIGNAL_GLOW,
  },
  port: {
    width: 54,
    height: 20,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#0b0a09',
    boxShadow: '0 0 0 2.5px #cfccc6, 0 0 0 3.3px #00000077, 0 1px 0 3.3px #ffffff',
  },
  portTongue: { width: 32, height: 4, borderRadius: 1, backgroundColor: '#777777' },
  litPortTongue: { backgroundColor: colors.signal, boxShadow: SIGNAL_GLOW },
  plate: {
    height: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 7,
    borderRadius: PLATE_RADIUS,
    backgroundColor: '#dcc07d',
    boxShadow: '0 0 0 0.7px #00000077, 0 1px 2px #00000066',
  },
  plateText: { color: '#3d2c0d' },
});
