import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { colors, fonts } from './theme';

const textStyles = StyleSheet.create({
  title: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 16, letterSpacing: 3 },
  label: {
    fontFamily: fonts.semiBold,
    fontSize: 10.5,
    lineHeight: 13,
    letterSpacing: 1.2,
    color: colors.textSecondary,
  },
  name: { fontFamily: fonts.semiBold, fontSize: 12.5, lineHeight: 15, letterSpacing: 1.2 },
  hint: { fontFamily: fonts.medium, fontSize: 12.5, lineHeight: 15, color: colors.textSecondary },
  value: { fontFamily: fonts.monoMedium, fontSize: 10.5, lineHeight: 14 },
  displayLabel: {
    fontFamily: fonts.mono,
    fontSize: 10,
    lineHeight: 13,
    letterSpacing: 0.8,
    color: colors.displayTextSecondary,
  },
  displayValue: {
    fontFamily: fonts.monoMedium,
    fontSize: 21,
    lineHeight: 24,
    color: colors.displayText,
  },
  displayTitle: {
    fontFamily: fonts.semiBold,
    fontSize: 19,
    lineHeight: 23,
    color: colors.displayText,
  },
  displayBody: {
    fontFamily: fonts.medium,
    fontSize: 14,
    lineHeight: 18,
    color: colors.displayTextBody,
  },
});

export type TextVariant = keyof typeof textStyles;

/** Faces do not scroll, so their legends follow the system's text size only this far. */
const MAX_LEGEND_SCALE = 1.1;
const MAX_PROSE_SCALE = 1.5;

export function Text({
  variant,
  style,
  ...props
}: TextProps & { variant: TextVariant }): ReactElement {
  const isProse = variant === 'displayTitle' || variant === 'displayBody';
  return (
    <NativeText
      maxFontSizeMultiplier={isProse ? MAX_PROSE_SCALE : MAX_LEGEND_SCALE}
      style={[styles.text, textStyles[variant], style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { color: colors.text, includeFontPadding: false, userSelect: 'none' },
});
