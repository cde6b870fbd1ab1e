import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';

import { convertLevelToMeterPosition } from './meterScale';
import { applyOpacity, colors } from './theme';

type MeterProps = {
  /** The linear peak level; 1 is full scale. */
  level: DerivedValue<number>;
  segmentCount?: number;
  height?: number;
  style?: StyleProp<ViewStyle>;
};

function getSegmentColor(position: number): string {
  if (position > 0.9) return colors.recording;
  return position > 0.72 ? colors.armed : colors.signal;
}

/** A row of segments for use on a `Display`. One moving cover dims those above the level. */
export const Meter = memo(function Meter(props: MeterProps): ReactElement {
  const { level, segmentCount = 36, height = 6 } = props;
  const litCount = useDerivedValue(() =>
    Math.round(convertLevelToMeterPosition(level.value) * segmentCount),
  );
  const coverStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(100 * litCount.value) / segmentCount}%` }],
  }));
  return (
    <View aria-hidden style={[styles.meter, { height }, props.style]}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: getSegmentColor(index / segmentCount) }]}
        />
      ))}
      <Animated.View style={[styles.cover, coverStyle]} />
    </View>
  );
});

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', overflow: 'hidden' },
  segment: { flex: 1, marginHorizontal: 1, borderRadius: 1 },
  cover: { position: 'absolute', inset: 0, backgroundColor: applyOpacity(colors.display, 0.84) },
});
