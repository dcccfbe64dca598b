import EmptyState from '../components/common/EmptyState';
import Page from '../components/common/Page';
import PillButton from '../components/common/PillButton';
import ArchivedHabitCard from '../components/settings/ArchivedHabitCard';
import { useTranslation } from '../context/TranslationContext';
import { useShowTab } from '../hooks/useShowTab';
import { useStoreValue } from '../hooks/useStoreValue';
import { selectArchivedHabits } from '../store/selectors';

const ArchivedHabitsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const showTab = useShowTab();
  const habits = useStoreValue(selectArchivedHabits);
  return (
    <Page title={t('settings.archived.title')} onBack={navigation.goBack}>
      {habits.map(habit => (
        <ArchivedHabitCard key={habit.id} habit={habit} />
      ))}
      {habits.length === 0 && (
        <EmptyState
          title={t('settings.archived.emptyTitle')}
          body={t('settings.archived.emptyBody')}
        >
          <PillButton
            variant="secondary"
            label={t('common.goToToday')}
            onPress={() => showTab('Today')}
          />
        </EmptyState>
      )}
    </Page>
  );
};

export default ArchivedHabitsScreen;
