export const FONTS = {
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
  italic: 'PlusJakartaSans_500Medium_Italic',
  serif: 'SourceSerif4_400Regular',
  serifBold: 'SourceSerif4_600SemiBold',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.extraBold, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  essay: { fontFamily: FONTS.serif, fontSize: 18, lineHeight: 29 },
  sentence: { fontFamily: FONTS.serif, fontSize: 17, lineHeight: 25 },
};
export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 2;
/** Like the system's own bars, the header and the tab bar grow less, to leave room for content. */
export const MAX_BAR_FONT_SCALE = 1.2;
