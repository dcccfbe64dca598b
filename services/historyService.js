import { toSearchableNote } from '../domain/noteSearch';
import { Mark, getPage, listMarkedPages } from '../domain/summary';
import { selectOrderedHabits, selectSummary } from '../store/selectors';
import { splitIntoChunks } from '../utils/collections';
import { createYielder } from '../utils/timeSlices';

const SCAN_CHUNK_PAGES = 200;

const hasNote = entry => entry.note !== null;

/** Returns the pages that hold a note, of all habits, most recent first. */
const listNotedPages = state =>
  selectOrderedHabits(state)
    .flatMap(({ id: habitId }) => {
      const summary = selectSummary(state, habitId);
      return listMarkedPages(summary, Mark.NOTED).map(page => ({
        habitId,
        page,
        masks: summary[page],
      }));
    })
    .sort((left, right) => right.page - left.page);

/** Reads the entries that summaries do not hold: notes, efforts and sources. */
export const createHistoryService = ({ store, database }) => {
  /** Calls `visit(entries, page)` for each of `pages`, given as `{ habitId, page }`, without blocking the screen. */
  const scanPages = async (pages, visit, onProgress) => {
    const yieldIfDue = createYielder(onProgress);
    let visitedCount = 0;
    for (const chunk of splitIntoChunks(pages, SCAN_CHUNK_PAGES)) {
      const entriesByPage = await database.query(({ listPageEntries }) =>
        chunk.map(({ habitId, page }) => listPageEntries(habitId, page)),
      );
      for (const [index, entries] of entriesByPage.entries()) {
        visit(entries, chunk[index]);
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
     * Returns `readNotes(onPartialNotes)`, which resolves to every note in the form
     * that `searchNotes` takes. A later call reads only the pages that have changed.
     */
    createNoteReader() {
      // A write to a page replaces its masks, so they identify the page's version.
      const notesByMasks = new WeakMap();

      const storeNotes = (entries, { masks }) =>
        notesByMasks.set(masks, entries.filter(hasNote).map(toSearchableNote));

      return async onPartialNotes => {
        const pages = listNotedPages(store.getState());
        const collectNotes = () =>
          pages
            .flatMap(({ masks }) => notesByMasks.get(masks) ?? [])
            .sort((left, right) => right.day - left.day);
        const unreadPages = pages.filter(
          ({ masks }) => !notesByMasks.has(masks),
        );
        await scanPages(unreadPages.slice(0, SCAN_CHUNK_PAGES), storeNotes);
        onPartialNotes?.(collectNotes());
        await scanPages(unreadPages.slice(SCAN_CHUNK_PAGES), storeNotes);
        return collectNotes();
      };
    },
  };
};
