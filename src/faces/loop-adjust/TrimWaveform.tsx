import { Canvas, Group, Path, Rect, Skia, type SkPath } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, createWaveformPath } from '../../controls';
import { formatSample } from '../../domain/formatting';
import { clampToRange } from '../../domain/limits';
import type { Loop } from '../../domain/project';
import { getLoopRegion, type SampleGrid, type Trim } from '../../domain/trim';
import { useSession } from '../../session/react/hooks';
import { getLoopColor } from '../waveform/loopColor';
import { PositionSlider } from '../waveform/PositionSlider';
import { useLoopProgress } from '../waveform/useLoopProgress';
import { convertSampleToX, type Viewport } from '../waveform/viewport';
import { Bracket } from './Bracket';
import { getGridLines, type GridLine } from './gridLines';
import { useVisiblePeaks } from './useVisiblePeaks';

type TrimWaveformProps = {
  trackIndex: number;
  loop: Loop;
  trim: Trim;
  viewport: Viewport;
  barGrid: SampleGrid;
  beatGrid: SampleGrid;
  width: number;
  height: number;
};

const BAR_PITCH = 2;
const WAVEFORM_INSET = 10;
const MIN_LINE_SPACING = 7;
const BRACKET_LABELS = { start: 'Loop start', end: 'Loop end' };

function createLinePath(lines: GridLine[], width: number, height: number): SkPath {
  const builder = Skia.PathBuilder.Make();
  for (const { x } of lines) builder.addRect({ x: Math.min(x, width - 1), y: 0, width: 1, height });
  return builder.build();
}

function Playhead({ trackIndex, loop, trim, viewport, width }: TrimWaveformProps): ReactElement {
  const progress = useLoopProgress(trackIndex, getLoopRegion(loop, trim));
  const style = useAnimatedStyle(() => {
    const sample = trim.start + progress.value * (trim.end - trim.start);
    const x = convertSampleToX(viewport, sample, width);
    const isVisible = progress.value >= 0 && x >= 0 && x <= width;
    return { opacity: isVisible ? 1 : 0, transform: [{ translateX: isVisible ? x : 0 }] };
  });
  return <Animated.View style={[styles.playhead, style]} />;
}

/** The take with its grid, playhead and brackets. The region between the brackets is lit. */
export function TrimWaveform(props: TrimWaveformProps): ReactElement {
  const { trackIndex, loop, trim, viewport, barGrid, beatGrid, width, height } = props;
  const { loopAdjust } = useSession();
  const peaks = useVisiblePeaks(loop, viewport, Math.floor(width / BAR_PITCH));
  const waveformPath = useMemo(
    () =>
      createWaveformPath(peaks, {
        width,
        height: height - 2 * WAVEFORM_INSET,
        barPitch: BAR_PITCH,
      }),
    [peaks, width, height],
  );
  const [beatPath, barPath] = useMemo(
    () =>
      [beatGrid, barGrid].map((grid) =>
        createLinePath(getGridLines(grid, viewport, width, MIN_LINE_SPACING), width, height),
      ),
    [beatGrid, barGrid, viewport, width, height],
  );
  const getX = (sample: number): number => convertSampleToX(viewport, sample, width);
  const getVisibleX = (sample: number): number =>
    clampToRange(getX(sample), { min: 0, max: width });
  const x = getVisibleX(trim.start);
  const region = { x, y: 0, width: getVisibleX(trim.end) - x, height };
  const color = getLoopColor(trackIndex);
  return (
    <View style={{ width, height }}>
      <Canvas style={{ width, height }}>
        <Path path={beatPath} color="#26231f" />
        <Path path={barPath} color="#4d483f" />
        <Rect rect={region} color={color} opacity={0.1} />
        <Group transform={[{ translateY: WAVEFORM_INSET }]}>
          <Path path={waveformPath} color="#57514a" />
          <Path path={waveformPath} color={color} clip={region} />
        </Group>
      </Canvas>
      <Playhead {...props} />
      {(['start', 'end'] as const).map((name) => (
        <PositionSlider
          key={name}
          label={BRACKET_LABELS[name]}
          x={getVisibleX(trim[name])}
          valueText={`Sample ${formatSample(trim[name])}`}
          position={trim[name] / loop.layers[0].audioFile.frameCount}
          onNudge={(direction) => {
            loopAdjust.nudgeBracket(name, direction);
            loopAdjust.commitTrim();
          }}
        >
          {Math.abs(getX(trim[name]) - getVisibleX(trim[name])) < 1 && <Bracket name={name} />}
        </PositionSlider>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
