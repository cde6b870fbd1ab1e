import { useMemo, useRef } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { useStableCallback } from '../../controls';
import type { BracketName, Trim } from '../../domain/trim';
import { useSession } from '../../session/react/hooks';
import type { ViewportControl } from '../waveform/useViewport';
import { convertSampleToX } from '../waveform/viewport';

/** `inset` is the distance from the gesture's view to the waveform's left edge. */
type TrimGeometry = { trim: Trim; width: number; inset: number };

const GRAB_DISTANCE = 32;
const DRAG_ACTIVATION_DISTANCE = 2;

/** A drag that begins near a bracket moves it; any other drag scrolls the zoomed waveform. */
export function useTrimGesture(
  { viewport, scrollBy, pinchGesture }: ViewportControl,
  { trim, width, inset }: TrimGeometry,
): PanGesture {
  const { loopAdjust } = useSession();
  const grabRef = useRef<{ bracket: BracketName; sample: number } | null>(null);

  const beginDrag = useStableCallback(({ x }: { x: number }) => {
    const getX = (name: BracketName): number =>
      inset + convertSampleToX(viewport, trim[name], width);
    const bracket = x < (getX('start') + getX('end')) / 2 ? 'start' : 'end';
    const isNear = Math.abs(x - getX(bracket)) <= GRAB_DISTANCE;
    grabRef.current = isNear ? { bracket, sample: trim[bracket] } : null;
  });

  const updateDrag = useStableCallback(({ changeX }: { changeX: number }) => {
    const grab = grabRef.current;
    if (!grab) return scrollBy(changeX);
    grab.sample += (changeX / width) * viewport.sampleCount;
    loopAdjust.dragBracket(grab.bracket, grab.sample);
  });

  return useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .withTestId('Loop waveform drag')
        .maxPointers(1)
        .minDistance(DRAG_ACTIVATION_DISTANCE)
        .simultaneousWithExternalGesture(pinchGesture)
        .onBegin(beginDrag)
        .onChange(updateDrag)
        .onFinalize(loopAdjust.commitTrim),
    [pinchGesture, beginDrag, updateDrag, loopAdjust],
  );
}
