import { strToU8 } from 'fflate';
import { createInstance } from 'i18next';
import { parseDateKey, toDateKey } from '../../../domain/days';
import { ImportError } from '../../../domain/importing/ImportError';
import { readTrackerFile } from '../../../domain/importing/readTrackerFile';
import importReport from '../../../locales/en/importReport.json';

export const TODAY = parseDateKey('2024-03-20');

const i18n = createInstance();
i18n.init({
  lng: 'en',
  resources: { en: { translation: importReport } },
  missingInterpolationHandler: (text, [placeholder]) => {
    throw new Error(`No value for ${placeholder} in "${text}"`);
  },
});

const assertTranslatable = (key, details) => {
  if (i18n.t(key, details) === key) {
    throw new Error(`No translation for ${key}`);
  }
};

/** Reads `content` (text or bytes), and verifies that each error or warning has a complete message. */
export const readFile = async (content, options) => {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  try {
    const result = await readTrackerFile(bytes, {
      today: TODAY,
      reportProgress: () => {},
      ...options,
    });
    result.warnings.forEach(warning =>
      assertTranslatable(`warnings.${warning.code}`, warning),
    );
    return result;
  } catch (error) {
    if (error instanceof ImportError) {
      assertTranslatable(`errors.${error.code}`, error.details);
    }
    throw error;
  }
};

/** Resolves to `{ code, ...details }` of the ImportError, or to null if `content` is accepted. */
export const readError = async (content, options) => {
  try {
    await readFile(content, options);
    return null;
  } catch (error) {
    if (error instanceof ImportError) {
      return { code: error.code, ...error.details };
    }
    throw error;
  }
};

export const readFirstHabit = async (content, options) =>
  (await readFile(content, options)).habits[0];

export const listCompletedDates = habit =>
  habit.entries
    .filter(entry => entry.completed)
    .map(entry => toDateKey(entry.day));

export const listNames = result => result.habits.map(habit => habit.name);

export const createEntry = (dateKey, fields) => ({
  day: parseDateKey(dateKey),
  completed: false,
  rest: false,
  note: null,
  ...fields,
});

export const formatHabitBullLines = (...lines) =>
  ['HabitName,CalendarDate,Value,CommentText', ...lines].join('\n');
