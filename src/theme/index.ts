import type { TextStyle, ViewStyle } from 'react-native';

export const colors = {
  page: '#000000',
  sheet: '#0A0B0E',
  input: '#15161A',
  control: '#1A1D24',
  card: 'rgba(26,29,36,0.75)',
  /** Behind text that lies over a photo or the map. */
  glass: 'rgba(16,18,22,0.84)',
  backdrop: 'rgba(0,0,0,0.72)',
  /** Behind a transparent photo. The server flattens it on the same colour. */
  photoMatte: '#FFFFFF',
  border: '#2C2C2E',
  /** For inputs and controls. Its contrast with the page is over 3:1, which survives glare. */
  borderStrong: '#5B5B60',

  text: '#F5F5F7',
  textSecondary: '#C6C6C8',
  textMuted: '#A1A1A6',
  onAccent: '#000000',

  accent: '#D4AF37',
  accentBorder: '#6F5D1F',
  accentSurface: '#131005',
  observation: '#4DA3FF',
  interpretation: '#D4AF37',
  verification: '#32D74B',
  verificationBorder: '#1E7A2C',
  success: '#32D74B',
  warning: '#FFD60A',
  error: '#FF6961',
} as const;

export type ColorName = keyof typeof colors;

/** Returns a translucent background for text or an icon in an opaque colour. */
export function getTint(colorName: ColorName): string {
  return `${colors[colorName]}1F`;
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = { sm: 8, md: 14, lg: 22, pill: 999 } as const;

export const TOUCH_TARGET_SIZE = 44;
export const FADE_DURATION_MS = 200;

/** Returns the style of a circle that centres its content. */
export function getCircleStyle(diameter: number): ViewStyle {
  return {
    width: diameter,
    height: diameter,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  };
}

export const fonts = {
  regular: 'Geist',
  medium: 'Geist-Medium',
  semibold: 'Geist-SemiBold',
  mono: 'GeistMono',
} as const;

export const typography = {
  display: { fontFamily: fonts.semibold, fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: fonts.semibold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  subheading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  footnoteStrong: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.medium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 18 },
  monoDisplay: { fontFamily: fonts.mono, fontSize: 32, lineHeight: 40 },
} satisfies Record<string, TextStyle>;
