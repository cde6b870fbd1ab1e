import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button, colors, Knob, Selector, useFaceLayout, type Parameter } from '../../controls';
import { GRID_DIVISIONS } from '../../domain/chopMarkers';
import { formatCount } from '../../domain/formatting';
import { UNIT_RANGE } from '../../domain/limits';
import { DEFAULT_GRID_DIVISIONS, DEFAULT_ONSET_SENSITIVITY } from '../../domain/pad';
import { CHOP_MODES } from '../../domain/project';
import { useSession } from '../../session/react/hooks';
import { useChopPreview, usePadDisabledReason, useSelectedSource } from './useSampler';

const MODE_OPTIONS = CHOP_MODES.map((mode) => ({ value: mode, label: mode.toUpperCase() }));
const KNOB_SIZE = 44;

const GRID_PARAMETER: Parameter = {
  range: { min: 2, max: 16 },
  step: 1,
  values: GRID_DIVISIONS,
  defaultValue: DEFAULT_GRID_DIVISIONS,
  formatValue: String,
};

const SENSITIVITY_PARAMETER: Parameter = {
  range: UNIT_RANGE,
  step: 0.01,
  defaultValue: DEFAULT_ONSET_SENSITIVITY,
  formatValue: (sensitivity) => sensitivity.toFixed(2),
};

export function ChopRow({ height }: { height: number }): ReactElement {
  const { chopper } = useSession().sampler;
  const mode = useSelectedSource((source) => source.chopMode) ?? 'grid';
  return (
    <View style={[styles.row, { height }]}>
      <Selector
        label="Chop mode"
        isLabelHidden
        options={MODE_OPTIONS}
        value={mode}
        onChange={chopper.setMode}
        disabledReason={usePadDisabledReason()}
        height={height - 2}
        style={styles.selector}
      />
      <View style={styles.setting}>
        {mode === 'grid' && <GridKnob />}
        {mode === 'auto' && <SensitivityKnob />}
        {mode === 'tap' && <ListenButton />}
      </View>
      <ChopButton />
    </View>
  );
}

function GridKnob(): ReactElement {
  const { chopper } = useSession().sampler;
  return (
    <Knob
      label="Slices"
      parameter={GRID_PARAMETER}
      size={KNOB_SIZE}
      readout="right"
      value={useSelectedSource((source) => source.gridDivisions) ?? DEFAULT_GRID_DIVISIONS}
      disabledReason={usePadDisabledReason()}
      onChange={(gridDivisions) => chopper.changeSettings({ gridDivisions })}
      onChangeEnd={chopper.endSettingsChange}
    />
  );
}

function SensitivityKnob(): ReactElement {
  const { chopper } = useSession().sampler;
  const sliceCount = useChopPreview((preview) => (preview ? preview.markers.length - 1 : 0));
  return (
    <Knob
      label="Sensitivity"
      caption="SENS."
      parameter={SENSITIVITY_PARAMETER}
      valueText={formatCount(sliceCount, 'cut')}
      size={KNOB_SIZE}
      readout="right"
      value={useSelectedSource((source) => source.sensitivity) ?? DEFAULT_ONSET_SENSITIVITY}
      disabledReason={usePadDisabledReason()}
      onChange={(sensitivity) => chopper.changeSettings({ sensitivity })}
      onChangeEnd={chopper.endSettingsChange}
    />
  );
}

function ListenButton(): ReactElement {
  const { chopper } = useSession().sampler;
  return (
    <Button
      label="LISTEN"
      isCompact={useFaceLayout().isShort}
      trigger="touchDown"
      ledColor={colors.signal}
      isLatched={useStore(chopper, (state) => state.isListening)}
      disabledReason={usePadDisabledReason()}
      onPress={chopper.toggleListening}
      style={styles.listenButton}
    />
  );
}

function ChopButton(): ReactElement {
  const { chopper } = useSession().sampler;
  const isPreviewing = useStore(chopper, (state) => state.draft !== null);
  const chopReason = useChopPreview((preview) => preview?.disabledReason);
  return (
    <Button
      label="CHOP"
      isCompact={useFaceLayout().isShort}
      variant={isPreviewing ? 'accent' : 'dark'}
      disabledReason={usePadDisabledReason() ?? chopReason}
      onPress={chopper.commitChop}
      style={styles.chopButton}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5, marginTop: 2, marginBottom: 1 },
  selector: { flex: 1 },
  setting: { width: 94 },
  listenButton: { marginHorizontal: 3 },
  chopButton: { width: '18%' },
});
