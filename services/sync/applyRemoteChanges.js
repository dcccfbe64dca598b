import { fromEntryDocument } from '../../domain/cloudFormat';
import { isDateKey } from '../../domain/days';
import { mergeRemoteEntry, mergeRemoteRecord } from '../../domain/merge';
import { isLive } from '../../domain/records';
import { rekeyBundle } from '../../domain/restoration';
import { Mark, listMarkedDays, listPages } from '../../domain/summary';
import { reviewCompletion } from '../../domain/withdrawal';
import { selectSummary } from '../../store/selectors';
import {
  deleteChildEntry,
  deleteChildRecord,
  deleteChildren,
} from '../habitDeletion';
import { putIncomingEntries, putIncomingRecords } from '../incomingData';

const applyEntry = (transaction, document) => {
  const remote = fromEntryDocument(document);
  const habit = transaction.getRecord('habits', remote.habitId);
  transaction.updateEntry(remote.habitId, remote.day, local => {
    const merged = mergeRemoteEntry(local, remote);
    return habit?.deleted
      ? deleteChildEntry(merged, habit)
      : reviewCompletion(merged, transaction);
  });
};

/** Reviews the completions since the earliest pause or edit that this device did not know of. */
const reviewCompletions = (transaction, habitId, local, merged) => {
  const listTimes = record => [
    ...(record?.pauseTimes ?? []),
    record?.activeSince,
  ];
  const knownTimes = listTimes(local);
  const newTimes = listTimes(merged).filter(time => !knownTimes.includes(time));
  if (newTimes.length === 0) {
    return;
  }
  // One day of margin on each side covers devices in other zones.
  const range = {
    first: transaction.calendar.getDay(Math.min(...newTimes)) - 1,
    last: transaction.today + 1,
  };
  const summary = selectSummary(transaction.state, habitId);
  for (const day of listMarkedDays(summary, range, Mark.COMPLETED)) {
    transaction.updateEntry(habitId, day, entry =>
      reviewCompletion(entry, transaction),
    );
  }
};

const applyRecord = (transaction, collection, document) => {
  const local = transaction.getRecord(collection, document.id);
  const merged = mergeRemoteRecord(local, document);
  transaction.putRecord(collection, merged);
  const habitId = merged.habitId ?? merged.id;
  const habit = transaction.getRecord('habits', habitId);
  if (!habit?.deleted) {
    reviewCompletions(transaction, habitId, local, merged);
  } else if (collection === 'habits') {
    deleteChildren(transaction, habit);
  } else {
    transaction.putRecord(collection, deleteChildRecord(merged, habit));
  }
};

const readBundle = (transaction, habit) => ({
  habit,
  entries: listPages(selectSummary(transaction.state, habit.id)).flatMap(page =>
    transaction.listPageEntries(habit.id, page),
  ),
  rules: transaction.listChildRecords('rules', habit.id),
  challenges: transaction.listChildRecords('challenges', habit.id),
});

/** Returns the habits that were imported or adopted here in ignorance of these deletions. */
const listHabitsToRestore = (transaction, habitDocuments) =>
  habitDocuments
    .filter(document => document.deleted)
    .map(document => transaction.getRecord('habits', document.id))
    .filter(habit => isLive(habit) && habit.unconfirmed);

const restoreBundle = (transaction, bundle) => {
  const { habit, entries, rules, challenges } = rekeyBundle(bundle, id =>
    transaction.getRecord('habits', id),
  );
  for (const [collection, records] of Object.entries({
    habits: [habit],
    rules,
    challenges,
  })) {
    putIncomingRecords(transaction, collection, records, habit.userId);
  }
  putIncomingEntries(transaction, entries);
};

/** Merges documents that the server holds, and saves `cursor` with the data that it covers. */
export const applyRemoteChanges = (
  transaction,
  { collection, documents, cursor = 0 },
) => {
  const bundles = listHabitsToRestore(
    transaction,
    collection === 'habits' ? documents : [],
  ).map(habit => readBundle(transaction, habit));
  for (const document of documents) {
    if (collection !== 'entries') {
      applyRecord(transaction, collection, document);
    } else if (isDateKey(document.date)) {
      applyEntry(transaction, document);
    }
  }
  bundles.forEach(bundle => restoreBundle(transaction, bundle));
  if (cursor > (transaction.state.cursors[collection] ?? 0)) {
    transaction.putCursor(collection, cursor);
  }
};
