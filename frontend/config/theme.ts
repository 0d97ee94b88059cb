const LIGHT = {
  page: '#F2F2F7',
  card: '#FFFFFF',
  paper: '#F8FAFC',
  well: '#F1F5F9',
  /** The chosen segment, against the `well` behind it. */
  raised: '#FFFFFF',
  line: '#E2E8F0',
  strongLine: '#CBD5E1',
  /** The border of floating controls, for the dark theme, where a shadow does not show. */
  rim: 'transparent',
  ink: '#0F172A',
  softInk: '#475569',
  disabledInk: '#94A3B8',
  blue: '#3B82F6',
  /** Under white text. */
  blueFill: '#2563EB',
  /** As text, also on the tint. */
  blueInk: '#1D4ED8',
  blueTint: '#DBEAFE',
  good: '#10B981',
  goodInk: '#047857',
  caution: '#F59E0B',
  cautionInk: '#92400E',
  cautionTint: '#FEF3C7',
  bad: '#EF4444',
  badInk: '#B91C1C',
  badTint: '#FEE2E2',
  white: '#FFFFFF',
  masonry: '#1E293B',
  gridLine: '#E6EBF2',
  roomBlue: '#EEF5FF',
  roomPeach: '#FFF6EC',
  roomMint: '#ECFBF3',
  roomLilac: '#F5F2FF',
  /** Dark pills over the plan and over 3D, under white text. */
  smoke: 'rgba(15, 23, 42, 0.82)',
};

export type Palette = typeof LIGHT;
export type ColorName = keyof Palette;

const DARK: Palette = {
  ...LIGHT,
  page: '#111113',
  card: '#1C1C1F',
  paper: '#151517',
  well: '#252528',
  raised: '#38383A',
  line: '#38383A',
  strongLine: '#48484A',
  rim: '#48484A',
  ink: '#FFFFFF',
  softInk: '#B4B4BD',
  disabledInk: '#8E8E93',
  blue: '#0A84FF',
  blueInk: '#6CB4FF',
  blueTint: '#14304F',
  goodInk: '#34D399',
  cautionInk: '#FCD34D',
  cautionTint: '#3B2E0E',
  badInk: '#FF8A80',
  badTint: '#431B1B',
  masonry: '#D5DAE3',
  gridLine: '#242428',
  roomBlue: '#1A2433',
  roomPeach: '#2B231B',
  roomMint: '#182922',
  roomLilac: '#242034',
  smoke: 'rgba(44, 44, 48, 0.92)',
};

export const PALETTES = { light: LIGHT, dark: DARK };

export const GAP = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32, huge: 40 } as const;
export const RADIUS = { xs: 6, s: 10, m: 16, l: 24, pill: 999 } as const;
export const TOUCH_TARGET_PT = 44;
/** Forms and sheets stop growing at this width on tablets and desktops. */
export const COLUMN_WIDTH_PT = 560;

export const SHADOW = {
  card: '0 2px 10px rgba(15, 23, 42, 0.06)',
  floating: '0 4px 16px rgba(15, 23, 42, 0.14)',
} as const;

/** A card that lies over other things. */
export const floatingCard = ({ card, rim }: Palette): { backgroundColor: string; boxShadow: string } => ({
  backgroundColor: card,
  boxShadow: `0 0 0 1px ${rim}, ${SHADOW.floating}`,
});

/** One family for each weight, since Android does not pick a loaded font by `fontWeight`. */
export const FONT = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const;

export const TYPE = {
  display: { fontFamily: FONT.heavy, fontSize: 34, lineHeight: 42, letterSpacing: -0.6 },
  title: { fontFamily: FONT.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  heading: { fontFamily: FONT.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  strong: { fontFamily: FONT.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT.semibold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONT.medium, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: FONT.semibold, fontSize: 11, lineHeight: 14 },
} as const;
