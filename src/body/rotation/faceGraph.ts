import { SIDE_FACE_IDS, type FaceId, type SideFaceId } from '../../session/navigation';

export const EDGES = ['top', 'right', 'bottom', 'left'] as const;
export type Edge = (typeof EDGES)[number];

export type Neighbors = Partial<Record<Edge, FaceId>>;

/** The face behind each edge of `faceId`. `sideFaceId` is the side that was last in view. */
export function getNeighbors(faceId: FaceId, sideFaceId: SideFaceId): Neighbors {
  if (faceId === 'inputOutput') return { bottom: sideFaceId };
  if (faceId === 'master') return { top: sideFaceId };
  if (faceId === 'loopAdjust') return { left: 'perform' };
  const index = SIDE_FACE_IDS.indexOf(faceId);
  return {
    top: 'inputOutput',
    right: SIDE_FACE_IDS[(index + 1) % SIDE_FACE_IDS.length],
    bottom: 'master',
    left: SIDE_FACE_IDS.at(index - 1),
  };
}

/** The edge over which the box turns between any two faces, adjacent or not. */
export function getTurnEdge(fromFaceId: FaceId, toFaceId: FaceId): Edge {
  'worklet';
  if (toFaceId === 'inputOutput' || fromFaceId === 'master') return 'top';
  if (toFaceId === 'master' || fromFaceId === 'inputOutput') return 'bottom';
  if (toFaceId === 'loopAdjust') return 'right';
  if (fromFaceId === 'loopAdjust') return 'left';
  const nextIndex = (SIDE_FACE_IDS.indexOf(toFaceId) + 1) % SIDE_FACE_IDS.length;
  return SIDE_FACE_IDS[nextIndex] === fromFaceId ? 'left' : 'right';
}

/** One turn closer to Perform; null on Perform. */
export function getBackFaceId(faceId: FaceId, sideFaceId: SideFaceId): FaceId | null {
  if (faceId === 'perform') return null;
  if (faceId === 'click') return 'sampler';
  return faceId === 'inputOutput' || faceId === 'master' ? sideFaceId : 'perform';
}
