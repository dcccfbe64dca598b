import { isDateKey, parseDateKey } from '../days';
import { EFFORTS, SOURCES, createBlankEntry } from '../entries';
import { STAMP_FIELDS, getImpliedStamps } from '../exportFormat';
import { UUID_PATTERN } from '../ids';
import { LOWEST_STAMP } from '../stamps';
import { normalizeNote, normalizeText } from '../text';
import { getOrInsert } from '../../utils/collections';
import { parseIsoTime } from './ambleRecords';
import { ImportError } from './ImportError';

const MAX_WORKOUT_REF_LENGTH = 128;

/* Each parser returns undefined for an invalid value. */
const parseBoolean = value => (typeof value === 'boolean' ? value : undefined);
const parseText = value => (typeof value === 'string' ? value : undefined);
const parseId = value =>
  UUID_PATTERN.test(value) ? parseText(value)?.toLowerCase() : undefined;
const parseTime = value => {
  const timestamp = parseIsoTime(value);
  return Number.isNaN(timestamp) ? undefined : timestamp;
};
const createEnumParser = values => value =>
  values.find(candidate => candidate === parseText(value)?.toLowerCase());
const parseSource = createEnumParser(SOURCES);
const parseEffort = createEnumParser(EFFORTS);

/**
 * Returns a parser for the items of an export's `entries` or `undone` list. It
 * checks fields directly, because a yup schema for each of 365,000 rows takes too long.
 */
export const createEntryParser = listName => {
  const dayByDateKey = new Map();
  const parseDay = value =>
    getOrInsert(dayByDateKey, value, () =>
      isDateKey(value) ? parseDateKey(value) : undefined,
    );

  return (item, index) => {
    /** A field without a `fallback` is required. */
    const readField = (field, parse, fallback) => {
      const value = item?.[field] ?? null;
      const parsed = value === null ? fallback : parse(value);
      if (parsed === undefined) {
        throw new ImportError('invalidRecord', {
          listName,
          position: index + 1,
          field,
        });
      }
      return parsed;
    };

    const entry = createBlankEntry(
      readField('habitId', parseId),
      readField('date', parseDay),
    );
    if (listName === 'undone') {
      return { ...entry, autoUndone: true };
    }
    const note = readField('note', parseText, null);
    const workoutRef = readField('workoutRef', parseText, null);
    entry.completed = readField('completed', parseBoolean);
    entry.rest = readField('rest', parseBoolean, false);
    entry.source = readField('source', parseSource, 'manual');
    entry.workoutRef =
      (workoutRef && normalizeText(workoutRef, MAX_WORKOUT_REF_LENGTH)) || null;
    entry.ruleId = readField('ruleId', parseId, null);
    entry.dueAt = readField('dueAt', parseTime, null);
    entry.note = note === null ? null : normalizeNote(note);
    entry.noteFromWorkout = readField('noteFromWorkout', parseBoolean, false);
    entry.effort = readField('effort', parseEffort, null);
    const impliedStamps = getImpliedStamps(
      entry,
      readField('updatedAt', parseTime, 0) || LOWEST_STAMP,
    );
    for (const field of STAMP_FIELDS) {
      entry[field] = readField(field, parseTime, 0) || impliedStamps[field];
    }
    return entry;
  };
};
