export const LIGHT_COLORS = {
  headerBackground: '#101C36',
  headerControl: '#1E2C4D',
  headerCard: '#FFFFFF',
  headerText: '#FFFFFF',
  headerMutedText: '#AEBCDD',
  headerTrack: '#2C3F6E',
  headerAccent: '#5B86FF',
  headerWarning: '#FFC662',
  headerSuccess: '#5AD69F',
  headerDanger: '#FF9690',
  background: '#F4F6FA',
  surface: '#FFFFFF',
  inputBackground: '#ECF0F6',
  selectedSegment: '#FFFFFF',
  switchTrack: '#66728A',
  toastBackground: '#1E2C4D',
  border: '#DDE3EE',
  backdrop: 'rgba(10, 17, 32, 0.6)',
  text: '#101C36',
  secondaryText: '#556179',
  primary: '#2457E6',
  onPrimary: '#FFFFFF',
  primaryText: '#2457E6',
  primaryBackground: '#E8EEFE',
  success: '#087347',
  successBackground: '#E2F6EC',
  warning: '#8A5300',
  warningBackground: '#FFF0D1',
  danger: '#B4231F',
  dangerBackground: '#FDE9E7',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  headerBackground: '#16223E',
  headerControl: '#233256',
  headerCard: '#0A1120',
  background: '#0A1120',
  surface: '#141E33',
  inputBackground: '#1F2B45',
  selectedSegment: '#36466B',
  toastBackground: '#36466B',
  border: '#283552',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  text: '#EEF2FA',
  secondaryText: '#A0ADC8',
  primary: '#3565EE',
  primaryText: '#8FADFF',
  primaryBackground: '#1B2B55',
  success: '#5AD69F',
  successBackground: '#10342A',
  warning: '#FFC662',
  warningBackground: '#3B2C0E',
  danger: '#FF9690',
  dangerBackground: '#43191B',
};

/** Foreground and background pairs of badges, banners and icon tiles. */
export const TONES = {
  primary: { foreground: 'primaryText', background: 'primaryBackground' },
  success: { foreground: 'success', background: 'successBackground' },
  warning: { foreground: 'warning', background: 'warningBackground' },
  danger: { foreground: 'danger', background: 'dangerBackground' },
  neutral: { foreground: 'secondaryText', background: 'inputBackground' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TYPOGRAPHY = {
  display: {
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.7,
    fontFamily: FONT_FAMILIES.semibold,
  },
  title: { fontSize: 22, lineHeight: 28, letterSpacing: -0.3, fontFamily: FONT_FAMILIES.semibold },
  heading: {
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.1,
    fontFamily: FONT_FAMILIES.semibold,
  },
  body: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.regular },
  label: { fontSize: 14, lineHeight: 19, fontFamily: FONT_FAMILIES.regular },
  badge: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.semibold },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.regular },
  tab: { fontSize: 11, lineHeight: 15, fontFamily: FONT_FAMILIES.medium },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Large styles grow less than body text, as the platforms' own do, so that headers leave room. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> & { title: number } = {
  display: 1.3,
  title: 1.6,
};

export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const RADIUS = { badge: 7, tile: 10, control: 12, card: 14, sheet: 24, pill: 999 } as const;

export const SIZES = { touchTarget: 48, button: 52, tile: 38 } as const;

export const OPACITY = { pressed: 0.7, disabled: 0.5 } as const;
