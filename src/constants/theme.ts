import type { TextStyle } from 'react-native';

export const lightColors = {
  header: '#1E3A8A',
  hero: '#2D5FBF',
  onHero: '#FFFFFF',
  heroTrack: 'rgba(255, 255, 255, 0.22)',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  primaryContainer: '#EFF6FF',
  accent: '#FACC15',
  onAccent: '#111827',
  background: '#F9FAFB',
  surface: '#FFFFFF',
  surfaceVariant: '#F3F4F6',
  outline: '#E5E7EB',
  controlOutline: '#858E9C',
  onSurface: '#111827',
  onSurfaceVariant: '#5B6472',
  success: '#047857',
  successContainer: '#DCFCE7',
  warning: '#92400E',
  warningContainer: '#FEF3C7',
  warningFill: '#D97706',
  error: '#B91C1C',
  errorContainer: '#FDE8E8',
  backdrop: 'rgba(17, 24, 39, 0.55)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  header: '#172554',
  hero: '#1E3A8A',
  primary: '#93C5FD',
  onPrimary: '#0B1220',
  primaryContainer: '#172554',
  background: '#0B1220',
  surface: '#151E30',
  surfaceVariant: '#1E293B',
  outline: '#263349',
  controlOutline: '#6B7A92',
  onSurface: '#F3F4F6',
  onSurfaceVariant: '#9CA8BC',
  success: '#6EE7B7',
  successContainer: '#0B3328',
  warning: '#FCD34D',
  warningContainer: '#3A2A0A',
  warningFill: '#FCD34D',
  error: '#FCA5A5',
  errorContainer: '#451A1A',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const tones = {
  neutral: { foreground: 'onSurfaceVariant', background: 'surfaceVariant' },
  info: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  screen: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radii = { control: 12, button: 14, card: 18, sheet: 24, pill: 999 } as const;

export const TOUCH_TARGET_SIZE = 44;

export const DISABLED_OPACITY = 0.45;

/** Text in the header, the tab bar and rings has a fixed area, so it scales less than body text. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

export const fontFamilies = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semiBold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 42 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 30 },
  question: { fontFamily: fontFamilies.semiBold, fontSize: 19, lineHeight: 28 },
  questionCompact: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 23 },
  screenTitle: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 25 },
  section: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 24 },
  cardTitle: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;
