import {
  Timestamp,
  collection,
  doc,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  where,
} from 'firebase/firestore/lite';
import { withTimeout } from '../utils/withTimeout';
import { getSyncedAt, toDocument } from './cloudSnapshots';

// React Native's fetch has no timeout of its own on Android.
const REQUEST_TIMEOUT_MS = 20000;

const sendRequest = request => withTimeout(request, REQUEST_TIMEOUT_MS);

/**
 * Reads and writes one account's documents through Firestore Lite, whose calls are
 * plain requests that reject when offline or over quota. Times are the server's.
 */
export const createCloudRepository = (liteFirestore, userId) => {
  const getCollection = name =>
    collection(liteFirestore, 'users', userId, name);

  const queryChanges = (name, since, ...constraints) =>
    query(
      getCollection(name),
      where('syncedAt', '>=', Timestamp.fromMillis(since)),
      orderBy('syncedAt'),
      ...constraints,
    );

  return {
    writeDocument: (name, document) =>
      sendRequest(
        setDoc(
          doc(getCollection(name), document.id),
          { ...document, syncedAt: serverTimestamp() },
          { merge: true },
        ),
      ),

    async readDocument(name, id) {
      const snapshot = await sendRequest(getDoc(doc(getCollection(name), id)));
      return snapshot.exists() ? toDocument(snapshot) : null;
    },

    async countChanges(name, since) {
      const snapshot = await sendRequest(getCount(queryChanges(name, since)));
      return snapshot.data().count;
    },

    /** Pass the previous page's `position` to continue after it. */
    async readChanges(name, since, pageSize, position) {
      const constraints = [
        ...(position ? [startAfter(position)] : []),
        limit(pageSize),
      ];
      const { docs } = await sendRequest(
        getDocs(queryChanges(name, since, ...constraints)),
      );
      const last = docs[docs.length - 1];
      return {
        documents: docs.map(toDocument),
        cursor: last ? getSyncedAt(last) : 0,
        position: last,
      };
    },

    async isAccountDeleted() {
      const snapshot = await sendRequest(
        getDoc(doc(liteFirestore, 'deletedUsers', userId)),
      );
      return snapshot.exists();
    },
  };
};
