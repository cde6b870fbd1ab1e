import type { ReactElement } from 'react';

import { ToggleRow } from '../../controls';
import type { DeviceState } from '../../session/device/deviceStore';
import { canFeedBack } from '../../session/device/routeRules';
import { useDeviceState, useSession, useSetting } from '../../session/react/hooks';

function getHint({ permission, route }: DeviceState): string {
  if (permission === 'denied') return 'The microphone is locked';
  if (route?.outputKind === 'bluetooth') return 'Over Bluetooth you hear it late';
  return 'Hear the input while you play';
}

export function MonitorRow(): ReactElement {
  const { device } = useSession();
  const isMonitoring = useSetting((settings) => settings.monitoring);
  const isAllowed = useDeviceState((state) => state.permission === 'granted');
  const wouldFeedBack = useDeviceState(({ route }) => route !== null && canFeedBack(route));

  return (
    <ToggleRow
      label="MONITOR"
      hint={useDeviceState(getHint)}
      isOn={isMonitoring && isAllowed}
      onChange={device.setMonitoring}
      disabledReason={wouldFeedBack ? 'Use headphones to avoid feedback' : null}
    />
  );
}
