import { cacheByCell } from './cacheByCell';
import { createRecordReader, hasColumns } from './columns';
import { DAY_STATUS, toNameKey } from './history';
import { createLineError } from './ImportError';
import { listNumberReadings } from './numberCells';

const COLUMNS = {
  required: { name: 'HabitName', date: 'CalendarDate', value: 'Value' },
  optional: { note: 'CommentText' },
};

// Every reading of a number has the same sign, and only the sign decides the status.
const parseAmount = (cell, line) => {
  const [amount] = cell === '' ? [0] : listNumberReadings(cell);
  if (amount === undefined) {
    throw createLineError('invalidNumber', line, cell);
  }
  return amount;
};

/** Returns the reader of HabitBull's CSV, or null if `header` is not its header. */
export const openHabitBullTable = (history, header) => {
  if (!hasColumns(header, [COLUMNS.required.name, COLUMNS.required.date])) {
    return null;
  }
  const readAmount = cacheByCell(parseAmount);
  const findHabit = cacheByCell((name, line) =>
    history.findOrAddHabit(toNameKey(name), { name, line }),
  );

  const readRecord = ({ name, date, value, note }, line) => {
    const amount = readAmount(value, line);
    if (amount > 0 && amount !== 1) {
      history.addWarning('amountsWithoutTarget');
    }
    const status = amount > 0 ? DAY_STATUS.completed : DAY_STATUS.blank;
    history.addRecord(findHabit(name, line), { date, status, note, line });
  };
  return {
    format: 'habitbull',
    readRow: createRecordReader(header, COLUMNS, readRecord),
  };
};
