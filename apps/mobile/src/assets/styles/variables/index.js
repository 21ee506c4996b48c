export const SPACE = {xs: 5, sm: 10, md: 20, lg: 30};
export const RADIUS = {pill: 5, control: 8, card: 10, sheet: 15};
export const FONT_SIZE = {sm: 14, md: 16, lg: 18, xl: 20, xxl: 24};
export const TOUCH_TARGET = 48;
export const PAGE_MAX_WIDTH = 480;

// PostScript names, by which iOS finds a font. Never add a fontWeight to them.
export const FONT = {
  regular: 'Nunito-Regular',
  semibold: 'Nunito-SemiBold',
  bold: 'Nunito-Bold',
};
