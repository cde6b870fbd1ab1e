import { memo, type ReactElement } from 'react';

import { createFillPaint, renderTexture } from './texture';
import { TextureImage } from './TextureFill';
import { createWaveformPath, type WaveformSize } from './waveformPath';

type WaveformProps = WaveformSize & {
  /** Absolute peaks from 0 to 1. The drawing is repeated whenever the array's identity changes. */
  peaks: ArrayLike<number>;
  color: string;
};

/** A still waveform, as on a pad. A moving one draws `createWaveformPath` in a Skia `Canvas`. */
export const Waveform = memo(function Waveform(props: WaveformProps): ReactElement {
  const { peaks, color, width, height } = props;
  const texture = renderTexture({
    width,
    height,
    draw: (canvas) => canvas.drawPath(createWaveformPath(peaks, props), createFillPaint(color)),
  });
  return <TextureImage texture={texture} style={{ width, height }} />;
});
