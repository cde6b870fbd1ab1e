import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { Button, colors, Display, Icon, Text } from '../../controls';
import { formatByteCount, formatClock } from '../../domain/formatting';
import { clampToRange } from '../../domain/limits';
import { REPEAT_COUNT_RANGE, type ExportKind } from '../../export/exportPlan';
import { planProjectExport } from '../../session/library/shareProject';
import { useProject, useSession } from '../../session/react/hooks';
import { getExportNotes } from './exportNotes';

type ExportOptionsProps = { kind: ExportKind; repeatCountStore: StoreApi<number> };

export function ExportOptions({ kind, repeatCountStore }: ExportOptionsProps): ReactElement {
  const project = useProject((value) => value);
  const repeatCount = useStore(repeatCountStore);
  const plan = planProjectExport(useSession(), project, kind, repeatCount);
  const length = formatClock(Math.round(plan.seconds));
  const size = formatByteCount(plan.fileByteCount);

  function changeRepeatCount(difference: number): void {
    repeatCountStore.setState((count) => clampToRange(count + difference, REPEAT_COUNT_RANGE));
  }

  return (
    <View style={styles.options}>
      <View style={styles.stepper}>
        <Button
          label="Fewer repeats"
          icon="minus"
          trigger="repeat"
          onPress={() => changeRepeatCount(-1)}
        />
        <Display
          accessible
          role="status"
          aria-live="polite"
          aria-label={`Repeats ${repeatCount}, length ${length}, size ${size}`}
          style={styles.readouts}
        >
          <Readout label="REPEATS" value={`${repeatCount}×`} color={colors.armed} />
          <Readout label="LENGTH" value={length} />
          <Readout label="SIZE" value={size} />
        </Display>
        <Button
          label="More repeats"
          icon="plus"
          trigger="repeat"
          onPress={() => changeRepeatCount(1)}
        />
      </View>
      {getExportNotes(kind, project, plan).map((note) => (
        <View key={note} style={styles.note}>
          <Icon name="warning" size={13} color={colors.textSecondary} />
          <Text variant="hint" style={styles.noteText}>
            {note}
          </Text>
        </View>
      ))}
    </View>
  );
}

type ReadoutProps = { label: string; value: string; color?: string };

function Readout({ label, value, color = colors.displayText }: ReadoutProps): ReactElement {
  return (
    <View style={styles.readout}>
      <Text variant="displayLabel" style={styles.readoutLabel}>
        {label}
      </Text>
      <Text variant="displayValue" numberOfLines={1} style={[styles.readoutValue, { color }]}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: 6 },
  stepper: { flexDirection: 'row', gap: 8, marginBottom: 2 },
  readouts: {
    flex: 1,
    height: 46,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  readout: { alignItems: 'center', gap: 1 },
  readoutLabel: { fontSize: 9, letterSpacing: 0.3 },
  readoutValue: { fontSize: 14, lineHeight: 18 },
  note: { flexDirection: 'row', alignItems: 'center', gap: 7 },
  noteText: { flex: 1 },
});
