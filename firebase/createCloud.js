import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';
import { createCloudRepository } from '../repositories/cloudRepository';
import { createIdentityRepository } from '../repositories/identityRepository';

/** Entry points import this module lazily, so Firebase loads only when an account is in use. */
export const createCloud = ({ config, persistence, appName }) => {
  const app = initializeApp(config, appName);
  const auth = initializeAuth(app, { persistence });
  // The on-device store is the only cache that the app reads.
  const firestore = initializeFirestore(app, {
    localCache: memoryLocalCache({
      garbageCollector: memoryEagerGarbageCollector(),
    }),
  });
  return {
    auth,
    firestore,
    identityRepository: createIdentityRepository(auth),
    openCloudRepository: userId => createCloudRepository(firestore, userId),
  };
};
