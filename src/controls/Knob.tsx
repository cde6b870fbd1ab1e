import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { FocusableView } from './FocusableView';
import { getKnobCapTexture } from './materials';
import { formatValueWithUnit } from './parameter';
import { TextureFill } from './TextureFill';
import { colors, DISABLED_OPACITY, shadows } from './theme';
import { useAdjustable, type AdjustableProps } from './useAdjustable';
import { ValueReadout } from './ValueReadout';

export type KnobProps = AdjustableProps & {
  /** The printed name; `label` in capitals by default. */
  caption?: string;
  /** Replaces the printed value. Typing and the screen reader keep the parameter's own. */
  valueText?: string;
  /** `metal` is the large dial; a readout below it includes the unit. */
  variant?: 'dark' | 'metal';
  /** The diameter including the scale. */
  size?: number;
  color?: string;
  readout?: 'below' | 'right';
  style?: StyleProp<ViewStyle>;
};

const SWEEP_DEGREES = 270;
const CAP_SIZE_RATIO = 0.7;
const VARIANTS = {
  dark: { tickCount: 15, travel: 180, pointerColor: '#ffffff', readoutOverlap: 0.06 },
  metal: { tickCount: 41, travel: 420, pointerColor: colors.accent, readoutOverlap: 0.08 },
};

function getRotation(position: number): { rotate: string } {
  return { rotate: `${(position - 0.5) * SWEEP_DEGREES}deg` };
}

export function Knob(props: KnobProps): ReactElement {
  const { label, parameter, variant = 'dark', size = 50, readout = 'below' } = props;
  const { tickCount, travel, pointerColor, readoutOverlap } = VARIANTS[variant];
  const { displayedValue, position, gesture, accessibilityProps, requestTypedValue } =
    useAdjustable(props, travel);
  const tickIndex = Math.round(position * (tickCount - 1));
  const originTickIndex = parameter.isBipolar ? (tickCount - 1) / 2 : 0;
  const formattedValue =
    variant === 'metal' && readout === 'below'
      ? formatValueWithUnit(parameter, displayedValue)
      : parameter.formatValue(displayedValue);
  const capSize = Math.round(size * CAP_SIZE_RATIO);
  const capShape = { width: capSize, height: capSize, borderRadius: capSize / 2 };
  return (
    <View
      style={[
        styles.knob,
        readout === 'right' && styles.row,
        props.disabledReason ? styles.disabled : null,
        props.style,
      ]}
    >
      <GestureDetector gesture={gesture}>
        <FocusableView {...accessibilityProps} style={[styles.dial, { width: size, height: size }]}>
          <KnobScale
            size={size}
            tickCount={tickCount}
            firstLitIndex={Math.min(originTickIndex, tickIndex)}
            lastLitIndex={Math.max(originTickIndex, tickIndex)}
            color={props.color ?? colors.accent}
          />
          <View style={[styles.cap, capShape]}>
            <TextureFill texture={getKnobCapTexture(variant, capSize)} />
            <View style={[styles.rotor, { transform: [getRotation(position)] }]}>
              <View style={[styles.pointer, { backgroundColor: pointerColor }]} />
            </View>
          </View>
        </FocusableView>
      </GestureDetector>
      <ValueReadout
        label={label}
        caption={props.caption ?? label.toUpperCase()}
        valueText={props.valueText ?? formattedValue}
        onPress={requestTypedValue}
        style={readout === 'right' ? styles.sideReadout : { marginTop: -size * readoutOverlap }}
      />
    </View>
  );
}

type KnobScaleProps = {
  size: number;
  tickCount: number;
  firstLitIndex: number;
  lastLitIndex: number;
  color: string;
};

const KnobScale = memo(function KnobScale(props: KnobScaleProps): ReactElement[] {
  const { size, tickCount, firstLitIndex, lastLitIndex, color } = props;
  const length = Math.max(5, size * 0.075);
  const frame = { left: size / 2 - 1, top: (size - length) / 2, height: length };
  return Array.from({ length: tickCount }, (_, index) => (
    <View
      key={index}
      style={[
        styles.tick,
        frame,
        { transform: [getRotation(index / (tickCount - 1)), { translateY: (length - size) / 2 }] },
        index >= firstLitIndex && index <= lastLitIndex && { backgroundColor: color },
      ]}
    />
  ));
});

const styles = StyleSheet.create({
  knob: { alignItems: 'center' },
  row: { flexDirection: 'row', gap: 3 },
  disabled: { opacity: DISABLED_OPACITY },
  dial: { alignItems: 'center', justifyContent: 'center' },
  tick: { position: 'absolute', width: 2, borderRadius: 1, backgroundColor: '#2b272340' },
  cap: { backgroundColor: '#3d3935', boxShadow: shadows.knob, pointerEvents: 'none' },
  rotor: { position: 'absolute', inset: 0, alignItems: 'center' },
  pointer: { top: '11%', width: 3, height: '26%', borderRadius: 2 },
  sideReadout: { alignItems: 'flex-start' },
});
