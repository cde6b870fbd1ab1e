import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, palette, PressGlow, Text, Touchable } from '../../../controls';
import { formatCount } from '../../../domain/formatting';
import { getPadName, getSourceName } from '../../../domain/pad';
import { findPadSource, type Project } from '../../../domain/project';
import { useSession } from '../../../session/react/hooks';
import type { Chopper } from '../../../session/sampler/chopper';
import { getEraseChoices } from '../../../session/sampler/padEditor';
import { useSamplerValue, useStructuralSamplerValue } from '../useSampler';
import { WAVEFORM_INSET } from './WaveformLayers';

/** Only `name` is shortened when the line is too long. */
type Title = { prefix: string; name?: string; suffix?: string; color: string };

const ERASE_HIT_SLOP = { top: 12, bottom: 6, left: 8, right: 10 };

function getPreviewText(chopper: Chopper): string {
  const preview = chopper.getPreview();
  const sliceCount = preview ? preview.markers.length - 1 : 0;
  const slices = formatCount(sliceCount, 'slice');
  if (chopper.getState().isListening) return `${slices} · tap any pad`;
  if (!preview || preview.disabledReason) return preview?.disabledReason ?? '';

  const { targets } = preview;
  const padRange = `${getPadName(targets[0])}–${getPadName(targets[targets.length - 1])}`;
  return targets.length < sliceCount
    ? `${slices} · room for ${targets.length}`
    : `${slices} · pads ${padRange}`;
}

function getTitle(project: Project, padIndex: number, chopper: Chopper): Title {
  const source = findPadSource(project, padIndex);
  const padName = getPadName(padIndex);
  if (!source) return { prefix: `${padName} · empty`, color: colors.displayTextSecondary };
  if (chopper.getState().draft) {
    return { prefix: '', name: getPreviewText(chopper), color: colors.displayText };
  }
  const { startSample, endSample, colorIndex } = project.pads[padIndex];
  const seconds = (endSample - startSample) / source.audioFile.sampleRate;
  return {
    prefix: `${padName} · `,
    name: getSourceName(source),
    suffix: ` · ${seconds.toFixed(2)} s`,
    color: palette[colorIndex],
  };
}

export function DisplayHeader({ height }: { height: number }): ReactElement {
  return (
    <View style={[styles.header, { height }]}>
      <DisplayTitle />
      <EraseButton />
    </View>
  );
}

function DisplayTitle(): ReactElement {
  const { chopper } = useSession().sampler;
  const { prefix, name, suffix, color } = useStructuralSamplerValue((project, padIndex) =>
    getTitle(project, padIndex, chopper),
  );
  return (
    <View accessible style={styles.title}>
      <Text variant="displayLabel" style={[styles.text, { color }]}>
        {prefix}
      </Text>
      <Text variant="displayLabel" numberOfLines={1} style={[styles.text, styles.name, { color }]}>
        {name}
      </Text>
      <Text variant="displayLabel" style={[styles.text, { color }]}>
        {suffix}
      </Text>
    </View>
  );
}

function EraseButton(): ReactElement | null {
  const { projectStore, sampler } = useSession();
  const canErase = useSamplerValue(
    (project, padIndex) => getEraseChoices(project, padIndex).length > 0,
  );
  if (!canErase) return null;

  function promptToErase(): void {
    const pad = projectStore.getProject().pads[sampler.selection.getState().padIndex];
    void sampler.editor.promptToErase(palette[pad.colorIndex]);
  }

  return (
    <Touchable label="ERASE" hitSlop={ERASE_HIT_SLOP} onPress={promptToErase} style={styles.erase}>
      <View style={styles.eraseOutline}>
        <PressGlow style={styles.glow} />
        <Text variant="displayLabel" style={styles.eraseText}>
          ERASE
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: WAVEFORM_INSET },
  title: { flex: 1, flexDirection: 'row' },
  text: { flexShrink: 0, letterSpacing: 0.3 },
  name: { flexShrink: 1 },
  erase: { alignSelf: 'stretch', justifyContent: 'center' },
  eraseOutline: {
    paddingHorizontal: 7,
    paddingVertical: 1.5,
    borderWidth: 1,
    borderRadius: 4,
    borderColor: '#6f685e',
    pointerEvents: 'none',
  },
  eraseText: { color: colors.displayText },
  glow: { position: 'absolute', inset: 0, borderRadius: 3, backgroundColor: '#57514a' },
});
