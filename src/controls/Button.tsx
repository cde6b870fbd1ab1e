import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Keycap } from './Keycap';
import { getKeyFinish, KEY_COLORS } from './keyFinishes';
import { Led } from './Led';
import { Text } from './Text';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from './theme';
import { Touchable } from './Touchable';

export type ButtonVariant = 'light' | 'dark' | 'accent';

export type ButtonProps = {
  /** The accessible name, and the legend unless `text` or `icon` is given. */
  label: string;
  text?: string;
  icon?: IconName;
  /** A setting shown after the legend, and read as the button's value. */
  value?: string;
  variant?: ButtonVariant;
  isCompact?: boolean;
  /** Makes it a latching button, which stays down while true unless an LED shows that. */
  isLatched?: boolean;
  /** Adds an LED, which follows `isLatched`. */
  ledColor?: string;
  /** When `onPress` fires: `repeat` is on touch-down and then repeatedly while held. */
  trigger?: 'release' | 'touchDown' | 'repeat';
  disabledReason?: string | null;
  onPress: () => void;
  onPressOut?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

const COMPACT_HIT_SLOP = { top: 4, bottom: 4 };

export function Button(props: ButtonProps): ReactElement {
  const { label, icon, value, variant = 'light', trigger = 'release', onPress } = props;
  const { isCompact, isLatched, ledColor, disabledReason } = props;
  const text = props.text ?? (icon ? undefined : label);
  const color = KEY_COLORS[variant].textColor;
  return (
    <Touchable
      label={label}
      aria-pressed={isLatched}
      accessibilityState={isLatched === undefined ? undefined : { selected: isLatched }}
      accessibilityValue={value === undefined ? undefined : { text: value }}
      disabledReason={disabledReason}
      hitSlop={isCompact ? COMPACT_HIT_SLOP : undefined}
      onPress={trigger === 'release' ? onPress : undefined}
      onPressIn={trigger === 'release' ? undefined : onPress}
      onRepeat={trigger === 'repeat' ? onPress : undefined}
      onPressOut={props.onPressOut}
      needsOffscreenAlphaCompositing={Boolean(disabledReason)}
      style={[
        styles.button,
        isCompact && styles.compactButton,
        disabledReason ? styles.disabled : null,
        props.style,
      ]}
    >
      <Keycap
        finish={getKeyFinish(variant)}
        isLatched={isLatched && !ledColor}
        contentStyle={[styles.content, isCompact && styles.compactContent]}
      >
        {ledColor && <Led color={ledColor} light={isLatched ?? false} />}
        {icon && <Icon name={icon} color={color} />}
        {text ? (
          <Text
            variant="name"
            numberOfLines={1}
            style={[styles.legend, isCompact && styles.compactLegend, { color }]}
          >
            {text}
          </Text>
        ) : null}
        {value ? (
          <Text variant="value" numberOfLines={1} style={[styles.value, { color }]}>
            {value}
          </Text>
        ) : null}
        {props.children}
      </Keycap>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  compactButton: { height: 40 },
  disabled: { opacity: DISABLED_OPACITY },
  content: { flexDirection: 'row', gap: 6, paddingHorizontal: 6 },
  compactContent: { gap: 4, paddingHorizontal: 5 },
  legend: { fontSize: 11.5, letterSpacing: 1.1 },
  value: { marginTop: 1 },
  compactLegend: { fontSize: 10.5, letterSpacing: 0.6 },
});
