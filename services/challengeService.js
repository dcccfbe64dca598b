import { MAX_WINDOW_DAYS, MIN_WINDOW_DAYS } from '../domain/challenges';
import { toDateKey } from '../domain/days';
import {
  createRecord,
  editRecord,
  isLive,
  listChildren,
} from '../domain/records';
import { selectHabit, selectHasActiveChallenge } from '../store/selectors';
import { storeResultsBeforeStart } from './challengeResults';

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
      if (!habit || selectHasActiveChallenge(state, habit, today)) {
        return;
      }
      const previous = listChildren(state.challenges, habitId);
      const challenge = createRecord(
        {
          habitId,
          kind: habit.kind,
          target,
          windowDays,
          startDate: toDateKey(Math.min(startDay ?? today, today)),
          status: 'active',
          finishedAt: null,
        },
        habit.userId,
        Math.max(now, ...previous.map(({ createdAt }) => createdAt + 1)),
      );
      storeResultsBeforeStart(transaction, habitId);
      transaction.putRecord('challenges', challenge);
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
