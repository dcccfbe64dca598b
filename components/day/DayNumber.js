import AppText from '../common/AppText';

/** The day of the month, coloured to stand inside its mark. */
const DayNumber = ({ number, state, isToday }) => {
  const isDone = state === 'done';
  return (
    <AppText
      variant={isDone || isToday ? 'gridBold' : 'grid'}
      color={isDone ? 'onHabit' : 'textSecondary'}
    >
      {number}
    </AppText>
  );
};

export default DayNumber;
