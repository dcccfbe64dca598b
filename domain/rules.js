import { getWeekday } from './days';
import { createToken } from './ids';
import { appendPauseTime, isPausedAt } from './pauses';
import { createRecord, editRecord, isLive } from './records';
import { toActionName } from './shortcutLinks';

export const RULE_TYPES = ['time', 'workout', 'shortcut'];
export const MAX_MIN_MINUTES = 600;

/** A slip is never logged by a time or a workout. */
export const listRuleTypes = habit =>
  habit.kind === 'break' ? ['shortcut'] : RULE_TYPES;

export const createRule = (habit, { active = true, ...fields }, now) => {
  const isShortcut = fields.type === 'shortcut';
  return createRecord(
    {
      habitId: habit.id,
      timeOfDay: null,
      weekdays: [],
      workoutTypes: [],
      minMinutes: null,
      awaitsPermission: false,
      ...fields,
      actionName: isShortcut ? toActionName(habit.name) : null,
      token: isShortcut ? createToken() : null,
      active,
      activeSince: now,
      pauseTimes: active ? [] : [now],
      lastFiredDate: null,
    },
    habit.userId,
    now,
  );
};

/** Any edit moves `activeSince`, so that new settings never apply to the past. */
export const editRule = (rule, fields, now) => {
  const active = !fields.deleted && (fields.active ?? rule.active);
  return editRecord(
    rule,
    {
      ...fields,
      active,
      activeSince: now,
      pauseTimes: appendPauseTime(rule, !active, now),
    },
    now,
  );
};

/** Returns the active rules of `type` whose habit exists and offers that type. */
export const listActiveRules = ({ rules, habits }, type) =>
  Object.values(rules).filter(
    rule =>
      rule.type === type &&
      rule.active &&
      !rule.deleted &&
      isLive(habits[rule.habitId]) &&
      listRuleTypes(habits[rule.habitId]).includes(type),
  );

export const wasRuleInEffect = (rule, habit, timestamp) =>
  !isPausedAt(rule, timestamp) && !isPausedAt(habit, timestamp);

/** Returns when a time rule is due on `day`, or null if it does not apply then. */
export const getDueTime = (rule, habit, day, calendar) => {
  if (!rule.weekdays.includes(getWeekday(day))) {
    return null;
  }
  const dueAt = calendar.getTimeOnDay(day, rule.timeOfDay);
  return dueAt >= rule.activeSince && wasRuleInEffect(rule, habit, dueAt)
    ? dueAt
    : null;
};
