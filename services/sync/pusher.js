import { toEntryDocument, toRecordDocument } from '../../domain/cloudFormat';
import { Mark, listMarkedPages, listPageDays } from '../../domain/summary';
import {
  countQueuedEntries,
  selectQueuedCount,
  selectQueuedRecords,
} from '../../store/syncSelectors';
import { coalesce } from '../../utils/coalesce';

const MAX_CONCURRENT_WRITES = 50;
const CONTENTION_CODE = 'aborted';
const REFUSAL_CODES = ['permission-denied', 'invalid-argument'];

/*
 * Each phase is sent before the next. Other devices then learn of a switched-off
 * rule before its withdrawals, and of a finished challenge before its successor.
 */
const RECORD_PHASES = [
  { collection: 'habits', includes: () => true },
  { collection: 'rules', includes: () => true },
  {
    collection: 'challenges',
    includes: record => record.deleted || record.status !== 'active',
  },
  { collection: 'challenges', includes: () => true },
];

/** Uploads the queued records and entries of `userId`. */
export const createPusher = ({
  userId,
  database,
  cloudRepository,
  canPush,
  receiveChanges,
  onProgress,
}) => {
  // The JSON of each version that the server refused. An edit or a merge makes a new version.
  const refusedVersions = new Set();

  const isRefused = document =>
    refusedVersions.size > 0 && refusedVersions.has(JSON.stringify(document));

  const listEntryDocuments = ({ state, getEntry, isPageUnreadable }) => {
    const documents = [];
    for (const [habitId, summary] of Object.entries(state.summaries)) {
      const pages =
        countQueuedEntries(summary) > 0
          ? listMarkedPages(summary, Mark.QUEUED)
          : [];
      for (const page of pages.reverse()) {
        if (isPageUnreadable(habitId, page)) {
          continue;
        }
        documents.push(
          ...listPageDays(summary, page, Mark.QUEUED)
            .map(day => toEntryDocument(getEntry(habitId, day), userId))
            .filter(document => !isRefused(document)),
        );
        if (documents.length >= MAX_CONCURRENT_WRITES) {
          return documents.slice(0, MAX_CONCURRENT_WRITES);
        }
      }
    }
    return documents;
  };

  const selectBatch = transaction => {
    for (const { collection, includes } of RECORD_PHASES) {
      const documents = selectQueuedRecords(transaction.state, collection)
        .filter(includes)
        .map(toRecordDocument)
        .filter(document => !isRefused(document))
        .slice(0, MAX_CONCURRENT_WRITES);
      if (documents.length > 0) {
        return { collection, documents };
      }
    }
    return {
      collection: 'entries',
      documents: listEntryDocuments(transaction),
    };
  };

  /** Resolves to the server's version afterwards, or null if it has none. */
  const sendDocument = async (collection, document) => {
    try {
      await cloudRepository.writeDocument(collection, document);
      return document;
    } catch (error) {
      if (REFUSAL_CODES.includes(error.code)) {
        // If the write was stale, merging the server's version makes one that is not.
        refusedVersions.add(JSON.stringify(document));
      } else if (error.code !== CONTENTION_CODE) {
        throw error;
      }
      return cloudRepository.readDocument(collection, document.id);
    }
  };

  const sendBatch = async (collection, documents) => {
    const results = await Promise.allSettled(
      documents.map(document => sendDocument(collection, document)),
    );
    await receiveChanges({
      collection,
      documents: results.map(result => result.value).filter(Boolean),
    });
    const rejection = results.find(result => result.status === 'rejected');
    if (rejection) {
      throw rejection.reason;
    }
    onProgress(documents.length);
  };

  /**
   * Resolves to true when it stops because all that is still queued has been refused.
   * Rejects if the server is unreachable or over quota.
   */
  const pushQueue = coalesce(async () => {
    while (canPush()) {
      const { collection, documents, queuedCount } = await database.query(
        transaction => ({
          ...selectBatch(transaction),
          queuedCount: selectQueuedCount(transaction.state),
        }),
      );
      if (!canPush()) {
        break;
      }
      if (documents.length === 0) {
        return queuedCount > 0;
      }
      await sendBatch(collection, documents);
    }
    return false;
  });

  return { pushQueue, forgetRefusals: () => refusedVersions.clear() };
};
