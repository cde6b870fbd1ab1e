import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { colors, Display, Text, useAnimatedState, useFaceLayout } from '../../controls';
import { formatBpm } from '../../domain/formatting';
import { getMeter } from '../../domain/musicalTime';
import { usePlayPosition } from '../../faces/usePlayPosition';
import { useProject } from '../../session/react/hooks';
import { useDisplayedBpm } from '../../session/react/looperHooks';

/** BPM, bar:beat and the beat lights. It renders once per beat, and never while hidden. */
export function TransportDisplay(): ReactElement {
  const { isShort } = useFaceLayout();
  const bpm = useDisplayedBpm();
  const { beatsPerBar, ticksPerBeat } = getMeter(useProject((project) => project.timeSignature));
  const position = usePlayPosition();
  const liveBeatCount = useDerivedValue(() =>
    position.value === null ? null : Math.floor(position.value / ticksPerBeat),
  );
  const beatCount = useAnimatedState(liveBeatCount, null);

  const barIndex = Math.floor((beatCount ?? 0) / beatsPerBar);
  const beatIndex = (beatCount ?? 0) - barIndex * beatsPerBar;
  const isCountingIn = barIndex < 0;
  const positionText = isCountingIn ? `${beatIndex + 1}` : `${barIndex + 1}:${beatIndex + 1}`;
  const litColor = isCountingIn ? colors.armed : colors.accent;
  const litStyle = { backgroundColor: litColor, boxShadow: `0 0 8px ${litColor}` };
  const valueStyle = [isShort && styles.shortValue, positionText.length > 5 && styles.narrowValue];
  const countInStyle = isCountingIn && { color: colors.armed };
  const spokenPosition = isCountingIn ? 'count-in' : `bar ${barIndex + 1}`;

  return (
    <Display
      accessible
      role="img"
      aria-label={`${formatBpm(bpm)} BPM, ${spokenPosition}`}
      style={styles.display}
    >
      <View style={styles.row}>
        <View>
          <Text variant="displayLabel">BPM</Text>
          <Text variant="displayValue" style={valueStyle}>
            {formatBpm(bpm)}
          </Text>
        </View>
        <View style={styles.position}>
          <Text variant="displayLabel" style={countInStyle}>
            {isCountingIn ? 'COUNT-IN' : 'BAR:BEAT'}
          </Text>
          <Text variant="displayValue" numberOfLines={1} style={[valueStyle, countInStyle]}>
            {positionText}
          </Text>
        </View>
      </View>
      <View style={styles.lights}>
        {Array.from({ length: beatsPerBar }, (_, index) => (
          <View
            key={index}
            style={[styles.light, beatCount !== null && index === beatIndex && litStyle]}
          />
        ))}
      </View>
    </Display>
  );
}

const styles = StyleSheet.create({
  display: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: 9,
    paddingBottom: 2,
    gap: 1,
  },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  position: { alignItems: 'flex-end' },
  shortValue: { fontSize: 17, lineHeight: 19 },
  narrowValue: { fontSize: 15 },
  lights: { flexDirection: 'row', gap: 3 },
  light: { flex: 1, height: 4, borderRadius: 1, backgroundColor: colors.displayUnlit },
});
