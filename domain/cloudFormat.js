import { parseDateKey, toDateKey } from './days';
import { createBlankEntry, getEntryUpdatedAt, isEntryDeleted } from './entries';
import { deriveId } from './ids';
import { ENTRY_CONTENT_FIELDS } from './merge';
import { pickFields } from './records';

/** Includes every field, because a merging write never clears a missing one. */
export const toEntryDocument = (entry, userId) => {
  const date = toDateKey(entry.day);
  return {
    id: deriveId(entry.habitId, date),
    userId,
    habitId: entry.habitId,
    date,
    ...pickFields(entry, ENTRY_CONTENT_FIELDS),
    updatedAt: getEntryUpdatedAt(entry),
    deleted: isEntryDeleted(entry),
  };
};

export const fromEntryDocument = document => ({
  ...createBlankEntry(document.habitId, parseDateKey(document.date)),
  ...pickFields(document, ENTRY_CONTENT_FIELDS),
});

export const toRecordDocument = ({ queued, unconfirmed, ...document }) =>
  document;
