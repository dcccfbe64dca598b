import { defineStyles } from '../context/ThemeContext';
import { RADIUS, TOUCH_TARGET } from '../theme/metrics';

// Seven of these fill a row of a DayGrid, and an eighth wraps.
const CELL = { flexGrow: 1, flexBasis: '14%', alignItems: 'center' };

export const useDayCellStyles = defineStyles(({ colors }) => ({
  gap: CELL,
  lettered: { ...CELL, paddingTop: 2, paddingBottom: TOUCH_TARGET - 2 },
  numbered: { ...CELL, height: TOUCH_TARGET, justifyContent: 'center' },
  large: { ...CELL, minHeight: 88, paddingBottom: 4 },
  pressed: { borderRadius: RADIUS.input, backgroundColor: colors.pressed },
}));
