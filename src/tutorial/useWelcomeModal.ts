import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useSession } from '../session/react/hooks';

/** Presents the welcome modal while the tutorial is at that stage. */
export function useWelcomeModal(): void {
  const isWelcomeShown = useStore(useSession().tutorial, ({ stage }) => stage === 'welcome');
  useEffect(() => {
    if (!isWelcomeShown) return;
    router.push('/tutorial');
    return () => router.dismissTo('/');
  }, [isWelcomeShown]);
}
