import { useCallback, useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import EmptyState from '../components/common/EmptyState';
import HeaderBand from '../components/common/HeaderBand';
import IconButton from '../components/common/IconButton';
import Page from '../components/common/Page';
import PillButton from '../components/common/PillButton';
import HabitDetail from '../components/detail/HabitDetail';
import HabitList from '../components/today/HabitList';
import { defineStyles } from '../context/ThemeContext';
import { useTranslation } from '../context/TranslationContext';
import { isLive } from '../domain/records';
import { useDateFormatter } from '../hooks/useDateFormatter';
import { useStoreValue } from '../hooks/useStoreValue';
import { selectActiveHabitIds } from '../store/selectors';

const MIN_SPLIT_WIDTH = 740;
const MIN_SPLIT_HEIGHT = 500;

const TodayScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDay } = useDateFormatter();
  const { width, height } = useWindowDimensions();
  const today = useStoreValue(state => state.today);
  const habitIds = useStoreValue(selectActiveHabitIds);
  const hasHabits = useStoreValue(state =>
    Object.values(state.habits).some(isLive),
  );
  const [chosenId, setChosenId] = useState(null);
  const isSplit = width >= MIN_SPLIT_WIDTH && height >= MIN_SPLIT_HEIGHT;
  const selectedId = habitIds.includes(chosenId) ? chosenId : habitIds[0];

  const openHabit = useCallback(
    habitId =>
      isSplit
        ? setChosenId(habitId)
        : navigation.navigate('HabitDetail', { habitId }),
    [isSplit, navigation],
  );
  const addHabit = segment => navigation.navigate('AddHabit', { segment });

  const header = { title: t('common.today'), subtitle: formatDay(today) };
  const actions = (
    <>
      {hasHabits && (
        <IconButton
          icon="magnify"
          color="onBrand"
          label={t('day.search.title')}
          onPress={() => navigation.navigate('NoteSearch')}
        />
      )}
      <PillButton
        variant="header"
        icon="plus"
        label={t('common.add')}
        onPress={() => addHabit('pick')}
      />
    </>
  );

  if (habitIds.length === 0) {
    return (
      <Page {...header} actions={actions}>
        <EmptyState title={t('habit.empty.title')} body={t('habit.empty.body')}>
          <PillButton
            label={t('habit.empty.pick')}
            onPress={() => addHabit('pick')}
          />
          <PillButton
            variant="secondary"
            label={t('habit.empty.write')}
            onPress={() => addHabit('write')}
          />
          {hasHabits && (
            <PillButton
              variant="quiet"
              label={t('settings.archived.title')}
              onPress={() => navigation.navigate('ArchivedHabits')}
            />
          )}
        </EmptyState>
      </Page>
    );
  }

  return (
    <View style={styles.screen}>
      <View style={isSplit ? styles.listPane : styles.fullPane}>
        <HeaderBand {...header}>{actions}</HeaderBand>
        <HabitList
          habitIds={habitIds}
          selectedId={isSplit ? selectedId : null}
          onOpen={openHabit}
        />
      </View>
      {isSplit && <HabitDetail key={selectedId} habitId={selectedId} />}
    </View>
  );
};

const useStyles = defineStyles(({ isLargeText }) => ({
  screen: { flex: 1, flexDirection: 'row', gap: 4 },
  fullPane: { flex: 1 },
  listPane: { width: isLargeText ? '46%' : 376 },
}));

export default TodayScreen;
