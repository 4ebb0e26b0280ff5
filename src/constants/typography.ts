export const font = {
  regular: 'PretendardStd-Regular',
  medium: 'PretendardStd-Medium',
  semiBold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
} as const;

export const typography = {
  readout: {size: 32, lineHeight: 40, family: font.bold},
  title: {size: 20, lineHeight: 28, family: font.bold},
  rowTitle: {size: 16, lineHeight: 22, family: font.semiBold},
  body: {size: 16, lineHeight: 24, family: font.regular},
  bodySmall: {size: 15, lineHeight: 22, family: font.regular},
  label: {size: 14, lineHeight: 20, family: font.semiBold},
  chip: {size: 14, lineHeight: 20, family: font.medium},
  caption: {size: 13, lineHeight: 18, family: font.regular},
  captionStrong: {size: 13, lineHeight: 18, family: font.semiBold},
  badge: {size: 12, lineHeight: 16, family: font.semiBold},
  toolbar: {size: 12, lineHeight: 16, family: font.medium},
  footnote: {size: 11, lineHeight: 14, family: font.regular},
} as const;

export type TextVariant = keyof typeof typography;

/** Limit of the system text size for labels in a row of fixed width, such as the toolbar. */
export const COMPACT_FONT_SCALE = 1.3;
