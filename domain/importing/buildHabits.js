import { listEmoji, MAX_NAME_LENGTH, normalizeText } from '../text';
import { buildEntries } from './buildEntries';
import { chooseHabitColor } from './colors';
import { toNameKey } from './history';
import { ImportError } from './ImportError';
import { getStepProgress } from './progress';

const DEFAULT_EMOJI = '🌱';

const getFirstDay = ({ entries }) => entries[0]?.day ?? Number.MAX_SAFE_INTEGER;

/**
 * Maps each habit to its key: its full name, with an ordinal from the second
 * habit of that name on. Ordinals follow the first entry's day, which stays the
 * same when the tracker's list is reordered. No name contains the line feed
 * that precedes an ordinal.
 */
const assignKeys = (habits, addWarning) => {
  const countsByName = new Map();
  const keysByHabit = new Map();
  const oldestFirst = [...habits].sort(
    (first, second) => getFirstDay(first) - getFirstDay(second),
  );
  for (const habit of oldestFirst) {
    const nameKey = toNameKey(habit.fullName);
    const ordinal = (countsByName.get(nameKey) ?? 0) + 1;
    countsByName.set(nameKey, ordinal);
    keysByHabit.set(habit, ordinal === 1 ? nameKey : `${nameKey}\n${ordinal}`);
    if (ordinal > 1) {
      addWarning('repeatedNames', { name: habit.name });
    }
  }
  return keysByHabit;
};

/** Turns the history of a completely read file into the habits of the import result. */
export const buildHabits = async (
  history,
  { dateOrder, today, reportProgress },
) => {
  const { addWarning } = history;
  const sourceHabits = history.listHabits();
  if (sourceHabits.length === 0) {
    throw new ImportError('noHabits');
  }
  const resolvedOrder = history.resolveDateOrder(dateOrder);

  const habits = [];
  for (const [
    index,
    { fullName, settings, records },
  ] of sourceHabits.entries()) {
    const name = normalizeText(fullName, MAX_NAME_LENGTH);
    if (name !== fullName) {
      addWarning('namesShortened', { limit: MAX_NAME_LENGTH, name });
    }
    const entries = await buildEntries(records, {
      dateOrder: resolvedOrder,
      today,
      addWarning,
      reportProgress: getStepProgress(
        reportProgress,
        index,
        sourceHabits.length,
      ),
    });
    habits.push({ fullName, name, settings, entries });
  }

  const keysByHabit = assignKeys(habits, addWarning);
  return habits.map((habit, index) => ({
    key: keysByHabit.get(habit),
    name: habit.name,
    emoji: listEmoji(habit.fullName)[0] ?? DEFAULT_EMOJI,
    ...habit.settings,
    color: chooseHabitColor(habit.settings.color, index),
    entries: habit.entries,
  }));
};
