import { parseDateKey } from '../../domain/days';
import { createBlankEntry } from '../../domain/entries';
import { getPage, summarizePage } from '../../domain/summary';

/** Summarises partial entries, each `{ day, completed, rest, note }`. */
export const buildSummary = partialEntries => {
  const entries = partialEntries.map(entry => ({
    ...createBlankEntry('habit', entry.day),
    ...entry,
  }));
  const pages = new Set(entries.map(({ day }) => getPage(day)));
  return Object.fromEntries(
    [...pages].map(page => [
      page,
      summarizePage(
        page,
        entries.filter(({ day }) => getPage(day) === page),
      ),
    ]),
  );
};

export const summarizeDates = (completedDates, restDates = []) =>
  buildSummary([
    ...completedDates.map(date => ({
      day: parseDateKey(date),
      completed: true,
    })),
    ...restDates.map(date => ({ day: parseDateKey(date), rest: true })),
  ]);
