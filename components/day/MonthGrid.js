import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { listMonthWeeks, listWeekdays } from '../../domain/days';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import AppText from '../common/AppText';

/** Lays out the month that starts on `monthStart`. `renderDay(day, number)` returns a keyed cell. */
const MonthGrid = ({ monthStart, weekStart, rowStyle, renderDay }) => {
  const { formatWeekdayLetter } = useDateFormatter();
  const weeks = useMemo(
    () => listMonthWeeks(monthStart, weekStart),
    [monthStart, weekStart],
  );
  return (
    <View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {listWeekdays(weekStart).map(weekday => (
          <AppText
            key={weekday}
            variant="grid"
            color="textMuted"
            isCentered
            style={styles.cell}
          >
            {formatWeekdayLetter(weekday)}
          </AppText>
        ))}
      </View>
      {weeks.map((days, weekIndex) => (
        <View key={weekIndex} style={[styles.row, rowStyle]}>
          {days.map((day, column) =>
            day === null ? (
              <View key={`blank-${column}`} style={styles.cell} />
            ) : (
              renderDay(day, day - monthStart + 1)
            ),
          )}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  weekdays: { paddingVertical: 2 },
  cell: { flex: 1 },
});

export default MonthGrid;
