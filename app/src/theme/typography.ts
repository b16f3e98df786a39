import {StyleSheet} from 'react-native';

/** Each weight is a family of its own, so `fontWeight` is never set. */
export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

/** How far text follows the phone's text size. */
export const MAX_TEXT_SCALE = {content: 2, compact: 1.4};

/** Titles start large, and beyond this their words would no longer fit a line. */
export const MAX_FONT_SIZE = 36;

export const TYPE = StyleSheet.create({
  tabTitle: {fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5},
  pageTitle: {fontFamily: FONTS.semibold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3},
  sheetTitle: {fontFamily: FONTS.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2},
  rowTitle: {fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22},
  button: {fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22},
  secondary: {fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21},
  label: {fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 18},
  caption: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18},
  badge: {fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16},
});
