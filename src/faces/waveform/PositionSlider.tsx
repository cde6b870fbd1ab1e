import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FocusableContext, MIN_TOUCH_SIZE } from '../../controls';

export type PositionSliderProps = {
  /** The center, in points from the parent's left edge. */
  x: number;
  label: string;
  valueText: string;
  /** The position in the whole recording, from 0 to 1. */
  position: number;
  /** The screen reader's increment and decrement. */
  onNudge: (direction: 1 | -1) => void;
  children?: ReactNode;
};

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The screen reader's view of a bracket or marker, as high as its parent, whose gesture drags it. */
export function PositionSlider(props: PositionSliderProps): ReactElement {
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      tabIndex={use(FocusableContext) ? 0 : -1}
      aria-label={props.label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(props.position * 100)}
      aria-valuetext={props.valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        props.onNudge(actionName === 'increment' ? 1 : -1)
      }
      style={[styles.slider, { transform: [{ translateX: props.x }] }]}
    >
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -MIN_TOUCH_SIZE / 2,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
