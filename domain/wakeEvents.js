import { parseDateKey } from './days';
import {
  addWorkoutNote,
  completeAutomatically,
  writeCompletion,
} from './entries';
import { isPausedAt } from './pauses';
import { isLive, listChildren } from './records';
import { getDueTime, listActiveRules, wasRuleInEffect } from './rules';

/*
 * An event is something that happened to a day while no code may have been
 * running: `{ source, habitId, day, at }`, plus `rule` if it is automatic.
 */

export const CATCH_UP_DAYS = 30;

const getFirstUnfiredDay = (rule, today) => {
  if (rule.lastFiredDate === null) {
    return -Infinity;
  }
  // Travel moves the date back by a day at most. More means the clock was wrong.
  const lastFiredDay = parseDateKey(rule.lastFiredDate);
  return lastFiredDay > today + 1 ? -Infinity : lastFiredDay + 1;
};

export const listTimeEvents = (state, { now, today, calendar }) =>
  listActiveRules(state, 'time').flatMap(rule => {
    const { habitId } = rule;
    const firstDay = Math.max(
      today - CATCH_UP_DAYS,
      calendar.getDay(rule.activeSince),
      getFirstUnfiredDay(rule, today),
    );
    const events = [];
    for (let day = firstDay; day <= today; day += 1) {
      const at = getDueTime(rule, state.habits[habitId], day, calendar);
      if (at !== null && at <= now) {
        events.push({ source: 'time', habitId, day, at, rule });
      }
    }
    return events;
  });

export const toFiredWorkoutKey = (habitId, workout) =>
  `${habitId}/${workout.id}`;

export const listWorkoutEvents = (state, workouts, { today, calendar }) =>
  listActiveRules(state, 'workout').flatMap(rule => {
    const { habitId } = rule;
    const firstDay = Math.max(
      today - CATCH_UP_DAYS,
      calendar.getDay(rule.activeSince),
    );
    return workouts
      .filter(
        workout =>
          rule.workoutTypes.includes(workout.type) &&
          workout.minutes >= (rule.minMinutes ?? 0) &&
          !(toFiredWorkoutKey(habitId, workout) in state.firedWorkouts),
      )
      .flatMap(workout => {
        const at = Date.parse(workout.endedAt);
        const day = calendar.getDay(at);
        const isInReach =
          day >= firstDay &&
          day <= today &&
          !isPausedAt(state.habits[habitId], at);
        return isInReach
          ? [{ source: 'workout', habitId, day, at, rule, workout }]
          : [];
      });
  });

export const listInboxEvents = ({ habits, rules }, inboxRecords) =>
  inboxRecords
    .filter(record => isLive(habits[record.habitId]))
    .flatMap(record => {
      if (record.source === 'manual') {
        return [record];
      }
      const rule = listChildren(rules, record.habitId).find(
        candidate =>
          candidate.type === 'shortcut' &&
          wasRuleInEffect(candidate, habits[record.habitId], record.at),
      );
      return rule ? [{ ...record, rule }] : [];
    });

/** Applying an event a second time changes nothing. */
export const applyEvent = (entry, event, formatWorkoutNote) => {
  const { source, at, rule, workout } = event;
  if (source === 'manual') {
    return at > entry.completionStamp
      ? writeCompletion(entry, { completed: event.completed }, at)
      : entry;
  }
  if (source === 'time' && entry.completionStamp > at) {
    // The user has set this day since, perhaps on a device where the rule had fired.
    return entry;
  }
  if (source !== 'workout') {
    return completeAutomatically(entry, { source, ruleId: rule.id, dueAt: at });
  }
  if (entry.workoutRef === workout.id) {
    return entry;
  }
  const completed = completeAutomatically(entry, {
    source,
    ruleId: rule.id,
    // A workout from earlier on the rule's first day is due when the rule starts.
    dueAt: Math.max(at, rule.activeSince),
    workoutRef: workout.id,
  });
  const wasNoteEditedSince = entry.noteStamp > at;
  return wasNoteEditedSince
    ? completed
    : addWorkoutNote(completed, formatWorkoutNote(workout));
};

/** Returns the next instant at which a rule is due or the day changes. */
export const getNextWakeTime = (state, { now, today, calendar }) =>
  Math.min(
    calendar.getDayStart(today + 1),
    ...listActiveRules(state, 'time')
      .map(rule =>
        getDueTime(rule, state.habits[rule.habitId], today, calendar),
      )
      .filter(dueAt => dueAt !== null && dueAt > now),
  );
