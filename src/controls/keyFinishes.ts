import type { KeycapFinish } from './Keycap';
import { getGradientTexture } from './materials';
import type { GradientStops } from './texture';
import { colors } from './theme';

export type KeyVariant = 'light' | 'shaded' | 'dark' | 'accent';

type KeyColors = Omit<KeycapFinish, 'texture'> & { gradient: GradientStops; textColor: string };

export const KEY_COLORS: Record<KeyVariant, KeyColors> = {
  light: {
    color: '#f2eee4',
    gradient: { colors: ['#fffdf7', '#e6e0d1'] },
    sideColor: '#a79e8b',
    outlineColor: '#3b332866',
    highlightColor: '#ffffff',
    litStyle: { backgroundColor: '#ffd9a066' },
    textColor: colors.text,
  },
  shaded: {
    color: '#cec6b4',
    gradient: { colors: ['#d9d2c1', '#c3bba8'] },
    sideColor: '#968d7a',
    outlineColor: '#3b332866',
    highlightColor: '#ffffff88',
    litStyle: { backgroundColor: '#ffd9a066' },
    textColor: colors.text,
  },
  dark: {
    color: '#3b3733',
    gradient: { colors: ['#4a4540', '#2c2926'] },
    sideColor: '#121110',
    outlineColor: '#000000aa',
    highlightColor: '#ffffff33',
    litStyle: { backgroundColor: '#ffffff22' },
    textColor: colors.textInverse,
  },
  accent: {
    color: '#d2420d',
    // The legend lies below position 0.36, where white has a contrast of at least 4.5:1.
    gradient: { colors: ['#f56a2e', '#d4430e', '#c43908'], positions: [0, 0.36, 1] },
    sideColor: '#822705',
    outlineColor: '#6b2305aa',
    highlightColor: '#ffffff77',
    litStyle: { backgroundColor: '#ff8a4044', boxShadow: `0 0 10px ${colors.accent}` },
    textColor: '#ffffff',
  },
};

export function getKeyFinish(variant: KeyVariant): KeycapFinish {
  const keyColors = KEY_COLORS[variant];
  return { ...keyColors, texture: getGradientTexture(keyColors.gradient) };
}
