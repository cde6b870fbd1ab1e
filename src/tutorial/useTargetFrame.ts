import { use, useEffect, useState, type RefObject } from 'react';
import type { LayoutRectangle, View } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';

import { HighlightRegistryContext } from '../controls';

const MEASURE_INTERVAL_MS = 120;

/**
 * The frame of a highlight target within `containerRef`, or null while it moves. A turn of the box
 * is a transform and causes no layout event, so the target is measured on an interval.
 */
export function useTargetFrame(
  targetName: string,
  containerRef: RefObject<View | null>,
): LayoutRectangle | null {
  const registry = use(HighlightRegistryContext);
  const [restingFrame, setRestingFrame] = useState<LayoutRectangle | null>(null);

  useEffect(() => {
    let previousFrame: LayoutRectangle | null = null;
    const timer = setInterval(async () => {
      const target = await registry.measureTarget(targetName);
      containerRef.current?.measureInWindow((left, top) => {
        const frame = target && { ...target, x: target.x - left, y: target.y - top };
        const isResting = shallow(frame, previousFrame);
        if (!isResting) previousFrame = frame;
        setRestingFrame(isResting ? previousFrame : null);
      });
    }, MEASURE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [registry, targetName, containerRef]);

  return restingFrame;
}
