// Each value is both the file name (Android) and the PostScript name (iOS) of a bundled font.
export const fontFamilies = {
  title: 'Fraunces-SemiBold',
  regular: 'DMSans-Regular',
  medium: 'DMSans-Medium',
  semiBold: 'DMSans-SemiBold',
};

export const typography = {
  display: { fontFamily: fontFamilies.title, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: fontFamilies.title, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fontFamilies.title, fontSize: 19, lineHeight: 24 },
  cardTitle: { fontFamily: fontFamilies.title, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  secondaryMedium: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 19 },
  secondaryStrong: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof typography;

/** The font scale limit for large titles and for labels that cannot wrap. */
export const MAX_COMPACT_FONT_SCALE = 1.5;
