import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { InputChannels } from '../../../modules/audio-engine/src';
import { Selector, type SelectorOption } from '../../controls';
import {
  useDeviceState,
  useSession,
  useSetting,
  useTakeLockReason,
} from '../../session/react/hooks';
import { Jack } from './PanelHardware';

const OPTIONS: SelectorOption<InputChannels>[] = [
  { value: 'stereo', label: 'STEREO' },
  { value: 'input1', label: 'IN 1' },
  { value: 'input2', label: 'IN 2' },
];

/** Selects the channels of an interface. The jacks show which of them are recorded. */
export function ChannelRow(): ReactElement {
  const { settings } = useSession();
  const isStereo = useDeviceState((state) => state.route?.inputChannelCount === 2);
  const selectedChannels = useSetting((state) => state.inputChannels);
  const takeLockReason = useTakeLockReason();
  const channels = isStereo ? selectedChannels : 'input1';

  return (
    <View style={styles.row}>
      <Jack isActive={isStereo && channels !== 'input2'} />
      <Jack isActive={isStereo && channels !== 'input1'} />
      <Selector
        label="Input channels"
        isLabelHidden
        options={OPTIONS}
        value={channels}
        onChange={(inputChannels) => settings.setState({ inputChannels })}
        disabledReason={isStereo ? takeLockReason : 'Connect a USB interface with two inputs'}
        style={styles.selector}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  selector: { flex: 1, marginLeft: 6 },
});
