import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  getDocs,
  getFirestore,
} from 'firebase/firestore';
import { projectId } from '../../../dev/emulators.json';
import { emulators } from '../../../firebase.json';

const app = initializeApp({ projectId }, 'server');
const firestore = getFirestore(app);
// The emulator exempts the token "owner" from the rules.
connectFirestoreEmulator(
  firestore,
  emulators.firestore.host,
  emulators.firestore.port,
  { mockUserToken: 'owner' },
);

afterAll(() => deleteApp(app));

export const listServerDocuments = async (userId, name) =>
  (await getDocs(collection(firestore, 'users', userId, name))).docs.map(
    snapshot => snapshot.data(),
  );
