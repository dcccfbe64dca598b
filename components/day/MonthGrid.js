import { useMemo } from 'react';
import { View } from 'react-native';
import { defineStyles } from '../../context/ThemeContext';
import { listMonthWeeks, listWeekdays } from '../../domain/days';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDayCellStyles } from '../../hooks/useDayCellStyles';
import { useDayDescriber } from '../../hooks/useDayDescriber';
import AppText from '../common/AppText';
import DayGrid from './DayGrid';

/**
 * Lays out the month that starts on `monthStart`. `renderCell(dayProps, key)`
 * returns a day's cell. With `isLarge` each week is as tall as its cells need.
 */
const MonthGrid = ({ habitState, monthStart, isLarge, renderCell }) => {
  const styles = useStyles();
  const cellStyles = useDayCellStyles();
  const { formatWeekdayLetter } = useDateFormatter();
  const describeDay = useDayDescriber(habitState);
  const { weekStart } = habitState.settings;
  const weeks = useMemo(
    () => listMonthWeeks(monthStart, weekStart),
    [monthStart, weekStart],
  ).map(days => days.map(day => (day === null ? null : describeDay(day))));

  // Cells are keyed by position, so paging updates them instead of replacing them.
  const renderGrid = (rows, key) => (
    <DayGrid
      key={key}
      habit={habitState.habit}
      rows={rows}
      style={isLarge && styles.largeWeek}
    >
      {rows
        .flat()
        .map((cell, index) =>
          cell ? (
            renderCell({ ...cell, number: cell.day - monthStart + 1 }, index)
          ) : (
            <View key={index} style={cellStyles.gap} />
          ),
        )}
    </DayGrid>
  );

  return (
    <View>
      <View aria-hidden style={styles.weekdays}>
        {listWeekdays(weekStart).map(weekday => (
          <AppText
            key={weekday}
            variant="grid"
            color="textMuted"
            isCentered
            style={styles.weekday}
          >
            {formatWeekdayLetter(weekday)}
          </AppText>
        ))}
      </View>
      {isLarge
        ? weeks.map((week, index) => renderGrid([week], index))
        : renderGrid(weeks)}
    </View>
  );
};

const useStyles = defineStyles(({ colors }) => ({
  weekdays: { flexDirection: 'row', paddingVertical: 2 },
  weekday: { flex: 1 },
  largeWeek: { borderTopWidth: 1, borderTopColor: colors.divider },
}));

export default MonthGrid;
