import { strToU8, Zip, ZipDeflate } from 'fflate';
import Papa from 'papaparse';
import { listDays, toDateKey } from '../../domain/days';

/*
 * Builders of other trackers' export files. Each returns a Uint8Array.
 *
 * A habit is `{ name, entries }`. Loop's zip also uses its optional `color`,
 * `frequency` ([count, days]), `archived` and `target` ({ type, value }).
 * An entry is `{ date, status, amount, note }`, where only the date key is
 * required and `status` is 'completed' (the default), 'rest' or 'blank'.
 */

const STATUS_CELLS = {
  completed: {
    loopWord: 'YES_MANUAL',
    loopNumber: 2,
    habitBull: 1,
    streaks: 'completed_manually',
  },
  rest: {
    loopWord: 'SKIP',
    loopNumber: 3,
    habitBull: 0,
    streaks: 'skipped_manually',
  },
  blank: {
    loopWord: 'NO',
    loopNumber: 0,
    habitBull: 0,
    streaks: 'missed_auto',
  },
};
const ABSENT_CELLS = { loopWord: 'UNKNOWN', loopNumber: -1 };

/** 2 habits with 5 completed days, 2 notes and 1 rest day. HabitBull has no rest days. */
export const SAMPLE_HABITS = [
  {
    name: 'Water the ferns',
    color: '#388E3C',
    frequency: [3, 7],
    entries: [
      { date: '2024-03-04', note: 'New frond, at "last"' },
      { date: '2024-03-05', status: 'rest' },
      { date: '2024-03-06', status: 'blank', note: 'Away in Málaga' },
      { date: '2024-03-18' },
    ],
  },
  {
    name: 'Études 🎹',
    color: '#8E24AA',
    entries: [
      { date: '2024-03-04' },
      { date: '2024-03-13', status: 'blank' },
      { date: '2024-03-17' },
      { date: '2024-03-18' },
    ],
  },
];

/** Returns `habitCount` habits, each completed on the `dayCount` days up to `lastDay`, with a note on every tenth. */
export const generateHabits = ({ habitCount, dayCount, lastDay }) => {
  const entries = listDays({
    first: lastDay - dayCount + 1,
    last: lastDay,
  }).map((day, index) => ({
    date: toDateKey(day),
    note: index % 10 === 0 ? `Café, then lap ${index}` : undefined,
  }));
  return Array.from({ length: habitCount }, (_, index) => ({
    name: `Habit ${index + 1}`,
    entries,
  }));
};

const getStatusCells = entry =>
  entry ? STATUS_CELLS[entry.status ?? 'completed'] : ABSENT_CELLS;

const formatCsv = rows =>
  rows.length === 0 ? '' : `${Papa.unparse(rows, { newline: '\n' })}\n`;

/** Zips `{ path: text }` with data descriptors, as Loop does. */
export const buildZip = textsByPath => {
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });
  for (const [path, text] of Object.entries(textsByPath)) {
    const file = new ZipDeflate(path);
    file.mtime = new Date(2024, 2, 20);
    zip.add(file);
    file.push(strToU8(text), true);
  }
  zip.end();
  return Uint8Array.from(chunks.flatMap(chunk => Array.from(chunk)));
};

const formatLoopValue = (entry, isLegacy) => {
  if (entry?.amount !== undefined) {
    return Math.round(entry.amount * 1000);
  }
  return getStatusCells(entry)[isLegacy ? 'loopNumber' : 'loopWord'];
};

const formatLoopPosition = index => String(index + 1).padStart(3, '0');

const toLoopHabitRecord = (habit, index, isLegacy) => {
  const {
    name,
    target,
    frequency = [1, 1],
    color = '#00897B',
    archived = false,
  } = habit;
  const identity = { Position: formatLoopPosition(index), Name: name };
  if (isLegacy) {
    return {
      ...identity,
      Question: '',
      Description: '',
      NumRepetitions: frequency[0],
      Interval: frequency[1],
      Color: color,
    };
  }
  return {
    ...identity,
    Type: target ? 'NUMERICAL' : 'YES_NO',
    Question: '',
    Description: '',
    FrequencyNumerator: frequency[0],
    FrequencyDenominator: frequency[1],
    Color: color,
    Unit: '',
    'Target Type': target?.type,
    'Target Value': target?.value,
    'Archived?': archived,
  };
};

const formatLoopEntries = (entries, isLegacy) => {
  const newestFirst = [...entries].reverse();
  return formatCsv(
    isLegacy
      ? newestFirst.map(entry => [entry.date, formatLoopValue(entry, true)])
      : [
          ['Date', 'Value', 'Notes'],
          ...newestFirst.map(entry => [
            entry.date,
            formatLoopValue(entry, false),
            entry.note,
          ]),
        ],
  );
};

// Loop quotes nothing in this file, and ends every line with a comma.
const formatLoopOverview = (habits, isLegacy) => {
  const entryMaps = habits.map(
    habit => new Map(habit.entries.map(entry => [entry.date, entry])),
  );
  const dates = new Set(
    entryMaps.flatMap(entriesByDate => [...entriesByDate.keys()]),
  );
  const rows = [...dates]
    .sort()
    .reverse()
    .map(date => [
      date,
      ...entryMaps.map(entriesByDate =>
        formatLoopValue(entriesByDate.get(date), isLegacy),
      ),
    ]);
  return [['Date', ...habits.map(habit => habit.name)], ...rows]
    .map(cells => `${cells.join(',')},\n`)
    .join('');
};

/** Returns the files of Loop's zip as `{ path: text }`. `isLegacy` selects the format of Loop 2.2 over that of 2.3.1. */
export const listLoopFiles = (habits, { isLegacy = false } = {}) => ({
  'Habits.csv': formatCsv(
    habits.map((habit, index) => toLoopHabitRecord(habit, index, isLegacy)),
  ),
  ...Object.fromEntries(
    habits.map(({ name, entries }, index) => [
      `${formatLoopPosition(index)} ${name.replace(/[^\w .-]/g, '').trim()}/Checkmarks.csv`,
      formatLoopEntries(entries, isLegacy),
    ]),
  ),
  'Checkmarks.csv': formatLoopOverview(habits, isLegacy),
});

export const buildLoopZip = (habits, options) =>
  buildZip(listLoopFiles(habits, options));

export const buildLoopCheckmarksCsv = (habits, { isLegacy = false } = {}) =>
  strToU8(formatLoopOverview(habits, isLegacy));

const buildEntryCsv = (habits, toRecord) =>
  strToU8(
    formatCsv(
      habits.flatMap((habit, index) =>
        habit.entries.map(entry => toRecord(entry, habit, index)),
      ),
    ),
  );

/** `formatDate` maps a date key to its spelling in the file. */
export const buildHabitBullCsv = (
  habits,
  { formatDate = dateKey => dateKey } = {},
) =>
  buildEntryCsv(habits, (entry, habit) => ({
    HabitName: habit.name,
    HabitDescription: '',
    HabitCategory: 'Home',
    CalendarDate: formatDate(entry.date),
    Value: entry.amount ?? getStatusCells(entry).habitBull,
    CommentText: entry.note,
  }));

export const buildStreaksCsv = habits =>
  buildEntryCsv(habits, (entry, habit, habitIndex) => ({
    task_id: `T${habitIndex + 1}`,
    title: habit.name,
    icon: 'ic_leaf',
    entry_type: getStatusCells(entry).streaks,
    entry_date: entry.date.replace(/-/g, ''),
    entry_timestamp: `${entry.date}T19:30:00Z`,
    quantity: 0,
    page: 0,
    notes: entry.note,
  }));
