import { cacheByCell } from './cacheByCell';
import { createRecordReader, foldKeyword, hasColumns } from './columns';
import { DAY_STATUS, toNameKey } from './history';
import { abbreviateValue } from './ImportError';

const COLUMNS = {
  required: { name: 'title', type: 'entry_type', date: 'entry_date' },
  optional: { taskId: 'task_id', note: 'notes' },
};

const STATUS_BY_TYPE_PREFIX = {
  completed: DAY_STATUS.completed,
  skipped: DAY_STATUS.rest,
  missed: DAY_STATUS.blank,
};

/** Returns null for an unknown type. */
const parseEntryType = cell => {
  const keyword = foldKeyword(cell);
  const prefix = Object.keys(STATUS_BY_TYPE_PREFIX).find(candidate =>
    keyword.startsWith(candidate),
  );
  return prefix ? STATUS_BY_TYPE_PREFIX[prefix] : null;
};

/** Returns the reader of Streaks' CSV, or null if `header` is not its header. */
export const openStreaksTable = (history, header) => {
  if (!hasColumns(header, [COLUMNS.required.type, COLUMNS.required.date])) {
    return null;
  }
  const readEntryType = cacheByCell(parseEntryType);
  const readTaskId = cacheByCell(foldKeyword);
  const readTitle = cacheByCell(toNameKey);

  const readRecord = ({ taskId, name, type, date, note }, line) => {
    // The title is part of the identity because a spreadsheet can round numeric ids to one value.
    const sourceId = `${readTaskId(taskId)}\n${readTitle(name)}`;
    const habit = history.findOrAddHabit(sourceId, { name, line });
    const status = readEntryType(type);
    if (status === null) {
      history.addWarning('unknownEntryTypes', {
        line,
        value: abbreviateValue(type),
      });
    }
    history.addRecord(habit, {
      date,
      status: status ?? DAY_STATUS.blank,
      note,
      line,
    });
  };
  return {
    format: 'streaks',
    readRow: createRecordReader(header, COLUMNS, readRecord),
  };
};
