import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { colors } from './theme';

/** On, off, or a brightness from 0 to 1 that changes without a React render. */
export type Light = boolean | DerivedValue<number>;

export function getBrightness(light: Light): number {
  'worklet';
  return typeof light === 'boolean' ? Number(light) : light.value;
}

type LedProps = { light: Light; color?: string; size?: number };

export function Led({ light, color = colors.accent, size = 7 }: LedProps): ReactElement {
  const brightnessStyle = useAnimatedStyle(() => ({ opacity: getBrightness(light) }));
  const shape = { width: size, height: size, borderRadius: size / 2 };
  const glow = { backgroundColor: color, boxShadow: `0 0 6px 1px ${color}, 0 0 0 0.5px #00000044` };
  return (
    <View style={[styles.lens, shape]}>
      <Animated.View style={[shape, glow, brightnessStyle]}>
        <View style={styles.highlight} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  lens: { backgroundColor: '#8f8776', boxShadow: 'inset 0 1px 1px #00000077' },
  highlight: {
    position: 'absolute',
    top: '22%',
    left: '26%',
    width: '32%',
    height: '32%',
    borderRadius: 4,
    backgroundColor: '#ffffffdd',
    boxShadow: '0 0 2px 0.5px #ffffffaa',
  },
});
