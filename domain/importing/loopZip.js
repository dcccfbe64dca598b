import { createRecordReader, hasColumns } from './columns';
import { readCsv } from './csv';
import { isDateCell } from './dateCells';
import { abbreviateValue, ImportError } from './ImportError';
import { assertHabitCount } from './limits';
import { assertLineCount } from './lineLimit';
import { openLoopHabitList } from './loopHabitList';
import { createCheckmarkReader, isLoopValue } from './loopValues';
import { getStepProgress, scaleProgress } from './progress';
import { listZipFiles, unpackZipFiles } from './zipArchive';

// An export that was unpacked and zipped again has a parent directory.
const HABIT_LIST_PATH = /(?:^|[/\\])Habits\.csv$/i;
const CHECKMARKS_PATH = /^(\d+)[^/\\]*[/\\]Checkmarks\.csv$/i;

const CHECKMARK_COLUMNS = {
  required: { date: 'Date', value: 'Value' },
  optional: { note: 'Notes' },
};
// Before Loop 2.3.1 a habit's Checkmarks.csv has no header.
const IMPLICIT_HEADER = { cells: ['Date', 'Value'] };

const findHabitListFile = files => {
  const matches = files.filter(file => HABIT_LIST_PATH.test(file.name));
  if (matches.length !== 1) {
    throw new ImportError(
      matches.length === 0 ? 'unknownZip' : 'severalLoopExports',
    );
  }
  return matches[0];
};

/** Directory names lose their non-ASCII characters, so only their number identifies a habit. */
const listCheckmarkFiles = (files, habitListFile) => {
  const rootPath = habitListFile.name.slice(0, -'Habits.csv'.length);
  return files
    .filter(file => file.name.startsWith(rootPath))
    .flatMap(file => {
      const match = CHECKMARKS_PATH.exec(file.name.slice(rootPath.length));
      return match ? [{ ...file, position: Number(match[1]) }] : [];
    });
};

const openCheckmarkTable = (row, readRecord) => {
  const isHeader = hasColumns(row, IMPLICIT_HEADER.cells);
  const [date, value = ''] = row.cells;
  // Either cell suffices, so that a first row with one invalid cell is reported and not ignored as a title.
  const isDataRow =
    isDateCell(date) || (/^\d/.test(date) && isLoopValue(value));
  if (!isHeader && !isDataRow) {
    return null;
  }
  const header = isHeader ? row : IMPLICIT_HEADER;
  return { readRow: createRecordReader(header, CHECKMARK_COLUMNS, readRecord) };
};

/** Restates an error about one CSV as an error about that `file` within the zip. */
const toZipError = (error, file) => {
  if (['unknownFormat', 'emptyFile'].includes(error.code)) {
    return new ImportError('unknownLoopColumns', { file });
  }
  if (error.details?.line !== undefined) {
    const { line, value } = error.details;
    const code = value === '' ? 'emptyZipCell' : 'unreadableZipLine';
    return new ImportError(code, { file, line, value });
  }
  return error;
};

/** Adds the habits that have a checkmark file, and returns `{ habit, target }` by position. */
const addHabits = (history, definitionsByPosition, checkmarkFiles) => {
  const unlistedFile = checkmarkFiles.find(
    file => !definitionsByPosition.has(file.position),
  );
  if (unlistedFile) {
    throw new ImportError('unlistedLoopHabit', { file: unlistedFile.name });
  }
  const exportedPositions = new Set(checkmarkFiles.map(file => file.position));
  const habitsByPosition = new Map();
  definitionsByPosition.forEach((definition, position) => {
    // Loop's export of a single habit still lists every habit in Habits.csv.
    if (exportedPositions.has(position)) {
      const habit = history.findOrAddHabit(position, definition);
      habitsByPosition.set(position, { habit, target: definition.target });
    } else {
      history.addWarning('habitsWithoutHistory', {
        name: abbreviateValue(definition.name),
      });
    }
  });
  return habitsByPosition;
};

/** Reads Loop's zip of CSV files into `history`. */
export const readLoopZip = async (bytes, history, reportProgress) => {
  const files = listZipFiles(bytes);
  const habitListFile = findHabitListFile(files);
  const checkmarkFiles = listCheckmarkFiles(files, habitListFile);
  assertHabitCount(checkmarkFiles.length);
  const contentsByName = await unpackZipFiles(
    bytes,
    [habitListFile, ...checkmarkFiles],
    scaleProgress(reportProgress, 0, 0.2),
  );
  const readFile = ({ name }, openTable, reportFileProgress) =>
    readCsv(contentsByName.get(name), openTable, reportFileProgress).catch(
      error => {
        throw toZipError(error, name);
      },
    );

  const { definitionsByPosition } = await readFile(
    habitListFile,
    openLoopHabitList,
    scaleProgress(reportProgress, 0.2, 0.25),
  );
  const habitsByPosition = addHabits(
    history,
    definitionsByPosition,
    checkmarkFiles,
  );

  const readCheckmark = createCheckmarkReader(history);
  const reportCheckmarkProgress = scaleProgress(reportProgress, 0.25, 1);
  const filledFiles = checkmarkFiles.filter(file => file.byteCount > 0);
  await assertLineCount(
    filledFiles.map(file => contentsByName.get(file.name)),
    reportCheckmarkProgress,
  );
  for (const [index, file] of filledFiles.entries()) {
    const loopHabit = habitsByPosition.get(file.position);
    const readRecord = (record, line) => readCheckmark(loopHabit, record, line);
    await readFile(
      file,
      row => openCheckmarkTable(row, readRecord),
      getStepProgress(reportCheckmarkProgress, index, filledFiles.length),
    );
  }
  return { format: 'loop' };
};
