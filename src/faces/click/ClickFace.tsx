import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Selector, useFaceLayout } from '../../controls';
import { changeClickGrid, type ClickGrid } from '../../domain/clickPattern';
import { SUBDIVISIONS, TIME_SIGNATURES, type Subdivision } from '../../domain/musicalTime';
import { useProject, useSession } from '../../session/react/hooks';
import { useTempoLockReason } from '../../session/react/looperHooks';
import { getClickLayout } from './clickLayout';
import { StepGrid } from './StepGrid';
import { getStepLines } from './stepLines';
import { TempoSection } from './TempoSection';

const SUBDIVISION_LABELS: Record<Subdivision, string> = {
  quarter: '1/4',
  eighth: '1/8',
  sixteenth: '1/16',
  triplet: 'TRIPLET',
  swing: 'SWING',
};
const SUBDIVISION_OPTIONS = SUBDIVISIONS.map((value) => ({
  value,
  label: SUBDIVISION_LABELS[value],
}));
const SIGNATURE_OPTIONS = TIME_SIGNATURES.map((value) => ({ value, label: value }));

export function ClickFace(): ReactElement {
  const { projectStore } = useSession();
  const { height, isShort } = useFaceLayout();
  const timeSignature = useProject((project) => project.timeSignature);
  const subdivision = useProject((project) => project.subdivision);
  const lockReason = useTempoLockReason();
  const grid = { timeSignature, subdivision };
  const lines = getStepLines(grid);
  const layout = getClickLayout(height, isShort, lines.length);

  function changeGrid(changes: Partial<ClickGrid>): void {
    projectStore.applyEdit((project) => changeClickGrid(project, changes));
  }

  return (
    <View style={styles.face}>
      <TempoSection height={layout.tempoHeight} />
      <StepGrid grid={grid} lines={lines} layout={layout} />
      <Selector
        label="SUBDIVISION"
        options={SUBDIVISION_OPTIONS}
        value={subdivision}
        onChange={(value) => changeGrid({ subdivision: value })}
        height={layout.selectorHeight}
      />
      <Selector
        label="TIME SIGNATURE"
        options={SIGNATURE_OPTIONS}
        value={timeSignature}
        onChange={(value) => changeGrid({ timeSignature: value })}
        disabledReason={lockReason}
        height={layout.selectorHeight}
      />
    </View>
  );
}

const styles = StyleSheet.create({ face: { flex: 1, justifyContent: 'space-between' } });
