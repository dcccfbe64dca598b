import { addMonths, getMonthRange } from './days';
import { EFFORTS } from './entries';
import { countProgressDays } from './goals';

const MIN_EFFORT_CHANGE = 0.5;

/** Returns the ranges of `monthCount` consecutive months, from the month of `firstDay`. */
export const listMonths = (firstDay, monthCount) =>
  Array.from({ length: monthCount }, (_, index) =>
    getMonthRange(addMonths(firstDay, index)),
  );

const getAverageEffort = (entries, { first, last }) => {
  const levels = entries
    .filter(({ day, effort }) => effort !== null && day >= first && day <= last)
    .map(({ effort }) => EFFORTS.indexOf(effort));
  return levels.length === 0
    ? null
    : levels.reduce((sum, level) => sum + level) / levels.length;
};

/** Counts the days done, or the free days, of `month` through today. */
export const countMonthDays = (habit, summary, month, today) =>
  countProgressDays(
    habit,
    summary,
    { ...month, last: Math.min(month.last, today) },
    today,
  );

/** `effort` is the month's average index into EFFORTS, or null if no day is rated. */
export const getMonthlyTrend = (habit, summary, entries, months, today) =>
  months.map(month => ({
    monthStart: month.first,
    count: countMonthDays(habit, summary, month, today),
    effort: getAverageEffort(entries, month),
  }));

/** Compares the first and the last rated month. Returns null unless there are two. */
export const getEffortDirection = trend => {
  const rated = trend.filter(({ effort }) => effort !== null);
  if (rated.length < 2) {
    return null;
  }
  const change = rated[rated.length - 1].effort - rated[0].effort;
  const changed = change < 0 ? 'easier' : 'harder';
  return {
    direction: Math.abs(change) < MIN_EFFORT_CHANGE ? 'steady' : changed,
    sinceMonth: rated[0].monthStart,
  };
};
