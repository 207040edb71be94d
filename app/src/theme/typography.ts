import { Platform, type TextStyle } from 'react-native';

export const fontFamilies = {
  semiBold: 'Fredoka_600SemiBold',
  bold: 'Fredoka_700Bold',
  monospace: Platform.OS === 'ios' ? 'Menlo' : 'monospace',
} as const;

export const textVariants = {
  display: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fontFamilies.semiBold, fontSize: 21, lineHeight: 26 },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: 18, lineHeight: 23 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontSize: 15, lineHeight: 22 },
  secondary: { fontSize: 13, lineHeight: 18 },
  number: { fontFamily: fontFamilies.monospace, fontSize: 14, lineHeight: 20 },
  chip: { fontFamily: fontFamilies.monospace, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fontFamilies.monospace, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
