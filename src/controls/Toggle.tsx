import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useControlHost } from './ControlHost';
import { getSpunMetalTexture } from './materials';
import { Text } from './Text';
import { TextureFill } from './TextureFill';
import { colors, DISABLED_OPACITY, MIN_TOUCH_SIZE } from './theme';
import { Touchable } from './Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 26;

type ToggleProps = {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabledReason?: string | null;
};

export function Toggle({ label, isOn, onChange, disabledReason }: ToggleProps): ReactElement {
  const host = useControlHost();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 120 }) }],
  }));

  function toggleValue(): void {
    onChange(!isOn);
    host.playHapticTick();
  }

  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      disabledReason={disabledReason}
      onPressIn={toggleValue}
      style={[styles.target, disabledReason ? styles.disabled : null]}
    >
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]}>
          <TextureFill texture={getSpunMetalTexture(THUMB_SIZE)} />
        </Animated.View>
      </View>
    </Touchable>
  );
}

/** A toggle with its name and a hint, which `disabledReason` replaces. */
export function ToggleRow({ hint, ...props }: ToggleProps & { hint: string }): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.description}>
        <Text variant="name" aria-hidden>
          {props.label}
        </Text>
        <Text variant="hint" numberOfLines={2}>
          {props.disabledReason ?? hint}
        </Text>
      </View>
      <Toggle {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  track: {
    width: 56,
    padding: 3,
    borderRadius: 15,
    backgroundColor: '#b9b09d',
    boxShadow: 'inset 0 2px 4px #2b1d0e88, 0 1px 0 #ffffffcc',
    pointerEvents: 'none',
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: '#dddddd',
    boxShadow: '0 2px 3px #00000088',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  description: { flex: 1 },
});
