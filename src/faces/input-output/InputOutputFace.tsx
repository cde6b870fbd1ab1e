import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HighlightTarget, SectionRule, useFaceLayout } from '../../controls';
import { ChannelRow } from './ChannelRow';
import { AudioOutRow, ComputerStatus, MidiClockRow } from './ComputerRows';
import { InputDisplay } from './InputDisplay';
import { LatencyRow } from './LatencyRow';
import { MonitorRow } from './MonitorRow';
import { NamePlate } from './PanelHardware';

export function InputOutputFace(): ReactElement {
  const { isShort } = useFaceLayout();
  return (
    <View style={styles.face}>
      <SectionRule title="INPUT" />
      <HighlightTarget name="inputOutput.input">
        <InputDisplay />
      </HighlightTarget>
      <ChannelRow />
      <MonitorRow />
      <LatencyRow />
      <View style={styles.section}>
        <SectionRule title="COMPUTER" />
      </View>
      <ComputerStatus />
      <MidiClockRow />
      <AudioOutRow />
      {!isShort && <NamePlate />}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, justifyContent: 'space-between' },
  section: { marginTop: 8, marginBottom: 3 },
});
