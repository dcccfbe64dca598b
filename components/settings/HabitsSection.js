import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from '../../context/TranslationContext';
import { useStoreValue } from '../../hooks/useStoreValue';
import {
  selectActiveHabitIds,
  selectArchivedHabits,
} from '../../store/selectors';
import ListRow from '../common/ListRow';
import Section from '../common/Section';
import Surface from '../common/Surface';
import BreakSheet from '../day/BreakSheet';

const HabitsSection = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const hasActiveHabits = useStoreValue(selectActiveHabitIds).length > 0;
  const archivedCount = useStoreValue(
    state => selectArchivedHabits(state).length,
  );
  const [isTakingBreak, setIsTakingBreak] = useState(false);
  return (
    <Section title={t('settings.habits.title')}>
      <Surface>
        {hasActiveHabits && (
          <ListRow
            icon="weather-night"
            title={t('day.break.title')}
            detail={t('settings.habits.breakHint')}
            onPress={() => setIsTakingBreak(true)}
          />
        )}
        <ListRow
          icon="archive-outline"
          title={t('settings.archived.title')}
          detail={t('settings.archived.count', { count: archivedCount })}
          onPress={() => navigate('ArchivedHabits')}
        />
      </Surface>
      {isTakingBreak && <BreakSheet onClose={() => setIsTakingBreak(false)} />}
    </Section>
  );
};

export default HabitsSection;
