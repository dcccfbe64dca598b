import { StyleSheet, View } from 'react-native';
import { getMonthRange, getWeekday, listDays } from '../../domain/days';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDayDescriber } from '../../hooks/useDayDescriber';
import DayToggle from '../day/DayToggle';
import MonthGrid from '../day/MonthGrid';
import StreakCount from './StreakCount';

/** The dots of a card in its layout. Each layout has one for today. */
const CardDays = ({ habitState, cardLayout, controls }) => {
  const { formatWeekdayLetter } = useDateFormatter();
  const describeDay = useDayDescriber(habitState);
  const { today, settings } = habitState;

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
  if (cardLayout === 'streak') {
    return (
      <View style={styles.row}>
        <View style={styles.streak}>
          {!settings.hideNumbers && <StreakCount {...habitState} isProminent />}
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
