import { defineStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../context/TranslationContext';
import { EFFORTS } from '../../domain/entries';
import { MAX_NOTE_LENGTH } from '../../domain/text';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDayDraft } from '../../hooks/useDayDraft';
import Sheet from '../common/Sheet';
import ChoiceGroup from '../forms/ChoiceGroup';
import TextField from '../forms/TextField';
import ToggleRow from '../forms/ToggleRow';
import DayMark from './DayMark';
import SourceBadge from './SourceBadge';

const DaySheet = ({ habit, entry, today, onClose }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatFullDate } = useDateFormatter();
  const [{ completion, note, effort }, editValues] = useDayDraft(entry);
  const isDone = completion === 'done';
  const doneState = entry.day > today ? 'planned' : 'done';

  return (
    <Sheet
      title={formatFullDate(entry.day)}
      subtitle={`${habit.emoji} ${habit.name}`}
      onClose={onClose}
    >
      <ToggleRow
        testID="day-complete"
        title={t(`day.complete.${habit.kind}`)}
        detail={doneState === 'planned' ? t('day.plannedHint') : undefined}
        leading={<DayMark habit={habit} state={isDone ? doneState : 'blank'} />}
        value={isDone}
        onChange={isOn => editValues({ completion: isOn ? 'done' : 'blank' })}
      />
      <ToggleRow
        title={t('day.rest')}
        detail={t('day.restHint')}
        leading={<DayMark habit={habit} state="rest" />}
        value={completion === 'rest'}
        onChange={isOn => editValues({ completion: isOn ? 'rest' : 'blank' })}
      />
      <TextField
        testID="day-note"
        label={t('day.note')}
        placeholder={t('day.notePlaceholder')}
        value={note}
        maxCodePoints={MAX_NOTE_LENGTH}
        enterKeyHint="done"
        onChangeText={text => editValues({ note: text })}
      />
      <ChoiceGroup
        label={t('day.effort')}
        values={[null, ...EFFORTS]}
        value={effort}
        getLabel={option => t(`day.efforts.${option ?? 'none'}`)}
        choiceStyle={styles.effort}
        onChange={option => editValues({ effort: option })}
      />
      <SourceBadge source={entry.source} isHidden={!isDone} />
    </Sheet>
  );
};

const useStyles = defineStyles(({ isLargeText }) => ({
  effort: {
    flexGrow: 1,
    flexBasis: isLargeText ? 'auto' : '30%',
    paddingHorizontal: 8,
  },
}));

export default DaySheet;
