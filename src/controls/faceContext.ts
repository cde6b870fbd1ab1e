import { createContext, use } from 'react';

/** The content area that a face fills, in points. */
export type FaceLayout = {
  width: number;
  height: number;
  /** True when the area is too low for the full-size design; displays and gaps shrink first. */
  isShort: boolean;
};

export const FaceLayoutContext = createContext<FaceLayout>({
  width: 313,
  height: 606,
  isShort: false,
});

export function useFaceLayout(): FaceLayout {
  return use(FaceLayoutContext);
}

export const FaceVisibilityContext = createContext(true);

/** True for the front face, and for both faces during a turn. It changes in a deferred render. */
export function useIsFaceVisible(): boolean {
  return use(FaceVisibilityContext);
}

/** False for controls on a hidden face or behind a prompt, which keyboard focus must skip. */
export const FocusableContext = createContext(true);
