import { createId } from './ids';
import { getManualStamp } from './stamps';

/*
 * Habits, rules and challenges are "records": each has one stamp, `updatedAt`.
 * `queued` is local to the device and marks a version that is not uploaded yet.
 */

export const RECORD_COLLECTIONS = ['habits', 'rules', 'challenges'];

export const isLive = record => record !== undefined && !record.deleted;

/** Compares the named fields, which hold primitives or flat arrays. */
export const areFieldsEqual = (left, right, fields) =>
  fields.every(field =>
    Array.isArray(left[field])
      ? String(left[field]) === String(right[field])
      : left[field] === right[field],
  );

export const pickFields = (source, fields) => {
  const picked = {};
  for (const field of fields) {
    picked[field] = source[field];
  }
  return picked;
};

export const compareByCreation = (left, right) =>
  left.createdAt - right.createdAt || (left.id < right.id ? -1 : 1);

/** Returns the live rules or challenges of one habit, oldest first. */
export const listChildren = (recordsById, habitId) =>
  Object.values(recordsById)
    .filter(record => record.habitId === habitId && !record.deleted)
    .sort(compareByCreation);

export const createRecord = (fields, userId, now) => ({
  id: createId(),
  userId,
  ...fields,
  createdAt: now,
  updatedAt: now,
  deleted: false,
  queued: true,
});

export const editRecord = (record, fields, now) => ({
  ...record,
  ...fields,
  updatedAt: getManualStamp(record.updatedAt, now),
  queued: true,
});
