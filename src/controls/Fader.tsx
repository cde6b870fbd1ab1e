import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { FocusableView } from './FocusableView';
import { getGradientTexture } from './materials';
import { formatValueWithUnit } from './parameter';
import { Text } from './Text';
import { TextureFill } from './TextureFill';
import { colors, DISABLED_OPACITY, MIN_TOUCH_SIZE, shadows } from './theme';
import { useAdjustable, type AdjustableProps } from './useAdjustable';
import { ValueReadout } from './ValueReadout';

export type FaderProps = AdjustableProps & {
  /** A vertical fader has a scale and a readout; a horizontal one shows its value while moved. */
  orientation?: 'horizontal' | 'vertical';
  /** The length of the slot, in points. */
  length: number;
  /** The stripe on the cap. */
  color?: string;
  /** The printed name of a vertical fader; `label` in capitals by default. */
  caption?: string;
  style?: StyleProp<ViewStyle>;
};

const HORIZONTAL_CAP = { width: 20, height: 28 };
const VERTICAL_CAP = { width: 42, height: 30 };
const CAP_RADIUS = 4;
const CAP_GRADIENT = { colors: ['#5d5852', '#24211e'] };
const SCALE_LINE_COUNT = 11;
/** Keeps a short fader from jumping across its range. */
const MIN_DRAG_TRAVEL = 110;

export function Fader(props: FaderProps): ReactElement {
  return props.orientation === 'vertical' ? (
    <VerticalFader {...props} />
  ) : (
    <HorizontalFader {...props} />
  );
}

function HorizontalFader(props: FaderProps): ReactElement {
  const travel = props.length - HORIZONTAL_CAP.width;
  const { displayedValue, isDragging, position, gesture, accessibilityProps } = useAdjustable(
    props,
    Math.max(travel, MIN_DRAG_TRAVEL),
  );
  const opacity = props.disabledReason ? DISABLED_OPACITY : 1;
  return (
    <GestureDetector gesture={gesture}>
      <FocusableView
        {...accessibilityProps}
        style={[styles.horizontal, { width: props.length, opacity }, props.style]}
      >
        <View style={styles.horizontalSlot} />
        <View
          style={[styles.cap, HORIZONTAL_CAP, { transform: [{ translateX: position * travel }] }]}
        >
          <FaderCapFace color={props.color} stripeStyle={styles.verticalStripe} />
        </View>
        {isDragging && (
          <View style={styles.bubble}>
            <Text variant="value" style={styles.bubbleText}>
              {formatValueWithUnit(props.parameter, displayedValue)}
            </Text>
          </View>
        )}
      </FocusableView>
    </GestureDetector>
  );
}

function VerticalFader(props: FaderProps): ReactElement {
  const travel = props.length - VERTICAL_CAP.height;
  const { displayedValue, position, gesture, accessibilityProps, requestTypedValue } =
    useAdjustable(props, Math.max(travel, MIN_DRAG_TRAVEL));
  const opacity = props.disabledReason ? DISABLED_OPACITY : 1;
  const translateY = (1 - position) * travel;
  return (
    <View style={[styles.column, { opacity }, props.style]}>
      <GestureDetector gesture={gesture}>
        <FocusableView {...accessibilityProps} style={[styles.vertical, { height: props.length }]}>
          <FaderScale />
          <View style={styles.verticalSlot} />
          <View style={[styles.cap, VERTICAL_CAP, { transform: [{ translateY }] }]}>
            <FaderCapFace color={props.color} stripeStyle={styles.horizontalStripe} />
          </View>
        </FocusableView>
      </GestureDetector>
      <ValueReadout
        label={props.label}
        caption={props.caption ?? props.label.toUpperCase()}
        valueText={formatValueWithUnit(props.parameter, displayedValue)}
        onPress={requestTypedValue}
      />
    </View>
  );
}

const FaderScale = memo(function FaderScale(): ReactElement {
  return (
    <View style={styles.scale}>
      {Array.from({ length: SCALE_LINE_COUNT }, (_, index) => (
        <View key={index} style={styles.scaleLine} />
      ))}
    </View>
  );
});

type FaderCapFaceProps = { color?: string; stripeStyle: ViewStyle };

const FaderCapFace = memo(function FaderCapFace(props: FaderCapFaceProps): ReactElement {
  return (
    <>
      <TextureFill texture={getGradientTexture(CAP_GRADIENT)} borderRadius={CAP_RADIUS} />
      <View style={[props.stripeStyle, { backgroundColor: props.color ?? colors.accent }]} />
      <View style={styles.bevel} />
    </>
  );
});

const styles = StyleSheet.create({
  horizontal: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  horizontalSlot: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.slot,
    boxShadow: '0 1px 0 #ffffff',
  },
  column: { alignItems: 'center', gap: 7 },
  vertical: { width: 60, alignItems: 'center' },
  verticalSlot: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 5,
    borderRadius: 3,
    backgroundColor: colors.slot,
    boxShadow: '0 1px 0 #ffffff',
  },
  scale: {
    position: 'absolute',
    top: VERTICAL_CAP.height / 2,
    bottom: VERTICAL_CAP.height / 2,
    justifyContent: 'space-between',
  },
  scaleLine: {
    width: 40,
    height: 1,
    borderLeftWidth: 12,
    borderRightWidth: 12,
    borderColor: '#2b272366',
  },
  cap: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CAP_RADIUS,
    backgroundColor: '#3d3935',
    boxShadow: shadows.cap,
    pointerEvents: 'none',
  },
  verticalStripe: { width: 3, height: '100%' },
  horizontalStripe: { width: '100%', height: 3 },
  bevel: {
    position: 'absolute',
    inset: 0,
    borderRadius: CAP_RADIUS,
    boxShadow: 'inset 0 1px 0 #ffffff44',
  },
  bubble: {
    position: 'absolute',
    top: -20,
    alignSelf: 'center',
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: 5,
    backgroundColor: colors.display,
    boxShadow: '0 0 0 1px #57514a',
    pointerEvents: 'none',
  },
  bubbleText: { color: colors.displayText },
});
