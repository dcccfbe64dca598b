import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Mark, getDayState, hasMark } from '../domain/summary';
import { getOrInsert } from '../utils/collections';
import { useDateFormatter } from './useDateFormatter';
import { useHabitTones } from './useHabitTones';

/** Returns `describeDay(day)`: the props that draw one day, with its spoken `label`. */
export const useDayDescriber = ({ habit, summary, today }) => {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const { tone } = useHabitTones(habit);
  const { name, kind } = habit;

  const getLabel = useMemo(() => {
    const labelCache = new Map();
    return (day, state, hasNote) =>
      getOrInsert(labelCache, `${day}/${state}/${hasNote}`, () =>
        t(hasNote ? 'day.labelWithNote' : 'day.label', {
          name,
          date:
            day === today
              ? t('day.todayDate', { date: formatDay(day) })
              : formatDay(day),
          state: getOrInsert(labelCache, state, () =>
            t(`day.states.${kind}.${state}`),
          ),
        }),
      );
  }, [t, formatDay, name, kind, today]);

  return day => {
    const state = getDayState(summary, day, today);
    const hasNote = hasMark(summary, day, Mark.NOTED);
    return {
      day,
      state,
      hasNote,
      kind,
      tone,
      isToday: day === today,
      label: getLabel(day, state, hasNote),
    };
  };
};
