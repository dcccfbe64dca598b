import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { defineStyles } from '../../context/ThemeContext';
import { getMonthRange, getWeekday, isEditableDay } from '../../domain/days';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useDayDescriber } from '../../hooks/useDayDescriber';
import MonthGrid from '../day/MonthGrid';
import CalendarDay from './CalendarDay';

/** The compact month, which is drawn from the summary alone. */
export const CalendarMonth = ({
  habitState,
  monthStart,
  rowStyle,
  getDayProps,
}) => {
  const { habit, today, settings } = habitState;
  const describeDay = useDayDescriber(habitState);
  const renderDay = (day, number) => (
    <CalendarDay
      // Keyed by column, so paging updates the cells instead of replacing them.
      key={getWeekday(day)}
      {...describeDay(day)}
      {...getDayProps?.(day)}
      habitId={habit.id}
      number={number}
      isEditable={isEditableDay(day, today)}
    />
  );
  return (
    <MonthGrid
      monthStart={monthStart}
      weekStart={settings.weekStart}
      rowStyle={rowStyle}
      renderDay={renderDay}
    />
  );
};

/** The larger month, which adds each day's effort and note. */
export const LargeCalendarMonth = ({ habitState, monthStart }) => {
  const { t } = useTranslation();
  const { historyService } = useRuntime();
  const habitId = habitState.habit.id;
  const readEntries = useCallback(
    () => historyService.readEntries(habitId, getMonthRange(monthStart)),
    [historyService, habitId, monthStart],
  );
  const entries = useAsyncResult(readEntries, habitState.summary);
  const getDayProps = day => {
    const { note, effort } = entries?.find(entry => entry.day === day) ?? {};
    return {
      isLarge: true,
      note,
      effortLabel: effort && t(`day.efforts.${effort}`),
    };
  };
  return (
    <CalendarMonth
      habitState={habitState}
      monthStart={monthStart}
      rowStyle={useStyles().row}
      getDayProps={getDayProps}
    />
  );
};

const useStyles = defineStyles(({ colors }) => ({
  row: {
    paddingVertical: 2,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
