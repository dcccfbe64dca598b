import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import EmptyState from '../components/common/EmptyState';
import HeaderBand from '../components/common/HeaderBand';
import KeyboardSpace, {
  KEYBOARD_SCROLL_PROPS,
} from '../components/common/KeyboardSpace';
import PillButton from '../components/common/PillButton';
import NoteRow from '../components/day/NoteRow';
import TextField from '../components/forms/TextField';
import { useTranslation } from '../context/TranslationContext';
import { searchNotes } from '../domain/noteSearch';
import { useAllNotes } from '../hooks/useAllNotes';
import { useContentStyle } from '../hooks/useContentStyle';
import { useStoreValue } from '../hooks/useStoreValue';

const getKey = ({ habitId, day }) => `${habitId}/${day}`;

const NoteSearchScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const habits = useStoreValue(state => state.habits);
  const { notes, isComplete } = useAllNotes();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => searchNotes(notes, deferredQuery),
    [notes, deferredQuery],
  );

  const searchField = (
    <TextField
      autoFocus
      label={t('day.search.label')}
      placeholder={t('day.search.placeholder')}
      hint={
        isComplete
          ? t('day.search.results', { count: matches.length })
          : t('day.search.reading')
      }
      value={query}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      onChangeText={setQuery}
    />
  );

  const emptyState =
    notes.length === 0 ? (
      <EmptyState
        title={t('day.search.emptyTitle')}
        body={t('day.search.emptyBody')}
      >
        <PillButton
          variant="secondary"
          label={t('common.goToToday')}
          onPress={navigation.goBack}
        />
      </EmptyState>
    ) : (
      <EmptyState
        title={t('day.search.noMatchTitle')}
        body={t('day.search.noMatchBody')}
      >
        <PillButton
          variant="secondary"
          label={t('day.search.clear')}
          onPress={() => setQuery('')}
        />
      </EmptyState>
    );

  const renderNote = ({ item }) => (
    <View style={styles.result}>
      <NoteRow entry={item} habitName={habits[item.habitId]?.name} />
    </View>
  );

  return (
    <KeyboardSpace>
      <HeaderBand title={t('day.search.title')} onBack={navigation.goBack} />
      <FlatList
        {...KEYBOARD_SCROLL_PROPS}
        data={matches}
        keyExtractor={getKey}
        renderItem={renderNote}
        windowSize={3}
        contentContainerStyle={useContentStyle()}
        ListHeaderComponent={searchField}
        ListEmptyComponent={isComplete ? emptyState : null}
      />
    </KeyboardSpace>
  );
};

const styles = StyleSheet.create({ result: { paddingTop: 8 } });

export default NoteSearchScreen;
