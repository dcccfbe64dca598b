import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { isEditableDay } from '../../../domain/days';
import { HABIT_COLORS } from '../../../domain/habitColors';
import {
  listEmoji,
  MAX_NAME_LENGTH,
  normalizeNote,
  normalizeText,
} from '../../../domain/text';
import {
  buildHabitBullCsv,
  buildLoopCheckmarksCsv,
  buildLoopZip,
  buildStreaksCsv,
  listLoopFiles,
  SAMPLE_HABITS,
} from '../../support/trackerFiles';
import { TODAY, readError, readFile } from './trackerTestHelpers';

const RUN_OPTIONS = { numRuns: 300 };

const byteArbitrary = fc.oneof(
  fc.nat(255),
  fc.constantFrom(...strToU8(',;"\r\n -/.0139')),
);

const createMutationArbitrary = bytes => {
  const editArbitrary = fc.tuple(
    fc.noBias(fc.nat(bytes.length)),
    fc.nat(3),
    fc.array(byteArbitrary, { maxLength: 3 }),
  );
  return fc.array(editArbitrary, { minLength: 1, maxLength: 3 }).map(edits => {
    const mutated = Array.from(bytes);
    edits.forEach(([index, deleteCount, inserted]) =>
      mutated.splice(index, deleteCount, ...inserted),
    );
    return Uint8Array.from(mutated);
  });
};

const isValidEntry = ({ day, completed, rest, note }, index, entries) =>
  Number.isInteger(day) &&
  isEditableDay(day, TODAY) &&
  (index === 0 || day > entries[index - 1].day) &&
  !(completed && rest) &&
  (completed || rest || note !== null) &&
  note === normalizeNote(note);

const isValidHabit = (habit, index, habits) =>
  habits.findIndex(({ key }) => key === habit.key) === index &&
  habit.name !== '' &&
  habit.name === normalizeText(habit.name, MAX_NAME_LENGTH) &&
  listEmoji(habit.emoji).length === 1 &&
  ['build', 'break'].includes(habit.kind) &&
  Object.values(HABIT_COLORS).includes(habit.color) &&
  Number.isInteger(habit.goalCount) &&
  habit.goalCount >= 1 &&
  habit.goalCount <= { week: 7, month: 31 }[habit.goalPeriod] &&
  typeof habit.archived === 'boolean' &&
  habit.entries.every(isValidEntry);

const isRefusedOrValid = async bytes =>
  (await readError(bytes)) !== null ||
  (await readFile(bytes)).habits.every(isValidHabit);

const expectRefusedOrValid = async bytes =>
  expect(await isRefusedOrValid(bytes)).toBe(true);

const assertProperty = fileArbitrary =>
  fc.assert(fc.asyncProperty(fileArbitrary, expectRefusedOrValid), RUN_OPTIONS);

describe.each([
  ['a Loop zip', buildLoopZip(SAMPLE_HABITS)],
  ["Loop's root Checkmarks.csv", buildLoopCheckmarksCsv(SAMPLE_HABITS)],
  ['a HabitBull CSV', buildHabitBullCsv(SAMPLE_HABITS)],
  ['a Streaks CSV', buildStreaksCsv(SAMPLE_HABITS)],
])('%s', (_, bytes) => {
  test('is refused or valid when mutated', () =>
    assertProperty(createMutationArbitrary(bytes)));

  test('is refused or valid when truncated', () =>
    assertProperty(fc.nat(bytes.length).map(length => bytes.slice(0, length))));
});

test('a zip of mutated CSV files is refused or valid', () => {
  const files = Object.entries(listLoopFiles(SAMPLE_HABITS)).map(
    ([path, text]) => [path, strToU8(text)],
  );
  const zipArbitraries = files.map(([path, bytes]) =>
    createMutationArbitrary(bytes).map(mutated =>
      zipSync({ ...Object.fromEntries(files), [path]: mutated }),
    ),
  );
  return assertProperty(fc.oneof(...zipArbitraries));
});

test('a zip with one byte replaced is refused, warned about or unchanged', async () => {
  const zip = buildLoopZip(SAMPLE_HABITS);
  const expected = await readFile(zip);
  const property = fc.asyncProperty(
    fc.noBias(fc.nat(zip.length - 1)),
    fc.nat(255),
    async (index, byte) => {
      const mutated = zip.with(index, byte);
      fc.pre((await readError(mutated)) === null);
      const result = await readFile(mutated);
      fc.pre(result.warnings.length === 0);
      expect(result).toEqual(expected);
    },
  );
  await fc.assert(property);
});

test('arbitrary bytes are refused or valid', () =>
  assertProperty(fc.uint8Array({ maxLength: 200 })));
