import { createHabit, editHabit, setHabitArchived } from '../domain/habits';
import { editRecord, listChildren } from '../domain/records';
import { editRule, listRuleTypes } from '../domain/rules';
import {
  selectChallengeEvaluations,
  selectHabit,
  selectSignedInUserId,
} from '../store/selectors';
import { deleteChildren } from './habitDeletion';

const putCardLayout = (
  { state: { layout }, putDocument },
  habitId,
  cardLayout,
) =>
  putDocument('layout', {
    ...layout,
    perHabitLayout: { ...layout.perHabitLayout, [habitId]: cardLayout },
  });

const switchOffUnofferedRules = ({ state, now, putRecord }, habit) =>
  listChildren(state.rules, habit.id)
    .filter(rule => rule.active || rule.awaitsPermission)
    .filter(rule => !listRuleTypes(habit).includes(rule.type))
    .forEach(rule =>
      putRecord(
        'rules',
        editRule(rule, { active: false, awaitsPermission: false }, now),
      ),
    );

const cancelChallengeOfOtherKind = ({ state, now, today, putRecord }, habit) =>
  selectChallengeEvaluations(state, habit, today)
    .filter(
      ({ status, challenge }) =>
        status === 'active' && challenge.kind !== habit.kind,
    )
    .forEach(({ challenge }) =>
      putRecord('challenges', editRecord(challenge, { deleted: true }, now)),
    );

export const createHabitService = ({ database, trackEvent }) => {
  const commitToHabit = (habitId, compute) =>
    database.commit(transaction => {
      const habit = selectHabit(transaction.state, habitId);
      if (habit) {
        compute(transaction, habit);
      }
    });

  return {
    /** Resolves to the new habit's id. */
    async addHabit({ cardLayout = 'week', ...fields }) {
      trackEvent('habit_created');
      let habit;
      await database.commit(transaction => {
        const userId = selectSignedInUserId(transaction.state);
        habit = createHabit(fields, { ...transaction, userId });
        transaction.putRecord('habits', habit);
        putCardLayout(transaction, habit.id, cardLayout);
      });
      return habit.id;
    },

    updateHabit: (habitId, { cardLayout, ...fields }) =>
      commitToHabit(habitId, (transaction, habit) => {
        if (cardLayout !== undefined) {
          putCardLayout(transaction, habitId, cardLayout);
        }
        if (Object.keys(fields).length > 0) {
          const edited = editHabit(habit, fields, transaction.now);
          transaction.putRecord('habits', edited);
          switchOffUnofferedRules(transaction, edited);
          cancelChallengeOfOtherKind(transaction, edited);
        }
      }),

    setArchived(habitId, archived) {
      if (archived) {
        trackEvent('habit_archived');
      }
      return commitToHabit(habitId, ({ putRecord, now }, habit) =>
        putRecord('habits', setHabitArchived(habit, archived, now)),
      );
    },

    deleteHabit(habitId) {
      trackEvent('habit_deleted');
      return commitToHabit(habitId, (transaction, habit) => {
        const deleted = editRecord(habit, { deleted: true }, transaction.now);
        transaction.putRecord('habits', deleted);
        deleteChildren(transaction, deleted);
      });
    },
  };
};
