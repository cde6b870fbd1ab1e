import type { FaceId } from '../session/navigation';

export const FACE_NAMES: Record<FaceId, string> = {
  perform: 'Perform',
  sampler: 'Sampler',
  click: 'Click',
  projects: 'Projects',
  inputOutput: 'In / Out',
  master: 'Master',
  loopAdjust: 'Adjust Loop',
};

export const FACE_IDS = Object.keys(FACE_NAMES) as FaceId[];
