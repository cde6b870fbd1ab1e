import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { Session } from '../session/createSession';
import { useSession } from '../session/react/hooks';
import { findVisiblePrompt } from './prompt/useVisiblePrompt';
import { getBackFaceId } from './rotation/faceGraph';

/** Dismisses the prompt, or else turns toward Perform. Returns false when there is nothing to do. */
export function goBack({ prompts, navigation }: Pick<Session, 'prompts' | 'navigation'>): boolean {
  const { faceId, sideFaceId } = navigation.getState();
  const prompt = findVisiblePrompt(prompts.getState(), faceId);
  if (prompt) {
    prompt.dismissAction?.onPress();
    return true;
  }
  const backFaceId = getBackFaceId(faceId, sideFaceId);
  if (backFaceId) navigation.goToFace(backFaceId);
  return backFaceId !== null;
}

export function useBackButton(): void {
  const session = useSession();
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => goBack(session));
    return () => subscription.remove();
  }, [session]);
}
