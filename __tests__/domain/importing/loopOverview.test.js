import {
  buildLoopCheckmarksCsv,
  buildLoopZip,
  listLoopFiles,
  SAMPLE_HABITS,
} from '../../support/trackerFiles';
import {
  listCompletedDates,
  listNames,
  readError,
  readFile,
} from './trackerTestHelpers';

const listDatesByKey = ({ habits }) =>
  Object.fromEntries(
    habits.map(habit => [habit.key, listCompletedDates(habit)]),
  );

describe("Loop's root Checkmarks.csv", () => {
  test.each([false, true])(
    'gives the keys and days of the zip (isLegacy: %s)',
    async isLegacy => {
      const result = await readFile(
        buildLoopCheckmarksCsv(SAMPLE_HABITS, { isLegacy }),
      );
      const zipResult = await readFile(buildLoopZip(SAMPLE_HABITS));
      expect([result.format, zipResult.format]).toEqual(['loop', 'loop']);
      expect(listDatesByKey(result)).toEqual(listDatesByKey(zipResult));
    },
  );

  test('reads the unquoted Entry cells of version 2.0', async () => {
    const result = await readFile(
      'Date,Row,Swim,\n2024-03-01,Entry(timestamp=2024-03-01, value=-1),Entry(timestamp=2024-03-01, value=4000),\n',
    );
    expect(listDatesByKey(result)).toEqual({ Row: [], Swim: ['2024-03-01'] });
  });

  test('rejoins an unquoted name that contains a comma and a space', async () => {
    const result = await readFile('Date,Eat, slowly,Swim,\n2024-03-01,0,2,\n');
    expect(listDatesByKey(result)).toEqual({
      'Eat, slowly': [],
      Swim: ['2024-03-01'],
    });
  });

  test('is refused when its names cannot be matched to its columns', async () => {
    expect(
      await readError('Date,10,000 steps,Swim,\n2024-03-01,0,2,\n'),
    ).toEqual({ code: 'loopNamesUnclear' });
  });

  test('keeps two habits with one name separate, with a warning', async () => {
    const { habits, warnings } = await readFile(
      'Date,Row,Row,\n2024-03-01,2,0,\n',
    );
    expect(habits[0].key).not.toBe(habits[1].key);
    expect(warnings).toEqual([
      { code: 'repeatedNames', count: 1, name: 'Row' },
    ]);
  });

  test('gives habits with one name the same keys after they are reordered', async () => {
    const before = await readFile(
      'Date,Row,Row,\n2024-03-02,0,2,\n2024-03-01,2,0,\n',
    );
    const after = await readFile(
      'Date,Row,Row,\n2024-03-02,2,0,\n2024-03-01,0,2,\n',
    );
    expect(listDatesByKey(after)).toEqual(listDatesByKey(before));
  });

  test('leaves out an added text column, with a warning', async () => {
    const result = await readFile(
      'Date,Row,Weather\n2024-03-02,2,\n2024-03-01,2,Rain\n',
    );
    expect(listNames(result)).toEqual(['Row']);
    expect(result.warnings).toEqual([
      { code: 'columnsLeftOut', count: 1, name: 'Weather' },
    ]);
  });

  test.each([
    ['MAYBE', 'invalidLoopValue'],
    ['3.000', 'ambiguousNumber'],
  ])('is refused for the value %s', async (value, code) => {
    expect(
      await readError(`Date,Row,\n2024-03-02,2,\n2024-03-01,${value},\n`),
    ).toEqual({ code, line: 3, value });
  });
});

test.each([
  ['Habits.csv', listLoopFiles(SAMPLE_HABITS)['Habits.csv']],
  ['Scores.csv', 'Date,Row,\n2024-03-01,0.0000,\n'],
  ["a habit's Checkmarks.csv", 'Date,Value,Notes\n2024-03-01,YES_MANUAL,\n'],
])('%s alone is refused as part of a Loop export', async (_, text) => {
  expect(await readError(text)).toEqual({ code: 'loopPartialFile' });
});
