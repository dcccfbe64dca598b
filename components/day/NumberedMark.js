import { StyleSheet } from 'react-native';
import AppText from '../common/AppText';
import DayMark from './DayMark';

/** A DayMark with the day of the month inside. Its parent must centre its children. */
const NumberedMark = ({ number, ...mark }) => {
  const isDone = mark.state === 'done';
  return (
    <>
      <DayMark {...mark} hasGlyph={false} />
      <AppText
        variant={isDone || mark.isToday ? 'gridBold' : 'grid'}
        color={isDone ? 'onHabit' : 'textSecondary'}
        style={styles.number}
      >
        {number}
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({ number: { position: 'absolute' } });

export default NumberedMark;
