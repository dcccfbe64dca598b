import { isDateKey, parseDateKey } from './days';
import { UUID_PATTERN } from './ids';

const MAX_TIMESTAMP = Date.UTC(3000, 0);

/** Parses the text of an inbox file. Returns null if it is damaged. */
export const parseInboxRecord = text => {
  let record;
  try {
    record = JSON.parse(text);
  } catch {
    return null;
  }
  const isValid =
    UUID_PATTERN.test(record?.habitId) &&
    isDateKey(record.date) &&
    typeof record.completed === 'boolean' &&
    Number.isInteger(record.at) &&
    record.at > 0 &&
    record.at < MAX_TIMESTAMP &&
    ['manual', 'shortcut'].includes(record.source);
  return isValid ? { ...record, day: parseDateKey(record.date) } : null;
};
