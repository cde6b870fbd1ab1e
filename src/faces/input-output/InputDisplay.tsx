import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { SnapshotIndex, type InputKind } from '../../../modules/audio-engine/src';
import {
  colors,
  Display,
  formatSigned,
  Icon,
  Meter,
  METER_MARKS_DB,
  Text,
  Touchable,
  useFaceLayout,
  type IconName,
} from '../../controls';
import { formatSampleRate } from '../../domain/formatting';
import type { DeviceState } from '../../session/device/deviceStore';
import { useDeviceState, useSession } from '../../session/react/hooks';
import { useLiveState } from '../../session/react/LiveStateProvider';

const KIND_CAPTIONS: Record<InputKind, string> = {
  builtIn: 'THIS PHONE',
  headset: 'HEADSET',
  usb: 'USB INTERFACE',
};

/** A longer name is set in smaller type. */
const MAX_LARGE_NAME_LENGTH = 22;

type Notice = { icon: IconName; text: string; color: string };

const NOTICES = {
  stopped: { icon: 'warning', text: 'NO SOUND · TAP TO TRY AGAIN', color: colors.armed },
  locked: { icon: 'lock', text: 'MICROPHONE LOCKED · TAP TO ALLOW', color: colors.armed },
  undetermined: { icon: 'microphone', text: 'TAP TO SEE THE LEVEL', color: colors.displayText },
  closed: { icon: 'warning', text: 'NO INPUT · TAP TO TRY AGAIN', color: colors.armed },
} satisfies Record<string, Notice>;

/** Why the meter is still; null while it works, and during the moment of a restart. */
function getNotice({ status, permission, isInputOpen }: DeviceState): Notice | null {
  if (status === 'failed' || status === 'interrupted') return NOTICES.stopped;
  if (permission === 'denied') return NOTICES.locked;
  if (permission === 'undetermined') return NOTICES.undetermined;
  return status === 'running' && !isInputOpen ? NOTICES.closed : null;
}

/** The input's name, format and level. A tap opens the input. */
export function InputDisplay(): ReactElement {
  const { device } = useSession();
  const { isShort } = useFaceLayout();
  const route = useDeviceState((state) => state.route);
  const notice = useDeviceState(getNotice);
  const name = route?.inputName ?? 'No input';
  const layout = route?.inputChannelCount === 2 ? 'STEREO' : 'MONO';
  const format = route ? `${formatSampleRate(route.sampleRate)} · ${layout}` : '';
  const meterHeight = isShort ? 7 : 10;

  function openInput(): void {
    void (notice === NOTICES.stopped ? device.startDevice() : device.requireInput());
  }

  return (
    <Touchable
      label={['Input', name, format, notice?.text].filter(Boolean).join(', ')}
      onPress={openInput}
    >
      <Display style={[styles.display, isShort && styles.shortDisplay]}>
        <View style={styles.row}>
          <Text variant="displayLabel">{route ? KIND_CAPTIONS[route.inputKind] : 'INPUT'}</Text>
          <Text variant="displayLabel">{format}</Text>
        </View>
        <Text
          variant="displayValue"
          numberOfLines={1}
          style={[styles.name, name.length > MAX_LARGE_NAME_LENGTH && styles.longName]}
        >
          {name}
        </Text>
        <InputMeter snapshotIndex={SnapshotIndex.inputLevelLeft} height={meterHeight} />
        <InputMeter snapshotIndex={SnapshotIndex.inputLevelRight} height={meterHeight} />
        {notice ? <NoticeLine notice={notice} /> : <MeterScale />}
      </Display>
    </Touchable>
  );
}

type InputMeterProps = { snapshotIndex: number; height: number };

function InputMeter({ snapshotIndex, height }: InputMeterProps): ReactElement {
  const { snapshot } = useLiveState();
  const level = useDerivedValue(() => snapshot.value[snapshotIndex]);
  return <Meter level={level} height={height} style={styles.meter} />;
}

function MeterScale(): ReactElement {
  return (
    <View style={styles.row}>
      {METER_MARKS_DB.map((markDb) => (
        <Text key={markDb} variant="displayLabel">
          {markDb === 0 ? '0 dB' : formatSigned(markDb, 0)}
        </Text>
      ))}
    </View>
  );
}

function NoticeLine({ notice: { icon, text, color } }: { notice: Notice }): ReactElement {
  return (
    <View style={styles.notice}>
      <Icon name={icon} color={color} size={12} />
      <Text variant="displayLabel" numberOfLines={1} style={{ color }}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  display: { paddingHorizontal: 12, paddingVertical: 11, gap: 5 },
  shortDisplay: { paddingVertical: 8, gap: 4 },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  name: { fontSize: 19, marginBottom: 3 },
  longName: { fontSize: 13 },
  meter: { marginHorizontal: -1 },
  notice: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
