import { Linking, NativeModules, Platform } from 'react-native';

const { AmbleLinks } = NativeModules;

/**
 * Calls `listener(url)` for the link that opened the app and for each later one.
 * Call it once for each mount of the root component, since Android starts a new
 * activity in a running process without a `url` event.
 */
export const subscribeToLinks = listener => {
  const subscription = Linking.addEventListener('url', ({ url }) =>
    listener(url),
  );
  if (Platform.OS === 'ios') {
    // With the scene life cycle, getInitialURL never has the launch link.
    AmbleLinks.deliverPendingLinks();
  } else {
    Linking.getInitialURL().then(url => url && listener(url));
  }
  return () => subscription.remove();
};
