import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button, colors, Selector, Text } from '../../controls';
import { BANK_NAMES } from '../../domain/pad';
import { useProject, useSession } from '../../session/react/hooks';
import { PatternProgress } from './PatternProgress';
import { NO_SOUND_REASON, usePadDisabledReason, useSelectedPad } from './useSampler';

const BANK_OPTIONS = BANK_NAMES.map((label, value) => ({ label, value }));

export function SwitchRow(): ReactElement {
  return (
    <View style={styles.row}>
      <BankSelector />
      <ButtonGroup label="PAD">
        <SettingButton label="REV" setting="isReversed" />
        <SettingButton label="CHOKE" setting="isChoked" />
      </ButtonGroup>

      <ButtonGroup label="PATTERN" indicator={<PatternProgress />}>
        <RecordButton />
        <PatternButton />
      </ButtonGroup>
    </View>
  );
}

type ButtonGroupProps = { label: string; indicator?: ReactNode; children: ReactNode };

function ButtonGroup({ label, indicator, children }: ButtonGroupProps): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      <View style={styles.heading}>
        <Text variant="label">{label}</Text>
        {indicator}
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

function BankSelector(): ReactElement {
  const { selection } = useSession().sampler;
  return (
    <Selector
      label="BANK"
      options={BANK_OPTIONS}
      value={useStore(selection, (state) => state.bankIndex)}
      onChange={selection.selectBank}
      height={40}
      style={styles.bank}
    />
  );
}

type SettingButtonProps = { label: string; setting: 'isReversed' | 'isChoked' };

function SettingButton({ label, setting }: SettingButtonProps): ReactElement {
  const { editor } = useSession().sampler;
  const isOn = useSelectedPad((pad) => pad.settings[setting]);
  return (
    <Button
      label={label}
      isCompact
      variant={isOn ? 'dark' : 'light'}
      isLatched={isOn}
      disabledReason={usePadDisabledReason()}
      onPress={() => editor.toggleSetting(setting)}
      style={styles.button}
    />
  );
}

function RecordButton(): ReactElement {
  const { patternRecorder } = useSession().sampler;
  const isRecording = useStore(patternRecorder, (state) => state.isRecording);
  const hasSounds = useProject((project) => project.sources.length > 0);
  return (
    <Button
      label="REC"
      isCompact
      trigger="touchDown"
      ledColor={colors.recording}
      isLatched={isRecording}
      disabledReason={hasSounds || isRecording ? null : NO_SOUND_REASON}
      onPress={patternRecorder.toggleRecording}
      style={styles.button}
    />
  );
}

function PatternButton(): ReactElement {
  const { patternRecorder } = useSession().sampler;
  const hasPattern = useProject((project) => project.pattern !== null);
  const isEnabled = useProject((project) => project.isPatternEnabled);
  return (
    <Button
      label="ON"
      isCompact
      trigger="touchDown"
      ledColor={colors.signal}
      isLatched={hasPattern && isEnabled}
      disabledReason={hasPattern ? null : 'Press REC and play the pads to make a pattern'}
      onPress={patternRecorder.togglePattern}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // The margin clears the keys' sides and the selected pad's outline.
  row: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: 6 },
  bank: { width: '29%' },
  group: { minWidth: '31%', gap: 4 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  buttons: { flexDirection: 'row', gap: 4 },
  button: { flexGrow: 1 },
});
