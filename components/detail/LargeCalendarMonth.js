import { useCallback } from 'react';
import { View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useTheme } from '../../context/ThemeContext';
import { useTranslation } from '../../context/TranslationContext';
import { getMonthRange } from '../../domain/days';
import { EFFORTS } from '../../domain/entries';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { TEXT_VARIANTS } from '../../theme/metrics';
import CalendarMonth from './CalendarMonth';

// From this width up, a column holds the longest effort name at the normal text size.
const MIN_WIDTH_FOR_NAMES = 355;

/** The larger month, which adds each day's effort and note. A narrow one shows the effort as "4/5". */
const LargeCalendarMonth = ({ habitState, monthStart }) => {
  const { t } = useTranslation();
  const { historyService } = useRuntime();
  const [width, viewProps] = useMeasuredWidth();
  const textScale = Math.min(useTheme().fontScale, TEXT_VARIANTS.cell.maxScale);
  const showsNames = width >= MIN_WIDTH_FOR_NAMES * textScale;
  const habitId = habitState.habit.id;
  const readEntries = useCallback(
    () => historyService.readEntries(habitId, getMonthRange(monthStart)),
    [historyService, habitId, monthStart],
  );
  const entries = useAsyncResult(readEntries, habitState.summary);

  const getDayProps = day => {
    const { note, effort } = entries?.find(entry => entry.day === day) ?? {};
    if (!effort) {
      return { note };
    }
    const effortLabel = t(`day.efforts.${effort}`);
    const level = `${EFFORTS.indexOf(effort) + 1}/${EFFORTS.length}`;
    return { note, effortLabel, effortText: showsNames ? effortLabel : level };
  };

  return (
    <View {...viewProps}>
      <CalendarMonth
        habitState={habitState}
        monthStart={monthStart}
        isLarge
        getDayProps={getDayProps}
      />
    </View>
  );
};

export default LargeCalendarMonth;
