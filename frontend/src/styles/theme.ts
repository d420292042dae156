import type { TextStyle } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';

export const space = { xs: 5, sm: 10, md: 15, lg: 20 } as const;
export const radius = {
  tile: 10,
  card: 10,
  hero: 15,
  sheet: 20,
  pill: 999,
} as const;
export const fontSize = {
  caption: 12,
  small: 14,
  body: 16,
  heading: 18,
  title: 20,
  large: 22,
  display: 28,
  hero: 46,
} as const;
/** Digits of equal width, so that amounts line up and hold still as they change. */
export const figures: TextStyle = { fontVariant: ['tabular-nums'] };
/** Headings start large: past this they would break words on a small phone. */
export const HEADING_MAX_SCALE = 1.6;
export const TOUCH_TARGET = 44;
export const INPUT_HEIGHT = 50;

const shared = {
  /** Decoration only: text needs `heroGradient`. */
  brandGradient: ['#208AFE', '#4EBEBB', '#7EE06A'],
  heroGradient: ['#0B5FC4', '#0C7478', '#237A3A'],
  onHero: '#FFFFFF',
  heroLine: 'rgba(255, 255, 255, 0.3)',
  heroBand: 'rgba(0, 0, 0, 0.16)',
  heroChip: 'rgba(0, 0, 0, 0.25)',
  live: '#7EE06A',
  /** Behind and over photos, the same in both schemes. */
  photoBackdrop: '#000000',
  photoScrim: 'rgba(0, 0, 0, 0.65)',
  photoControl: 'rgba(40, 48, 56, 0.85)',
  onPhoto: '#FFFFFF',
  /** Printed things: a QR code, a photo's border, a map marker. */
  paper: '#FFFFFF',
  ink: '#111417',
  route: '#2980B9',
  cardShadow: '0 2px 4px rgba(0, 0, 0, 0.1)',
  floatingShadow: '0 4px 12px rgba(0, 0, 0, 0.25)',
} as const;

const light = {
  primary: '#0B66CC',
  onPrimary: '#FFFFFF',
  primaryContainer: '#C4E0E5',
  onPrimaryContainer: '#0A2F38',
  secondary: '#0C7478',
  secondaryContainer: '#C9DCAA',
  onSecondaryContainer: '#1B2A08',
  background: '#F6F8FA',
  onBackground: '#111417',
  surface: '#FFFFFF',
  onSurface: '#111417',
  surfaceVariant: '#E9EDF0',
  onSurfaceVariant: '#555E66',
  outline: '#7C868F',
  outlineVariant: '#DDE2E6',
  error: '#C0392B',
  errorContainer: '#FBE4E1',
  onErrorContainer: '#7A1C12',
  inverseSurface: '#23292F',
  inverseOnSurface: '#F6F8FA',
  inversePrimary: '#8CC2FF',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  gain: '#187A31',
  gainContainer: '#EDF5E3',
  applause: '#B04600',
  applauseContainer: '#FDEBDD',
  warningContainer: '#FFF1C9',
  onWarningContainer: '#574100',
  activeTab: '#C8371D',
};

const dark: typeof light = {
  primary: '#7DB9FF',
  onPrimary: '#04264D',
  primaryContainer: '#1C4049',
  onPrimaryContainer: '#C4E0E5',
  secondary: '#4EBEBB',
  secondaryContainer: '#3B4D20',
  onSecondaryContainer: '#DAE7C4',
  background: '#0F1317',
  onBackground: '#EEF1F4',
  surface: '#1A2026',
  onSurface: '#EEF1F4',
  surfaceVariant: '#283038',
  onSurfaceVariant: '#AAB4BD',
  outline: '#7F8A94',
  outlineVariant: '#323B44',
  error: '#FF8F83',
  errorContainer: '#51201A',
  onErrorContainer: '#FFDAD5',
  inverseSurface: '#E6EAEE',
  inverseOnSurface: '#111417',
  inversePrimary: '#0B5FC4',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  gain: '#6FD98A',
  gainContainer: '#1D2F1F',
  applause: '#FFA566',
  applauseContainer: '#3D2615',
  warningContainer: '#443600',
  onWarningContainer: '#FFE59A',
  activeTab: '#FF8168',
};

function build(base: typeof MD3LightTheme, colors: typeof light) {
  const { surface } = colors;
  const elevation = {
    level0: 'transparent',
    level1: surface,
    level2: surface,
    level3: surface,
    level4: surface,
    level5: surface,
  };
  const { fonts } = base;
  const bold = { fontWeight: '700' } as const;
  return {
    ...base,
    colors: { ...base.colors, ...shared, ...colors, elevation },
    fonts: {
      ...fonts,
      headlineMedium: { ...fonts.headlineMedium, ...bold },
      headlineSmall: { ...fonts.headlineSmall, ...bold },
      titleLarge: { ...fonts.titleLarge, ...bold },
      titleMedium: { ...fonts.titleMedium, ...bold, letterSpacing: 0 },
      bodyLarge: { ...fonts.bodyLarge, letterSpacing: 0 },
      labelMedium: { ...fonts.labelMedium, letterSpacing: 0.1 },
      bodySmall: { ...fonts.bodySmall, letterSpacing: 0 },
      bodyMedium: { ...fonts.bodyMedium, letterSpacing: 0 },
    },
  };
}

export const lightTheme = build(MD3LightTheme, light);
export const darkTheme = build(MD3DarkTheme, dark);

export type AppTheme = typeof lightTheme;
export const useColors = (): AppTheme['colors'] => useTheme<AppTheme>().colors;
