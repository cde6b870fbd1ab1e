import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors, Display, Text, useFaceLayout } from '../../../controls';
import { useAudioStatus, useSession } from '../../../session/react/hooks';
import { useSelectedSource, useStructuralSamplerValue } from '../useSampler';
import { DisplayHeader } from './DisplayHeader';
import { getDisplayModel } from './displayModel';
import { WAVEFORM_INSET, WaveformEditor } from './WaveformEditor';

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
  const audioFile = useSelectedSource((source) => source.audioFile);
  const sourceId = useSelectedSource((source) => source.id) ?? '';
  const status = useAudioStatus(audioFile?.id ?? null);
  const peaks = useStore(analysis, (state) => state[sourceId]?.peaks);
  const model = useStructuralSamplerValue((project, padIndex) => {
    const preview = chopper.getPreview();
    const isPreviewing = chopper.getState().draft !== null;
    return preview && getDisplayModel(project, padIndex, preview, isPreviewing);
  });

  if (!audioFile || !model) {
    return <Message title="Tap a pad to sample" detail="Record a sound or import a file" />;
  }
  if (status === 'failed') {
    return (
      <Message title="This sound is missing" detail="Tap its pad to sample a new one" isError />
    );
  }
  if (status === 'loading' || !peaks) return <Message title="Loading the sound…" />;
  return (
    <WaveformEditor
      key={audioFile.id}
      {...size}
      audioFile={audioFile}
      peaks={peaks}
      model={model}
    />
  );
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
