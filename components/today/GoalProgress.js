import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getGoalProgress } from '../../domain/goals';
import { useHabit } from '../../hooks/useHabit';
import { useHabitTones } from '../../hooks/useHabitTones';
import AppText from '../common/AppText';
import Meter from '../common/Meter';
import Row from '../common/Row';

const GoalProgress = ({ habit }) => {
  const { summary, today, settings } = useHabit(habit.id);
  const { t } = useTranslation();
  const { tone } = useHabitTones(habit);
  const { count, target } = getGoalProgress(
    habit,
    summary,
    today,
    settings.weekStart,
  );
  return (
    <Row wraps style={styles.row}>
      <Meter fraction={count / target} color={tone} style={styles.meter} />
      <AppText testID="goal-progress" variant="caption" color="textSecondary">
        {t(`habit.progress.${habit.goalPeriod}`, { count, target })}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { rowGap: 2, marginTop: 2 },
  meter: { width: 56 },
});

export default GoalProgress;
