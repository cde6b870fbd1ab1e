import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Display, Text, useStableCallback } from '../../controls';
import { formatDuration, formatMusicalLength } from '../../domain/formatting';
import { getLoopChannelCount } from '../../domain/loop';
import { getMeter } from '../../domain/musicalTime';
import type { Loop } from '../../domain/project';
import { getSampleGrid, getTrimTicks, type Timeline, type Trim } from '../../domain/trim';
import { useProject } from '../../session/react/hooks';
import { getLoopColor } from '../waveform/loopColor';
import { useViewport } from '../waveform/useViewport';
import { MIN_VIEWPORT_SAMPLES } from '../waveform/viewport';
import { getRulerLabels } from './gridLines';
import { TrimWaveform } from './TrimWaveform';
import { useBracketSample } from './useBracketSample';
import { useTrimGesture } from './useTrimGesture';
import { ZOOM_BAR_HEIGHT, ZoomBar } from './ZoomBar';

type TrimDisplayProps = { trackIndex: number; loop: Loop; width: number; height: number };

/** Leaves room for half of a bracket's handle at either end of the take. */
const HORIZONTAL_PADDING = 13;
const VERTICAL_PADDING = 8;
const HEADER_HEIGHT = 20;
const RULER_HEIGHT = 19;
const LABEL_WIDTH = 20;
const DOUBLE_TAP_ZOOM = 8;

function formatRegionLength(timeline: Timeline, loop: Loop, trim: Trim): string {
  const ticks = getTrimTicks(timeline, loop, trim);
  const musicalLength = formatMusicalLength(ticks, getMeter(timeline.timeSignature));
  const duration = formatDuration(ticks, loop.bpm, 3);
  return musicalLength ? `${musicalLength} · ${duration}` : duration;
}

export function TrimDisplay({ trackIndex, loop, ...size }: TrimDisplayProps): ReactElement {
  const width = size.width - 2 * HORIZONTAL_PADDING;
  const height =
    size.height - 2 * VERTICAL_PADDING - HEADER_HEIGHT - RULER_HEIGHT - ZOOM_BAR_HEIGHT;
  const { frameCount } = loop.layers[0].audioFile;
  const trim = { start: useBracketSample(loop, 'start'), end: useBracketSample(loop, 'end') };
  const timeSignature = useProject((project) => project.timeSignature);
  const originTick = useProject((project) => project.originTick);
  const grids = useMemo(
    () => ({
      barGrid: getSampleGrid({ timeSignature, originTick }, loop, 'bar'),
      beatGrid: getSampleGrid({ timeSignature, originTick }, loop, 'beat'),
    }),
    [timeSignature, originTick, loop],
  );

  const viewportControl = useViewport(frameCount, width);
  const { viewport, pinchGesture, zoomAt, resetZoom } = viewportControl;
  const dragGesture = useTrimGesture(viewportControl, { trim, width, inset: HORIZONTAL_PADDING });
  const stepZoom = useStableCallback(({ x }: { x: number }) =>
    viewport.sampleCount > MIN_VIEWPORT_SAMPLES ? zoomAt(x, DOUBLE_TAP_ZOOM) : resetZoom(),
  );
  const zoomGesture = useMemo(() => {
    const doubleTap = Gesture.Tap().runOnJS(true).withTestId('Loop waveform double tap');
    return Gesture.Simultaneous(
      pinchGesture.withTestId('Loop waveform pinch'),
      doubleTap.numberOfTaps(2).onStart(stepZoom),
    );
  }, [pinchGesture, stepZoom]);

  const color = getLoopColor(trackIndex);
  const labels = getRulerLabels(grids, viewport, width).filter(({ x }) => x <= width - LABEL_WIDTH);
  return (
    <Display style={[styles.display, size]}>
      <View style={styles.header}>
        <Text variant="displayLabel" style={{ color }}>
          LOOP {trackIndex + 1} · {getLoopChannelCount(loop) === 2 ? 'STEREO' : 'MONO'}
        </Text>
        <Text variant="displayLabel">
          {formatRegionLength({ timeSignature, originTick }, loop, trim)}
        </Text>
      </View>
      <GestureDetector gesture={dragGesture}>
        <View style={styles.dragArea}>
          <GestureDetector gesture={zoomGesture}>
            <View collapsable={false}>
              <TrimWaveform {...{ trackIndex, loop, trim, viewport, width, height }} {...grids} />
            </View>
          </GestureDetector>
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.ruler}>
        {labels.map(({ text, x }) => (
          <Text key={text} variant="displayLabel" style={[styles.label, { left: x }]}>
            {text}
          </Text>
        ))}
      </View>
      <ZoomBar viewport={viewport} frameCount={frameCount} color={color} onReset={resetZoom} />
    </Display>
  );
}

const styles = StyleSheet.create({
  display: { paddingHorizontal: HORIZONTAL_PADDING, paddingVertical: VERTICAL_PADDING },
  header: { height: HEADER_HEIGHT, flexDirection: 'row', justifyContent: 'space-between' },
  dragArea: { marginHorizontal: -HORIZONTAL_PADDING, paddingHorizontal: HORIZONTAL_PADDING },
  ruler: { height: RULER_HEIGHT },
  label: { position: 'absolute', top: 4 },
});
