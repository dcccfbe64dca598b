import { strToU8, zipSync } from 'fflate';
import { HABIT_COLORS } from '../../../domain/habitColors';
import {
  buildLoopZip,
  buildZip,
  listLoopFiles,
  SAMPLE_HABITS,
} from '../../support/trackerFiles';
import {
  createEntry,
  listCompletedDates,
  listNames,
  readError,
  readFile,
  readFirstHabit,
} from './trackerTestHelpers';

const FILES = listLoopFiles(SAMPLE_HABITS);
const FERNS_PATH = '001 Water the ferns/Checkmarks.csv';
const AMOUNT_ENTRIES = [
  { date: '2024-03-01', amount: 2.4 },
  { date: '2024-03-02', amount: 2.5 },
  { date: '2024-03-03', amount: 2.6 },
];

const buildHabitZip = (fields, options) =>
  buildLoopZip([{ name: 'Row', entries: [], ...fields }], options);

const buildTargetZip = (type, options) =>
  buildHabitZip(
    { target: { type, value: 2.5 }, entries: AMOUNT_ENTRIES },
    options,
  );

const mapFiles = mapEntry =>
  Object.fromEntries(Object.entries(FILES).map(mapEntry));

const prefixPaths = directory =>
  mapFiles(([path, text]) => [`${directory}/${path}`, text]);

describe('a Loop zip', () => {
  test('gives each habit its settings, days and notes', async () => {
    expect(await readFirstHabit(buildLoopZip(SAMPLE_HABITS))).toEqual({
      key: 'Water the ferns',
      name: 'Water the ferns',
      emoji: '🌱',
      kind: 'build',
      color: HABIT_COLORS.sage,
      goalCount: 3,
      goalPeriod: 'week',
      archived: false,
      entries: [
        createEntry('2024-03-04', {
          completed: true,
          note: 'New frond, at "last"',
        }),
        createEntry('2024-03-05', { rest: true }),
        createEntry('2024-03-06', { note: 'Away in Málaga' }),
        createEntry('2024-03-18', { completed: true }),
      ],
    });
  });

  test('is read without headers before version 2.3.1', async () => {
    const habit = await readFirstHabit(
      buildLoopZip(SAMPLE_HABITS, { isLegacy: true }),
    );
    expect(listCompletedDates(habit)).toEqual(['2024-03-04', '2024-03-18']);
  });

  test('keeps a habit whose checkmark file is empty', async () => {
    expect(
      await readFirstHabit(buildHabitZip({}, { isLegacy: true })),
    ).toMatchObject({ name: 'Row', entries: [] });
  });

  test('joins directories to habits by number, not by name', async () => {
    const { habits } = await readFile(
      buildLoopZip([
        { name: '散歩', entries: [{ date: '2024-03-01' }] },
        { name: '読書', entries: [{ date: '2024-03-02' }] },
      ]),
    );
    expect(habits.map(listCompletedDates)).toEqual([
      ['2024-03-01'],
      ['2024-03-02'],
    ]);
  });

  test.each(['YES_AUTO', '1', 'NO', '0', 'UNKNOWN', '-1'])(
    'gives no entry for the value %s',
    async value => {
      const zip = buildZip({ ...FILES, [FERNS_PATH]: `2024-03-01,${value}\n` });
      expect((await readFirstHabit(zip)).entries).toEqual([]);
    },
  );

  test.each([
    [[1, 1], 7, 'week'],
    [[2, 3], 5, 'week'],
    [[1, 90], 1, 'week'],
    [[10, 30], 10, 'month'],
    [[4, 31], 4, 'month'],
  ])(
    'maps the frequency %j to %i a %s',
    async (frequency, goalCount, goalPeriod) => {
      expect(await readFirstHabit(buildHabitZip({ frequency }))).toMatchObject({
        goalCount,
        goalPeriod,
      });
    },
  );

  test.each([
    ['#FF8F00', 'amber'],
    ['#1976D2', 'cobalt'],
    ['#aaaaaa', 'slate'],
  ])('maps the color %s to %s', async (color, colorName) => {
    expect((await readFirstHabit(buildHabitZip({ color }))).color).toBe(
      HABIT_COLORS[colorName],
    );
  });

  test('keeps a habit archived', async () => {
    expect(
      (await readFirstHabit(buildHabitZip({ archived: true }))).archived,
    ).toBe(true);
  });

  test('gives the same result inside a parent directory', async () => {
    expect(await readFile(buildZip(prefixPaths('Loop export')))).toEqual(
      await readFile(buildZip(FILES)),
    );
  });

  test('leaves out, with a warning, a listed habit that was not exported', async () => {
    const result = await readFile(
      buildZip({
        'Habits.csv': FILES['Habits.csv'],
        [FERNS_PATH]: FILES[FERNS_PATH],
      }),
    );
    expect(listNames(result)).toEqual(['Water the ferns']);
    expect(result.warnings).toEqual([
      { code: 'habitsWithoutHistory', count: 1, name: 'Études 🎹' },
    ]);
  });
});

