import { NativeEventEmitter } from 'react-native';

/** Returns a function that unsubscribes. */
export const subscribeToNativeEvent = (nativeModule, eventName, listener) => {
  const subscription = new NativeEventEmitter(nativeModule).addListener(
    eventName,
    listener,
  );
  return () => subscription.remove();
};
