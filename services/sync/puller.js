import { RECORD_COLLECTIONS } from '../../domain/records';
import { downloadBacklog } from './downloadBacklog';

const COLLECTIONS = [...RECORD_COLLECTIONS, 'entries'];
// Writes can become visible out of the order of their server times.
const CURSOR_OVERLAP_MS = 60000;
// A listener retries an unreachable server without ever reporting an error.
const STALL_TIMEOUT_MS = 20000;

/**
 * Receives every collection's changes since its cursor, until `stop` is
 * called. `receiveChanges` resolves once a batch is merged.
 */
export const startPuller = ({
  cloudRepository,
  getServerTime,
  getCursor,
  receiveChanges,
  onProgress,
  onCaughtUp,
  onError,
}) => {
  const isCurrentByCollection = {};
  const unsubscribeByCollection = {};
  let isStopped = false;
  let hasCaughtUp = false;
  let stallTimer;

  const getSince = collection =>
    Math.max(0, getCursor(collection) - CURSOR_OVERLAP_MS);

  const stop = () => {
    isStopped = true;
    clearTimeout(stallTimer);
    Object.values(unsubscribeByCollection).forEach(unsubscribe =>
      unsubscribe(),
    );
  };

  const reportError = error => {
    if (!isStopped) {
      stop();
      onError(error);
    }
  };

  const startStallTimer = () => {
    stallTimer = setTimeout(
      () =>
        reportError(
          new Error(`Listeners not current after ${STALL_TIMEOUT_MS} ms`),
        ),
      STALL_TIMEOUT_MS,
    );
  };

  const setCurrent = (collection, isCurrent) => {
    const areAllCurrent = () =>
      COLLECTIONS.every(name => isCurrentByCollection[name]);
    const wereAllCurrent = areAllCurrent();
    isCurrentByCollection[collection] = isCurrent;
    if (isStopped || areAllCurrent() === wereAllCurrent) {
      return;
    }
    clearTimeout(stallTimer);
    if (wereAllCurrent) {
      // A listener often falls behind for a moment. Only a stall counts.
      startStallTimer();
    } else if (!hasCaughtUp) {
      hasCaughtUp = true;
      onCaughtUp();
    }
  };

  const watchCollection = (collection, since) => {
    // A listener that starts inside the overlap leaves the cursor for the next connection.
    const coversOverlap = since <= getSince(collection);
    const handleChanges = async ({ documents, cursor, isCurrent }) => {
      await receiveChanges({
        collection,
        documents,
        cursor: coversOverlap ? cursor : 0,
      });
      setCurrent(collection, isCurrent);
      if (isCurrent && !isStopped && !unsubscribeByCollection.rules) {
        pullChildren();
      }
    };
    unsubscribeByCollection[collection] = cloudRepository.watchChanges(
      collection,
      since,
      handleChanges,
      reportError,
    );
  };

  const pullEntries = async () => {
    const backlogEnd = await downloadBacklog({
      since: getSince('entries'),
      cloudRepository,
      getServerTime,
      receiveChanges,
      onProgress,
      isStopped: () => isStopped,
    });
    if (!isStopped) {
      watchCollection('entries', Math.max(getSince('entries'), backlogEnd));
      startStallTimer();
    }
  };

  // Habits go first, so that a deletion is seen before the tombstones of its children.
  const pullChildren = () => {
    clearTimeout(stallTimer);
    ['rules', 'challenges'].forEach(collection =>
      watchCollection(collection, getSince(collection)),
    );
    pullEntries().catch(reportError);
  };

  watchCollection('habits', getSince('habits'));
  startStallTimer();
  return { stop, stopWatchingEntries: () => unsubscribeByCollection.entries() };
};
