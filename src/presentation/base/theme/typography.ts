import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { StyleSheet } from 'react-native';

export const FONT_SOURCES = {
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
  PlusJakartaSans_800ExtraBold,
};

const MEDIUM = 'PlusJakartaSans_500Medium';
const SEMI_BOLD = 'PlusJakartaSans_600SemiBold';
const BOLD = 'PlusJakartaSans_700Bold';
const EXTRA_BOLD = 'PlusJakartaSans_800ExtraBold';

export const TYPOGRAPHY = StyleSheet.create({
  display: { fontFamily: EXTRA_BOLD, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: EXTRA_BOLD, fontSize: 23, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: BOLD, fontSize: 17, lineHeight: 23 },
  rowTitle: { fontFamily: SEMI_BOLD, fontSize: 17, lineHeight: 22 },
  // Mobile browsers zoom the page when a focused input's text is under 16.
  input: { fontFamily: MEDIUM, fontSize: 16 },
  label: { fontFamily: BOLD, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: MEDIUM, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: BOLD, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: BOLD,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  badge: { fontFamily: BOLD, fontSize: 12, lineHeight: 16 },
});

export type TextVariant = keyof typeof TYPOGRAPHY;
