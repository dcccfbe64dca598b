import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteEmulator } from 'firebase/firestore/lite';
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
  const { host, port } = emulators.firestore;
  connectFirestoreEmulator(cloud.firestore, host, port);
  connectLiteEmulator(cloud.liteFirestore, host, port);
  return cloud;
};
