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

type Zoom = { frameCount: number; viewport: Viewport };

/** Zoom and scroll state for a display `width` points wide. A zoom holds for its `frameCount` only. */
export function useViewport(frameCount: number, width: number): ViewportControl {
  const fullViewport = useMemo(() => ({ startSample: 0, sampleCount: frameCount }), [frameCount]);
  const [zoom, setZoom] = useState<Zoom | null>(null);

  function getViewport(state: Zoom | null): Viewport {
    return state?.frameCount === frameCount ? state.viewport : fullViewport;
  }

  function updateViewport(update: (current: Viewport) => Viewport): void {
    setZoom((state) => ({ frameCount, viewport: update(getViewport(state)) }));
  }

  const zoomAt = useStableCallback((x: number, factor: number) =>
    updateViewport((current) =>
      zoomViewport(current, factor, convertXToSample(current, x, width), frameCount),
    ),
  );
  const scrollBy = useStableCallback((distance: number) =>
    updateViewport((current) =>
      scrollViewport(current, (-distance / width) * current.sampleCount, frameCount),
    ),
  );
  const resetZoom = useStableCallback(() => setZoom(null));
  const pinchGesture = useMemo(
    () =>
      Gesture.Pinch()
        .runOnJS(true)
        .onChange((event) => zoomAt(event.focalX, event.scaleChange)),
    [zoomAt],
  );

  return { viewport: getViewport(zoom), pinchGesture, zoomAt, scrollBy, resetZoom };
}
