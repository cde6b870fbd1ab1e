import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getGrilleTexture, getScrewTexture, GRILLE_PITCH } from './materials';
import { TextureFill, TextureImage } from './TextureFill';

const SCREW_SIZE = 9;

export function Screw(): ReactElement {
  return (
    <View style={styles.screw}>
      <TextureFill texture={getScrewTexture(SCREW_SIZE)} />
    </View>
  );
}

/** As many whole holes as fit in `width` by `height` points. */
export function Grille({ width, height }: { width: number; height: number }): ReactElement {
  const columnCount = Math.max(1, Math.floor(width / GRILLE_PITCH));
  const rowCount = Math.max(1, Math.floor(height / GRILLE_PITCH));
  return (
    <TextureImage
      texture={getGrilleTexture(columnCount, rowCount)}
      style={{ width: columnCount * GRILLE_PITCH, height: rowCount * GRILLE_PITCH }}
    />
  );
}

const styles = StyleSheet.create({
  screw: {
    width: SCREW_SIZE,
    height: SCREW_SIZE,
    borderRadius: SCREW_SIZE / 2,
    boxShadow: '0 0 0 0.7px #00000066, 0 1px 0 0.7px #ffffff',
  },
});
