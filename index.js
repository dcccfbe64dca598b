// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { AppRegistry } from 'react-native';
import { getCountry, uses24HourClock } from 'react-native-localize';
import App from './App';
import { name as appName } from './app.json';
import { createRuntime } from './createRuntime';
import { registerBackgroundWake } from './platform/native/backgroundWake';
import { clock } from './platform/native/clock';
import { loadCloud } from './platform/native/cloud';
import { connectivity } from './platform/native/connectivity';
import DateTimeInput from './platform/native/DateTimeInput';
import { files } from './platform/native/files';
import Gradient from './platform/native/Gradient';
import { subscribeToLinks } from './platform/native/links';
import { notifier } from './platform/native/notifier';
import { sharedStore } from './platform/native/sharedStore';
import { workoutSource } from './platform/native/workoutSource';

const runtime = createRuntime({
  storage: createAsyncStorage('amble'),
  clock,
  connectivity,
  files,
  loadCloud,
  notifier,
  sharedStore,
  workoutSource,
  locale: { region: getCountry(), uses24HourClock },
  views: { DateTimeInput, Gradient },
});

runtime.lifecycleService.start();
registerBackgroundWake(runtime.lifecycleService.handleBackgroundWake);

const Root = () => {
  useEffect(() => subscribeToLinks(runtime.shortcutService.openLink), []);
  return <App runtime={runtime} />;
};

AppRegistry.registerComponent(appName, () => Root);