describe('a numerical Loop habit', () => {
  test('is completed at or above an AT_LEAST target', async () => {
    const habit = await readFirstHabit(buildTargetZip('AT_LEAST'));
    expect(listCompletedDates(habit)).toEqual(['2024-03-02', '2024-03-03']);
  });

  test('is a break habit with a slip above an AT_MOST target', async () => {
    const habit = await readFirstHabit(buildTargetZip('AT_MOST'));
    expect(habit.kind).toBe('break');
    expect(listCompletedDates(habit)).toEqual(['2024-03-03']);
  });

  test('is completed by any amount before version 2.3.1', async () => {
    const habit = await readFirstHabit(
      buildTargetZip('AT_LEAST', { isLegacy: true }),
    );
    expect(listCompletedDates(habit)).toHaveLength(3);
  });

  test('warns that its amounts are left out', async () => {
    expect((await readFile(buildTargetZip('AT_LEAST'))).warnings).toEqual([
      { code: 'amountsLeftOut', count: 2 },
      { code: 'amountsBelowTarget', count: 1 },
    ]);
  });
});

describe('a zip is refused', () => {
  test('when it is truncated', async () => {
    expect(await readError(buildZip(FILES).slice(0, -30))).toEqual({
      code: 'damagedZip',
    });
  });

  test('when a file does not match its checksum', async () => {
    const zip = zipSync(
      mapFiles(([path, text]) => [path, strToU8(text)]),
      { level: 0 },
    );
    zip.set(strToU8('2023'), Buffer.from(zip).indexOf('2024-03-18'));
    expect(await readError(zip)).toEqual({ code: 'damagedZip' });
  });

  test.each([
    [
      'without Habits.csv',
      { 'xl/workbook.xml': '<workbook/>' },
      { code: 'unknownZip' },
    ],
    [
      'with two exports',
      { ...prefixPaths('old'), ...prefixPaths('new') },
      { code: 'severalLoopExports' },
    ],
    [
      'with unknown columns',
      { ...FILES, 'Habits.csv': 'Id,Title\n1,Row\n' },
      { code: 'unknownLoopColumns', file: 'Habits.csv' },
    ],
    [
      'with an unlisted habit',
      { ...FILES, '009 Row/Checkmarks.csv': '' },
      { code: 'unlistedLoopHabit', file: '009 Row/Checkmarks.csv' },
    ],
    [
      'with an unknown habit type',
      {
        ...FILES,
        'Habits.csv': FILES['Habits.csv'].replace('YES_NO', 'TIMER'),
      },
      {
        code: 'unreadableZipLine',
        file: 'Habits.csv',
        line: 2,
        value: 'TIMER',
      },
    ],
    [
      'with an invalid date in a first row',
      { ...FILES, [FERNS_PATH]: '2024-02-30,2\n2024-02-28,2\n' },
      {
        code: 'unreadableZipLine',
        file: FERNS_PATH,
        line: 1,
        value: '2024-02-30',
      },
    ],
    [
      'with an empty date',
      { ...FILES, [FERNS_PATH]: 'Date,Value\n,2\n' },
      { code: 'emptyZipCell', file: FERNS_PATH, line: 2, value: '' },
    ],
  ])('%s', async (_, files, expectedError) => {
    expect(await readError(buildZip(files))).toEqual(expectedError);
  });
});
