import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { SnapshotIndex } from '../../../../modules/audio-engine/src';
import { getSlicePadIndexes } from '../../../domain/chop';
import { clampToRange } from '../../../domain/limits';
import { useProject } from '../../../session/react/hooks';
import { useLiveState } from '../../../session/react/LiveStateProvider';
import { useStructuralSamplerValue } from '../useSampler';

/** Maps seconds of the audio to points from the parent's left edge. */
export type TimeAxis = { startSeconds: number; pointsPerSecond: number; width: number };

type PlayheadProps = TimeAxis & {
  snapshotIndex: number;
  /** Seconds of audio per second; negative in reverse. */
  rate: number;
  minSeconds: number;
  maxSeconds: number;
};

/** Follows the audible position, without a React render. */
function Playhead(props: PlayheadProps): ReactElement {
  const { snapshotIndex, rate, minSeconds, maxSeconds, startSeconds, pointsPerSecond, width } =
    props;
  const { snapshot, audibleOffsetSeconds } = useLiveState();
  const positionStyle = useAnimatedStyle(() => {
    const renderedSeconds = snapshot.value[snapshotIndex];
    if (renderedSeconds < 0) return { opacity: 0, transform: [{ translateX: 0 }] };
    const audibleSeconds = renderedSeconds + audibleOffsetSeconds.value * rate;
    const seconds = clampToRange(audibleSeconds, { min: minSeconds, max: maxSeconds });
    const x = (seconds - startSeconds) * pointsPerSecond;
    return { opacity: x >= 0 && x <= width ? 1 : 0, transform: [{ translateX: x }] };
  });
  return <Animated.View style={[styles.playhead, positionStyle]} />;
}

function PadPlayhead(props: TimeAxis & { padIndex: number; sampleRate: number }): ReactElement {
  const { padIndex, sampleRate, ...axis } = props;
  const rate = useProject(({ pads }) => {
    const { pitchSemitones, isReversed } = pads[padIndex].settings;
    return (isReversed ? -1 : 1) * 2 ** (pitchSemitones / 12);
  });
  return (
    <Playhead
      {...axis}
      snapshotIndex={SnapshotIndex.padSeconds + padIndex}
      rate={rate}
      minSeconds={useProject(({ pads }) => pads[padIndex].startSample / sampleRate)}
      maxSeconds={useProject(({ pads }) => pads[padIndex].endSample / sampleRate)}
    />
  );
}

/** The position of the engine's audition. */
export function AuditionPlayhead(axis: TimeAxis): ReactElement {
  const snapshotIndex = SnapshotIndex.auditionSeconds;
  return (
    <Playhead
      {...axis}
      snapshotIndex={snapshotIndex}
      rate={1}
      minSeconds={0}
      maxSeconds={Infinity}
    />
  );
}

/** One playhead for each slice of the selected source. */
export const PadPlayheads = memo(function PadPlayheads(
  props: TimeAxis & { sampleRate: number },
): ReactElement[] {
  const padIndexes = useStructuralSamplerValue(getSlicePadIndexes);
  return padIndexes.map((padIndex, sliceIndex) => (
    <PadPlayhead key={sliceIndex} {...props} padIndex={padIndex} />
  ));
});

const styles = StyleSheet.create({
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -0.75,
    width: 1.5,
    backgroundColor: '#ffffff',
    boxShadow: '0 0 5px #ffffffcc',
    pointerEvents: 'none',
  },
});
