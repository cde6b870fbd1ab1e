import { toast } from 'burnt';
import { Platform, ToastAndroid } from 'react-native';

import type { ToastKind } from '../services';

const PRESETS = { done: 'done', notice: 'none', error: 'error' } as const;
const IOS_DURATIONS_SECONDS = { done: 2, notice: 4, error: 5 };

/** An iOS toast has two single lines, and cuts a title that is longer than this. */
const MAX_IOS_TITLE_LENGTH = 34;

/** Breaks after the first sentence if that fits the title, and otherwise between words. */
function splitIntoLines(text: string): { title: string; message?: string } {
  if (text.length <= MAX_IOS_TITLE_LENGTH) return { title: text };
  const sentenceEnd = text.lastIndexOf('. ', MAX_IOS_TITLE_LENGTH - 1);
  const breakIndex =
    sentenceEnd > 0 ? sentenceEnd + 1 : text.lastIndexOf(' ', MAX_IOS_TITLE_LENGTH);
  if (breakIndex <= 0) return { title: text };
  return { title: text.slice(0, breakIndex), message: text.slice(breakIndex + 1) };
}

/** Android has two lengths. burnt multiplies by 1000 and passes the result as the constant of one. */
function getAndroidDuration(kind: ToastKind): number {
  return (kind === 'done' ? ToastAndroid.SHORT : ToastAndroid.LONG) / 1000;
}

export function showToast(text: string, kind: ToastKind): void {
  // Android shows only the title, and wraps it.
  const options =
    Platform.OS === 'ios'
      ? { ...splitIntoLines(text), duration: IOS_DURATIONS_SECONDS[kind] }
      : { title: text, duration: getAndroidDuration(kind) };
  toast({ ...options, preset: PRESETS[kind], haptic: 'none' });
}
