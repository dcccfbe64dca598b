import {
  MAX_WINDOW_DAYS,
  MIN_WINDOW_DAYS,
  getChallengeWindow,
  settleChallenges,
} from '../domain/challenges';
import { toDateKey } from '../domain/days';
import {
  createRecord,
  editRecord,
  isLive,
  listChildren,
} from '../domain/records';
import {
  selectChallengeEvaluations,
  selectHabit,
  selectSummary,
} from '../store/selectors';

const storeResults = (transaction, habitId, challenges) => {
  const { state } = transaction;
  const habit = selectHabit(state, habitId);
  if (habit) {
    settleChallenges(
      habit,
      challenges,
      selectSummary(state, habitId),
      transaction,
    ).forEach(challenge => transaction.putRecord('challenges', challenge));
  }
};

/** Stores the medals of closed windows that overlap `range`, so that the edit cannot lower them. */
export const storeResultsBeforeEdit = (transaction, habitId, range) =>
  storeResults(
    transaction,
    habitId,
    listChildren(transaction.state.challenges, habitId).filter(challenge => {
      const { first, last } = getChallengeWindow(challenge);
      return (
        last < transaction.today && first <= range.last && last >= range.first
      );
    }),
  );

/**
 * Stores the results of the challenges that are not yet final. A stored
 * medal is never lowered, so an account waits until it has received every entry.
 */
export const storeDueResults = transaction => {
  const { session, sync, challenges } = transaction.state;
  if (session.isSignedIn && !sync.isCaughtUp) {
    return;
  }
  const habitIds = Object.values(challenges)
    .filter(isLive)
    .filter(
      challenge =>
        challenge.status === 'active' ||
        getChallengeWindow(challenge).last >= transaction.today,
    )
    .map(challenge => challenge.habitId);
  for (const habitId of new Set(habitIds)) {
    storeResults(transaction, habitId, listChildren(challenges, habitId));
  }
};

const isIntegerInRange = (value, min, max) =>
  Number.isInteger(value) && value >= min && value <= max;

export const createChallengeService = ({ database, trackEvent }) => ({
  /** Does nothing while the habit has an active challenge. `startDay` defaults to today. */
  startChallenge(habitId, { target, windowDays, startDay }) {
    if (
      !isIntegerInRange(windowDays, MIN_WINDOW_DAYS, MAX_WINDOW_DAYS) ||
      !isIntegerInRange(target, 1, windowDays)
    ) {
      throw new RangeError(
        `target ${target} or windowDays ${windowDays} is out of range`,
      );
    }
    trackEvent('challenge_started');
    return database.commit(transaction => {
      const { state, today, now } = transaction;
      const habit = selectHabit(state, habitId);
      const isBlocked =
        !habit ||
        selectChallengeEvaluations(state, habit, today).some(
          ({ status }) => status === 'active',
        );
      if (isBlocked) {
        return;
      }
      const previous = listChildren(state.challenges, habitId);
      const challenge = createRecord(
        {
          habitId,
          target,
          windowDays,
          startDate: toDateKey(Math.min(startDay ?? today, today)),
          status: 'active',
          finishedAt: null,
        },
        habit.userId,
        Math.max(now, ...previous.map(({ createdAt }) => createdAt + 1)),
      );
      transaction.putRecord('challenges', challenge);
      storeResults(transaction, habitId, [...previous, challenge]);
    });
  },

  cancelChallenge: challengeId =>
    database.commit(({ state, now, putRecord }) => {
      const challenge = state.challenges[challengeId];
      if (isLive(challenge)) {
        putRecord('challenges', editRecord(challenge, { deleted: true }, now));
      }
    }),
});
