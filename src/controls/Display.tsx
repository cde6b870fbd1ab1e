import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { getGlassTexture } from './materials';
import { TextureFill } from './TextureFill';
import { colors, shadows } from './theme';

type DisplayProps = ViewProps & { borderRadius?: number };

/** Black glass. `style` gives its size and padding. */
export function Display({
  borderRadius = 8,
  style,
  children,
  ...props
}: DisplayProps): ReactElement {
  return (
    <View style={[styles.display, { borderRadius }, style]} {...props}>
      <View style={styles.glass}>
        <TextureFill texture={getGlassTexture()} borderRadius={borderRadius} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  display: {
    backgroundColor: colors.display,
    boxShadow: `inset 0 2px 6px #000, ${shadows.display}`,
  },
  glass: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
