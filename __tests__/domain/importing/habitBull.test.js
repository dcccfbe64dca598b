import { buildHabitBullCsv, SAMPLE_HABITS } from '../../support/trackerFiles';
import {
  createEntry,
  formatHabitBullLines,
  listCompletedDates,
  listNames,
  readError,
  readFile,
  readFirstHabit,
} from './trackerTestHelpers';

const readValue = value =>
  readFirstHabit(formatHabitBullLines(`Row,2024-03-01,"${value}",`));

describe('a HabitBull CSV', () => {
  test('gives one habit for each name', async () => {
    const result = await readFile(buildHabitBullCsv(SAMPLE_HABITS));
    expect(result.format).toBe('habitbull');
    expect(listNames(result)).toEqual(['Water the ferns', 'Études 🎹']);
  });

  test.each(['1', '30', '0.5', '0,5', '1,200', '1 200,5', '1E+02'])(
    'completes a day with the value %s',
    async value => {
      expect(listCompletedDates(await readValue(value))).toEqual([
        '2024-03-01',
      ]);
    },
  );

  test.each(['0', '', '-2000000000', '-2E+09', '−1'])(
    'gives no entry for the value "%s"',
    async value => {
      expect((await readValue(value)).entries).toEqual([]);
    },
  );

  test('merges repeated rows into one entry', async () => {
    const line = 'Row,2024-03-01,1,Calm water';
    expect(
      (await readFirstHabit(formatHabitBullLines(line, line))).entries,
    ).toEqual([
      createEntry('2024-03-01', { completed: true, note: 'Calm water' }),
    ]);
  });

  test('warns that amounts are left out', async () => {
    const { warnings } = await readFile(
      formatHabitBullLines('Row,2024-03-01,30,', 'Row,2024-03-02,1,'),
    );
    expect(warnings).toEqual([{ code: 'amountsWithoutTarget', count: 1 }]);
  });

  test('is refused without its Value column', async () => {
    expect(await readError('HabitName,CalendarDate\nRow,2024-03-01')).toEqual({
      code: 'absentColumn',
      column: 'Value',
    });
  });
});
