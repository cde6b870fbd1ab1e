import { useMemo } from 'react';

import type { FaceId } from '../../session/navigation';
import type { PromptState } from '../../session/prompts';
import { useSession } from '../../session/react/hooks';
import { useStoresValue } from '../../session/react/useStoresValue';

type OpenPrompt = PromptState['prompts'][number];

/** The newest prompt that is not pinned to another face. */
export function findVisiblePrompt(state: PromptState, faceId: FaceId): OpenPrompt | undefined {
  return state.prompts.findLast((prompt) => (prompt.faceId ?? faceId) === faceId);
}

/** Renders only when the selected value changes, and so not on every turn of the box. */
export function useVisiblePrompt<Value>(select: (prompt: OpenPrompt | undefined) => Value): Value {
  const { prompts, navigation } = useSession();
  const stores = useMemo(() => [prompts, navigation], [prompts, navigation]);
  return useStoresValue(stores, () =>
    select(findVisiblePrompt(prompts.getState(), navigation.getState().faceId)),
  );
}
