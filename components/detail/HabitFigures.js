import { View } from 'react-native';
import { defineStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../context/TranslationContext';
import { countPeriodsAtGoal, getCompletionRate } from '../../domain/goals';
import { getBestStreak, getCurrentStreak } from '../../domain/streaks';
import AppText from '../common/AppText';
import TintedSurface from '../habit/TintedSurface';

const HabitFigures = ({ habit, summary, today, settings }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const periodCount = countPeriodsAtGoal(
    habit,
    summary,
    today,
    settings.weekStart,
  );
  const figures = [
    [
      'current-streak',
      getCurrentStreak(habit, summary, today),
      t(`detail.currentStreak.${habit.kind}`),
    ],
    [
      'periods-at-goal',
      periodCount,
      t(`detail.atGoal.${habit.goalPeriod}`, { count: periodCount }),
    ],
    [
      'best-streak',
      getBestStreak(habit, summary, today),
      t(`detail.bestStreak.${habit.kind}`),
    ],
    [
      'completion-rate',
      `${getCompletionRate(habit, summary, today)}%`,
      t('detail.rate'),
    ],
  ];
  return (
    <TintedSurface habit={habit} style={styles.figures}>
      {figures.map(([testID, value, label]) => (
        <View key={testID} accessible style={styles.figure}>
          <AppText testID={testID} variant="title">
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </TintedSurface>
  );
};

const useStyles = defineStyles(({ isLargeText }) => ({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 12,
    paddingVertical: 12,
    paddingHorizontal: 4,
  },
  figure: {
    width: isLargeText ? '50%' : '25%',
    alignItems: 'center',
    paddingHorizontal: 2,
  },
}));

export default HabitFigures;
