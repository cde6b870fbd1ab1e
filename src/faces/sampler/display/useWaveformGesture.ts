import { useMemo, useRef } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import { useStableCallback } from '../../../controls';
import { useSession } from '../../../session/react/hooks';
import type { ViewportControl } from '../../waveform/useViewport';
import { convertSampleToX, convertXToSample } from '../../waveform/viewport';
import { findSlice, type DisplayModel } from './displayModel';
import { findHandle, type Handle } from './handles';

export type WaveformSurface = {
  model: DisplayModel;
  handles: readonly Handle[];
  viewportControl: ViewportControl;
  isZoomed: boolean;
  /** The waveform's size, and its distance from the left edge of the gesture's view. */
  width: number;
  height: number;
  inset: number;
};

type Point = { x: number; y: number };
type Drag = { handle: Handle; sample: number };

/** Above the jitter of a tap, which must not move a marker. */
const DRAG_ACTIVATION_DISTANCE = 6;
const DOUBLE_TAP_MAX_DISTANCE = 12;
const DOUBLE_TAP_ZOOM_FACTOR = 6;

/** Drags a handle or scrolls, pinches to zoom, taps to play a slice, double taps to zoom in or out. */
export function useWaveformGesture(surface: WaveformSurface): ComposedGesture {
  const { model, handles, viewportControl, isZoomed, width, height, inset } = surface;
  const { viewport, pinchGesture } = viewportControl;
  const { editor, chopper, pads } = useSession().sampler;
  const dragRef = useRef<Drag | null>(null);

  const beginDrag = useStableCallback(({ x, y }: Point) => {
    const getDistance = ({ sample }: Handle): number =>
      Math.abs(inset + convertSampleToX(viewport, sample, width) - x);
    const handle = findHandle(handles, getDistance, y < height / 2);
    dragRef.current = handle ? { handle, sample: handle.sample } : null;
  });

  const updateDrag = useStableCallback(({ changeX }: { changeX: number }) => {
    const drag = dragRef.current;
    if (!drag) return viewportControl.scrollBy(changeX);
    drag.sample += (changeX / width) * viewport.sampleCount;
    drag.handle.moveTo(drag.sample);
  });

  const playSlice = useStableCallback(({ x }: Point) => {
    const slice = findSlice(model, convertXToSample(viewport, x - inset, width));
    if (!slice) return;
    if (model.kind === 'preview' || slice.padIndex === null) return chopper.auditionSlice(slice);
    pads.pressPad(slice.padIndex);
    pads.releasePad(slice.padIndex);
  });

  const toggleZoom = useStableCallback(({ x }: Point) => {
    if (isZoomed) viewportControl.resetZoom();
    else viewportControl.zoomAt(x - inset, DOUBLE_TAP_ZOOM_FACTOR);
  });

  return useMemo(() => {
    const drag = Gesture.Pan()
      .runOnJS(true)
      .withTestId('Waveform drag')
      .maxPointers(1)
      .minDistance(DRAG_ACTIVATION_DISTANCE)
      .onBegin(beginDrag)
      .onChange(updateDrag)
      .onFinalize(editor.endRegionChange);
    const tap = Gesture.Tap()
      .runOnJS(true)
      .withTestId('Waveform tap')
      .maxDistance(DRAG_ACTIVATION_DISTANCE)
      .onStart(playSlice);
    const doubleTap = Gesture.Tap()
      .runOnJS(true)
      .withTestId('Waveform double tap')
      .numberOfTaps(2)
      .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
      .onStart(toggleZoom);
    return Gesture.Simultaneous(drag, pinchGesture, tap, doubleTap);
  }, [beginDrag, updateDrag, playSlice, toggleZoom, editor, pinchGesture]);
}
