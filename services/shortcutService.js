import { completeAutomatically } from '../domain/entries';
import { isLive } from '../domain/records';
import { parseShortcutLink } from '../domain/shortcutLinks';
import { i18n } from '../locales/i18n';
import { selectHabit } from '../store/selectors';

/** Completes today if the link allows it. Returns `{ outcome, habit }`. */
const applyLink = ({ state, now, today, getEntry, updateEntry }, url) => {
  const link = parseShortcutLink(url);
  if (!link) {
    return { outcome: 'malformed' };
  }
  const rule = Object.values(state.rules).find(
    candidate =>
      isLive(candidate) &&
      candidate.token === link.token &&
      candidate.actionName === link.actionName,
  );
  const habit = rule && selectHabit(state, rule.habitId);
  if (!habit) {
    return { outcome: 'unknown' };
  }
  if (habit.archived || !rule.active) {
    return { outcome: habit.archived ? 'archived' : 'switchedOff', habit };
  }
  const { completed, autoUndone } = getEntry(habit.id, today);
  if (completed || autoUndone) {
    return { outcome: completed ? 'unchanged' : 'undone', habit };
  }
  updateEntry(habit.id, today, entry =>
    completeAutomatically(entry, {
      source: 'shortcut',
      ruleId: rule.id,
      dueAt: now,
    }),
  );
  return { outcome: 'completed', habit };
};

export const createShortcutService = ({
  store,
  database,
  wakeService,
  messageService,
}) => ({
  /** Runs a shortcut link and tells the user what happened. */
  async openLink(url) {
    await wakeService.wake();
    if (store.getState().status !== 'ready') {
      return;
    }
    let result;
    await database.commit(transaction => {
      result = applyLink(transaction, url);
    });
    const { outcome, habit } = result;
    messageService.showMessage(
      i18n.t(`automations.link.${outcome}`, {
        name: habit?.name,
        context: habit?.kind,
      }),
    );
  },
});
