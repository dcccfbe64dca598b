import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../context/TranslationContext';
import { getCurrentStreak } from '../../domain/streaks';
import { useHabit } from '../../hooks/useHabit';
import AppText from '../common/AppText';

/** The streak, or the days free. `isProminent` is for the card that shows little else. */
const StreakCount = ({ habit, isProminent }) => {
  const { summary, today } = useHabit(habit.id);
  const { t } = useTranslation();
  return (
    <View accessible style={isProminent ? styles.prominent : styles.compact}>
      <AppText variant={isProminent ? 'display' : 'heading'}>
        {getCurrentStreak(habit, summary, today)}
      </AppText>
      <AppText variant={isProminent ? 'body' : 'caption'} color="textSecondary">
        {t(`habit.streak.${habit.kind}`)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  compact: { alignItems: 'center' },
  prominent: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
    paddingHorizontal: 10,
  },
});

export default StreakCount;
