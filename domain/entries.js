import { getAutomaticStamp, getManualStamp } from './stamps';
import { normalizeNote } from './text';

/*
 * An entry is one habit's day. Its three parts (completion, note and effort)
 * each have a stamp. Functions return the same object when nothing changes.
 * `rest` stays set under a completion, so that undoing it brings the rest day back.
 */

export const EFFORTS = ['atomic', 'easy', 'moderate', 'hard', 'impossible'];
export const SOURCES = ['manual', 'time', 'workout', 'shortcut'];

export const createBlankEntry = (habitId, day) => ({
  habitId,
  day,
  completed: false,
  rest: false,
  source: 'manual',
  workoutRef: null,
  ruleId: null,
  dueAt: null,
  completionStamp: 0,
  note: null,
  noteFromWorkout: false,
  noteStamp: 0,
  effort: null,
  effortStamp: 0,
  autoUndone: false,
  queued: false,
});

export const isEntryDeleted = entry =>
  !entry.completed &&
  !entry.rest &&
  entry.note === null &&
  entry.effort === null;

export const getEntryUpdatedAt = entry =>
  Math.max(entry.completionStamp, entry.noteStamp, entry.effortStamp);

export const isAutoCompleted = entry =>
  entry.completed && entry.source !== 'manual';

const writeAutomaticNote = (entry, note) => ({
  ...entry,
  note,
  noteFromWorkout: note !== null,
  noteStamp: getAutomaticStamp(entry.noteStamp),
  queued: true,
});

export const addWorkoutNote = (entry, note) =>
  entry.note === null && entry.completed
    ? writeAutomaticNote(entry, note)
    : entry;

export const removeWorkoutNote = entry =>
  entry.noteFromWorkout ? writeAutomaticNote(entry, null) : entry;

/** Writes a manual completion state with a given stamp. Undoing an automatic one sets `autoUndone`. */
export const writeCompletion = (
  entry,
  { completed, rest = entry.rest },
  stamp,
) => {
  const isUndo = isAutoCompleted(entry) && !completed;
  return {
    ...(isUndo ? removeWorkoutNote(entry) : entry),
    completed,
    rest,
    source: 'manual',
    workoutRef: null,
    ruleId: null,
    dueAt: null,
    completionStamp: stamp,
    autoUndone: entry.autoUndone || isUndo,
    queued: true,
  };
};

export const setCompletion = (entry, { completed, rest = entry.rest }, now) =>
  entry.completed === completed && entry.rest === rest
    ? entry
    : writeCompletion(
        entry,
        { completed, rest },
        getManualStamp(entry.completionStamp, now),
      );

export const setNote = (entry, text, now) => {
  const note = normalizeNote(text);
  return note === entry.note
    ? entry
    : {
        ...entry,
        note,
        noteFromWorkout: false,
        noteStamp: getManualStamp(entry.noteStamp, now),
        queued: true,
      };
};

export const setEffort = (entry, effort, now) =>
  effort === entry.effort
    ? entry
    : {
        ...entry,
        effort,
        effortStamp: getManualStamp(entry.effortStamp, now),
        queued: true,
      };

export const completeAutomatically = (
  entry,
  { source, ruleId, dueAt, workoutRef = null },
) => {
  if (
    entry.completed ||
    entry.autoUndone ||
    (entry.rest && source === 'time')
  ) {
    return entry;
  }
  return {
    ...entry,
    completed: true,
    source,
    workoutRef,
    ruleId,
    dueAt,
    completionStamp: getAutomaticStamp(entry.completionStamp),
    queued: true,
  };
};

/** Keeps `ruleId` and `dueAt`, which tell a merge not to apply that completion again. */
export const withdrawCompletion = entry => ({
  ...removeWorkoutNote(entry),
  completed: false,
  source: 'manual',
  workoutRef: null,
  completionStamp: getAutomaticStamp(entry.completionStamp),
  queued: true,
});
