import { useMemo, useState } from 'react';
import { Gesture, type PinchGesture } from 'react-native-gesture-handler';

import { useStableCallback } from '../../controls';
import { convertXToSample, scrollViewport, zoomViewport, type Viewport } from './viewport';

export type ViewportControl = {
  viewport: Viewport;
  pinchGesture: PinchGesture;
  /** `x` is in points from the display's left edge. */
  zoomAt(x: number, factor: number): void;
  /** Moves the audio to the right by `distance` points. */
  scrollBy(distance: number): void;
  resetZoom(): void;
};

/** Zoom and scroll state for a display `width` points wide. Give its component a key per recording. */
export function useViewport(frameCount: number, width: number): ViewportControl {
  const fullViewport = { startSample: 0, sampleCount: frameCount };
  const [viewport, setViewport] = useState<Viewport>(fullViewport);

  const zoomAt = useStableCallback((x: number, factor: number) =>
    setViewport((current) =>
      zoomViewport(current, factor, convertXToSample(current, x, width), frameCount),
    ),
  );
  const scrollBy = useStableCallback((distance: number) =>
    setViewport((current) =>
      scrollViewport(current, (-distance / width) * current.sampleCount, frameCount),
    ),
  );
  const resetZoom = useStableCallback(() => setViewport(fullViewport));
  const pinchGesture = useMemo(
    () =>
      Gesture.Pinch()
        .runOnJS(true)
        .onChange((event) => zoomAt(event.focalX, event.scaleChange)),
    [zoomAt],
  );

  return { viewport, pinchGesture, zoomAt, scrollBy, resetZoom };
}
