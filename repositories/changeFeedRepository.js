import {
  Timestamp,
  collection,
  disableNetwork,
  enableNetwork,
  onSnapshot,
  query,
  where,
} from 'firebase/firestore';
import { getSyncedAt, toDocument } from './cloudSnapshots';

/**
 * Listens to one account's documents. Nothing is written through this `firestore`
 * instance, so its snapshots never hold pending writes that it must reconcile.
 */
export const createChangeFeedRepository = (firestore, userId) => ({
  setNetworkEnabled: isEnabled =>
    isEnabled ? enableNetwork(firestore) : disableNetwork(firestore),

  /** Calls `onChanges({ documents, cursor, isCurrent })`. `cursor` is 0 unless every change up to it has arrived. */
  watchChanges(name, since, onChanges, onError) {
    let latestSyncedAt = 0;
    const handleSnapshot = snapshot => {
      const changed = snapshot
        .docChanges()
        .filter(change => change.type !== 'removed')
        .map(change => change.doc);
      for (const document of changed) {
        latestSyncedAt = Math.max(latestSyncedAt, getSyncedAt(document));
      }
      const isCurrent = !snapshot.metadata.fromCache;
      onChanges({
        documents: changed.map(toDocument),
        cursor: isCurrent ? latestSyncedAt : 0,
        isCurrent,
      });
    };
    const changes = query(
      collection(firestore, 'users', userId, name),
      where('syncedAt', '>=', Timestamp.fromMillis(since)),
    );
    return onSnapshot(
      changes,
      { includeMetadataChanges: true },
      handleSnapshot,
      onError,
    );
  },
});
