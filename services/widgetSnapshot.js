import { toDateKey } from '../domain/days';
import { projectWidgetDays } from '../domain/widgetDays';
import { i18n } from '../locales/i18n';
import { selectSummary } from '../store/selectors';
import { COLORS } from '../theme/colors';
import { getHabitTones } from '../theme/habitTones';
import { getOrInsert } from '../utils/collections';

// docs/platform.md describes these files. Swift and Kotlin read them.
const SNAPSHOT_VERSION = 1;

const getWidgetColors = (habit, scheme) => {
  const { tone, tintStart } = getHabitTones(habit.color, scheme);
  const { onHabit, card } = COLORS[scheme];
  return { tone, onTone: onHabit, background: habit.tinted ? tintStart : card };
};

// A snapshot repeats few distinct captions, and translating is its main cost.
const captionCache = new Map();

const formatCaption = ({ kind, goalPeriod }, count, target) =>
  getOrInsert(captionCache, `${kind}/${goalPeriod}/${count}/${target}`, () =>
    kind === 'break'
      ? i18n.t('habit.daysFree', { count })
      : i18n.t(`habit.progress.${goalPeriod}`, { done: count, target }),
  );

export const buildIndexFile = (habits, { dayEndHour }) =>
  JSON.stringify({
    version: SNAPSHOT_VERSION,
    dayEndHour,
    habitIds: habits.map(habit => habit.id),
  });

export const buildHabitFile = (transaction, habit, activeRules) => {
  const { settings } = transaction.state;
  const getCaption = (count, target) =>
    settings.hideNumbers ? null : formatCaption(habit, count, target);
  const days = projectWidgetDays(
    habit,
    selectSummary(transaction.state, habit.id),
    activeRules.filter(rule => rule.type === 'time'),
    { ...transaction, settings },
  ).map(({ entry, autoMinute, count, doneCount, target }) => [
    toDateKey(entry.day),
    {
      completed: entry.completed,
      stamp: entry.completionStamp,
      autoMinute,
      autoUndone: entry.autoUndone,
      caption: getCaption(count, target),
      doneCaption: getCaption(doneCount, target),
    },
  ]);
  return JSON.stringify({
    id: habit.id,
    name: habit.name,
    emoji: habit.emoji,
    kind: habit.kind,
    hasShortcut: activeRules.some(rule => rule.type === 'shortcut'),
    actionLabel: i18n.t(`habit.action.${habit.kind}`),
    doneLabel: i18n.t(`habit.actionDone.${habit.kind}`),
    colors: {
      light: getWidgetColors(habit, 'light'),
      dark: getWidgetColors(habit, 'dark'),
    },
    days: Object.fromEntries(days),
  });
};
