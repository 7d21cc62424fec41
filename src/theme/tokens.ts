import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { field: 14, button: 16, card: 20, hero: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Excludes the bottom safe area inset. */
export const TAB_BAR_HEIGHT = 56;

export const TOAST_HEIGHT = 58;

export const fonts = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  extraBold: 'Figtree_800ExtraBold',
} as const;

export const textVariants = {
  display: { fontFamily: fonts.extraBold, fontSize: 60, letterSpacing: -1.5 },
  title: { fontFamily: fonts.extraBold, fontSize: 32, letterSpacing: -0.5 },
  value: { fontFamily: fonts.bold, fontSize: 22 },
  heading: { fontFamily: fonts.bold, fontSize: 18 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 18 },
  label: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type FontWeight = keyof typeof fonts;
export type TextVariant = keyof typeof textVariants;

/** Large styles scale less than body text, as the system's own text styles do. */
export const maxFontScales: Record<TextVariant, number> = {
  display: 1.1,
  title: 1.25,
  value: 1.5,
  heading: 1.8,
  body: 2,
  caption: 2,
  label: 2,
  overline: 2,
};

/** The limit for text in fixed geometry, such as chart axes and date tiles. */
export const COMPACT_FONT_SCALE = 1.2;
