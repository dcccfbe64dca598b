import { StyleSheet, View } from 'react-native';
import { getMonthRange, getWeekday, listDays } from '../../domain/days';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDayDescriber } from '../../hooks/useDayDescriber';
import { useHabit } from '../../hooks/useHabit';
import DayGrid from '../day/DayGrid';
import DayToggle from '../day/DayToggle';
import MonthGrid from '../day/MonthGrid';
import StreakCount from './StreakCount';

/** The dots of a card in its layout. With numbers hidden, a streak card shows the week. */
const CardDays = ({ habit, cardLayout, controls }) => {
  const { formatWeekdayLetter } = useDateFormatter();
  // A form's preview passes a habit that is not saved yet.
  const habitState = { ...useHabit(habit.id), habit };
  const { today, settings } = habitState;
  const describeDay = useDayDescriber(habitState);

  const renderCell = (dayProps, key) => (
    <DayToggle
      key={key}
      {...dayProps}
      habit={habit}
      letter={formatWeekdayLetter(getWeekday(dayProps.day))}
      controls={controls}
    />
  );

  const renderDaysFrom = (first, style) => {
    const days = listDays({ first, last: today }).map(describeDay);
    return (
      <DayGrid habit={habit} rows={[days]} hasGlyphs style={style}>
        {days.map(dayProps => renderCell(dayProps, dayProps.day))}
      </DayGrid>
    );
  };

  if (cardLayout === 'month') {
    return (
      <MonthGrid
        habitState={habitState}
        monthStart={getMonthRange(today).first}
        renderCell={renderCell}
      />
    );
  }
  if (cardLayout === 'streak' && !settings.hideNumbers) {
    return (
      <View style={styles.row}>
        <View style={styles.streak}>
          <StreakCount habit={habit} isProminent />
        </View>
        {renderDaysFrom(today, styles.today)}
      </View>
    );
  }
  return renderDaysFrom(today - 6);
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  streak: { flex: 6 },
  today: { flex: 1 },
});

export default CardDays;
