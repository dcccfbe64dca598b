import { useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { useTranslation } from '../../context/TranslationContext';
import { MAX_FUTURE_DAYS, countRangeDays } from '../../domain/days';
import { useStoreValue } from '../../hooks/useStoreValue';
import { selectActiveHabitIds } from '../../store/selectors';
import AppText from '../common/AppText';
import Notice from '../common/Notice';
import PillButton from '../common/PillButton';
import Sheet from '../common/Sheet';
import DateField from '../forms/DateField';
import Segments from '../forms/Segments';

const DEFAULT_BREAK_DAYS = 7;
const MAX_BREAK_DAYS = 366;

/** Sets rest days over a range, for all habits or, given `habitId`, for that one. */
const BreakSheet = ({ habitId, onClose }) => {
  const { t } = useTranslation();
  const { entryService, messageService } = useRuntime();
  const today = useStoreValue(state => state.today);
  const activeHabitIds = useStoreValue(selectActiveHabitIds);
  const [scope, setScope] = useState(habitId ? 'thisHabit' : 'allHabits');
  const [range, setRange] = useState({
    first: today,
    last: today + DEFAULT_BREAK_DAYS - 1,
  });
  const maxDay = today + MAX_FUTURE_DAYS;
  const dayCount = countRangeDays(range);
  const isValid = dayCount > 0 && dayCount <= MAX_BREAK_DAYS;

  const setRestDays = rest => {
    entryService.setRestDays(
      scope === 'thisHabit' ? [habitId] : activeHabitIds,
      range,
      rest,
    );
    messageService.showMessage(
      t(rest ? 'day.break.saved' : 'day.break.cleared'),
    );
    onClose();
  };

  return (
    <Sheet title={t('day.break.title')} onClose={onClose}>
      <AppText color="textSecondary">{t('day.break.body')}</AppText>
      {habitId && (
        <Segments
          label={t('day.break.scope')}
          values={['thisHabit', 'allHabits']}
          value={scope}
          getLabel={option => t(`day.break.${option}`)}
          onChange={setScope}
        />
      )}
      <DateField
        label={t('day.break.from')}
        value={range.first}
        maxDay={maxDay}
        onChange={first => setRange({ ...range, first })}
      />
      <DateField
        label={t('day.break.to')}
        value={range.last}
        maxDay={maxDay}
        onChange={last => setRange({ ...range, last })}
      />
      {isValid ? (
        <>
          <PillButton
            label={t('day.break.confirm', { count: dayCount })}
            onPress={() => setRestDays(true)}
          />
          <PillButton
            variant="quiet"
            label={t('day.break.clear')}
            onPress={() => setRestDays(false)}
          />
        </>
      ) : (
        <Notice
          text={t(dayCount === 0 ? 'day.break.reversed' : 'day.break.tooLong', {
            limit: MAX_BREAK_DAYS,
          })}
        />
      )}
    </Sheet>
  );
};

export default BreakSheet;
