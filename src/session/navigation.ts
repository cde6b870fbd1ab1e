import { createStore, type StoreApi } from 'zustand/vanilla';

/** In the order in which the right edge reaches them. */
export const SIDE_FACE_IDS = ['perform', 'sampler', 'click', 'projects'] as const;
export type SideFaceId = (typeof SIDE_FACE_IDS)[number];
export type FaceId = SideFaceId | 'inputOutput' | 'master' | 'loopAdjust';

export type NavigationState = {
  /** The face that is in view, or that the box is turning to. */
  faceId: FaceId;
  /** The side to which the top, the bottom and Loop-Adjust return. */
  sideFaceId: SideFaceId;
  adjustedTrackIndex: number;
};

export type Navigation = StoreApi<NavigationState> & {
  goToFace(faceId: FaceId): void;
  openLoopAdjust(trackIndex: number): void;
};

export function createNavigation(): Navigation {
  const store = createStore<NavigationState>(() => ({
    faceId: 'perform',
    sideFaceId: 'perform',
    adjustedTrackIndex: 0,
  }));

  return {
    ...store,
    goToFace(faceId) {
      const sideFaceId = SIDE_FACE_IDS.find((id) => id === faceId) ?? store.getState().sideFaceId;
      store.setState({ faceId, sideFaceId });
    },
    openLoopAdjust(adjustedTrackIndex) {
      store.setState({ faceId: 'loopAdjust', sideFaceId: 'perform', adjustedTrackIndex });
    },
  };
}
