/** More changes than this are a bulk transfer, which a listener would hold in memory all at once. */
export const BULK_CHANGE_COUNT = 300;

/**
 * Reads a bulk of entries in pages, which keeps taps responsive and can resume.
 * Resolves to the server time of the last one, or 0 if there are too few to need it.
 */
export const downloadBacklog = async ({
  since,
  cloudRepository,
  getServerTime,
  receiveChanges,
  onProgress,
  isStopped,
}) => {
  const collection = 'entries';
  const totalCount = await cloudRepository.countChanges(collection, since);
  if (totalCount <= BULK_CHANGE_COUNT) {
    return 0;
  }
  const startTime = await getServerTime();
  let receivedCount = 0;
  let lastPage = { cursor: 0 };
  while (!isStopped()) {
    const page = await cloudRepository.readChanges(
      collection,
      since,
      BULK_CHANGE_COUNT,
      lastPage.position,
    );
    if (page.documents.length === 0) {
      // Otherwise the overlap would cover the bulk's last minute at every start.
      await receiveChanges({ collection, documents: [], cursor: startTime });
      break;
    }
    await receiveChanges({
      collection,
      documents: page.documents,
      cursor: page.cursor,
    });
    lastPage = page;
    receivedCount += page.documents.length;
    onProgress({
      receivedCount,
      totalCount: Math.max(totalCount, receivedCount),
    });
  }
  return lastPage.cursor;
};
