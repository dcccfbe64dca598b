import { deriveId } from './ids';

/*
 * A "bundle" is `{ habit, entries, rules, challenges }`. Deletion is final, so a
 * bundle whose habit was deleted returns under an id derived from the old one.
 */

/** Returns the first id in that chain which is not deleted. `getHabit(id)` looks one up. */
export const findRestorableId = (getHabit, id) => {
  const nextId = deriveId('restored', id);
  // Adoption leaves tombstones behind, so a successor can exist without one.
  const isSuperseded = getHabit(id)?.deleted ?? getHabit(nextId) !== undefined;
  return isSuperseded ? findRestorableId(getHabit, nextId) : id;
};

/** Returns `bundle` as it belongs in the store that `getHabit` looks into. */
export const rekeyBundle = (bundle, getHabit) => {
  const habitId = findRestorableId(getHabit, bundle.habit.id);
  if (habitId === bundle.habit.id) {
    return bundle;
  }
  const rekeyChild = child => ({
    ...child,
    id: deriveId(habitId, child.id),
    habitId,
  });
  return {
    habit: { ...bundle.habit, id: habitId },
    entries: bundle.entries.map(entry => ({
      ...entry,
      habitId,
      ruleId: entry.ruleId && deriveId(habitId, entry.ruleId),
    })),
    rules: bundle.rules.map(rekeyChild),
    challenges: bundle.challenges.map(rekeyChild),
  };
};
