export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const corner = { sm: 8, md: 12, lg: 16, pill: 999 } as const;

/** The smallest thing that may be tapped, in points. */
export const TOUCH_TARGET = 48;

export const PRESSED_OPACITY = 0.6;

export const typeface = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
} as const;

export interface TextSize {
  fontSize: number;
  lineHeight?: number;
}

/** Text grows with the player's setting up to this, unless its place has less room. */
export const MAX_TEXT_SCALE = 2;

/** From this scale on, what shares a line with words goes under them. */
export const LARGE_TEXT_SCALE = 1.4;

export const textVariants = {
  display: { fontFamily: typeface.bold, fontSize: 30, lineHeight: 40 },
  title: { fontFamily: typeface.bold, fontSize: 24, lineHeight: 32 },
  figure: { fontFamily: typeface.bold, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: typeface.semibold, fontSize: 17, lineHeight: 24 },
  strong: { fontFamily: typeface.semibold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: typeface.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: typeface.medium, fontSize: 13, lineHeight: 19 },
  small: { fontFamily: typeface.regular, fontSize: 13, lineHeight: 19 },
  tiny: { fontFamily: typeface.medium, fontSize: 11, lineHeight: 16 },
  overline: {
    fontFamily: typeface.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;
export type TextVariant = keyof typeof textVariants;
