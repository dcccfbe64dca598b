import {
  assertRowWidth,
  findColumnIndex,
  getFilledWidth,
  hasColumns,
  isSameRow,
} from './columns';
import { isFilledCell } from './csv';
import { abbreviateValue, createLineError, ImportError } from './ImportError';
import { isLoopHabitList } from './loopHabitList';
import { createCheckmarkReader, isLoopValue } from './loopValues';

/* The "overview" is Loop's root Checkmarks.csv: a Date column and a column for each habit. */

const SCORE = /^\s*[01][.,]\d{4}\s*$/;
const ENTRY_PREFIX = /^\s*Entry\([^)]*$/i;
const ENTRY_VALUE = /value=(-?\d+)\)\s*$/i;

const isEntryValue = cell => ENTRY_VALUE.test(cell);

/** Loop 2.0 writes `Entry(timestamp=…, value=2)` unquoted, so each value spans two cells. */
const unwrapEntries = cells =>
  cells
    .filter(cell => !ENTRY_PREFIX.test(cell))
    .map(cell => ENTRY_VALUE.exec(cell)?.[1] ?? cell);

/**
 * Loop up to 2.3.1 does not quote names, so "Read, slowly" spans two header
 * cells. They are rejoined only if that makes the header `rowWidth` cells wide.
 */
const listColumnNames = (header, rowWidth) => {
  const cells = header.cells.slice(0, getFilledWidth(header.cells));
  const names = [];
  for (const cell of cells) {
    const isContinuation = names.length > 0 && cell.startsWith(' ');
    names.push(isContinuation ? `${names.pop()},${cell}` : cell);
  }
  return names.length === rowWidth && rowWidth > 1 ? names : cells;
};

const isSingleHabitHeader = header =>
  getFilledWidth(header.cells) === 3 &&
  hasColumns(header, ['Date', 'Value', 'Notes']);

/** A column is a habit if its first filled cell is a Loop value. One with no Loop value at all is left out. */
const createColumnReader = (history, readCheckmark, { name, index }) => {
  let loopHabit = null;
  let firstTextCell = null;

  const addHabit = (value, line) => {
    if (firstTextCell) {
      throw createLineError(
        'invalidLoopValue',
        firstTextCell.line,
        firstTextCell.value,
      );
    }
    if (!isFilledCell(name)) {
      throw createLineError('extraCells', line, value);
    }
    return {
      habit: history.findOrAddHabit(index, { name, line }),
      target: null,
    };
  };

  const readCell = (checkmark, line) => {
    const { value } = checkmark;
    if (loopHabit || isLoopValue(value)) {
      loopHabit = loopHabit ?? addHabit(value, line);
      readCheckmark(loopHabit, checkmark, line);
    } else {
      firstTextCell = firstTextCell ?? { value, line };
    }
  };

  const finish = () => {
    const label = name.trim() || firstTextCell?.value;
    if (!loopHabit && label) {
      history.addWarning('columnsLeftOut', { name: abbreviateValue(label) });
    }
  };
  return { index, readCell, finish };
};

const createOverviewReader = (history, { header, firstRow, dateIndex }) => {
  const hasEntryCells = firstRow.cells.some(isEntryValue);
  const getCells = row =>
    hasEntryCells ? unwrapEntries(row.cells) : row.cells;
  const firstRowWidth = getFilledWidth(getCells(firstRow));
  const names = listColumnNames(header, firstRowWidth);
  const readCheckmark = createCheckmarkReader(history);
  const columns = names
    .map((name, index) =>
      createColumnReader(history, readCheckmark, { name, index }),
    )
    .filter(column => column.index !== dateIndex);
  let maxRowWidth = 0;

  const readRow = row => {
    if (isSameRow(row, header)) {
      return;
    }
    const { line } = row;
    const cells = getCells(row);
    assertRowWidth(
      { cells, line },
      Math.min(firstRowWidth, names.length),
      names.length,
    );
    maxRowWidth = Math.max(maxRowWidth, getFilledWidth(cells));
    columns.forEach(column => {
      const value = cells[column.index] ?? '';
      if (isFilledCell(value)) {
        column.readCell({ date: cells[dateIndex] ?? '', value }, line);
      }
    });
  };

  // Loop fills every cell, so an unused last column means that a name was split at a comma.
  const finish = () => {
    if (maxRowWidth < names.length) {
      throw new ImportError('loopNamesUnclear');
    }
    columns.forEach(column => column.finish());
  };
  return { format: 'loop', readRow, finish };
};

/**
 * Returns the reader of the overview, or null if `header` is not its header.
 * Throws for the other files of Loop's zip, which cannot be imported alone.
 */
export const openLoopOverview = (history, header, firstRow) => {
  if (isLoopHabitList(header) || isSingleHabitHeader(header)) {
    throw new ImportError('loopPartialFile');
  }
  const dateIndex = findColumnIndex(header, 'Date');
  if (dateIndex === -1 || !/\d/.test(firstRow?.cells[dateIndex] ?? '')) {
    return null;
  }
  const values = unwrapEntries(firstRow.cells).filter(
    (cell, index) => index !== dateIndex && isFilledCell(cell),
  );
  if (values.some(cell => SCORE.test(cell))) {
    throw new ImportError('loopPartialFile');
  }
  // Many unrelated tables have a Date column, so the first row's values decide.
  const loopValueCount = values.filter(isLoopValue).length;
  const isOverview = values.length === 0 || loopValueCount > values.length / 2;
  return isOverview
    ? createOverviewReader(history, { header, firstRow, dateIndex })
    : null;
};
