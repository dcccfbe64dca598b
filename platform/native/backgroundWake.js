import { AppRegistry, NativeModules, Platform } from 'react-native';
import { subscribeToNativeEvent } from './nativeEvents';

const { AmbleBackgroundWake } = NativeModules;

/**
 * Runs the async `handler` for each wake that native code requests, and reports
 * completion once it settles. Call it once, when the bundle loads.
 */
export const registerBackgroundWake = handler => {
  // It never rejects, because a rejected headless task does not report completion.
  const runHandler = async () => {
    try {
      await handler();
    } catch (error) {
      console.error('The background wake handler rejected', error);
    }
  };

  if (Platform.OS === 'android') {
    AppRegistry.registerHeadlessTask('AmbleWake', () => runHandler);
    return;
  }
  subscribeToNativeEvent(
    AmbleBackgroundWake,
    'AmbleWakeRequested',
    async wakeId => {
      await runHandler();
      AmbleBackgroundWake.finishWake(wakeId);
    },
  );
};
