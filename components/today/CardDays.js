import { StyleSheet, View } from 'react-native';
import { getMonthRange, getWeekday, listDays } from '../../domain/days';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDayDescriber } from '../../hooks/useDayDescriber';
import { useHabit } from '../../hooks/useHabit';
import DayToggle from '../day/DayToggle';
import MonthGrid from '../day/MonthGrid';
import StreakCount from './StreakCount';

/** The dots of a card in its layout. With numbers hidden, a streak card shows the week. */
const CardDays = ({ habit, cardLayout, controls }) => {
  const { formatWeekdayLetter } = useDateFormatter();
  const { summary, today, settings } = useHabit(habit.id);
  const describeDay = useDayDescriber({ habit, summary, today });

  const renderDay = (day, number) => (
    <DayToggle
      key={day}
      {...describeDay(day)}
      letter={formatWeekdayLetter(getWeekday(day))}
      number={number}
      controls={controls}
    />
  );

  if (cardLayout === 'month') {
    return (
      <MonthGrid
        monthStart={getMonthRange(today).first}
        weekStart={settings.weekStart}
        renderDay={renderDay}
      />
    );
  }
  if (cardLayout === 'streak' && !settings.hideNumbers) {
    return (
      <View style={styles.row}>
        <View style={styles.streak}>
          <StreakCount habit={habit} isProminent />
        </View>
        {renderDay(today)}
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {listDays({ first: today - 6, last: today }).map(day => renderDay(day))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  streak: { flex: 6 },
});

export default CardDays;
