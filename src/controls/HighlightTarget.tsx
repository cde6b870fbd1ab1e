import { createContext, use, useEffect, useRef, type ReactElement } from 'react';
import { View, type LayoutRectangle, type ViewProps } from 'react-native';

import { FocusableContext } from './faceContext';

export type HighlightRegistry = {
  /** Returns a function that removes the target. */
  registerTarget: (name: string, view: View) => () => void;
  /** The rectangle in window coordinates; null unless the target is on the front face. */
  measureTarget: (name: string) => Promise<LayoutRectangle | null>;
};

function createHighlightRegistry(): HighlightRegistry {
  const viewsByName = new Map<string, View>();
  return {
    registerTarget(name, view) {
      viewsByName.set(name, view);
      return () => {
        if (viewsByName.get(name) === view) viewsByName.delete(name);
      };
    },
    measureTarget(name) {
      return new Promise((resolve) => {
        const view = viewsByName.get(name);
        if (view === undefined) return resolve(null);
        view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height }));
      });
    },
  };
}

export const HighlightRegistryContext = createContext(createHighlightRegistry());

/** A `View` whose rectangle an overlay can look up by `name` while it is on the front face. */
export function HighlightTarget({ name, ...props }: ViewProps & { name: string }): ReactElement {
  const registry = use(HighlightRegistryContext);
  const isReachable = use(FocusableContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (isReachable && viewRef.current) return registry.registerTarget(name, viewRef.current);
  }, [registry, name, isReachable]);
  return <View ref={viewRef} collapsable={false} {...props} />;
}
