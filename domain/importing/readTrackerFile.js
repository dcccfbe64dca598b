import { buildHabits } from './buildHabits';
import { readCsv } from './csv';
import { openHabitBullTable } from './habitBull';
import { createHistory } from './history';
import { ImportError } from './ImportError';
import { assertFileSize } from './limits';
import { assertLineCount } from './lineLimit';
import { openLoopOverview } from './loopOverview';
import { readLoopZip } from './loopZip';
import { scaleProgress } from './progress';
import { openStreaksTable } from './streaks';

const ZIP_SIGNATURE = 'PK\x03\x04';
const SQLITE_SIGNATURE = 'SQLite format 3\0';
const PARSING_SHARE = 0.8;

const hasSignature = (bytes, signature) =>
  String.fromCharCode(...bytes.subarray(0, signature.length)) === signature;

const readTrackerCsv = async (bytes, history, reportProgress) => {
  await assertLineCount([bytes], reportProgress);
  const openTable = (row, nextRow) =>
    openHabitBullTable(history, row) ??
    openStreaksTable(history, row) ??
    openLoopOverview(history, row, nextRow);
  return readCsv(bytes, openTable, reportProgress);
};

/**
 * Reads an export of Loop, HabitBull or Streaks, recognized by its content.
 * Resolves to `{ format, habits, warnings }` or rejects with an ImportError.
 *
 * `dateOrder` ('dayFirst' or 'monthFirst') answers an earlier 'ambiguousDates'
 * error. `today` is a day number. `reportProgress(fraction)` is awaited between
 * short units of work.
 */
export const readTrackerFile = async (
  bytes,
  { dateOrder, today, reportProgress },
) => {
  assertFileSize(bytes.length);
  if (hasSignature(bytes, SQLITE_SIGNATURE)) {
    throw new ImportError('databaseBackup');
  }
  const history = createHistory();
  const readFile = hasSignature(bytes, ZIP_SIGNATURE)
    ? readLoopZip
    : readTrackerCsv;
  const { format } = await readFile(
    bytes,
    history,
    scaleProgress(reportProgress, 0, PARSING_SHARE),
  );
  const habits = await buildHabits(history, {
    dateOrder,
    today,
    reportProgress: scaleProgress(reportProgress, PARSING_SHARE, 1),
  });
  await reportProgress(1);
  return { format, habits, warnings: history.listWarnings() };
};
