import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { colors, Icon, Rubber, Text, useAnimatedState } from '../../controls';
import type { Meter } from '../../domain/musicalTime';
import type { PadAppearance } from './padAppearance';
import { getTakeCaption, type TakeTiming } from './takeProgress';

type LoopCapProps = {
  size: number;
  trackIndex: number;
  appearance: PadAppearance;
  /** Shown unless a take is counting. */
  caption: string;
  meter: Meter;
  takeTiming: DerivedValue<TakeTiming | null>;
};

const DESIGN_SIZE = 80;
const MIN_CAPTION_FONT_SIZE = 9;

/** The rubber key in the middle of a ring. During a take it renders once per beat. */
export function LoopCap(props: LoopCapProps): ReactElement {
  const { size, trackIndex, appearance, meter, takeTiming } = props;
  const takeCaption = useAnimatedState(
    useDerivedValue(() => takeTiming.value && getTakeCaption(takeTiming.value, meter)),
    null,
  );
  const scale = size / DESIGN_SIZE;
  const fontSize = Math.max(MIN_CAPTION_FONT_SIZE, 10 * scale);
  const captionStyle = { fontSize, lineHeight: fontSize * 1.12, letterSpacing: scale ** 3 };
  return (
    <View style={{ width: size, height: size }}>
      <Rubber color={appearance.capColor} borderRadius={size / 2}>
        <View style={styles.heading}>
          <Text
            variant="name"
            style={[styles.legend, { fontSize: 26 * scale, lineHeight: 29 * scale }]}
          >
            {trackIndex + 1}
          </Text>
          {appearance.icon && <Icon name={appearance.icon} size={15 * scale} color={colors.ink} />}
        </View>
        <Text variant="name" style={[styles.legend, captionStyle]}>
          {takeCaption ?? props.caption}
        </Text>
      </Rubber>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: -4 },
  legend: { color: colors.ink, textAlign: 'center', letterSpacing: 0 },
});
