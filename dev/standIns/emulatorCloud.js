import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { emulators } from '../../firebase.json';
import { createCloud } from '../../firebase/createCloud';
import { projectId } from '../emulators.json';

export const AUTH_EMULATOR_URL = `http://${emulators.auth.host}:${emulators.auth.port}`;

/** The app's real Firebase client, pointed at the local emulators. */
export const createEmulatorCloud = ({ appName, persistence }) => {
  const cloud = createCloud({
    config: { projectId, apiKey: 'emulator' },
    appName,
    persistence,
  });
  connectAuthEmulator(cloud.auth, AUTH_EMULATOR_URL, { disableWarnings: true });
  connectFirestoreEmulator(
    cloud.firestore,
    emulators.firestore.host,
    emulators.firestore.port,
  );
  return cloud;
};
