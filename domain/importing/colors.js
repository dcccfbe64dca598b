import { HABIT_COLORS } from '../habitColors';

const PALETTE = Object.values(HABIT_COLORS);
const HEX_COLOR = /^#[0-9a-f]{6}$/i;
// The palette is darker than those of other trackers, so hue outweighs lightness.
const LUMA_WEIGHT = 0.2;

const toYCbCr = hexColor => {
  const [red, green, blue] = [1, 3, 5].map(index =>
    parseInt(hexColor.slice(index, index + 2), 16),
  );
  const luma = 0.299 * red + 0.587 * green + 0.114 * blue;
  return {
    luma,
    blueChroma: 0.564 * (blue - luma),
    redChroma: 0.713 * (red - luma),
  };
};

const measureDistance = (first, second) =>
  Math.hypot(
    LUMA_WEIGHT * (first.luma - second.luma),
    first.blueChroma - second.blueChroma,
    first.redChroma - second.redChroma,
  );

/** Returns the habit color nearest to `sourceColor` (#RRGGBB). Without one, `habitIndex` cycles through the palette. */
export const chooseHabitColor = (sourceColor, habitIndex) => {
  if (!HEX_COLOR.test(sourceColor)) {
    return PALETTE[habitIndex % PALETTE.length];
  }
  const source = toYCbCr(sourceColor);
  const distances = PALETTE.map(color =>
    measureDistance(source, toYCbCr(color)),
  );
  return PALETTE[distances.indexOf(Math.min(...distances))];
};
