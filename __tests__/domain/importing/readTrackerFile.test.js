import {
  buildHabitBullCsv,
  buildLoopZip,
  generateHabits,
} from '../../support/trackerFiles';
import {
  formatHabitBullLines,
  listNames,
  readError,
  readFile,
  readFirstHabit,
  TODAY,
} from './trackerTestHelpers';

const readNames = names =>
  readFile(
    buildHabitBullCsv(
      names.map(name => ({ name, entries: [{ date: '2024-03-01' }] })),
    ),
  );

test.each([
  ['no bytes', '', 'emptyFile'],
  ['only white space', '\uFEFF \r\n', 'emptyFile'],
  ['a SQLite database', 'SQLite format 3\0\x10\0', 'databaseBackup'],
  [
    'an image',
    Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 0x10, 0x4a, 0x46),
    'notUtf8',
  ],
  [
    'Latin-1 text',
    Buffer.from(formatHabitBullLines('Café,,,2024-03-01,1,'), 'latin1'),
    'notUtf8',
  ],
  [
    'an unrelated table',
    'Date,Payee,Amount\n2024-03-01,Bakery,4\n',
    'unknownFormat',
  ],
  ['only a header', formatHabitBullLines(), 'noHabits'],
])('refuses %s', async (_, content, code) => {
  expect(await readError(content)).toEqual({ code });
});

describe('a name', () => {
  const longName = 'a'.repeat(60);

  test('supplies the emoji', async () => {
    expect((await readNames(['Cook 👩‍🍳 🍲'])).habits[0].emoji).toBe('👩‍🍳');
  });

  test('stays text', async () => {
    const names = ['007', 'true', '=1+1', '__proto__', '<b>Row</b>', '🚣'];
    expect(listNames(await readNames(names))).toEqual(names);
  });

  test('is shortened with a warning', async () => {
    const result = await readNames([`${longName}b`]);
    expect(listNames(result)).toEqual([longName]);
    expect(result.warnings).toEqual([
      { code: 'namesShortened', count: 1, limit: 60, name: longName },
    ]);
  });

  test('is the key at its full length', async () => {
    const names = [`${longName}b`, `${longName}c`];
    expect((await readNames(names)).habits.map(habit => habit.key)).toEqual(
      names,
    );
  });

  test('identifies one habit despite decomposed accents and no-break spaces', async () => {
    expect(
      listNames(await readNames(['Café walk', 'Cafe\u0301\u00A0walk'])),
    ).toEqual(['Café walk']);
  });
});

describe('a note', () => {
  test('is shortened before an emoji that does not fit, with a warning', async () => {
    const text = 'a'.repeat(139);
    const { habits, warnings } = await readFile(
      formatHabitBullLines(`Row,2024-03-01,1,${text}👩‍🍳`),
    );
    expect(habits[0].entries[0].note).toBe(text);
    expect(warnings).toEqual([
      { code: 'notesShortened', count: 1, limit: 140 },
    ]);
  });

  test('is joined to another note of the same day', async () => {
    const habit = await readFirstHabit(
      formatHabitBullLines('Row,2024-03-01,1,Dawn', 'Row,2024-03-01,0,Dusk'),
    );
    expect(habit.entries.map(entry => entry.note)).toEqual(['Dawn · Dusk']);
  });
});

test.each([
  ['zip', buildLoopZip],
  ['CSV', buildHabitBullCsv],
])(
  'reports the progress of a %s in small steps up to 1',
  async (_, buildFile) => {
    const fractions = [0];
    const file = buildFile(
      generateHabits({ habitCount: 4, dayCount: 1000, lastDay: TODAY }),
    );
    await readFile(file, {
      reportProgress: fraction => fractions.push(fraction),
    });
    const steps = fractions
      .slice(1)
      .map((fraction, index) => fraction - fractions[index]);
    expect(Math.min(...steps)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...steps)).toBeLessThan(0.2);
    expect(fractions.at(-1)).toBe(1);
  },
);
