import { memo, useEffect, useEffectEvent, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../../controls';
import type { AudioFile } from '../../../domain/audioFile';
import { useSession } from '../../../session/react/hooks';
import { usePeaks } from '../../waveform/usePeaks';
import { useViewport, type ViewportControl } from '../../waveform/useViewport';
import { convertSampleToX, type Viewport } from '../../waveform/viewport';
import type { DisplayModel } from './displayModel';
import { BAR_PITCH } from './drawWaveform';
import { getHandles } from './handles';
import { HandleSliders } from './HandleSliders';
import { AuditionPlayhead, PadPlayheads } from './Playheads';
import { useWaveformGesture } from './useWaveformGesture';
import { getBarLevels } from './waveformBars';
import { GestureLayer, WAVEFORM_INSET, WaveformCanvas } from './WaveformLayers';

type WaveformEditorProps = {
  audioFile: AudioFile;
  /** Of the whole audio. */
  peaks: readonly number[];
  model: DisplayModel;
  width: number;
  height: number;
};

const BOTTOM_MARGIN = 7;

function useBarLevels(
  { id: audioId, sampleRate, frameCount }: AudioFile,
  peaks: readonly number[],
  viewport: Viewport,
  barCount: number,
): number[] {
  const startSeconds = viewport.startSample / sampleRate;
  const endSeconds = startSeconds + viewport.sampleCount / sampleRate;
  const isZoomed = viewport.sampleCount < frameCount;
  const lastPeaks = usePeaks(isZoomed ? { audioId, startSeconds, endSeconds } : null, barCount);
  const detail = isZoomed && lastPeaks?.audioId === audioId ? lastPeaks : null;
  return useMemo(() => {
    const detailSpan = detail && {
      startSample: detail.startSeconds * sampleRate,
      endSample: detail.endSeconds * sampleRate,
      peaks: detail.peaks,
    };
    const overview = { startSample: 0, endSample: frameCount, peaks };
    return getBarLevels(viewport, barCount, overview, detailSpan);
  }, [viewport, barCount, peaks, detail, sampleRate, frameCount]);
}

/** Scrolls to the start of a newly selected slice that is out of view. */
function useSelectionInView(model: DisplayModel, control: ViewportControl, width: number): void {
  const scrollToSelection = useEffectEvent(() => {
    const startX = convertSampleToX(control.viewport, model.brackets.startSample, width);
    const endX = convertSampleToX(control.viewport, model.brackets.endSample, width);
    if (endX <= 0 || startX >= width) control.scrollBy(width / 4 - startX);
  });
  useEffect(() => scrollToSelection(), [model.padIndex]);
}

export const WaveformEditor = memo(function WaveformEditor(
  props: WaveformEditorProps,
): ReactElement {
  const { audioFile, peaks, model } = props;
  const { sampleRate, frameCount } = audioFile;
  const { sampler } = useSession();
  const [width, height] = [props.width - 2 * WAVEFORM_INSET, props.height - BOTTOM_MARGIN];
  const viewportControl = useViewport(frameCount, width);
  const { viewport } = viewportControl;
  const isZoomed = viewport.sampleCount < frameCount;
  const levels = useBarLevels(audioFile, peaks, viewport, Math.floor(width / BAR_PITCH));
  useSelectionInView(model, viewportControl, width);
  const handles = getHandles(model, sampler);
  const surface = { model, handles, viewportControl, isZoomed, width, height };
  const gesture = useWaveformGesture({ ...surface, inset: WAVEFORM_INSET });

  const timeAxis = {
    startSeconds: viewport.startSample / sampleRate,
    pointsPerSecond: (width * sampleRate) / viewport.sampleCount,
    width,
  };

  return (
    <View style={{ width: props.width, height: props.height }}>
      <WaveformCanvas
        model={model}
        viewport={viewport}
        levels={levels}
        width={width}
        height={height}
      />
      <View style={[styles.overlay, { width, height }]}>
        <PadPlayheads {...timeAxis} sampleRate={sampleRate} />
        {model.kind === 'preview' && <AuditionPlayhead {...timeAxis} />}
        <HandleSliders
          handles={handles}
          audioFile={audioFile}
          regionSampleCount={model.brackets.endSample - model.brackets.startSample}
          viewport={viewport}
          width={width}
        />
        {isZoomed && <ScrollIndicator viewport={viewport} frameCount={frameCount} />}
      </View>
      <GestureLayer gesture={gesture} />
    </View>
  );
});

function ScrollIndicator(props: { viewport: Viewport; frameCount: number }): ReactElement {
  const { startSample, sampleCount } = props.viewport;
  return (
    <View style={styles.scrollTrack}>
      <View style={{ flex: startSample }} />
      <View style={[styles.scrollThumb, { flex: sampleCount }]} />
      <View style={{ flex: props.frameCount - startSample - sampleCount }} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: WAVEFORM_INSET },
  scrollTrack: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -4.5,
    height: 2,
    flexDirection: 'row',
    backgroundColor: colors.displayUnlit,
  },
  scrollThumb: { minWidth: 4, backgroundColor: colors.displayTextBody },
});
