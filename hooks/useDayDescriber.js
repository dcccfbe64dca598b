import { isEditableDay } from '../domain/days';
import { Mark, getDayState, hasMark } from '../domain/summary';
import { i18n } from '../locales/i18n';
import { getOrInsert } from '../utils/collections';
import { useDateFormatter } from './useDateFormatter';

// Every dot repeats the same few words, and a lookup costs less than a translation.
const wordsByKey = new Map();

const translateOnce = key => getOrInsert(wordsByKey, key, () => i18n.t(key));

/** Returns `describeDay(day)`: the props that draw one day, with its spoken `label`. */
export const useDayDescriber = ({ habit, summary, today }) => {
  const { formatDay } = useDateFormatter();
  const { name, kind } = habit;

  return day => {
    const state = getDayState(summary, day, today);
    const hasNote = hasMark(summary, day, Mark.NOTED);
    const isToday = day === today;
    const label = [
      name,
      isToday && translateOnce('day.today'),
      formatDay(day),
      translateOnce(`day.states.${kind}.${state}`),
      hasNote && translateOnce('day.hasNote'),
    ]
      .filter(Boolean)
      .join(', ');
    const isEditable = isEditableDay(day, today);
    return { day, state, hasNote, isToday, isEditable, label };
  };
};
