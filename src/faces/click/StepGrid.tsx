import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { colors, HighlightTarget, Led, Text, useFaceLayout } from '../../controls';
import { CLICK_VOICES, type ClickGrid } from '../../domain/clickPattern';
import { getMeter, getStepTicks } from '../../domain/musicalTime';
import { usePlayPosition } from '../usePlayPosition';
import {
  COUNT_ROW_HEIGHT,
  GRID_BOTTOM_PADDING,
  LINE_GAP,
  VOICE_LABEL_HEIGHT,
  type ClickLayout,
} from './clickLayout';
import { StepCell, VOICE_STYLES } from './StepCell';
import type { StepColumn } from './stepLines';

/** In a wrapped grid, a voice's initial stands in this margin instead of its name above. */
const INITIAL_WIDTH = 9;

function usePlayingStepIndex({ timeSignature, subdivision }: ClickGrid): DerivedValue<number> {
  const position = usePlayPosition();
  const { ticksPerBar } = getMeter(timeSignature);
  const stepTicks = useMemo(
    () => getStepTicks(timeSignature, subdivision),
    [timeSignature, subdivision],
  );
  return useDerivedValue(() => {
    if (position.value === null || position.value < 0) return -1;
    const tickInBar = position.value % ticksPerBar;
    return stepTicks.findLastIndex((tick) => tick <= tickInBar);
  });
}

type StepGridProps = { grid: ClickGrid; lines: StepColumn[][]; layout: ClickLayout };

export function StepGrid({ grid, lines, layout }: StepGridProps): ReactElement {
  const playingStepIndex = usePlayingStepIndex(grid);
  const isWrapped = lines.length > 1;
  const columnCount = lines[0].length;
  const gap = columnCount > 10 ? 4 : 5;
  const indent = isWrapped ? INITIAL_WIDTH + gap : 0;
  const width = (useFaceLayout().width - indent - gap * (columnCount - 1)) / columnCount;

  return (
    <HighlightTarget name="click.steps" style={styles.grid}>
      {lines.map((columns, lineIndex) => (
        <View key={lineIndex} style={{ gap: layout.rowGap }}>
          <View aria-hidden style={[styles.row, { gap, marginLeft: indent }]}>
            {columns.map((column) => (
              <StepCount key={column.stepIndex} {...{ column, width, playingStepIndex }} />
            ))}
          </View>
          {CLICK_VOICES.map((voice) => (
            <View key={voice} style={isWrapped && [styles.row, { gap }]}>
              <Text variant="label" aria-hidden style={isWrapped ? styles.initial : styles.name}>
                {isWrapped ? VOICE_STYLES[voice].name[0] : VOICE_STYLES[voice].name.toUpperCase()}
              </Text>
              <View style={[styles.row, { gap }]}>
                {columns.map(({ stepIndex, isShaded }) => (
                  <StepCell
                    key={stepIndex}
                    height={layout.cellHeight}
                    {...{ voice, stepIndex, isShaded, width, playingStepIndex }}
                  />
                ))}
              </View>
            </View>
          ))}
        </View>
      ))}
    </HighlightTarget>
  );
}

type StepCountProps = { column: StepColumn; width: number; playingStepIndex: DerivedValue<number> };

/** A step's count and its running light. */
function StepCount({ column, width, playingStepIndex }: StepCountProps): ReactElement {
  const { stepIndex, countText } = column;
  const light = useDerivedValue(() => Number(playingStepIndex.value === stepIndex));
  const isBeat = /\d/.test(countText);
  return (
    <View style={[styles.count, { width }]}>
      <Text variant="value" style={!isBeat && styles.offBeat}>
        {countText}
      </Text>
      <Led light={light} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: LINE_GAP, paddingBottom: GRID_BOTTOM_PADDING },
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { height: VOICE_LABEL_HEIGHT },
  initial: { width: INITIAL_WIDTH, letterSpacing: 0 },
  count: { height: COUNT_ROW_HEIGHT, alignItems: 'center', justifyContent: 'space-between' },
  offBeat: { color: colors.textSecondary },
});
