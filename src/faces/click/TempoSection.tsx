import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Button, Knob, type Parameter, Text, Toggle, useFaceLayout } from '../../controls';
import { formatBpm } from '../../domain/formatting';
import { BPM_RANGE } from '../../domain/limits';
import { DEFAULT_BPM, type Project } from '../../domain/project';
import { useDeviceState, useProject, useSession } from '../../session/react/hooks';
import { useDisplayedBpm, useTempoLockReason } from '../../session/react/looperHooks';
import { useGainControl } from '../useGainControl';
import { STACKED_HEIGHT_RANGE } from './clickLayout';

const BPM_PARAMETER: Parameter = {
  range: BPM_RANGE,
  step: 0.1,
  dragStep: 0.5,
  defaultValue: DEFAULT_BPM,
  unit: 'BPM',
  accessibilityStep: 1,
  formatValue: formatBpm,
};

/** What a single row needs beside the dial: its readout, TAP, LEVEL and TO MASTER. */
const ROW_CONTROLS_WIDTH = 226;
const READOUT_HEIGHT = 27;
const SIDE_COLUMN_WIDTH = 148;

export function TempoSection({ height }: { height: number }): ReactElement {
  const { width } = useFaceLayout();
  const dialSize = Math.min(height - 16, width - SIDE_COLUMN_WIDTH - 12);
  return (
    <View style={styles.section}>
      {height < STACKED_HEIGHT_RANGE.min ? (
        <View style={[styles.row, { height }]}>
          <TempoDial size={Math.min(height, width - ROW_CONTROLS_WIDTH)} readout="right" />
          <TapTempoButton text="TAP" style={styles.compactTap} />
          <ClickLevelKnob size={44} />
          <ClickToMasterToggle />
        </View>
      ) : (
        <View style={[styles.row, { height }]}>
          <View style={styles.dial}>
            <TempoDial size={dialSize} readout="below" />
          </View>
          <View style={styles.sideColumn}>
            <TapTempoButton text="TAP TEMPO" style={height > 150 && styles.tallTap} />
            <View style={[styles.row, styles.alignedEnd]}>
              <ClickLevelKnob size={50} />
              <ClickToMasterToggle />
            </View>
          </View>
        </View>
      )}
      <ClickHint />
    </View>
  );
}

function TempoDial(props: { size: number; readout: 'below' | 'right' }): ReactElement {
  const { tempo } = useSession();
  return (
    <Knob
      label="Tempo"
      variant="metal"
      parameter={BPM_PARAMETER}
      value={useDisplayedBpm()}
      onChange={tempo.changeBpm}
      onChangeEnd={tempo.commitBpm}
      disabledReason={useTempoLockReason()}
      {...props}
    />
  );
}

function TapTempoButton(props: { text: string; style: StyleProp<ViewStyle> }): ReactElement {
  const { tempo } = useSession();
  return (
    <Button
      label="TAP TEMPO"
      variant="dark"
      trigger="touchDown"
      onPress={tempo.tapTempo}
      disabledReason={useTempoLockReason()}
      {...props}
    />
  );
}

function ClickLevelKnob({ size }: { size: number }): ReactElement {
  return (
    <Knob label="Click level" caption="LEVEL" size={size} {...useGainControl('clickGainDb')} />
  );
}

function ClickToMasterToggle(): ReactElement {
  const { projectStore } = useSession();
  const isOn = useProject((project) => project.clickToMaster);
  return (
    <View style={styles.toggle}>
      <Toggle
        label="TO MASTER"
        isOn={isOn}
        onChange={(clickToMaster) =>
          projectStore.applyEdit((project) => ({ ...project, clickToMaster }))
        }
      />
      <View aria-hidden style={styles.toggleReadout}>
        <Text variant="label" style={styles.toggleCaption}>
          TO MASTER
        </Text>
        <Text variant="value">{isOn ? 'On' : 'Guide'}</Text>
      </View>
    </View>
  );
}

function getClickHint(project: Project, isOutputComputer: boolean): string {
  if (!project.isClickEnabled) return 'Silenced. Press CLICK on Perform to hear it';
  if (project.clickToMaster) return 'Tap a step once for a hit, twice for an accent';
  return isOutputComputer
    ? 'Silent: a guide click is not sent to the computer'
    : 'You hear the click, but it stays out of the mix';
}

function ClickHint(): ReactElement {
  const isOutputComputer = useDeviceState((state) => state.route?.outputKind === 'computer');
  return (
    <Text variant="hint" numberOfLines={1} style={styles.hint}>
      {useProject((project) => getClickHint(project, isOutputComputer))}
    </Text>
  );
}

const styles = StyleSheet.create({
  section: { gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  alignedEnd: { alignItems: 'flex-end' },
  dial: { flex: 1, marginRight: 12 },
  sideColumn: { width: SIDE_COLUMN_WIDTH, gap: 10 },
  tallTap: { height: 56 },
  compactTap: { width: 52, height: 48 },
  toggle: { alignItems: 'center' },
  toggleReadout: { height: READOUT_HEIGHT, marginTop: -2, alignItems: 'center' },
  toggleCaption: { letterSpacing: 0.6 },
  hint: { textAlign: 'center' },
});
