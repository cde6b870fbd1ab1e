import { Canvas, createPicture, Picture, type SkPicture } from '@shopify/react-native-skia';
import { memo, useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { drawWaveform, type WaveformScene } from './drawWaveform';

// Every pad hit changes the scene. These components keep that from rendering the canvas or
// reconfiguring the native gesture handlers, which would delay the next hit.

/** The waveform's distance from each side of the display, in points. */
export const WAVEFORM_INSET = 12;

export function WaveformCanvas({
  model,
  viewport,
  levels,
  width,
  height,
}: WaveformScene): ReactElement {
  const picture = useSharedValue(() => createPicture(() => {}));
  useLayoutEffect(() => {
    picture.set(
      createPicture((canvas) => {
        canvas.translate(WAVEFORM_INSET, 0);
        drawWaveform(canvas, { model, viewport, levels, width, height });
      }),
    );
  }, [picture, model, viewport, levels, width, height]);
  return <PictureCanvas picture={picture} width={width + 2 * WAVEFORM_INSET} height={height} />;
}

type PictureCanvasProps = { picture: SharedValue<SkPicture>; width: number; height: number };

const PictureCanvas = memo(function PictureCanvas(props: PictureCanvasProps): ReactElement {
  return (
    <Canvas style={{ width: props.width, height: props.height }}>
      <Picture picture={props.picture} />
    </Canvas>
  );
});

/** Covers its parent. */
export const GestureLayer = memo(function GestureLayer(props: {
  gesture: ComposedGesture;
}): ReactElement {
  return (
    <GestureDetector gesture={props.gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});
