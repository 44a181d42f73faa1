import type { TextStyle } from 'react-native';

export type ColorValue = `#${string}` | `rgba(${string})`;

/** `accent` marks actions and work that is due. It never means a status. */
export type Tone = 'accent' | 'green' | 'yellow' | 'red' | 'overdue' | 'grey';

export interface ToneColors {
  solid: ColorValue;
  onSolid: ColorValue;
  tint: ColorValue;
  /** Readable on `tint`, `surface` and `background`. */
  text: ColorValue;
}

export const brandColors = { navy: '#11224e', orange: '#f87b1b', white: '#ffffff' } as const;

/** Strokes on a photo, which look the same in both themes. */
export const markupColors = { red: '#ff1f1f', yellow: '#ffe01a', white: '#ffffff' } as const;

const { navy, orange, white } = brandColors;

const sharedColors = {
  primary: orange,
  onPrimary: navy,
  white,
  /** The disc and the inset note on a solid status banner. */
  solidHighlight: 'rgba(255, 255, 255, 0.2)',
  solidShade: 'rgba(0, 0, 0, 0.2)',
  /** The circles behind the sign-in card. */
  decoration: 'rgba(248, 123, 27, 0.1)',
  viewerBackground: '#05080f',
} as const;

const lightColors = {
  ...sharedColors,
  background: '#f4f5f9',
  surface: white,
  fill: '#f1f3f7',
  border: '#e2e5ec',
  inputBorder: '#8791a5',
  text: navy,
  textSecondary: '#566074',
  scrim: 'rgba(11, 18, 38, 0.55)',
} as const;

type BaseColorName = keyof typeof lightColors;

/** A name from `Theme.colors`, a tone (its `text` colour), or a value read from the theme. */
export type ThemeColor = BaseColorName | Tone | ColorValue;

export interface Theme {
  isDark: boolean;
  colors: Record<BaseColorName, ColorValue>;
  tones: Record<Tone, ToneColors>;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string; primary: string };
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: {
    accent: { solid: orange, onSolid: navy, tint: '#fff4ec', text: '#b4480a' },
    green: { solid: '#15803d', onSolid: white, tint: '#dcfce7', text: '#166534' },
    yellow: { solid: '#facc15', onSolid: navy, tint: '#fef3c7', text: '#713f12' },
    red: { solid: '#c81e1e', onSolid: white, tint: '#fee2e2', text: '#b91c1c' },
    overdue: { solid: '#881337', onSolid: white, tint: '#ffe4e6', text: '#9f1239' },
    grey: { solid: '#64748b', onSolid: white, tint: '#e2e8f0', text: '#475569' },
  },
  shadows: {
    card: '0 2px 6px rgba(17, 34, 78, 0.05)',
    floating: '0 10px 24px rgba(17, 34, 78, 0.12)',
    primary: '0 4px 8px rgba(248, 123, 27, 0.28)',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...sharedColors,
    background: '#0b1226',
    surface: '#16213d',
    fill: '#202d4f',
    border: '#2a3655',
    inputBorder: '#6b7896',
    text: '#f1f5f9',
    textSecondary: '#a5b0c5',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
  tones: {
    accent: { solid: orange, onSolid: navy, tint: '#3a2618', text: '#ffa35c' },
    green: { solid: '#15803d', onSolid: white, tint: '#12351f', text: '#86efac' },
    yellow: { solid: '#facc15', onSolid: navy, tint: '#3d3210', text: '#fde047' },
    red: { solid: '#c81e1e', onSolid: white, tint: '#451a1a', text: '#fca5a5' },
    overdue: { solid: '#be123c', onSolid: white, tint: '#47182a', text: '#fda4af' },
    grey: { solid: '#64748b', onSolid: white, tint: '#2a3655', text: '#cbd5e1' },
  },
  shadows: {
    card: '0 2px 6px rgba(0, 0, 0, 0.2)',
    floating: '0 10px 24px rgba(0, 0, 0, 0.4)',
    primary: '0 4px 8px rgba(248, 123, 27, 0.2)',
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { control: 12, card: 16, banner: 20, round: 999 } as const;

export const sizes = { touchTarget: 48, button: 52, input: 56, cardPadding: 14 } as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;

export const typography = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
  pageTitle: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 21, fontWeight: '400' },
  bodyMedium: { fontSize: 16, lineHeight: 21, fontWeight: '500' },
  bodyBold: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  small: { fontSize: 14, lineHeight: 18, fontWeight: '400' },
  smallMedium: { fontSize: 14, lineHeight: 18, fontWeight: '500' },
  label: { fontSize: 14, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 17, fontWeight: '400' },
  captionBold: { fontSize: 13, lineHeight: 17, fontWeight: '700' },
  overline: {
    fontSize: 13,
    lineHeight: 17,
    fontWeight: '700',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export function resolveColor(theme: Theme, color: ThemeColor): string {
  if (color in theme.tones) return theme.tones[color as Tone].text;
  if (color in theme.colors) return theme.colors[color as BaseColorName];
  return color;
}
