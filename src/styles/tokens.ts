export type ColorScheme = 'light' | 'dark';

const LIGHT_PALETTE = {
  page: '#D4E4F7',
  card: '#FFFFFF',
  inset: '#F3F4F6',
  border: '#E5E7EB',
  controlBorder: '#7C8594',
  text: '#111827',
  secondaryText: '#4B5563',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  onPrimaryOverlay: '#FFFFFF33',
  outline: '#2563EB',
  accent: '#1E40AF',
  accentSurface: '#DBEAFE',
  success: '#047857',
  successSurface: '#D1FAE5',
  successFill: '#047857',
  warning: '#856404',
  warningSurface: '#FFF3CD',
  danger: '#B91C1C',
  dangerSurface: '#FEE2E2',
  toast: '#111827',
  toastText: '#F1F5F9',
  toastAction: '#93C5FD',
  keyboard: '#E3E8F0',
  keyboardKey: '#FFFFFF',
  scrim: '#00000073',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

const DARK_PALETTE: Palette = {
  page: '#0B1220',
  card: '#172033',
  inset: '#222D44',
  border: '#2B3750',
  controlBorder: '#6B7A94',
  text: '#F1F5F9',
  secondaryText: '#A8B3C7',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  onPrimaryOverlay: '#FFFFFF33',
  outline: '#5B93F5',
  accent: '#93C5FD',
  accentSurface: '#1B3160',
  success: '#6EE7B7',
  successSurface: '#0B3B30',
  successFill: '#047857',
  warning: '#FCD34D',
  warningSurface: '#3A2F10',
  danger: '#FCA5A5',
  dangerSurface: '#451A20',
  toast: '#E2E8F0',
  toastText: '#111827',
  toastAction: '#1E40AF',
  keyboard: '#111827',
  keyboardKey: '#334155',
  scrim: '#000000A6',
};

export const PALETTES: Record<ColorScheme, Palette> = {
  light: LIGHT_PALETTE,
  dark: DARK_PALETTE,
};

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

/** The text and background colours of badges and notices. */
export const TONES: Record<Tone, { text: ColorName; surface: ColorName }> = {
  neutral: { text: 'secondaryText', surface: 'inset' },
  info: { text: 'accent', surface: 'accentSurface' },
  success: { text: 'success', surface: 'successSurface' },
  warning: { text: 'warning', surface: 'warningSurface' },
  danger: { text: 'danger', surface: 'dangerSurface' },
};

const LIGHT_TINTS = {
  blue: { icon: '#2563EB', surface: '#E9EFFD' },
  purple: { icon: '#7C3AED', surface: '#F2EBFD' },
  green: { icon: '#059669', surface: '#E6F5F0' },
  cyan: { icon: '#0891B2', surface: '#E6F4F7' },
  orange: { icon: '#C96A05', surface: '#FBF1E6' },
  red: { icon: '#DC2626', surface: '#FCE9E9' },
  gray: { icon: '#6B7280', surface: '#F0F1F2' },
};

export type Tint = keyof typeof LIGHT_TINTS;

/** The colours of icon squares. */
export const TINTS: Record<ColorScheme, typeof LIGHT_TINTS> = {
  light: LIGHT_TINTS,
  dark: {
    blue: { icon: '#7FB2FF', surface: '#1E3158' },
    purple: { icon: '#BBA2FB', surface: '#2F2A58' },
    green: { icon: '#4ADEA8', surface: '#153C3E' },
    cyan: { icon: '#4FD5EE', surface: '#153A50' },
    orange: { icon: '#FBBF4D', surface: '#3D332C' },
    red: { icon: '#FCA5A5', surface: '#432432' },
    gray: { icon: '#A8B3C7', surface: '#2B3750' },
  },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADII = {
  badge: 8,
  control: 10,
  button: 12,
  row: 14,
  card: 16,
  sheet: 24,
} as const;

export const SIZES = {
  touchTarget: 48,
  button: 44,
  floatingButton: 56,
  header: 56,
  drawer: 288,
  sheetMaxWidth: 560,
  contentMaxWidth: 720,
  wideContentMaxWidth: 1120,
  permanentDrawerMinWindowWidth: 840,
} as const;

export const SHADOWS = {
  card: '0 3px 8px #0000001F',
  floating: '0 4px 12px #00000040',
} as const;

export const PRESSED_OPACITY = 0.7;

export const TEXT_VARIANTS = {
  display: { fontSize: 24, fontWeight: '700' },
  title: { fontSize: 20, fontWeight: '700' },
  heading: { fontSize: 17, fontWeight: '700' },
  editor: { fontSize: 22, fontWeight: '400' },
  word: { fontSize: 19, fontWeight: '400' },
  input: { fontSize: 17, fontWeight: '400' },
  body: { fontSize: 15, fontWeight: '400' },
  button: { fontSize: 15, fontWeight: '700' },
  caption: { fontSize: 13, fontWeight: '400' },
  label: { fontSize: 13, fontWeight: '700' },
  badge: { fontSize: 12, fontWeight: '700' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
