import { NativeModules } from 'react-native';
import { subscribeToNativeEvent } from './nativeEvents';

const { AmbleClock } = NativeModules;

export const clock = {
  now: () => Date.now(),
  getUtcOffset: timestamp => AmbleClock.getUtcOffset(timestamp),
  subscribe: listener =>
    subscribeToNativeEvent(AmbleClock, 'AmbleClockChanged', () => listener()),
};
