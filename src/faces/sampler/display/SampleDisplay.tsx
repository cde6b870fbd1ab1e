import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors, Display, Text, useFaceLayout } from '../../../controls';
import { findPadSource } from '../../../domain/project';
import { useAudioStatus, useSession } from '../../../session/react/hooks';
import { useStructuralSamplerValue } from '../useSampler';
import { DisplayHeader } from './DisplayHeader';
import { getDisplayModel } from './displayModel';
import { WaveformEditor } from './WaveformEditor';
import { WAVEFORM_INSET } from './WaveformLayers';

type Size = { width: number; height: number };

export function SampleDisplay({ width, height }: Size): ReactElement {
  const headerHeight = useFaceLayout().isShort ? 26 : 32;
  return (
    <Display style={{ width, height }}>
      <DisplayHeader height={headerHeight} />
      <DisplayBody width={width} height={height - headerHeight} />
    </Display>
  );
}

function DisplayBody(size: Size): ReactElement {
  const { chopper, analysis } = useSession().sampler;
  const selected = useStructuralSamplerValue((project, padIndex) => {
    const source = findPadSource(project, padIndex);
    const preview = chopper.getPreview();
    if (!source || !preview) return null;
    const model = getDisplayModel(project, padIndex, preview, chopper.getState().draft !== null);
    return { sourceId: source.id, audioFile: source.audioFile, model };
  });
  // Deferred, so that a roll across the pads starts without a prompt by drawing each one.
  const shown = useDeferredValue(selected);
  const status = useAudioStatus(shown?.audioFile.id ?? null);
  const peaks = useStore(analysis, (state) => state[shown?.sourceId ?? '']?.peaks);

  if (!shown) {
    return <Message title="Tap a pad to sample" detail="Record a sound or import a file" />;
  }
  if (status === 'failed') {
    return (
      <Message title="This sound is missing" detail="Tap its pad to sample a new one" isError />
    );
  }
  if (status === 'loading' || !peaks) return <Message title="Loading the sound…" />;
  return <WaveformEditor {...size} audioFile={shown.audioFile} peaks={peaks} model={shown.model} />;
}

function Message(props: { title: string; detail?: string; isError?: boolean }): ReactElement {
  return (
    <View style={styles.message}>
      <Text variant="name" style={[styles.title, props.isError && styles.error]}>
        {props.title}
      </Text>
      {props.detail !== undefined && (
        <Text variant="hint" style={styles.detail}>
          {props.detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: WAVEFORM_INSET,
    paddingBottom: 16,
  },
  title: { fontSize: 16, lineHeight: 20, letterSpacing: 0.2, color: colors.displayText },
  error: { color: colors.armed },
  detail: { color: colors.displayTextSecondary },
});
