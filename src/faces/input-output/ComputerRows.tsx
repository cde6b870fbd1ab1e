import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HostStatus } from '../../../modules/audio-engine/src';
import { colors, Led, Text, ToggleRow } from '../../controls';
import type { DeviceState } from '../../session/device/deviceStore';
import { useDeviceState, useProject, useSession, useSetting } from '../../session/react/hooks';
import { UsbPort } from './PanelHardware';

const CONNECT_HINT = 'Connect to a computer';

function getStatusHint({ isConnected, supportsAudio }: HostStatus): string {
  if (isConnected) return 'Choose this phone in your DAW';
  return supportsAudio ? 'Mac: Enable in Audio MIDI Setup' : 'Set the phone’s USB mode to MIDI';
}

export function ComputerStatus(): ReactElement {
  const host = useDeviceState((state) => state.host);
  return (
    <View accessible style={styles.status}>
      <UsbPort isPlugged={host.isConnected} />
      <View style={styles.description}>
        <View style={styles.title}>
          <Led light={host.isConnected} color={colors.signal} />
          <Text variant="name">{host.isConnected ? 'CONNECTED' : 'NOT CONNECTED'}</Text>
        </View>
        <Text variant="hint" numberOfLines={2}>
          {getStatusHint(host)}
        </Text>
      </View>
    </View>
  );
}

export function MidiClockRow(): ReactElement {
  const { settings } = useSession();
  const isConnected = useDeviceState((state) => state.host.isConnected);
  const isEnabled = useSetting((state) => state.midiClockOut);
  return (
    <ToggleRow
      label="MIDI CLOCK OUT"
      hint="Sends tempo, start and stop"
      isOn={isEnabled && isConnected}
      onChange={(midiClockOut) => settings.setState({ midiClockOut })}
      disabledReason={isConnected ? null : CONNECT_HINT}
    />
  );
}

function getAudioDisabledReason({ host, route }: DeviceState): string | null {
  if (!host.supportsAudio) return 'Android can’t be a USB audio input';
  if (!host.isConnected) return CONNECT_HINT;
  return route?.outputKind === 'computer' ? null : 'Click Enable in Audio MIDI Setup';
}

function getAudioHint(isEnabled: boolean, isClickInMix: boolean): string {
  if (!isEnabled) return 'Muted, and the phone is silent too';
  return isClickInMix
    ? 'Sends the mix; listen in your DAW'
    : 'The guide click is left out and silent';
}

export function AudioOutRow(): ReactElement {
  const { settings } = useSession();
  const disabledReason = useDeviceState(getAudioDisabledReason);
  const isEnabled = useSetting((state) => state.usbAudioOut);
  const isClickInMix = useProject((project) => project.clickToMaster);
  return (
    <ToggleRow
      label="AUDIO TO COMPUTER"
      hint={getAudioHint(isEnabled, isClickInMix)}
      isOn={isEnabled && disabledReason === null}
      onChange={(usbAudioOut) => settings.setState({ usbAudioOut })}
      disabledReason={disabledReason}
    />
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingLeft: 3 },
  description: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 7 },
});
