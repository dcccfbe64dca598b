import {
  closeChallenges,
  getChallengeWindow,
  settleChallenges,
} from '../domain/challenges';
import { isAutoCompleted } from '../domain/entries';
import { listChildren } from '../domain/records';
import { getPage, summarizePage } from '../domain/summary';
import { selectHabit, selectSummary } from '../store/selectors';

/*
 * A stored medal is never lowered, so it must not rest on days that sync may
 * still change.
 */

const isAwaitingSync = ({ state: { session, sync }, today }) =>
  session.isSignedIn && !(sync.isCaughtUp && sync.caughtUpDay === today);

/** Leaves out the automatic completions that sync has yet to confirm or withdraw. */
const getConfirmedSummary = (transaction, habitId, challenges) => {
  const summary = { ...selectSummary(transaction.state, habitId) };
  if (!isAwaitingSync(transaction)) {
    return summary;
  }
  for (const { first, last } of challenges.map(getChallengeWindow)) {
    for (let page = getPage(first); page <= getPage(last); page += 1) {
      const entries = transaction.listPageEntries(habitId, page);
      summary[page] = summarizePage(
        page,
        entries.filter(entry => !(entry.queued && isAutoCompleted(entry))),
      );
    }
  }
  return summary;
};

const storeResults = (
  transaction,
  habitId,
  challenges,
  listResults = settleChallenges,
) => {
  const habit = selectHabit(transaction.state, habitId);
  if (habit && challenges.length > 0) {
    const summary = getConfirmedSummary(transaction, habitId, challenges);
    listResults(habit, challenges, summary, transaction).forEach(challenge =>
      transaction.putRecord('challenges', challenge),
    );
  }
};

/** Stores the medals of closed windows that contain `day` as they stood before this transaction. */
export const storeResultsBeforeEdit = (transaction, habitId, day) =>
  storeResults(
    transaction,
    habitId,
    listChildren(transaction.state.challenges, habitId).filter(challenge => {
      const { first, last } = getChallengeWindow(challenge);
      return last < transaction.today && first <= day && day <= last;
    }),
  );

/** Stores the results of a habit's challenges as a new one begins. */
export const storeResultsBeforeStart = (transaction, habitId) =>
  storeResults(
    transaction,
    habitId,
    listChildren(transaction.state.challenges, habitId),
    closeChallenges,
  );

/** Stores the results of the challenges that are still stored as active. */
export const storeDueResults = transaction => {
  if (isAwaitingSync(transaction)) {
    return;
  }
  const { challenges } = transaction.state;
  const habitIds = Object.values(challenges)
    .filter(challenge => challenge.status === 'active' && !challenge.deleted)
    .map(challenge => challenge.habitId);
  for (const habitId of new Set(habitIds)) {
    storeResults(transaction, habitId, listChildren(challenges, habitId));
  }
};
