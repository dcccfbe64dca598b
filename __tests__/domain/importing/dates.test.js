import { parseDateKey } from '../../../domain/days';
import {
  formatHabitBullLines,
  listCompletedDates,
  readError,
  readFile,
  readFirstHabit,
} from './trackerTestHelpers';

const formatFile = dates =>
  formatHabitBullLines(...dates.map(date => `Row,"${date}",1,`));

const readDates = async (dates, options) =>
  listCompletedDates(await readFirstHabit(formatFile(dates), options));

test.each([
  '2024-03-15',
  '2024/3/15',
  '2024. 3. 15.',
  '2024年3月15日',
  '20240315',
  '20,240,315',
  '2.0240315E+07',
  '15/03/2024',
  '3/15/2024',
  '15.03.2024',
  '3/15/24',
  '15 Mar 2024',
  '15-MAR-24',
  'Friday, March 15, 2024',
  '45366',
  '3/15/2024 12:00:00 AM',
  '2024-03-15T23:30:00-08:00',
])('reads the date spelling %s', async date => {
  expect(await readDates([date])).toEqual(['2024-03-15']);
});

test.each([
  '2023-02-29',
  '13/13/2024',
  '24-03-15',
  '15 Mai 2024',
  '20240',
  '2.02403E+07',
  'yesterday',
])('refuses the date %s', async value => {
  expect(await readError(formatFile([value]))).toEqual({
    code: 'invalidDate',
    line: 2,
    value,
  });
});

test('warns how a two-digit year is read', async () => {
  expect((await readFile(formatFile(['15/03/24']))).warnings).toEqual([
    { code: 'shortYears', count: 1, value: '15/03/24', year: 2024 },
  ]);
});

test('leaves out days that cannot be edited, with a warning', async () => {
  const { habits, warnings } = await readFile(
    formatFile(['1899-12-31', '1900-01-01', '2025-03-20', '2025-03-21']),
  );
  expect(listCompletedDates(habits[0])).toEqual(['1900-01-01', '2025-03-20']);
  expect(warnings).toEqual([{ code: 'daysOutOfRange', count: 2 }]);
});

describe('the order of day and month', () => {
  test('is requested, with both readings, when no date decides it', async () => {
    expect(await readError(formatFile(['1/1/2024', '1/2/2024']))).toEqual({
      code: 'ambiguousDates',
      value: '1/2/2024',
      dayFirst: parseDateKey('2024-02-01'),
      monthFirst: parseDateKey('2024-01-02'),
    });
  });

  test('is not requested when both readings are equal', async () => {
    expect(await readDates(['2/2/2024'])).toEqual(['2024-02-02']);
  });

  test.each([
    ['dayFirst', '2024-02-01'],
    ['monthFirst', '2024-01-02'],
  ])('follows the dateOrder %s', async (dateOrder, expectedDate) => {
    expect(await readDates(['1/2/2024'], { dateOrder })).toEqual([
      expectedDate,
    ]);
  });

  test('is inferred from a later date', async () => {
    expect(await readDates(['1/2/2024', '13/2/2024'])).toEqual([
      '2024-02-01',
      '2024-02-13',
    ]);
  });

  test('must be the same throughout the file', async () => {
    expect(await readError(formatFile(['13/2/2024', '2/14/2024']))).toEqual({
      code: 'mixedDateOrders',
      line: 3,
      value: '2/14/2024',
      otherValue: '13/2/2024',
    });
  });
});
