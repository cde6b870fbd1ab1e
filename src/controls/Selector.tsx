import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useControlHost } from './ControlHost';
import { KEY_COLORS } from './keyFinishes';
import { getGradientTexture } from './materials';
import { Text } from './Text';
import { TextureFill } from './TextureFill';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, shadows } from './theme';
import { Touchable } from './Touchable';

export type SelectorOption<Value> = { value: Value; label: string; disabledReason?: string | null };

type SelectorProps<Value> = {
  /** The accessible name of the group, printed above it unless `isLabelHidden`. */
  label: string;
  isLabelHidden?: boolean;
  options: readonly SelectorOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabledReason?: string | null;
  height?: number;
  style?: StyleProp<ViewStyle>;
};

const CAP_RADIUS = 6;
/** An option's share of the width is this plus the character count of its label. */
const OPTION_BASE_WEIGHT = 8;
/** The first and the last option also take the track's padding and part of the gap beside it. */
const END_SLOP = 5;

export function Selector<Value>(props: SelectorProps<Value>): ReactElement {
  const { label, options, value, onChange, disabledReason, height = 42 } = props;
  const host = useControlHost();
  const verticalSlop = Math.max(0, (MIN_TOUCH_SIZE - height) / 2);

  function selectOption(option: SelectorOption<Value>): void {
    if (option.value === value) return;
    onChange(option.value);
    host.playHapticTick();
  }

  return (
    <View style={[styles.selector, props.style]}>
      {!props.isLabelHidden && (
        <Text variant="label" aria-hidden numberOfLines={1}>
          {label}
        </Text>
      )}
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.track, { height }, disabledReason ? styles.disabled : null]}
      >
        {options.map((option, index) => (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={option.value === value}
            disabledReason={disabledReason ?? option.disabledReason}
            hitSlop={{
              top: verticalSlop,
              bottom: verticalSlop,
              left: index === 0 ? END_SLOP : 0,
              right: index === options.length - 1 ? END_SLOP : 0,
            }}
            onPressIn={() => selectOption(option)}
            style={[
              styles.option,
              { flex: OPTION_BASE_WEIGHT + option.label.length },
              option.disabledReason ? styles.disabled : null,
            ]}
          >
            <OptionCap label={option.label} isSelected={option.value === value} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

function OptionCap({ label, isSelected }: { label: string; isSelected: boolean }): ReactElement {
  const texture = getGradientTexture(KEY_COLORS.dark.gradient);
  return (
    <View style={[styles.cap, isSelected && styles.selectedCap]}>
      {isSelected && <TextureFill texture={texture} borderRadius={CAP_RADIUS} />}
      {isSelected && <View style={styles.bevel} />}
      <Text
        variant="name"
        numberOfLines={1}
        style={[styles.legend, isSelected && styles.selectedLegend]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { gap: 4 },
  track: {
    flexDirection: 'row',
    paddingHorizontal: 3,
    borderRadius: 9,
    backgroundColor: '#cfc7b5',
    boxShadow: shadows.recess,
  },
  disabled: { opacity: DISABLED_OPACITY },
  option: { paddingVertical: 3 },
  cap: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CAP_RADIUS,
    pointerEvents: 'none',
  },
  selectedCap: { backgroundColor: KEY_COLORS.dark.color, boxShadow: '0 2px 3px #00000077' },
  bevel: {
    position: 'absolute',
    inset: 0,
    borderRadius: CAP_RADIUS,
    boxShadow: 'inset 0 1px 0 #ffffff33',
  },
  legend: { fontSize: 11, letterSpacing: 0.7, color: '#524b41' },
  selectedLegend: { color: '#ffffff' },
});
