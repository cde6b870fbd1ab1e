import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SnapshotIndex } from '../../../modules/audio-engine/src';
import { Button, colors, Display, MIN_TOUCH_SIZE, Text, Touchable } from '../../controls';
import { formatLatency } from '../../domain/formatting';
import type { DeviceState } from '../../session/device/deviceStore';
import { getStoredRoundTripSeconds } from '../../session/device/routeRules';
import {
  useDeviceState,
  useSession,
  useSetting,
  useTakeLockReason,
} from '../../session/react/hooks';
import { useLiveState } from '../../session/react/LiveStateProvider';
import { showLatencyPrompt } from './latencyPrompt';

function getHint({ isMeasuring, route }: DeviceState, isStored: boolean): string {
  if (isMeasuring) return 'Keep quiet…';
  if (isStored) return 'Saved for this setup';
  return route?.outputKind === 'bluetooth' ? 'Bluetooth adds delay' : 'Keeps takes in time';
}

/** Keeps its last value while the face is hidden, when the snapshot holds 0. */
function useReportedSeconds(): number {
  const { snapshot } = useLiveState();
  const [reportedSeconds, setReportedSeconds] = useState(0);
  useAnimatedReaction(
    () => snapshot.value[SnapshotIndex.reportedRoundTripSeconds],
    (seconds, previous) => {
      if (seconds > 0 && seconds !== previous) scheduleOnRN(setReportedSeconds, seconds);
    },
  );
  return reportedSeconds;
}

export function LatencyRow(): ReactElement {
  const session = useSession();
  const route = useDeviceState((state) => state.route);
  const isMeasuring = useDeviceState((state) => state.isMeasuring);
  const storedSeconds = useSetting((settings) => getStoredRoundTripSeconds(settings, route));
  const hint = useDeviceState((state) => getHint(state, storedSeconds !== null));
  const reportedSeconds = useReportedSeconds();
  const takeLockReason = useTakeLockReason();
  const valueText = route ? formatLatency(storedSeconds ?? reportedSeconds) : '-- ms';

  return (
    <View style={styles.row}>
      <View style={styles.description}>
        <Text variant="name">LATENCY</Text>
        <Text variant="hint" numberOfLines={2}>
          {hint}
        </Text>
      </View>
      <Touchable
        label={`Latency, ${valueText}`}
        disabledReason={route ? takeLockReason : 'The sound is not running'}
        onPress={() => showLatencyPrompt(session, { reportedSeconds, storedSeconds })}
      >
        <Display style={styles.readout}>
          <Text variant="displayValue" style={[styles.value, isMeasuring && styles.pendingValue]}>
            {isMeasuring ? '-- ms' : valueText}
          </Text>
        </Display>
      </Touchable>
      <Button
        label="MEASURE"
        variant={isMeasuring ? 'accent' : 'light'}
        disabledReason={takeLockReason}
        onPress={session.device.measureLatency}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  description: { flex: 1 },
  readout: {
    minWidth: 78,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  value: { fontSize: 13.5 },
  pendingValue: { color: colors.armed },
  button: { width: 78 },
});
