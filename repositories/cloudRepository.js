import {
  Timestamp,
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  where,
} from 'firebase/firestore';

const toDocument = snapshot => {
  const { syncedAt, ...document } = snapshot.data();
  return document;
};

const getSyncedAt = snapshot => Math.floor(snapshot.get('syncedAt').toMillis());

/** Reads and writes one account's documents. Times are the server's, in milliseconds. */
export const createCloudRepository = (firestore, userId) => {
  const getCollection = name => collection(firestore, 'users', userId, name);

  const queryChanges = (name, since, ...constraints) =>
    query(
      getCollection(name),
      where('syncedAt', '>=', Timestamp.fromMillis(since)),
      orderBy('syncedAt'),
      ...constraints,
    );

  return {
    setNetworkEnabled: isEnabled =>
      isEnabled ? enableNetwork(firestore) : disableNetwork(firestore),

    /** Does not settle while the server is unreachable or over quota. */
    writeDocument: (name, document) =>
      setDoc(
        doc(getCollection(name), document.id),
        { ...document, syncedAt: serverTimestamp() },
        { merge: true },
      ),

    async readDocument(name, id) {
      const snapshot = await getDocFromServer(doc(getCollection(name), id));
      return snapshot.exists() ? toDocument(snapshot) : null;
    },

    async countChanges(name, since) {
      const snapshot = await getCountFromServer(queryChanges(name, since));
      return snapshot.data().count;
    },

    /** Pass the previous page's `position` to continue after it. */
    async readChanges(name, since, pageSize, position) {
      const { docs } = await getDocsFromServer(
        queryChanges(
          name,
          since,
          ...(position ? [startAfter(position)] : []),
          limit(pageSize),
        ),
      );
      const last = docs[docs.length - 1];
      return {
        documents: docs.map(toDocument),
        cursor: last ? getSyncedAt(last) : 0,
        position: last,
      };
    },

    /**
     * Calls `onChanges({ documents, cursor, isCurrent })` with what the server has
     * confirmed. `cursor` is 0 unless the listener has every change up to it.
     */
    watchChanges(name, since, onChanges, onError) {
      let latestSyncedAt = 0;
      const handleSnapshot = snapshot => {
        // A pending write has no server time yet, so it shows as removed.
        const confirmed = snapshot
          .docChanges({ includeMetadataChanges: true })
          .filter(
            change =>
              change.type !== 'removed' &&
              !change.doc.metadata.hasPendingWrites,
          )
          .map(change => change.doc);
        for (const document of confirmed) {
          latestSyncedAt = Math.max(latestSyncedAt, getSyncedAt(document));
        }
        const isCurrent = !snapshot.metadata.fromCache;
        onChanges({
          documents: confirmed.map(toDocument),
          cursor: isCurrent ? latestSyncedAt : 0,
          isCurrent,
        });
      };
      return onSnapshot(
        queryChanges(name, since),
        { includeMetadataChanges: true },
        handleSnapshot,
        onError,
      );
    },

    async isAccountDeleted() {
      const snapshot = await getDocFromServer(
        doc(firestore, 'deletedUsers', userId),
      );
      return snapshot.exists();
    },
  };
};
