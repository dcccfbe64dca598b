import { EFFORTS, SOURCES, createBlankEntry } from '../domain/entries';
import { MARK_COUNT, PAGE_DAYS } from '../domain/summary';

/** Increase with a tested migration whenever a stored value changes meaning. */
export const FORMAT_VERSION = 1;

export class UnreadableDataError extends Error {
  constructor(key, options) {
    super(`Stored value at key "${key}" is unreadable`, options);
  }
}

export class NewerFormatError extends Error {
  constructor(version) {
    super(`Stored format ${version} is newer than ${FORMAT_VERSION}`);
  }
}

export const isPlainObject = value =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const isSummaryBlock = value =>
  isPlainObject(value) &&
  Object.values(value).every(masks => masks?.length === MARK_COUNT);

/** Parses `text` and checks it with `isValid`. A missing value is unreadable too. */
export const parseStoredValue = (key, text, isValid) => {
  let value;
  try {
    value = JSON.parse(text);
  } catch (cause) {
    throw new UnreadableDataError(key, { cause });
  }
  if (!isValid(value)) {
    throw new UnreadableDataError(key);
  }
  return value;
};

/*
 * A page is an array of rows. A row is the day's offset in the page, then these
 * fields, without the trailing ones that equal a blank entry's.
 */
const ROW_FIELDS = [
  'completed',
  'completionStamp',
  'queued',
  'note',
  'noteStamp',
  'effort',
  'effortStamp',
  'rest',
  'autoUndone',
  'source',
  'ruleId',
  'dueAt',
  'workoutRef',
  'noteFromWorkout',
];

const BLANK_ENTRY = createBlankEntry(null, 0);

const encodeRow = (page, entry) => {
  let fieldCount = ROW_FIELDS.length;
  while (
    fieldCount > 0 &&
    entry[ROW_FIELDS[fieldCount - 1]] ===
      BLANK_ENTRY[ROW_FIELDS[fieldCount - 1]]
  ) {
    fieldCount -= 1;
  }
  const row = [entry.day - page * PAGE_DAYS];
  for (let index = 0; index < fieldCount; index += 1) {
    row.push(entry[ROW_FIELDS[index]]);
  }
  return row;
};

const decodeRow = (habitId, page, row) => {
  const entry = createBlankEntry(habitId, page * PAGE_DAYS + row[0]);
  for (let index = 1; index < row.length; index += 1) {
    entry[ROW_FIELDS[index - 1]] = row[index];
  }
  return entry;
};

const isRow = row =>
  Array.isArray(row) &&
  row.length <= ROW_FIELDS.length + 1 &&
  Number.isInteger(row[0]) &&
  row[0] >= 0 &&
  row[0] < PAGE_DAYS;

const isEntry = entry =>
  typeof entry.completed === 'boolean' &&
  Number.isInteger(entry.completionStamp) &&
  SOURCES.includes(entry.source) &&
  (entry.note === null || typeof entry.note === 'string') &&
  (entry.effort === null || EFFORTS.includes(entry.effort));

export const encodePage = (page, entries) =>
  JSON.stringify(entries.map(entry => encodeRow(page, entry)));

export const decodePage = (key, text, { habitId, page }) => {
  const entries = parseStoredValue(
    key,
    text,
    rows => Array.isArray(rows) && rows.every(isRow),
  ).map(row => decodeRow(habitId, page, row));
  if (!entries.every(isEntry)) {
    throw new UnreadableDataError(key);
  }
  return entries;
};
