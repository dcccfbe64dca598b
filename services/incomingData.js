import { mergeIncomingEntry, mergeIncomingRecord } from '../domain/merge';

/* Incoming data is imported or restored. It never replaces a newer edit. */

export const putIncomingRecords = (
  { getRecord, putRecord },
  collection,
  records,
  userId,
) =>
  records.forEach(record =>
    putRecord(
      collection,
      mergeIncomingRecord(getRecord(collection, record.id), {
        ...record,
        userId,
      }),
    ),
  );

export const putIncomingEntries = ({ updateEntry }, entries) =>
  entries.forEach(entry =>
    updateEntry(entry.habitId, entry.day, local =>
      mergeIncomingEntry(local, entry),
    ),
  );
