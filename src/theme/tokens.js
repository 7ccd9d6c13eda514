export const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  extraBold: 'Inter-ExtraBold',
};

const TABULAR = {fontVariant: ['tabular-nums']};

function createTextStyle(fontFamily, fontSize, lineHeight, letterSpacing = 0) {
  return {fontFamily, fontSize, lineHeight, letterSpacing};
}

export const typography = {
  display: {...createTextStyle(fonts.extraBold, 56, 66, -1.5), ...TABULAR},
  title: createTextStyle(fonts.extraBold, 34, 42, -1),
  figure: {...createTextStyle(fonts.extraBold, 32, 39, -1.2), ...TABULAR},
  figureSmall: {...createTextStyle(fonts.extraBold, 23, 29, -0.7), ...TABULAR},
  heading: createTextStyle(fonts.extraBold, 24, 30, -0.6),
  rowTitle: createTextStyle(fonts.semiBold, 17, 22, -0.3),
  body: createTextStyle(fonts.regular, 15, 22),
  bodyStrong: createTextStyle(fonts.semiBold, 15, 20, -0.1),
  caption: createTextStyle(fonts.regular, 13, 18),
  captionStrong: createTextStyle(fonts.semiBold, 13, 18),
  overline: {...createTextStyle(fonts.semiBold, 12, 16, 0.7), textTransform: 'uppercase'},
  tiny: createTextStyle(fonts.semiBold, 11, 15),
};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, page: 16};

export const radii = {thumbnail: 18, card: 24, hero: 36, pill: 999};

export const touchTargets = {small: 44, medium: 56, glove: 64};

export const shadows = {
  card: {boxShadow: '0 4px 16px rgba(18, 22, 31, 0.05)'},
  floating: {boxShadow: '0 2px 10px rgba(18, 22, 31, 0.16)'},
  accent: {boxShadow: '0 6px 16px rgba(31, 79, 224, 0.28)'},
};
