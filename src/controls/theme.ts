export const colors = {
  backdrop: '#12100e',
  panel: '#ece6d8',
  text: '#2b2723',
  textSecondary: '#5f574c',
  /** Text and icons on dark keys. */
  textInverse: '#f3eee2',
  /** Text and drawings on rubber. */
  ink: '#1c1713',
  rule: '#2b272333',
  display: '#141311',
  displayText: '#f6efdd',
  displayTextBody: '#c9c1b0',
  displayTextSecondary: '#a39b8c',
  /** Unlit segments and grid lines on a display. */
  displayUnlit: '#38342f',
  slot: '#1c1a18',
  engraving: '#f7e0b6',
  accent: '#f2591e',
  recording: '#ff4632',
  armed: '#ffb627',
  signal: '#58d68d',
} as const;

export const palette = [
  '#f0623f',
  '#f59a3c',
  '#f3cb45',
  '#8fc66a',
  '#45bfae',
  '#5ba3e6',
  '#a18be6',
  '#ee86b0',
] as const;

export const fonts = {
  medium: 'Barlow_500Medium',
  semiBold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
  mono: 'DMMono_400Regular',
  monoMedium: 'DMMono_500Medium',
} as const;

export const shadows = {
  display: '0 0 0 1.5px #000, 0 1.5px 0 1.5px #ffffffbb',
  recess: 'inset 0 2px 4px #2b1d0e66, 0 1px 0 #ffffffcc',
  cap: '0 3px 4px #2b1d0e88',
  knob: '0 3px 4px #2b1d0e88, 0 7px 9px #2b1d0e44',
} as const;

export const MIN_TOUCH_SIZE = 44;
export const DISABLED_OPACITY = 0.42;

function parseChannels(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

/** Interpolates two `#rrggbb` colors; `amount` 0 gives `from` and 1 gives `to`. */
export function mixColors(from: string, to: string, amount: number): string {
  const toChannels = parseChannels(to);
  const channels = parseChannels(from).map(
    (channel, index) => channel + (toChannels[index] - channel) * amount,
  );
  return `#${channels.map(formatChannel).join('')}`;
}

/** Appends `opacity` (0 to 1) to a `#rrggbb` color. */
export function applyOpacity(color: string, opacity: number): string {
  return color + formatChannel(opacity * 255);
}
