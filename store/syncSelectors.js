import { RECORD_COLLECTIONS } from '../domain/records';
import { Mark, countAllMarks } from '../domain/summary';

// Summaries are immutable, so a tap recounts one habit only.
const queuedCountBySummary = new WeakMap();

export const countQueuedEntries = summary => {
  if (!queuedCountBySummary.has(summary)) {
    queuedCountBySummary.set(summary, countAllMarks(summary, Mark.QUEUED));
  }
  return queuedCountBySummary.get(summary);
};

export const selectQueuedRecords = (state, collection) =>
  Object.values(state[collection]).filter(record => record.queued);

export const selectQueuedCount = state =>
  RECORD_COLLECTIONS.flatMap(collection =>
    selectQueuedRecords(state, collection),
  ).length +
  Object.values(state.summaries).reduce(
    (sum, summary) => sum + countQueuedEntries(summary),
    0,
  );

/** Returns 'local', 'offline', 'error', 'syncing' or 'synced'. */
export const selectSyncStatus = state => {
  if (!state.session.isSignedIn) {
    return 'local';
  }
  if (!state.isOnline) {
    return 'offline';
  }
  if (state.sync.problem) {
    return 'error';
  }
  const { isCaughtUp, sentCount } = state.sync;
  return isCaughtUp && sentCount === 0 && selectQueuedCount(state) === 0
    ? 'synced'
    : 'syncing';
};
