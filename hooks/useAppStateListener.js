import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls the memoized `listener(isActive)` when the app enters or leaves the foreground. */
export const useAppStateListener = listener =>
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  }, [listener]);
