import { StyleSheet } from 'react-native';
import { listWeekdays } from '../../domain/days';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useStoreValue } from '../../hooks/useStoreValue';
import ChoiceGroup from './ChoiceGroup';

/** A ChoiceGroup of weekdays, in the order of the device's week unless `values` is given. */
const WeekdayField = props => {
  const { formatWeekday, formatShortWeekday } = useDateFormatter();
  const weekStart = useStoreValue(state => state.settings.weekStart);
  return (
    <ChoiceGroup
      values={listWeekdays(weekStart)}
      getLabel={formatShortWeekday}
      getSpokenLabel={formatWeekday}
      style={styles.row}
      choiceStyle={styles.weekday}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  row: { gap: 4 },
  weekday: { flexGrow: 1, paddingHorizontal: 4 },
});

export default WeekdayField;
