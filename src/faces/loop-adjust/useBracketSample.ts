import { useStore } from 'zustand';

import type { Loop } from '../../domain/project';
import { getTrim, type BracketName } from '../../domain/trim';
import { useSession } from '../../session/react/hooks';

/** The bracket's position, including a move that is not yet in the project. */
export function useBracketSample(loop: Loop, bracket: BracketName): number {
  return useStore(useSession().loopAdjust, ({ draft }) => (draft?.trim ?? getTrim(loop))[bracket]);
}
