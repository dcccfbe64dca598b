import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import {
  getFirestore as getLiteFirestore,
  setLogLevel,
} from 'firebase/firestore/lite';
import { createChangeFeedRepository } from '../repositories/changeFeedRepository';
import { createCloudRepository } from '../repositories/cloudRepository';
import { createIdentityRepository } from '../repositories/identityRepository';

// At the default level, a refused write is logged whole, with the user's note.
setLogLevel('error');

/** Entry points import this module lazily, so Firebase loads only when an account is in use. */
export const createCloud = ({ config, persistence, appName }) => {
  const app = initializeApp(config, appName);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const liteFirestore = getLiteFirestore(app);
  return {
    auth,
    firestore,
    liteFirestore,
    identityRepository: createIdentityRepository(auth),
    openCloudRepository: userId => ({
      ...createCloudRepository(liteFirestore, userId),
      ...createChangeFeedRepository(firestore, userId),
    }),
  };
};
