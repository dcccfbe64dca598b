import { ALL_WEEKDAYS, toDateKey } from './days';
import { HABIT_COLORS } from './habitColors';
import { appendPauseTime } from './pauses';
import { createRecord, editRecord } from './records';
import { MAX_NAME_LENGTH, normalizeText } from './text';

export const HABIT_KINDS = ['build', 'break'];
export const CARD_LAYOUTS = ['week', 'month', 'streak'];
export const MAX_GOAL_COUNTS = { week: 7, month: 31 };

export const getHabitDefaults = today => ({
  name: '',
  emoji: '🌱',
  kind: 'build',
  color: HABIT_COLORS.sage,
  tinted: true,
  goalCount: 3,
  goalPeriod: 'week',
  templateId: null,
  startDate: toDateKey(today),
  reminderTime: null,
  reminderWeekdays: ALL_WEEKDAYS,
});

const normalizeName = name => {
  const normalized = normalizeText(name, MAX_NAME_LENGTH);
  if (normalized === '') {
    throw new RangeError('name must contain a non-whitespace character');
  }
  return normalized;
};

export const createHabit = (fields, { userId, today, now }) =>
  createRecord(
    {
      ...getHabitDefaults(today),
      ...fields,
      name: normalizeName(fields.name),
      archived: false,
      pauseTimes: [],
    },
    userId,
    now,
  );

export const editHabit = (habit, fields, now) =>
  editRecord(
    habit,
    { ...fields, name: normalizeName(fields.name ?? habit.name) },
    now,
  );

export const setHabitArchived = (habit, archived, now) =>
  editRecord(
    habit,
    { archived, pauseTimes: appendPauseTime(habit, archived, now) },
    now,
  );
