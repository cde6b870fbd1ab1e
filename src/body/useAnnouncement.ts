import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useSession } from '../session/react/hooks';

/** Has a screen reader speak `text` when it changes, except during a take, which would record it. */
export function useAnnouncement(text: string): void {
  const { takes } = useSession();
  useEffect(() => {
    if (takes.hasActiveTake()) return;
    AccessibilityInfo.announceForAccessibility(text);
  }, [takes, text]);
}
