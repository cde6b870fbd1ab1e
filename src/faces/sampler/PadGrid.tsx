import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { HighlightTarget } from '../../controls';
import { getBankPadIndexes } from '../../domain/pad';
import { useSession } from '../../session/react/hooks';
import { PAD_COLUMN_COUNT, PAD_COLUMN_GAP, PAD_ROW_GAP } from './samplerLayout';
import { SamplePad } from './SamplePad';

type PadGridProps = { padWidth: number; padHeight: number };

export function PadGrid({ padWidth, padHeight }: PadGridProps): ReactElement {
  const bankIndex = useStore(useSession().sampler.selection, (state) => state.bankIndex);
  const padIndexes = getBankPadIndexes(bankIndex);
  const rows = [padIndexes.slice(0, PAD_COLUMN_COUNT), padIndexes.slice(PAD_COLUMN_COUNT)];
  // A pad's key is its index, so that a bank switch unmounts and thereby releases a held pad.
  return (
    <HighlightTarget name="sampler.pads" style={styles.grid}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((padIndex) => (
            <SamplePad key={padIndex} padIndex={padIndex} width={padWidth} height={padHeight} />
          ))}
        </View>
      ))}
    </HighlightTarget>
  );
}

const styles = StyleSheet.create({
  grid: { gap: PAD_ROW_GAP },
  row: { flexDirection: 'row', gap: PAD_COLUMN_GAP },
});
