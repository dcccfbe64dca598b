import { RECORD_COLLECTIONS } from '../../domain/records';

const COLLECTIONS = [...RECORD_COLLECTIONS, 'entries'];
// Writes can become visible out of the order of their server times.
export const CURSOR_OVERLAP_MS = 60000;
const DOWNLOAD_PAGE_SIZE = 500;

/**
 * Receives every collection's changes since its cursor, until the returned
 * function is called. `receiveChanges` resolves once a batch is merged.
 */
export const startPuller = ({
  cloudRepository,
  getServerTime,
  getCursor,
  receiveChanges,
  onProgress,
  onCurrentChange,
  onError,
}) => {
  const currentCollections = new Set();
  const subscriptions = [];
  let isStopped = false;

  const getSince = collection =>
    Math.max(0, getCursor(collection) - CURSOR_OVERLAP_MS);

  const reportError = error => {
    if (!isStopped) {
      onError(error);
    }
  };

  /** A listener would deliver a large backlog at once. Pages keep taps responsive and can resume. */
  const downloadBacklog = async collection => {
    const since = getSince(collection);
    const totalCount = await cloudRepository.countChanges(collection, since);
    if (totalCount <= DOWNLOAD_PAGE_SIZE) {
      return;
    }
    const startTime = await getServerTime();
    let receivedCount = 0;
    let page;
    do {
      page = await cloudRepository.readChanges(
        collection,
        since,
        DOWNLOAD_PAGE_SIZE,
        page?.position,
      );
      await receiveChanges({
        collection,
        documents: page.documents,
        cursor: page.cursor,
      });
      if (isStopped) {
        return;
      }
      receivedCount += page.documents.length;
      onProgress({
        receivedCount,
        totalCount: Math.max(totalCount, receivedCount),
      });
    } while (page.documents.length === DOWNLOAD_PAGE_SIZE);
    // Without this, the listener would read the last minute of a bulk upload again.
    await receiveChanges({ collection, documents: [], cursor: startTime });
  };

  const watchCollection = collection => {
    const handleChanges = async ({ documents, cursor, isCurrent }) => {
      await receiveChanges({ collection, documents, cursor });
      if (isCurrent) {
        currentCollections.add(collection);
      } else {
        currentCollections.delete(collection);
      }
      if (!isStopped) {
        onCurrentChange(currentCollections.size === COLLECTIONS.length);
      }
    };
    if (!isStopped) {
      subscriptions.push(
        cloudRepository.watchChanges(
          collection,
          getSince(collection),
          handleChanges,
          reportError,
        ),
      );
    }
  };

  RECORD_COLLECTIONS.forEach(watchCollection);
  downloadBacklog('entries').then(
    () => watchCollection('entries'),
    reportError,
  );

  return () => {
    isStopped = true;
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
};
