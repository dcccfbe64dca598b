import { browserLocalPersistence } from 'firebase/auth';
import { AUTH_EMULATOR_URL, createEmulatorCloud } from './emulatorCloud';

export const createBrowserCloud = (deviceName, system) => {
  // The app takes Firestore offline itself. Airplane mode must cut off Auth too.
  const browserFetch = window.fetch;
  window.fetch = (resource, options) =>
    !system.getState().isOnline &&
    String(resource).startsWith(AUTH_EMULATOR_URL)
      ? Promise.reject(new TypeError('Airplane mode is on'))
      : browserFetch(resource, options);
  return createEmulatorCloud({
    appName: deviceName,
    persistence: browserLocalPersistence,
  });
};
