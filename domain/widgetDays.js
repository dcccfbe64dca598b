import { toDayMinute } from './calendar';
import { getWeekday, listDays, parseDateKey } from './days';
import { getGoalPeriod, getPeriodProgress } from './goals';
import { getDueTime } from './rules';
import { getDaysFree } from './streaks';

const SNAPSHOT_DAYS = 14;

/** Returns the earliest minute of the day at which a time rule will complete `entry`, or null. */
const getAutoMinute = (
  entry,
  habit,
  timeRules,
  { today, calendar, settings },
) => {
  if (entry.completed || entry.rest || entry.autoUndone) {
    return null;
  }
  const { day } = entry;
  const minutes = timeRules
    .filter(
      rule =>
        rule.lastFiredDate === null || parseDateKey(rule.lastFiredDate) !== day,
    )
    .filter(rule =>
      day === today
        ? getDueTime(rule, habit, day, calendar) !== null
        : rule.weekdays.includes(getWeekday(day)),
    )
    .map(rule => toDayMinute(rule.timeOfDay, settings.dayEndHour));
  return minutes.length === 0 ? null : Math.min(...minutes);
};

/** Counts the goal without each day itself, as it will stand after earlier days' time rules. */
const addGoalCounts = (days, habit, summary, { today, settings }) => {
  let period = { last: -Infinity };
  let progress;
  return days.map(({ entry, autoMinute }) => {
    if (entry.day > period.last) {
      period = getGoalPeriod(habit, entry.day, settings.weekStart);
      progress = getPeriodProgress(habit, summary, period, today);
    }
    const count = progress.count - (entry.completed ? 1 : 0);
    progress.count += autoMinute === null ? 0 : 1;
    return {
      entry,
      autoMinute,
      count,
      doneCount: count + 1,
      target: progress.target,
    };
  });
};

const addDaysFree = (days, habit, summary) =>
  days.map(({ entry, autoMinute }) => ({
    entry,
    autoMinute,
    count: getDaysFree(habit, summary, entry.day, entry.day - 1),
    doneCount: 0,
  }));

/**
 * Projects the days that a widget draws. `count` and `doneCount` are the number
 * to show while the day is blank and complete: goal progress, or days free.
 */
export const projectWidgetDays = (habit, summary, timeRules, context) => {
  const { today, getEntry } = context;
  const days = listDays({ first: today, last: today + SNAPSHOT_DAYS - 1 }).map(
    day => {
      const entry = getEntry(habit.id, day);
      return {
        entry,
        autoMinute: getAutoMinute(entry, habit, timeRules, context),
      };
    },
  );
  const addCounts = habit.kind === 'break' ? addDaysFree : addGoalCounts;
  return addCounts(days, habit, summary, context);
};
