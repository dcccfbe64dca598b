import { toSingleLine } from '../text';
import { createDateReader } from './dateReader';
import { createLineError } from './ImportError';
import { assertEntryCount, assertHabitCount } from './limits';
import { createWarningCounter } from './warnings';

/** The states of a day, in order of precedence for a day that appears twice. */
export const DAY_STATUS = { blank: 0, rest: 1, completed: 2 };

const DEFAULT_SETTINGS = {
  kind: 'build',
  color: '',
  goalCount: 7,
  goalPeriod: 'week',
  archived: false,
};

const cleanText = text => toSingleLine(text).normalize('NFC').trim();

/** Returns `name` without the invisible differences that saving a file again can introduce. */
export const toNameKey = name => cleanText(name).replace(/\s/g, ' ');

/**
 * Accumulates what the readers find in one file, within the import limits.
 * A record keeps both readings of its date until the whole file has been read.
 */
export const createHistory = () => {
  const warnings = createWarningCounter();
  const dateReader = createDateReader(warnings);
  const habitsBySourceId = new Map();
  let recordCount = 0;

  /** `sourceId` is whatever distinguishes one habit from another within the file. */
  const findOrAddHabit = (sourceId, { name, line, settings }) => {
    if (!habitsBySourceId.has(sourceId)) {
      assertHabitCount(habitsBySourceId.size + 1);
      const fullName = cleanText(name);
      if (fullName === '') {
        throw createLineError('emptyName', line, name);
      }
      habitsBySourceId.set(sourceId, {
        fullName,
        settings: { ...DEFAULT_SETTINGS, ...settings },
        records: [],
      });
    }
    return habitsBySourceId.get(sourceId);
  };

  const addRecord = (habit, { date, status, note, line }) => {
    const dayByOrder = dateReader.readDate(date, line);
    const fullNote = note ? cleanText(note) : '';
    if (status !== DAY_STATUS.blank || fullNote !== '') {
      recordCount += 1;
      assertEntryCount(recordCount);
      habit.records.push({ dayByOrder, status, fullNote });
    }
  };

  return {
    ...warnings,
    findOrAddHabit,
    addRecord,
    listHabits: () => [...habitsBySourceId.values()],
    resolveDateOrder: dateReader.resolveOrder,
  };
};
