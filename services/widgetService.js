import { shallow } from 'zustand/vanilla/shallow';
import { parseInboxRecord } from '../domain/inbox';
import { listActiveRules } from '../domain/rules';
import { selectActiveHabits, selectSummary } from '../store/selectors';
import { coalesce } from '../utils/coalesce';
import { buildHabitFile, buildIndexFile } from './widgetSnapshot';

/** Publishes the widget snapshot and drains the inbox of widget taps. */
export const createWidgetService = ({ database, sharedStore }) => {
  const NOTHING_PUBLISHED = { index: null, inputsByHabit: new Map() };
  let published = NOTHING_PUBLISHED;

  /** Builds the files of only those habits whose inputs changed. */
  const buildChangedFiles = transaction => {
    const { state, today } = transaction;
    const habits = selectActiveHabits(state);
    const rules = [
      ...listActiveRules(state, 'time'),
      ...listActiveRules(state, 'shortcut'),
    ];
    const inputsByHabit = new Map();
    const habitFiles = {};
    for (const habit of habits) {
      const habitRules = rules.filter(rule => rule.habitId === habit.id);
      const inputs = [
        habit,
        selectSummary(state, habit.id),
        state.settings,
        today,
        ...habitRules,
      ];
      inputsByHabit.set(habit.id, inputs);
      if (!shallow(inputs, published.inputsByHabit.get(habit.id))) {
        habitFiles[habit.id] = buildHabitFile(transaction, habit, habitRules);
      }
    }
    return {
      index: buildIndexFile(habits, state.settings),
      inputsByHabit,
      habitFiles,
    };
  };

  /** Resolves to whether the snapshot is up to date. After a failure, the next call rewrites all of it. */
  const publishSnapshot = coalesce(async () => {
    const { index, inputsByHabit, habitFiles } =
      await database.query(buildChangedFiles);
    const changedIndex = index === published.index ? null : index;
    try {
      if (changedIndex !== null || Object.keys(habitFiles).length > 0) {
        await sharedStore.writeSnapshot({
          index: changedIndex,
          habits: habitFiles,
        });
      }
      published = { index, inputsByHabit };
      return true;
    } catch {
      published = NOTHING_PUBLISHED;
      return false;
    }
  });

  /**
   * Passes the inbox records to `saveRecords`, which resolves to whether they are
   * saved. A file is deleted only once the snapshot shows its tap. Any step that
   * fails leaves the files for the next wake.
   */
  const drainInbox = async saveRecords => {
    const files = (await sharedStore.readInbox().catch(() => [])).map(
      ({ name, text }) => ({
        name,
        record: parseInboxRecord(text),
      }),
    );
    const validFiles = files.filter(({ record }) => record !== null);
    const damagedFiles = files.filter(({ record }) => record === null);
    const isSaved = await saveRecords(validFiles.map(({ record }) => record));
    const isPublished = await publishSnapshot();
    const getName = file => file.name;
    await Promise.allSettled([
      isSaved &&
        isPublished &&
        validFiles.length > 0 &&
        sharedStore.removeInboxFiles(validFiles.map(getName)),
      damagedFiles.length > 0 &&
        sharedStore.quarantineInboxFiles(damagedFiles.map(getName)),
    ]);
  };

  return { publishSnapshot, drainInbox };
};
