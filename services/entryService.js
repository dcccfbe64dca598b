import { isEditableDay, listDays } from '../domain/days';
import { setCompletion, setEffort, setNote } from '../domain/entries';
import { selectHabit } from '../store/selectors';
import { storeResultsBeforeEdit } from './challengeResults';

const COMPLETION_STATES = {
  done: { completed: true },
  rest: { completed: false, rest: true },
  blank: { completed: false, rest: false },
};

// A range is stamped just above what it replaces: above any rule, below a tap that has yet to arrive.
const RANGE_EDIT_TIME = 0;

export const createEntryService = ({ database, trackEvent }) => {
  const editDays = (habitIds, range, edit) =>
    database.commit(transaction => {
      const { state, today, now, getEntry, updateEntry } = transaction;
      const days = listDays(range).filter(day => isEditableDay(day, today));
      for (const habitId of habitIds.filter(id => selectHabit(state, id))) {
        for (const day of days) {
          const wasCompleted = getEntry(habitId, day).completed;
          updateEntry(habitId, day, entry => edit(entry, now));
          if (getEntry(habitId, day).completed !== wasCompleted) {
            storeResultsBeforeEdit(transaction, habitId, day);
          }
        }
      }
    });

  const editDay = (habitId, day, edit) =>
    editDays([habitId], { first: day, last: day }, edit);

  return {
    toggleDay(habitId, day) {
      trackEvent('day_toggled');
      return editDay(habitId, day, (entry, now) =>
        setCompletion(entry, { completed: !entry.completed }, now),
      );
    },

    /** Writes only the parts given. `completion` is 'done', 'rest' or 'blank'. */
    saveDay(habitId, day, { completion, note, effort }) {
      trackEvent('day_edited');
      return editDay(habitId, day, (entry, now) => {
        let edited = entry;
        if (completion !== undefined) {
          edited = setCompletion(edited, COMPLETION_STATES[completion], now);
        }
        if (note !== undefined) {
          edited = setNote(edited, note, now);
        }
        return effort === undefined ? edited : setEffort(edited, effort, now);
      });
    },

    /** Sets or clears rest on every day of `range` that is not complete. */
    setRestDays(habitIds, range, rest) {
      trackEvent('rest_days_set');
      return editDays(habitIds, range, entry =>
        entry.completed
          ? entry
          : setCompletion(entry, { completed: false, rest }, RANGE_EDIT_TIME),
      );
    },
  };
};
