import { compareByCreation } from '../../domain/records';
import { summarizePage } from '../../domain/summary';
import { getOrInsert } from '../../utils/collections';

/** Places habits that are new to this device last, wherever they came from. */
const appendNewHabits = (layout, habits) => {
  const newIds = habits
    .filter(habit => !habit.deleted && !layout.habitOrder.includes(habit.id))
    .sort(compareByCreation)
    .map(habit => habit.id);
  return newIds.length === 0
    ? layout
    : { ...layout, habitOrder: [...layout.habitOrder, ...newIds] };
};

/** Writes pages of one habit together with its summary, and returns the new summary. */
export const writePages = (
  pages,
  summary,
  { pageRepository, ownerRepository },
) => {
  const updated = { ...summary };
  for (const { address, entries } of pages) {
    entries.sort((left, right) => left.day - right.day);
    pageRepository.writePage(address, entries);
    updated[address.page] = summarizePage(address.page, entries);
  }
  const { userId, habitId } = pages[0].address;
  ownerRepository.writeSummary(
    userId,
    habitId,
    updated,
    pages.map(({ address }) => address.page),
  );
  return updated;
};

/** Hands a transaction's changes to the repositories, and returns the matching store update. */
export const writeChanges = (state, changes, repositories) => {
  const { deviceRepository, ownerRepository } = repositories;
  const update = {};

  for (const [collection, recordsById] of Object.entries(changes.records)) {
    for (const record of Object.values(recordsById)) {
      ownerRepository.writeRecord(collection, record);
      update[collection] ??= { ...state[collection], ...recordsById };
    }
  }

  const pagesByHabit = new Map();
  for (const page of changes.pages) {
    getOrInsert(pagesByHabit, page.address.habitId, () => []).push(page);
  }
  for (const [habitId, pages] of pagesByHabit) {
    update.summaries ??= { ...state.summaries };
    update.summaries[habitId] = writePages(
      pages,
      state.summaries[habitId],
      repositories,
    );
  }

  for (const [collection, cursor] of Object.entries(changes.cursors)) {
    ownerRepository.writeCursor(state.session.userId, collection, cursor);
    update.cursors ??= { ...state.cursors, ...changes.cursors };
  }

  const layout = appendNewHabits(
    changes.documents.layout ?? state.layout,
    Object.values(changes.records.habits),
  );
  for (const [name, document] of Object.entries({
    ...changes.documents,
    layout,
  })) {
    if (document !== state[name]) {
      deviceRepository.writeDocument(name, document);
      update[name] = document;
    }
  }

  return update;
};
