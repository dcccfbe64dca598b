import { getWeekday } from './days';
import {
  completeAutomatically,
  isAutoCompleted,
  withdrawCompletion,
} from './entries';
import { getDueTime, wasRuleInEffect } from './rules';

const wasCompletionValid = (entry, rule, habit) => {
  const wasWeekdayRemoved =
    rule.type === 'time' &&
    entry.dueAt > rule.activeSince &&
    !rule.weekdays.includes(getWeekday(entry.day));
  return wasRuleInEffect(rule, habit, entry.dueAt) && !wasWeekdayRemoved;
};

/**
 * Withdraws an automatic completion whose rule was not in effect when it was
 * due. Another time rule that had found the day complete takes its place.
 */
export const reviewCompletion = (
  entry,
  { getRecord, listChildRecords, now, calendar },
) => {
  const rule = getRecord('rules', entry.ruleId);
  const habit = getRecord('habits', entry.habitId);
  if (
    !isAutoCompleted(entry) ||
    !rule ||
    !habit ||
    wasCompletionValid(entry, rule, habit)
  ) {
    return entry;
  }
  const withdrawn = withdrawCompletion(entry);
  const replacement = listChildRecords('rules', habit.id)
    .filter(sibling => sibling.type === 'time')
    .map(sibling => ({
      source: 'time',
      ruleId: sibling.id,
      dueAt: getDueTime(sibling, habit, entry.day, calendar),
    }))
    .find(({ dueAt }) => dueAt !== null && dueAt <= now);
  return replacement
    ? completeAutomatically(withdrawn, replacement)
    : withdrawn;
};
