export const LIGHT_COLORS = {
  background: '#F2F2F7',
  surface: '#FFFFFF',
  surfaceVariant: '#E5E5EA',
  onSurface: '#11181C',
  onSurfaceVariant: '#5C6168',
  outline: '#85898F',
  outlineVariant: '#11181C14',
  primary: '#C8440C',
  onPrimary: '#FFFFFF',
  primaryContainer: '#FCE9DF',
  onPrimaryContainer: '#B23C09',
  successContainer: '#DFF5EA',
  success: '#0A7048',
  warningContainer: '#FFF1CC',
  warning: '#7A5200',
  errorContainer: '#FDECEA',
  error: '#C2261B',
  backdrop: '#00000066',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  background: '#000000',
  surface: '#1C1C1E',
  surfaceVariant: '#2C2C2E',
  onSurface: '#F5F5F7',
  onSurfaceVariant: '#A4A6AD',
  outline: '#74767C',
  outlineVariant: '#FFFFFF1A',
  primary: '#C8440C',
  onPrimary: '#FFFFFF',
  primaryContainer: '#3A1A0D',
  onPrimaryContainer: '#FF8F5E',
  successContainer: '#0E2E20',
  success: '#4ADE97',
  warningContainer: '#33290A',
  warning: '#FFD25E',
  errorContainer: '#3A1210',
  error: '#FF7B72',
  backdrop: '#00000099',
};

/** Drawings, the signature pad and the report are white in both themes. */
export const PAGE_COLOR = '#FFFFFF';

/** Annotation colours. Also the fills that are the same in both themes, such as a done task's check. */
export const INK_COLORS = {
  red: '#E11D2E',
  amber: '#F5A300',
  green: '#0E8A58',
  blue: '#1565E0',
  purple: '#8B3FD9',
  black: '#11181C',
} as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const RADIUS = { thumbnail: 10, field: 14, card: 16, sheet: 26, bottomBar: 28, round: 999 } as const;
export const SIZE = { icon: 22, touchTarget: 44, row: 56, maxContentWidth: 720 } as const;
export const DURATION_MS = { short: 150, long: 250 } as const;
export const FLOATING_SHADOW = '0 6px 18px #00000033';

/** Each weight is its own family, because Android does not select a bundled font by `fontWeight`. */
export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TEXT_STYLES = {
  screenTitle: { fontFamily: FONT_FAMILY.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  cardTitle: { fontFamily: FONT_FAMILY.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: FONT_FAMILY.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const;

/**
 * Text scales to 200%. Headings and main buttons start large, and stop at about the size of the scaled body text.
 * Text in a bar of fixed controls stops earlier, so that every control stays on screen.
 */
export const MAX_FONT_SCALE = { content: 2, heading: 1.6, bar: 1.3 } as const;
