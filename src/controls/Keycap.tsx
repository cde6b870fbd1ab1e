import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getBrightness, type Light } from './Led';
import { getRubberTexture } from './materials';
import type { Texture } from './texture';
import { TextureFill } from './TextureFill';
import { applyOpacity, mixColors } from './theme';
import { usePressAmount } from './Touchable';

const KEY_DEPTH = 2.5;
const KEY_TRAVEL = 2;

export type KeycapFinish = {
  color: string;
  texture: Texture;
  sideColor: string;
  outlineColor: string;
  highlightColor: string;
  /** The style of the layer that fades in while the key is pressed or lit. */
  litStyle: ViewStyle;
};

type KeyProps = {
  borderRadius?: number;
  /** Lights the key in addition to a press. */
  light?: Light;
  /** Holds the key down. */
  isLatched?: boolean;
  /** Lays out the children, which are centered by default. */
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** A raised key that fills the enclosing `Touchable`, and moves down and lights up with it. */
export function Keycap(props: KeyProps & { finish: KeycapFinish }): ReactElement {
  const { finish, borderRadius = 8, light = false, isLatched = false } = props;
  const pressAmount = usePressAmount();
  const travelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: KEY_TRAVEL * (isLatched ? 1 : (pressAmount?.value ?? 0)) }],
  }));
  const brightnessStyle = useAnimatedStyle(() => ({
    opacity: Math.max(pressAmount?.value ?? 0, getBrightness(light)),
  }));
  const topStyle = {
    borderRadius,
    backgroundColor: finish.color,
    boxShadow: `0 0 0 1px ${finish.outlineColor}`,
  };
  const bevel = `inset 0 1px 0 ${finish.highlightColor}, inset 0 -2px 2px #00000020`;
  return (
    <>
      <View style={[styles.side, { borderRadius, backgroundColor: finish.sideColor }]} />
      <Animated.View style={[styles.top, topStyle, travelStyle]}>
        <TextureFill texture={finish.texture} borderRadius={borderRadius} />
        <View style={[styles.layer, { borderRadius, boxShadow: bevel }]} />
        <Animated.View style={[styles.layer, { borderRadius }, finish.litStyle, brightnessStyle]} />
        <View style={[styles.content, props.contentStyle]}>{props.children}</View>
      </Animated.View>
    </>
  );
}

export function createRubberFinish(color: string): KeycapFinish {
  return {
    color,
    texture: getRubberTexture(),
    sideColor: mixColors(color, '#000000', 0.48),
    outlineColor: '#00000055',
    highlightColor: '#ffffff99',
    litStyle: {
      boxShadow: `inset 0 0 12px #ffffffe6, 0 0 12px 1.5px ${applyOpacity(color, 0.9)}`,
    },
  };
}

/** The backlit rubber of pads, steps and loop caps. `color` is `#rrggbb`. */
export function Rubber({ color, ...props }: KeyProps & { color: string }): ReactElement {
  return <Keycap finish={createRubberFinish(color)} borderRadius={10} {...props} />;
}

const styles = StyleSheet.create({
  side: {
    position: 'absolute',
    top: KEY_DEPTH + 0.5,
    bottom: -KEY_DEPTH - 0.5,
    left: 0,
    right: 0,
    boxShadow: '0 2.5px 6px #2b1d0e55',
    pointerEvents: 'none',
  },
  top: { flexGrow: 1, pointerEvents: 'none' },
  layer: { position: 'absolute', inset: 0 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
