import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  DISABLED_OPACITY,
  getKeyFinish,
  Icon,
  Keycap,
  Knob,
  MIN_TOUCH_SIZE,
  Text,
  Touchable,
} from '../../controls';
import type { NumericPadSetting } from '../../domain/pad';
import type { PadMode } from '../../domain/project';
import { useSession } from '../../session/react/hooks';
import { PAD_KNOBS } from './padParameters';
import { usePadDisabledReason, useSelectedPad } from './useSampler';

type RowProps = { knobSize: number };

const MODE_NAMES: Record<PadMode, string> = { oneShot: 'One-shot', gate: 'Gate', loop: 'Loop' };

export function ToneRow({ knobSize }: RowProps): ReactElement {
  return (
    <View style={styles.row}>
      <PadKnob setting="eqLowDb" size={knobSize} />
      <PadKnob setting="eqMidDb" size={knobSize} />
      <PadKnob setting="eqHighDb" size={knobSize} />
      <PadKnob setting="pitchSemitones" size={knobSize} />
      <PadKnob setting="gainDb" size={knobSize} />
    </View>
  );
}

export function EnvelopeRow({ knobSize }: RowProps): ReactElement {
  return (
    <View style={styles.row}>
      <PadKnob setting="attackMs" size={knobSize} />
      <PadKnob setting="decayMs" size={knobSize} />
      <PadKnob setting="sustain" size={knobSize} />
      <PadKnob setting="releaseMs" size={knobSize} />
      <ModeButton keyHeight={Math.round(knobSize * 0.74)} />
    </View>
  );
}

function PadKnob({ setting, size }: { setting: NumericPadSetting; size: number }): ReactElement {
  const { editor } = useSession().sampler;
  const { label, parameter, scale = 1 } = PAD_KNOBS[setting];
  return (
    <Knob
      label={label}
      parameter={parameter}
      size={size}
      value={useSelectedPad((pad) => pad.settings[setting] * scale)}
      disabledReason={usePadDisabledReason()}
      onChange={(value) => editor.changeSetting(setting, value / scale)}
      onChangeEnd={() => editor.endSettingChange(setting)}
      style={styles.column}
    />
  );
}

function ModeButton({ keyHeight }: { keyHeight: number }): ReactElement {
  const { editor } = useSession().sampler;
  const mode = useSelectedPad((pad) => pad.settings.mode);
  const disabledReason = usePadDisabledReason();
  return (
    <Touchable
      label="MODE"
      accessibilityValue={{ text: MODE_NAMES[mode] }}
      disabledReason={disabledReason}
      onPress={editor.cycleMode}
      needsOffscreenAlphaCompositing={disabledReason !== null}
      style={[styles.column, styles.mode, disabledReason !== null && styles.disabled]}
    >
      <View style={[styles.modeKey, { height: keyHeight }]}>
        <Keycap finish={getKeyFinish('light')}>
          <Icon name={mode} />
        </Keycap>
      </View>
      <Text variant="label" style={styles.modeCaption}>
        MODE
      </Text>
      <Text variant="value" numberOfLines={1}>
        {MODE_NAMES[mode]}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  column: { width: 58 },
  mode: { alignItems: 'center' },
  modeKey: { width: MIN_TOUCH_SIZE, marginTop: 3, marginBottom: 'auto' },
  modeCaption: { letterSpacing: 0.8 },
  disabled: { opacity: DISABLED_OPACITY },
});
