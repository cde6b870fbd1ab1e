import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { SnapshotIndex, type GainParam } from '../../../modules/audio-engine/src';
import {
  colors,
  Fader,
  Grille,
  HighlightTarget,
  Knob,
  Led,
  palette,
  SectionRule,
  Text,
  useAnimatedState,
  useFaceLayout,
} from '../../controls';
import { useGainControl } from '../useGainControl';
import { useLiveState } from '../../session/react/LiveStateProvider';
import { NEEDLE_METER_ASPECT_RATIO, NeedleMeter } from './NeedleMeter';

type Group = { label: string; param: GainParam; color: string };

const GROUPS: Group[] = [
  { label: 'Loops', param: 'loopsGainDb', color: palette[4] },
  { label: 'Sampler', param: 'samplerGainDb', color: palette[2] },
  { label: 'Click', param: 'clickGainDb', color: palette[0] },
];

const METER_BEZEL = 3;
const METER_GAP = 12;
const SIDE_WIDTH = 63;
/** The readouts, the section rule and the gaps, for a short and a full-height face. */
const FIXED_HEIGHT = { short: 104, full: 140 };
const VOLUME_HEIGHT_SHARE = 0.46;
const MIN_LIMITER_REDUCTION_DB = 0.05;

export function MasterFace(): ReactElement {
  const { width, height, isShort } = useFaceLayout();
  const meterWidth = (width - METER_GAP) / 2 - METER_BEZEL;
  const flexibleHeight =
    height - meterWidth / NEEDLE_METER_ASPECT_RATIO - FIXED_HEIGHT[isShort ? 'short' : 'full'];
  const knobSize = Math.round(
    Math.min(flexibleHeight * VOLUME_HEIGHT_SHARE, width - 2 * (SIDE_WIDTH + 8)),
  );

  return (
    <View style={styles.face}>
      <View style={[styles.row, styles.meters]}>
        <NeedleMeter
          channelName="L"
          snapshotIndex={SnapshotIndex.outputLevelLeft}
          width={meterWidth}
        />
        <NeedleMeter
          channelName="R"
          snapshotIndex={SnapshotIndex.outputLevelRight}
          width={meterWidth}
        />
      </View>
      <View style={styles.row}>
        <LimiterLight />
        <VolumeKnob size={knobSize} />
        <Grille width={SIDE_WIDTH} height={knobSize * 0.7} />
      </View>
      <SectionRule title="LEVELS" />
      <HighlightTarget name="master.levels" style={styles.faders}>
        {GROUPS.map((group) => (
          <GroupFader key={group.param} {...group} length={Math.round(flexibleHeight - knobSize)} />
        ))}
      </HighlightTarget>
    </View>
  );
}

function LimiterLight(): ReactElement {
  const { snapshot } = useLiveState();
  const brightness = useDerivedValue(() => {
    const reductionDb = snapshot.value[SnapshotIndex.limiterReductionDb];
    return reductionDb < MIN_LIMITER_REDUCTION_DB ? 0 : Math.min(1, 0.5 + reductionDb / 4);
  });
  const isActive = useAnimatedState(
    useDerivedValue(() => brightness.value > 0),
    false,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`Limiter, ${isActive ? 'active' : 'idle'}`}
      style={styles.limiter}
    >
      <Led light={brightness} color={colors.armed} size={9} />
      <Text variant="label">LIMITER</Text>
    </View>
  );
}

function VolumeKnob({ size }: { size: number }): ReactElement {
  return <Knob label="Volume" variant="metal" size={size} {...useGainControl('masterGainDb')} />;
}

function GroupFader({ param, ...props }: Group & { length: number }): ReactElement {
  return <Fader orientation="vertical" {...props} {...useGainControl(param)} />;
}

const styles = StyleSheet.create({
  face: { flex: 1, justifyContent: 'space-between' },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  meters: { padding: METER_BEZEL },
  limiter: { width: SIDE_WIDTH, alignItems: 'center', gap: 7 },
  faders: { flexDirection: 'row', justifyContent: 'space-around' },
});
