import { toDateKey } from './days';
import { getEntryUpdatedAt } from './entries';
import { deriveId } from './ids';
import { getOrInsert } from '../utils/collections';

export const EXPORT_FORMAT = 'amble';
export const EXPORT_VERSION = 1;

export const toIsoTime = timestamp =>
  timestamp === null ? null : new Date(timestamp).toISOString();

/** An exported entry omits each stamp that equals `updatedAt` on a filled part, or 0 on an empty one. */
export const getImpliedStamps = (entry, updatedAt) => ({
  completionStamp: entry.completed || entry.rest ? updatedAt : 0,
  noteStamp: entry.note === null ? 0 : updatedAt,
  effortStamp: entry.effort === null ? 0 : updatedAt,
});

export const STAMP_FIELDS = ['completionStamp', 'noteStamp', 'effortStamp'];

const idPrefixByHabit = new Map();

/** Returns a uuid that ends in the date. Hashing each entry would be most of an export's time on Hermes. */
const getExportedEntryId = (habitId, date) => {
  const digits = date.replace(/-/g, '');
  return (
    getOrInsert(idPrefixByHabit, habitId, () =>
      deriveId(habitId).slice(0, -digits.length),
    ) + digits
  );
};

export const toExportedEntry = entry => {
  const date = toDateKey(entry.day);
  const updatedAt = getEntryUpdatedAt(entry);
  const exported = {
    id: getExportedEntryId(entry.habitId, date),
    habitId: entry.habitId,
    date,
    completed: entry.completed,
    note: entry.note,
    effort: entry.effort,
    source: entry.source,
    workoutRef: entry.workoutRef,
    updatedAt: toIsoTime(updatedAt),
    deleted: false,
    // JSON leaves out the fields that are undefined.
    rest: entry.rest || undefined,
    noteFromWorkout: entry.noteFromWorkout || undefined,
    ruleId: entry.ruleId ?? undefined,
    dueAt: toIsoTime(entry.dueAt) ?? undefined,
  };
  const impliedStamps = getImpliedStamps(entry, updatedAt);
  for (const field of STAMP_FIELDS) {
    if (entry[field] !== impliedStamps[field]) {
      exported[field] = toIsoTime(entry[field]);
    }
  }
  return exported;
};

/** Leaves out a rule's `activeSince`, because a restore starts the rule anew. */
export const toExportedRecord = ({
  queued,
  unconfirmed,
  activeSince,
  ...record
}) => ({
  ...record,
  createdAt: toIsoTime(record.createdAt),
  updatedAt: toIsoTime(record.updatedAt),
  ...('finishedAt' in record && { finishedAt: toIsoTime(record.finishedAt) }),
  ...('pauseTimes' in record && {
    pauseTimes: record.pauseTimes.map(toIsoTime),
  }),
});
