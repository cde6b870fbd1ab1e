import { useStore } from 'zustand';

import type { FaceId } from '../../session/navigation';
import type { PromptState } from '../../session/prompts';
import { useSession } from '../../session/react/hooks';

type OpenPrompt = PromptState['prompts'][number];

/** The newest prompt that is not pinned to another face. */
export function findVisiblePrompt(state: PromptState, faceId: FaceId): OpenPrompt | undefined {
  return state.prompts.findLast((prompt) => (prompt.faceId ?? faceId) === faceId);
}

export function useVisiblePrompt<Value>(select: (prompt: OpenPrompt | undefined) => Value): Value {
  const { prompts, navigation } = useSession();
  const faceId = useStore(navigation, (state) => state.faceId);
  return useStore(prompts, (state) => select(findVisiblePrompt(state, faceId)));
}
