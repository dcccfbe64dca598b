import {
  completeAutomatically,
  isAutoCompleted,
  removeWorkoutNote,
  withdrawCompletion,
} from './entries';
import { areFieldsEqual } from './records';

const ENTRY_PARTS = [
  {
    stamp: 'completionStamp',
    fields: ['completed', 'rest', 'source', 'workoutRef', 'ruleId', 'dueAt'],
  },
  { stamp: 'noteStamp', fields: ['note', 'noteFromWorkout'] },
  { stamp: 'effortStamp', fields: ['effort'] },
];

export const ENTRY_CONTENT_FIELDS = [
  ...ENTRY_PARTS.flatMap(({ stamp, fields }) => [...fields, stamp]),
  'autoUndone',
];

const areEntriesEqual = (left, right) =>
  areFieldsEqual(left, right, ENTRY_CONTENT_FIELDS);

/** Applies `version`'s automatic completion again if it lost to a blank from before it was due. */
const reapplyCompletion = (merged, version) => {
  const isWithdrawn =
    merged.ruleId === version.ruleId && merged.dueAt === version.dueAt;
  return isAutoCompleted(version) &&
    merged.completionStamp < version.dueAt &&
    !isWithdrawn
    ? completeAutomatically(merged, version)
    : merged;
};

/** Removes what rules wrote on a device that had not yet received `autoUndone`. */
const enforceUndo = entry => {
  if (!entry.autoUndone) {
    return entry;
  }
  if (isAutoCompleted(entry)) {
    return withdrawCompletion(entry);
  }
  return entry.completed ? entry : removeWorkoutNote(entry);
};

/** Merges each part by its stamp. `preferred` wins ties. */
const mergeEntries = (preferred, other) => {
  const merged = {
    ...preferred,
    autoUndone: preferred.autoUndone || other.autoUndone,
  };
  for (const { stamp, fields } of ENTRY_PARTS) {
    if (other[stamp] > preferred[stamp]) {
      merged[stamp] = other[stamp];
      for (const field of fields) {
        merged[field] = other[field];
      }
    }
  }
  return enforceUndo(
    reapplyCompletion(reapplyCompletion(merged, preferred), other),
  );
};

/** Merges the server's version, which wins ties. The result is queued if the server lacks any of it. */
export const mergeRemoteEntry = (local, remote) => {
  const merged = mergeEntries(remote, local);
  const queued = !areEntriesEqual(merged, remote);
  return queued === local.queued && areEntriesEqual(merged, local)
    ? local
    : { ...merged, queued };
};

/** Merges an imported or adopted version. `local` wins ties. */
export const mergeIncomingEntry = (local, incoming) => {
  const merged = mergeEntries(local, incoming);
  return areEntriesEqual(merged, local) ? local : { ...merged, queued: true };
};

/** Deletion is final. Otherwise the higher `updatedAt` wins. */
const outranks = (record, other) =>
  !other.deleted && (record.deleted || record.updatedAt > other.updatedAt);

export const mergeRemoteRecord = (local, remote) => {
  if (local && outranks(local, remote)) {
    return local;
  }
  return local?.queued === false &&
    areFieldsEqual(remote, local, Object.keys(remote))
    ? local
    : { ...remote, queued: false };
};

/** `unconfirmed` is local. Until the server answers, the account may turn out to have deleted the record. */
export const mergeIncomingRecord = (local, incoming) => {
  if (!local) {
    return { ...incoming, queued: true, unconfirmed: true };
  }
  return outranks(incoming, local)
    ? { ...local, ...incoming, queued: true }
    : local;
};
