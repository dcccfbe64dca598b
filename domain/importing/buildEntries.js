import { isEditableDay } from '../days';
import { MAX_NOTE_LENGTH, normalizeNote } from '../text';
import { DAY_STATUS } from './history';
import { scaleProgress, visitInBatches } from './progress';

const NOTE_SEPARATOR = ' · ';

const mergeRecords = records => {
  if (records.length === 1) {
    return records[0];
  }
  const notes = new Set(records.map(record => record.fullNote).filter(Boolean));
  return {
    status: records.reduce(
      (highest, record) => Math.max(highest, record.status),
      DAY_STATUS.blank,
    ),
    fullNote: [...notes].join(NOTE_SEPARATOR),
  };
};

/** Turns one habit's records into one entry a day, oldest first. */
export const buildEntries = async (
  records,
  { dateOrder, today, addWarning, reportProgress },
) => {
  const recordsByDay = new Map();
  const entries = [];

  const groupRecord = record => {
    const day = record.dayByOrder[dateOrder];
    if (recordsByDay.has(day)) {
      recordsByDay.get(day).push(record);
    } else {
      recordsByDay.set(day, [record]);
    }
  };

  const addEntry = day => {
    if (!isEditableDay(day, today)) {
      addWarning('daysOutOfRange');
      return;
    }
    const { status, fullNote } = mergeRecords(recordsByDay.get(day));
    const note = fullNote === '' ? null : normalizeNote(fullNote);
    if (note !== null && note !== fullNote) {
      addWarning('notesShortened', { limit: MAX_NOTE_LENGTH });
    }
    entries.push({
      day,
      completed: status === DAY_STATUS.completed,
      rest: status === DAY_STATUS.rest,
      note,
    });
  };

  await visitInBatches(
    records,
    groupRecord,
    scaleProgress(reportProgress, 0, 0.5),
  );
  const days = [...recordsByDay.keys()].sort((first, second) => first - second);
  await visitInBatches(days, addEntry, scaleProgress(reportProgress, 0.5, 1));
  return entries;
};
