import { isEditableDay, listDays } from '../domain/days';
import { setCompletion, setEffort, setNote } from '../domain/entries';
import { selectHabit } from '../store/selectors';
import { storeResultsBeforeEdit } from './challengeService';

export const createEntryService = ({ database, trackEvent }) => {
  const editDays = (habitIds, range, edit) =>
    database.commit(transaction => {
      const { state, today, now } = transaction;
      const days = listDays(range).filter(day => isEditableDay(day, today));
      for (const habitId of habitIds.filter(id => selectHabit(state, id))) {
        storeResultsBeforeEdit(transaction, habitId, range);
        for (const day of days) {
          transaction.updateEntry(habitId, day, entry => edit(entry, now));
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
          const state = {
            completed: completion === 'done',
            rest: completion === 'rest',
          };
          edited = setCompletion(edited, state, now);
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
      return editDays(habitIds, range, (entry, now) =>
        entry.completed
          ? entry
          : setCompletion(entry, { completed: false, rest }, now),
      );
    },
  };
};
