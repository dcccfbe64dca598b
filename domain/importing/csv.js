import Papa from 'papaparse';
import { createLineError, ImportError } from './ImportError';
import { getStepProgress, visitInBatches } from './progress';
import { openTextChunks } from './textChunks';

/*
 * A "row" is `{ cells, line }`, where `line` is the 1-based line on which it
 * starts. A "reader" is `{ readRow, finish }`: `readRow` receives every
 * non-empty row of a table, its header included, and the optional `finish` is
 * called after the last.
 */

const MAX_ROW_LENGTH = 1024 * 1024;
const MAX_PREAMBLE_ROWS = 50;
const DELIMITERS = [',', ';', '\t', '|'];
const BYTE_ORDER_MARKS = /^\uFEFF+/;
// A CR at the end of a chunk may be the first half of a CRLF.
const LINE_ENDS = /\r\n|\r(?!$)/g;

const countLineEnds = (text, start, end) => {
  let count = 0;
  let index = text.indexOf('\n', start);
  while (index !== -1 && index < end) {
    count += 1;
    index = text.indexOf('\n', index + 1);
  }
  return count;
};

const parseRows = (text, { delimiter, firstLine, maxRowCount }) => {
  const rows = [];
  let line = firstLine;
  let offset = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
    step: ({ data, errors, meta }) => {
      rows.push({
        cells: data,
        line,
        offset,
        hasQuoteError: errors.length > 0,
      });
      line += countLineEnds(text, offset, meta.cursor);
      offset = meta.cursor;
    },
  });
  return rows;
};

export const isFilledCell = cell => cell.trim() !== '';

const isFilledRow = row => row.cells.some(isFilledCell);

const createQuoteError = ({ cells, line }) =>
  createLineError('unmatchedQuote', line, cells.join(', '));

const findTable = (text, openTable) => {
  const candidates = DELIMITERS.flatMap(delimiter => {
    const rows = parseRows(text, {
      delimiter,
      firstLine: 1,
      maxRowCount: MAX_PREAMBLE_ROWS,
    }).filter(isFilledRow);
    return rows.map((row, index) => ({
      delimiter,
      row,
      nextRow: rows[index + 1],
    }));
  }).sort((first, second) => first.row.line - second.row.line);

  for (const { delimiter, row, nextRow } of candidates) {
    const reader = openTable(row, nextRow);
    if (reader) {
      return { delimiter, reader, firstLine: row.line };
    }
  }
  throw new ImportError(text.trim() === '' ? 'emptyFile' : 'unknownFormat');
};

/**
 * Streams the UTF-8 CSV in `bytes` through a reader, and resolves to that
 * reader. `openTable(row, nextRow)` is called for the leading rows until it
 * returns a reader instead of null. The rows above that one are ignored.
 */
export const readCsv = async (bytes, openTable, reportProgress) => {
  const { chunkCount, decodeChunk } = openTextChunks(bytes);
  let table = null;
  let remainder = { text: '', line: 1 };

  const readRow = row => {
    if (row.line < table.firstLine) {
      return;
    }
    if (row.hasQuoteError) {
      throw createQuoteError(row);
    }
    table.reader.readRow(row);
  };

  for (let index = 0; index < chunkCount; index += 1) {
    const isLastChunk = index === chunkCount - 1;
    const text = (
      remainder.text +
      decodeChunk(index) +
      (isLastChunk ? '\n' : '')
    )
      .replace(BYTE_ORDER_MARKS, '')
      .replace(LINE_ENDS, '\n');
    table = table ?? findTable(text, openTable);
    const rows = parseRows(text, {
      delimiter: table.delimiter,
      firstLine: remainder.line,
    });

    // The last row of a chunk may continue in the next chunk.
    if (!isLastChunk && rows.length > 0) {
      const partialRow = rows.pop();
      remainder = {
        text: text.slice(partialRow.offset),
        line: partialRow.line,
      };
      if (remainder.text.length > MAX_ROW_LENGTH) {
        throw createQuoteError(partialRow);
      }
    }

    const reportChunkProgress = getStepProgress(
      reportProgress,
      index,
      chunkCount,
    );
    await reportChunkProgress(0);
    await visitInBatches(
      rows.filter(isFilledRow),
      readRow,
      reportChunkProgress,
    );
  }
  table.reader.finish?.();
  return table.reader;
};
