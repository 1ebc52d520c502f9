export type ColourScheme = 'light' | 'dark';

const LIGHT_COLOURS = {
  background: '#F8FAFC',
  card: '#FFFFFF',
  border: '#E2E8F0',
  text: '#0F172A',
  secondaryText: '#475569',
  placeholderText: '#64748B',
  subtleFill: '#EEF2F6',
  /** The selected segment on top of `subtleFill`. */
  raisedFill: '#FFFFFF',
  primary: '#22C55E',
  onPrimary: '#020617',
  accentText: '#15803D',
  accentFill: '#E8FBEF',
  dangerText: '#B91C1C',
  dangerFill: '#FEF2F2',
  warningText: '#92400E',
  warningFill: '#FFFBEB',
  inverseFill: '#0F172A',
  inverseText: '#F8FAFC',
  inverseAccentText: '#4ADE80',
  backdrop: 'rgba(2, 6, 23, 0.4)',
  missedSquare: '#D9DFE7',
  emptySquare: '#F4F6F9',
  skippedOutline: '#B6C1CF',
};

export type Colours = typeof LIGHT_COLOURS;

const DARK_COLOURS: Colours = {
  background: '#040908',
  card: '#0E1614',
  border: '#1E2A26',
  text: '#E2E8F0',
  secondaryText: '#94A3B8',
  placeholderText: '#7C8BA1',
  subtleFill: '#1A2421',
  raisedFill: '#2E3936',
  primary: '#22C55E',
  onPrimary: '#020617',
  accentText: '#4ADE80',
  accentFill: '#08210F',
  dangerText: '#FCA5A5',
  dangerFill: '#2A1213',
  warningText: '#FCD34D',
  warningFill: '#241C08',
  inverseFill: '#26332F',
  inverseText: '#F8FAFC',
  inverseAccentText: '#4ADE80',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  missedSquare: '#2E3936',
  emptySquare: '#161F1C',
  skippedOutline: '#4A5955',
};

export const COLOURS: Record<ColourScheme, Colours> = { light: LIGHT_COLOURS, dark: DARK_COLOURS };

/** The habit swatches, in picker order. Icon tiles in lists use them too. */
export const SWATCHES = {
  red: '#EF4444',
  orange: '#F97316',
  amber: '#F59E0B',
  yellow: '#EAB308',
  lime: '#84CC16',
  green: '#22C55E',
  emerald: '#10B981',
  teal: '#14B8A6',
  cyan: '#06B6D4',
  sky: '#0EA5E9',
  blue: '#3B82F6',
  indigo: '#6366F1',
  violet: '#8B5CF6',
  fuchsia: '#D946EF',
  pink: '#EC4899',
  slate: '#64748B',
} as const;

export const LOGO_COLOURS = {
  background: '#052E16',
  /** The nine squares, row by row. */
  squares: [
    ...['#0E5428', '#157A3A', '#22C55E'],
    ...['#157A3A', '#22C55E', '#22C55E'],
    ...['#22C55E', '#22C55E', '#F0FDF4'],
  ],
} as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { chip: 12, input: 14, button: 16, card: 20, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
export const RAIL_MIN_WINDOW_WIDTH = 600;
export const DISABLED_OPACITY = 0.35;
/** The font scale limit of text inside a drawing of fixed size, such as the ring. */
export const FIXED_SIZE_FONT_SCALE = 1.2;

/** The font scale limit of text that cannot grow wider, such as a header or a segment. */
export const FIXED_WIDTH_FONT_SCALE = 1.4;

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.semibold, fontSize: 42, lineHeight: 50, letterSpacing: -1 },
  headline: { fontFamily: FONTS.semibold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  metric: { fontFamily: FONTS.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  header: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  title: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  row: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  action: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.medium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const;
