import type { TextStyle } from 'react-native';

export const fontFamilies = {
  medium: 'Raleway_500Medium',
  semiBold: 'Raleway_600SemiBold',
  bold: 'Raleway_700Bold',
} as const;

function createTextStyle(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  // Raleway defaults to old-style numerals, in which 0 looks like the letter o.
  return { fontFamily, fontSize, lineHeight, fontVariant: ['lining-nums'] };
}

export const typography = {
  display: createTextStyle(fontFamilies.bold, 36, 44),
  title: createTextStyle(fontFamilies.bold, 24, 32),
  heading: createTextStyle(fontFamilies.bold, 18, 28),
  subheading: createTextStyle(fontFamilies.semiBold, 18, 28),
  body: createTextStyle(fontFamilies.medium, 16, 24),
  bodyStrong: createTextStyle(fontFamilies.semiBold, 16, 24),
  bodyBold: createTextStyle(fontFamilies.bold, 16, 24),
  small: createTextStyle(fontFamilies.medium, 14, 20),
  label: createTextStyle(fontFamilies.semiBold, 14, 20),
  smallBold: createTextStyle(fontFamilies.bold, 14, 20),
  caption: createTextStyle(fontFamilies.medium, 12, 16),
  captionStrong: createTextStyle(fontFamilies.semiBold, 12, 16),
};

export type TextVariant = keyof typeof typography;
