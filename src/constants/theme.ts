import type { TextStyle } from 'react-native';

export const LIGHT_COLORS = {
  background: '#F5F6F8',
  surface: '#FFFFFF',
  raisedControl: '#FFFFFF',
  controlBackground: '#ECEEF2',
  divider: '#E6E8EC',
  chartNeutral: '#C4C7CE',
  text: '#1A1C20',
  secondaryText: '#5F6570',
  primary: '#1765D8',
  onPrimary: '#FFFFFF',
  primaryTint: '#E6EFFD',
  danger: '#C9281E',
  dangerTint: '#FDECEA',
  success: '#17783A',
  successTint: '#E3F4E9',
  streak: '#A84A00',
  streakTint: '#FFF0E0',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  background: '#111214',
  surface: '#1E1F23',
  raisedControl: '#43464E',
  controlBackground: '#2A2C31',
  divider: '#2E3036',
  chartNeutral: '#53565E',
  text: '#ECEDEF',
  secondaryText: '#9DA3AD',
  primary: '#8AB4F8',
  onPrimary: '#0B1B35',
  primaryTint: '#1F2C42',
  danger: '#F58F87',
  dangerTint: '#3D2220',
  success: '#81C995',
  successTint: '#1D3326',
  streak: '#FFB874',
  streakTint: '#3A2A18',
};

/** Each weight is its own family, because Android ignores `fontWeight` for a font that is loaded at run time. */
export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TYPOGRAPHY = {
  screenTitle: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.7 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  headerTitle: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  label: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  control: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  detail: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const RADIUS = { checkbox: 8, card: 14, addButton: 18, sheet: 24, pill: 999 } as const;

export const SCREEN_MARGIN = SPACING.lg;
export const MIN_TOUCH_SIZE = 44;
export const COLOR_BAR_WIDTH = 4;
export const ADD_BUTTON_SIZE = 56;
export const TAB_BAR_HEIGHT = 60;
export const TABLET_MIN_WIDTH = 768;
export const CONTENT_MAX_WIDTH = 720;
export const PRESSED_OPACITY = 0.6;
export const MAX_FONT_SCALE = 2;

export const FLOATING_SHADOW = '0 6px 16px rgba(16, 24, 40, 0.22)';
