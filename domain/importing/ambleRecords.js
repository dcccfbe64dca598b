import { array, boolean, mixed, number, object, string } from 'yup';
import { TIME_OF_DAY_PATTERN } from '../calendar';
import {
  MAX_WINDOW_DAYS,
  MIN_WINDOW_DAYS,
  STATUSES_BY_RANK,
} from '../challenges';
import { ALL_WEEKDAYS, isDateKey, toDateKey } from '../days';
import { HABIT_KINDS, MAX_GOAL_COUNTS, getHabitDefaults } from '../habits';
import { UUID_PATTERN, createToken } from '../ids';
import { MAX_PAUSE_TIMES, appendPauseTime } from '../pauses';
import { MAX_MIN_MINUTES, RULE_TYPES } from '../rules';
import { toActionName } from '../shortcutLinks';
import { LOWEST_STAMP } from '../stamps';
import {
  MAX_NAME_LENGTH,
  listEmoji,
  normalizeText,
  toSingleLine,
} from '../text';
import { WORKOUT_TYPES } from '../workoutTypes';

const ISO_TIME_PATTERN =
  /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

/** Returns the timestamp of an ISO time that names its offset, or NaN. */
export const parseIsoTime = value => {
  const timestamp = ISO_TIME_PATTERN.test(value) ? Date.parse(value) : NaN;
  return timestamp >= 0 ? timestamp : NaN;
};

const time = mixed()
  .transform(value => (value === null ? null : parseIsoTime(value)))
  .test(value => !Number.isNaN(value));
const id = string().required().lowercase().matches(UUID_PATTERN);
const dateKey = string().test({ test: isDateKey, skipAbsent: true });
const timeOfDay = string().matches(TIME_OF_DAY_PATTERN);
const pauseTimes = array(time.required()).max(MAX_PAUSE_TIMES).default([]);

const oneOf = values => string().required().lowercase().oneOf(values);
const integerIn = (min, max) => number().required().integer().min(min).max(max);
const orNull = schema => schema.nullable().default(null);
const setOf = schema =>
  array(schema).transform(items =>
    Array.isArray(items) ? [...new Set(items)] : (items ?? []),
  );

const recordFields = {
  id,
  createdAt: orNull(time),
  updatedAt: time.default(LOWEST_STAMP),
  deleted: boolean().default(false),
};

export const RECORD_SCHEMAS = {
  habits: object({
    ...recordFields,
    name: string()
      .transform(name => (typeof name === 'string' ? toSingleLine(name) : name))
      .trim()
      .required(),
    emoji: string().default(''),
    kind: oneOf(HABIT_KINDS),
    color: string()
      .required()
      .uppercase()
      .matches(/^#[0-9A-F]{6}$/),
    tinted: boolean().default(true),
    goalPeriod: oneOf(Object.keys(MAX_GOAL_COUNTS)),
    goalCount: number().when('goalPeriod', ([goalPeriod]) =>
      integerIn(1, MAX_GOAL_COUNTS[goalPeriod] ?? MAX_GOAL_COUNTS.month),
    ),
    templateId: orNull(string().matches(/^[\w .:-]{1,60}$/)),
    startDate: orNull(dateKey),
    reminderTime: orNull(timeOfDay),
    reminderWeekdays: setOf(integerIn(0, 6)).default(ALL_WEEKDAYS),
    archived: boolean().default(false),
    pauseTimes,
  }),
  rules: object({
    ...recordFields,
    habitId: id,
    type: oneOf(RULE_TYPES),
    timeOfDay: timeOfDay.when('type', ([type], schema) =>
      type === 'time' ? schema.required() : orNull(schema),
    ),
    weekdays: setOf(integerIn(0, 6)).default([]),
    workoutTypes: setOf(oneOf(WORKOUT_TYPES)).default([]),
    minMinutes: orNull(integerIn(0, MAX_MIN_MINUTES)),
    actionName: orNull(string().matches(/^[a-z0-9-]{1,60}$/)),
    token: orNull(string().matches(/^[a-z0-9]{16,64}$/)),
    active: boolean().required(),
    awaitsPermission: boolean().default(false),
    lastFiredDate: orNull(dateKey),
    pauseTimes,
  }),
  challenges: object({
    ...recordFields,
    habitId: id,
    windowDays: integerIn(MIN_WINDOW_DAYS, MAX_WINDOW_DAYS),
    target: number().when('windowDays', ([windowDays]) =>
      integerIn(1, windowDays || MAX_WINDOW_DAYS),
    ),
    startDate: dateKey.required(),
    status: oneOf(STATUSES_BY_RANK),
    finishedAt: orNull(time),
  }),
};

/* These fill in the fields that a file with only the basic ones leaves out. */

export const completeHabit = (habit, { now, today, calendar }) => {
  const createdAt = habit.createdAt ?? now;
  return {
    ...habit,
    createdAt,
    name: normalizeText(habit.name, MAX_NAME_LENGTH),
    emoji: listEmoji(habit.emoji)[0] ?? getHabitDefaults(today).emoji,
    startDate:
      habit.startDate ?? toDateKey(Math.min(calendar.getDay(createdAt), today)),
    pauseTimes: appendPauseTime(habit, habit.archived, now),
  };
};

export const completeRule = (rule, habit, { now }) => {
  const isShortcut = rule.type === 'shortcut';
  return {
    ...rule,
    createdAt: rule.createdAt ?? habit.createdAt,
    timeOfDay: rule.type === 'time' ? rule.timeOfDay : null,
    actionName: isShortcut
      ? (rule.actionName ?? toActionName(habit.name))
      : null,
    token: isShortcut ? (rule.token ?? createToken()) : null,
    activeSince: now,
    pauseTimes: appendPauseTime(rule, !rule.active, now),
  };
};

export const completeChallenge = challenge => ({
  ...challenge,
  createdAt:
    challenge.createdAt ?? Math.max(0, Date.parse(challenge.startDate)),
});
