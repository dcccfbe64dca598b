import { ImportError } from './ImportError';

const MEGABYTE = 1024 * 1024;

// An Amble export of 100 habits of 10 years has 365,000 entries in about 120 MB.
export const MAX_FILE_BYTES = 200 * MEGABYTE;
export const MAX_ENTRY_COUNT = 1000000;
export const MAX_HABIT_COUNT = 1000;

/** Applies to the size of a file and to the unpacked size of a zip. */
export const assertFileSize = byteCount => {
  if (byteCount > MAX_FILE_BYTES) {
    throw new ImportError('fileTooLarge', { limit: MAX_FILE_BYTES / MEGABYTE });
  }
};

export const assertEntryCount = count => {
  if (count > MAX_ENTRY_COUNT) {
    throw new ImportError('tooManyEntries', { limit: MAX_ENTRY_COUNT });
  }
};

export const assertHabitCount = count => {
  if (count > MAX_HABIT_COUNT) {
    throw new ImportError('tooManyHabits', { limit: MAX_HABIT_COUNT });
  }
};
