import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../context/TranslationContext';
import { useHabit } from '../../hooks/useHabit';
import Deferred from '../common/Deferred';
import { defineLazyComponent } from '../common/defineLazyComponent';
import Page from '../common/Page';
import PillButton from '../common/PillButton';
import DetailActions from './DetailActions';
import HabitCalendar from './HabitCalendar';
import HabitFigures from './HabitFigures';
import NoteList from './NoteList';

const MonthlyTrend = defineLazyComponent(() => import('./MonthlyTrend'));

/** A screen of its own on a phone, and the pane beside the list, without `onBack`, on a tablet. */
const HabitDetail = ({ habitId, onBack }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const habitState = useHabit(habitId);
  const { habit, settings } = habitState;
  if (!habit) {
    return null;
  }
  return (
    <Page
      title={`${habit.emoji} ${habit.name}`}
      subtitle={
        settings.hideNumbers
          ? null
          : t(`habit.goal.${habit.kind}.${habit.goalPeriod}`, {
              count: habit.goalCount,
            })
      }
      onBack={onBack}
      actions={
        <PillButton
          variant="header"
          label={t('common.edit')}
          onPress={() => navigation.navigate('EditHabit', { habitId })}
        />
      }
      banner={<DetailActions habit={habit} onArchived={onBack} />}
    >
      {!settings.hideNumbers && <HabitFigures {...habitState} />}
      <HabitCalendar habitState={habitState} />
      <Deferred>
        <NoteList {...habitState} />
        {!settings.hideNumbers && <MonthlyTrend {...habitState} />}
      </Deferred>
    </Page>
  );
};

export default HabitDetail;
