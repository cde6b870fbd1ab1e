import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { usePressAmount } from './Touchable';

/** A layer that is visible while the enclosing `Touchable` is held. */
export function PressGlow({ style }: { style: ViewStyle }): ReactElement {
  const pressAmount = usePressAmount();
  const opacityStyle = useAnimatedStyle(() => ({ opacity: pressAmount?.value ?? 0 }));
  return <Animated.View style={[style, opacityStyle]} />;
}
