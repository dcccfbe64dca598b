export const RADIUS = {
  row: 10,
  input: 12,
  card: 16,
  header: 20,
  sheet: 20,
  pill: 30,
};

export const FONTS = { regular: 'DMSans-Regular', bold: 'DMSans-Bold' };

export const TOUCH_TARGET = 44;
export const DAY_MARK_SIZE = 40;
export const PAGE_PADDING = 12;
export const MAX_CONTENT_WIDTH = 680;

/** From this text scale up, rows of controls stack. */
export const LARGE_TEXT_SCALE = 1.4;

/** `maxScale` bounds text that is already large, or that sits in a shape of fixed size. */
export const TEXT_VARIANTS = {
  caption: { size: 12, font: FONTS.regular },
  captionBold: { size: 12, font: FONTS.bold },
  body: { size: 14, font: FONTS.regular },
  bodyBold: { size: 14, font: FONTS.bold },
  input: { size: 16, font: FONTS.regular },
  label: { size: 16, font: FONTS.bold },
  heading: { size: 18, font: FONTS.bold, maxScale: 1.8 },
  title: { size: 22, font: FONTS.bold, maxScale: 1.4 },
  display: { size: 30, font: FONTS.bold, maxScale: 1.4 },
  grid: { size: 12, font: FONTS.regular, maxScale: 1.5 },
  gridBold: { size: 12, font: FONTS.bold, maxScale: 1.5 },
  cell: { size: 10, font: FONTS.regular, maxScale: 1.2 },
  emoji: { size: 22, font: FONTS.regular, maxScale: 1 },
};
