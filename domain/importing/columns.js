import { isFilledCell } from './csv';
import { createLineError, ImportError } from './ImportError';

const KEYWORD_PUNCTUATION = /[\s_?.-]/g;

/** Folds a column name or a keyword, so that "Entry Date" equals "entry_date". */
export const foldKeyword = text =>
  text.normalize('NFKC').toLowerCase().replace(KEYWORD_PUNCTUATION, '');

export const findColumnIndex = (header, columnName) =>
  header.cells.map(foldKeyword).indexOf(foldKeyword(columnName));

export const hasColumns = (header, columnNames) =>
  columnNames.every(columnName => findColumnIndex(header, columnName) !== -1);

/** Returns the number of cells up to and including the last filled one. */
export const getFilledWidth = cells => {
  let width = cells.length;
  while (width > 0 && !isFilledCell(cells[width - 1])) {
    width -= 1;
  }
  return width;
};

export const isSameRow = (row, otherRow) =>
  row.cells.every((cell, index) => cell === otherRow.cells[index]);

/** Refuses a row with fewer than `minWidth` cells, or with content past `maxWidth` cells. */
export const assertRowWidth = ({ cells, line }, minWidth, maxWidth) => {
  if (cells.length < minWidth) {
    throw createLineError('incompleteRow', line, cells.join(', '));
  }
  if (cells.length > maxWidth && getFilledWidth(cells) > maxWidth) {
    throw createLineError(
      'extraCells',
      line,
      cells.slice(maxWidth).find(isFilledCell),
    );
  }
};

/**
 * Returns the `readRow` of a table whose columns are found by name. `required`
 * and `optional` map field names to column names. `readRecord(record, line)`
 * receives the trimmed fields of each data row; an absent cell is ''.
 */
export const createRecordReader = (
  header,
  { required, optional },
  readRecord,
) => {
  const requiredIndexes = Object.values(required).map(column => {
    const index = findColumnIndex(header, column);
    if (index === -1) {
      throw new ImportError('absentColumn', { column });
    }
    return index;
  });
  const minWidth = Math.max(...requiredIndexes) + 1;
  const maxWidth = getFilledWidth(header.cells);
  const fields = Object.entries({ ...required, ...optional }).map(
    ([name, column]) => ({ name, index: findColumnIndex(header, column) }),
  );

  return row => {
    // The header repeats where several exports were concatenated.
    if (isSameRow(row, header)) {
      return;
    }
    assertRowWidth(row, minWidth, maxWidth);
    const record = {};
    fields.forEach(({ name, index }) => {
      record[name] = row.cells[index]?.trim() ?? '';
    });
    readRecord(record, row.line);
  };
};
