import type { TextStyle } from 'react-native';

export const spacing = { tiny: 4, small: 8, gap: 12, page: 16, large: 24 } as const;
export const radius = { card: 12, sheet: 24, round: 999 } as const;
export const size = { touchTarget: 44, iconTile: 44, control: 50 } as const;

export const fonts = {
  regular: 'GolosText_400Regular',
  semiBold: 'GolosText_600SemiBold',
  bold: 'GolosText_700Bold',
} as const;

export const typography = {
  amount: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 38 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  appBar: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 23 },
  title: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
