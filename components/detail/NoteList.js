import { useCallback, useState } from 'react';
import { useOpenDay } from '../../context/DaySheetContext';
import { useRuntime } from '../../context/RuntimeContext';
import { useTranslation } from '../../context/TranslationContext';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import AppText from '../common/AppText';
import PillButton from '../common/PillButton';
import Section from '../common/Section';
import Surface from '../common/Surface';
import NoteRow from '../day/NoteRow';

const FIRST_NOTE_COUNT = 5;
const MORE_NOTE_COUNT = 25;

const NoteList = ({ habit: { id: habitId }, summary, today }) => {
  const { t } = useTranslation();
  const { historyService } = useRuntime();
  const openDay = useOpenDay();
  const [limit, setLimit] = useState(FIRST_NOTE_COUNT);
  // One extra note tells whether there are more.
  const readNotes = useCallback(
    () => historyService.readLatestNotes(habitId, limit + 1),
    [historyService, habitId, limit],
  );
  const entries = useAsyncResult(readNotes, summary);

  return (
    <Section title={t('detail.notes.title')}>
      {entries?.slice(0, limit).map(entry => (
        <NoteRow key={entry.day} entry={entry} />
      ))}
      {entries?.length > limit && (
        <PillButton
          variant="quiet"
          label={t('detail.notes.more')}
          onPress={() => setLimit(limit + MORE_NOTE_COUNT)}
        />
      )}
      {entries?.length === 0 && (
        <Surface>
          <AppText color="textSecondary">{t('detail.notes.empty')}</AppText>
          <PillButton
            variant="secondary"
            icon="pencil-outline"
            label={t('detail.notes.add')}
            onPress={() => openDay(habitId, today)}
          />
        </Surface>
      )}
    </Section>
  );
};

export default NoteList;
