import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import config from '../../firebase/settings.json';

const loadFirebase = async () => {
  const { getReactNativePersistence } = await import('firebase/auth');
  const { createCloud } = await import('../../firebase/createCloud');
  // The sign-in has a database of its own, which device backups leave out.
  const persistence = getReactNativePersistence(
    createAsyncStorage('amble-auth'),
  );
  return createCloud({ config, persistence });
};

/** Null in a build without Firebase settings, which turns sync off. */
export const loadCloud =
  config.apiKey && config.projectId ? loadFirebase : null;
