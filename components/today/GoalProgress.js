import { memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../context/TranslationContext';
import { getGoalProgress } from '../../domain/goals';
import { useHabit } from '../../hooks/useHabit';
import { useHabitTones } from '../../hooks/useHabitTones';
import AppText from '../common/AppText';
import Meter from '../common/Meter';
import Row from '../common/Row';

const ProgressLine = memo(({ habit, done, target }) => {
  const { t } = useTranslation();
  const { tone } = useHabitTones(habit);
  return (
    <Row wraps style={styles.row}>
      <Meter fraction={done / target} color={tone} style={styles.meter} />
      <AppText testID="goal-progress" variant="caption" color="textSecondary">
        {t(`habit.progress.${habit.goalPeriod}`, { done, target })}
      </AppText>
    </Row>
  );
});

const GoalProgress = ({ habit }) => {
  const { summary, today, settings } = useHabit(habit.id);
  const { count, target } = getGoalProgress(
    habit,
    summary,
    today,
    settings.weekStart,
  );
  // A new count needs a text layout, which a tapped dot does not wait for.
  const done = useDeferredValue(count);
  return <ProgressLine habit={habit} done={done} target={target} />;
};

const styles = StyleSheet.create({
  row: { rowGap: 2, marginTop: 2 },
  meter: { width: 56 },
});

export default GoalProgress;
