import { memo, type ReactElement } from 'react';

import { useStableCallback } from '../../../controls';
import type { AudioFile } from '../../../domain/audioFile';
import { clampToRange } from '../../../domain/limits';
import { useSession } from '../../../session/react/hooks';
import { PositionSlider, type PositionSliderProps } from '../../waveform/PositionSlider';
import { convertSampleToX, type Viewport } from '../../waveform/viewport';
import type { Handle } from './handles';

type HandleSlidersProps = {
  handles: readonly Handle[];
  audioFile: AudioFile;
  /** The distance between the brackets, which sets the size of a nudge. */
  regionSampleCount: number;
  viewport: Viewport;
  width: number;
};

const NUDGE_REGION_FRACTION = 0.02;
const MIN_NUDGE_SECONDS = 0.005;

/** The screen reader's counterparts of the drawn brackets and markers. */
export function HandleSliders(props: HandleSlidersProps): ReactElement[] {
  const { handles, regionSampleCount, viewport, width } = props;
  const { sampleRate, frameCount } = props.audioFile;
  const { editor } = useSession().sampler;

  const nudgeHandle = useStableCallback((handleIndex: number, direction: 1 | -1) => {
    const { sample, moveTo } = handles[handleIndex];
    const distance = Math.max(
      regionSampleCount * NUDGE_REGION_FRACTION,
      MIN_NUDGE_SECONDS * sampleRate,
    );
    moveTo(sample + direction * distance);
    editor.endRegionChange();
  });

  return handles.map(({ label, sample }, handleIndex) => (
    <HandleSlider
      key={label}
      label={label}
      x={clampToRange(convertSampleToX(viewport, sample, width), { min: 0, max: width })}
      position={sample / frameCount}
      valueText={`${(sample / sampleRate).toFixed(3)} seconds`}
      handleIndex={handleIndex}
      onNudge={nudgeHandle}
    />
  ));
}

type HandleSliderProps = Omit<PositionSliderProps, 'onNudge'> & {
  handleIndex: number;
  onNudge: (handleIndex: number, direction: 1 | -1) => void;
};

const HandleSlider = memo(function HandleSlider(props: HandleSliderProps): ReactElement {
  const { handleIndex, onNudge, ...sliderProps } = props;
  return (
    <PositionSlider {...sliderProps} onNudge={(direction) => onNudge(handleIndex, direction)} />
  );
});
