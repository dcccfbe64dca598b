import { Mark, getPage, listMarkedPages } from '../domain/summary';
import { foldText } from '../domain/text';
import { selectOrderedHabits, selectSummary } from '../store/selectors';
import { splitIntoChunks } from '../utils/collections';
import { createYielder } from '../utils/timeSlices';

const SCAN_CHUNK_PAGES = 200;

const hasNote = entry => entry.note !== null;

/** Reads the entries that summaries do not hold: notes, efforts and sources. */
export const createHistoryService = ({ store, database }) => {
  /** Calls `visit(entries)` for each of `pages`, given as `{ habitId, page }`, without blocking the screen. */
  const scanPages = async (pages, visit, onProgress) => {
    const yieldIfDue = createYielder(onProgress);
    let visitedCount = 0;
    for (const chunk of splitIntoChunks(pages, SCAN_CHUNK_PAGES)) {
      const entriesByPage = await database.query(({ listPageEntries }) =>
        chunk.map(({ habitId, page }) => listPageEntries(habitId, page)),
      );
      for (const entries of entriesByPage) {
        visit(entries);
        visitedCount += 1;
        await yieldIfDue(visitedCount / pages.length);
      }
    }
  };

  return {
    scanPages,

    readEntry: (habitId, day) =>
      database.query(({ getEntry }) => getEntry(habitId, day)),

    /** Resolves to the stored entries of `range`, oldest first. */
    readEntries: (habitId, { first, last }) =>
      database.query(({ listPageEntries }) => {
        const entries = [];
        for (let page = getPage(first); page <= getPage(last); page += 1) {
          entries.push(...listPageEntries(habitId, page));
        }
        return entries.filter(({ day }) => day >= first && day <= last);
      }),

    /** Resolves to the habit's latest `limit` entries that have a note, newest first. */
    readLatestNotes: (habitId, limit) =>
      database.query(({ state, listPageEntries }) =>
        listMarkedPages(selectSummary(state, habitId), Mark.NOTED)
          .slice(-limit)
          .flatMap(page => listPageEntries(habitId, page).filter(hasNote))
          .slice(-limit)
          .reverse(),
      ),

    /**
     * Reads every note for `searchNotes`, most recent pages first. `onNotes`
     * receives the notes read so far, so results can show before the scan ends.
     */
    async readAllNotes(onNotes) {
      const state = store.getState();
      const pages = selectOrderedHabits(state)
        .flatMap(({ id: habitId }) =>
          listMarkedPages(selectSummary(state, habitId), Mark.NOTED).map(
            page => ({ habitId, page }),
          ),
        )
        .sort((left, right) => right.page - left.page);
      const notes = [];
      const collectNotes = entries =>
        entries
          .filter(hasNote)
          .forEach(({ habitId, day, note, effort }) =>
            notes.push({
              habitId,
              day,
              note,
              effort,
              foldedNote: foldText(note),
            }),
          );
      await scanPages(pages, collectNotes, () => onNotes?.([...notes]));
      return notes;
    },
  };
};
