import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './Text';
import { MIN_TOUCH_SIZE } from './theme';
import { Touchable } from './Touchable';

type ValueReadoutProps = {
  /** The accessible name of the control that it belongs to. */
  label: string;
  caption: string;
  valueText: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

const HIT_SLOP = { top: 2, bottom: 15, left: 4, right: 4 };

/** The caption and value of a knob or fader; a tap lets the value be typed. */
export function ValueReadout(props: ValueReadoutProps): ReactElement {
  return (
    <Touchable
      label={`Type ${props.label}`}
      hitSlop={HIT_SLOP}
      onPress={props.onPress}
      style={[styles.readout, props.style]}
    >
      <Text variant="label" numberOfLines={1} style={styles.caption}>
        {props.caption}
      </Text>
      <Text variant="value" numberOfLines={1}>
        {props.valueText}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  readout: { minWidth: MIN_TOUCH_SIZE, alignItems: 'center' },
  caption: { letterSpacing: 0.8 },
});
