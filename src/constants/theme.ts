import type { TextStyle } from 'react-native';

export const colors = {
  background: '#120905',
  navigationBar: '#170d08',
  surface: '#1f130c',
  surfaceRaised: '#2b1f16',
  surfaceSelected: '#3d2919',
  textPrimary: '#ece3d6',
  textSecondary: '#b0a28f',
  accent: '#e69c3a',
  onAccent: '#1a0e05',
  good: '#4ade80',
  caution: '#fbbf24',
  poor: '#f87171',
  info: '#60a5fa',
  ice: '#a5f3fc',
  jammed: '#ef4444',
  slow: '#fbb024',
  /** Sheet grabbers, switch tracks and the empty part of a bar. */
  track: '#5e452d',
  divider: '#ffffff14',
  border: '#ffffff24',
  scrim: '#000000a6',
  white: '#ffffff',
  transparent: '#00000000',
} as const;

export const toneColors = {
  neutral: colors.textSecondary,
  accent: colors.accent,
  good: colors.good,
  caution: colors.caution,
  poor: colors.poor,
  info: colors.info,
} as const;

export type Tone = keyof typeof toneColors;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;

export const radii = { tile: 10, card: 14, sheet: 26, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 52, driveTouchTarget: 64 } as const;

/** Values for the `boxShadow` style. */
export const shadows = { floating: '0 4px 14px #00000073' } as const;

/** Each weight is its own family: Android does not select a custom font's file by `fontWeight`. */
export const fontFamilies = {
  extraLight: 'Inter-ExtraLight',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

/** Limits on the system's text scale. `compact` is for text that shares a row and cannot wrap. */
export const maxFontScales = { default: 2, compact: 1.3, display: 1.15 } as const;

export const typography = {
  temperature: { fontFamily: fontFamilies.extraLight, fontSize: 104, lineHeight: 116, letterSpacing: -3 },
  reading: { fontFamily: fontFamilies.extraLight, fontSize: 46, lineHeight: 54, letterSpacing: -1 },
  display: { fontFamily: fontFamilies.bold, fontSize: 42, lineHeight: 50, letterSpacing: -1 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  header: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  paragraph: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18, color: colors.textSecondary },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
    color: colors.textSecondary,
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Returns the `#rrggbb` colour `color` with an alpha channel of `opacity` (0 to 1). */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}
