import {
  countRangeDays,
  getMonthRange,
  getWeekRange,
  parseDateKey,
} from './days';
import { countNonRestDays, getFirstDay } from './streaks';
import { Mark, countMarks } from './summary';

const RATE_WINDOW_DAYS = 30;

const getElapsedRange = (habit, range, lastDay) => ({
  first: Math.max(range.first, parseDateKey(habit.startDate)),
  last: Math.min(range.last, lastDay),
});

/** Counts the days of `range` without a slip, from the habit's start through `lastDay`. */
export const countSlipFreeDays = (habit, summary, range, lastDay) => {
  const elapsed = getElapsedRange(habit, range, lastDay);
  return countRangeDays(elapsed) - countMarks(summary, elapsed, Mark.COMPLETED);
};

/**
 * Counts the days of `range` that earn progress: completions of a build habit,
 * planned ones included, or the free days of a break habit that are not rest days.
 */
export const countProgressDays = (habit, summary, range, today) =>
  habit.kind === 'build'
    ? countMarks(summary, range, Mark.COMPLETED)
    : countSlipFreeDays(habit, summary, range, today) -
      countMarks(summary, getElapsedRange(habit, range, today), Mark.REST);

export const getGoalPeriod = (habit, day, weekStart) =>
  habit.goalPeriod === 'week'
    ? getWeekRange(day, weekStart)
    : getMonthRange(day);

export const getPeriodProgress = (habit, summary, period, today) => ({
  count: countProgressDays(habit, summary, period, today),
  target: Math.min(habit.goalCount, countRangeDays(period)),
});

export const getGoalProgress = (habit, summary, today, weekStart) =>
  getPeriodProgress(
    habit,
    summary,
    getGoalPeriod(habit, today, weekStart),
    today,
  );

/**
 * Counts consecutive weeks or months at goal. Neither the open period nor one
 * that rest days made unreachable ends the run.
 */
export const countPeriodsAtGoal = (habit, summary, today, weekStart) => {
  const firstDay = getFirstDay(habit, summary);
  let periodCount = 0;
  for (
    let period = getGoalPeriod(habit, today, weekStart);
    period.last >= firstDay;
    period = getGoalPeriod(habit, period.first - 1, weekStart)
  ) {
    const { count, target } = getPeriodProgress(habit, summary, period, today);
    if (count >= target) {
      periodCount += 1;
    } else if (
      period.last < today &&
      countNonRestDays(summary, period) >= target
    ) {
      break;
    }
  }
  return periodCount;
};

/** Returns the 30-day rate as a whole percentage. Rest days leave the denominator. */
export const getCompletionRate = (habit, summary, today) => {
  const firstDay =
    habit.kind === 'break'
      ? parseDateKey(habit.startDate)
      : getFirstDay(habit, summary);
  const range = {
    first: Math.max(today - RATE_WINDOW_DAYS + 1, firstDay),
    last: today,
  };
  const dayCount = countNonRestDays(summary, range);
  return dayCount === 0
    ? 0
    : Math.round(
        (100 * countProgressDays(habit, summary, range, today)) / dayCount,
      );
};
