import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors, Icon, mixColors, palette, Rubber, Text, Touchable } from '../../controls';
import { getPadName, getSourceName } from '../../domain/pad';
import { findPadSource } from '../../domain/project';
import { useAudioStatus, useProject, useSession } from '../../session/react/hooks';
import { PadThumbnail } from './PadThumbnail';
import { createSamplingViews } from './prompts/samplingViews';
import { usePadLight } from './usePadLight';

type SamplePadProps = { padIndex: number; width: number; height: number };

const UNLIT_RUBBER_COLOR = '#e4ddcd';
const UNLIT_AMOUNT = 0.64;
/** Half of the gaps, so that a finger between two pads plays one of them. */
const HIT_SLOP = { top: 4, bottom: 4, left: 3, right: 3 };

export const SamplePad = memo(function SamplePad(props: SamplePadProps): ReactElement {
  const { padIndex, width, height } = props;
  const { pads, chopper } = useSession().sampler;
  const color = palette[useProject((project) => project.pads[padIndex].colorIndex)];
  const soundName = useProject((project) => {
    const source = findPadSource(project, padIndex);
    return source && getSourceName(source);
  });
  const audioId = useProject((project) => findPadSource(project, padIndex)?.audioFile.id ?? null);
  const status = useAudioStatus(audioId);
  const isListening = useStore(chopper, (state) => state.isListening);
  const isOneShot = useProject((project) => project.pads[padIndex].settings.mode === 'oneShot');
  const light = usePadLight(padIndex);

  const padName = getPadName(padIndex);
  const description = status === 'failed' ? `${soundName}, missing` : (soundName ?? 'empty');
  const isPlayable = status === 'ready' || isListening;
  const rubberColor = isPlayable ? color : mixColors(color, UNLIT_RUBBER_COLOR, UNLIT_AMOUNT);

  // A screen reader's activation is too short for a pad that sounds only while it is held.
  const holdActions = [
    { label: 'Hold', onActivate: () => pads.pressPad(padIndex) },
    { label: 'Let go', onActivate: () => pads.releasePad(padIndex) },
  ];

  function renderLegend(): ReactElement {
    if (isListening) return <Legend text={'TAP TO\nCUT'} />;
    if (status === undefined) return <Legend text={'TAP TO\nSAMPLE'} />;
    if (status === 'loading') return <Legend text="LOADING" />;
    if (status === 'failed') return <Legend text="MISSING" hasWarning />;
    return <PadThumbnail padIndex={padIndex} width={width - 22} height={height * 0.38} />;
  }

  return (
    <Touchable
      label={`Pad ${padName}, ${description}`}
      hitSlop={HIT_SLOP}
      actions={isOneShot ? undefined : holdActions}
      onPressIn={() => pads.pressPad(padIndex)}
      onPressOut={() => pads.releasePad(padIndex)}
      onPress={() => pads.tapPad(padIndex, createSamplingViews(color))}
      style={{ width, height }}
    >
      <Rubber color={rubberColor} light={light} contentStyle={styles.content}>
        <Text variant="name" style={styles.name}>
          {padName}
        </Text>
        {renderLegend()}
      </Rubber>
      {soundName !== undefined && <SelectionOutline padIndex={padIndex} />}
    </Touchable>
  );
});

function Legend({ text, hasWarning }: { text: string; hasWarning?: boolean }): ReactElement {
  return (
    <>
      {hasWarning && <Icon name="warning" size={14} color={colors.ink} />}
      <Text variant="label" style={styles.legend}>
        {text}
      </Text>
    </>
  );
}

/** Its own component, so that a change of selection does not render the pads. */
function SelectionOutline({ padIndex }: { padIndex: number }): ReactElement | null {
  const { selection } = useSession().sampler;
  const isSelected = useStore(selection, (state) => state.padIndex === padIndex);
  return isSelected ? <View style={styles.outline} /> : null;
}

const styles = StyleSheet.create({
  content: { paddingTop: 12 },
  name: {
    position: 'absolute',
    top: 4,
    left: 7,
    fontSize: 11,
    letterSpacing: 0.8,
    color: colors.ink,
  },
  legend: {
    fontSize: 10,
    lineHeight: 12,
    letterSpacing: 0.8,
    textAlign: 'center',
    color: colors.ink,
  },
  outline: {
    position: 'absolute',
    top: -4,
    bottom: -6,
    left: -4,
    right: -4,
    borderWidth: 2,
    borderRadius: 14,
    borderColor: colors.text,
    pointerEvents: 'none',
  },
});
