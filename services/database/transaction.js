import { createBlankEntry } from '../../domain/entries';
import { listChildren } from '../../domain/records';
import { getPage } from '../../domain/summary';
import { UNREADABLE_PAGE } from '../../repositories/pageRepository';
import { getOrInsert } from '../../utils/collections';

/**
 * Collects the reads and writes of one synchronous computation. A page that is
 * not cached reads as empty and is listed in `missingPages`; the database then
 * loads it and runs the computation again on a new transaction.
 *
 * The `get` and `list` functions see this transaction's writes. `state` does not.
 */
export const createTransaction = (state, time, pageRepository) => {
  const changes = {
    records: { habits: {}, rules: {}, challenges: {} },
    documents: {},
    cursors: {},
    pages: new Set(),
  };
  const outcome = {
    changes,
    missingPages: [],
    hasUnreadablePages: false,
    hasRejectedWrites: false,
  };
  const pagesByHabit = new Map();

  const getRecord = (collection, id) =>
    changes.records[collection][id] ?? state[collection][id];

  const readPage = (habitId, page) => {
    // Entries can arrive from sync before their habit does.
    const { userId } = getRecord('habits', habitId) ?? state.session;
    const address = { userId, habitId, page };
    const entries = state.summaries[habitId]?.[page]
      ? pageRepository.getCachedPage(address)
      : [];
    if (entries === undefined) {
      outcome.missingPages.push(address);
    }
    const isUnreadable = entries === UNREADABLE_PAGE;
    outcome.hasUnreadablePages ||= isUnreadable;
    return { address, entries: entries ?? [], isUnreadable };
  };

  const openPage = (habitId, page) =>
    getOrInsert(
      getOrInsert(pagesByHabit, habitId, () => new Map()),
      page,
      () => readPage(habitId, page),
    );

  const getEntry = (habitId, day) =>
    openPage(habitId, getPage(day)).entries.find(entry => entry.day === day) ??
    createBlankEntry(habitId, day);

  /** Replaces an entry with `update(entry)`, unless that returns the same object. */
  const updateEntry = (habitId, day, update) => {
    const entry = getEntry(habitId, day);
    const updated = update(entry);
    if (updated === entry) {
      return;
    }
    const page = openPage(habitId, getPage(day));
    if (page.isUnreadable) {
      outcome.hasRejectedWrites = true;
      return;
    }
    if (!changes.pages.has(page)) {
      page.entries = [...page.entries];
      changes.pages.add(page);
    }
    const index = page.entries.indexOf(entry);
    page.entries[index === -1 ? page.entries.length : index] = updated;
  };

  const putRecord = (collection, record) => {
    if (record !== getRecord(collection, record.id)) {
      changes.records[collection][record.id] = record;
    }
  };

  const transaction = {
    ...time,
    state,
    getEntry,
    getRecord,
    updateEntry,
    putRecord,
    listChildRecords: (collection, habitId) =>
      listChildren(
        { ...state[collection], ...changes.records[collection] },
        habitId,
      ),
    listPageEntries: (habitId, page) => openPage(habitId, page).entries,
    isPageUnreadable: (habitId, page) => openPage(habitId, page).isUnreadable,
    putDocument(name, document) {
      changes.documents[name] = document;
    },
    /** A cursor must not pass changes that an unreadable page has rejected. */
    putCursor(collection, cursor) {
      if (!state.hasUnreadablePages && !outcome.hasUnreadablePages) {
        changes.cursors[collection] = cursor;
      }
    },
  };

  return { transaction, outcome };
};
