import {
  buildLoopZip,
  buildStreaksCsv,
  SAMPLE_HABITS,
} from '../../support/trackerFiles';
import {
  createEntry,
  listCompletedDates,
  readFile,
  readFirstHabit,
} from './trackerTestHelpers';

const formatLines = (...lines) =>
  ['task_id,title,entry_type,entry_date,entry_timestamp', ...lines].join('\n');

describe('a Streaks CSV', () => {
  test('gives completed days, rest days and notes', async () => {
    const { format, habits } = await readFile(buildStreaksCsv(SAMPLE_HABITS));
    const loopHabit = await readFirstHabit(buildLoopZip(SAMPLE_HABITS));
    expect(format).toBe('streaks');
    expect(habits[0].entries).toEqual(loopHabit.entries);
  });

  test('uses entry_date when the timestamp is on a later day', async () => {
    const habit = await readFirstHabit(
      formatLines('A,Row,completed_auto,20240301,2024-03-02T08:00:00Z'),
    );
    expect(listCompletedDates(habit)).toEqual(['2024-03-01']);
  });

  test.each([
    ['completed_manually', 'skipped_auto'],
    ['skipped_auto', 'completed_manually'],
    ['completed_manually', 'missed_auto'],
  ])(
    'completes a day that appears as %s and %s',
    async (firstType, secondType) => {
      const habit = await readFirstHabit(
        formatLines(
          `A,Row,${firstType},20240301,`,
          `A,Row,${secondType},20240301,`,
        ),
      );
      expect(habit.entries).toEqual([
        createEntry('2024-03-01', { completed: true }),
      ]);
    },
  );

  test('keeps two tasks with one title separate', async () => {
    const { habits } = await readFile(
      formatLines(
        'A,Row,completed_auto,20240301,',
        'B,Row,completed_auto,20240302,',
      ),
    );
    expect(habits.map(listCompletedDates)).toEqual([
      ['2024-03-01'],
      ['2024-03-02'],
    ]);
  });

  test('leaves out an unknown entry type, with a warning', async () => {
    const { habits, warnings } = await readFile(
      formatLines('A,Row,paused_auto,20240301,'),
    );
    expect(habits[0].entries).toEqual([]);
    expect(warnings).toEqual([
      { code: 'unknownEntryTypes', count: 1, line: 2, value: 'paused_auto' },
    ]);
  });
});
