import { array, boolean, mixed, number, object, string } from 'yup';
import { TIME_OF_DAY_PATTERN } from '../calendar';
import {
  MAX_WINDOW_DAYS,
  MIN_WINDOW_DAYS,
  STATUSES_BY_RANK,
  getChallengeWindow,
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
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?)(?:Z|([+-]\d\d):?(\d\d))$/;

/** Returns the timestamp of an ISO time that names its offset, or NaN. */
export const parseIsoTime = value => {
  const [, date, clockTime, offsetHours = '+00', offsetMinutes = '00'] =
    (typeof value === 'string' && ISO_TIME_PATTERN.exec(value)) || [];
  const timestamp = date
    ? Date.parse(`${date}T${clockTime}${offsetHours}:${offsetMinutes}`)
    : NaN;
  return timestamp >= 0 ? timestamp : NaN;
};

const time = mixed()
  .transform(value => (value === null ? null : parseIsoTime(value)))
  .test(value => !Number.isNaN(value));
const id = string().required().lowercase().matches(UUID_PATTERN);
const dateKey = string().test({ test: isDateKey, skipAbsent: true });
const timeOfDay = string().matches(TIME_OF_DAY_PATTERN);
const pauseTimes = array(time.required()).max(MAX_PAUSE_TIMES).default([]);

const defineEnum = values => string().required().lowercase().oneOf(values);
const defineInteger = (min, max) =>
  number().required().integer().min(min).max(max);
const allowNull = schema => schema.nullable().default(null);
const defineSet = schema =>
  array(schema).transform(items =>
    Array.isArray(items) ? [...new Set(items)] : (items ?? []),
  );

const recordFields = {
  id,
  createdAt: allowNull(time),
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
    kind: defineEnum(HABIT_KINDS),
    color: string()
      .required()
      .uppercase()
      .matches(/^#[0-9A-F]{6}$/),
    tinted: boolean().default(true),
    goalPeriod: defineEnum(Object.keys(MAX_GOAL_COUNTS)),
    goalCount: number().when('goalPeriod', ([goalPeriod]) =>
      defineInteger(1, MAX_GOAL_COUNTS[goalPeriod] ?? MAX_GOAL_COUNTS.month),
    ),
    templateId: allowNull(string().matches(/^[\w .:-]{1,60}$/)),
    startDate: allowNull(dateKey),
    reminderTime: allowNull(timeOfDay),
    reminderWeekdays: defineSet(defineInteger(0, 6)).default(ALL_WEEKDAYS),
    archived: boolean().default(false),
    pauseTimes,
  }),
  rules: object({
    ...recordFields,
    habitId: id,
    type: defineEnum(RULE_TYPES),
    timeOfDay: timeOfDay.when('type', ([type], schema) =>
      type === 'time' ? schema.required() : allowNull(schema),
    ),
    weekdays: defineSet(defineInteger(0, 6)).default([]),
    workoutTypes: defineSet(defineEnum(WORKOUT_TYPES)).default([]),
    minMinutes: allowNull(defineInteger(0, MAX_MIN_MINUTES)),
    actionName: allowNull(string().matches(/^[a-z0-9-]{1,60}$/)),
    token: allowNull(string().matches(/^[a-z0-9]{16,64}$/)),
    active: boolean().required(),
    awaitsPermission: boolean().default(false),
    lastFiredDate: allowNull(dateKey),
    pauseTimes,
  }),
  challenges: object({
    ...recordFields,
    habitId: id,
    kind: allowNull(defineEnum(HABIT_KINDS)),
    windowDays: defineInteger(MIN_WINDOW_DAYS, MAX_WINDOW_DAYS),
    target: number().when('windowDays', ([windowDays]) =>
      defineInteger(1, windowDays || MAX_WINDOW_DAYS),
    ),
    startDate: dateKey.required(),
    status: defineEnum(STATUSES_BY_RANK),
    finishedAt: allowNull(time),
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

export const completeChallenge = (challenge, habit, { today }) => ({
  ...challenge,
  kind: challenge.kind ?? habit.kind,
  createdAt:
    challenge.createdAt ?? Math.max(0, Date.parse(challenge.startDate)),
  // An open window's status was derived for the export, unless storing it moved the stamp.
  ...(getChallengeWindow(challenge).last >= today &&
    challenge.updatedAt === challenge.createdAt && {
      status: 'active',
      finishedAt: null,
    }),
});
