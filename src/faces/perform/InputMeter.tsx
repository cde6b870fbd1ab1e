import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { SnapshotIndex } from '../../../modules/audio-engine/src';
import { Display, Meter, Text, Touchable } from '../../controls';
import { useDeviceState, useSession } from '../../session/react/hooks';
import { useLiveState } from '../../session/react/LiveStateProvider';

export const INPUT_METER_HEIGHT = 14;

const HIT_SLOP = { top: 8, bottom: 22 };

/** The input level. Until the microphone is allowed, a tap requests the permission. */
export function InputMeter(): ReactElement {
  const { device, services } = useSession();
  const { snapshot } = useLiveState();
  const permission = useDeviceState((state) => state.permission);
  const level = useDerivedValue(() => {
    const values = snapshot.value;
    return Math.max(values[SnapshotIndex.inputLevelLeft], values[SnapshotIndex.inputLevelRight]);
  });
  const hint = permission === 'denied' ? 'MICROPHONE LOCKED' : 'TAP TO USE THE MICROPHONE';
  const content = (
    <>
      <Text variant="label">INPUT</Text>
      <Display borderRadius={3} style={styles.display}>
        {permission === 'granted' ? (
          <Meter level={level} />
        ) : (
          <Text variant="displayLabel" numberOfLines={1} style={styles.hint}>
            {hint}
          </Text>
        )}
      </Display>
    </>
  );
  if (permission === 'granted') return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label="INPUT"
      accessibilityValue={{ text: hint }}
      hitSlop={HIT_SLOP}
      onPress={() => device.requireInput().catch(services.logError)}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  display: { flex: 1, height: INPUT_METER_HEIGHT, paddingHorizontal: 3, justifyContent: 'center' },
  hint: { textAlign: 'center' },
});
