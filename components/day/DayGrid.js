import { StyleSheet, View } from 'react-native';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { TOUCH_TARGET } from '../../theme/metrics';
import DayMarks from './DayMarks';

const placeMarks = (rows, width) =>
  rows.flatMap((days, row) =>
    days.flatMap((day, column) =>
      day?.isEditable
        ? {
            ...day,
            x: ((column + 0.5) * width) / days.length,
            y: (row + 0.5) * TOUCH_TARGET,
          }
        : [],
    ),
  );

/**
 * Lays out `children`, one cell for each item of `rows`, over one drawing of all
 * their marks. An item comes from useDayDescriber, or is null for a gap. With
 * `hasGlyphs` the marks sit below the cells' text instead of around it.
 */
const DayGrid = ({ habit, rows, hasGlyphs, style, children }) => {
  const [width, viewProps] = useMeasuredWidth();
  return (
    <View {...viewProps} style={[styles.grid, style]}>
      {width > 0 && (
        <DayMarks
          habit={habit}
          marks={placeMarks(rows, width)}
          hasGlyphs={hasGlyphs}
          width={width}
          height={rows.length * TOUCH_TARGET}
          style={hasGlyphs ? styles.marksBelowText : styles.marksAroundText}
        />
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  marksAroundText: { position: 'absolute', top: 0, left: 0 },
  marksBelowText: { position: 'absolute', bottom: 0, left: 0 },
});

export default DayGrid;
