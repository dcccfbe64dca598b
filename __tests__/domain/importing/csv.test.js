import { strFromU8 } from 'fflate';
import Papa from 'papaparse';
import {
  buildHabitBullCsv,
  buildLoopCheckmarksCsv,
  buildStreaksCsv,
  buildZip,
  generateHabits,
  listLoopFiles,
  SAMPLE_HABITS,
} from '../../support/trackerFiles';
import {
  formatHabitBullLines,
  readError,
  readFile,
  readFirstHabit,
  TODAY,
} from './trackerTestHelpers';

const reformatCsv = (text, options) =>
  Papa.unparse(Papa.parse(text, { delimiter: ',' }).data, options);

const SPREADSHEET_CHANGES = Object.entries({
  semicolons: text => reformatCsv(text, { delimiter: ';' }),
  tabs: text => reformatCsv(text, { delimiter: '\t' }),
  'quoted cells': text => reformatCsv(text, { quotes: true }),
  'a byte-order mark': text => `\uFEFF${text}`,
  'CRLF line ends': text => text.replace(/\n/g, '\r\n'),
  'CR line ends': text => text.replace(/\n/g, '\r'),
  'mixed line ends': text => text.replace('\n', '\r\n'),
  'no final line end': text => text.trimEnd(),
  'empty rows': text => text.replace(/\n/g, '\n\n,,\n  \n'),
  'trailing separators': text => text.replace(/\n/g, ',\n'),
  'a title': text => `My habits, 2024\n\n${text}`,
  'a separator hint': text => `sep=;\n${reformatCsv(text, { delimiter: ';' })}`,
  'upper-case keywords': text =>
    text.replace(/Date|Name|[a-z]+_[a-z]+/g, word => word.toUpperCase()),
  'lower-case keywords': text =>
    text.replace(/Value|[A-Z_]{4,}/g, word => word.toLowerCase()),
});

const createCsvBuilder = buildCsv => changeText =>
  changeText(strFromU8(buildCsv(SAMPLE_HABITS)));

const buildChangedZip = changeText =>
  buildZip(
    Object.fromEntries(
      Object.entries(listLoopFiles(SAMPLE_HABITS)).map(([path, text]) => [
        path,
        changeText(text),
      ]),
    ),
  );

describe.each([
  ['a HabitBull CSV', createCsvBuilder(buildHabitBullCsv)],
  ['a Streaks CSV', createCsvBuilder(buildStreaksCsv)],
  ["Loop's root Checkmarks.csv", createCsvBuilder(buildLoopCheckmarksCsv)],
  ['a Loop zip', buildChangedZip],
])('%s', (_, buildFile) => {
  test.each(SPREADSHEET_CHANGES)(
    'gives the same result with %s',
    async (__, changeText) => {
      expect(await readFile(buildFile(changeText))).toEqual(
        await readFile(buildFile(text => text)),
      );
    },
  );
});

describe('a file of many chunks', () => {
  const dayCount = 9000;
  const [{ entries }] = generateHabits({
    habitCount: 1,
    dayCount,
    lastDay: TODAY,
  });
  const lines = entries.map(({ date }) => `Row,${date},1,"🚣🚣🚣🚣🚣\n""é"""`);
  const text = formatHabitBullLines(...lines).replace(/\n/g, '\r\n');

  test('keeps rows and characters intact across chunk boundaries', async () => {
    const habit = await readFirstHabit(text);
    expect(habit.entries.map(entry => entry.note)).toEqual(
      Array(dayCount).fill('🚣🚣🚣🚣🚣 "é"'),
    );
  });

  test('counts the lines within quoted cells when it reports an error', async () => {
    expect(await readError(`${text}\r\nRow,soon,1,`)).toMatchObject({
      line: 2 * dayCount + 2,
    });
  });
});

test.each([
  ['Row,2024-03-02,1,"Calm', 'unmatchedQuote'],
  ['Row,2024-03-0', 'incompleteRow'],
  ['Row,2024-03-02,1,Calm, then windy', 'extraCells'],
  ['Row,2024-03-02,n/a,', 'invalidNumber'],
  ['Total,,12,', 'emptyDate'],
  [' ,2024-03-02,1,', 'emptyName'],
])('refuses the row %s as %s', async (line, code) => {
  expect(
    await readError(formatHabitBullLines('Row,2024-03-01,1,', line)),
  ).toMatchObject({ code, line: 3 });
});
