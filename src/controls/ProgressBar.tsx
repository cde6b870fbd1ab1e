import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampToUnit } from '../domain/limits';
import { colors } from './theme';

type ProgressBarProps = {
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: string;
};

const SEGMENT_COUNT = 32;

/** For use on a `Display`. */
export function ProgressBar({
  label,
  progress,
  color = colors.accent,
}: ProgressBarProps): ReactElement {
  const fraction = clampToUnit(progress);
  const litCount = Math.round(fraction * SEGMENT_COUNT);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.bar}
    >
      {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < litCount && { backgroundColor: color }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 10 },
  segment: { flex: 1, borderRadius: 1, backgroundColor: colors.displayUnlit },
});
