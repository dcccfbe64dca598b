import { watchFields } from '../../store/appStore';
import { createEmitter } from './createEmitter';
import { omitKeys } from './systemState';

const createNotifier = ({ getState, setState }) => ({
  requestPermission: async () => getState().notificationPermission,
  getPermission: async () => getState().notificationPermission,
  listScheduledIds: async () => Object.keys(getState().schedules),
  schedule: async (id, time, weekdays, content) =>
    setState(({ schedules }) => ({
      schedules: { ...schedules, [id]: { time, weekdays, ...content } },
    })),
  cancel: async id =>
    setState(({ schedules }) => ({ schedules: omitKeys(schedules, [id]) })),
});

const createWorkoutSource = ({ getState, setState }) => {
  const emitter = createEmitter();
  const getPermission = async () => getState().workoutPermission;
  const deliver = workout => {
    if (['granted', 'unknown'].includes(getState().workoutPermission)) {
      emitter.emit(workout);
    }
  };
  return {
    getPermission,
    requestPermission: getPermission,
    onWorkout: emitter.subscribe,
    deliverRecent: async since =>
      getState()
        .workouts.filter(workout => Date.parse(workout.endedAt) >= since)
        .forEach(deliver),
    /** Not part of the interface: adds a workout to the health store. */
    recordWorkout(workout) {
      setState(({ workouts }) => ({ workouts: [...workouts, workout] }));
      deliver(workout);
    },
  };
};

const createSharedStore = ({ getState, setState }) => ({
  async writeSnapshot({ index, habits }) {
    const snapshotIndex = index ?? getState().snapshotIndex;
    const files = { ...getState().snapshotHabits, ...habits };
    const snapshotHabits = Object.fromEntries(
      JSON.parse(snapshotIndex).habitIds.map(id => [id, files[id]]),
    );
    setState({ snapshotIndex, snapshotHabits });
  },
  readInbox: async () =>
    Object.entries(getState().inbox).map(([name, text]) => ({ name, text })),
  removeInboxFiles: async names =>
    setState(({ inbox }) => ({ inbox: omitKeys(inbox, names) })),
  quarantineInboxFiles: async names =>
    setState(({ inbox, quarantine }) => ({
      inbox: omitKeys(inbox, names),
      quarantine: {
        ...quarantine,
        ...Object.fromEntries(names.map(name => [name, inbox[name]])),
      },
    })),
});

const createConnectivity = system => ({
  subscribe(listener) {
    listener(system.getState().isOnline);
    return watchFields(system, ['isOnline'], ({ isOnline }) =>
      listener(isOnline),
    );
  },
});

const createAnalytics = () => {
  const eventNames = [];
  return { eventNames, track: eventName => eventNames.push(eventName) };
};

/** The platform parts that the preview and the tests share, backed by `system`. */
export const createStandIns = system => ({
  notifier: createNotifier(system),
  workoutSource: createWorkoutSource(system),
  sharedStore: createSharedStore(system),
  connectivity: createConnectivity(system),
  analytics: createAnalytics(),
});
