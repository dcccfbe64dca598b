import { createHash } from 'crypto';
import {
  MAX_ENTRY_COUNT,
  MAX_FILE_BYTES,
  MAX_HABIT_COUNT,
} from '../../../domain/importing/limits';
import {
  buildHabitBullCsv,
  buildLoopCheckmarksCsv,
  buildLoopZip,
  buildZip,
  generateHabits,
  SAMPLE_HABITS,
} from '../../support/trackerFiles';
import {
  formatHabitBullLines,
  readError,
  readFile,
  TODAY,
} from './trackerTestHelpers';

const LARGE_FILE_TIMEOUT_MS = 60000;
const UNPACKED_SIZE_OFFSET = 24;

const generateHistory = (habitCount, dayCount) =>
  generateHabits({ habitCount, dayCount, lastDay: TODAY });

const declareFirstFileSize = (zip, byteCount) => {
  const buffer = Buffer.from(zip);
  buffer.writeUInt32LE(
    byteCount,
    buffer.indexOf('PK\x01\x02') + UNPACKED_SIZE_OFFSET,
  );
  return buffer;
};

test(
  'accepts 100 habits of 10 years',
  async () => {
    const { habits } = await readFile(
      buildLoopCheckmarksCsv(generateHistory(100, 3653)),
    );
    expect(habits.map(habit => habit.entries.length)).toEqual(
      Array(100).fill(3653),
    );
  },
  LARGE_FILE_TIMEOUT_MS,
);

test('refuses a file past the size limit', async () => {
  expect(await readError(new Uint8Array(MAX_FILE_BYTES + 1))).toEqual({
    code: 'fileTooLarge',
    limit: 200,
  });
});

test('refuses a zip whose declared size is past the limit', async () => {
  // fflate rejects a declared size that the compressed size cannot yield, so the content must compress poorly.
  const text = createHash('shake256', { outputLength: 300000 }).digest('hex');
  const zip = declareFirstFileSize(
    buildZip({ 'Habits.csv': text }),
    MAX_FILE_BYTES + 1,
  );
  expect(await readError(zip)).toMatchObject({ code: 'fileTooLarge' });
});

test('refuses a zip that understates a size', async () => {
  const zip = declareFirstFileSize(buildLoopZip(SAMPLE_HABITS), 10);
  expect(await readError(zip)).toEqual({ code: 'damagedZip' });
});

test('accepts the maximum number of habits', async () => {
  const { habits } = await readFile(
    buildHabitBullCsv(generateHistory(MAX_HABIT_COUNT, 1)),
  );
  expect(habits).toHaveLength(MAX_HABIT_COUNT);
});

test('refuses one habit more than the maximum', async () => {
  const csv = buildHabitBullCsv(generateHistory(MAX_HABIT_COUNT + 1, 1));
  expect(await readError(csv)).toEqual({
    code: 'tooManyHabits',
    limit: MAX_HABIT_COUNT,
  });
});

test(
  'refuses too many lines before it parses any',
  async () => {
    const csv = formatHabitBullLines('invalid\n'.repeat(MAX_ENTRY_COUNT + 1));
    expect(await readError(csv)).toEqual({
      code: 'tooManyEntries',
      limit: MAX_ENTRY_COUNT,
    });
  },
  LARGE_FILE_TIMEOUT_MS,
);

test(
  'refuses too many entries on few lines',
  async () => {
    const habitCount = 500;
    const row = `2024-03-01${',2'.repeat(habitCount)}\n`;
    const csv = `Date${',Row'.repeat(habitCount)}\n${row.repeat(MAX_ENTRY_COUNT / habitCount + 1)}`;
    expect(await readError(csv)).toMatchObject({ code: 'tooManyEntries' });
  },
  LARGE_FILE_TIMEOUT_MS,
);
