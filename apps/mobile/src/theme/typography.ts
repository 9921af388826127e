import { Jersey15_400Regular } from '@expo-google-fonts/jersey-15/400Regular';
import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_500Medium_Italic } from '@expo-google-fonts/nunito/500Medium_Italic';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_700Bold_Italic } from '@expo-google-fonts/nunito/700Bold_Italic';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';

/** The argument of `useFonts`. */
export const fontAssets = {
  Jersey15_400Regular,
  Nunito_500Medium,
  Nunito_500Medium_Italic,
  Nunito_700Bold,
  Nunito_700Bold_Italic,
  Nunito_800ExtraBold,
  ...Ionicons.font,
};

export const fonts = {
  pixel: 'Jersey15_400Regular',
  regular: 'Nunito_500Medium',
  italic: 'Nunito_500Medium_Italic',
  bold: 'Nunito_700Bold',
  boldItalic: 'Nunito_700Bold_Italic',
  extraBold: 'Nunito_800ExtraBold',
} as const;

/** The pixel face lacks the letters of many plant names, so it serves fixed titles only. */
export const typography = {
  wordmark: { fontFamily: fonts.pixel, fontSize: 72, lineHeight: 72 },
  display: { fontFamily: fonts.pixel, fontSize: 38, lineHeight: 40 },
  screenTitle: { fontFamily: fonts.pixel, fontSize: 28, lineHeight: 28 },
  title: { fontFamily: fonts.extraBold, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  labelSmall: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  bodySmall: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 17 },
  citation: { fontFamily: fonts.bold, fontSize: 12 },
} as const;

export type TextVariant = keyof typeof typography;
