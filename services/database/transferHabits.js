import { createBlankEntry } from '../../domain/entries';
import { mergeIncomingEntry, mergeIncomingRecord } from '../../domain/merge';
import { isLive } from '../../domain/records';
import { rekeyBundle } from '../../domain/restoration';
import { EMPTY_SUMMARY, getPage, listPages } from '../../domain/summary';
import { UNREADABLE_PAGE } from '../../repositories/pageRepository';
import { UnreadableDataError } from '../../repositories/storageFormat';
import { getOrInsert } from '../../utils/collections';
import { writePages } from './writeChanges';

const readHistory = async ({ userId, summaries }, habitId, pageRepository) => {
  const summary = summaries[habitId] ?? EMPTY_SUMMARY;
  const addresses = listPages(summary).map(page => ({ userId, habitId, page }));
  await pageRepository.loadPages(addresses);
  return {
    summary,
    entries: addresses.flatMap(pageRepository.getCachedPage),
    unreadableAddresses: addresses.filter(
      address => pageRepository.getCachedPage(address) === UNREADABLE_PAGE,
    ),
  };
};

const mergeIntoPages = (address, targetEntries, sourceEntries) => {
  const entryByDay = new Map(targetEntries.map(entry => [entry.day, entry]));
  for (const entry of sourceEntries) {
    const local =
      entryByDay.get(entry.day) ?? createBlankEntry(entry.habitId, entry.day);
    entryByDay.set(entry.day, mergeIncomingEntry(local, entry));
  }
  const entriesByPage = new Map();
  entryByDay.forEach(entry =>
    getOrInsert(entriesByPage, getPage(entry.day), () => []).push(entry),
  );
  return [...entriesByPage].map(([page, entries]) => ({
    address: { ...address, page },
    entries,
  }));
};

const transferHabit = async (habit, source, target, repositories) => {
  const { ownerRepository, pageRepository } = repositories;
  const { userId } = target;
  const sourceHistory = await readHistory(source, habit.id, pageRepository);
  const listOwnRecords = collection =>
    Object.values(source[collection]).filter(
      record => record.habitId === habit.id,
    );
  const bundle = rekeyBundle(
    {
      habit,
      entries: sourceHistory.entries,
      rules: listOwnRecords('rules'),
      challenges: listOwnRecords('challenges'),
    },
    id => target.habits[id],
  );
  const habitId = bundle.habit.id;
  const targetHistory = await readHistory(target, habitId, pageRepository);
  const summary = { ...targetHistory.summary };
  const pages = mergeIntoPages(
    { userId, habitId },
    targetHistory.entries,
    bundle.entries,
  );

  // An unreadable page moves as it is. It cannot be merged with another.
  for (const address of [
    ...sourceHistory.unreadableAddresses,
    ...targetHistory.unreadableAddresses,
  ]) {
    const { page } = address;
    if (pages.some(merged => merged.address.page === page)) {
      throw new UnreadableDataError(`entries/${habitId}/${page}`);
    }
    await pageRepository.copyRawPage(address, { userId, habitId, page });
    summary[page] ??= sourceHistory.summary[page];
    ownerRepository.writeSummary(userId, habitId, summary, [page]);
  }
  if (pages.length > 0) {
    writePages(pages, summary, repositories);
  }

  const { rules, challenges } = bundle;
  for (const [collection, records] of Object.entries({
    habits: [bundle.habit],
    rules,
    challenges,
  })) {
    for (const record of records) {
      ownerRepository.writeRecord(
        collection,
        mergeIncomingRecord(target[collection][record.id], {
          ...record,
          userId,
        }),
      );
    }
  }
};

/**
 * Merges every live habit of owner `from` into the store of owner `to`, queued
 * for upload. The source is left as it is, so this can be repeated after a kill
 * or a rejection.
 */
export const transferHabits = async ({ from, to }, repositories) => {
  const { buffer, ownerRepository, pageRepository } = repositories;
  await pageRepository.clearCache();
  const source = { userId: from, ...(await ownerRepository.loadOwner(from)) };
  const target = { userId: to, ...(await ownerRepository.loadOwner(to)) };
  for (const habit of Object.values(source.habits).filter(isLive)) {
    await transferHabit(habit, source, target, repositories);
    await buffer.flush();
    pageRepository.trimCache();
  }
};
