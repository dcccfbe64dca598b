import { createBlankEntry } from '../../domain/entries';
import { mergeIncomingEntry, mergeIncomingRecord } from '../../domain/merge';
import { isLive } from '../../domain/records';
import { EMPTY_SUMMARY, listPages } from '../../domain/summary';
import { UNREADABLE_PAGE } from '../../repositories/pageRepository';
import { writePages } from './writeChanges';

const readPages = async (userId, habitId, summary, pageRepository) => {
  const addresses = listPages(summary).map(page => ({ userId, habitId, page }));
  await pageRepository.loadPages(addresses);
  return new Map(
    addresses.map(address => [
      address.page,
      pageRepository.getCachedPage(address),
    ]),
  );
};

const mergePage = (targetEntries, sourceEntries) => {
  const entryByDay = new Map(targetEntries.map(entry => [entry.day, entry]));
  for (const entry of sourceEntries) {
    const local =
      entryByDay.get(entry.day) ?? createBlankEntry(entry.habitId, entry.day);
    entryByDay.set(entry.day, mergeIncomingEntry(local, entry));
  }
  return [...entryByDay.values()];
};

/**
 * Merges every live habit of owner `from` into the store of owner `to`, queued
 * for upload. The source is left as it is, so repeating this after a kill is safe.
 * Resolves to false if an unreadable page was left behind.
 */
export const transferHabits = async ({ from, to }, repositories) => {
  const { buffer, ownerRepository, pageRepository } = repositories;
  const source = await ownerRepository.loadOwner(from);
  const target = await ownerRepository.loadOwner(to);

  const transferRecord = (collection, record) =>
    ownerRepository.writeRecord(
      collection,
      mergeIncomingRecord(target[collection][record.id], {
        ...record,
        userId: to,
      }),
    );

  const transferEntries = async habitId => {
    const sourceSummary = source.summaries[habitId] ?? EMPTY_SUMMARY;
    const targetSummary = target.summaries[habitId] ?? EMPTY_SUMMARY;
    const sourcePages = await readPages(
      from,
      habitId,
      sourceSummary,
      pageRepository,
    );
    const targetPages = await readPages(
      to,
      habitId,
      targetSummary,
      pageRepository,
    );
    const pages = [...sourcePages]
      .filter(
        ([page, entries]) =>
          ![entries, targetPages.get(page)].includes(UNREADABLE_PAGE),
      )
      .map(([page, entries]) => ({
        address: { userId: to, habitId, page },
        entries: mergePage(targetPages.get(page) ?? [], entries),
      }));
    if (pages.length > 0) {
      writePages(pages, targetSummary, repositories);
    }
    return pages.length === sourcePages.size;
  };

  let isComplete = true;
  for (const habit of Object.values(source.habits).filter(isLive)) {
    isComplete = (await transferEntries(habit.id)) && isComplete;
    transferRecord('habits', habit);
    for (const collection of ['rules', 'challenges']) {
      Object.values(source[collection])
        .filter(record => record.habitId === habit.id)
        .forEach(record => transferRecord(collection, record));
    }
    await buffer.flush();
    pageRepository.trimCache();
  }
  return isComplete;
};
