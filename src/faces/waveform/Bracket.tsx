import { use, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, FocusableContext, MIN_TOUCH_SIZE } from '../../controls';

type BracketProps = {
  side: 'start' | 'end';
  /** In points from the parent's left edge. */
  x: number;
  /** Hides the drawing of a bracket that is outside the viewport. */
  isHidden?: boolean;
  label: string;
  valueText: string;
  /** The position in the whole recording, from 0 to 1. */
  position: number;
  /** The screen reader's increment and decrement. */
  onNudge: (direction: 1 | -1) => void;
  handleHeight?: number;
};

const LINE_WIDTH = 3;
const SERIF_WIDTH = 12;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A region's edge, as high as its parent. The parent's gesture drags it. */
export function Bracket(props: BracketProps): ReactElement {
  const { side, x, isHidden, handleHeight = 40, onNudge } = props;
  const accessibilityProps: ViewProps = {
    accessible: true,
    role: 'slider',
    accessibilityRole: 'adjustable',
    tabIndex: use(FocusableContext) ? 0 : -1,
    'aria-label': props.label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(props.position * 100),
    'aria-valuetext': props.valueText,
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      onNudge(actionName === 'increment' ? 1 : -1);
    },
  };
  return (
    <View {...accessibilityProps} style={[styles.target, { transform: [{ translateX: x }] }]}>
      {!isHidden && (
        <>
          <View style={[styles.line, styles[side]]} />
          <View style={[styles.handle, { height: handleHeight }]}>
            <View style={styles.grip} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -MIN_TOUCH_SIZE / 2,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: SERIF_WIDTH,
    borderColor: '#ffffff',
    borderTopWidth: LINE_WIDTH,
    borderBottomWidth: LINE_WIDTH,
    borderRadius: 1.5,
  },
  start: { left: (MIN_TOUCH_SIZE - LINE_WIDTH) / 2, borderLeftWidth: LINE_WIDTH },
  end: { right: (MIN_TOUCH_SIZE - LINE_WIDTH) / 2, borderRightWidth: LINE_WIDTH },
  handle: {
    width: 18,
    borderRadius: 6,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#ffffff',
    boxShadow: '0 1px 4px #000000aa',
  },
  grip: {
    width: 7,
    height: '40%',
    borderColor: colors.display,
    borderLeftWidth: 1.5,
    borderRightWidth: 1.5,
  },
});
