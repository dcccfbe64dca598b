import { countRangeDays, parseDateKey } from './days';
import {
  Mark,
  countMarks,
  findFirstMarkedDay,
  findLastMarkedDay,
  hasMark,
  listMarkedDays,
} from './summary';

/** Returns the habit's start or its earliest entry, whichever is first. */
export const getFirstDay = (habit, summary) =>
  Math.min(
    parseDateKey(habit.startDate),
    findFirstMarkedDay(summary, Mark.LIVE) ?? Infinity,
  );

export const countNonRestDays = (summary, range) =>
  countRangeDays(range) - countMarks(summary, range, Mark.REST);

const countDaysSince = (summary, originDay, day) =>
  countNonRestDays(summary, { first: originDay + 1, last: day });

/** Returns a break habit's days free on `today`, counting slips through `lastSlipDay`. */
export const getDaysFree = (habit, summary, today, lastSlipDay = today) =>
  countDaysSince(
    summary,
    findLastMarkedDay(summary, lastSlipDay, Mark.COMPLETED) ??
      parseDateKey(habit.startDate),
    today,
  );

const getBestDaysFree = (habit, summary, today) => {
  const history = { first: getFirstDay(habit, summary), last: today };
  let originDay = parseDateKey(habit.startDate);
  let best = 0;
  for (const slipDay of listMarkedDays(summary, history, Mark.COMPLETED)) {
    best = Math.max(best, countDaysSince(summary, originDay, slipDay - 1));
    originDay = slipDay;
  }
  return Math.max(best, countDaysSince(summary, originDay, today));
};

const getCompletedStreak = (summary, today) => {
  let length = hasMark(summary, today, Mark.COMPLETED) ? 1 : 0;
  for (let day = today - 1; ; day -= 1) {
    if (hasMark(summary, day, Mark.COMPLETED)) {
      length += 1;
    } else if (!hasMark(summary, day, Mark.REST)) {
      return length;
    }
  }
};

const getBestCompletedStreak = (habit, summary, today) => {
  let best = 0;
  let length = 0;
  for (let day = getFirstDay(habit, summary); day <= today; day += 1) {
    if (hasMark(summary, day, Mark.COMPLETED)) {
      length += 1;
      best = Math.max(best, length);
    } else if (!hasMark(summary, day, Mark.REST)) {
      length = 0;
    }
  }
  return best;
};

/** Returns the streak of a build habit, or the days free of a break habit. */
export const getCurrentStreak = (habit, summary, today) =>
  habit.kind === 'break'
    ? getDaysFree(habit, summary, today)
    : getCompletedStreak(summary, today);

export const getBestStreak = (habit, summary, today) =>
  habit.kind === 'break'
    ? getBestDaysFree(habit, summary, today)
    : getBestCompletedStreak(habit, summary, today);
