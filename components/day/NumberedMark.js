import { StyleSheet, View } from 'react-native';
import AppText from '../common/AppText';
import DayMark from './DayMark';

/** A DayMark with the day of the month inside. */
const NumberedMark = ({ number, ...mark }) => {
  const isDone = mark.state === 'done';
  return (
    <View style={styles.mark}>
      <DayMark {...mark} hasGlyph={false} />
      <AppText
        variant={isDone || mark.isToday ? 'gridBold' : 'grid'}
        color={isDone ? 'onHabit' : 'textSecondary'}
        style={styles.number}
      >
        {number}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center' },
  number: { position: 'absolute' },
});

export default NumberedMark;
