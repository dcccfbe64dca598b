import { evaluateChallenges } from '../domain/challenges';
import { compareByCreation, isLive, listChildren } from '../domain/records';
import { EMPTY_SUMMARY } from '../domain/summary';

export const selectHabit = (state, habitId) =>
  isLive(state.habits[habitId]) ? state.habits[habitId] : undefined;

export const selectSummary = (state, habitId) =>
  state.summaries[habitId] ?? EMPTY_SUMMARY;

export const selectCardLayout = (state, habitId) =>
  state.layout.perHabitLayout[habitId] ?? 'week';

/** Returns the account that owns new habits, or null when signed out. */
export const selectSignedInUserId = ({ session }) =>
  session.isSignedIn ? session.userId : null;

/** Returns the live habits in this device's order. */
export const selectOrderedHabits = ({ habits, layout }) => {
  const indexById = new Map(layout.habitOrder.map((id, index) => [id, index]));
  const getIndex = habit => indexById.get(habit.id) ?? indexById.size;
  return Object.values(habits)
    .filter(isLive)
    .sort(
      (left, right) =>
        getIndex(left) - getIndex(right) || compareByCreation(left, right),
    );
};

export const selectActiveHabits = state =>
  selectOrderedHabits(state).filter(habit => !habit.archived);

export const selectArchivedHabits = state =>
  selectOrderedHabits(state).filter(habit => habit.archived);

export const selectChallengeEvaluations = (state, habit, today) =>
  evaluateChallenges(
    habit,
    listChildren(state.challenges, habit.id),
    selectSummary(state, habit.id),
    today,
  );

export const selectHasActiveChallenge = (state, habit, today) =>
  selectChallengeEvaluations(state, habit, today).some(
    ({ status }) => status === 'active',
  );

// Today selects these after every change, and a tap changes neither input.
let activeIdsCache = {};

export const selectActiveHabitIds = ({ habits, layout }) => {
  if (activeIdsCache.habits !== habits || activeIdsCache.layout !== layout) {
    const ids = selectActiveHabits({ habits, layout }).map(habit => habit.id);
    activeIdsCache = { habits, layout, ids };
  }
  return activeIdsCache.ids;
};
